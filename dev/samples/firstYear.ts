import { recordBackup } from '@/domain/preferences';

import { draft, liveThrough, logged, type Sample } from './sample';

const WITHDRAWALS = [
  draft('2027-01-15', 'ira', 2_000_00),
  draft('2027-02-15', 'ira', 2_000_00),
  draft('2027-03-08', 'savings', 1_150_00, { note: 'Property tax' }),
  draft('2027-03-15', 'ira', 2_000_00),
  draft('2027-04-15', 'ira', 2_000_00),
  draft('2027-05-15', 'ira', 2_000_00),
  draft('2027-06-03', 'savings', 1_200_00, { note: 'Roof repair' }),
];

export const firstYear: Sample = {
  name: 'Free, first year',
  today: '2027-06-15',
  isPro: false,
  build: () =>
    liveThrough(
      '2027-01-02',
      {
        currency: 'USD',
        rate: 400,
        accounts: [
          { id: 'ira', name: 'Rollover IRA', type: 'IRA', balance: 600_000_00, alreadyTaken: 0 },
          { id: 'savings', name: 'Savings', type: 'Cash', balance: 40_000_00, alreadyTaken: 0 },
        ],
      },
      [...WITHDRAWALS.map(logged), ['2027-06-03', recordBackup]],
    ),
};
