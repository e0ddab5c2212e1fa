import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { accountTypeName } from '@/domain/accounts';
import { typeNamedIn } from '@/domain/accountTypes';
import { yearOf, yearSpan } from '@/domain/dates';
import { ACCOUNT_TYPES } from '@/domain/model';
import { canHaveOpeningTotal } from '@/domain/withdrawals/openingTotals';
import { useFormat } from '@/providers/FormatProvider';
import { useToday } from '@/providers/TodayProvider';

import { FormField } from '../ui/form/FormField';
import { PickerRow } from '../ui/form/PickerRow';
import { Group } from '../ui/Group';
import { ICON_FOR_TYPE } from './accountIcons';
import { AmountField } from './AmountField';
import type { AccountsForm } from './useAccountsForm';

interface AccountFieldsProps {
  control: AccountsForm['control'];
  index: number;
  isNew: boolean;
}

const TYPES = ACCOUNT_TYPES.map((value) => ({
  value,
  title: accountTypeName(value),
}));

export function AccountFields({ control, index, isNew }: AccountFieldsProps): ReactNode {
  const format = useFormat();
  const today = useToday();
  const {
    field: type,
    fieldState: { isTouched: isTypePicked },
  } = useController({ control, name: `accounts.${index}.type` });
  const alreadyTaken = useWatch({ control, name: `accounts.${index}.alreadyTaken` });

  return (
    <>
      <FormField
        control={control}
        name={`accounts.${index}.name`}
        label="Account name"
        multiline
        autoCapitalize="words"
        autoCorrect={false}
        onTyped={isNew && !isTypePicked ? (name) => type.onChange(typeNamedIn(name)) : undefined}
      />
      <Group>
        <PickerRow
          label="Account type"
          icon={ICON_FOR_TYPE[type.value]}
          options={TYPES}
          value={type.value}
          onChange={(picked) => {
            type.onChange(picked);
            type.onBlur();
          }}
        />
      </Group>
      <AmountField
        control={control}
        name={`accounts.${index}.balance`}
        label="Current balance"
        hint="What the account holds today."
      />
      {isNew && (canHaveOpeningTotal(today) || alreadyTaken !== '') && (
        <AmountField
          control={control}
          name={`accounts.${index}.alreadyTaken`}
          label="Already taken this year"
          optional
          hint={`What you took from this account since ${format.dayAndMonth(yearSpan(yearOf(today)).from)}, before tax. Leave out today.`}
          readBack={(amount) => `${format.money(amount)} counts as withdrawn. The balance stays as typed.`}
        />
      )}
    </>
  );
}
