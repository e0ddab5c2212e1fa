import { fractionOf } from './arithmetic';
import { monthOf, MONTHS, plusDays, yearOf, yearSpan } from './dates';
import type { CalendarDate, Ledger, Money, PaymentDetails, Withdrawal, YearPlan } from './model';
import { countedAmount, withdrawnIn } from './withdrawals/totals';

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

/** What would be left with this payment in the plan's year, in place of the saved entry if it is an edit. */
export function leftAfter(
  ledger: Ledger,
  plan: YearPlan,
  payment: PaymentDetails,
  saved?: Withdrawal,
): Money {
  const replaced = saved && yearOf(saved.date) === plan.year ? countedAmount(saved) : 0;
  return yearFigures(ledger, plan).left + replaced - countedAmount(payment);
}

/** The part of this year's total that is dated after today. */
export function postdatedTotal(ledger: Ledger, today: CalendarDate): Money {
  return withdrawnIn(ledger, { ...yearSpan(yearOf(today)), from: plusDays(today, 1) });
}

/** The current month counts. */
export function monthsRemaining(today: CalendarDate): number {
  return MONTHS.length - monthOf(today) + 1;
}

export function monthlyBudget(left: Money, today: CalendarDate): Money {
  return fractionOf(Math.max(0, left), 1, monthsRemaining(today));
}
