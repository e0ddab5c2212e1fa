import { fractionOf, WHOLE } from '../arithmetic';
import type { Ledger, Money, Rate, YearPlan } from '../model';
import { yearsWithWithdrawals } from '../withdrawals/totals';

export function allowanceFor(base: Money, rate: Rate): Money {
  return fractionOf(base, rate, WHOLE);
}

export function findYearPlan(ledger: Ledger, year: number): YearPlan | undefined {
  return ledger.yearPlans.find((plan) => plan.year === year);
}

/** Every year with a plan or a withdrawal, latest first. */
export function recordedYears(ledger: Ledger): number[] {
  const years = new Set([...ledger.yearPlans.map((plan) => plan.year), ...yearsWithWithdrawals(ledger)]);
  return [...years].sort((a, b) => b - a);
}

/** Adds or replaces a year's plan, and keeps its allowance true to its base and rate. */
export function withYearPlan(ledger: Ledger, plan: YearPlan): Ledger {
  const others = ledger.yearPlans.filter(({ year }) => year !== plan.year);
  const priced = { ...plan, allowance: allowanceFor(plan.base, plan.rate) };
  return { ...ledger, yearPlans: [...others, priced].sort((a, b) => a.year - b.year) };
}
