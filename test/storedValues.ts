import { createLocalBilling } from '../dev/billing/localBilling';
import { createMemoryStorage } from '../dev/standIns/memoryStorage';
import { createLedgerStore } from '../src/db/ledgerStore';
import type { Ledger } from '../src/domain/model';

/** What a phone's storage holds after the app has saved this ledger and, for Pro, sold the yearly plan. */
export async function storedValues({ ledger, pro, now }: { ledger?: Ledger; pro: boolean; now: Date }) {
  const storage = createMemoryStorage();
  const store = createLedgerStore(storage);
  await store.load();
  if (ledger) await store.save(ledger);
  if (pro) await createLocalBilling(storage, { now: () => now }).purchase('yearly');
  await store.load();
  return Object.fromEntries(await storage.multiGet(await storage.getAllKeys())) as Record<string, string>;
}
