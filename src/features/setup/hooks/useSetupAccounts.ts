import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  type AccountsForm,
  accountsSchema,
  blankAccount,
  useAccountsForm,
} from '@/components/ledger/useAccountsForm';
import { type AccountDraft, totalBalance } from '@/domain/accounts';
import { NO_BALANCE } from '@/domain/setup';
import { useFormat } from '@/providers/FormatProvider';
import { useServices } from '@/providers/ServicesProvider';

interface SetupAccounts {
  form: AccountsForm;
  /** Empty until every field can be read. */
  accounts: AccountDraft[];
  /** The first thing to mend before going on. */
  problem: string | undefined;
}

/** The form keeps text, so a change of currency reads the same figures afresh. */
export function useSetupAccounts(): SetupAccounts {
  const [firstId] = useState(useServices().newId);
  const form = useAccountsForm(blankAccount(firstId));
  const typed = useWatch({ control: form.control, name: 'accounts' });
  const { data, error } = accountsSchema(useFormat()).safeParse({ accounts: typed });
  const accounts = data?.accounts ?? [];

  const issue = error?.issues[0];
  if (!issue) return { form, accounts, problem: totalBalance(accounts) === 0 ? NO_BALANCE : undefined };

  const index = Number(issue.path[1]);
  const lacksBalance = issue.path[2] === 'balance' && typed[index]?.balance.trim() === '';
  const message = lacksBalance ? NO_BALANCE : issue.message;
  return { form, accounts, problem: typed.length > 1 ? `Account ${index + 1}: ${message}` : message };
}
