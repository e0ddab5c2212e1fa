import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { Screen } from '@/components/ui/layout/Screen';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { requireAccount } from '@/domain/accounts';
import { FREQUENCY_NAMES, nextDueDate } from '@/domain/regulars/schedule';
import { useAccess } from '@/providers/EntitlementProvider';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';

export function RegularsScreen(): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const format = useFormat();
  const { regulars } = useAccess();

  return (
    <Screen title="Regular withdrawals">
      {regulars.length === 0 ? (
        <EmptyState
          icon="repeat"
          title="Nothing repeats"
          text="To add one, choose Repeat when you log a withdrawal."
        />
      ) : (
        <>
          <Group>
            {regulars.map((regular) => (
              <Row
                key={regular.id}
                icon="repeat"
                title={`${format.money(regular.amount)} from ${requireAccount(ledger, regular.accountId).name}`}
                detail={`${FREQUENCY_NAMES[regular.frequency]} · Next on ${format.fullDate(nextDueDate(regular))}`}
                onPress={() => navigation.navigate('EditRegular', { regular })}
              />
            ))}
          </Group>
          <Text variant="caption" tone="secondary">
            Home asks you about each one when it is due. None is logged without you.
          </Text>
        </>
      )}
    </Screen>
  );
}
