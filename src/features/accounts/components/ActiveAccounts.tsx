import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AccountRow } from '@/components/ledger/AccountRow';
import { Figure } from '@/components/ui/Figure';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import { totalBalance } from '@/domain/accounts';
import { countOf } from '@/domain/plural';
import { useAccess } from '@/providers/EntitlementProvider';
import { useFormat } from '@/providers/FormatProvider';

export function ActiveAccounts(): ReactNode {
  const navigation = useNavigation();
  const { accounts, hiddenAccounts } = useAccess();
  const format = useFormat();

  return (
    <>
      <Tile ground="brand">
        <Figure
          label={`Total of ${countOf(accounts.length, 'account')}`}
          value={format.money(totalBalance(accounts))}
          variant="headline"
        />
      </Tile>
      <Group>
        {accounts.map((account) => (
          <AccountRow
            key={account.id}
            account={account}
            onPress={() => navigation.navigate('OneAccount', { id: account.id })}
          />
        ))}
        {hiddenAccounts.length > 0 && (
          <Row
            title={`${countOf(hiddenAccounts.length, 'more account')} kept`}
            detail="Hidden without Evendraw Pro. Nothing is lost, and the withdrawals still count."
            icon="lock"
            onPress={() => navigation.navigate('Paywall', { wanted: 'accounts' })}
          />
        )}
      </Group>
    </>
  );
}
