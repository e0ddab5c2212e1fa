import { fractionOf, sumOf } from './arithmetic';
import { type DateSpan, dayOfYear, isWithin, monthOf, plusDays, yearSpan } from './dates';
import type { CalendarDate, Ledger, Money, RegularWithdrawal, Withdrawal } from './model';
import { monthlyTotals } from './months';
import { paceOn, type PaceStatus } from './pace';
import { plannedIn } from './regulars/schedule';
import { countedAmount, withdrawalsIn } from './withdrawals/totals';
import { confirmedPlan } from './yearPlan/yearPlans';

export interface MonthProgress {
  month: number;
  span: DateSpan;
  /** What is logged in the month, opening totals apart. */
  total: Money;
  /** The part of the total that is dated after today. */
  postdated: Money;
  /** Regular withdrawals that are neither logged nor skipped. */
  planned: Money;
  /** Its part of the opening totals, were they taken evenly. It is drawn, but never given as a figure. */
  openingShare: Money;
  /** The year's pace when the month ended; null until then, and where it cannot be known. */
  status: PaceStatus | null;
}

/** The year's total at the end of a day. */
export interface RunningTotal {
  date: CalendarDate;
  total: Money;
}

export interface YearProgress {
  year: number;
  /** Null for a year with no plan. */
  allowance: Money | null;
  withdrawn: Money;
  postdated: Money;
  planned: Money;
  openings: Withdrawal[];
  months: MonthProgress[];
  /** Up to today. */
  taken: RunningTotal[];
  /** From today on, with what is postdated or planned. Empty when nothing is. */
  expected: RunningTotal[];
}

export function yearProgress(
  ledger: Ledger,
  regulars: RegularWithdrawal[],
  year: number,
  today: CalendarDate,
): YearProgress {
  const whole = yearSpan(year);
  const allowance = confirmedPlan(ledger, year)?.allowance ?? null;
  const entries = withdrawalsIn(ledger, whole);
  const openings = entries.filter((entry) => entry.opening !== null);
  const dated = entries.filter((entry) => entry.opening === null);

  const statusOn = (date: CalendarDate, datedTotal: Money): PaceStatus | null => {
    if (allowance === null || date >= today) return null;
    // Of an opening total that runs past this day, anything from none to all may have been taken by then.
    const least = sumOf(openings, (entry) => (entry.date <= date ? countedAmount(entry) : 0));
    const most = sumOf(openings, countedAmount);
    const { status } = paceOn(date, allowance, datedTotal + least);
    return status === paceOn(date, allowance, datedTotal + most).status ? status : null;
  };

  const datedByToday = takenBy(dated, today);
  const months = monthlyTotals(dated, whole).map(({ span, total, cumulative }, index) => ({
    month: monthOf(span.from),
    span,
    total,
    postdated: Math.min(total, Math.max(0, cumulative - datedByToday)),
    planned: plannedIn(regulars, span),
    openingShare: takenBy(openings, span.to) - (index === 0 ? 0 : takenBy(openings, plusDays(span.from, -1))),
    status: statusOn(span.to, cumulative),
  }));
  const postdated = sumOf(months, (month) => month.postdated);
  const planned = sumOf(months, (month) => month.planned);

  const turns = new Set([today, ...months.map(({ span }) => span.to), ...openings.map(({ date }) => date)]);
  const days = [...turns].filter((date) => isWithin(date, whole)).sort();
  const taken = days.filter((date) => date <= today).map((date) => ({ date, total: takenBy(entries, date) }));
  const expected = days
    .filter((date) => postdated + planned > 0 && (date > today || date === whole.to))
    .map((date) => ({ date, total: takenBy(entries, date) + plannedIn(regulars, { ...whole, to: date }) }));

  const withdrawn = sumOf(entries, countedAmount);
  return { year, allowance, withdrawn, postdated, planned, openings, months, taken, expected };
}

/** An opening total is spread evenly over the days that it covers. */
function takenBy(entries: Withdrawal[], date: CalendarDate): Money {
  return sumOf(entries, (entry) => {
    if (entry.date <= date) return countedAmount(entry);
    return entry.opening ? fractionOf(countedAmount(entry), dayOfYear(date), dayOfYear(entry.date)) : 0;
  });
}
