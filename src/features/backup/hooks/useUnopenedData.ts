import { type Question, useAsk } from '@/components/ui/overlay/QuestionHost';
import { useTask } from '@/components/ui/useTask';
import type { StoredLedger } from '@/db/types';
import { useLedgerActions, useStoredLedger } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToday } from '@/providers/TodayProvider';

interface UnopenedData {
  /** Takes a scan where one is called for, and tells the user if it fails. */
  isOwner: () => Promise<boolean>;
  shareCopy: () => Promise<unknown>;
  /** Asks before what is stored is replaced. Data that would not open can be shared first. */
  confirmLoss: (question: Question<'yes'>) => Promise<boolean>;
}

/** In data that will not open, the lock counts as on unless it is seen to be off. */
function needsScan(stored: StoredLedger): boolean {
  if (stored.status !== 'damaged') return stored.status === 'newer' || stored.status === 'unreadable';
  const { ledger, mayLackLastChange } = stored.salvage;
  return !ledger || ledger.plan.lockEnabled || mayLackLastChange;
}

/** Looks after stored data that is damaged, newer or unreadable. */
export function useUnopenedData(): UnopenedData {
  const { faceScan, files } = useServices();
  const stored = useStoredLedger();
  const actions = useLedgerActions();
  const today = useToday();
  const ask = useAsk();
  const { run } = useTask(() =>
    ask({
      title: 'No copy was made',
      text: 'Your phone could not make the file. Restart it, check that it has free space, then try again.',
    }),
  );

  const isOwner = async (): Promise<boolean> => {
    if (!needsScan(stored) || (await faceScan.enrolment()) === 'noPasscode') return true;
    if (await faceScan.scan('Confirm that these records are yours')) return true;
    await ask({
      title: 'Not unlocked',
      text: 'This needs your face or your phone’s passcode, because these records may be locked. Nothing has changed.',
    });
    return false;
  };

  const shareCopy = (): Promise<unknown> =>
    run(async () => {
      if (!(await isOwner())) return;
      const text = await actions.dump();
      await files.shareText({ name: `evendraw-recovery-${today}.json`, kind: 'json', text });
    });

  const confirmLoss: UnopenedData['confirmLoss'] = async (question) => {
    if (stored.status === 'ready' || stored.status === 'empty') return (await ask(question)) === 'yes';
    const answer = await ask<'yes' | 'share'>({
      ...question,
      answers: [{ value: 'share', label: 'Share a copy first', kind: 'tonal' }, ...(question.answers ?? [])],
    });
    if (answer === 'share') await shareCopy();
    return answer === 'yes' && isOwner();
  };

  return { isOwner, shareCopy, confirmLoss };
}
