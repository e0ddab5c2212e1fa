import { useAsk } from '@/components/ui/overlay/QuestionHost';
import { useTask } from '@/components/ui/useTask';
import type { Salvage } from '@/db/types';
import type { Ledger } from '@/domain/model';
import { useLedgerActions } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';

import { useReplaceRecords } from './useReplaceRecords';
import { useUnopenedData } from './useUnopenedData';

interface Recovery {
  /** Records that open take this screen away, and with it any question that was to follow. */
  reload: () => Promise<boolean>;
  tryAgain: () => void;
  shareCopy: () => void;
  openIntact: (salvage: Salvage & { ledger: Ledger }) => void;
  erase: () => void;
  isBusy: boolean;
}

export function useRecovery(): Recovery {
  const actions = useLedgerActions();
  const { files } = useServices();
  const ask = useAsk();
  const { isOwner, shareCopy } = useUnopenedData();
  const { replaceWith } = useReplaceRecords();
  const { run, isBusy } = useTask(() =>
    ask({
      title: 'That did not work',
      text: 'Your phone’s storage did not answer. Restart the phone and check that it has free space. If that does not help, removing Evendraw and installing it again deletes its records.',
    }),
  );

  const reload = (): Promise<boolean> => run(actions.reload);

  const tryAgain = async (): Promise<void> => {
    if (!(await reload())) return;
    await ask({
      title: 'Still not opening',
      text: 'Evendraw tried again and could not open your records. It has changed nothing.',
    });
  };

  const erase = (): Promise<unknown> =>
    run(async () => {
      if (!(await isOwner())) return;
      await files.clearCache();
      await actions.erase();
    });

  const openIntact: Recovery['openIntact'] = ({ ledger, lostYears, mayLackLastChange }) => {
    const gaps = [
      lostYears.length > 0 &&
        `Your figures will leave out the withdrawals in ${lostYears.join(', ')}. If you log them again, check your balances afterwards.`,
      mayLackLastChange && 'The last change that you saved may be missing, so check it.',
      'The damaged records cannot be shared after this.',
    ];
    replaceWith(ledger, {
      title: 'Open what is intact?',
      text: gaps.filter(Boolean).join(' '),
      label: 'Open my records',
      done: 'Your intact records are open.',
    });
  };

  return { reload, tryAgain, shareCopy, openIntact, erase, isBusy };
}
