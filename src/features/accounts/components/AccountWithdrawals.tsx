import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { WithdrawalRow } from '@/components/ledger/WithdrawalRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TextButton } from '@/components/ui/TextButton';
import type { Withdrawal } from '@/domain/model';

interface AccountWithdrawalsProps {
  accountId: string;
  year: number;
  /** Oldest first. */
  entries: Withdrawal[];
}

const SHOWN = 3;

export function AccountWithdrawals({ accountId, year, entries }: AccountWithdrawalsProps): ReactNode {
  const navigation = useNavigation();
  if (entries.length === 0) {
    return (
      <EmptyState
        icon="inbox"
        title={`Nothing logged in ${year}`}
        text="Withdrawals from this account will be listed here."
      />
    );
  }

  const latest = entries.slice(-SHOWN).reverse();
  return (
    <>
      <SectionTitle title={`Withdrawals in ${year}`}>
        <TextButton
          label="See all"
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate('Withdrawals', { accountId })}
        />
      </SectionTitle>
      <Group>
        {latest.map((entry) => (
          <WithdrawalRow key={entry.id} entry={entry} accountId={accountId} />
        ))}
      </Group>
    </>
  );
}
