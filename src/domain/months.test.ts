import { changed, ledgerWith, withdrawal } from '../../test/ledgers';
import { ALL_TIME, yearFrom, yearSpan } from './dates';
import { monthlyTotals } from './months';
import { withdrawalsIn } from './withdrawals/totals';

const today = '2027-01-01';
const entries = withdrawalsIn(
  changed(
    ledgerWith({ today, accounts: [{}, { name: 'Roth' }] }),
    today,
    withdrawal({ amount: 100, date: '2027-04-05' }),
    withdrawal({ amount: 200, date: '2027-04-06' }),
    withdrawal({ amount: 5000, taxWithheld: 400, movedToAccountId: 'roth', date: '2027-12-31' }),
    withdrawal({ amount: 800, date: '2028-02-29' }),
    withdrawal({ amount: 1600, date: '2028-04-06' }),
  ),
  ALL_TIME,
);

test('a calendar year has twelve months, and a move counts only its tax', () => {
  const months = monthlyTotals(entries, yearSpan(2027));
  expect(months.map((month) => month.total)).toEqual([0, 0, 0, 300, 0, 0, 0, 0, 0, 0, 0, 400]);
  expect(months[11]).toEqual({ span: { from: '2027-12-01', to: '2027-12-31' }, total: 400, cumulative: 700 });
});

test('a tax year from 6 April has a part-month at each end', () => {
  const months = monthlyTotals(entries, yearFrom('2027-04-06'));
  expect(months).toHaveLength(13);
  expect(months[0]).toEqual({ span: { from: '2027-04-06', to: '2027-04-30' }, total: 200, cumulative: 200 });
  expect(months[12]).toEqual({ span: { from: '2028-04-01', to: '2028-04-05' }, total: 0, cumulative: 1400 });
});
