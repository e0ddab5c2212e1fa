import type { Ledger } from '@/domain/model';

import { createQueue } from './queue';
import { draftOf, EMPTY_DRAFT, putAside } from './store/draft';
import { asideKey, ledgerKeys, rootKeys, sequenceIn } from './store/keys';
import { type Survey, survey } from './store/survey';
import { isSound, tidy } from './store/tidy';
import { readValues, removeValues } from './store/values';
import { createWriter } from './store/writer';
import type { KeyValueStorage, LedgerStore, StoredLedger } from './types';

/** Make one store for a storage: it remembers what it last read or wrote. docs/data.md describes the format. */
export function createLedgerStore(phoneStorage: KeyValueStorage): LedgerStore {
  const { storage, commit, retract } = createWriter(phoneStorage);
  const inTurn = createQueue();
  let state: Survey | undefined;
  /** Never used twice, so no write lands on a key that something else refers to. */
  let sequence = 0;
  /** A load said so, and nothing has been read since. */
  let isUnreadable = false;

  /** The caller does not wait for the tidying, and what that leaves undone is done next time. */
  function thenTidy<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = inTurn(job);
    void inTurn(async () => {
      await retract();
      if (state) state = await tidy(storage, state);
    });
    return result;
  }

  async function inspect(): Promise<Survey> {
    state = undefined;
    const keys = await ledgerKeys(storage);
    state = keys.length > 0 ? await survey(storage) : { stored: { status: 'empty' } };
    sequence = Math.max(sequence, state.head?.sequence ?? 0, ...keys.map(sequenceIn));
    isUnreadable = false;
    return state;
  }

  /** A first ledger follows a root that says "no ledger", so years from a save cut short are not taken for damage. */
  async function rooted(found: Survey): Promise<Survey> {
    if (found.stored.status !== 'empty') return found;
    state = await commit(found, EMPTY_DRAFT, ++sequence);
    return state;
  }

  async function load(): Promise<StoredLedger> {
    const found = await inspect().catch(() => undefined);
    isUnreadable = !found;
    return found?.stored ?? { status: 'unreadable' };
  }

  async function save(ledger: Ledger): Promise<void> {
    await retract();
    const over = await rooted(state ?? (await inspect()));
    if (!isSound(over)) throw new Error(`Cannot save over ${over.stored.status} data.`);
    sequence += 1;
    state = await commit(over, draftOf(ledger, over, sequence, over.head?.replaced ?? null), sequence);
  }

  async function replace(ledger: Ledger): Promise<void> {
    await retract();
    const over = await rooted(await inspect());
    sequence += 1;
    const replaced = await putAside(storage, over, sequence);
    state = await commit(over, draftOf(ledger, over, sequence, replaced), sequence);
  }

  async function erase(): Promise<void> {
    await retract();
    const found = await (isUnreadable ? inspect().catch(() => undefined) : inspect());
    // No root can be written to outrank roots that cannot be read, so the keys themselves go.
    if (!found) return removeValues(storage, await ledgerKeys(storage));

    const erased = await commit(found, EMPTY_DRAFT, ++sequence);
    // Here the tidying is the point, so the caller waits for it.
    state = await tidy(storage, erased).catch(() => erased);
  }

  async function loadReplaced(): Promise<Ledger | null> {
    const replaced = (state ?? (await inspect())).head?.replaced;
    if (!replaced) return null;
    const { stored } = await survey(storage, (slot) =>
      rootKeys(slot).map((key) => asideKey(key, replaced.sequence)),
    );
    return stored.status === 'ready' ? stored.ledger : null;
  }

  async function dump(): Promise<string> {
    const values = await readValues(storage, (await ledgerKeys(storage)).sort());
    return JSON.stringify(Object.fromEntries(values), null, 1);
  }

  return {
    load: () => thenTidy(load),
    save: (ledger) => thenTidy(() => save(ledger)),
    replace: (ledger) => thenTidy(() => replace(ledger)),
    erase: () => thenTidy(erase),
    loadReplaced: () => inTurn(loadReplaced).catch(() => null),
    dump: () => inTurn(dump),
  };
}
