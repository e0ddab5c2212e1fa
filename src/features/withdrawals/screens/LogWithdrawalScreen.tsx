import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/layout/Screen';
import { defaultAccount } from '@/domain/access';
import { draftOf } from '@/domain/regulars/changes';
import { nextDueDate } from '@/domain/regulars/schedule';
import { findWithdrawal } from '@/domain/withdrawals/collection';
import { useAccess } from '@/providers/EntitlementProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToday } from '@/providers/TodayProvider';

import { WithdrawalForm } from '../components/WithdrawalForm';
import type { FormSubject } from '../hooks/useWithdrawalActions';

type Params = ReactNavigation.RootParamList['LogWithdrawal'];

export function LogWithdrawalScreen({ route }: StaticScreenProps<Params>): ReactNode {
  const navigation = useNavigation();
  const subject = useFormSubject(route.params);
  if (subject) return <WithdrawalForm subject={subject} />;

  const addAccount = (): void => {
    navigation.goBack();
    navigation.navigate('AccountEditor', {});
  };
  return (
    <Screen kind="form" title="Log withdrawal">
      <EmptyState
        icon="credit-card"
        title="No account to take it from"
        text="Add an account first, then log the withdrawal."
      />
      <Button label="Add account" icon="plus" onPress={addAccount} />
    </Screen>
  );
}

// Fixed when the form opens, so that saving or deleting does not change the form as it slides away.
function useFormSubject({ id, regularId, accountId }: Params): FormSubject | undefined {
  const { newId } = useServices();
  const ledger = useLedger();
  const access = useAccess();
  const today = useToday();

  const [subject] = useState((): FormSubject | undefined => {
    const saved = id === undefined ? undefined : findWithdrawal(ledger, id);
    if (saved) return { start: saved, saved };

    const regular = ledger.regulars.find((candidate) => candidate.id === regularId);
    const occurrence = regular && { regular, date: nextDueDate(regular) };
    if (occurrence) return { start: draftOf(occurrence, newId()), occurrence };

    const from = accountId ?? defaultAccount(ledger, access)?.id;
    if (from === undefined) return undefined;
    return {
      start: {
        id: newId(),
        date: today,
        accountId: from,
        amount: 0,
        taxWithheld: 0,
        movedToAccountId: null,
        note: null,
      },
    };
  });
  return subject;
}
