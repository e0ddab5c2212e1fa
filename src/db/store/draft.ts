import type { Ledger } from '@/domain/model';

import { FORMAT_VERSION } from '../format/version';
import type { KeyValueStorage, StoredLedger } from '../types';
import { asideKey, ledgerKeys, ROOT_KEYS, rootKeys, yearKey } from './keys';
import { NO_LEDGER, type RootContents } from './root';
import type { Survey } from './survey';
import { toTable } from './table';
import { readValues, seal, writeValues } from './values';

/** What a commit will write. */
export interface Draft {
  stored: StoredLedger;
  contents: RootContents;
  newYears: [string, string][];
}

export const EMPTY_DRAFT: Draft = { stored: { status: 'empty' }, contents: NO_LEDGER, newYears: [] };

/** A year whose array is the stored ledger's own keeps its key; the others get new ones. */
export function draftOf(
  ledger: Ledger,
  { stored, head }: Survey,
  sequence: number,
  replaced: RootContents['replaced'],
): Draft {
  const { withdrawals, ...records } = ledger;
  const written =
    stored.status === 'ready' && head?.version === FORMAT_VERSION ? stored.ledger.withdrawals : {};
  const years: RootContents['years'] = {};
  const newYears: Draft['newYears'] = [];

  for (const [year, entries] of Object.entries(withdrawals)) {
    const keptKey = entries === written[Number(year)] ? head?.years[year] : undefined;
    const key = keptKey ?? yearKey(year, sequence);
    years[year] = key;
    if (!keptKey) newYears.push([key, seal(toTable(entries))]);
  }
  return { stored: { status: 'ready', ledger }, contents: { records, years, replaced }, newYears };
}

/** Copies the roots out of a replace's way and lists all that must be kept with them. */
export async function putAside(
  storage: KeyValueStorage,
  { stored, head }: Survey,
  sequence: number,
): Promise<RootContents['replaced']> {
  if (stored.status === 'empty') return null;

  // Nobody can tell which parts of damaged or newer data matter, so all of it stays.
  const whole = stored.status === 'ready' ? head : undefined;
  const roots = whole
    ? rootKeys(whole.slot).map((key) => [key, whole.text] as const)
    : [...(await readValues(storage, ROOT_KEYS))];
  const others = whole
    ? Object.values(whole.years)
    : (await ledgerKeys(storage)).filter((key) => !ROOT_KEYS.includes(key));

  const copies = roots.map(([key, text]): [string, string] => [asideKey(key, sequence), text]);
  await writeValues(storage, copies);
  return { sequence, keys: [...copies.map(([key]) => key), ...others] };
}
