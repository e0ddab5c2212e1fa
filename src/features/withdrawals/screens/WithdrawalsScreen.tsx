import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { NeedsPro } from '@/components/ledger/NeedsPro';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { ListScreen } from '@/components/ui/layout/Screen';
import { Row } from '@/components/ui/Row';
import { findAccount } from '@/domain/accounts';
import { isWithin, monthSpan, yearOf, yearSpan } from '@/domain/dates';
import { touchesAccount, withdrawalsIn } from '@/domain/withdrawals/totals';
import { useAccess } from '@/providers/EntitlementProvider';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

import { ListedWithdrawal } from '../components/ListedWithdrawal';
import { ListTotals } from '../components/ListTotals';

/** A year's withdrawals by month, or only those of one month or one account. */
export function WithdrawalsScreen({
  route: { params },
}: StaticScreenProps<ReactNavigation.RootParamList['Withdrawals']>): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const access = useAccess();
  const format = useFormat();
  const thisYear = yearOf(useToday());

  const year = params.year ?? thisYear;
  const span = params.month ? monthSpan(year, params.month) : yearSpan(year);
  const period = params.month ? `${format.monthName(params.month)} ${year}` : String(year);
  const account = findAccount(ledger, params.accountId ?? null);
  const isShown = isWithin(span.from, access.dates);
  const entries = withdrawalsIn(ledger, span)
    .filter((entry) => isShown && (!account || touchesAccount(entry, account.id)))
    .reverse();

  return (
    <ListScreen
      title="Withdrawals"
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <ListedWithdrawal entry={item} index={index} entries={entries} account={account} />
      )}
    >
      {isShown && <ListTotals entries={entries} period={period} account={account} />}
      {access.regulars.length > 0 && year === thisYear && (
        <Group>
          <Row title="Regular withdrawals" icon="repeat" onPress={() => navigation.navigate('Regulars')} />
        </Group>
      )}
      {!isShown && <NeedsPro wanted="history" />}
      {isShown && entries.length === 0 && (
        <EmptyState
          icon="inbox"
          title={`Nothing logged in ${period}`}
          text="Withdrawals that you log from Home will be listed here."
        />
      )}
    </ListScreen>
  );
}
