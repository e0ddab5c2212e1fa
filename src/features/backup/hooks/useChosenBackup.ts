import { useState } from 'react';

import { useShowMessage } from '@/components/ui/messages/MessageProvider';
import { useAsk } from '@/components/ui/overlay/QuestionHost';
import { useTask } from '@/components/ui/useTask';
import { type Backup, readBackup } from '@/db/backup';
import { useServices } from '@/providers/ServicesProvider';

interface ChosenBackup {
  backup: Backup | undefined;
  choose: () => void;
  isReading: boolean;
}

export function useChosenBackup(): ChosenBackup {
  const { files } = useServices();
  const ask = useAsk();
  const showMessage = useShowMessage();
  const [backup, setBackup] = useState<Backup>();

  const refuse = (reason: string): void => {
    // An earlier choice left on show could be taken for the file just refused.
    setBackup(undefined);
    void ask({ title: 'Nothing was restored', text: reason });
  };
  const { run, isBusy } = useTask(() =>
    refuse('Your phone could not fetch that file. Check that it has finished downloading, then try again.'),
  );

  const choose = async (): Promise<void> => {
    // What happened on an earlier screen would read as news of this file.
    showMessage(undefined);
    const file = await files.pick();
    if (!file) return;
    const reading = await readBackup(file);
    if (reading.ok) setBackup(reading);
    else refuse(reading.message);
  };

  return { backup, choose: () => run(choose), isReading: isBusy };
}
