import type { ReactNode } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldProps<Values extends FieldValues, Parsed> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string>;
  /** Shows errors at each keystroke, for a form whose results follow the typing. */
  eager?: boolean;
  /** Another field whose error depends on this one. */
  alsoChecks?: FieldPathByValue<Values, string>;
  onTyped?: (text: string) => void;
}

/** A TextField in a form. Half-typed text is not an error until the user moves on. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  eager,
  alsoChecks,
  onTyped,
  ...field
}: FormFieldProps<Values, Parsed>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, isTouched },
    formState: { isSubmitted },
  } = useController({ control, name, rules: { deps: alsoChecks } });
  const showsError = eager || isSubmitted || (isTouched && value !== '');
  return (
    <TextField
      {...field}
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onTyped?.(text);
      }}
      onBlur={onBlur}
      error={showsError ? error?.message : undefined}
    />
  );
}
