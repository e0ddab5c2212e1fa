import { format } from 'date-fns/format';

import { toLocalDate } from './dates';
import type { CalendarDate } from './model';

type WriteDate = (date: CalendarDate) => string;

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
  return {
    monthFirst,
    fullDate: as('MMMM d, y', 'd MMMM y'),
    mediumDate: as('MMM d, y', 'd MMM y'),
    dayAndMonth: as('MMMM d', 'd MMMM'),
    shortDate: as('MMM d', 'd MMM'),
    weekdayDate: as('EEEE, MMMM d', 'EEEE d MMMM'),
    monthName: (month) => format(new Date(2000, month - 1, 15), 'MMMM'),
  };
}
