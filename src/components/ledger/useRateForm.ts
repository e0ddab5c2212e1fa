import { type Control, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import { WITHDRAWAL_RATE_RANGE } from '@/domain/limits';
import type { Rate } from '@/domain/model';
import { orBlank, rateField } from '@/domain/money/numberFields';
import { useFormat } from '@/providers/FormatProvider';

import { useZodForm } from '../ui/form/useZodForm';

type RateControl = Control<
  { preset: Rate | null; custom: string },
  unknown,
  Record<'preset' | 'custom', Rate | null>
>;

export interface RateForm {
  control: RateControl;
  /** Undefined while there is no valid one. */
  rate: Rate | undefined;
  /** Why there is none. */
  problem: string | undefined;
}

export const PRESET_RATES: Rate[] = [300, 400, 500];

/** The state of a RateChoice. A custom rate, once typed, takes the place of the chip. */
export function useRateForm(start: Rate): RateForm {
  const format = useFormat();
  const customRate = rateField(format, WITHDRAWAL_RATE_RANGE);
  const { control } = useZodForm(
    z.object({ preset: z.number().nullable(), custom: orBlank(customRate) }),
    PRESET_RATES.includes(start)
      ? { preset: start, custom: '' }
      : { preset: null, custom: format.rateText(start) },
  );
  const [preset, custom] = useWatch({ control, name: ['preset', 'custom'] });
  if (preset !== null && custom.trim() === '') return { control, rate: preset, problem: undefined };

  const { data, error } = customRate.safeParse(custom);
  return { control, rate: data, problem: error?.issues[0]?.message };
}
