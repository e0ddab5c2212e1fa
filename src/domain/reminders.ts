import { dayOf, type DateSpan, plusDays, plusMonths, yearOf } from './dates';
import { yearFigures } from './figures';
import { LAST_REMINDER_DAY } from './limits';
import type { CalendarDate, Ledger } from './model';
import type { MoneyFormat } from './money/moneyFormat';
import { findYearPlan } from './yearPlan/yearPlans';

export interface Reminder {
  /** It shows at 09:00 on this day. */
  date: CalendarDate;
  text: string;
}

const PROMPT = "Time to log this month's withdrawal";
const MONTHS_AHEAD = 24;

export function dayInMonthOf(date: CalendarDate, day: number): CalendarDate {
  return plusDays(date, day - dayOf(date));
}

/** The days of that date's month that a reminder can be set for. */
export function reminderDays(date: CalendarDate): DateSpan {
  return { from: dayInMonthOf(date, 1), to: dayInMonthOf(date, LAST_REMINDER_DAY) };
}

/** A reminder's text is fixed when it is scheduled, so each month has its own and only this year's give a figure. */
export function reminderSchedule(
  ledger: Ledger,
  day: number | null,
  today: CalendarDate,
  format: MoneyFormat,
): Reminder[] {
  if (day === null) return [];
  const first = plusMonths(dayInMonthOf(today, day), day < dayOf(today) ? 1 : 0);
  const year = yearOf(today);
  const textThisYear = textFor(ledger, year, format);
  return Array.from({ length: MONTHS_AHEAD }, (_, months) => {
    const date = plusMonths(first, months);
    return { date, text: yearOf(date) === year ? textThisYear : PROMPT };
  });
}

function textFor(ledger: Ledger, year: number, { money }: MoneyFormat): string {
  const plan = findYearPlan(ledger, year);
  // A notification can be read without passing the app's lock.
  if (!plan || plan.unconfirmed || ledger.plan.lockEnabled) return PROMPT;
  const { left } = yearFigures(ledger, plan);
  return `${PROMPT} — ${left < 0 ? `over by ${money(-left)}` : `${money(left)} left`} this year`;
}
