import { typeBalance } from '@/domain/accounts';
import { recordBackup } from '@/domain/preferences';
import { startYear } from '@/domain/yearPlan/rollover';

import { draft, estimated, liveThrough, monthly, type Sample } from './sample';

/** Just after its first tax year, which is ready for a report. The next one needs its figure. */
export const australia: Sample = {
  name: 'Pro, Australia',
  today: '2028-07-03',
  isPro: true,
  build: () =>
    liveThrough(
      '2027-07-01',
      {
        currency: 'AUD',
        rate: 500,
        accounts: [
          { id: 'super', name: 'Super pension', type: 'Super', balance: 600_000_00, alreadyTaken: 0 },
        ],
      },
      [
        ['2027-07-01', estimated('super', '2027-07-01', '1953-02-11', 600_000_00)],
        ...monthly(draft('2027-07-15', 'super', 2_500_00), 12),
        ['2028-01-03', typeBalance('super', 604_000_00)],
        ['2028-01-03', startYear(500, { source: 'balances' })],
        ['2028-07-01', typeBalance('super', 610_000_00)],
        ['2028-07-01', recordBackup],
      ],
    ),
};
