import type { ReactNode } from 'react';

import { AllowanceSum } from '@/components/ledger/AllowanceSum';
import { RateChoice } from '@/components/ledger/RateChoice';
import { useChangeAllowance } from '@/components/ledger/useChangeAllowance';
import { useRateForm } from '@/components/ledger/useRateForm';
import { useYearPlan } from '@/components/ledger/useYearPlan';
import { Button } from '@/components/ui/Button';
import { useLeaveGuard } from '@/components/ui/form/useLeaveGuard';
import { Screen } from '@/components/ui/layout/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { changeRate } from '@/domain/yearPlan/changes';
import { useFormat } from '@/providers/FormatProvider';

import { BaseSection } from '../components/BaseSection';

export function AllowanceScreen(): ReactNode {
  const { changeAllowance, isSaving } = useChangeAllowance();
  const format = useFormat();
  const plan = useYearPlan();
  const { control, rate, problem } = useRateForm(plan.rate);
  const hasNewRate = rate !== plan.rate;
  const leaveAfter = useLeaveGuard(hasNewRate);

  const applyRate = async (): Promise<boolean> =>
    rate !== undefined &&
    changeAllowance(changeRate(rate), {
      title: `Use ${format.percent(rate)} for ${plan.year}?`,
      text: 'What you have already taken this year still counts.',
      to: { rate },
      confirmLabel: 'Change allowance',
    });

  return (
    <Screen title="Allowance">
      <Text tone="secondary">{`The share of your savings that you plan to take in ${plan.year}.`}</Text>
      <AllowanceSum base={plan.base} rate={plan.rate} />
      <SectionTitle title="Your rate" />
      <RateChoice control={control} />
      {hasNewRate && (
        <Button
          label="Use this rate"
          busy={isSaving}
          disabledReason={problem}
          onPress={() => leaveAfter(applyRate)}
        />
      )}
      <BaseSection />
    </Screen>
  );
}
