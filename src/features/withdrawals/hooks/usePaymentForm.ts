import type { Control, UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';

import { useZodForm } from '@/components/ui/form/useZodForm';
import { type CalendarDate, FREQUENCIES, type Frequency, type PaymentDetails } from '@/domain/model';
import { optionalAmountField, withdrawalAmountField } from '@/domain/money/numberFields';
import { noteField } from '@/domain/textFields';
import { TAX_ABOVE_AMOUNT } from '@/domain/withdrawals/changes';
import { useFormat } from '@/providers/FormatProvider';

export interface PaymentAnswers extends PaymentDetails {
  date: CalendarDate;
  repeat: Frequency | null;
}

type TypedFields = 'amount' | 'taxWithheld' | 'note';
type TypedPayment = Omit<PaymentAnswers, TypedFields> & Record<TypedFields, string>;

export type PaymentControl = Control<TypedPayment, unknown, PaymentAnswers>;

/** The form of a withdrawal or of a regular one. An amount of zero starts blank. */
export function usePaymentForm(start: PaymentAnswers): UseFormReturn<TypedPayment, unknown, PaymentAnswers> {
  const format = useFormat();
  const schema = z
    .object({
      amount: withdrawalAmountField(format),
      taxWithheld: optionalAmountField(format),
      date: z.string(),
      accountId: z.string(),
      movedToAccountId: z.string().nullable(),
      note: noteField,
      repeat: z.enum(FREQUENCIES).nullable(),
    })
    .refine(({ amount, taxWithheld }) => amount <= 0 || taxWithheld <= amount, {
      path: ['taxWithheld'],
      message: TAX_ABOVE_AMOUNT,
    });

  const { date, accountId, movedToAccountId, repeat } = start;
  const asText = (amount: number): string => (amount === 0 ? '' : format.amountText(amount));
  return useZodForm(schema, {
    amount: asText(start.amount),
    taxWithheld: asText(start.taxWithheld),
    note: start.note ?? '',
    date,
    accountId,
    movedToAccountId,
    repeat,
  });
}
