import { recordBackup } from '@/domain/preferences';

import { draft, estimated, liveThrough, monthly, type Sample } from './sample';

/** In December, with less of the allowance left than of the IRA's minimum. */
export const unitedStates: Sample = {
  name: 'Pro, United States',
  today: '2027-12-10',
  isPro: true,
  build: () =>
    liveThrough(
      '2027-08-16',
      {
        currency: 'USD',
        rate: 400,
        accounts: [
          { id: 'ira', name: 'Rollover IRA', type: 'IRA', balance: 600_000_00, alreadyTaken: 12_000_00 },
          { id: 'roth', name: 'Roth IRA', type: 'Roth', balance: 155_000_00, alreadyTaken: 0 },
          {
            id: 'brokerage',
            name: 'Investments',
            type: 'Brokerage',
            balance: 255_000_00,
            alreadyTaken: 12_000_00,
          },
        ],
      },
      [
        ['2027-08-16', estimated('ira', '2027-01-01', '1953-03-14', 586_500_00)],
        ...monthly(draft('2027-09-01', 'ira', 1_500_00, { taxWithheld: 300_00 }), 4),
        ...monthly(draft('2027-09-01', 'brokerage', 1_500_00), 4),
        ['2027-12-01', recordBackup],
      ],
    ),
};
