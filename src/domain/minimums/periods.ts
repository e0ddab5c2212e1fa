import { type DateSpan, plusDays, plusMonths, yearFrom, yearOf } from '../dates';
import type { AccountType, CalendarDate } from '../model';
import { usFirstYear } from './tables';

export type MinimumLaw = 'us' | 'canada' | 'australia';

export interface LegalPeriod extends DateSpan {
  /** The day whose balance the minimum is worked out from. */
  balanceDay: CalendarDate;
}

const LAWS: Partial<Record<AccountType, MinimumLaw>> = {
  IRA: 'us',
  '401k': 'us',
  RRIF: 'canada',
  Super: 'australia',
};

/** Whose table covers this type of account. Any other type takes the provider's figure only. */
export function lawFor(type: AccountType): MinimumLaw | undefined {
  return LAWS[type];
}

/** The period that holds the date: from 1 July for Super, and otherwise the calendar year. */
export function legalPeriod(
  type: AccountType,
  date: CalendarDate,
  startedOn: CalendarDate | null = null,
): LegalPeriod {
  const year = yearOf(date);
  if (lawFor(type) === 'australia') {
    const from = `${date < `${year}-07-01` ? year - 1 : year}-07-01`;
    return { ...yearFrom(from), balanceDay: startedOn !== null && startedOn > from ? startedOn : from };
  }
  const from = `${year}-01-01`;
  return { ...yearFrom(from), balanceDay: lawFor(type) === 'us' ? plusDays(from, -1) : from };
}

/** Next 1 April, if the date is in the year of this person's first US minimum. */
export function laterDeadline(
  type: AccountType,
  date: CalendarDate,
  birthDate: CalendarDate,
): CalendarDate | null {
  const isFirst = lawFor(type) === 'us' && usFirstYear(yearOf(birthDate)) === yearOf(date);
  return isFirst ? `${yearOf(date) + 1}-04-01` : null;
}

/** The first day of the period that a deadline belongs to. Without a table, it is the year up to the deadline. */
export function periodStartFor(type: AccountType, deadline: CalendarDate): CalendarDate {
  const law = lawFor(type);
  if (!law) return plusMonths(plusDays(deadline, 1), -12);
  const hasWaited = law === 'us' && deadline.endsWith('-04-01');
  return legalPeriod(type, hasWaited ? plusMonths(deadline, -12) : deadline).from;
}
