import { changed, ledgerWith, withdrawal } from '../../../test/ledgers';
import { ALL_TIME, yearSpan } from '../dates';
import { latestWithdrawals } from './recent';

const dates = ['2025-06-01', '2026-12-30', '2026-12-31', '2027-01-02', '2028-01-01'];
const ledger = changed(
  ledgerWith({ today: '2027-01-02' }),
  '2027-01-02',
  ...dates.map((date) => withdrawal({ amount: 1_00, date })),
);
const latest = (span, count) => latestWithdrawals(ledger, span, count).map((entry) => entry.date);

test('the latest come first, across years', () => {
  expect(latest(ALL_TIME, 3)).toEqual(['2028-01-01', '2027-01-02', '2026-12-31']);
});

test('years outside the span stay hidden', () => {
  expect(latest(yearSpan(2027), 5)).toEqual(['2027-01-02']);
});
