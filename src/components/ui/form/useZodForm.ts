import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod/v3';

/**
 * A form whose fields hold what was typed and whose submit handler gets what it means.
 * Read it with useWatch and useFormState: the React Compiler cannot see `watch` or `formState` change.
 */
export function useZodForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, z.ZodTypeDef, Typed>,
  defaultValues: NoInfer<Typed> & DefaultValues<NoInfer<Typed>>,
): UseFormReturn<Typed, unknown, Parsed> {
  return useForm<Typed, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues, mode: 'onChange' });
}
