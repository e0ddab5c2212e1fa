import { sumOf } from './arithmetic';
import { type DateSpan, isWithin, monthOf, monthSpan, plusDays, yearOf } from './dates';
import type { Money, Withdrawal } from './model';
import { countedAmount } from './withdrawals/totals';

export interface MonthTotal {
  span: DateSpan;
  /** What counts against the allowance. An opening total falls in the month of its date. */
  total: Money;
  /** From the start of the whole span to the end of this month. */
  cumulative: Money;
}

/** One total for each month or part-month of the span, earliest first. */
export function monthlyTotals(entries: Withdrawal[], span: DateSpan): MonthTotal[] {
  const months: MonthTotal[] = [];
  let cumulative = 0;
  let { from } = span;
  while (from <= span.to) {
    const monthEnd = monthSpan(yearOf(from), monthOf(from)).to;
    const month = { from, to: monthEnd < span.to ? monthEnd : span.to };
    const total = sumOf(entries, (entry) => (isWithin(entry.date, month) ? countedAmount(entry) : 0));
    cumulative += total;
    months.push({ span: month, total, cumulative });
    from = plusDays(month.to, 1);
  }
  return months;
}
