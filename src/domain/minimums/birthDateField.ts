import { z } from 'zod/v3';

import type { DateFormat } from '../dateFormat';
import { isCalendarDate, MONTHS, yearOf } from '../dates';
import { EARLIEST_DATE } from '../limits';
import type { CalendarDate } from '../model';
import { plainText } from '../money/plainText';

export type TypedDate = Record<'day' | 'month' | 'year', string>;

const SHORTEST_MONTH_NAME = 3;

/** From three boxes to a date in a year before `beforeYear`. The month may be a number or a name. */
export function birthDateField(
  { monthName }: DateFormat,
  beforeYear: number,
): z.ZodType<CalendarDate, z.ZodTypeDef, TypedDate> {
  const part = z.string().transform((text) =>
    plainText(text)
      .replace(/[.,/]$/, '')
      .toLowerCase(),
  );
  const isMonth = (text: string, month: number): boolean =>
    wholeNumber(text) === month ||
    (text.length >= SHORTEST_MONTH_NAME && monthName(month).toLowerCase().startsWith(text));

  return z.object({ day: part, month: part, year: part }).transform((typed, context) => {
    const refuse = (message: string): never => {
      context.addIssue({ code: z.ZodIssueCode.custom, message });
      return z.NEVER;
    };
    if (Object.values(typed).includes('')) return refuse('Enter the day, month and year of birth.');

    const month = MONTHS.find((each) => isMonth(typed.month, each));
    if (!month) return refuse('Enter the month as a number from 1 to 12.');

    const year = wholeNumber(typed.year);
    if (year < 1000) return refuse('Enter all four digits of the year, such as 1953.');
    if (year < yearOf(EARLIEST_DATE) || year >= beforeYear) {
      return refuse(`Enter a year of birth from ${yearOf(EARLIEST_DATE)} to ${beforeYear - 1}.`);
    }
    const date = [year, month, wholeNumber(typed.day)].map((each) => String(each).padStart(2, '0')).join('-');
    return isCalendarDate(date)
      ? date
      : refuse(`${monthName(month)} ${year} has no such day. Check the day.`);
  });
}

/** Zero for anything else. */
function wholeNumber(text: string): number {
  return /^\d+(st|nd|rd|th)?$/.test(text) ? parseInt(text, 10) : 0;
}
