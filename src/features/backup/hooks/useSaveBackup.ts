import { useSave } from '@/components/ledger/useSave';
import { useCloseScreen } from '@/components/ui/layout/useCloseScreen';
import { useAsk } from '@/components/ui/overlay/QuestionHost';
import { useTask } from '@/components/ui/useTask';
import { backupFile } from '@/db/backup';
import { recordBackup } from '@/domain/preferences';
import { useLedger } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToday } from '@/providers/TodayProvider';

export function useSaveBackup(): { saveBackup: () => void; isBusy: boolean } {
  const close = useCloseScreen();
  const { files } = useServices();
  const ledger = useLedger();
  const today = useToday();
  const ask = useAsk();
  const { save } = useSave();
  const { run, isBusy } = useTask(() =>
    ask({
      title: 'No backup was made',
      text: 'Your phone could not make the file. Check that it has free space, then try again.',
    }),
  );

  const saveBackup = async (): Promise<void> => {
    if (!(await run(() => files.shareText({ ...backupFile(ledger, today), kind: 'json' })))) return;

    // The share sheet closes the same way whether the file was sent or not, so only the user knows.
    const isSaved = await ask({
      title: 'Did you save the file?',
      text: 'Evendraw cannot see where it went. Answer yes if you saved it or sent it.',
      answers: [{ value: true, label: 'Yes, I saved it' }],
      cancelLabel: 'No, not yet',
    });
    const message = 'Backup saved.';
    if (isSaved && (await save(recordBackup, { message }))) close();
  };

  return { saveBackup, isBusy };
}
