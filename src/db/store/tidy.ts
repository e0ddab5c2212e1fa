import type { KeyValueStorage } from '../types';
import { ledgerKeys, rootKeys } from './keys';
import type { StoredRoot } from './root';
import type { Survey } from './survey';
import { removeValues } from './values';

export const isSound = ({ stored }: Survey): boolean =>
  stored.status === 'ready' || stored.status === 'empty';

function keysInUse(root: StoredRoot | undefined): string[] {
  return root ? [...rootKeys(root.slot), ...Object.values(root.years), ...(root.replaced?.keys ?? [])] : [];
}

/** Mends the head's twin and removes stray keys. Damaged or newer data is left exactly as it is. */
export async function tidy(storage: KeyValueStorage, state: Survey): Promise<Survey> {
  const { stored, head, fallback, staleTwin } = state;
  if (!head || !isSound(state)) return state;

  if (staleTwin) await storage.setItem(staleTwin, head.text);
  const inUse = new Set([head, fallback].flatMap(keysInUse));
  const strays = (await ledgerKeys(storage)).filter((key) => !inUse.has(key));
  await removeValues(storage, strays);
  if (head.records) return { stored, head, fallback };

  // The root that says "no ledger" goes last, or what was left would look like damage.
  await removeValues(storage, rootKeys(head.slot));
  return { stored };
}
