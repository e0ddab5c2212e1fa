import type { Access } from '../access';
import { sumOf } from '../arithmetic';
import { compareText, yearFrom, yearOf } from '../dates';
import type { Account, CalendarDate, Ledger, Money } from '../model';
import type { OpeningQuestion } from '../withdrawals/openingTotals';
import { currentYearPlan } from '../yearPlan/rollover';
import { includesAccount, type MinimumPool, minimumPools } from './pools';
import { type MinimumProgress, progressOf } from './progress';
import { currentProgress, isPeriodOver, latestMinimum } from './standing';

interface Unmet {
  progress: MinimumProgress;
  /** The active accounts that can pay it or, with none left, the archived ones that owe it. */
  accounts: Account[];
}

/** `minimumIds` are what `dismissMinimums` takes to put that notice away. */
export type MinimumNotice =
  /** What is still to take is not known until the user has split an opening total. */
  | (Unmet & { kind: 'question'; question: OpeningQuestion })
  /** Putting it away also puts away the request for a new figure, so it makes that request too. */
  | (Unmet & { kind: 'overdue'; minimumIds: string[]; needingFigure: Account[] })
  | { kind: 'newFigure'; account: Account; minimumIds: string[] }
  | (Unmet & { kind: 'due' });

const PRIORITY: MinimumNotice['kind'][] = ['question', 'overdue', 'newFigure', 'due'];

/** What Home has to say about minimums, most pressing first. Money owed from a hidden account is still named. */
export function minimumNotices(ledger: Ledger, access: Access, today: CalendarDate): MinimumNotice[] {
  const unmet = currentProgress(ledger, today)
    .filter((progress) => progress.remaining > 0)
    .sort((a, b) => compareText(a.deadline, b.deadline) || b.remaining - a.remaining);

  const requests = access.accounts.flatMap((account) => {
    const latest = latestMinimum(ledger, account.id);
    return latest && !latest.dismissed && isPeriodOver(latest, today) ? [{ account, latest }] : [];
  });
  const needingFigure = requests.map(({ account }) => account);
  // One mark puts away both notices, so a request waits while its minimum is unmet.
  const newFigures = requests
    .filter(({ latest }) => !unmet.some((progress) => progress.minimums.includes(latest)))
    .map(({ account, latest }): MinimumNotice => ({ kind: 'newFigure', account, minimumIds: [latest.id] }));

  return [...unmet.flatMap((progress) => unmetNotice(progress, needingFigure) ?? []), ...newFigures].sort(
    (a, b) => PRIORITY.indexOf(a.kind) - PRIORITY.indexOf(b.kind),
  );
}

/** The minimums of today's periods, and what last year's left to this one, when they are above the allowance. */
export function minimumsAboveAllowance(
  ledger: Ledger,
  today: CalendarDate,
): { required: Money; allowance: Money } | null {
  const { year, allowance } = currentYearPlan(ledger, today);
  const required = sumOf(minimumPools(ledger), (pool) => {
    if (pool.periodStart > today || yearOf(pool.deadline) < year - 1) return 0;
    if (!isPeriodOver(pool, today)) return pool.required;
    const periodEnd = yearFrom(pool.periodStart).to;
    const hasWaited = pool.deadline > periodEnd && yearOf(pool.deadline) === year;
    return hasWaited ? progressOf(ledger, pool, periodEnd).remaining : 0;
  });
  return required > allowance ? { required, allowance } : null;
}

function unmetNotice(progress: MinimumProgress, needingFigure: Account[]): MinimumNotice | undefined {
  const { status, minimums, questions } = progress;
  const unmet = { progress, accounts: payers(progress) };
  const isPutAway = status === 'overdue' && minimums.every((minimum) => minimum.dismissed);
  if (isPutAway) return undefined;
  if (questions[0]) return { ...unmet, kind: 'question', question: questions[0] };
  if (status === 'due') return { ...unmet, kind: 'due' };
  return {
    ...unmet,
    kind: 'overdue',
    minimumIds: minimums.map(({ id }) => id),
    needingFigure: needingFigure.filter(({ id }) => includesAccount(progress, id)),
  };
}

function payers(pool: MinimumPool): Account[] {
  const active = pool.accounts.filter((account) => !account.archived);
  return active.length > 0 ? active : pool.accounts;
}
