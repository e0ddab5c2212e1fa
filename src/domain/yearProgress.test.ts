import { changed, ledgerWith, withdrawal, withdrawalDraft } from '../../test/ledgers';
import { sumOf } from './arithmetic';
import { startRegular } from './regulars/changes';
import { addOpeningTotal } from './withdrawals/openingTotals';
import { yearProgress } from './yearProgress';

const start = ledgerWith({ today: '2027-01-01', accounts: [{ balance: 300_000_00 }] });
const progressOn = (today, ...changes) => {
  const ledger = changed(start, today, ...changes);
  return yearProgress(ledger, ledger.regulars, 2027, today);
};
const each = (progress, field) => progress.months.map((month) => month[field]);

test('a month that is over has the pace of the year on its last day', () => {
  const progress = progressOn(
    '2027-04-30',
    withdrawal({ amount: 2_000_00, date: '2027-02-28' }),
    withdrawal({ amount: 3_000_00, date: '2027-03-01' }),
  );
  expect(each(progress, 'status').slice(0, 5)).toEqual(['Ahead', 'On pace', 'Behind', null, null]);
  expect(progress.taken.map(({ total }) => total)).toEqual([0, 2_000_00, 5_000_00, 5_000_00]);
  expect(progress.expected).toEqual([]);
});

test('an opening total belongs to no one month and gives those before it no false status', () => {
  const progress = progressOn('2027-04-11', addOpeningTotal('savings', 3_300_00));
  expect(each(progress, 'total')).toEqual(Array(12).fill(0));
  expect(each(progress, 'status')).toEqual(Array(12).fill(null));
  expect(each(progress, 'openingShare').slice(0, 5)).toEqual([1_023_00, 924_00, 1_023_00, 330_00, 0]);
  expect(progress.taken.at(-1)).toEqual({ date: '2027-04-11', total: 3_300_00 });
});

test('a status stands when it is the same however the opening total was taken', () => {
  const progress = progressOn(
    '2027-04-11',
    withdrawal({ amount: 1_000_00, date: '2027-01-15' }),
    addOpeningTotal('savings', 500_00),
  );
  expect(each(progress, 'status').slice(0, 3)).toEqual(['On pace', null, 'Ahead']);
});

test('postdated and planned withdrawals carry the total from today to the end of the year', () => {
  const first = withdrawalDraft({ amount: 1_000_00, date: '2027-08-20' });
  const progress = progressOn(
    '2027-10-15',
    withdrawal(first),
    startRegular('monthly', first, 'month'),
    withdrawal({ amount: 50_00, date: '2027-10-15' }),
    withdrawal({ amount: 200_00, date: '2027-10-16' }),
  );
  expect(each(progress, 'planned').slice(7)).toEqual([0, 1_000_00, 1_000_00, 1_000_00, 1_000_00]);
  expect(each(progress, 'postdated').slice(7)).toEqual([0, 0, 200_00, 0, 0]);
  expect(progress.taken.at(-1).total).toBe(1_050_00);
  expect(progress.expected.map(({ total }) => total)).toEqual([3_250_00, 4_250_00, 5_250_00]);
  expect(sumOf(progress.months, (month) => month.total)).toBe(progress.withdrawn);
});

test('a later year with no plan has totals and no pace', () => {
  const ledger = changed(start, '2027-06-01', withdrawal({ amount: 700_00, date: '2028-02-29' }));
  const progress = yearProgress(ledger, [], 2028, '2027-06-01');
  expect(progress).toMatchObject({ allowance: null, withdrawn: 700_00, postdated: 700_00, taken: [] });
  expect(progress.expected.at(-1)).toEqual({ date: '2028-12-31', total: 700_00 });
});

test('a plan left by a wrong clock sets no allowance', () => {
  const premature = { ...start.yearPlans[0], year: 2030, status: 'closed', unconfirmed: true };
  const ledger = { ...start, yearPlans: [...start.yearPlans, premature] };
  expect(yearProgress(ledger, [], 2030, '2027-06-01').allowance).toBeNull();
});
