import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { yearOf, yearSpan } from '@/domain/dates';
import type { Money } from '@/domain/model';
import { plannedIn } from '@/domain/regulars/schedule';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

/** How much of what is left the regular withdrawals will take. */
export function PlannedRow({ left }: { left: Money }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const planned = plannedIn(useLedger().regulars, yearSpan(yearOf(today)));
  if (planned === 0) return null;
  const free = left - planned;

  return (
    <Group>
      <Row
        title="Already planned"
        detail={free < 0 ? `${format.money(-free)} over the allowance` : `${format.money(free)} is free`}
        value={format.money(planned)}
        onPress={() => navigation.navigate('Regulars')}
      />
    </Group>
  );
}
