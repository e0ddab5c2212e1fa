import type { Ledger } from '@/domain/model';

import { parseLedger } from '../format/parseLedger';
import { FORMAT_VERSION } from '../format/version';
import type { KeyValueStorage, Salvage, StoredLedger } from '../types';
import { otherSlot, rootKeys, type Slot, SLOTS } from './keys';
import { isFallbackFor, parseRoot, type StoredRoot } from './root';
import { fromTable, isTable } from './table';
import { readValues, unseal } from './values';

/** What a pair of roots leads to. */
export interface Survey {
  stored: StoredLedger;
  /** The newest intact root. */
  head?: StoredRoot;
  fallback?: StoredRoot;
  /** The head's other key, when that does not hold the same text. */
  staleTwin?: string;
}

const NOTHING_LEFT: Salvage = { ledger: null, lostYears: [], mayLackLastChange: false };

/** Writes nothing. Without an intact root the answer is "damaged", so ask only when something is stored. */
export async function survey(
  storage: KeyValueStorage,
  keysOf: (slot: Slot) => string[] = rootKeys,
): Promise<Survey> {
  const texts = await readValues(storage, SLOTS.flatMap(keysOf));
  const [head, ...rest] = SLOTS.flatMap((slot) =>
    keysOf(slot)
      // A twin that is the same text needs no second reading.
      .filter((key, index, [first = key]) => index === 0 || texts.get(key) !== texts.get(first))
      .flatMap((key) => parseRoot(slot, key, texts.get(key)) ?? []),
  ).sort((a, b) => b.sequence - a.sequence);

  if (!head) return { stored: { status: 'damaged', salvage: NOTHING_LEFT } };
  if (head.version > FORMAT_VERSION) return { stored: { status: 'newer' }, head };

  const older = rest.find((root) => root.slot !== head.slot);
  const fallback = older && isFallbackFor(head, older) ? older : undefined;
  const staleTwin = keysOf(head.slot).find((key) => texts.get(key) !== head.text);
  // A root with no legible copy may have been the newer one.
  const mayLackLastChange = !older && keysOf(otherSlot(head.slot)).some((key) => texts.has(key));

  let salvage = { ...(await readLedger(storage, head)), mayLackLastChange };
  if (!mayLackLastChange && salvage.lostYears.length === 0) {
    const { ledger } = salvage;
    if (ledger) return { stored: { status: 'ready', ledger }, head, fallback, staleTwin };
    if (!head.records) return { stored: { status: 'empty' }, head, staleTwin };
  }

  // The earlier ledger is taken whole. Its years under the newer balances would not add up.
  const earlier = fallback && (await readLedger(storage, fallback));
  if (earlier?.ledger && earlier.lostYears.length < salvage.lostYears.length) {
    salvage = { ...earlier, mayLackLastChange: true };
  }
  return { stored: { status: 'damaged', salvage }, head };
}

async function readLedger(storage: KeyValueStorage, root: StoredRoot): Promise<Salvage> {
  if (!root.records) return NOTHING_LEFT;

  // Asking for the root again tells a year that cannot be read from storage that has stopped answering.
  const texts = await readValues(storage, [root.key, ...Object.values(root.years)]);
  const withdrawals: Record<string, unknown> = {};
  const lostYears: number[] = [];
  for (const [year, key] of Object.entries(root.years)) {
    const table = unseal(texts.get(key));
    if (isTable(table)) withdrawals[year] = fromTable(table);
    else lostYears.push(Number(year));
  }

  const ledger = inCurrentFormat({ ...root.records, withdrawals }, root.version);
  return { ledger, lostYears, mayLackLastChange: false };
}

function inCurrentFormat(data: unknown, version: number): Ledger | null {
  // The checksums show that this is what the app wrote, so launch skips checking each record again.
  if (version === FORMAT_VERSION) return data as Ledger;
  try {
    return parseLedger(data, version);
  } catch {
    return null;
  }
}
