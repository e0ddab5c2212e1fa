import { createQueue } from '@/db/queue';
import type { Reminder } from '@/domain/reminders';
import type { Reminders } from '@/services/types';

/** Makes the phone's schedule match a list, and leaves it alone when it already does. Never rejects. */
export function createScheduler(reminders: Reminders): (wanted: Reminder[]) => Promise<void> {
  const inTurn = createQueue();
  let onPhone: string | undefined;

  return (wanted) =>
    inTurn(async () => {
      try {
        const allowed = wanted.length > 0 && (await reminders.isAllowed()) ? wanted : [];
        const listing = JSON.stringify(allowed);
        if (listing !== onPhone) await reminders.replaceAll(allowed);
        onPhone = listing;
      } catch {
        // What the phone holds is now unknown, so the next call starts afresh.
        onPhone = undefined;
      }
    });
}
