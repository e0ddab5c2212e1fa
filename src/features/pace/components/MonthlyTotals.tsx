import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TextButton } from '@/components/ui/TextButton';
import { findAccount } from '@/domain/accounts';
import { monthOf } from '@/domain/dates';
import { countedAmount } from '@/domain/withdrawals/totals';
import type { YearProgress } from '@/domain/yearProgress';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

import { monthDetail, openingTitle } from '../wording';

export function MonthlyTotals({
  progress: { year, months, openings },
}: {
  progress: YearProgress;
}): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const format = useFormat();
  const today = useToday();
  const openList = (month?: number): void => navigation.navigate('Withdrawals', { year, month });
  // A zero would be untrue of a month that an opening total covers.
  const listed = months.filter(
    ({ span, total, planned }) => total + planned > 0 || openings.every((entry) => entry.date < span.to),
  );

  return (
    <>
      <SectionTitle title="Monthly totals">
        <TextButton label="See all" trailingIcon="chevron-right" onPress={() => openList()} />
      </SectionTitle>
      <Group>
        {openings.map((entry) => (
          <Row
            key={entry.id}
            title={openingTitle(entry, format)}
            detail={findAccount(ledger, entry.accountId)?.name}
            value={format.money(countedAmount(entry))}
            onPress={() => openList(monthOf(entry.date))}
          />
        ))}
        {listed.map((month) => (
          <Row
            key={month.month}
            title={format.monthName(month.month)}
            detail={monthDetail(month, today, format)}
            value={format.money(month.total)}
            onPress={() => openList(month.month)}
          />
        ))}
      </Group>
    </>
  );
}
