import { useState } from 'react';

import { requireAccount } from '@/domain/accounts';
import { periodStartFor } from '@/domain/minimums/periods';
import { minimumStanding } from '@/domain/minimums/standing';
import type { Account, CalendarDate, RequiredMinimum } from '@/domain/model';
import { useLedger } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToday } from '@/providers/TodayProvider';

export interface MinimumSubject {
  id: string;
  account: Account;
  /** The minimum being edited. */
  saved: RequiredMinimum | undefined;
  /** That one, or else the account's latest. It gives the owner and the kind of figure. */
  previous: RequiredMinimum | undefined;
  deadline: CalendarDate;
  periodStart: CalendarDate;
}

/** Fixed when the form opens, so that neither saving nor midnight changes what it is about. */
export function useMinimumSubject({
  accountId,
  minimumId,
}: ReactNavigation.RootParamList['Minimum']): MinimumSubject {
  const { newId } = useServices();
  const ledger = useLedger();
  const today = useToday();

  const [subject] = useState((): MinimumSubject => {
    const account = requireAccount(ledger, accountId);
    const saved = ledger.minimums.find(({ id }) => id === minimumId);
    const { latest, usualDeadline } = minimumStanding(ledger, account, today);
    const deadline = saved?.deadline ?? usualDeadline;
    const periodStart = periodStartFor(account.type, deadline);
    return { id: saved?.id ?? newId(), account, saved, previous: saved ?? latest, deadline, periodStart };
  });
  return subject;
}
