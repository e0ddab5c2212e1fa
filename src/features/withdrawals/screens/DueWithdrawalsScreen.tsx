import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLeaveGuard } from '@/components/ui/form/useLeaveGuard';
import { Group } from '@/components/ui/Group';
import { Screen } from '@/components/ui/layout/Screen';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { yearOf } from '@/domain/dates';
import { countOf } from '@/domain/plural';
import { nextDueDate, type Occurrence, occurrencesUntil } from '@/domain/regulars/schedule';
import { useAccess } from '@/providers/EntitlementProvider';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

import { useSettleDue } from '../hooks/useSettleDue';
import { accountsOf } from '../wording';

const keyOf = ({ regular, date }: Occurrence): string => `${regular.id} ${date}`;

/** Missed regular withdrawals, reviewed together. */
export function DueWithdrawalsScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['DueWithdrawals']>): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const format = useFormat();
  const today = useToday();
  const due = occurrencesUntil(useAccess().regulars, route.params.until ?? today);
  const { settle, isSaving } = useSettleDue();
  const [skipped, setSkipped] = useState<string[]>([]);

  const isSkipped = (occurrence: Occurrence): boolean => skipped.includes(keyOf(occurrence));
  const toggle = (occurrence: Occurrence): void => {
    const key = keyOf(occurrence);
    setSkipped(skipped.includes(key) ? skipped.filter((other) => other !== key) : [...skipped, key]);
  };
  const skippedCount = due.filter(isSkipped).length;
  const leaveAfter = useLeaveGuard(skippedCount > 0);
  const label =
    skippedCount === 0
      ? `Log ${countOf(due.length, 'withdrawal')}`
      : `Log ${due.length - skippedCount} and skip ${skippedCount}`;
  const footer = due.length > 0 && (
    <Button label={label} busy={isSaving} onPress={() => leaveAfter(() => settle(due, isSkipped))} />
  );

  return (
    <Screen title="Not logged yet" footer={footer}>
      {due.length === 0 ? (
        <EmptyState icon="check" title="Nothing to log" text="Home will tell you when the next one is." />
      ) : (
        <Text>Leave a tick on each one that you took. Any without a tick is skipped.</Text>
      )}
      {[...new Set(due.map(({ regular }) => regular))].map((regular) => (
        <Group key={regular.id}>
          {due
            .filter((occurrence) => occurrence.regular === regular)
            .map((occurrence) => (
              <ChoiceRow
                key={occurrence.date}
                role="checkbox"
                title={accountsOf(regular, ledger)}
                detail={format.fullDate(occurrence.date)}
                value={format.money(regular.amount)}
                checked={!isSkipped(occurrence)}
                onPress={() => toggle(occurrence)}
              />
            ))}
          <Row
            title={`Change the one on ${format.dateSeenFrom(yearOf(today), nextDueDate(regular))}`}
            onPress={() => navigation.navigate('LogWithdrawal', { regularId: regular.id })}
          />
        </Group>
      ))}
    </Screen>
  );
}
