import { sumOf } from '../arithmetic';
import { plusDays, plusMonths, yearFrom } from '../dates';
import type { Account, CalendarDate, Ledger, Money, RequiredMinimum } from '../model';
import { lawFor, legalPeriod } from './periods';
import { includesAccount, lastDayOf, minimumPools } from './pools';
import { type MinimumProgress, MONTHS_TO_MAKE_UP, progressOf } from './progress';

/** Where one account stands with its minimums. */
interface MinimumStanding {
  /** The periods to show, earliest first. */
  periods: MinimumProgress[];
  /** Its most recent minimum. A new one starts from its owner, and never from its figures. */
  latest: RequiredMinimum | undefined;
  /** It has had a minimum, and has none for the period that today is in. */
  needsFigure: boolean;
  /** The deadline that a new minimum starts with. */
  usualDeadline: CalendarDate;
}

/** Every period that has not ended, and those that ended short in the past twelve months. Earliest first. */
export function currentProgress(ledger: Ledger, today: CalendarDate): MinimumProgress[] {
  const yearAgo = plusMonths(today, -MONTHS_TO_MAKE_UP);
  return minimumPools(ledger)
    .filter((pool) => pool.deadline >= yearAgo)
    .map((pool) => progressOf(ledger, pool, today))
    .filter((progress) => progress.remaining > 0 || progress.takenLate > 0 || lastDayOf(progress) >= today);
}

export function minimumStanding(ledger: Ledger, account: Account, today: CalendarDate): MinimumStanding {
  const latest = latestMinimum(ledger, account.id);
  return {
    periods: currentProgress(ledger, today).filter((progress) => includesAccount(progress, account.id)),
    latest,
    needsFigure: latest !== undefined && isPeriodOver(latest, today),
    usualDeadline:
      latest && !lawFor(account.type)
        ? nextAnniversary(latest.deadline, today)
        : legalPeriod(account.type, today).to,
  };
}

/** What is still to take of this account's own figures. An opening total yet to be split may hold some of it. */
export function stillOwedBy(
  ledger: Ledger,
  account: Account,
  today: CalendarDate,
): { amount: Money; isCertain: boolean } {
  const { periods } = minimumStanding(ledger, account, today);
  return {
    amount: sumOf(periods, ({ minimums, remaining }) =>
      Math.min(remaining, minimums.find(({ accountId }) => accountId === account.id)?.amount ?? 0),
    ),
    isCertain: periods.every(({ questions }) => questions.length === 0),
  };
}

export function latestMinimum(ledger: Ledger, accountId: string): RequiredMinimum | undefined {
  const own = ledger.minimums.filter((minimum) => minimum.accountId === accountId);
  return own.find((minimum) => own.every((other) => other.periodStart <= minimum.periodStart));
}

/** True from the day the next period starts, even while a first US minimum waits until April. */
export function isPeriodOver(period: Pick<RequiredMinimum, 'periodStart'>, today: CalendarDate): boolean {
  return yearFrom(period.periodStart).to < today;
}

function nextAnniversary(deadline: CalendarDate, today: CalendarDate): CalendarDate {
  return deadline >= today ? deadline : nextAnniversary(yearFrom(plusDays(deadline, 1)).to, today);
}
