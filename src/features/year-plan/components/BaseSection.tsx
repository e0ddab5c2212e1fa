import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { UpdateBalancesButton } from '@/components/ledger/UpdateBalancesButton';
import { useYearPlan } from '@/components/ledger/useYearPlan';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { baseProblem } from '@/domain/yearPlan/changes';
import { useFormat } from '@/providers/FormatProvider';

import { useCorrectBase } from '../hooks/useCorrectBase';

/** Where this year's base came from, and how to correct it. */
export function BaseSection(): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const plan = useYearPlan();
  const { base, correct, isSaving } = useCorrectBase();
  const origin = {
    balances: 'comes from your account balances',
    custom: 'is an amount that you chose',
    inflation: 'is last year’s figure plus inflation',
  }[plan.baseSource];
  const comparison =
    base === plan.base
      ? 'If it is wrong, update your balances, then recalculate here.'
      : `Today’s balances, plus what you have taken since, come to ${format.money(base)}.`;

  return (
    <>
      <SectionTitle title="Savings counted" />
      <Text tone="secondary">{`${format.money(plan.base)} ${origin}. ${comparison}`}</Text>
      {base !== plan.base && (
        <Button label="Recalculate" busy={isSaving} disabledReason={baseProblem(base)} onPress={correct} />
      )}
      <UpdateBalancesButton onPress={() => navigation.navigate('UpdateBalances', {})} />
    </>
  );
}
