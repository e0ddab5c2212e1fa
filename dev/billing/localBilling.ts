import type { KeyValueStorage } from '@/db/types';
import { CATALOGS } from '@/services/billing/catalog';
import { createEntitlementCache } from '@/services/billing/entitlementCache';
import { type Billing, type Entitlement, STORE_UNREACHABLE } from '@/services/billing/types';
import type { Clock } from '@/services/types';

import { createSwitchboard } from '../standIns/switchboard';
import {
  type BillingSwitches,
  holdingAt,
  NEW_CUSTOMER,
  productsFor,
  sell,
  type StoreRecord,
} from './localStore';

const STORE_KEY = 'dev:store';

interface LocalBilling extends Billing {
  switches: {
    /** The same object until a switch is set. */
    get(): BillingSwitches;
    set(changes: Partial<BillingSwitches>): Promise<void>;
    subscribe(listener: () => void): () => void;
  };
}

/** Billing against a pretend store, whose record and switches last across launches. */
export function createLocalBilling(storage: KeyValueStorage, clock: Pick<Clock, 'now'>): LocalBilling {
  const cache = createEntitlementCache(storage, clock);
  const record = createSwitchboard(NEW_CUSTOMER);
  const switches = (): BillingSwitches => record.get().switches;

  // A real store works whatever the state of the phone's storage, so this one carries on in memory.
  const ignore = (): void => undefined;
  const loaded = storage
    .getItem(STORE_KEY)
    .then((text) => record.set(JSON.parse(text ?? '{}')))
    .catch(ignore);

  function keep(next: StoreRecord): Promise<void> {
    record.set(next);
    return storage.setItem(STORE_KEY, JSON.stringify(next)).catch(ignore);
  }

  async function connect(): Promise<void> {
    await loaded;
    if (switches().offline) throw new Error(STORE_UNREACHABLE);
  }

  const tellApp = (): Promise<Entitlement> => cache.update(() => holdingAt(clock.now(), record.get()));

  return {
    getProducts: () => connect().then(() => productsFor(record.get())),
    restore: () => connect().then(tellApp),
    refresh: () => connect().then(tellApp, cache.read),
    getEntitlement: cache.read,
    onChange: cache.onChange,
    manageUrl: CATALOGS.ios.manageUrl,

    async purchase(productId) {
      await connect();
      if (switches().refusing) return { ...(await cache.read()), outcome: 'refused' };
      if (switches().pending) {
        await keep({ ...record.get(), awaitingApproval: productId });
        return { ...(await cache.read()), outcome: 'pending' };
      }
      await keep(sell(record.get(), productId, clock.now()));
      return { ...(await tellApp()), outcome: 'purchased' };
    },

    switches: {
      get: switches,
      async set(changes) {
        await loaded;
        const next = { ...record.get(), switches: { ...switches(), ...changes } };
        const approved = next.switches.pending ? null : next.awaitingApproval;
        await keep(approved ? sell(next, approved, clock.now()) : next);
        if (changes.expired || !switches().offline) await tellApp();
      },
      subscribe: record.subscribe,
    },
  };
}
