import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/layout/Screen';
import { useAccess } from '@/providers/EntitlementProvider';
import { UpdateBalancesButton } from '@/components/ledger/UpdateBalancesButton';

import { ActiveAccounts } from '../components/ActiveAccounts';
import { ArchivedAccounts } from '../components/ArchivedAccounts';

export function AccountsScreen(): ReactNode {
  const navigation = useNavigation();
  const { accounts, canAddAccount } = useAccess();
  const add = (): void =>
    canAddAccount
      ? navigation.navigate('AccountEditor', {})
      : navigation.navigate('Paywall', { wanted: 'accounts' });

  return (
    <Screen kind="tab" title="Accounts">
      {accounts.length > 0 ? (
        <ActiveAccounts />
      ) : (
        <EmptyState icon="credit-card" title="No accounts" text="Add an account that you take money from." />
      )}
      <Button label="Add account" icon="plus" onPress={add} />
      <UpdateBalancesButton onPress={() => navigation.navigate('UpdateBalances', {})} />
      <ArchivedAccounts />
    </Screen>
  );
}
