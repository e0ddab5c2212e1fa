import { findAccount } from '../accounts';
import { inOrder, type LedgerChange, Refusal, withRecord } from '../change';
import { isCalendarDate, plusMonths } from '../dates';
import type { CalendarDate, Frequency, Ledger, PaymentDetails, RegularWithdrawal } from '../model';
import type { BalanceAnswer } from '../withdrawals/balanceEffects';
import { paymentOf, requireValidPayment, saveWithdrawal, type WithdrawalDraft } from '../withdrawals/changes';
import { belongsTo, datesAlreadyLogged } from './matching';
import { nextDueDate, type Occurrence, repeatDate } from './schedule';

const ALREADY_SETTLED =
  'That date is already logged, skipped or part of what you had already taken. Choose a later next date.';

/** Repeats a logged withdrawal, from the first date that the records do not hold. It starts only once. */
export function startRegular(id: string, first: WithdrawalDraft, frequency: Frequency): LedgerChange {
  return (ledger, { today }) => {
    if (ledger.regulars.some((regular) => regular.id === id)) return ledger;
    const fromFirst = { id, ...paymentOf(first), frequency, startDate: first.date, settledCount: 1 };
    const regular = { ...fromFirst, settledCount: 1 + datesAlreadyLogged(ledger, fromFirst) };
    requireRecent(nextDueDate(regular), today);
    return withRegular(ledger, regular);
  };
}

/** Plans a regular withdrawal from its next date, and logs nothing. */
export function scheduleRegular(
  id: string,
  payment: PaymentDetails,
  frequency: Frequency,
  nextDate: CalendarDate,
): LedgerChange {
  return (ledger, { today }) => {
    if (!isCalendarDate(nextDate)) throw new Refusal('Choose a next date no later than 2199.');
    requireRecent(nextDate, today);
    const regular = { id, ...paymentOf(payment), frequency, startDate: nextDate, settledCount: 0 };
    if (datesAlreadyLogged(ledger, regular) > 0) throw new Refusal(ALREADY_SETTLED);
    return withRegular(ledger, regular);
  };
}

export function editRegular(
  id: string,
  payment: PaymentDetails,
  frequency: Frequency,
  nextDate: CalendarDate,
): LedgerChange {
  return (ledger, moment) => {
    const regular = requireRegular(ledger, id);
    if (frequency === regular.frequency && nextDate === nextDueDate(regular))
      return withRegular(ledger, { ...regular, ...paymentOf(payment) });

    const { startDate, settledCount } = regular;
    if (settledCount > 0 && nextDate <= repeatDate(startDate, regular.frequency, settledCount - 1))
      throw new Refusal(ALREADY_SETTLED);
    return scheduleRegular(id, payment, frequency, nextDate)(ledger, moment);
  };
}

/** Gives the dates still to come an edited entry's payment. Its note was about that day alone. */
export function changeLaterOnes(id: string, payment: PaymentDetails): LedgerChange {
  return (ledger) => {
    const regular = requireRegular(ledger, id);
    return withRegular(ledger, { ...regular, ...paymentOf(payment), note: regular.note });
  };
}

export function stopRegular(id: string): LedgerChange {
  return (ledger) => ({ ...ledger, regulars: ledger.regulars.filter((regular) => regular.id !== id) });
}

/** Moves past one due date. Only the next one can be settled, so none is ever logged twice. */
export function skipOccurrence({ regular: { id }, date }: Occurrence): LedgerChange {
  return (ledger) => {
    const regular = requireRegular(ledger, id);
    if (nextDueDate(regular) !== date) throw new Refusal('That one has already been logged or skipped.');
    const settled = { ...regular, settledCount: regular.settledCount + 1 };
    return { ...ledger, regulars: withRecord(ledger.regulars, settled) };
  };
}

export function draftOf({ regular, date }: Occurrence, id: string): WithdrawalDraft {
  return { id, date, ...paymentOf(regular) };
}

/** A regular withdrawal that was typed as a bare amount keeps its tax and destination. */
export function filledFrom(regular: RegularWithdrawal, draft: WithdrawalDraft): WithdrawalDraft {
  if (draft.taxWithheld > 0 || draft.movedToAccountId !== null) return draft;
  return { ...draft, taxWithheld: regular.taxWithheld, movedToAccountId: regular.movedToAccountId };
}

export function logOccurrence(
  occurrence: Occurrence,
  draft: WithdrawalDraft,
  answer?: BalanceAnswer,
): LedgerChange {
  return inOrder(skipOccurrence(occurrence), saveWithdrawal(draft, answer));
}

function requireRegular(ledger: Ledger, id: string): RegularWithdrawal {
  const regular = ledger.regulars.find((candidate) => candidate.id === id);
  if (!regular) throw new Refusal('That regular withdrawal has been stopped.');
  return regular;
}

function requireRecent(nextDate: CalendarDate, today: CalendarDate): void {
  if (nextDate < plusMonths(today, -12))
    throw new Refusal('A regular withdrawal can go back a year at most. Choose a later date.');
}

function withRegular(ledger: Ledger, regular: RegularWithdrawal): Ledger {
  requireValidPayment(ledger, regular);
  for (const id of [regular.accountId, regular.movedToAccountId]) {
    const account = findAccount(ledger, id);
    if (account?.archived)
      throw new Refusal(`${account.name} is archived. Restore it before you repeat this.`);
  }
  const next = { ...regular, date: nextDueDate(regular) };
  const isTwin = (other: RegularWithdrawal): boolean =>
    other.id !== regular.id && other.frequency === regular.frequency && belongsTo(other, next);
  if (ledger.regulars.some(isTwin))
    throw new Refusal(
      'This already repeats. To take more each time, change its amount in Regular withdrawals.',
    );
  return { ...ledger, regulars: withRecord(ledger.regulars, regular) };
}
