import { type DateSpan, plusMonths, yearOf } from '../dates';
import type { CalendarDate, Ledger } from '../model';
import { type TaxYear, taxYearSpan } from '../taxYears';
import { openingSpan } from '../withdrawals/openingTotals';

// A tax year goes by the calendar year in which it starts.

/** A British return is due almost ten months after its year ends, the longest wait among the usual deadlines. */
const MONTHS_TO_FILE = 10;

export function isCalendarYear({ from, to }: DateSpan): boolean {
  return yearOf(from) === yearOf(to);
}

/** "2027", or "2027–28" for a year that runs into the next. */
export function yearName(period: DateSpan): string {
  return `${yearOf(period.from)}${isCalendarYear(period) ? '' : `–${period.to.slice(2, 4)}`}`;
}

/** The present year and every other with a plan or a withdrawal, latest first. */
export function reportYears(ledger: Ledger, taxYear: TaxYear, today: CalendarDate): number[] {
  const days = [today, ...ledger.yearPlans.map((plan) => plan.madeOn), ...withdrawalDays(ledger)];
  return yearsHolding(days, taxYear);
}

/** The year just ended while its return may be due; otherwise the latest so far that has withdrawals. */
export function likeliestReportYear(ledger: Ledger, taxYear: TaxYear, today: CalendarDate): number {
  const present = yearHolding(today, taxYear);
  const used = yearsHolding(withdrawalDays(ledger), taxYear);
  const isFilingTime = today < plusMonths(taxYearSpan(taxYear, present).from, MONTHS_TO_FILE);
  if (isFilingTime && used.includes(present - 1)) return present - 1;
  return used.find((year) => year <= present) ?? present;
}

/** An opening total reaches back to 1 January, which can lie in the tax year before its date. */
function withdrawalDays(ledger: Ledger): CalendarDate[] {
  // A calendar year touches two tax years at most, so its first and last entries stand for those between.
  const telling = Object.values(ledger.withdrawals).flatMap((year) =>
    year.filter((entry, index) => entry.opening || index === 0 || index === year.length - 1),
  );
  return telling.flatMap((entry) => (entry.opening ? [openingSpan(entry).from, entry.date] : entry.date));
}

function yearsHolding(days: CalendarDate[], taxYear: TaxYear): number[] {
  return [...new Set(days.map((day) => yearHolding(day, taxYear)))].sort((a, b) => b - a);
}

function yearHolding(day: CalendarDate, { start }: TaxYear): number {
  return day.slice(5) < start ? yearOf(day) - 1 : yearOf(day);
}
