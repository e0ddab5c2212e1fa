import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';

import type { Money } from '@/domain/model';
import { useFormat } from '@/providers/FormatProvider';

import { FormField, type FormFieldProps } from '../ui/form/FormField';

interface AmountFieldProps<Values extends FieldValues, Parsed> extends FormFieldProps<Values, Parsed> {
  /** The sentence that shows the amount back. */
  readBack?: (amount: Money) => string;
}

/** A field for money. Under it stands what the app understood, or the hint while there is nothing to read. */
export function AmountField<Values extends FieldValues, Parsed>({
  readBack,
  hint,
  ...field
}: AmountFieldProps<Values, Parsed>): ReactNode {
  const format = useFormat();
  const parsed = format.parseAmount(useWatch({ control: field.control, name: field.name }) ?? '');
  const describe = readBack ?? ((amount: Money) => `That is ${format.money(amount)}`);
  const symbol = format.symbolFirst ? { prefix: format.symbol } : { suffix: format.symbol };
  return (
    <FormField
      inputMode="decimal"
      {...symbol}
      {...field}
      hint={parsed.ok && parsed.value >= 0 ? describe(parsed.value) : hint}
    />
  );
}
