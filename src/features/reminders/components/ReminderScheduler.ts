import { useEffect, useState } from 'react';

import { accessTo } from '@/domain/access';
import { reminderSchedule } from '@/domain/reminders';
import { useEntitlement } from '@/providers/EntitlementProvider';
import { useFormat } from '@/providers/FormatProvider';
import { useLedgerIfReady } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToday } from '@/providers/TodayProvider';
import { onAppState } from '@/services/appState';

import { createScheduler } from '../api/scheduler';

// Lets the screen draw a change first.
const AFTER_DRAWING_MS = 100;

/** Keeps the phone's reminders true to the ledger. It draws nothing. */
export function ReminderScheduler(): null {
  const { reminders } = useServices();
  const ledger = useLedgerIfReady();
  const { isPro } = useEntitlement();
  const today = useToday();
  const format = useFormat();
  const [schedule] = useState(() => createScheduler(reminders));

  useEffect(() => {
    const reschedule = (): void =>
      void schedule(
        ledger ? reminderSchedule(ledger, accessTo(ledger, isPro, today).reminderDay, today, format) : [],
      );
    const timer = setTimeout(reschedule, AFTER_DRAWING_MS);
    // Permission can be given or withdrawn while the app is away.
    const stopListening = onAppState('active', reschedule);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [format, isPro, ledger, schedule, today]);

  return null;
}
