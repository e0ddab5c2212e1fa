import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/layout/Screen';

import { WithdrawalForm } from '../components/WithdrawalForm';
import { useFormSubject } from '../hooks/useFormSubject';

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
