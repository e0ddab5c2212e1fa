import { activeAccounts, requireAccount, totalBalance } from '../accounts';
import { sumOf } from '../arithmetic';
import { inOrder, type LedgerChange, Refusal, withPlan } from '../change';
import { ALL_TIME, yearOf, yearSpan } from '../dates';
import type { Account, CalendarDate, Ledger, Money, Rate, Withdrawal, YearPlan } from '../model';
import { sidesOf } from '../withdrawals/balanceEffects';
import { withdrawalsIn } from '../withdrawals/totals';
import { findYearPlan, withYearPlan } from './yearPlans';

/** Why this year's base cannot be changed to this one. */
export function baseProblem(base: Money | undefined): string | undefined {
  return base === 0 ? 'That would leave no allowance. Add a balance first.' : undefined;
}

export function amendThisYear(amend: (plan: YearPlan, ledger: Ledger) => Partial<YearPlan>): LedgerChange {
  return (ledger, { today }) => {
    const plan = findYearPlan(ledger, yearOf(today));
    if (!plan) throw new Refusal('A new year has begun. Go back to Home to set its allowance first.');
    const fields = amend(plan, ledger);
    const problem = baseProblem(fields.base);
    if (problem) throw new Refusal(problem);
    return withYearPlan(ledger, { ...plan, ...fields });
  };
}

export function changeRate(rate: Rate): LedgerChange {
  return amendThisYear(() => ({ rate }));
}

/** Today's balances plus what withdrawals have taken off them since the plan was made. */
export function correctedBase(ledger: Ledger, plan: YearPlan): Money {
  // Last year's withdrawal was gone before this year began, however late it was logged.
  const entries = withdrawalsIn(ledger, { ...ALL_TIME, from: yearSpan(plan.year).from });
  const takenOff = sumOf(entries, (entry) =>
    sumOf(sidesOf(entry), ({ accountId, change, posted }) =>
      showsSincePlan(requireAccount(ledger, accountId), plan, entry, posted) ? -change : 0,
    ),
  );
  return Math.max(0, totalBalance(activeAccounts(ledger)) + takenOff);
}

/** Later years start from the balances again. The custom amount is remembered. */
const stopUsingCustomBase: LedgerChange = (ledger) => withPlan(ledger, { baseMode: 'startOfYear' });

export const correctBase: LedgerChange = inOrder(
  stopUsingCustomBase,
  amendThisYear((plan, ledger) => {
    const base = correctedBase(ledger, plan);
    return { base, startOfYearTotal: base, baseSource: 'balances', unreviewedBalancesOn: null };
  }),
);

export const acceptRolloverBalances: LedgerChange = amendThisYear(() => ({ unreviewedBalancesOn: null }));

export function setCustomBase(customBase: Money): LedgerChange {
  return inOrder(
    (ledger) => withPlan(ledger, { baseMode: 'custom', customBase }),
    amendThisYear(() => ({ base: customBase, baseSource: 'custom', unreviewedBalancesOn: null })),
  );
}

export const returnToStartOfYearTotal: LedgerChange = inOrder(
  stopUsingCustomBase,
  amendThisYear((plan) => ({ base: plan.startOfYearTotal, baseSource: 'balances' })),
);

export function shiftedBase(base: Money, by: Money): Money {
  return Math.max(0, base + by);
}

/** Moves the base by the balance of an account that was added (positive) or removed (negative). */
export function shiftBase(by: Money): LedgerChange {
  return (ledger, moment) => {
    const amended = amendThisYear((plan) => ({
      base: shiftedBase(plan.base, by),
      startOfYearTotal: shiftedBase(plan.startOfYearTotal, by),
    }))(ledger, moment);
    const customBase = ownBase(amended, moment.today);
    return customBase ? withPlan(amended, { customBase }) : amended;
  };
}

/** Makes later years start as this one did. A base raised by inflation counts as a custom amount. */
export const rememberBaseChoice: LedgerChange = (ledger, moment) => {
  const customBase = ownBase(ledger, moment.today);
  return customBase
    ? withPlan(ledger, { baseMode: 'custom', customBase })
    : stopUsingCustomBase(ledger, moment);
};

/** This year's base, unless it came from the balances. */
function ownBase(ledger: Ledger, today: CalendarDate): Money | undefined {
  const plan = findYearPlan(ledger, yearOf(today));
  return plan?.baseSource === 'balances' ? undefined : plan?.base;
}

/** Whether this account's balance is lower, or for a move higher, by an entry that happened after the plan. */
function showsSincePlan(account: Account, plan: YearPlan, entry: Withdrawal, posted: boolean): boolean {
  const postedSincePlan = posted && entry.createdAt > plan.createdAt;
  if (posted && entry.createdAt >= account.balanceTypedAt) return postedSincePlan;
  // A typed balance shows what had happened by its day, whatever the app had posted.
  const datedSincePlan = entry.opening === null && entry.date >= plan.madeOn;
  return entry.date <= account.balanceTypedOn && (postedSincePlan || datedSincePlan);
}
