import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { findAccount } from '@/domain/accounts';
import { openingLabel } from '@/domain/dateFormat';
import { yearOf } from '@/domain/dates';
import type { Withdrawal } from '@/domain/model';
import { openingSpan } from '@/domain/withdrawals/openingTotals';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

import { Row } from '../ui/Row';
import { ICON_FOR_TYPE } from './accountIcons';

/** A withdrawal in any list. Tapping it opens it for editing. */
export function WithdrawalRow({ entry }: { entry: Withdrawal }): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const format = useFormat();
  const writeDate = yearOf(useToday()) === yearOf(entry.date) ? format.shortDate : format.mediumDate;
  const account = findAccount(ledger, entry.accountId);
  const destination = findAccount(ledger, entry.movedToAccountId);
  if (!account) return null;

  const details = [
    entry.opening ? openingLabel(openingSpan(entry), writeDate) : writeDate(entry.date),
    destination && `Moved to ${destination.name}`,
    entry.taxWithheld > 0 && `${format.money(entry.taxWithheld)} tax`,
    entry.note,
  ];
  return (
    <Row
      title={account.name}
      detail={details.filter(Boolean).join(' · ')}
      value={format.money(entry.amount)}
      icon={destination ? 'corner-up-right' : ICON_FOR_TYPE[account.type]}
      mark={null}
      accessibilityHint="Opens it to change or delete"
      onPress={() => navigation.navigate('LogWithdrawal', { id: entry.id })}
    />
  );
}
