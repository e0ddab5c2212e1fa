import type { ReactNode } from 'react';

import { AmountField } from '@/components/ledger/AmountField';
import { RateField } from '@/components/ledger/RateField';
import { FormField } from '@/components/ui/form/FormField';
import { RATE_FIELDS } from '@/domain/rateLab/scenario';
import { useFormat } from '@/providers/FormatProvider';

import type { ScenarioForm } from '../hooks/useScenario';
import { FieldRow } from './FieldRow';
import { SignKey } from './SignKey';

export function SharedFields({ form: { control } }: { form: ScenarioForm }): ReactNode {
  const format = useFormat();
  return (
    <>
      <AmountField
        control={control}
        name="base"
        label="Starting base"
        readBack={(amount) => `You start with ${format.money(amount)} in savings`}
        eager
      />
      <FieldRow leastWidth={84}>
        {RATE_FIELDS.map((name, index) => (
          <RateField key={name} control={control} name={name} label={`Rate ${index + 1}`} eager />
        ))}
      </FieldRow>
    </>
  );
}

export function SteadyFields({ form }: { form: ScenarioForm }): ReactNode {
  const { control } = form;
  return (
    <FieldRow leastWidth={160}>
      <RateField
        control={control}
        name="growth"
        label="Yearly growth"
        placeholder="0"
        accessory={<SignKey form={form} />}
        eager
      />
      <RateField control={control} name="inflation" label="Yearly inflation" placeholder="0" eager />
    </FieldRow>
  );
}

export function PastFields({ form: { control } }: { form: ScenarioForm }): ReactNode {
  return (
    <>
      <FormField
        control={control}
        name="years"
        label="Length of retirement"
        suffix="years"
        inputMode="numeric"
        eager
      />
      <FieldRow leastWidth={136}>
        <RateField
          control={control}
          name="stockShare"
          label="Share in stocks"
          hint="The rest is in bonds"
          eager
        />
        <RateField control={control} name="fee" label="Yearly fees" placeholder="0" eager />
      </FieldRow>
    </>
  );
}
