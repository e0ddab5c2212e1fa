import type { Reminder } from '@/domain/reminders';
import type { Reminders } from '@/services/types';

import { createSwitchboard, type Switchboard } from './switchboard';

interface ReminderSwitches {
  allowed: boolean;
  scheduled: Reminder[];
}

interface ListedReminders extends Reminders {
  switches: Switchboard<ReminderSwitches>;
  /** With nobody listening yet, the tap waits, as one that launches the app does. */
  tap(): void;
}

export function createListedReminders(): ListedReminders {
  const switches = createSwitchboard<ReminderSwitches>({ allowed: true, scheduled: [] });
  const lastTap = createSwitchboard({ isWaiting: false });
  const isAllowed = async (): Promise<boolean> => switches.get().allowed;

  return {
    switches,
    isAllowed,
    askPermission: isAllowed,
    replaceAll: async (scheduled) => switches.set({ scheduled }),
    tap: () => lastTap.set({ isWaiting: true }),
    onTap(listener) {
      const deliver = (): void => {
        if (!lastTap.get().isWaiting) return;
        lastTap.set({ isWaiting: false });
        listener();
      };
      deliver();
      return lastTap.subscribe(deliver);
    },
  };
}
