import { requireAccount } from '../accounts';
import { type LedgerChange, Refusal, withPlan } from '../change';
import { isCalendarDate } from '../dates';
import type { Account, CalendarDate, Ledger, Money, PaymentDetails, Withdrawal } from '../model';
import {
  type BalanceAnswer,
  type BalanceEffect,
  balanceEffects,
  isBackdated,
  mayAlreadyReflect,
  type Posting,
  withBalances,
} from './balanceEffects';
import { findWithdrawal, withEntry, withoutEntry } from './collection';

/** A form picks its id when it opens, so saving it twice makes one entry. */
export interface WithdrawalDraft extends PaymentDetails {
  id: string;
  date: CalendarDate;
}

export const TAX_ABOVE_AMOUNT = 'The tax is part of the amount, so it cannot be more than the amount.';

export function paymentOf({
  accountId,
  amount,
  taxWithheld,
  movedToAccountId,
  note,
}: PaymentDetails): PaymentDetails {
  return { accountId, amount, taxWithheld, movedToAccountId, note };
}

export function blankPayment(accountId: string): PaymentDetails {
  return { accountId, amount: 0, taxWithheld: 0, movedToAccountId: null, note: null };
}

export function requireValidPayment(ledger: Ledger, payment: PaymentDetails): void {
  requireAccount(ledger, payment.accountId);
  if (payment.movedToAccountId !== null) requireAccount(ledger, payment.movedToAccountId);
  if (payment.amount <= 0) throw new Refusal('The amount must be more than zero.');
  if (payment.taxWithheld < 0) throw new Refusal('The tax cannot be less than zero.');
  if (payment.taxWithheld > payment.amount) throw new Refusal(TAX_ABOVE_AMOUNT);
  if (payment.movedToAccountId === payment.accountId)
    throw new Refusal('Choose a different account to move it to.');
}

/** Where each answer would leave a balance that may already reflect a change. */
export interface BalanceDoubt {
  account: Account;
  ifChanged: Money;
  ifLeft: Money;
}

/** The balances to ask about before saving this draft or, with no draft, deleting the entry. */
export function balancesInDoubt(
  ledger: Ledger,
  today: CalendarDate,
  id: string,
  draft?: WithdrawalDraft,
): BalanceDoubt[] {
  const before = findWithdrawal(ledger, id);
  const leaving = outcomeOf(ledger, today, before, draft, 'leave').effects;
  const changing = outcomeOf(ledger, today, before, draft, 'change').effects;
  return ledger.accounts.flatMap((account) => {
    const balanceWith = (effects: BalanceEffect[]): Money =>
      effects.find((effect) => effect.account === account)?.balanceAfter ?? account.balance;
    const [ifLeft, ifChanged] = [balanceWith(leaving), balanceWith(changing)];
    return ifLeft === ifChanged ? [] : { account, ifLeft, ifChanged };
  });
}

/** Adds the entry, or edits the one that has its id. */
export function saveWithdrawal(draft: WithdrawalDraft, answer: BalanceAnswer = 'change'): LedgerChange {
  return (ledger, moment) => {
    requireValidPayment(ledger, draft);
    if (!isCalendarDate(draft.date)) throw new Refusal('Choose a date from 1900 to 2199.');
    return replaceEntry(draft.id, draft, answer)(ledger, moment);
  };
}

export function deleteWithdrawal(id: string, answer: BalanceAnswer = 'change'): LedgerChange {
  return replaceEntry(id, undefined, answer);
}

function replaceEntry(id: string, draft: WithdrawalDraft | undefined, answer: BalanceAnswer): LedgerChange {
  return (ledger, { today, now }) => {
    const before = findWithdrawal(ledger, id);
    if (before?.opening && draft && draft.date > today && draft.date > before.date)
      throw new Refusal('This total is what you have already taken. Choose today or an earlier date.');
    const { after, effects } = outcomeOf(ledger, today, before, draft, answer);
    const settled = withBalances(before ? withoutEntry(ledger, before) : ledger, effects, now);
    if (!after) return settled;

    const saved = withEntry(settled, { ...after, createdAt: before?.createdAt ?? now, updatedAt: now });
    return before ? saved : withPlan(saved, { lastAccountId: after.accountId });
  };
}

function outcomeOf(
  ledger: Ledger,
  today: CalendarDate,
  before: Withdrawal | undefined,
  draft: WithdrawalDraft | undefined,
  answer: BalanceAnswer,
): { after: Posting | undefined; effects: BalanceEffect[] } {
  const movesBalance = (accountId: string): boolean =>
    answer === 'change' || !mayAlreadyReflect(requireAccount(ledger, accountId), today, before, draft);
  // A backdated side is paid back and then treated as new, as if the date had been right at first.
  const startsOver = (accountId: string): boolean =>
    isBackdated(requireAccount(ledger, accountId), today, before, draft);
  const isPosted = (accountId: string, wasPosted?: boolean): boolean =>
    wasPosted === undefined || (wasPosted && startsOver(accountId)) ? movesBalance(accountId) : wasPosted;

  const after = draft && postingFor(draft, before, isPosted);
  const effects = balanceEffects(ledger, before, after).filter(
    ({ account }) => movesBalance(account.id) || startsOver(account.id),
  );
  return { after, effects };
}

/** A side that stays on its account keeps its history; one that is new to an account may move its balance. */
function postingFor(
  draft: WithdrawalDraft,
  before: Withdrawal | undefined,
  isPosted: (accountId: string, wasPosted?: boolean) => boolean,
): Posting {
  const entry = { id: draft.id, date: draft.date, ...paymentOf(draft) };
  if (before?.opening) {
    const isSameTotal = draft.amount === before.amount && draft.date === before.date;
    const opening = isSameTotal ? before.opening : { takenSince: {} };
    return { ...entry, taxWithheld: 0, movedToAccountId: null, debited: false, credited: false, opening };
  }
  const { accountId, movedToAccountId } = draft;
  return {
    ...entry,
    debited: isPosted(accountId, before?.accountId === accountId ? before.debited : undefined),
    credited:
      movedToAccountId !== null &&
      isPosted(movedToAccountId, before?.movedToAccountId === movedToAccountId ? before.credited : undefined),
    opening: null,
  };
}
