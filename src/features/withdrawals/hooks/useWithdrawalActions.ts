import { useSave } from '@/components/ledger/useSave';
import { useAsk } from '@/components/ui/overlay/QuestionHost';
import { inOrder, type LedgerChange } from '@/domain/change';
import type { PaymentDetails } from '@/domain/model';
import {
  changeLaterOnes,
  filledFrom,
  skipOccurrence,
  startRegular,
  stopRegular,
} from '@/domain/regulars/changes';
import {
  balancesInDoubt,
  deleteWithdrawal,
  saveWithdrawal,
  type WithdrawalDraft,
} from '@/domain/withdrawals/changes';
import { takeOutOfOpeningTotal } from '@/domain/withdrawals/openingTotals';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToday } from '@/providers/TodayProvider';

import { paymentInWords } from '../wording';
import type { FormSubject } from './useFormSubject';
import type { PaymentAnswers } from './usePaymentForm';
import { useRegularQuestions } from './useRegularQuestions';
import { useWithdrawalQuestions } from './useWithdrawalQuestions';

/** Each resolves true once it is done and the form may close. */
interface WithdrawalActions {
  submit: (answers: PaymentAnswers) => Promise<boolean>;
  remove: () => Promise<boolean>;
  isSaving: boolean;
}

export function useWithdrawalActions(subject: FormSubject): WithdrawalActions {
  const { start, saved, occurrence, repeatsAs } = subject;
  const { save, isSaving } = useSave();
  const { askIfSpending, askIfHidden, askIfInOpeningTotal, askAboutBalances } = useWithdrawalQuestions();
  const { askIfLogged, askIfRegular, askAboutLaterOnes } = useRegularQuestions();
  const { newId } = useServices();
  const ask = useAsk();
  const ledger = useLedger();
  const format = useFormat();
  const today = useToday();
  const describe = (payment: PaymentDetails): string => paymentInWords(payment, ledger, format);

  /** Asks what the entry does to opening totals and balances, and gives the change that saves or, with no draft, deletes it. */
  const askHowItCounts = async (draft?: WithdrawalDraft): Promise<LedgerChange | undefined> => {
    const parts = await askIfInOpeningTotal(draft, saved);
    if (!parts) return undefined;
    const answer = parts.some((part) => part.amount > 0)
      ? 'leave'
      : await askAboutBalances(balancesInDoubt(ledger, today, start.id, draft), saved ? 'change' : 'new');
    if (!answer) return undefined;
    const entry = draft ? saveWithdrawal(draft, answer) : deleteWithdrawal(start.id, answer);
    return inOrder(entry, ...parts.map(takeOutOfOpeningTotal));
  };

  const submit = async ({ repeat, ...answers }: PaymentAnswers): Promise<boolean> => {
    if (occurrence) {
      const toLog = await askIfLogged([occurrence]);
      if (!toLog) return false;
      if (toLog.length === 0)
        return save(skipOccurrence(occurrence), { message: 'Skipped 1 withdrawal.', undoable: true });
    }
    const typed = await askIfSpending({ ...answers, id: start.id }, start);
    if (!typed || !(await askIfHidden([typed.date], 'Change the date'))) return false;
    const due = await askIfRegular(typed, subject);
    if (due === undefined) return false;
    const draft = due && !occurrence ? filledFrom(due.regular, typed) : typed;
    const changesLaterOnes = !due && (await askAboutLaterOnes(draft, subject));
    if (changesLaterOnes === undefined) return false;
    const posting = await askHowItCounts(draft);
    if (!posting) return false;

    const changes = [posting];
    if (due) changes.push(skipOccurrence(due));
    if (changesLaterOnes && repeatsAs) changes.push(changeLaterOnes(repeatsAs.id, draft));
    if (repeat && repeat !== due?.regular.frequency) {
      // A new frequency for the same withdrawal takes the old one's place.
      if (due) changes.push(stopRegular(due.regular.id));
      changes.push(startRegular(newId(), draft, repeat));
    }
    return save(inOrder(...changes), {
      message: `${saved ? 'Changed to' : 'Logged'} ${describe(draft)}.`,
      undoable: true,
    });
  };

  const remove = async (): Promise<boolean> => {
    const choice = await ask({
      title: 'Delete this withdrawal?',
      text: `${describe(start)} on ${format.fullDate(start.date)} will be taken out of your records.`,
      answers: repeatsAs
        ? [
            { value: 'delete', label: 'Delete', detail: 'It goes on repeating', kind: 'danger' },
            { value: 'stop', label: 'Delete and stop repeating', kind: 'danger' },
          ]
        : [{ value: 'delete', label: 'Delete', kind: 'danger' }],
    });
    const deletion = choice && (await askHowItCounts());
    if (!deletion) return false;
    return save(choice === 'stop' && repeatsAs ? inOrder(deletion, stopRegular(repeatsAs.id)) : deletion, {
      message: `Deleted ${describe(start)}.`,
      undoable: true,
    });
  };

  return { submit, remove, isSaving };
}
