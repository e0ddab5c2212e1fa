import type { Ledger } from '@/domain/model';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** What can be saved from damaged storage. */
export interface Salvage {
  /** All that is intact; null when too little is left to open. */
  ledger: Ledger | null;
  /** Years whose withdrawals could not be read in full. */
  lostYears: number[];
  /** The most recent change may be missing. */
  mayLackLastChange: boolean;
}

export type StoredLedger =
  | { status: 'empty' }
  | { status: 'ready'; ledger: Ledger }
  | { status: 'damaged'; salvage: Salvage }
  /** Written by a later version of the app. */
  | { status: 'newer' }
  /** The phone's storage did not answer. Trying again may work. */
  | { status: 'unreadable' };

/** Each write happens whole or not at all, and rejects if it did not happen. */
export interface LedgerStore {
  /** Never rejects. */
  load(): Promise<StoredLedger>;
  /** Allowed only over an empty or ready store. */
  save(ledger: Ledger): Promise<void>;
  /** Puts this ledger in place of whatever is stored, which is kept until the next replace or erase. */
  replace(ledger: Ledger): Promise<void>;
  /** What the last replace put aside, if it can be read. */
  loadReplaced(): Promise<Ledger | null>;
  /** Removes the ledger and every earlier copy. The entitlement stays. */
  erase(): Promise<void>;
  /** Every stored value of the ledger exactly as it is, for sharing damaged data. */
  dump(): Promise<string>;
}
