import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { WithdrawalRow } from '@/components/ledger/WithdrawalRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TextButton } from '@/components/ui/TextButton';
import { yearOf } from '@/domain/dates';
import { latestWithdrawals } from '@/domain/withdrawals/recent';
import { yearsWithWithdrawals } from '@/domain/withdrawals/totals';
import { useAccess } from '@/providers/EntitlementProvider';
import { useLedger } from '@/providers/LedgerProvider';

const SHOWN = 5;

export function RecentWithdrawals(): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const { dates } = useAccess();
  const entries = latestWithdrawals(ledger, dates, SHOWN);
  const hasEarlierYears = yearsWithWithdrawals(ledger).some((year) => year < yearOf(dates.from));
  return (
    <>
      <SectionTitle title="Recent withdrawals">
        <TextButton
          label="See all"
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate('Withdrawals', {})}
        />
      </SectionTitle>
      {entries.length === 0 ? (
        <EmptyState
          icon="inbox"
          title={hasEarlierYears ? 'Nothing logged yet this year' : 'Nothing logged yet'}
          text={
            hasEarlierYears
              ? 'Your earlier years are kept. Pro shows them.'
              : 'Each time you take money out, log it with the button above.'
          }
        />
      ) : (
        <Group>
          {entries.map((entry) => (
            <WithdrawalRow key={entry.id} entry={entry} />
          ))}
        </Group>
      )}
    </>
  );
}
