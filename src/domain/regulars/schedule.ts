import { sumOf } from '../arithmetic';
import { compareText, type DateSpan, plusDays, plusMonths } from '../dates';
import type { CalendarDate, Frequency, Money, RegularWithdrawal } from '../model';
import { countedAmount } from '../withdrawals/totals';

/** One due date of a regular withdrawal that is neither logged nor skipped. */
export interface Occurrence {
  regular: RegularWithdrawal;
  date: CalendarDate;
}

export const FREQUENCY_NAMES: Record<Frequency, string> = {
  twoWeeks: 'Every two weeks',
  month: 'Every month',
  quarter: 'Every quarter',
  year: 'Every year',
};

const MONTHS_APART = { month: 1, quarter: 3, year: 12 };

/** The date that is `count` repeats after `start`. */
export function repeatDate(start: CalendarDate, frequency: Frequency, count: number): CalendarDate {
  return frequency === 'twoWeeks'
    ? plusDays(start, 14 * count)
    : plusMonths(start, MONTHS_APART[frequency] * count);
}

export function nextDueDate({ startDate, frequency, settledCount }: RegularWithdrawal): CalendarDate {
  return repeatDate(startDate, frequency, settledCount);
}

/** Every unsettled occurrence up to and including that day, earliest first. */
export function occurrencesUntil(regulars: RegularWithdrawal[], lastDay: CalendarDate): Occurrence[] {
  const occurrences: Occurrence[] = [];
  for (const regular of regulars) {
    for (let count = regular.settledCount; ; count++) {
      const date = repeatDate(regular.startDate, regular.frequency, count);
      if (date > lastDay) break;
      occurrences.push({ regular, date });
    }
  }
  return occurrences.sort((a, b) => compareText(a.date, b.date));
}

/** What the unsettled occurrences in the span would count against the allowance. */
export function plannedIn(regulars: RegularWithdrawal[], span: DateSpan): Money {
  return sumOf(occurrencesUntil(regulars, span.to), ({ regular, date }) =>
    date >= span.from ? countedAmount(regular) : 0,
  );
}
