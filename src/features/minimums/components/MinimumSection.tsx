import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Group } from '@/components/ui/Group';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { findAccount } from '@/domain/accounts';
import { minimumsAboveAllowance } from '@/domain/minimums/notices';
import { periodStartFor } from '@/domain/minimums/periods';
import { minimumStanding } from '@/domain/minimums/standing';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

import { periodName } from '../wording';
import { PeriodProgress } from './PeriodProgress';

/** An account's required minimums, on its own screen. */
export function MinimumSection({ accountId }: { accountId: string }): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const format = useFormat();
  const today = useToday();
  const account = findAccount(ledger, accountId);
  if (!account) return null;

  const { periods, latest, needsFigure, usualDeadline } = minimumStanding(ledger, account, today);
  const above = periods.length > 0 && minimumsAboveAllowance(ledger, today);
  const newPeriod = periodName(periodStartFor(account.type, usualDeadline));

  return (
    <>
      {!account.archived && (!latest || needsFigure) && (
        <Group>
          <Row
            icon="flag"
            title={needsFigure ? `Add the ${newPeriod} minimum` : 'Add a required minimum'}
            detail={needsFigure ? 'Each year has a new figure.' : undefined}
            onPress={() => navigation.navigate('Minimum', { accountId })}
          />
        </Group>
      )}
      {periods.map((progress) => (
        <PeriodProgress key={progress.periodStart} accountId={accountId} progress={progress} />
      ))}
      {above && (
        <Notice
          text={`Your minimums come to ${format.money(above.required)}, which is more than your allowance of ${format.money(above.allowance)}. That can happen: the law sets them, whatever rate you choose.`}
        />
      )}
    </>
  );
}
