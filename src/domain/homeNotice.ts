import type { Access } from './access';
import { daysBetween } from './dates';
import { yearFigures } from './figures';
import { type MinimumNotice, minimumNotices } from './minimums/notices';
import type { CalendarDate, Ledger } from './model';
import { type Occurrence, occurrencesUntil } from './regulars/schedule';
import { currentYearPlan } from './yearPlan/rollover';

type HomeNotice =
  | { about: 'newYear'; balancesOn: CalendarDate }
  | { about: 'regulars'; due: Occurrence[] }
  | { about: 'minimum'; minimum: MinimumNotice }
  | { about: 'backup' };

const PRESSING_DAYS = 60;

/** The one thing that Home mentions. What changes the figures comes first. */
export function homeNotice(ledger: Ledger, access: Access, today: CalendarDate): HomeNotice | undefined {
  const due = occurrencesUntil(access.regulars, today);
  if (due.length > 0) return { about: 'regulars', due };

  const plan = currentYearPlan(ledger, today);
  const balancesOn = plan.unreviewedBalancesOn;
  if (balancesOn) return { about: 'newYear', balancesOn };

  // A minimum stays for months, so it lets a backup suggestion pass, unless it is near or more than is left.
  const [minimum] = minimumNotices(ledger, access, today);
  const canWait =
    !minimum ||
    (minimum.kind === 'due' &&
      daysBetween(today, minimum.progress.deadline) > PRESSING_DAYS &&
      minimum.progress.remaining <= yearFigures(ledger, plan).left);
  const { backupDueOn } = ledger.plan;
  if (canWait && backupDueOn !== null && backupDueOn <= today) return { about: 'backup' };
  return minimum && { about: 'minimum', minimum };
}
