import type { LedgerChange } from '@/domain/change';
import { undoOf } from '@/domain/withdrawals/undo';
import { useLedgerActions } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';

import { useShowMessage } from '../ui/messages/MessageProvider';
import { useTask } from '../ui/useTask';
import { useSaveFailure } from './useSaveFailure';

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
