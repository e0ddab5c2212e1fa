import { yearFrom, yearOf } from '@/domain/dates';
import type { Account, CalendarDate } from '@/domain/model';
import { yearName } from '@/domain/reports/years';
import type { Format } from '@/providers/FormatProvider';

/** "2027", or "2027–28" for a period that crosses New Year. */
export function periodName(periodStart: CalendarDate): string {
  return yearName(yearFrom(periodStart));
}

/** The year is left out while it is this one. */
export function deadlineName(deadline: CalendarDate, today: CalendarDate, format: Format): string {
  return yearOf(deadline) === yearOf(today) ? format.dayAndMonth(deadline) : format.fullDate(deadline);
}

export function accountNames(accounts: Account[], joiner: 'and' | 'or'): string {
  return accounts.map(({ name }) => name).join(` ${joiner} `);
}
