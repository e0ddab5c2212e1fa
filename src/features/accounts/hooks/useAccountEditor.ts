import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { type AccountsForm, blankAccount, useAccountsForm } from '@/components/ledger/useAccountsForm';
import { useSave } from '@/components/ledger/useSave';
import { useLeaveGuard } from '@/components/ui/form/useLeaveGuard';
import { type AccountDraft, addAccount, editAccount, findAccount, requireAccount } from '@/domain/accounts';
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
  const ledger = useLedger();
  const format = useFormat();
  const { save, isSaving } = useSave();
  const offerBaseChange = useOfferBaseChange();
  const [newId] = useState(useServices().newId);
  const [asOpened] = useState(findAccount(ledger, id ?? null));

  const { control, handleSubmit } = useAccountsForm({
    ...blankAccount(id ?? newId),
    ...(asOpened && {
      name: asOpened.name,
      type: asOpened.type,
      balance: format.amountText(asOpened.balance),
    }),
  });
  const leaveAfter = useLeaveGuard(useFormState({ control }).isDirty);

  const add = async (draft: AccountDraft): Promise<boolean> => {
    const isSaved = await save(addAccount(draft), { message: `Added ${draft.name}.` });
    if (isSaved) void offerBaseChange(draft, 'added');
    return isSaved;
  };

  const edit = (draft: AccountDraft): Promise<boolean> => {
    // A reminder can open Log Withdrawal over this form. An untouched balance must not undo that entry.
    const { balance } = draft.balance === asOpened?.balance ? requireAccount(ledger, draft.id) : draft;
    return save(editAccount(draft.id, { ...draft, balance }), { message: `Saved ${draft.name}.` });
  };

  const submit = handleSubmit(
    ({ accounts: [draft] }) => draft && leaveAfter(() => (asOpened ? edit(draft) : add(draft))),
  );
  return { control, submit, isSaving };
}
