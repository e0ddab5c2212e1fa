import { type LedgerChange, Refusal } from '../change';
import { type DateSpan, plusDays, yearOf, yearSpan } from '../dates';
import type { CalendarDate, Ledger, Money, Withdrawal } from '../model';
import { findWithdrawal, withEntry, withoutEntry } from './collection';
import { withdrawalsIn } from './totals';

/** To be asked: how much of this opening total was taken on or after `since`? */
export interface OpeningQuestion {
  entry: Withdrawal;
  since: CalendarDate;
}

export type OpeningPart = Pick<Withdrawal, 'accountId' | 'amount' | 'date'>;

interface PeriodEntries {
  /** Oldest first. An opening total that the period splits has only the part that falls inside. */
  entries: Withdrawal[];
  /** Opening totals that are left out of `entries` until the user has answered. */
  questions: OpeningQuestion[];
}

const TOTAL_GONE = 'That total is no longer in your records.';

/** On 1 January nothing can have been taken before today. */
export function canHaveOpeningTotal(today: CalendarDate): boolean {
  return today > yearSpan(yearOf(today)).from;
}

/** The days that an opening total covers. */
export function openingSpan(entry: Withdrawal): DateSpan {
  return { from: yearSpan(yearOf(entry.date)).from, to: entry.date };
}

export function addOpeningTotal(accountId: string, amount: Money): LedgerChange {
  return (ledger, { today, now, newId }) => {
    if (amount === 0) return ledger;
    return withEntry(ledger, {
      id: newId(),
      accountId,
      amount,
      date: plusDays(today, -1),
      taxWithheld: 0,
      movedToAccountId: null,
      note: null,
      debited: false,
      credited: false,
      opening: { takenSince: {} },
      createdAt: now,
      updatedAt: now,
    });
  };
}

/** The opening total that may already hold this: its account's, covering its date, and no smaller. */
export function openingTotalAround(
  ledger: Ledger,
  { accountId, amount, date }: OpeningPart,
): Withdrawal | undefined {
  return ledger.withdrawals[yearOf(date)]?.find(
    (entry) => entry.opening && entry.accountId === accountId && entry.date >= date && entry.amount >= amount,
  );
}

/** What putting `draft` in place of `saved` may take out of opening totals or, where negative, give back to them. */
export function partsOfOpeningTotals(ledger: Ledger, saved?: Withdrawal, draft?: OpeningPart): OpeningPart[] {
  if (saved?.opening) return [];
  const [was, now] = [saved, draft].map((part) => part && openingTotalAround(ledger, { ...part, amount: 0 }));
  // An entry that came off the balance was extra to the total.
  const givenBack = saved && !saved.debited ? { ...saved, amount: -saved.amount } : undefined;
  const parts =
    was && was === now
      ? [givenBack && draft && { ...draft, amount: draft.amount + givenBack.amount }]
      : [givenBack, draft];
  return parts.flatMap((part) => (part && part.amount !== 0 && openingTotalAround(ledger, part) ? part : []));
}

/** Reduces an opening total by a part that now has its own entry. A total with nothing left goes. */
export function takeOutOfOpeningTotal(part: OpeningPart): LedgerChange {
  return (ledger, { now }) => {
    const entry = openingTotalAround(ledger, part);
    if (!entry?.opening) throw new Refusal(TOTAL_GONE);
    const others = withoutEntry(ledger, entry);
    const amount = entry.amount - part.amount;
    if (amount === 0) return others;

    // An earlier answer that leaves no room for this part is asked again.
    const answers = Object.entries(entry.opening.takenSince)
      .map(([day, taken]) => [day, day <= part.date ? taken - part.amount : taken] as const)
      .filter(([, taken]) => taken >= 0 && taken <= amount);
    return withEntry(others, {
      ...entry,
      amount,
      opening: { takenSince: Object.fromEntries(answers) },
      updatedAt: now,
    });
  };
}

/** The withdrawals of a period, such as a tax year, that may start or end part-way through an opening total. */
export function entriesInPeriod(ledger: Ledger, period: DateSpan, accountIds?: Set<string>): PeriodEntries {
  const entries: Withdrawal[] = [];
  const questions: OpeningQuestion[] = [];
  const dayAfter = plusDays(period.to, 1);
  const toYearEnd = { from: period.from, to: yearSpan(yearOf(period.to)).to };

  for (const entry of withdrawalsIn(ledger, toYearEnd, accountIds)) {
    if (entry.opening === null) {
      if (entry.date <= period.to) entries.push(entry);
      continue;
    }
    const sinceStart = takenSince(entry, period.from);
    const afterEnd = takenSince(entry, dayAfter);
    if (sinceStart === undefined) questions.push({ entry, since: period.from });
    else if (afterEnd === undefined) questions.push({ entry, since: dayAfter });
    else if (sinceStart > afterEnd) {
      const date = entry.date < period.to ? entry.date : period.to;
      entries.push({ ...entry, amount: sinceStart - afterEnd, date });
    }
  }
  return { entries, questions };
}

export function splitOpeningTotal(id: string, since: CalendarDate, amount: Money): LedgerChange {
  return (ledger, { now }) => {
    const entry = findWithdrawal(ledger, id);
    if (!entry?.opening) throw new Refusal(TOTAL_GONE);
    if (amount < 0 || amount > entry.amount) throw new Refusal('A part cannot be more than the whole total.');

    // Less was taken since a later day; an earlier answer that says otherwise is asked again.
    const agreeing = Object.entries(entry.opening.takenSince).filter(([day, taken]) =>
      day < since ? taken >= amount : taken <= amount,
    );
    const opening = { takenSince: { ...Object.fromEntries(agreeing), [since]: amount } };
    return withEntry(withoutEntry(ledger, entry), { ...entry, opening, updatedAt: now });
  };
}

function takenSince(entry: Withdrawal, day: CalendarDate): Money | undefined {
  const covered = openingSpan(entry);
  if (day <= covered.from) return entry.amount;
  return day > covered.to ? 0 : entry.opening?.takenSince[day];
}
