import { yearFrom } from '@/domain/dates';
import type { Account, CalendarDate } from '@/domain/model';
import { yearName } from '@/domain/reports/years';

/** "2027", or "2027–28" for a period that crosses New Year. */
export function periodName(periodStart: CalendarDate): string {
  return yearName(yearFrom(periodStart));
}

export function accountNames(accounts: Account[], joiner: 'and' | 'or'): string {
  return accounts.map(({ name }) => name).join(` ${joiner} `);
}
