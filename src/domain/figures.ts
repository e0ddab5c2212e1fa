import { fractionOf } from './arithmetic';
import { monthOf, MONTHS, yearSpan } from './dates';
import type { CalendarDate, Ledger, Money, YearPlan } from './model';
import { withdrawnIn } from './withdrawals/totals';

export interface YearFigures {
  allowance: Money;
  withdrawn: Money;
  /** Negative when over the allowance. */
  left: Money;
}

export function yearFigures(ledger: Ledger, { year, allowance }: YearPlan): YearFigures {
  const withdrawn = withdrawnIn(ledger, yearSpan(year));
  return { allowance, withdrawn, left: allowance - withdrawn };
}

/** The current month counts. */
export function monthsRemaining(today: CalendarDate): number {
  return MONTHS.length - monthOf(today) + 1;
}

export function monthlyBudget(left: Money, today: CalendarDate): Money {
  return fractionOf(Math.max(0, left), 1, monthsRemaining(today));
}
