import type { Unsubscribe } from '@/services/types';

/** A stand-in's state, in the shape that useSyncExternalStore reads. */
export interface Switchboard<State> {
  /** The same object until something changes. */
  get: () => State;
  set: (changes: Partial<State>) => void;
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createSwitchboard<State extends object>(initial: State): Switchboard<State> {
  let state = initial;
  const listeners = new Set<() => void>();

  return {
    get: () => state,
    set(changes) {
      if (Object.entries(changes).every(([name, value]) => state[name as keyof State] === value)) return;
      state = { ...state, ...changes };
      [...listeners].forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
