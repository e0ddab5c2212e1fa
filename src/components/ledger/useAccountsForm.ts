import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';

import { type AccountDraft, isNameTaken, NAME_TAKEN } from '@/domain/accounts';
import { type Account, ACCOUNT_TYPES } from '@/domain/model';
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

export function accountsSchema(
  format: MoneyFormat,
  others: Account[] = [],
): z.ZodType<Parsed, z.ZodTypeDef, Typed> {
  const account = z.object({
    id: z.string(),
    name: nameField,
    type: z.enum(ACCOUNT_TYPES),
    balance: balanceField(format),
    alreadyTaken: optionalAmountField(format),
  });
  // Checked apart, so that a clash shows while an amount is still blank.
  const names = z.array(account.pick({ name: true })).superRefine((drafts, context) =>
    drafts.forEach(({ name }, index) => {
      if (isNameTaken(name, [...others, ...drafts.slice(0, index)]))
        context.addIssue({ code: z.ZodIssueCode.custom, path: [index, 'name'], message: NAME_TAKEN });
    }),
  );
  return z.object({ accounts: z.array(account) }).and(z.object({ accounts: names }));
}

/** A form that starts with one account. Setup adds more to it. The names of `others` are taken. */
export function useAccountsForm(first: TypedAccount, others?: Account[]): AccountsForm {
  return useZodForm(accountsSchema(useFormat(), others), { accounts: [first] });
}
