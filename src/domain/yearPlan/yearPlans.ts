import { fractionOf, WHOLE } from '../arithmetic';
import type { Ledger, Money, Rate, YearPlan } from '../model';
import { yearsWithWithdrawals } from '../withdrawals/totals';

export function allowanceFor(base: Money, rate: Rate): Money {
  return fractionOf(base, rate, WHOLE);
}

export function findYearPlan(ledger: Ledger, year: number): YearPlan | undefined {
  return ledger.yearPlans.find((plan) => plan.year === year);
}

/** A plan left over from a wrong clock sets no allowance until its year comes and the user keeps it. */
export function confirmedPlan(ledger: Ledger, year: number): YearPlan | undefined {
  const plan = findYearPlan(ledger, year);
  return plan?.unconfirmed ? undefined : plan;
}

/** Every year with a confirmed plan or a withdrawal, latest first. */
export function recordedYears(ledger: Ledger): number[] {
  const planned = ledger.yearPlans.filter((plan) => !plan.unconfirmed).map((plan) => plan.year);
  const years = new Set([...planned, ...yearsWithWithdrawals(ledger)]);
  return [...years].sort((a, b) => b - a);
}

/** Adds or replaces a year's plan, and keeps its allowance true to its base and rate. */
export function withYearPlan(ledger: Ledger, plan: YearPlan): Ledger {
  const others = ledger.yearPlans.filter(({ year }) => year !== plan.year);
  const priced = { ...plan, allowance: allowanceFor(plan.base, plan.rate) };
  return { ...ledger, yearPlans: [...others, priced].sort((a, b) => a.year - b.year) };
}
