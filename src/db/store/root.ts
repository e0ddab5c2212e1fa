import { z } from 'zod/v3';

import { FORMAT_VERSION } from '../format/version';
import type { Slot } from './keys';
import { unseal } from './values';

/** The part of a root that every format version keeps, so that any release can tell which is newest. */
const headerSchema = z.object({ version: z.number().int().positive(), sequence: z.number().int() });

const rootSchema = headerSchema.extend({
  /** The ledger without its withdrawals. Null says that there is no ledger, whatever else is stored. */
  records: z.record(z.unknown()).nullable(),
  /** The key of each year's withdrawals. */
  years: z.record(z.string()),
  /** The last replace, and every key that it put aside. */
  replaced: z.object({ sequence: z.number().int(), keys: z.array(z.string()) }).nullable(),
});

type Root = z.infer<typeof rootSchema>;
export type RootContents = Omit<Root, 'version' | 'sequence'>;

export interface StoredRoot extends Root {
  slot: Slot;
  key: string;
  text: string;
}

export const NO_LEDGER: RootContents = { records: null, years: {}, replaced: null };

export function parseRoot(slot: Slot, key: string, text = ''): StoredRoot | undefined {
  const data = unseal(text);
  const header = headerSchema.safeParse(data).data;
  if (!header) return undefined;
  const root =
    header.version > FORMAT_VERSION ? { ...header, ...NO_LEDGER } : rootSchema.safeParse(data).data;
  return root && { ...root, slot, key, text };
}

/** An edit can move a withdrawal between two years. Spare copies of every year would not fit on Android. */
const MAX_SPARE_YEARS = 2;

/** Whether `older` is worth keeping to fall back on: the same ledger, one ordinary change earlier. */
export function isFallbackFor(head: StoredRoot, older: StoredRoot): boolean {
  const spareYears = Object.entries(older.years).filter(([year, key]) => head.years[year] !== key);
  return (
    head.records !== null &&
    older.records !== null &&
    older.replaced?.sequence === head.replaced?.sequence &&
    spareYears.length <= MAX_SPARE_YEARS
  );
}
