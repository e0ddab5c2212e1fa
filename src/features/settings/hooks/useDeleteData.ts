import { useShowMessage } from '@/components/ui/messages/MessageProvider';
import { useAsk } from '@/components/ui/overlay/QuestionHost';
import { useTask } from '@/components/ui/useTask';
import { useLedgerActions } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';

/** Reminders follow the ledger, so they go with it. */
export function useDeleteData(): { deleteData: () => Promise<unknown>; isDeleting: boolean } {
  const { files, screenReader } = useServices();
  const { erase } = useLedgerActions();
  const ask = useAsk();
  const showMessage = useShowMessage();
  const { run, isBusy } = useTask(() =>
    ask({
      title: 'Not deleted',
      text: 'Your phone could not finish this, so your records are still here. Restart it, then try again.',
    }),
  );

  // The ledger goes last: once it has gone, there is no screen left to report a failure on.
  const deleteEverything = async (): Promise<void> => {
    showMessage(undefined);
    await files.clearCache();
    await erase();
    screenReader.announce('All data deleted.');
  };

  return { deleteData: () => run(deleteEverything), isDeleting: isBusy };
}
