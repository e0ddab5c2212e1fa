import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { DateRow } from '@/components/ui/form/DateRow';
import { FormField } from '@/components/ui/form/FormField';
import { type PickerOption, PickerRow } from '@/components/ui/form/PickerRow';
import { Group } from '@/components/ui/Group';
import type { DateSpan } from '@/domain/dates';
import { characterCount, MAX_NOTE_LENGTH } from '@/domain/limits';
import { FREQUENCIES } from '@/domain/model';
import { FREQUENCY_NAMES } from '@/domain/regulars/schedule';

import type { PaymentControl } from '../hooks/usePaymentForm';

interface PaymentFieldsProps {
  control: PaymentControl;
  accounts: PickerOption<string>[];
  dateLabel: string;
  dateRange?: DateSpan;
  repeat: 'never' | 'optional' | 'always';
}

const REPEATS = FREQUENCIES.map((value) => ({ value, title: FREQUENCY_NAMES[value] }));
const REPEAT_OPTIONS = { always: REPEATS, optional: [{ value: null, title: 'Just once' }, ...REPEATS] };

/** The date, account, repeat and note. */
export function PaymentFields({
  control,
  accounts,
  dateLabel,
  dateRange,
  repeat,
}: PaymentFieldsProps): ReactNode {
  const { field: date } = useController({ control, name: 'date' });
  const { field: account } = useController({ control, name: 'accountId' });
  const { field: destination } = useController({ control, name: 'movedToAccountId' });
  const { field: frequency } = useController({ control, name: 'repeat' });
  const noteLength = characterCount(useWatch({ control, name: 'note' }));

  const chooseAccount = (id: string): void => {
    account.onChange(id);
    if (destination.value === id) destination.onChange(account.value);
  };

  return (
    <>
      <Group>
        <DateRow label={dateLabel} value={date.value} range={dateRange} onChange={date.onChange} />
        <PickerRow
          label="Account"
          icon="credit-card"
          options={accounts}
          value={account.value}
          onChange={chooseAccount}
        />
        {repeat !== 'never' && (
          <PickerRow
            label="Repeat"
            icon="repeat"
            options={REPEAT_OPTIONS[repeat]}
            value={frequency.value}
            onChange={frequency.onChange}
          />
        )}
      </Group>
      <FormField
        control={control}
        name="note"
        label="Note"
        optional
        multiline
        aside={`${noteLength} / ${MAX_NOTE_LENGTH}`}
        eager
      />
    </>
  );
}
