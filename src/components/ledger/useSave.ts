import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';

import { type LedgerChange, Refusal } from '@/domain/change';
import { Overdrawn } from '@/domain/withdrawals/balanceEffects';
import { undoOf } from '@/domain/withdrawals/undo';
import { useFormat } from '@/providers/FormatProvider';
import { useLedgerActions } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';

import { useShowMessage } from '../ui/messages/MessageProvider';
import { useAsk } from '../ui/overlay/QuestionHost';
import { useTask } from '../ui/useTask';

interface SaveOptions {
  /** What happened, shown and announced once it is saved. */
  message?: string;
  /** For a change to withdrawals: the message offers Undo. */
  undoable?: boolean;
}

interface Saver {
  /** Resolves true once the change is stored. If it is not, the user has been told why. */
  save: (change: LedgerChange, options?: SaveOptions) => Promise<boolean>;
  isSaving: boolean;
}

/** How every screen changes the ledger. */
export function useSave(): Saver {
  const actions = useLedgerActions();
  const { haptics } = useServices();
  const showMessage = useShowMessage();
  const { run, isBusy } = useTask(useSaveFailure());

  const commit = async (change: LedgerChange, { message, undoable }: SaveOptions = {}): Promise<void> => {
    const { before, after } = await actions.change(change);
    const undo = async (): Promise<void> => {
      if (await run(() => actions.change(undoOf(before, after))))
        showMessage({ text: 'Undone. Your records are as they were.' });
    };
    haptics.tick();
    showMessage(
      message
        ? { text: message, action: undoable ? { label: 'Undo', onPress: undo } : undefined }
        : undefined,
    );
  };

  return { save: (change, options) => run(() => commit(change, options)), isSaving: isBusy };
}

/** Tells the user why something was not saved. */
export function useSaveFailure(): (error: unknown) => Promise<void> {
  const ask = useAsk();
  const format = useFormat();
  // Absent inside a dialog, where no balance is ever charged.
  const navigation = use(NavigationContext);

  return async (error) => {
    if (!(error instanceof Overdrawn)) {
      const storageFailure =
        'Your phone could not store this, so nothing has changed. Check that it has free space, then try again.';
      return ask({ title: 'Not saved', text: error instanceof Refusal ? error.message : storageFailure });
    }
    const { id, name, balance } = error.account;
    const wantsUpdate = await ask({
      title: 'More than the balance',
      text: `${name} has ${format.money(balance)}, and this would take it below zero. Check the amount, or update the balance to what it was before this.`,
      answers: [{ value: true, label: 'Update balance' }],
      cancelLabel: 'Go back',
    });
    if (wantsUpdate) navigation?.navigate('UpdateBalances', { accountId: id });
  };
}
