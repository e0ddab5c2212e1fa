import type { Services, Unsubscribe } from '@/services/types';

const GRACE_MS = 60_000;

interface Presence {
  /** A scan has passed, and the app has not been left for long since. */
  isOwner: boolean;
  /** When the app went to the background, on both clocks; null while it is in front. */
  leftAt: { wall: number; elapsed: number } | null;
}

export interface Lock {
  presence: () => Presence;
  subscribe: (listener: () => void) => Unsubscribe;
  leave: () => void;
  comeBack: () => void;
  /** A call made while the prompt is up shares its answer. */
  scan: (prompt: string) => Promise<boolean>;
  /** Takes the user for the owner without a scan. */
  admit: () => void;
}

/** Tracks who is holding the phone even while the lock is off, so records that arrive locked need a scan too. */
export function createLock({ clock, faceScan }: Pick<Services, 'clock' | 'faceScan'>): Lock {
  const listeners = new Set<() => void>();
  let presence: Presence = { isOwner: false, leftAt: null };
  let openScan: Promise<boolean> | null = null;

  const readClocks = () => ({ wall: clock.now().getTime(), elapsed: clock.elapsed() });

  function update(changes: Partial<Presence>): void {
    presence = { ...presence, ...changes };
    listeners.forEach((listener) => listener());
  }

  // Android's passcode screen sends the app to the background, and the time spent there is not time away.
  const admit = (): void => update({ isOwner: true, leftAt: presence.leftAt && readClocks() });

  return {
    admit,
    presence: () => presence,
    leave: () => update({ leftAt: presence.leftAt ?? readClocks() }),

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    comeBack() {
      const { isOwner, leftAt } = presence;
      if (!leftAt) return;
      // The wall clock can be set back and the other stops while the phone sleeps, so both must agree.
      const { wall, elapsed } = readClocks();
      const wasBrief = [wall - leftAt.wall, elapsed - leftAt.elapsed].every((ms) => ms >= 0 && ms < GRACE_MS);
      update({ isOwner: isOwner && wasBrief, leftAt: null });
    },

    scan: (prompt) =>
      (openScan ??= faceScan.scan(prompt).then((hasPassed) => {
        openScan = null;
        if (hasPassed) admit();
        return hasPassed;
      })),
  };
}
