import { typeBalance } from '@/domain/accounts';
import { recordBackup } from '@/domain/preferences';
import { startYear } from '@/domain/yearPlan/rollover';

import { draft, estimated, liveThrough, monthly, type Sample } from './sample';

const BORN = '1954-09-20';

/** In its second year, with a RRIF minimum above the allowance. */
export const canada: Sample = {
  name: 'Free, Canada',
  today: '2028-03-20',
  isPro: false,
  build: () =>
    liveThrough(
      '2027-01-07',
      {
        currency: 'CAD',
        rate: 400,
        accounts: [
          { id: 'rrif', name: 'FERR', type: 'RRIF', balance: 400_000_00, alreadyTaken: 0 },
          { id: 'tfsa', name: 'CELI', type: 'TFSA', balance: 100_000_00, alreadyTaken: 0 },
        ],
      },
      [
        ['2027-01-07', estimated('rrif', '2027-01-01', BORN, 400_000_00)],
        ...monthly(draft('2027-01-15', 'rrif', 1_800_00), 15),
        ['2028-01-04', typeBalance('rrif', 402_000_00)],
        ['2028-01-04', typeBalance('tfsa', 104_000_00)],
        ['2028-01-04', startYear(400, { source: 'balances' })],
        ['2028-01-04', estimated('rrif', '2028-01-01', BORN, 402_000_00)],
        ['2028-03-15', recordBackup],
      ],
    ),
};
