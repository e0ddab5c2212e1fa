import { activeAccounts, totalBalance } from '../accounts';
import { sumOf } from '../arithmetic';
import { inOrder, type LedgerChange, Refusal, withPlan } from '../change';
import { ALL_TIME, yearOf } from '../dates';
import type { Ledger, Money, Rate, Withdrawal, YearPlan } from '../model';
import { sidesOf } from '../withdrawals/balanceEffects';
import { withdrawalsIn } from '../withdrawals/totals';
import { findYearPlan, withYearPlan } from './yearPlans';

export function amendThisYear(amend: (plan: YearPlan, ledger: Ledger) => Partial<YearPlan>): LedgerChange {
  return (ledger, { today }) => {
    const plan = findYearPlan(ledger, yearOf(today));
    if (!plan) throw new Refusal('A new year has begun. Go back to Home to set its allowance first.');
    return withYearPlan(ledger, { ...plan, ...amend(plan, ledger) });
  };
}

export function changeRate(rate: Rate): LedgerChange {
  return amendThisYear(() => ({ rate }));
}

/** Today's balances plus what withdrawals have taken off them since the plan was made. */
export function correctedBase(ledger: Ledger, plan: YearPlan): Money {
  const takenOff = sumOf(withdrawalsIn(ledger, ALL_TIME), (entry) => takenOffSince(plan, entry));
  return Math.max(0, totalBalance(activeAccounts(ledger)) + takenOff);
}

/** Later years start from the balances again. The custom amount is remembered. */
export const stopUsingCustomBase: LedgerChange = (ledger) => withPlan(ledger, { baseMode: 'startOfYear' });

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

/** Moves the base by the balance of an account that was added (positive) or removed (negative). */
export function shiftBase(by: Money): LedgerChange {
  const shifted = (amount: Money): Money => Math.max(0, amount + by);
  return (ledger, moment) => {
    const amended = amendThisYear((plan) => ({
      base: shifted(plan.base),
      startOfYearTotal: shifted(plan.startOfYearTotal),
    }))(ledger, moment);
    const plan = findYearPlan(amended, yearOf(moment.today));
    return plan?.baseSource === 'custom' && plan.base > 0
      ? withPlan(amended, { customBase: plan.base })
      : amended;
  };
}

function takenOffSince(plan: YearPlan, entry: Withdrawal): Money {
  // A side that the app did not post is still off the balances if the user typed them after it happened.
  const typedOff = entry.opening === null && entry.date >= plan.madeOn;
  const postedOff = entry.createdAt > plan.createdAt;
  return sumOf(sidesOf(entry), (side) => ((side.posted ? postedOff : typedOff) ? -side.change : 0));
}
