import * as fc from 'fast-check';

import { changed, ledgerWith, newYear, withdrawal } from '../../../test/ledgers';
import { accessTo } from '../access';
import { typeBalance } from '../accounts';
import { setPreferences } from '../preferences';
import { acceptRolloverBalances, correctBase, setCustomBase } from './changes';
import { rolloverStep, startYear } from './rollover';
import { confirmedPlan, findYearPlan, recordedYears } from './yearPlans';

const TODAY = '2027-08-16';
const JANUARY = '2028-01-02';
const fresh = changed(ledgerWith({ today: TODAY }), TODAY, withdrawal({ amount: 20_000_00, date: TODAY }));
const automatic = changed(fresh, TODAY, setPreferences({ autoRecalc: true }));

const step = (ledger, today) => rolloverStep(ledger, accessTo(ledger, true, today), today);
const statuses = (ledger) => ledger.yearPlans.map(({ year, status }) => `${year} ${status}`);

/** Opens the app on that day and confirms the dialog if there is one. */
function opened(ledger, today) {
  const next = step(ledger, today);
  return next === 'none' ? ledger : changed(ledger, today, next === 'ask' ? newYear() : next);
}

test('a new year asks, then closes the old one, once', () => {
  expect([step(fresh, '2027-12-31'), step(fresh, '2028-01-01')]).toEqual(['none', 'ask']);
  const ledger = opened(fresh, JANUARY);
  expect(statuses(ledger)).toEqual(['2027 closed', '2028 active']);
  expect(findYearPlan(ledger, 2028)).toMatchObject({ base: 480_000_00, allowance: 19_200_00 });
  expect(changed(ledger, JANUARY, newYear(500))).toBe(ledger);
});

test('balances can be brought up to date first', () => {
  const ledger = changed(fresh, JANUARY, typeBalance('savings', 520_000_00), newYear(350));
  expect(findYearPlan(ledger, 2028).allowance).toBe(18_200_00);
});

test('a skipped year gets no plan, but is listed if it has withdrawals', () => {
  const entries = ['2028-05-05', '2033-01-01'].map((date) => withdrawal({ amount: 1, date }));
  const ledger = opened(changed(automatic, TODAY, ...entries), '2030-06-01');
  expect(statuses(ledger)).toEqual(['2027 closed', '2030 active']);
  expect(recordedYears(ledger)).toEqual([2033, 2030, 2028, 2027]);
});

test('last year plus 3% turns 1,000,000 into 1,030,000 and 40,000 into 41,200', () => {
  const million = ledgerWith({ today: TODAY, accounts: [{ balance: 1_000_000_00 }] });
  const ledger = changed(
    million,
    JANUARY,
    typeBalance('savings', 1_00),
    startYear(400, { source: 'inflation', rise: 300 }),
  );
  expect(findYearPlan(ledger, 2028)).toMatchObject({ base: 1_030_000_00, allowance: 41_200_00 });
});

describe('a silent rollover', () => {
  test("notes which day's balances it used, until they are accepted or updated", () => {
    const ledger = opened(automatic, JANUARY);
    const after = (...changes) => findYearPlan(changed(ledger, JANUARY, ...changes), 2028);
    expect(after()).toMatchObject({ allowance: 19_200_00, unreviewedBalancesOn: TODAY });
    expect(after(acceptRolloverBalances)).toMatchObject({ allowance: 19_200_00, unreviewedBalancesOn: null });
    expect(after(typeBalance('savings', 520_000_00), correctBase)).toMatchObject({
      allowance: 20_800_00,
      unreviewedBalancesOn: null,
    });
  });

  test('keeps a custom base, and leaves it to be reviewed', () => {
    const ledger = opened(changed(automatic, TODAY, setCustomBase(750_000_00)), JANUARY);
    expect(findYearPlan(ledger, 2028)).toMatchObject({ allowance: 30_000_00, unreviewedBalancesOn: TODAY });
  });

  test('gives way to the dialog when there is nothing to count', () => {
    expect(step(changed(automatic, TODAY, typeBalance('savings', 0)), JANUARY)).toBe('ask');
  });
});

describe('a clock set forward and then back', () => {
  const putRight = opened(opened(automatic, '2030-01-01'), TODAY);

  test("reopens today's year, and asks about the later plan when its year comes", () => {
    expect(statuses(putRight)).toEqual(['2027 active', '2030 closed']);
    expect(step(putRight, '2030-01-01')).toBe('ask');
  });

  test('gives the later year no allowance meanwhile', () => {
    expect(confirmedPlan(putRight, 2030)).toBeUndefined();
    expect(recordedYears(putRight)).toEqual([2027]);
  });

  test('lets the user keep that plan or start afresh', () => {
    const base = (source) =>
      findYearPlan(
        changed(putRight, '2030-01-01', typeBalance('savings', 1_00), startYear(400, { source })),
        2030,
      ).base;
    expect([base('kept'), base('balances')]).toEqual([480_000_00, 1_00]);
  });

  test('still rolls silently into the years between', () => {
    expect(findYearPlan(opened(putRight, JANUARY), 2028).unreviewedBalancesOn).toBe(TODAY);
  });

  test('never makes a plan for a past year silently', () => {
    expect(step(automatic, '2026-06-01')).toBe('ask');
    expect(step(opened(automatic, '2030-01-01'), JANUARY)).toBe('ask');
  });

  test("destroys nothing and leaves only today's year open, however often it moves", () => {
    const years = fc.array(fc.integer({ min: 2025, max: 2030 }), { minLength: 1 });
    fc.assert(
      fc.property(fc.constantFrom(fresh, automatic), years, (start, visited) => {
        const days = visited.map((year) => `${year}-06-01`);
        const ledger = days.reduce(opened, start);
        expect(statuses(ledger).filter((status) => status.endsWith('active'))).toEqual([
          `${visited.at(-1)} active`,
        ]);
        expect(ledger.yearPlans.map(({ year }) => year)).toEqual([...new Set([2027, ...visited])].sort());
        expect(ledger).toMatchObject({ accounts: start.accounts, withdrawals: start.withdrawals });
        expect(step(ledger, days.at(-1))).toBe('none');
      }),
    );
  });
});
