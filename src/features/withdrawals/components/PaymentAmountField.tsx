import type { ReactNode } from 'react';

import { AmountField } from '@/components/ledger/AmountField';
import type { Money } from '@/domain/model';

import type { PaymentControl } from '../hooks/usePaymentForm';

interface PaymentAmountFieldProps {
  control: PaymentControl;
  autoFocus?: boolean;
  readBack?: (amount: Money) => string;
}

export function PaymentAmountField(field: PaymentAmountFieldProps): ReactNode {
  return (
    <AmountField
      {...field}
      name="amount"
      label="Amount"
      large
      hint="What left the account, before tax"
      alsoChecks="taxWithheld"
    />
  );
}
