import { inOrder, type LedgerChange, Refusal, withRecord } from '../change';
import type { CalendarDate, Frequency, Ledger, PaymentDetails, RegularWithdrawal } from '../model';
import type { BalanceAnswer } from '../withdrawals/balanceEffects';
import { paymentOf, requireValidPayment, saveWithdrawal, type WithdrawalDraft } from '../withdrawals/changes';
import { nextDueDate, type Occurrence } from './schedule';

/** Repeats a withdrawal that has been logged, so its own date is already settled. It starts only once. */
export function startRegular(id: string, first: WithdrawalDraft, frequency: Frequency): LedgerChange {
  return (ledger) => {
    if (ledger.regulars.some((regular) => regular.id === id)) return ledger;
    return withRegular(ledger, {
      id,
      ...paymentOf(first),
      frequency,
      startDate: first.date,
      settledCount: 1,
    });
  };
}

export function editRegular(
  id: string,
  payment: PaymentDetails,
  frequency: Frequency,
  nextDate: CalendarDate,
): LedgerChange {
  return (ledger) => {
    const regular = requireRegular(ledger, id);
    const keepsSchedule = frequency === regular.frequency && nextDate === nextDueDate(regular);
    const schedule = keepsSchedule ? {} : { frequency, startDate: nextDate, settledCount: 0 };
    return withRegular(ledger, { ...regular, ...paymentOf(payment), ...schedule });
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
    return withRegular(ledger, { ...regular, settledCount: regular.settledCount + 1 });
  };
}

export function draftOf({ regular, date }: Occurrence, id: string): WithdrawalDraft {
  return { id, date, ...paymentOf(regular) };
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

function withRegular(ledger: Ledger, regular: RegularWithdrawal): Ledger {
  requireValidPayment(ledger, regular);
  return { ...ledger, regulars: withRecord(ledger.regulars, regular) };
}
