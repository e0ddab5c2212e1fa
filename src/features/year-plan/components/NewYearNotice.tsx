import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useSave } from '@/components/ledger/useSave';
import { useYearPlan } from '@/components/ledger/useYearPlan';
import { Notice } from '@/components/ui/Notice';
import type { CalendarDate } from '@/domain/model';
import { acceptRolloverBalances } from '@/domain/yearPlan/changes';
import { useFormat } from '@/providers/FormatProvider';

import { useCorrectBase } from '../hooks/useCorrectBase';

/** After a silent rollover: how old its balances were, and a way to use newer ones. */
export function NewYearNotice({ balancesOn }: { balancesOn: CalendarDate }): ReactNode {
  const navigation = useNavigation();
  const { save } = useSave();
  const { base, correct } = useCorrectBase();
  const format = useFormat();
  const plan = useYearPlan();
  const haveChanged = base !== plan.base;
  const update = { label: 'Update balances', onPress: () => navigation.navigate('UpdateBalances', {}) };
  const keep = { label: 'Keep it', onPress: () => save(acceptRolloverBalances) };

  return (
    <Notice
      icon="calendar"
      text={`Your ${plan.year} allowance uses balances from ${format.fullDate(balancesOn)}. ${haveChanged ? 'They have changed since.' : 'You can update them, then recalculate.'}`}
      mainAction={haveChanged ? { label: 'Recalculate', onPress: correct } : update}
      otherActions={haveChanged ? [keep, update] : [keep]}
    />
  );
}
