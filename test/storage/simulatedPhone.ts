import { createLedgerStore } from '../../src/db/ledgerStore';
import type { KeyValueStorage, LedgerStore } from '../../src/db/types';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const ANDROID_VALUE_BYTES = 2_000_000;
export const ANDROID_TOTAL_BYTES = 128 * 1024 * 1024;
const SQLITE_PAGE_BYTES = 4096;
const IOS_INLINE_LENGTH = 1024;

/** What outlasts the app. On iOS a long value is null in the manifest and has a file of its own. */
interface Disk {
  manifest: Map<string, string | null>;
  files: Map<string, string>;
}

/** AsyncStorage 2.2 as its native sources behave, one disk write at a time. */
export class SimulatedPhone {
  /** Asked before each write to the disk, with its number from 0. */
  refusesWrite: (index: number) => boolean = () => false;
  refusesRead: (key: string) => boolean = () => false;
  writes = 0;
  peakBytes = 0;
  readonly storage: KeyValueStorage;
  readonly store: LedgerStore;
  private readonly platform: Platform;
  private readonly disk: Disk;
  private manifest: Disk['manifest'];
  private readonly cache = new Map<string, string>();

  constructor(platform: Platform, disk?: Disk) {
    this.platform = platform;
    this.disk = { manifest: new Map(disk?.manifest), files: new Map(disk?.files) };
    this.manifest = new Map(disk?.manifest);
    this.storage = {
      getAllKeys: async () => [...this.manifest.keys()],
      getItem: async (key) => this.read(key),
      multiGet: async (keys) => keys.map((key) => [key, this.read(key)]),
      setItem: async (key, value) => this.write([[key, value]]),
      multiSet: async (pairs) => this.write(pairs),
      multiRemove: async (keys) => this.write(keys.map((key) => [key, undefined])),
    };
    this.store = createLedgerStore(this.storage);
  }

  /** A new run of the app on a copy of the disk as it is at this instant. */
  relaunched(): SimulatedPhone {
    return new SimulatedPhone(this.platform, this.disk);
  }

  /** The ledger's stored values, once the store has finished tidying. */
  async values(): Promise<Record<string, string>> {
    return JSON.parse(await this.store.dump());
  }

  private read(key: string): string | null {
    const listed = this.manifest.get(key);
    const value = (listed === null ? (this.cache.get(key) ?? this.disk.files.get(key)) : listed) ?? null;
    if (this.refusesRead(key)) throw new Error('Failed to read storage file.');
    if (this.platform === 'android' && Buffer.byteLength(value ?? '') > ANDROID_VALUE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  private write(changes: [string, string | undefined][]): void {
    if (changes.length === 0) throw new Error('Invalid key');
    const succeeded = this.platform === 'ios' ? this.writeEach(changes) : this.writeTogether(changes);
    if (!succeeded) throw new Error('Failed to write value.');
  }

  private onDisk(write: () => void): boolean {
    if (this.refusesWrite(this.writes++)) return false;
    write();
    return true;
  }

  private writeTogether(changes: [string, string | undefined][]): boolean {
    const rows = new Map(this.manifest);
    for (const [key, value] of changes) {
      if (value === undefined) rows.delete(key);
      else rows.set(key, value);
    }
    // Generous: each row takes whole pages, and one more for the table and its index.
    const pages = [...rows.values()].map(
      (value) => 1 + Math.ceil(Buffer.byteLength(value!) / (SQLITE_PAGE_BYTES - 4)),
    );
    const bytes = SQLITE_PAGE_BYTES * pages.reduce((total, count) => total + count, 0);
    this.peakBytes = Math.max(this.peakBytes, bytes);
    return bytes <= ANDROID_TOTAL_BYTES && this.onDisk(() => (this.manifest = this.disk.manifest = rows));
  }

  /** Carries on after a failure, rolls nothing back, and keeps in memory what never reached the disk. */
  private writeEach(changes: [string, string | undefined][]): boolean {
    let succeeded = true;
    let manifestChanged = false;
    for (const [key, value] of changes) {
      const hasFile = this.manifest.get(key) === null;
      if (value !== undefined && value.length > IOS_INLINE_LENGTH) {
        this.cache.set(key, value);
        if (!this.onDisk(() => this.disk.files.set(key, value))) succeeded = false;
        else if (!hasFile) {
          this.manifest.set(key, null);
          manifestChanged = true;
        }
        continue;
      }
      if (hasFile) {
        this.onDisk(() => this.disk.files.delete(key));
        this.cache.delete(key);
      }
      manifestChanged ||= value !== undefined || this.manifest.has(key);
      if (value === undefined) this.manifest.delete(key);
      else this.manifest.set(key, value);
    }
    return (
      (!manifestChanged || this.onDisk(() => (this.disk.manifest = new Map(this.manifest)))) && succeeded
    );
  }
}
