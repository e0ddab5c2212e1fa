import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';

import type { AccountDraft } from '@/domain/accounts';
import { ACCOUNT_TYPES } from '@/domain/model';
import type { MoneyFormat } from '@/domain/money/moneyFormat';
import { balanceField, optionalAmountField } from '@/domain/money/numberFields';
import { nameField } from '@/domain/textFields';
import { useFormat } from '@/providers/FormatProvider';

import { useZodForm } from '../ui/form/useZodForm';

type Amounts = 'balance' | 'alreadyTaken';
type TypedAccount = Omit<AccountDraft, Amounts> & Record<Amounts, string>;
type Typed = { accounts: TypedAccount[] };
type Parsed = { accounts: AccountDraft[] };

export type AccountsForm = UseFormReturn<Typed, unknown, Parsed>;

export function blankAccount(id: string): TypedAccount {
  return { id, name: '', type: 'Other', balance: '', alreadyTaken: '' };
}

export function accountsSchema(format: MoneyFormat): z.ZodType<Parsed, z.ZodTypeDef, Typed> {
  const account = z.object({
    id: z.string(),
    name: nameField,
    type: z.enum(ACCOUNT_TYPES),
    balance: balanceField(format),
    alreadyTaken: optionalAmountField(format),
  });
  return z.object({ accounts: z.array(account) });
}

/** A form that starts with one account. Setup adds more to it. */
export function useAccountsForm(first: TypedAccount): AccountsForm {
  return useZodForm(accountsSchema(useFormat()), { accounts: [first] });
}
