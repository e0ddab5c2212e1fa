import { z } from 'zod/v3';

import { isCalendarDate } from '@/domain/dates';
import {
  characterCount,
  LAST_REMINDER_DAY,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_WITHDRAWALS,
  WITHDRAWAL_RATE_RANGE,
} from '@/domain/limits';
import {
  ACCOUNT_TYPES,
  BASE_SOURCES,
  FREQUENCIES,
  type Ledger,
  TEXT_SCALES,
  type TextScale,
} from '@/domain/model';
import { findCurrency } from '@/domain/money/currencies';

import { FLAWS } from './flaws';

const integer = (min: number, max: number, message: string): z.ZodNumber =>
  z.number({ message }).int(message).min(min, message).max(max, message);

const textUpTo = (limit: number, message: string): z.ZodEffects<z.ZodString> =>
  z.string().refine((text) => text.length <= 2 * limit && characterCount(text) <= limit, message);

/** Counts before it looks inside, so an enormous list is refused at once. */
const listOf = <Item>(item: z.ZodType<Item>): z.ZodType<Item[], z.ZodTypeDef, unknown> =>
  z
    .unknown()
    .refine((list) => !Array.isArray(list) || list.length <= MAX_WITHDRAWALS, FLAWS.tooManyRecords)
    .pipe(z.array(item));

const id = z.string().min(1);
const name = textUpTo(MAX_NAME_LENGTH, FLAWS.longName);
const money = integer(0, Number.MAX_SAFE_INTEGER, FLAWS.amount);
const date = z.string({ message: FLAWS.date }).refine(isCalendarDate, FLAWS.date);
// Instants are compared as text, so each gets the one spelling.
const instant = z
  .string({ message: FLAWS.date })
  // `.datetime()` would build this pattern again for every value.
  .regex(z.datetimeRegex({ offset: true }), FLAWS.date)
  .refine((text) => !Number.isNaN(Date.parse(text)), FLAWS.date)
  .transform((text) => new Date(text).toISOString());

const plan = z.object({
  id,
  currency: z.string().refine(findCurrency, FLAWS.currency),
  baseMode: z.enum(['startOfYear', 'custom']),
  customBase: money.nullable(),
  autoRecalc: z.boolean(),
  textScale: z.custom<TextScale>((value) => TEXT_SCALES.includes(value), FLAWS.shape),
  lockEnabled: z.boolean(),
  reminderDay: integer(1, LAST_REMINDER_DAY, FLAWS.date).nullable(),
  lastAccountId: id.nullable(),
  lastBackupOn: date.nullable(),
  backupDueOn: date.nullable(),
  disclaimerAcceptedAt: instant,
  createdAt: instant,
});

const account = z.object({
  id,
  name,
  type: z.enum(ACCOUNT_TYPES),
  balance: money,
  balanceTypedOn: date,
  balanceTypedAt: instant,
  archived: z.boolean(),
  createdAt: instant,
  updatedAt: instant,
});

const yearPlan = z.object({
  year: z.number().refine((year) => isCalendarDate(`${year}-01-01`), FLAWS.date),
  rate: integer(WITHDRAWAL_RATE_RANGE.min, WITHDRAWAL_RATE_RANGE.max, FLAWS.rate),
  base: money,
  allowance: money,
  baseSource: z.enum(BASE_SOURCES),
  startOfYearTotal: money,
  status: z.enum(['active', 'closed']),
  unconfirmed: z.boolean(),
  unreviewedBalancesOn: date.nullable(),
  madeOn: date,
  createdAt: instant,
});

const payment = z.object({
  id,
  accountId: id,
  amount: money.positive(FLAWS.amount),
  taxWithheld: money,
  movedToAccountId: id.nullable(),
  note: textUpTo(MAX_NOTE_LENGTH, FLAWS.longNote).nullable(),
});

const withdrawal = payment.extend({
  date,
  debited: z.boolean(),
  credited: z.boolean(),
  opening: z.object({ takenSince: z.record(date, money) }).nullable(),
  createdAt: instant,
  updatedAt: instant,
});

/** More than there are fortnights from the earliest date to the latest. */
const MAX_REPEATS = 8_000;

const regular = payment.extend({
  frequency: z.enum(FREQUENCIES),
  startDate: date,
  settledCount: integer(0, MAX_REPEATS, FLAWS.date),
});

const owner = z.object({ id, name, birthDate: date.nullable() });

const minimum = z.object({
  id,
  accountId: id,
  ownerId: id,
  amount: money,
  periodStart: date,
  deadline: date,
  working: z.object({ birthDate: date, balance: money, startedOn: date.nullable() }).nullable(),
  dismissed: z.boolean(),
});

export const dateSchema = date;

/** Each record by itself, in the current format version. */
export const ledgerSchema: z.ZodType<Ledger, z.ZodTypeDef, unknown> = z.object({
  plan,
  accounts: listOf(account),
  yearPlans: listOf(yearPlan),
  withdrawals: z
    .record(z.unknown())
    .refine((years) => Object.values(years).flat().length <= MAX_WITHDRAWALS, FLAWS.tooManyInAll)
    .pipe(z.record(z.array(withdrawal))),
  regulars: listOf(regular),
  owners: listOf(owner),
  minimums: listOf(minimum),
  changedAt: instant,
});
