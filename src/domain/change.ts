import { sumOf } from './arithmetic';
import { plusMonths } from './dates';
import type { CalendarDate, Instant, Ledger, Plan } from './model';

/** What a change may know of the outside world. */
export interface Moment {
  today: CalendarDate;
  now: Instant;
  newId: () => string;
}

export type LedgerChange = (ledger: Ledger, moment: Moment) => Ledger;

/** A change that the rules do not allow. Its message is written for the user. */
export class Refusal extends Error {}

const MONTHS_BETWEEN_BACKUPS = 3;

/** Every change goes through here. */
export function applyChange(ledger: Ledger, change: LedgerChange, moment: Moment): Ledger {
  // Stamps always rise, so records keep their true order when the phone's clock is set back.
  const now = new Date(Math.max(Date.parse(moment.now), Date.parse(ledger.changedAt) + 1)).toISOString();
  const changed = change(ledger, { ...moment, now });
  if (changed === ledger) return ledger;

  const stamped = { ...changed, changedAt: now };
  if (!recordsDiffer(ledger, changed)) return stamped;

  requireExactTotals(stamped);
  const backupDueOn = stamped.plan.backupDueOn ?? plusMonths(moment.today, MONTHS_BETWEEN_BACKUPS);
  return withPlan(stamped, { backupDueOn });
}

/** Several changes that are saved as one. */
export function inOrder(...changes: LedgerChange[]): LedgerChange {
  return (ledger, moment) => changes.reduce((current, change) => change(current, moment), ledger);
}

export function withPlan(ledger: Ledger, fields: Partial<Plan>): Ledger {
  return { ...ledger, plan: { ...ledger.plan, ...fields } };
}

/** Puts the record in place of the one that has its id, or else at the end. */
export function withRecord<Item extends { id: string }>(records: Item[], record: Item): Item[] {
  return [...new Map([...records, record].map((each) => [each.id, each])).values()];
}

/** Every total is a part of this one, so all are exact while it is. */
export function requireExactTotals(ledger: Ledger): void {
  const everything =
    sumOf(ledger.accounts, (account) => account.balance) +
    sumOf(Object.values(ledger.withdrawals), (year) => sumOf(year, (entry) => entry.amount));
  if (!Number.isSafeInteger(everything)) {
    throw new Refusal(
      'These amounts add up to more than Evendraw can count exactly. Check for extra digits.',
    );
  }
}

function recordsDiffer(before: Ledger, after: Ledger): boolean {
  const records = ['accounts', 'yearPlans', 'withdrawals', 'regulars', 'owners', 'minimums'] as const;
  return records.some((kind) => before[kind] !== after[kind]);
}
