import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useYearPlan } from '@/components/ledger/useYearPlan';
import { yearOf } from '@/domain/dates';
import { leftAfter } from '@/domain/figures';
import type { Money } from '@/domain/model';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';

import type { FormSubject } from '../hooks/useFormSubject';
import type { PaymentControl } from '../hooks/usePaymentForm';
import { PaymentAmountField } from './PaymentAmountField';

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
  const ledger = useLedger();
  const [date, taxText, movedToAccountId] = useWatch({
    control,
    name: ['date', 'taxWithheld', 'movedToAccountId'],
  });

  const readBack = (amount: Money): string => {
    if (yearOf(date) !== plan.year) return `${format.money(amount)} counts in ${yearOf(date)}`;
    const tax = format.parseAmount(taxText);
    const payment = { ...start, amount, movedToAccountId, taxWithheld: tax.ok ? tax.value : 0 };
    const left = leftAfter(ledger, plan, payment, saved);
    return left < 0
      ? `${format.money(amount)} puts ${plan.year} over by ${format.money(-left)}`
      : `${format.money(amount)} leaves ${format.money(left)} for ${plan.year}`;
  };

  return <PaymentAmountField control={control} autoFocus={!saved} readBack={readBack} />;
}
