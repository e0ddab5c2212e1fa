import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountField } from '@/components/ledger/AmountField';
import { useYearPlan } from '@/components/ledger/useYearPlan';
import { yearOf } from '@/domain/dates';
import { yearFigures } from '@/domain/figures';
import type { Money } from '@/domain/model';
import { countedAmount } from '@/domain/withdrawals/totals';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';

import type { PaymentControl } from '../hooks/usePaymentForm';
import type { FormSubject } from '../hooks/useWithdrawalActions';

/** The amount, with what it would leave for this year. */
export function WithdrawalAmountField({
  control,
  subject: { start, saved },
}: {
  control: PaymentControl;
  subject: FormSubject;
}): ReactNode {
  const format = useFormat();
  const plan = useYearPlan();
  const { left } = yearFigures(useLedger(), plan);
  const [date, taxText, movedToAccountId] = useWatch({
    control,
    name: ['date', 'taxWithheld', 'movedToAccountId'],
  });

  const readBack = (amount: Money): string => {
    if (yearOf(date) !== plan.year) return `${format.money(amount)} counts in ${yearOf(date)}`;
    const tax = format.parseAmount(taxText);
    const counted = countedAmount({
      ...start,
      amount,
      movedToAccountId,
      taxWithheld: tax.ok ? tax.value : 0,
    });
    const countedBefore = saved && yearOf(saved.date) === plan.year ? countedAmount(saved) : 0;
    const leftAfter = left + countedBefore - counted;
    return leftAfter < 0
      ? `${format.money(amount)} puts ${plan.year} over by ${format.money(-leftAfter)}`
      : `${format.money(amount)} leaves ${format.money(leftAfter)} for ${plan.year}`;
  };

  return (
    <AmountField
      control={control}
      name="amount"
      label="Amount"
      large
      autoFocus={!saved}
      hint="What left the account"
      readBack={readBack}
    />
  );
}
