import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useYearPlan } from '@/components/ledger/useYearPlan';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { Screen } from '@/components/ui/layout/Screen';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { monthlyBudget, monthsRemaining, yearFigures } from '@/domain/figures';
import { countOf } from '@/domain/plural';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

import { HeadlineCard } from '../components/HeadlineCard';
import { PlannedRow } from '../components/PlannedRow';
import { RecentWithdrawals } from '../components/RecentWithdrawals';

export function HomeScreen({ notice }: { notice: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const plan = useYearPlan();
  const figures = yearFigures(useLedger(), plan);
  const date = (
    <Text variant="caption" tone="secondary" oneLine>
      {format.weekdayDate(today)}
    </Text>
  );

  return (
    <Screen kind="tab" title={String(plan.year)} accessory={date}>
      <HeadlineCard {...figures} />
      {notice}
      <Group>
        <Row
          title="Monthly budget"
          largeValue
          detail={`${countOf(monthsRemaining(today), 'month')} left`}
          value={format.money(monthlyBudget(figures.left, today))}
        />
      </Group>
      <Button label="+ Withdrawal" kind="accent" onPress={() => navigation.navigate('LogWithdrawal', {})} />
      <PlannedRow left={figures.left} />
      <RecentWithdrawals />
    </Screen>
  );
}
