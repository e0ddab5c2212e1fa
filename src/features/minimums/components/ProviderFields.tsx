import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { AmountField } from '@/components/ledger/AmountField';
import { DateRow } from '@/components/ui/form/DateRow';
import { Group } from '@/components/ui/Group';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { plusMonths, yearOf, yearSpan } from '@/domain/dates';
import { periodStartFor } from '@/domain/minimums/periods';
import { MONTHS_TO_MAKE_UP } from '@/domain/minimums/progress';
import type { AccountType } from '@/domain/model';
import { useFormat } from '@/providers/FormatProvider';
import { useToday } from '@/providers/TodayProvider';

import type { MinimumControl } from '../hooks/useMinimumForm';

export function ProviderFields({ control, type }: { control: MinimumControl; type: AccountType }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const { field: deadline } = useController({ control, name: 'deadline' });
  const tracked = { from: plusMonths(today, -MONTHS_TO_MAKE_UP), to: yearSpan(yearOf(today) + 1).to };
  return (
    <>
      <AmountField
        control={control}
        name="amount"
        label="Minimum amount"
        hint="The whole year’s figure, from your provider’s letter or website."
        readBack={(amount) => `That is ${format.money(amount)} for the whole year`}
        large
      />
      <Group>
        <DateRow label="Deadline" value={deadline.value} range={tracked} onChange={deadline.onChange} />
      </Group>
      <Text variant="caption" tone="secondary">
        {`Withdrawals count from ${format.fullDate(periodStartFor(type, deadline.value))}.`}
      </Text>
      {type === 'Other' && (
        <Notice text="If this is an IRA, 401(k), RRIF or Super account, change its type and Evendraw can estimate the figure." />
      )}
    </>
  );
}
