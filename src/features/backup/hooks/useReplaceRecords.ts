import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useSaveFailure } from '@/components/ledger/useSaveFailure';
import { useShowMessage } from '@/components/ui/messages/MessageProvider';
import { useTask } from '@/components/ui/useTask';
import type { StoredLedger } from '@/db/types';
import { withPlan } from '@/domain/change';
import type { Ledger } from '@/domain/model';
import { useLedgerActions, useStoredLedger } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { FaceEnrolment } from '@/services/types';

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

/** A lock that is on stays on while the phone can open it. Incoming records turn it on only where Settings could. */
function lockAfter(
  stored: StoredLedger,
  incoming: Ledger,
  enrolment: FaceEnrolment,
): { isOn: boolean; note: string } {
  const present =
    stored.status === 'ready' ? stored.ledger : stored.status === 'damaged' ? stored.salvage.ledger : null;
  const wasOn = present?.plan.lockEnabled;
  if (!wasOn && !incoming.plan.lockEnabled) return { isOn: false, note: '' };
  if (wasOn && enrolment !== 'noPasscode') return { isOn: true, note: ' App lock stays on.' };
  if (enrolment === 'enrolled') return { isOn: true, note: ' App lock will be turned on.' };
  return { isOn: false, note: ' App lock will be off, because this phone has no face scan set up.' };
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
    const lock = lockAfter(stored, ledger, await faceScan.enrolment());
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
