import { FORMAT_VERSION } from '../format/version';
import type { KeyValueStorage } from '../types';
import type { Draft } from './draft';
import { otherSlot, rootKeys } from './keys';
import { isFallbackFor } from './root';
import type { Survey } from './survey';
import { removeValues, seal, writeValues } from './values';

interface Writer {
  /** The storage as it really is, without what failed commits left in it. */
  storage: KeyValueStorage;
  /** Writes the draft's years and then its root, which is the moment that it counts as saved. */
  commit(over: Survey, draft: Draft, sequence: number): Promise<Survey>;
  /** Removes what failed commits left. Nothing else may be written until this has succeeded. */
  retract(): Promise<void>;
}

export function createWriter(storage: KeyValueStorage): Writer {
  // iOS keeps a value in memory when writing it fails. It reads back, and any later write can save it.
  let failedKeys: string[] = [];

  async function retract(): Promise<void> {
    await removeValues(storage, failedKeys);
    failedKeys = [];
  }

  async function commit(over: Survey, draft: Draft, sequence: number): Promise<Survey> {
    const slot = over.head ? otherSlot(over.head.slot) : 0;
    const [key, twin] = rootKeys(slot);
    const root = { version: FORMAT_VERSION, sequence, ...draft.contents };
    const text = seal(root);

    try {
      await writeValues(storage, draft.newYears);
      // An illegible root in the other slot would cast doubt on this one.
      if (!over.head && over.stored.status === 'damaged')
        await removeValues(storage, rootKeys(otherSlot(slot)));
    } catch (error) {
      return abandon(draft, [], error);
    }
    await storage.setItem(key, text).catch((error: unknown) => abandon(draft, [key], error));

    const staleTwin = await storage.setItem(twin, text).then(
      () => undefined,
      () => twin,
    );
    const head = { ...root, slot, key, text };
    const fallback = over.head && isFallbackFor(head, over.head) ? over.head : undefined;
    return { stored: draft.stored, head, fallback, staleTwin };
  }

  async function abandon(draft: Draft, touchedRoots: string[], error: unknown): Promise<never> {
    failedKeys = [...touchedRoots, ...draft.newYears.map(([key]) => key)];
    await Promise.allSettled([retract()]);
    throw error;
  }

  const isReal = (key: string): boolean => !failedKeys.includes(key);

  return {
    commit,
    retract,
    storage: {
      getAllKeys: async () => (await storage.getAllKeys()).filter(isReal),
      getItem: async (key) => (isReal(key) ? storage.getItem(key) : null),
      multiGet: (keys) => storage.multiGet(keys.filter(isReal)),
      setItem: (key, value) => storage.setItem(key, value),
      multiSet: (pairs) => storage.multiSet(pairs),
      multiRemove: (keys) => storage.multiRemove(keys),
    },
  };
}
