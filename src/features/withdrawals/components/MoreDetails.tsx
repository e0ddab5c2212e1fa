import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { AmountField } from '@/components/ledger/AmountField';
import { type PickerOption, PickerRow } from '@/components/ui/form/PickerRow';
import { Group } from '@/components/ui/Group';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Money } from '@/domain/model';
import { useFormat } from '@/providers/FormatProvider';

import type { PaymentControl } from '../hooks/usePaymentForm';

interface MoreDetailsProps {
  control: PaymentControl;
  accounts: PickerOption<string>[];
}

/** Tax withheld and moves, out of the way until wanted. Once open they stay, so nothing is saved unseen. */
export function MoreDetails({ control, accounts }: MoreDetailsProps): ReactNode {
  const format = useFormat();
  const [amountText, taxText, accountId] = useWatch({
    control,
    name: ['amount', 'taxWithheld', 'accountId'],
  });
  const { field: movedTo } = useController({ control, name: 'movedToAccountId' });
  const [isOpen, setOpen] = useState(taxText !== '' || movedTo.value !== null);
  if (!isOpen)
    return (
      <TextButton
        label="More details"
        trailingIcon="chevron-down"
        aria-expanded={false}
        onPress={() => setOpen(true)}
      />
    );

  const others = accounts.filter((account) => account.value !== accountId);
  const destination = others.find((account) => account.value === movedTo.value);
  const amount = format.parseAmount(amountText);
  const afterTax = (tax: Money): string =>
    amount.ok && tax <= amount.value
      ? `After ${format.money(tax)} tax, ${format.money(amount.value - tax)} reached ${destination?.title ?? 'you'}`
      : `That is ${format.money(tax)}`;

  return (
    <>
      <AmountField
        control={control}
        name="taxWithheld"
        label="Tax withheld"
        optional
        hint="The amount above is what left the account, before tax."
        readBack={afterTax}
      />
      {others.length > 0 && (
        <Group>
          <PickerRow
            label="Moved to another of my accounts"
            icon="corner-up-right"
            options={[{ value: null, title: 'Not moved' }, ...others]}
            value={movedTo.value}
            onChange={movedTo.onChange}
          />
        </Group>
      )}
      {destination && (
        <Text variant="caption" tone="secondary">
          What you move is still your savings. Only the tax counts against your allowance.
        </Text>
      )}
    </>
  );
}
