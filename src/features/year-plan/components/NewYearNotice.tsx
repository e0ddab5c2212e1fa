import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useSave } from '@/components/ledger/useSave';
import { useYearPlan } from '@/components/ledger/useYearPlan';
import { Notice } from '@/components/ui/Notice';
import type { CalendarDate } from '@/domain/model';
import { acceptRolloverBalances, baseProblem } from '@/domain/yearPlan/changes';
import { useFormat } from '@/providers/FormatProvider';

import { useCorrectBase } from '../hooks/useCorrectBase';

/** After a silent rollover: what the allowance was worked out from, and a way to change that. */
export function NewYearNotice({ balancesOn }: { balancesOn: CalendarDate }): ReactNode {
  const navigation = useNavigation();
  const { save } = useSave();
  const { base, correct } = useCorrectBase();
  const format = useFormat();
  const plan = useYearPlan();
  const haveChanged = base !== plan.base && !baseProblem(base);
  const update = { label: 'Update balances', onPress: () => navigation.navigate('UpdateBalances', {}) };
  const keep = { label: 'Keep it', onPress: () => save(acceptRolloverBalances) };

  if (plan.baseSource !== 'balances') {
    return (
      <Notice
        icon="calendar"
        text={`Your ${plan.year} allowance is again ${format.percent(plan.rate)} of ${format.money(plan.base)}, with nothing added for inflation.`}
        mainAction={{ label: 'Change amount', onPress: () => navigation.navigate('PlanBase') }}
        otherActions={[keep]}
      />
    );
  }
  return (
    <Notice
      icon="calendar"
      text={`Your ${plan.year} allowance uses balances from ${format.fullDate(balancesOn)}. ${haveChanged ? 'They have changed since.' : 'You can update them, then recalculate.'}`}
      mainAction={haveChanged ? { label: 'Recalculate', onPress: correct } : update}
      otherActions={haveChanged ? [keep, update] : [keep]}
    />
  );
}
