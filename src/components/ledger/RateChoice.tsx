import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { WITHDRAWAL_RATE_RANGE } from '@/domain/limits';
import { useFormat } from '@/providers/FormatProvider';

import { Chips } from '../ui/Chips';
import { RateField } from './RateField';
import { PRESET_RATES, type RateForm } from './useRateForm';

export function RateChoice({ control, large }: { control: RateForm['control']; large?: boolean }): ReactNode {
  const format = useFormat();
  const { field: preset } = useController({ control, name: 'preset' });
  const { field: custom } = useController({ control, name: 'custom' });
  const { min, max } = WITHDRAWAL_RATE_RANGE;

  return (
    <>
      <Chips
        label="Rate"
        large={large}
        options={PRESET_RATES.map((value) => ({ value, title: format.percent(value) }))}
        value={custom.value.trim() === '' ? preset.value : undefined}
        onChange={(rate) => {
          preset.onChange(rate);
          custom.onChange('');
        }}
      />
      <RateField
        control={control}
        name="custom"
        label="Custom rate"
        placeholder={`From ${format.rateText(min)} to ${format.rateText(max)}`}
      />
    </>
  );
}
