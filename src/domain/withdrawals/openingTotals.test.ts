import { balanceOf, changed, figuresOn, ledgerWith, withdrawal } from '../../../test/ledgers';
import { deleteWithdrawal } from './changes';
import {
  canHaveOpeningTotal,
  entriesInPeriod,
  openingSpan,
  openingTotalAround,
  splitOpeningTotal,
  takeOutOfOpeningTotal,
} from './openingTotals';

const TODAY = '2027-08-16';
const ledger = ledgerWith({ today: TODAY, accounts: [{ alreadyTaken: 12_000_00 }] });
const [total] = ledger.withdrawals[2027];
const EARLIER = { from: '2026-07-01', to: '2027-06-30' };
const LATER = { from: '2027-07-01', to: '2028-06-30' };
const split = (amount) => changed(ledger, TODAY, splitOpeningTotal(total.id, '2027-07-01', amount));

test('what was already taken is one entry, from 1 January to yesterday', () => {
  expect(ledger.withdrawals[2027]).toHaveLength(1);
  expect(openingSpan(total)).toEqual({ from: '2027-01-01', to: '2027-08-15' });
  expect(figuresOn(ledger, TODAY).left).toBe(8_000_00);
  expect(['2027-01-01', '2027-01-02'].map(canHaveOpeningTotal)).toEqual([false, true]);
});

test('it never moves the typed balance', () => {
  const edited = changed(ledger, TODAY, withdrawal({ ...total, amount: 900_000_00 }));
  const deleted = changed(edited, TODAY, deleteWithdrawal(total.id));
  expect([ledger, edited, deleted].map((each) => balanceOf(each))).toEqual(Array(3).fill(500_000_00));
});

test('only a period that splits it asks', () => {
  const asking = { entries: [], questions: [{ entry: total, since: '2027-07-01' }] };
  expect(entriesInPeriod(ledger, EARLIER)).toEqual(asking);
  expect(entriesInPeriod(ledger, LATER)).toEqual(asking);
  expect(entriesInPeriod(ledger, { from: '2027-01-01', to: '2027-08-15' })).toEqual({
    entries: [total],
    questions: [],
  });
  expect(entriesInPeriod(ledger, { from: TODAY, to: '2028-08-15' })).toEqual({ entries: [], questions: [] });
});

test('one answer serves the periods on both sides', () => {
  expect(entriesInPeriod(split(5_000_00), EARLIER).entries).toMatchObject([
    { amount: 7_000_00, date: '2027-06-30' },
  ]);
  expect(entriesInPeriod(split(5_000_00), LATER).entries).toMatchObject([{ amount: 5_000_00 }]);
  expect(entriesInPeriod(split(0), LATER)).toEqual({ entries: [], questions: [] });
  expect(() => split(12_000_01)).toThrow('more than the whole');
});

test('a changed total is asked about again', () => {
  const edited = changed(split(5_000_00), TODAY, withdrawal({ ...total, amount: 4_000_00 }));
  expect(entriesInPeriod(edited, LATER).questions).toHaveLength(1);
});

const part = (date, amount = 1_500_00, accountId = 'savings') => ({ accountId, amount, date });

test('it may hold an entry of its own account and days that is no larger', () => {
  expect(openingTotalAround(ledger, part('2027-08-15'))).toBe(total);
  const outside = [
    part(TODAY),
    part('2026-08-01'),
    part('2027-08-01', 12_000_01),
    part('2027-08-01', 1, 'roth'),
  ];
  expect(outside.filter((each) => openingTotalAround(ledger, each))).toEqual([]);
});

test('a part that gets its own entry comes out of the total and of its split', () => {
  const without = (each) =>
    changed(split(3_000_00), TODAY, takeOutOfOpeningTotal(each)).withdrawals[2027]?.[0];
  expect(without(part('2027-08-01'))).toMatchObject({
    amount: 10_500_00,
    opening: { takenSince: { '2027-07-01': 1_500_00 } },
  });
  expect(without(part('2027-06-30')).opening.takenSince).toEqual({ '2027-07-01': 3_000_00 });
  expect(without(part('2027-08-01', 4_000_00)).opening.takenSince).toEqual({});
  expect(without(part('2027-08-01', 12_000_00))).toBeUndefined();
});

test('it cannot be dated after today', () => {
  const redated = (date) => changed(ledger, TODAY, withdrawal({ ...total, date }));
  expect(redated(TODAY).withdrawals[2027]).toMatchObject([{ date: TODAY }]);
  expect(() => redated('2027-08-17')).toThrow('today or an earlier date');
});
