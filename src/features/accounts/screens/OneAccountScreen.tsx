import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { NeedsPro } from '@/components/ledger/NeedsPro';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/layout/Screen';
import { Text } from '@/components/ui/Text';
import { findAccount, requireAccount } from '@/domain/accounts';
import { yearOf, yearSpan } from '@/domain/dates';
import { touchesAccount, withdrawalsIn } from '@/domain/withdrawals/totals';
import { useAccess } from '@/providers/EntitlementProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

import { AccountCard } from '../components/AccountCard';
import { AccountWithdrawals } from '../components/AccountWithdrawals';
import { useAccountActions } from '../hooks/useAccountActions';

interface OneAccountProps {
  id: string;
  minimumSection: ReactNode;
}

export function OneAccountScreen({ id, minimumSection }: OneAccountProps): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const access = useAccess();
  const year = yearOf(useToday());
  // A deleted account is still drawn while its screen slides away.
  const [asOpened] = useState(() => requireAccount(ledger, id));
  const account = findAccount(ledger, id) ?? asOpened;
  const { removal, remove, restore, isSaving } = useAccountActions(account);

  if (access.hiddenAccounts.includes(account)) {
    return (
      <Screen title={account.name}>
        <NeedsPro wanted="accounts" />
      </Screen>
    );
  }

  const isActive = access.accounts.includes(account);
  const entries = withdrawalsIn(ledger, yearSpan(year)).filter((entry) => touchesAccount(entry, id));
  const edit = (
    <IconButton
      label="Edit account"
      icon="edit-2"
      onPress={() => navigation.navigate('AccountEditor', { id })}
    />
  );

  return (
    <Screen title={account.name} accessory={isActive && edit}>
      <AccountCard account={account} year={year} entries={entries} />
      {isActive && (
        <>
          <Button
            label="+ Withdrawal"
            kind="accent"
            onPress={() => navigation.navigate('LogWithdrawal', { accountId: id })}
          />
          <Button
            label="Update balance"
            kind="tonal"
            onPress={() => navigation.navigate('UpdateBalances', { accountId: id })}
          />
        </>
      )}
      {account.archived && (
        <>
          <Text tone="secondary">This balance is left out of your total. The withdrawals still count.</Text>
          <Button label="Restore account" icon="rotate-ccw" busy={isSaving} onPress={restore} />
        </>
      )}
      {minimumSection}
      <AccountWithdrawals accountId={id} year={year} entries={entries} />
      {isActive && (
        <Button
          label={`${removal.verb} account`}
          kind="danger"
          icon={removal.icon}
          busy={isSaving}
          onPress={remove}
        />
      )}
    </Screen>
  );
}
