import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { sumOf } from '@/domain/arithmetic';
import { yearOf } from '@/domain/dates';
import type { Occurrence } from '@/domain/regulars/schedule';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

import { useSettleDue } from '../hooks/useSettleDue';
import { accountsOf } from '../wording';

/** Home's offer of the regular withdrawals that are due. */
export function DueNotice({ due }: { due: Occurrence[] }): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const format = useFormat();
  const today = useToday();
  const { settle } = useSettleDue();

  const [only] = due;
  if (!only || due.length > 1) {
    const total = format.money(sumOf(due, ({ regular }) => regular.amount));
    return (
      <Notice
        icon="repeat"
        text={`${due.length} regular withdrawals are not logged yet, ${total} in all.`}
        mainAction={{ label: 'Review', onPress: () => navigation.navigate('DueWithdrawals', {}) }}
      />
    );
  }

  const { regular, date } = only;
  const when = date === today ? 'today' : `on ${format.dateSeenFrom(yearOf(today), date)}`;
  const verb = regular.movedToAccountId ? 'move' : 'take';
  return (
    <Notice
      icon="repeat"
      text={`Did you ${verb} your regular ${format.money(regular.amount)} from ${accountsOf(regular, ledger)} ${when}?`}
      mainAction={{ label: 'Log it', onPress: () => settle(due, () => false) }}
      otherActions={[
        { label: 'Skip', onPress: () => settle(due, () => true) },
        { label: 'Change', onPress: () => navigation.navigate('LogWithdrawal', { regularId: regular.id }) },
      ]}
    />
  );
}
