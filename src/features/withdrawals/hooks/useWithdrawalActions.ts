import { useSave } from '@/components/ledger/useSave';
import { useAsk } from '@/components/ui/overlay/QuestionHost';
import { requireAccount } from '@/domain/accounts';
import { inOrder } from '@/domain/change';
import type { PaymentDetails, Withdrawal } from '@/domain/model';
import { logOccurrence, startRegular } from '@/domain/regulars/changes';
import type { Occurrence } from '@/domain/regulars/schedule';
import {
  balancesInDoubt,
  deleteWithdrawal,
  saveWithdrawal,
  type WithdrawalDraft,
} from '@/domain/withdrawals/changes';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToday } from '@/providers/TodayProvider';

import type { PaymentAnswers } from './usePaymentForm';
import { useWithdrawalQuestions } from './useWithdrawalQuestions';

/** What the form was opened on: a new entry, a saved one, or a regular one that is due. */
export interface FormSubject {
  start: WithdrawalDraft;
  saved?: Withdrawal;
  occurrence?: Occurrence;
}

/** Each resolves true once it is done and the form may close. */
interface WithdrawalActions {
  submit: (answers: PaymentAnswers) => Promise<boolean>;
  remove: () => Promise<boolean>;
  isSaving: boolean;
}

export function useWithdrawalActions({ start, saved, occurrence }: FormSubject): WithdrawalActions {
  const { save, isSaving } = useSave();
  const { askIfSpending, askIfHidden, askAboutBalances } = useWithdrawalQuestions();
  const { newId } = useServices();
  const ask = useAsk();
  const ledger = useLedger();
  const format = useFormat();
  const today = useToday();
  const describe = ({ amount, accountId, movedToAccountId }: PaymentDetails): string => {
    const from = `from ${requireAccount(ledger, accountId).name}`;
    const route = movedToAccountId
      ? `moved ${from} to ${requireAccount(ledger, movedToAccountId).name}`
      : from;
    return `${format.money(amount)} ${route}`;
  };

  const submit = async ({ repeat, ...answers }: PaymentAnswers): Promise<boolean> => {
    const draft = await askIfSpending({ ...answers, id: start.id }, start);
    if (!draft || !(await askIfHidden(draft.date))) return false;
    const answer = await askAboutBalances(
      balancesInDoubt(ledger, today, draft.id, draft),
      saved ? 'change' : 'new',
    );
    if (!answer) return false;

    const logged = occurrence ? logOccurrence(occurrence, draft, answer) : saveWithdrawal(draft, answer);
    const change = repeat ? inOrder(logged, startRegular(newId(), draft, repeat)) : logged;
    return save(change, {
      message: `${saved ? 'Changed to' : 'Logged'} ${describe(draft)}.`,
      undoable: true,
    });
  };

  const remove = async (): Promise<boolean> => {
    const isSure = await ask({
      title: 'Delete this withdrawal?',
      text: `${describe(start)} on ${format.fullDate(start.date)} will be taken out of your records.`,
      answers: [{ value: true, label: 'Delete', kind: 'danger' }],
    });
    const answer = isSure && (await askAboutBalances(balancesInDoubt(ledger, today, start.id), 'change'));
    if (!answer) return false;
    return save(deleteWithdrawal(start.id, answer), {
      message: `Deleted ${describe(start)}.`,
      undoable: true,
    });
  };

  return { submit, remove, isSaving };
}
