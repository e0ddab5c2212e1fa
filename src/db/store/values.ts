import { buf as crc32 } from 'crc-32';

import { Refusal } from '@/domain/change';

import type { KeyValueStorage } from '../types';

/** Android writes a larger value without complaint, and then can never read it. */
const MAX_VALUE_BYTES = 2_000_000;

const bytesOf = (text: string): Uint8Array => new TextEncoder().encode(text);

function openingFor(bytes: Uint8Array): string {
  return `{"crc32":"${(crc32(bytes) >>> 0).toString(16).padStart(8, '0')}","data":`;
}

const OPENING_LENGTH = '{"crc32":"00000000","data":'.length;

/** JSON that carries its own checksum. Every format version keeps this wrapper. */
export function seal(data: unknown): string {
  const json = JSON.stringify(data);
  const bytes = bytesOf(json);
  if (bytes.length > MAX_VALUE_BYTES) throw new Refusal('These records are more than Evendraw can store.');
  return `${openingFor(bytes)}${json}}`;
}

/** Undefined unless the text is exactly what `seal` made. */
export function unseal(text: string | undefined): unknown {
  if (!text?.endsWith('}')) return undefined;
  const json = text.slice(OPENING_LENGTH, -1);
  return json !== '' && text.startsWith(openingFor(bytesOf(json))) ? JSON.parse(json) : undefined;
}

/** The values that exist. One that cannot be read is an empty text; this rejects only if none can. */
export async function readValues(storage: KeyValueStorage, keys: string[]): Promise<Map<string, string>> {
  if (keys.length === 0) return new Map();
  const pairs = await storage.multiGet(keys).catch(async (error: unknown) => {
    // One bad file fails the whole batch, and must not take the intact values with it.
    const reads = await Promise.allSettled(keys.map((key) => storage.getItem(key)));
    if (!reads.some((read) => read.status === 'fulfilled' && read.value !== null)) throw error;
    return keys.map((key, index) => {
      const read = reads[index];
      return [key, read?.status === 'fulfilled' ? read.value : ''] as const;
    });
  });
  return new Map(pairs.flatMap(([key, value]) => (value === null ? [] : [[key, value]])));
}

/** AsyncStorage rejects an empty batch. */
export async function writeValues(storage: KeyValueStorage, pairs: [string, string][]): Promise<void> {
  if (pairs.length > 0) await storage.multiSet(pairs);
}

export async function removeValues(storage: KeyValueStorage, keys: string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys);
}
