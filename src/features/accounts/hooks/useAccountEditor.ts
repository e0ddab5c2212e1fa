import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { type AccountsForm, blankAccount, useAccountsForm } from '@/components/ledger/useAccountsForm';
import { useSave } from '@/components/ledger/useSave';
import { useLeaveGuard } from '@/components/ui/form/useLeaveGuard';
import { useAsk } from '@/components/ui/overlay/QuestionHost';
import {
  type AccountDraft,
  accountTypeName,
  addAccount,
  editAccount,
  findAccount,
  otherAccounts,
  requireAccount,
} from '@/domain/accounts';
import { minimumsAfterRetyping } from '@/domain/minimums/retype';
import type { Account, AccountType } from '@/domain/model';
import { useAccess } from '@/providers/EntitlementProvider';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';

import { useOfferBaseChange } from './useOfferBaseChange';

interface AccountEditor {
  control: AccountsForm['control'];
  submit: () => Promise<unknown>;
  isSaving: boolean;
}

/** The form of the account with this id, or of a new one. */
export function useAccountEditor(id: string | undefined): AccountEditor {
  const navigation = useNavigation();
  const ask = useAsk();
  const { canAddAccount } = useAccess();
  const ledger = useLedger();
  const format = useFormat();
  const { save, isSaving } = useSave();
  const offerBaseChange = useOfferBaseChange();
  const [newId] = useState(useServices().newId);
  const [asOpened] = useState(findAccount(ledger, id ?? null));

  const typed = {
    ...blankAccount(id ?? newId),
    ...(asOpened && {
      name: asOpened.name,
      type: asOpened.type,
      balance: format.amountText(asOpened.balance),
    }),
  };
  const { control, handleSubmit } = useAccountsForm(typed, otherAccounts(ledger, typed.id));
  const leaveAfter = useLeaveGuard(useFormState({ control }).isDirty);

  const add = async (draft: AccountDraft): Promise<boolean> => {
    // Pro can lapse while the form is open.
    if (!canAddAccount) {
      navigation.navigate('Paywall', { wanted: 'accounts' });
      return false;
    }
    const isSaved = await save(addAccount(draft), { message: `Added ${draft.name}.` });
    if (isSaved) void offerBaseChange(draft, 'added');
    return isSaved;
  };

  const mayRetype = async (account: Account, type: AccountType): Promise<boolean | undefined> => {
    const lost = minimumsAfterRetyping(ledger, account, type).lost.map(
      ({ amount, deadline }) => `${format.money(amount)} by ${format.fullDate(deadline)}`,
    );
    return (
      lost.length === 0 ||
      ask({
        title: `Remove the required ${lost.length === 1 ? 'minimum' : 'minimums'}?`,
        text: `${accountTypeName(type)} accounts follow different rules, so this no longer applies: ${lost.join('; ')}. You can add a new figure afterwards.`,
        answers: [{ value: true, label: 'Remove and save', kind: 'danger' }],
        cancelLabel: 'Keep editing',
      })
    );
  };

  const edit = async (draft: AccountDraft): Promise<boolean> => {
    const account = requireAccount(ledger, draft.id);
    if (!(await mayRetype(account, draft.type))) return false;
    // A reminder can open Log Withdrawal over this form. An untouched balance must not undo that entry.
    const { balance } = draft.balance === asOpened?.balance ? account : draft;
    return save(editAccount(draft.id, { ...draft, balance }), { message: `Saved ${draft.name}.` });
  };

  const submit = handleSubmit(
    ({ accounts: [draft] }) => draft && leaveAfter(() => (asOpened ? edit(draft) : add(draft))),
  );
  return { control, submit, isSaving };
}
