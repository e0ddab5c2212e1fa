import { type Control, type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import { useZodForm } from '@/components/ui/form/useZodForm';
import { dayOf, monthOf, yearOf } from '@/domain/dates';
import { birthDateField, type TypedDate } from '@/domain/minimums/birthDateField';
import { startingOwner } from '@/domain/minimums/owners';
import { lawFor, legalPeriod } from '@/domain/minimums/periods';
import type { CalendarDate, MinimumWorking, Money } from '@/domain/model';
import { balanceField } from '@/domain/money/numberFields';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';

import type { MinimumSubject } from './useMinimumSubject';

interface TypedMinimum {
  source: 'provider' | 'estimate';
  ownerId: string | null;
  amount: string;
  deadline: CalendarDate;
  birthDate: TypedDate;
  balance: string;
  startedLate: boolean;
  startedOn: CalendarDate | null;
  waitsUntilApril: boolean;
}

export type MinimumAnswers =
  | { source: 'provider'; amount: Money; deadline: CalendarDate }
  | ({ source: 'estimate'; waitsUntilApril: boolean } & MinimumWorking);

export type MinimumControl = Control<TypedMinimum, unknown, MinimumAnswers>;

export interface MinimumForm extends Pick<
  UseFormReturn<TypedMinimum, unknown, MinimumAnswers>,
  'control' | 'handleSubmit' | 'setValue'
> {
  /** What has been typed so far, once it can be read. */
  birthDate: CalendarDate | undefined;
  balance: Money | undefined;
}

export function typedDate(date: CalendarDate | null | undefined): TypedDate {
  if (!date) return { day: '', month: '', year: '' };
  return { day: String(dayOf(date)), month: String(monthOf(date)), year: String(yearOf(date)) };
}

/** A new period starts with the last one's owner and birth date, and none of its figures. */
export function useMinimumForm({
  account,
  saved,
  previous,
  deadline,
  periodStart,
}: MinimumSubject): MinimumForm {
  const format = useFormat();
  const owner = startingOwner(useLedger(), account.type, previous);
  const birthDate = birthDateField(format, yearOf(periodStart));
  const money = balanceField(format);
  const answers = z.discriminatedUnion('source', [
    z.object({ source: z.literal('provider'), amount: money, deadline: z.string() }),
    z.object({
      source: z.literal('estimate'),
      birthDate,
      balance: money,
      startedOn: z.string().nullable(),
      waitsUntilApril: z.boolean(),
    }),
  ]);

  const working = saved?.working;
  const { control, handleSubmit, setValue } = useZodForm<TypedMinimum, MinimumAnswers>(
    z.custom<TypedMinimum>().pipe(answers),
    {
      source: previous?.working && lawFor(account.type) ? 'estimate' : 'provider',
      ownerId: owner?.id ?? null,
      amount: saved && !working ? format.amountText(saved.amount) : '',
      deadline,
      birthDate: typedDate(working?.birthDate ?? owner?.birthDate),
      balance: working ? format.amountText(working.balance) : '',
      startedLate: Boolean(working?.startedOn),
      startedOn: working?.startedOn ?? null,
      waitsUntilApril: deadline > legalPeriod(account.type, periodStart).to,
    },
  );
  const [typedBirthDate, typedBalance] = useWatch({ control, name: ['birthDate', 'balance'] });
  return {
    control,
    handleSubmit,
    setValue,
    birthDate: birthDate.safeParse(typedBirthDate).data,
    balance: money.safeParse(typedBalance).data,
  };
}
