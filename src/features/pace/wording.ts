import { paceSentence } from '@/components/ledger/paceSentence';
import { openingLabel } from '@/domain/dateFormat';
import { isWithin, yearOf } from '@/domain/dates';
import type { CalendarDate, Money, Withdrawal } from '@/domain/model';
import { openingSpan } from '@/domain/withdrawals/openingTotals';
import type { MonthProgress, YearProgress } from '@/domain/yearProgress';
import type { Format } from '@/providers/FormatProvider';

export function openingTitle(entry: Withdrawal, format: Format): string {
  return openingLabel(openingSpan(entry), format.shortDate);
}

/** Where the year stands, or how it ended. */
export function standingSentence(
  { year, allowance, withdrawn, postdated }: YearProgress,
  today: CalendarDate,
  format: Format,
): string {
  if (year > yearOf(today)) return `${year} has not begun. Its allowance is set when it does.`;
  if (allowance === null) return `No allowance was set for ${year}, so there is no pace to compare with.`;
  if (year < yearOf(today)) return `The year ended ${againstAllowance(withdrawn, allowance, format)}.`;
  return paceSentence({ allowance, withdrawn, postdated }, today, format);
}

/** Where the regular withdrawals will leave the year. */
export function forecastSentence(
  { allowance, withdrawn, planned }: YearProgress,
  format: Format,
): string | null {
  if (planned === 0 || allowance === null) return null;
  const total = withdrawn + planned;
  return `With your regular withdrawals, the year will end at ${format.money(total)}. That is ${againstAllowance(total, allowance, format)}.`;
}

export function runningTotalSummary(
  { year, allowance, withdrawn, planned }: YearProgress,
  format: Format,
): string {
  return [
    `Chart of the running total for ${year}: ${format.money(withdrawn)} withdrawn.`,
    planned > 0 && `${format.money(planned)} more is planned.`,
    allowance && `An even pace reaches ${format.money(allowance)} at the end of the year.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function barsSummary({ months }: YearProgress, format: Format): string {
  const highest = months.reduce((most, month) => (month.total > most.total ? month : most));
  return highest.total === 0
    ? 'Chart of each month. No month has a withdrawal of its own.'
    : `Chart of each month. The most logged is ${format.money(highest.total)}, in ${format.monthName(highest.month)}. The monthly totals follow.`;
}

/** A month's status is the whole year's up to then, and says which way it is off. */
export function monthDetail(
  { span, status, postdated, planned, openingShare }: MonthProgress,
  today: CalendarDate,
  format: Format,
): string {
  const byThen = `by ${format.shortDate(span.to)}`;
  const statuses = {
    'On pace': `On pace ${byThen}`,
    Ahead: `Ahead: you had taken less than an even pace ${byThen}`,
    Behind: `Behind: you had taken more than an even pace ${byThen}`,
  };
  return [
    status && statuses[status],
    isWithin(today, span) && 'This month',
    openingShare > 0 && 'Plus its part of the total above',
    postdated > 0 && `${format.money(postdated)} logged for a later date`,
    planned > 0 && `${format.money(planned)} ${span.to < today ? 'due but not logged' : 'planned'}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function againstAllowance(total: Money, allowance: Money, format: Format): string {
  if (total === allowance) return 'exactly on the allowance';
  return `${format.money(Math.abs(allowance - total))} ${total > allowance ? 'over' : 'under'} the allowance`;
}
