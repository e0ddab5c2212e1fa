import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WithdrawalRow } from '@/components/ledger/WithdrawalRow';
import { GroupSlice } from '@/components/ui/Group';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { monthOf } from '@/domain/dates';
import type { Account, Withdrawal } from '@/domain/model';
import { totalsFrom } from '@/domain/withdrawals/totals';
import { useFormat } from '@/providers/FormatProvider';
import { SPACE } from '@/theme/tokens';

interface ListedWithdrawalProps {
  entry: Withdrawal;
  index: number;
  entries: Withdrawal[];
  account: Account | undefined;
}

/** A row of the list, under its month's heading if it is that month's first. */
export function ListedWithdrawal({ entry, index, entries, account }: ListedWithdrawalProps): ReactNode {
  const format = useFormat();
  const month = monthOf(entry.date);
  const isInMonth = (other: Withdrawal | undefined): boolean =>
    other !== undefined && monthOf(other.date) === month;
  const isFirst = !isInMonth(entries[index - 1]);

  return (
    <>
      {isFirst && (
        <View style={styles.heading}>
          <SectionTitle title={format.monthName(month)}>
            <Text tone="secondary">
              {format.money(totalsFrom(account?.id, entries.filter(isInMonth)).withdrawn)}
            </Text>
          </SectionTitle>
        </View>
      )}
      <GroupSlice isFirst={isFirst} isLast={!isInMonth(entries[index + 1])}>
        <WithdrawalRow entry={entry} accountId={account?.id} />
      </GroupSlice>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACE.sm },
});
