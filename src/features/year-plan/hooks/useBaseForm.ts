import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import { useZodForm } from '@/components/ui/form/useZodForm';
import { INFLATION_RANGE } from '@/domain/limits';
import { baseField, rateField } from '@/domain/money/numberFields';
import { type BaseOffer, baseOffer } from '@/domain/yearPlan/baseOffer';
import type { BaseChoice } from '@/domain/yearPlan/rollover';
import { useAccess } from '@/providers/EntitlementProvider';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';

type Source = BaseChoice['source'];

export interface BaseForm extends Pick<BaseOffer, 'sources'> {
  control: Control<Record<'amount' | 'rise', string>, unknown, Record<'amount' | 'rise', number>>;
  source: Source;
  pickSource: (source: Source) => void;
  /** Undefined while the source's field cannot be read. */
  choice?: BaseChoice;
  problem?: string;
}

/** Where a new year's base comes from. */
export function useBaseForm(year: number): BaseForm {
  const ledger = useLedger();
  const format = useFormat();
  const { sources, usual } = baseOffer(ledger, useAccess(), year);
  const [picked, pickSource] = useState<Source>();
  const { customBase } = ledger.plan;
  const fields = { amount: baseField(format), rise: rateField(format, INFLATION_RANGE) };
  const { control } = useZodForm(z.object(fields), {
    amount: customBase === null ? '' : format.amountText(customBase),
    rise: '',
  });
  const [amount, rise] = useWatch({ control, name: ['amount', 'rise'] });

  // Pro can lapse while the dialog is open.
  const source = picked && sources.includes(picked) ? picked : usual;
  const form = { control, sources, source, pickSource };
  if (source === 'balances' || source === 'kept') return { ...form, choice: { source } };

  const { data, error } = source === 'custom' ? fields.amount.safeParse(amount) : fields.rise.safeParse(rise);
  if (error)
    return {
      ...form,
      problem: `${source === 'custom' ? 'Amount' : 'Inflation'}: ${error.issues[0]?.message}`,
    };
  return { ...form, choice: source === 'custom' ? { source, amount: data } : { source, rise: data } };
}
