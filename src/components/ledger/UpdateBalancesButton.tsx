import type { ReactNode } from 'react';

import { oldestBalanceDay } from '@/domain/accounts';
import { useAccess } from '@/providers/EntitlementProvider';
import { useFormat } from '@/providers/FormatProvider';

import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** The button, and how old the balances on show are. With no accounts there is neither. */
export function UpdateBalancesButton({ onPress }: { onPress: () => void }): ReactNode {
  const { accounts } = useAccess();
  const format = useFormat();
  const oldest = oldestBalanceDay(accounts);
  if (oldest === undefined) return null;
  const isOneDay = accounts.every((account) => account.balanceTypedOn === oldest);

  return (
    <>
      <Button label="Update balances" kind="tonal" onPress={onPress} />
      <Text variant="caption" tone="secondary" centred>
        {`${isOneDay ? 'Last updated' : 'Oldest balance is from'} ${format.fullDate(oldest)}`}
      </Text>
    </>
  );
}
