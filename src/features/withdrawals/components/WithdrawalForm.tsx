import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { useLeaveGuard } from '@/components/ui/form/useLeaveGuard';
import { Screen } from '@/components/ui/layout/Screen';
import { Notice } from '@/components/ui/Notice';
import { isWithin, yearOf, yearSpan } from '@/domain/dates';
import { useToday } from '@/providers/TodayProvider';

import { useAccountOptions } from '../hooks/useAccountOptions';
import type { FormSubject } from '../hooks/useFormSubject';
import { usePaymentForm } from '../hooks/usePaymentForm';
import { useWithdrawalActions } from '../hooks/useWithdrawalActions';
import { MoreDetails } from './MoreDetails';
import { PaymentFields } from './PaymentFields';
import { WithdrawalAmountField } from './WithdrawalAmountField';

export function WithdrawalForm({ subject }: { subject: FormSubject }): ReactNode {
  const { start, saved, repeatsAs, occurrence } = subject;
  const today = useToday();
  const accounts = useAccountOptions(saved);
  const { submit, remove, isSaving } = useWithdrawalActions(subject);
  const { control, handleSubmit } = usePaymentForm({ ...start, repeat: null });
  const leaveAfter = useLeaveGuard(useFormState({ control }).isDirty);

  const isOpeningTotal = Boolean(saved?.opening);
  const year = yearSpan(yearOf(start.date));
  const yearSoFar = isWithin(today, { ...year, from: start.date }) ? { ...year, to: today } : year;
  const save = handleSubmit((answers) => leaveAfter(() => submit(answers)));

  return (
    <Screen
      kind="form"
      title={saved ? 'Edit withdrawal' : 'Log withdrawal'}
      footer={<Button label="Save" busy={isSaving} onPress={save} />}
    >
      {isOpeningTotal && (
        <Notice text="This is the total you had already taken, from the start of the year to the date below. It does not change the account's balance." />
      )}
      <WithdrawalAmountField control={control} subject={subject} />
      <PaymentFields
        control={control}
        accounts={accounts}
        dateLabel="Date"
        dateRange={isOpeningTotal ? yearSoFar : undefined}
        repeat={isOpeningTotal || occurrence || repeatsAs ? 'never' : 'optional'}
      />
      {!isOpeningTotal && <MoreDetails control={control} accounts={accounts} />}
      {saved && <Button label="Delete" kind="danger" icon="trash-2" onPress={() => leaveAfter(remove)} />}
    </Screen>
  );
}
