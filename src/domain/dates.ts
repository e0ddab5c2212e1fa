import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getDayOfYear } from 'date-fns/getDayOfYear';
import { isExists } from 'date-fns/isExists';

import { EARLIEST_DATE, LATEST_DATE } from './limits';
import type { CalendarDate } from './model';

/** A run of days that includes both ends. */
export interface DateSpan {
  from: CalendarDate;
  to: CalendarDate;
}

export const ALL_TIME: DateSpan = { from: EARLIEST_DATE, to: LATEST_DATE };

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export const yearOf = (date: CalendarDate): number => Number(date.slice(0, 4));
export const monthOf = (date: CalendarDate): number => Number(date.slice(5, 7));
export const dayOf = (date: CalendarDate): number => Number(date.slice(8, 10));

export function toCalendarDate(moment: Date): CalendarDate {
  return formatISO(moment, { representation: 'date' });
}

/** Local noon, which no daylight-saving change skips. */
export function toLocalDate(date: CalendarDate): Date {
  return new Date(yearOf(date), monthOf(date) - 1, dayOf(date), 12);
}

/** Sorts dates or instants, earliest first: ISO 8601 text is in order of time. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

export function isWithin(date: CalendarDate, span: DateSpan): boolean {
  return date >= span.from && date <= span.to;
}

/** Whether the text names a real day within the app's limits. */
export function isCalendarDate(text: string): boolean {
  return (
    /^\d{4}-\d\d-\d\d$/.test(text) &&
    isWithin(text, ALL_TIME) &&
    isExists(yearOf(text), monthOf(text) - 1, dayOf(text))
  );
}

export function plusDays(date: CalendarDate, days: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), days));
}

/** A day that the later month lacks becomes its last day. */
export function plusMonths(date: CalendarDate, months: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalDate(date), months));
}

export function daysBetween(earlier: CalendarDate, later: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(later), toLocalDate(earlier));
}

export function dayOfYear(date: CalendarDate): number {
  return getDayOfYear(toLocalDate(date));
}

export function daysInYear(year: number): number {
  return dayOfYear(yearSpan(year).to);
}

export function yearSpan(year: number): DateSpan {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

/** The twelve months that start on that day. */
export function yearFrom(from: CalendarDate): DateSpan {
  return { from, to: plusDays(plusMonths(from, 12), -1) };
}

export function monthSpan(year: number, month: number): DateSpan {
  return { from: plusMonths(`${year}-01-01`, month - 1), to: plusMonths(`${year}-01-31`, month - 1) };
}
