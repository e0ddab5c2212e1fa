import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AllowanceSum } from '@/components/ledger/AllowanceSum';
import { RateChoice } from '@/components/ledger/RateChoice';
import { useRateForm } from '@/components/ledger/useRateForm';
import { useSave } from '@/components/ledger/useSave';
import { useYearPlan } from '@/components/ledger/useYearPlan';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Dialog } from '@/components/ui/overlay/Dialog';
import { Text } from '@/components/ui/Text';
import { inOrder } from '@/domain/change';
import { rememberBaseChoice } from '@/domain/yearPlan/changes';
import { proposedPlan, startYear } from '@/domain/yearPlan/rollover';
import { useAccess } from '@/providers/EntitlementProvider';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

import { useBaseForm } from '../hooks/useBaseForm';
import { BaseOptions } from './BaseOptions';

interface NewYearDialogProps {
  onSaveFailed: () => void;
  /** Given once a save has failed. Until then there is no way past the dialog. */
  onPostpone: (() => void) | undefined;
}

/** Confirms the year's rate and base. While another screen is open it waits, and keeps the choices. */
export function NewYearDialog({ onSaveFailed, onPostpone }: NewYearDialogProps): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { save, isSaving } = useSave();
  const { isPro } = useAccess();
  const ledger = useLedger();
  const format = useFormat();
  const today = useToday();
  const { year, rate: lastRate } = useYearPlan();
  const { rate, ...rateForm } = useRateForm(lastRate);
  const baseForm = useBaseForm(year);
  if (!isFocused) return null;

  const { choice } = baseForm;
  const plan = choice && rate !== undefined ? proposedPlan(ledger, today, rate, choice) : undefined;
  const followsLastYear = ledger.yearPlans.at(-1)?.year === year - 1;

  const confirm = async (): Promise<void> => {
    if (!choice || !plan) return;
    const start = startYear(plan.rate, choice);
    const message = `Your allowance for ${year} is ${format.money(plan.allowance)}.`;
    if (!(await save(isPro ? inOrder(start, rememberBaseChoice) : start, { message }))) onSaveFailed();
  };

  return (
    <Dialog title={`Set your allowance for ${year}`}>
      {!followsLastYear && (
        <Notice
          ground="caution"
          text={`Your phone says today is ${format.fullDate(today)}. If that is wrong, correct the date in its settings first.`}
        />
      )}
      <BaseOptions form={baseForm} onUpdateBalances={() => navigation.navigate('UpdateBalances', {})} />
      <Text variant="label">Share to take this year</Text>
      <RateChoice control={rateForm.control} />
      {plan && <AllowanceSum base={plan.base} rate={plan.rate} />}
      {onPostpone && (
        <Notice
          ground="caution"
          text="Your phone could not store this year’s plan. You can go on without it for today."
          mainAction={{ label: 'Confirm later', onPress: onPostpone }}
        />
      )}
      <Button
        label="Confirm"
        busy={isSaving}
        disabledReason={baseForm.problem ?? rateForm.problem}
        onPress={confirm}
      />
    </Dialog>
  );
}
