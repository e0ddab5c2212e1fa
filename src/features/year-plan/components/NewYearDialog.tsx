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
import { useTask } from '@/components/ui/useTask';
import { inOrder } from '@/domain/change';
import { yearSpan } from '@/domain/dates';
import { rememberBaseChoice } from '@/domain/yearPlan/changes';
import { dueBefore, precedingPlan, proposedPlan, startYear } from '@/domain/yearPlan/rollover';
import { useAccess } from '@/providers/EntitlementProvider';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

import { useBaseForm } from '../hooks/useBaseForm';
import { BaseOptions } from './BaseOptions';
import { UnloggedNotice } from './UnloggedNotice';

interface NewYearDialogProps {
  onSaveFailed: () => void;
  /** Given once a save has failed. Until then there is no way past the dialog. */
  onPostpone: (() => void) | undefined;
}

/** Confirms the year's rate and base. While another screen is open it waits, and keeps the choices. */
export function NewYearDialog({ onSaveFailed, onPostpone }: NewYearDialogProps): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { save } = useSave();
  // `save` answers false to a second tap too, so that tap must not reach it.
  const { run, isBusy } = useTask(onSaveFailed);
  const access = useAccess();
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
  const lastYear = precedingPlan(ledger, year).year;
  const unlogged = baseForm.source === 'balances' ? dueBefore(year, access).length : 0;
  const addAccount = { label: 'Add account', onPress: () => navigation.navigate('AccountEditor', {}) };

  const confirm = async (): Promise<void> => {
    if (!choice || !plan) return;
    const start = inOrder(startYear(plan.rate, choice), rememberBaseChoice);
    const message = `Your allowance for ${year} is ${format.money(plan.allowance)}.`;
    if (!(await save(start, { message }))) onSaveFailed();
  };

  return (
    <Dialog title={`Set your allowance for ${year}`}>
      {!followsLastYear && (
        <Notice
          ground="caution"
          text={`Your phone says today is ${format.fullDate(today)}. If that is wrong, correct the date in its settings first.`}
        />
      )}
      {unlogged > 0 && (
        <UnloggedNotice
          count={unlogged}
          year={year}
          onReview={() => navigation.navigate('DueWithdrawals', { until: yearSpan(year - 1).to })}
        />
      )}
      {plan?.base === 0 && (
        <Notice
          ground="caution"
          text="There are no savings to count, so you would have no allowance."
          mainAction={access.canAddAccount ? addAccount : undefined}
        />
      )}
      <BaseOptions form={baseForm} onUpdateBalances={() => navigation.navigate('UpdateBalances', {})} />
      <Text variant="label">Share to take this year</Text>
      <RateChoice control={rateForm.control} />
      {plan && <AllowanceSum base={plan.base} rate={plan.rate} />}
      {!access.isPro && lastYear < year && (
        <Text variant="caption" tone="secondary">
          {`Your ${lastYear} records are kept. Looking back at them needs Evendraw Pro.`}
        </Text>
      )}
      {onPostpone && (
        <Notice
          ground="caution"
          text="Your phone could not store this year’s plan. You can go on, and be asked again when you return to Home."
          mainAction={{ label: 'Confirm later', onPress: onPostpone }}
        />
      )}
      <Button
        label="Confirm"
        busy={isBusy}
        disabledReason={baseForm.problem ?? rateForm.problem}
        onPress={() => run(confirm)}
      />
    </Dialog>
  );
}
