import type { Access } from './access';
import { daysBetween } from './dates';
import { type MinimumNotice, minimumNotices } from './minimums/notices';
import type { CalendarDate, Ledger } from './model';
import { type Occurrence, occurrencesUntil } from './regulars/schedule';
import { currentYearPlan } from './yearPlan/rollover';

export type HomeNotice =
  | { about: 'newYear'; balancesOn: CalendarDate }
  | { about: 'regulars'; due: Occurrence[] }
  | { about: 'minimum'; minimum: MinimumNotice }
  | { about: 'backup' };

const PRESSING_DAYS = 60;

/** The one thing that Home mentions. What changes the figures comes first. */
export function homeNotice(ledger: Ledger, access: Access, today: CalendarDate): HomeNotice | undefined {
  const balancesOn = currentYearPlan(ledger, today).unreviewedBalancesOn;
  if (balancesOn) return { about: 'newYear', balancesOn };

  const due = occurrencesUntil(access.regulars, today);
  if (due.length > 0) return { about: 'regulars', due };

  // A minimum stays for months, so until it is pressing it lets a backup suggestion be seen and put away.
  const [minimum] = minimumNotices(ledger, access, today);
  const canWait =
    !minimum || (minimum.kind === 'due' && daysBetween(today, minimum.progress.deadline) > PRESSING_DAYS);
  const { backupDueOn } = ledger.plan;
  if (canWait && backupDueOn !== null && backupDueOn <= today) return { about: 'backup' };
  return minimum && { about: 'minimum', minimum };
}
