import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { useSave } from '@/components/ledger/useSave';
import { Button } from '@/components/ui/Button';
import { useLeaveGuard } from '@/components/ui/form/useLeaveGuard';
import { Screen } from '@/components/ui/layout/Screen';
import { useAsk } from '@/components/ui/overlay/QuestionHost';
import { editRegular, scheduleRegular, stopRegular } from '@/domain/regulars/changes';
import { nextDueDate } from '@/domain/regulars/schedule';

import { MoreDetails } from '../components/MoreDetails';
import { PaymentAmountField } from '../components/PaymentAmountField';
import { PaymentFields } from '../components/PaymentFields';
import { useAccountOptions } from '../hooks/useAccountOptions';
import { type PaymentAnswers, usePaymentForm } from '../hooks/usePaymentForm';
import { useWithdrawalQuestions } from '../hooks/useWithdrawalQuestions';

export function EditRegularScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['EditRegular']>): ReactNode {
  const { regular, isNew } = route.params;
  const ask = useAsk();
  const { save, isSaving } = useSave();
  const { askIfSpending } = useWithdrawalQuestions();
  const accounts = useAccountOptions();
  const { control, handleSubmit } = usePaymentForm({
    ...regular,
    date: nextDueDate(regular),
    repeat: regular.frequency,
  });
  const leaveAfter = useLeaveGuard(useFormState({ control }).isDirty);

  const submit = async ({ date, repeat, ...answers }: PaymentAnswers): Promise<boolean> => {
    const payment = await askIfSpending(answers, regular);
    if (!payment) return false;
    const change = isNew ? scheduleRegular : editRegular;
    return save(change(regular.id, payment, repeat ?? regular.frequency, date), {
      message: 'Regular withdrawal saved.',
    });
  };

  const stop = async (): Promise<boolean> => {
    const isSure = await ask({
      title: 'Stop repeating it?',
      text: 'The withdrawals that you have already logged stay in your records.',
      answers: [{ value: true, label: 'Stop repeating', kind: 'danger' }],
    });
    return isSure ? save(stopRegular(regular.id), { message: 'Regular withdrawal stopped.' }) : false;
  };

  const saveButton = (
    <Button
      label="Save"
      busy={isSaving}
      onPress={handleSubmit((answers) => leaveAfter(() => submit(answers)))}
    />
  );
  return (
    <Screen kind="form" title="Regular withdrawal" footer={saveButton}>
      <PaymentAmountField control={control} autoFocus={isNew} />
      <PaymentFields control={control} accounts={accounts} dateLabel="Next date" repeat="always" />
      <MoreDetails control={control} accounts={accounts} />
      {!isNew && (
        <Button label="Stop repeating" kind="danger" icon="x-circle" onPress={() => leaveAfter(stop)} />
      )}
    </Screen>
  );
}
