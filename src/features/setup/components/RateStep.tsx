import type { ReactNode } from 'react';

import { AllowanceSum } from '@/components/ledger/AllowanceSum';
import { RateChoice } from '@/components/ledger/RateChoice';
import type { RateForm } from '@/components/ledger/useRateForm';
import { FocusedTitle } from '@/components/ui/overlay/FocusedTitle';
import { Text } from '@/components/ui/Text';
import type { Money } from '@/domain/model';

export function RateStep({ form, base }: { form: RateForm; base: Money }): ReactNode {
  return (
    <>
      <FocusedTitle title="How much of your savings do you plan to take each year?" variant="title" />
      <RateChoice control={form.control} large />
      {form.rate !== undefined && <AllowanceSum base={base} rate={form.rate} />}
      <Text variant="caption" tone="secondary">
        You can change this at any time.
      </Text>
    </>
  );
}
