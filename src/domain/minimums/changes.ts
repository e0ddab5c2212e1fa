import { requireAccount } from '../accounts';
import { inOrder, type LedgerChange, Refusal, withRecord } from '../change';
import { isCalendarDate } from '../dates';
import type { MinimumWorking, Owner, RequiredMinimum } from '../model';
import { estimateMinimum } from './estimate';
import { laterDeadline, legalPeriod, periodStartFor } from './periods';

/** The period follows from the account's type and the deadline. */
export type MinimumDraft = Omit<RequiredMinimum, 'periodStart' | 'dismissed'>;

interface EstimateDraft extends MinimumWorking, Pick<RequiredMinimum, 'id' | 'accountId' | 'periodStart'> {
  owner: Owner;
  /** It has an effect only on a first US minimum. */
  waitsUntilApril: boolean;
}

/** Adds the minimum, or edits the one that has its id. An amount of zero records that none is due. */
export function saveMinimum({
  id,
  accountId,
  ownerId,
  amount,
  deadline,
  working,
}: MinimumDraft): LedgerChange {
  return (ledger) => {
    const account = requireAccount(ledger, accountId);
    if (!ledger.owners.some((owner) => owner.id === ownerId))
      throw new Refusal('Choose whose account this is.');
    if (amount < 0) throw new Refusal('A minimum cannot be less than zero.');

    const periodStart = isCalendarDate(deadline) ? periodStartFor(account.type, deadline) : '';
    if (!isCalendarDate(periodStart)) throw new Refusal('Choose a deadline from 1901 to 2199.');
    const isSecond = ledger.minimums.some(
      (other) => other.id !== id && other.accountId === accountId && other.periodStart === periodStart,
    );
    if (isSecond) {
      throw new Refusal(`${account.name} already has a minimum for that period. Change that one instead.`);
    }
    const minimum = { id, accountId, ownerId, amount, periodStart, deadline, working, dismissed: false };
    return { ...ledger, minimums: withRecord(ledger.minimums, minimum) };
  };
}

/** Saves what the table gives, and remembers the owner's birth date for the next period. */
export function saveEstimate(draft: EstimateDraft): LedgerChange {
  const { id, accountId, periodStart, owner, birthDate, balance, startedOn, waitsUntilApril } = draft;
  const working = { birthDate, balance, startedOn };
  return (ledger, moment) => {
    const { type } = requireAccount(ledger, accountId);
    const estimate = estimateMinimum(type, periodStart, working, ledger.plan.currency);
    if (estimate.kind === 'unknown') throw new Refusal(estimate.reason);

    const amount = estimate.kind === 'due' ? estimate.amount : 0;
    const later = waitsUntilApril ? laterDeadline(type, periodStart, birthDate) : null;
    const deadline = later ?? legalPeriod(type, periodStart).to;
    return inOrder(
      saveOwner({ ...owner, birthDate }),
      saveMinimum({ id, accountId, ownerId: owner.id, amount, deadline, working }),
    )(ledger, moment);
  };
}

/** Lets another IRA pay this minimum, by giving it one of zero for the same owner and period. */
export function shareMinimum({ ownerId, deadline }: RequiredMinimum, accountId: string): LedgerChange {
  return (ledger, moment) =>
    saveMinimum({ id: moment.newId(), accountId, ownerId, amount: 0, deadline, working: null })(
      ledger,
      moment,
    );
}

export function removeMinimum(id: string): LedgerChange {
  return (ledger) => ({ ...ledger, minimums: ledger.minimums.filter((minimum) => minimum.id !== id) });
}

/** Puts away Home's notice that these minimums' period is over. Their accounts still say so. */
export function dismissMinimums(ids: string[]): LedgerChange {
  return (ledger) => ({
    ...ledger,
    minimums: ledger.minimums.map((minimum) =>
      ids.includes(minimum.id) ? { ...minimum, dismissed: true } : minimum,
    ),
  });
}

/** Adds the owner, or edits the one that has its id. Estimates already saved keep their own birth date. */
export function saveOwner({ id, name, birthDate }: Owner): LedgerChange {
  return (ledger, { today }) => {
    if (birthDate !== null && !(isCalendarDate(birthDate) && birthDate < today)) {
      throw new Refusal('Choose a birth date between 1900 and yesterday.');
    }
    // The same person entered twice would keep their IRAs from pooling.
    if (ledger.owners.some((other) => other.id !== id && other.name.toLowerCase() === name.toLowerCase())) {
      throw new Refusal(`${name} is already listed. Choose that person, or use another name.`);
    }
    return { ...ledger, owners: withRecord(ledger.owners, { id, name, birthDate }) };
  };
}
