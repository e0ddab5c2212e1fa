import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { findAccount } from '@/domain/accounts';
import { openingLabel } from '@/domain/dateFormat';
import { yearOf } from '@/domain/dates';
import type { Withdrawal } from '@/domain/model';
import { openingSpan } from '@/domain/withdrawals/openingTotals';
import { amountAfterTax } from '@/domain/withdrawals/totals';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

import { Row } from '../ui/Row';
import { ICON_FOR_TYPE } from './accountIcons';

interface WithdrawalRowProps {
  entry: Withdrawal;
  /** The account whose list this is. A move into it shows what arrived. */
  accountId?: string;
}

/** A withdrawal in any list. Tapping it opens it for editing. */
export function WithdrawalRow({ entry, accountId }: WithdrawalRowProps): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const format = useFormat();
  const writeDate = yearOf(useToday()) === yearOf(entry.date) ? format.shortDate : format.mediumDate;
  const account = findAccount(ledger, entry.accountId);
  const destination = findAccount(ledger, entry.movedToAccountId);
  if (!account) return null;

  const isMovedIn = entry.movedToAccountId === accountId;
  const moveIcon = isMovedIn ? 'corner-down-right' : 'corner-up-right';
  const details = [
    entry.opening ? openingLabel(openingSpan(entry), writeDate) : writeDate(entry.date),
    destination && (isMovedIn ? `From ${account.name}` : `Moved to ${destination.name}`),
    entry.taxWithheld > 0 && `${isMovedIn ? 'After ' : ''}${format.money(entry.taxWithheld)} tax`,
    entry.note,
  ];
  return (
    <Row
      title={isMovedIn ? 'Moved in' : account.name}
      detail={details.filter(Boolean).join(' · ')}
      value={format.money(isMovedIn ? amountAfterTax(entry) : entry.amount)}
      icon={destination ? moveIcon : ICON_FOR_TYPE[account.type]}
      mark={null}
      accessibilityHint="Opens it to change or delete"
      onPress={() => navigation.navigate('LogWithdrawal', { id: entry.id })}
    />
  );
}
