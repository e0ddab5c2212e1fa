import type { KeyValueStorage } from '@/db/types';

import type { NativeStore } from '../../../modules/store-billing/types';
import type { Clock } from '../types';
import { CATALOGS, chooseOffer, fetchOffers, type StorePlatform, toProducts } from './catalog';
import { createEntitlementCache } from './entitlementCache';
import { outcomeOf } from './holdings';
import { createOwnership } from './ownership';
import {
  type Billing,
  type Entitlement,
  type ProductId,
  type PurchaseOutcome,
  type PurchaseResult,
  STORE_UNREACHABLE,
} from './types';

interface StoreBillingDependencies {
  /** Null where the native module is missing. */
  store: NativeStore | null;
  platform: StorePlatform;
  storage: KeyValueStorage;
  clock: Pick<Clock, 'now'>;
  isOnline: () => Promise<boolean>;
}

const unreachable = (cause?: unknown): Promise<never> =>
  Promise.reject(new Error(STORE_UNREACHABLE, { cause }));

export function createStoreBilling({
  store,
  platform,
  storage,
  clock,
  isOnline,
}: StoreBillingDependencies): Billing {
  const catalog = CATALOGS[platform];
  const cache = createEntitlementCache(storage, clock);
  const withoutStore: Billing = {
    getProducts: () => unreachable(),
    purchase: () => unreachable(),
    restore: () => unreachable(),
    getEntitlement: cache.read,
    refresh: cache.read,
    onChange: cache.onChange,
    manageUrl: catalog.manageUrl,
  };
  if (!store) return withoutStore;

  const ownership = createOwnership({ store, catalog, cache, clock, isOnline });
  const refresh = (): Promise<Entitlement> => ownership.check().then(cache.read, cache.read);
  let openPurchase: Promise<PurchaseResult> | null = null;

  /** Offline, a store may serve old prices or pass its own failure off as a cancel, so it is not asked. */
  const whenOnline = <T>(ask: () => Promise<T>): Promise<T> =>
    isOnline()
      .then((online) => (online ? ask() : unreachable()))
      .catch(unreachable);

  const buy = async (productId: ProductId): Promise<PurchaseOutcome> => {
    const listed = await fetchOffers(store, catalog);
    if (listed.status === 'refused') return 'refused';
    const offer = chooseOffer(listed.offers, catalog.listings[productId]);
    if (!offer) return unreachable();

    const answer = await store.purchase(offer.productId, offer.basePlanId ?? null, offer.offerId ?? null);
    if (answer.status === 'unreachable') return unreachable();
    if (answer.status !== 'ok' && answer.status !== 'alreadyOwned') return answer.status;

    await ownership.receive(answer.purchases, productId);
    const outcome = outcomeOf(answer.purchases, clock.now().getTime());
    // The store raised no objection but handed over nothing in force, so its list has the last word.
    if (outcome === 'refused') {
      const owned = (await ownership.check()).filter((purchase) => purchase.productId === offer.productId);
      return outcomeOf(owned, clock.now().getTime());
    }
    // Only the full list shows a subscription that goes on renewing beside the lifetime purchase.
    if (outcome === 'purchased' && (await cache.read()).productId === 'lifetime') await refresh();
    return outcome;
  };

  store.addListener('onPurchasesChanged', ({ purchases }) => void ownership.receive(purchases).then(refresh));

  return {
    ...withoutStore,
    refresh,

    getProducts: () =>
      whenOnline(async () => {
        const products = toProducts((await fetchOffers(store, catalog)).offers, catalog);
        return products.length > 0 ? products : unreachable();
      }),

    // A second tap joins the purchase that is under way.
    purchase: (productId) =>
      (openPurchase ??= whenOnline(() => buy(productId))
        .then(async (outcome) => ({ ...(await cache.read()), outcome }))
        .finally(() => (openPurchase = null))),

    restore: () =>
      whenOnline(async () => {
        const status = await store.sync();
        if (status === 'cancelled') return cache.read();
        return status === 'ok' ? ownership.check().then(cache.read) : unreachable();
      }),
  };
}
