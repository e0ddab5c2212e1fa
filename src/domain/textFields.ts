import { z } from 'zod/v3';

import { characterCount, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';

function textUpTo(limit: number): z.ZodEffects<z.ZodString> {
  return z
    .string()
    .trim()
    .refine(
      (text) => characterCount(text) <= limit,
      (text) => ({ message: `Use ${limit} characters or fewer. This has ${characterCount(text)}.` }),
    );
}

export const nameField = textUpTo(MAX_NAME_LENGTH)
  .refine((name) => name !== '', 'Enter a name.')
  .transform((name) => name.replace(/\s+/g, ' '));

export const noteField = textUpTo(MAX_NOTE_LENGTH).transform((note) => note || null);
