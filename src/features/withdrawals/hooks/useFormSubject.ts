import { useState } from 'react';

import { defaultAccount } from '@/domain/access';
import type { RegularWithdrawal, Withdrawal } from '@/domain/model';
import { draftOf } from '@/domain/regulars/changes';
import { belongsTo } from '@/domain/regulars/matching';
import { nextDueDate, type Occurrence } from '@/domain/regulars/schedule';
import { blankPayment, type WithdrawalDraft } from '@/domain/withdrawals/changes';
import { findWithdrawal } from '@/domain/withdrawals/collection';
import { useAccess } from '@/providers/EntitlementProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToday } from '@/providers/TodayProvider';

/** What the form was opened on: a new entry, a saved one, or a regular one that is due. */
export interface FormSubject {
  start: WithdrawalDraft;
  saved?: Withdrawal;
  /** The regular withdrawal that the saved entry is one of. */
  repeatsAs?: RegularWithdrawal;
  occurrence?: Occurrence;
}

/** Fixed when the form opens, so that saving or deleting does not change the form as it slides away. */
export function useFormSubject({
  id,
  regularId,
  accountId,
}: ReactNavigation.RootParamList['LogWithdrawal']): FormSubject | undefined {
  const { newId } = useServices();
  const ledger = useLedger();
  const access = useAccess();
  const today = useToday();

  const [subject] = useState((): FormSubject | undefined => {
    const saved = id === undefined ? undefined : findWithdrawal(ledger, id);
    if (saved) {
      const repeatsAs = ledger.regulars.find((regular) => !saved.opening && belongsTo(regular, saved));
      return { start: saved, saved, repeatsAs };
    }

    const regular = ledger.regulars.find((candidate) => candidate.id === regularId);
    const occurrence = regular && { regular, date: nextDueDate(regular) };
    if (occurrence) return { start: draftOf(occurrence, newId()), occurrence };

    const from = accountId ?? defaultAccount(ledger, access)?.id;
    return from === undefined ? undefined : { start: { id: newId(), date: today, ...blankPayment(from) } };
  });
  return subject;
}
