import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { Screen } from '@/components/ui/layout/Screen';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { defaultAccount } from '@/domain/access';
import { countOf } from '@/domain/plural';
import { FREQUENCY_NAMES, nextDueDate } from '@/domain/regulars/schedule';
import { blankPayment } from '@/domain/withdrawals/changes';
import { useAccess } from '@/providers/EntitlementProvider';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToday } from '@/providers/TodayProvider';

import { paymentInWords } from '../wording';

export function RegularsScreen(): ReactNode {
  const navigation = useNavigation();
  const { newId } = useServices();
  const ledger = useLedger();
  const format = useFormat();
  const today = useToday();
  const access = useAccess();
  const hiddenCount = ledger.regulars.length - access.regulars.length;
  const account = defaultAccount(ledger, access);

  const add = (accountId: string): void =>
    navigation.navigate('EditRegular', {
      regular: {
        id: newId(),
        ...blankPayment(accountId),
        frequency: 'month',
        startDate: today,
        settledCount: 0,
      },
      isNew: true,
    });

  return (
    <Screen
      title="Regular withdrawals"
      footer={account && <Button label="Add one" icon="plus" onPress={() => add(account.id)} />}
    >
      {ledger.regulars.length === 0 ? (
        <EmptyState
          icon="repeat"
          title="Nothing repeats"
          text="Add one here, or choose Repeat when you log a withdrawal."
        />
      ) : (
        <>
          <Group>
            {access.regulars.map((regular) => (
              <Row
                key={regular.id}
                icon="repeat"
                title={paymentInWords(regular, ledger, format)}
                detail={`${FREQUENCY_NAMES[regular.frequency]} · Next on ${format.fullDate(nextDueDate(regular))}`}
                onPress={() => navigation.navigate('EditRegular', { regular })}
              />
            ))}
            {hiddenCount > 0 && (
              <Row
                icon="eye-off"
                title={`${countOf(hiddenCount, 'regular withdrawal')} kept but hidden`}
                detail="Still counted as planned. Pro shows all your accounts."
                mark="lock"
                onPress={() => navigation.navigate('Paywall', { wanted: 'accounts' })}
              />
            )}
          </Group>
          {access.regulars.length > 0 && (
            <Text variant="caption" tone="secondary">
              Home asks you about each one when its date comes. None is logged without you.
            </Text>
          )}
        </>
      )}
    </Screen>
  );
}
