import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useSaveFailure } from '@/components/ledger/useSaveFailure';
import { useShowMessage } from '@/components/ui/messages/MessageProvider';
import { useTask } from '@/components/ui/useTask';
import { withPlan } from '@/domain/change';
import type { Ledger } from '@/domain/model';
import { lockAfter } from '@/domain/restore';
import { useLedgerActions, useStoredLedger } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';

import { useUnopenedData } from './useUnopenedData';

interface Wording {
  title: string;
  text: string;
  content?: ReactNode;
  /** The button that agrees. */
  label: string;
  /** Home's message afterwards. */
  done: string;
}

interface Replacer {
  /** Asks, replaces everything or nothing, and opens Home. */
  replaceWith: (ledger: Ledger, wording: Wording) => void;
  isReplacing: boolean;
}

export function useReplaceRecords(): Replacer {
  const navigation = useNavigation();
  const { faceScan, haptics, reminders } = useServices();
  const stored = useStoredLedger();
  const actions = useLedgerActions();
  const showMessage = useShowMessage();
  const { confirmLoss } = useUnopenedData();
  const { run, isBusy } = useTask(useSaveFailure());

  const replace = async (ledger: Ledger, { text, label, done, ...question }: Wording): Promise<void> => {
    const present =
      stored.status === 'ready' ? stored.ledger : stored.status === 'damaged' ? stored.salvage.ledger : null;
    const lock = lockAfter(present, ledger, await faceScan.enrolment());
    if (!(await confirmLoss({ ...question, text: text + lock.note, answers: [{ value: 'yes', label }] })))
      return;

    const { reminderDay } = ledger.plan;
    const isRefused = reminderDay !== null && !(await reminders.askPermission().catch(() => false));
    await actions.replace(
      withPlan(ledger, { lockEnabled: lock.isOn, reminderDay: isRefused ? null : reminderDay }),
    );

    haptics.tick();
    showMessage({ text: isRefused ? `${done} Reminders are off, as notifications are not allowed.` : done });
    // From any other status the navigator starts afresh by itself.
    if (stored.status === 'ready') navigation.reset({ routes: [{ name: 'Tabs' }] });
  };

  return { replaceWith: (ledger, wording) => run(() => replace(ledger, wording)), isReplacing: isBusy };
}
