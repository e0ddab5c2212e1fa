import { format } from 'date-fns/format';

import { type DateSpan, toLocalDate, yearOf } from './dates';
import type { CalendarDate } from './model';

export type WriteDate = (date: CalendarDate) => string;

export interface DateFormat {
  readonly monthFirst: boolean;
  /** June 15, 2027 */
  fullDate: WriteDate;
  /** Jun 15, 2027 */
  mediumDate: WriteDate;
  /** June 15 */
  dayAndMonth: WriteDate;
  /** Jun 15 */
  shortDate: WriteDate;
  /** Tuesday, June 15 */
  weekdayDate: WriteDate;
  /** June 15 in its own year, and June 15, 2027 from any other. */
  dateSeenFrom: (year: number, date: CalendarDate) => string;
  /** June, for 6 */
  monthName: (month: number) => string;
}

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];

/** Months are always named, so no date can be misread. The region sets only the order. */
export function createDateFormat(regionCode: string | null): DateFormat {
  const monthFirst = MONTH_FIRST_REGIONS.includes(regionCode ?? 'US');
  const as =
    (monthThenDay: string, dayThenMonth: string): WriteDate =>
    (date) =>
      format(toLocalDate(date), monthFirst ? monthThenDay : dayThenMonth);
  const fullDate = as('MMMM d, y', 'd MMMM y');
  const dayAndMonth = as('MMMM d', 'd MMMM');
  return {
    monthFirst,
    fullDate,
    mediumDate: as('MMM d, y', 'd MMM y'),
    dayAndMonth,
    shortDate: as('MMM d', 'd MMM'),
    weekdayDate: as('EEEE, MMMM d', 'EEEE d MMMM'),
    dateSeenFrom: (year, date) => (yearOf(date) === year ? dayAndMonth(date) : fullDate(date)),
    monthName: (month) => format(new Date(2000, month - 1, 15), 'MMMM'),
  };
}

export function spanInWords({ from, to }: DateSpan, writeDate: WriteDate): string {
  return `${writeDate(from)} to ${writeDate(to)}`;
}

/** How every list, chart and report names an opening total. */
export function openingLabel(covered: DateSpan, writeDate: WriteDate): string {
  return `Total from ${spanInWords(covered, writeDate)}`;
}
