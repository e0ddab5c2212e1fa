import { z } from 'zod/v3';

import { WHOLE } from '../arithmetic';
import { GROWTH_RANGE, INFLATION_RANGE, WITHDRAWAL_RATE_RANGE } from '../limits';
import type { Money, Rate } from '../model';
import type { MoneyFormat } from '../money/moneyFormat';
import { baseField, rateField } from '../money/numberFields';
import { plainText } from '../money/plainText';
import type { Retirement } from './replay';

export const RATE_FIELDS = ['rate1', 'rate2', 'rate3'] as const;

/** A blank rate is null. */
export interface Scenario extends Retirement, Record<(typeof RATE_FIELDS)[number], Rate | null> {
  base: Money;
  growth: Rate;
  inflation: Rate;
}

export type TypedScenario = Record<keyof Scenario, string>;

type Field<Value> = z.ZodType<Value, z.ZodTypeDef, string>;
type ScenarioSchema = z.ZodObject<{ [Name in keyof Scenario]: Field<Scenario[Name]> }>;

const FEE_RANGE = { min: 0, max: 500 };
const FEWEST_YEARS = 10;
const MOST_YEARS = 50;

export function scenarioSchema(format: MoneyFormat): ScenarioSchema {
  const rate = blankAs(null, rateField(format, WITHDRAWAL_RATE_RANGE));
  return z.object({
    base: baseField(format),
    rate1: rate,
    rate2: rate,
    rate3: rate,
    growth: blankAs(0, rateField(format, GROWTH_RANGE)),
    inflation: blankAs(0, rateField(format, INFLATION_RANGE)),
    years: z
      .string()
      .transform((text) => Number(/^(\d+)([.,]0*)?( ?years)?$/i.exec(plainText(text))?.[1]))
      .refine(
        (years) => years >= FEWEST_YEARS && years <= MOST_YEARS,
        `Enter whole years, from ${FEWEST_YEARS} to ${MOST_YEARS}.`,
      ),
    stockShare: rateField(format, { min: 0, max: WHOLE }),
    fee: blankAs(0, rateField(format, FEE_RANGE)),
  });
}

/** The rates to compare, each once. One that is blank or mistyped leaves the others standing. */
export function ratesIn(typed: TypedScenario, schema: ScenarioSchema): Rate[] {
  return [...new Set(RATE_FIELDS.flatMap((name) => schema.shape[name].safeParse(typed[name]).data ?? []))];
}

/** A minus sign that still waits for its digits counts as blank. */
function blankAs<Blank>(blank: Blank, field: Field<number>): Field<number | Blank> {
  return z
    .string()
    .transform((text) => (['', '-'].includes(plainText(text)) ? undefined : text))
    .pipe(field.optional())
    .transform((value) => value ?? blank);
}
