import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';

import { useFormat } from '@/providers/FormatProvider';

import { FormField, type FormFieldProps } from '../ui/form/FormField';

/** A field for a percentage. It shows the rate back when that is not just what was typed. */
export function RateField<Values extends FieldValues, Parsed>({
  hint,
  ...field
}: FormFieldProps<Values, Parsed>): ReactNode {
  const format = useFormat();
  const text: string = useWatch({ control: field.control, name: field.name }) ?? '';
  const parsed = format.parseRate(text);
  const needsReadBack = parsed.ok && format.rateText(parsed.value) !== text;
  return (
    <FormField
      inputMode="decimal"
      suffix="%"
      {...field}
      hint={needsReadBack ? `That is ${format.percent(parsed.value)}` : hint}
    />
  );
}
