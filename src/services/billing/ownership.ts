import { millisecondsInMinute } from 'date-fns/constants';

import type { NativeStore, StorePurchase } from '../../../modules/store-billing/types';
import type { Clock } from '../types';
import { type Catalog, fetchOffers } from './catalog';
import type { EntitlementCache, Holding } from './entitlementCache';
import { grantsPro, holdingFrom, longerOf } from './holdings';
import { type ProductId, STORE_UNREACHABLE, type SubscriptionPlan } from './types';

/** How long the store's list may lag behind a purchase that it has just announced. */
const LIST_LAG = millisecondsInMinute;

interface OwnershipDependencies {
  store: NativeStore;
  catalog: Catalog;
  cache: EntitlementCache;
  clock: Pick<Clock, 'now'>;
  isOnline: () => Promise<boolean>;
}

interface Ownership {
  /** Takes in purchases that the store has just announced. */
  receive(purchases: StorePurchase[], chosenPlan?: ProductId): Promise<void>;
  /** Squares the cache with the store's list, and returns the list. Without one it rejects and changes nothing. */
  check(): Promise<StorePurchase[]>;
}

/** Keeps the cache in step with the store: any answer may give Pro, and only a sure one takes it away. */
export function createOwnership({
  store,
  catalog,
  cache,
  clock,
  isOnline,
}: OwnershipDependencies): Ownership {
  const chosenPlans = new Map<string, SubscriptionPlan>();
  const now = (): number => clock.now().getTime();
  const announced = new Map<string, { purchase: StorePurchase; at: number }>();
  let turns = 0;
  let lastAppliedTurn = 0;

  const addUp = (purchases: StorePurchase[], held: Holding, online: boolean): Holding =>
    holdingFrom(purchases, { catalog, held, chosenPlans, isOnline: online, now: now() });

  /** Google Play refunds what is not acknowledged in three days, so each check tries again. */
  async function finish(purchases: StorePurchase[]): Promise<void> {
    const due = purchases.filter(
      ({ state, isFinished }) => !isFinished && (state === 'purchased' || state === 'revoked'),
    );
    await Promise.allSettled(due.map(({ token }) => store.finish(token)));
  }

  /** Whether a list that was given online can be taken as all that the user holds. */
  async function isComplete(purchases: StorePurchase[]): Promise<boolean> {
    const held = await cache.held();
    const found = addUp(purchases, held, true);
    const isLoss =
      held.productId === 'lifetime' ? found.productId !== 'lifetime' : held.isPro && !found.isPro;
    if (!isLoss) return true;
    if (purchases.some(({ state, isCurrent }) => isCurrent && state === 'unverified')) return false;
    // A phone on Wi-Fi that leads nowhere says it is online, so prices are the proof of contact.
    return (await fetchOffers(store, catalog)).offers.length > 0;
  }

  /** Purchases announced a moment ago that the list has yet to show. */
  function missingFrom(listed: StorePurchase[]): StorePurchase[] {
    for (const [token, { at }] of announced) {
      const isListed = listed.some((purchase) => purchase.token === token && purchase.state !== 'pending');
      if (isListed || Math.abs(now() - at) > LIST_LAG) announced.delete(token);
    }
    return [...announced.values()].map(({ purchase }) => purchase);
  }

  return {
    async receive(purchases, chosenPlan) {
      for (const purchase of purchases) {
        announced.set(purchase.token, { purchase, at: now() });
        if (chosenPlan && chosenPlan !== 'lifetime') chosenPlans.set(purchase.token, chosenPlan);
      }
      if (purchases.some((purchase) => grantsPro(purchase, now()))) {
        lastAppliedTurn = ++turns;
        await cache.update((held) => {
          const found = addUp(purchases, held, true);
          return found.isPro && held.productId !== 'lifetime' ? found : held;
        });
      }
      await finish(purchases);
    },

    async check() {
      const wasOnline = await isOnline();
      const turn = ++turns;
      const { status, purchases } = await store.getPurchases();
      if (status !== 'ok') throw new Error(STORE_UNREACHABLE);
      const known = [...purchases, ...missingFrom(purchases)];
      const stayedOnline = wasOnline && (await isOnline());
      const isSure = stayedOnline && (await isComplete(known));
      // A list that was asked for before a purchase, or before a newer list, is out of date.
      if (turn > lastAppliedTurn) {
        lastAppliedTurn = turn;
        await cache.update((held) => {
          const found = addUp(known, held, stayedOnline);
          return isSure ? found : longerOf(found, held);
        });
      }
      await finish(purchases);
      return purchases;
    },
  };
}
