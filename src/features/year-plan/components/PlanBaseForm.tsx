import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import { AllowanceSum } from '@/components/ledger/AllowanceSum';
import { AmountField } from '@/components/ledger/AmountField';
import { useChangeAllowance } from '@/components/ledger/useChangeAllowance';
import { useYearPlan } from '@/components/ledger/useYearPlan';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { useLeaveGuard } from '@/components/ui/form/useLeaveGuard';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Group } from '@/components/ui/Group';
import { Screen } from '@/components/ui/layout/Screen';
import { Text } from '@/components/ui/Text';
import type { LedgerChange } from '@/domain/change';
import type { Money } from '@/domain/model';
import { baseField } from '@/domain/money/numberFields';
import { baseProblem, returnToStartOfYearTotal, setCustomBase } from '@/domain/yearPlan/changes';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';

export function PlanBaseForm(): ReactNode {
  const { changeAllowance, isSaving } = useChangeAllowance();
  const remembered = useLedger().plan.customBase;
  const format = useFormat();
  const plan = useYearPlan();
  const baseMode = plan.baseSource === 'balances' ? 'startOfYear' : 'custom';
  const customBase = baseMode === 'custom' ? plan.base : remembered;
  const [mode, setMode] = useState(baseMode);
  const amount = baseField(format);
  const { control, handleSubmit } = useZodForm(z.object({ amount }), {
    amount: customBase === null ? '' : format.amountText(customBase),
  });
  const typed = useWatch({ control, name: 'amount' });
  const { isDirty } = useFormState({ control });

  const isCustom = mode === 'custom';
  const base = isCustom ? amount.safeParse(typed).data : plan.startOfYearTotal;
  const differs = mode !== baseMode || base !== plan.base;
  const leaveAfter = useLeaveGuard(mode !== baseMode || (isDirty && differs));

  const apply = (change: LedgerChange, to: Money): Promise<void> =>
    leaveAfter(() =>
      changeAllowance(change, {
        title: isCustom ? 'Use this amount?' : 'Use the start-of-year total?',
        text: `Your allowance for ${plan.year} will be ${format.percent(plan.rate)} of ${format.money(to)}.`,
        to: { base: to },
        confirmLabel: 'Change allowance',
      }),
    );
  const submit = isCustom
    ? handleSubmit((answers) => apply(setCustomBase(answers.amount), answers.amount))
    : () => apply(returnToStartOfYearTotal, plan.startOfYearTotal);

  return (
    <Screen
      title="Plan base"
      footer={
        differs && <Button label="Save" busy={isSaving} disabledReason={baseProblem(base)} onPress={submit} />
      }
    >
      <Text tone="secondary">Choose the savings that your allowance is worked out from.</Text>
      <Group radioLabel="Plan base">
        <ChoiceRow
          role="radio"
          title="Start-of-year total"
          detail={format.money(plan.startOfYearTotal)}
          checked={!isCustom}
          onPress={() => setMode('startOfYear')}
        />
        <ChoiceRow
          role="radio"
          title="Custom amount"
          detail="Kept from year to year"
          checked={isCustom}
          onPress={() => setMode('custom')}
        />
      </Group>
      {isCustom && <AmountField control={control} name="amount" label="Amount" />}
      {base !== undefined && <AllowanceSum base={base} rate={plan.rate} />}
    </Screen>
  );
}
