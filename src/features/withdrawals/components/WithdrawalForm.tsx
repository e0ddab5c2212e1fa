import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { useLeaveGuard } from '@/components/ui/form/useLeaveGuard';
import { Screen } from '@/components/ui/layout/Screen';
import { Notice } from '@/components/ui/Notice';
import { yearOf, yearSpan } from '@/domain/dates';
import { useLedger } from '@/providers/LedgerProvider';

import { useAccountOptions } from '../hooks/useAccountOptions';
import { usePaymentForm } from '../hooks/usePaymentForm';
import { type FormSubject, useWithdrawalActions } from '../hooks/useWithdrawalActions';
import { MoreDetails } from './MoreDetails';
import { PaymentFields } from './PaymentFields';
import { WithdrawalAmountField } from './WithdrawalAmountField';

export function WithdrawalForm({ subject }: { subject: FormSubject }): ReactNode {
  const { start, saved, occurrence } = subject;
  const { regulars } = useLedger();
  const accounts = useAccountOptions(saved);
  const { submit, remove, isSaving } = useWithdrawalActions(subject);
  const { control, handleSubmit } = usePaymentForm({ ...start, repeat: null });
  const leaveAfter = useLeaveGuard(useFormState({ control }).isDirty);

  const isOpeningTotal = Boolean(saved?.opening);
  const alreadyRepeats =
    occurrence ||
    regulars.some(({ accountId, amount }) => accountId === start.accountId && amount === start.amount);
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
        dateRange={isOpeningTotal ? yearSpan(yearOf(start.date)) : undefined}
        repeat={isOpeningTotal || alreadyRepeats ? 'never' : 'optional'}
      />
      {!isOpeningTotal && <MoreDetails control={control} accounts={accounts} />}
      {saved && <Button label="Delete" kind="danger" icon="trash-2" onPress={() => leaveAfter(remove)} />}
    </Screen>
  );
}
