import { z } from 'zod/v3';
import { MAX_BALANCE_MAJOR, MAX_WITHDRAWAL_MAJOR, type RateRange } from '../limits';
import { minorUnitsPer } from './currencies';
import type { MoneyFormat, Parsed } from './moneyFormat';
import { plainText } from './plainText';

/** From the text in a field to minor units, or to hundredths of a percent. */
type NumberField = z.ZodType<number, z.ZodTypeDef, string>;

const ABOVE_ZERO = z.number().positive('Enter an amount above zero.');
const NO_AMOUNT: Parsed = { ok: false, message: 'Enter an amount.' };

export function withdrawalAmountField(format: MoneyFormat): NumberField {
  return amountField(format, MAX_WITHDRAWAL_MAJOR, NO_AMOUNT).pipe(ABOVE_ZERO);
}

export function balanceField(format: MoneyFormat): NumberField {
  return amountField(format, MAX_BALANCE_MAJOR, NO_AMOUNT);
}

export function baseField(format: MoneyFormat): NumberField {
  return amountField(format, MAX_BALANCE_MAJOR, NO_AMOUNT).pipe(ABOVE_ZERO);
}

/** Left blank, it is zero. */
export function optionalAmountField(format: MoneyFormat): NumberField {
  return amountField(format, MAX_WITHDRAWAL_MAJOR, { ok: true, value: 0 });
}

export function rateField(format: MoneyFormat, { min, max }: RateRange): NumberField {
  return typedNumber(format.parseRate, { ok: false, message: 'Enter a rate.' }).pipe(
    z.number().refine(
      (rate) => rate >= min && rate <= max,
      () => ({ message: `Enter a rate from ${format.percent(min)} to ${format.percent(max)}.` }),
    ),
  );
}

/** Left blank, it is null. */
export function orBlank(field: NumberField): z.ZodType<number | null, z.ZodTypeDef, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(field.nullable());
}

function amountField(format: MoneyFormat, ceilingMajor: number, whenBlank: Parsed): NumberField {
  const ceiling = ceilingMajor * minorUnitsPer(format.currency);
  return typedNumber(format.parseAmount, whenBlank).pipe(
    z
      .number()
      .nonnegative('This cannot be negative. Leave out the minus sign or brackets.')
      .refine(
        (amount) => amount <= ceiling,
        () => ({ message: `Enter ${format.wholeMoney(ceiling)} or less.` }),
      ),
  );
}

function typedNumber(parse: (text: string) => Parsed, whenBlank: Parsed): NumberField {
  return z.string().transform((text, context) => {
    const parsed = plainText(text) === '' ? whenBlank : parse(text);
    if (parsed.ok) return parsed.value;
    context.addIssue({ code: z.ZodIssueCode.custom, message: parsed.message, fatal: true });
    return z.NEVER;
  });
}
