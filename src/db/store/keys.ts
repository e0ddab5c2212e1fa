import type { KeyValueStorage } from '../types';

const PREFIX = 'evendraw:ledger:';

export type Slot = 0 | 1;
export const SLOTS: Slot[] = [0, 1];

export const otherSlot = (slot: Slot): Slot => (slot === 0 ? 1 : 0);

/** A root is kept twice. With one copy, losing the newest would quietly bring back the one before. */
export const rootKeys = (slot: Slot): [string, string] => [
  `${PREFIX}root:${slot}`,
  `${PREFIX}root:${slot}:twin`,
];

export const ROOT_KEYS = SLOTS.flatMap(rootKeys);

export const yearKey = (year: string, sequence: number): string => `${PREFIX}year:${year}:${sequence}`;

/** Where the replace with this sequence number keeps what was under a root key. */
export const asideKey = (rootKey: string, sequence: number): string => `${rootKey}:replaced:${sequence}`;

export const isLedgerKey = (key: string): boolean => key.startsWith(PREFIX);

export async function ledgerKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter(isLedgerKey);
}

/** The sequence number that a key ends in, or 0. */
export const sequenceIn = (key: string): number => Number(/:(\d{1,12})$/.exec(key)?.[1] ?? 0);
