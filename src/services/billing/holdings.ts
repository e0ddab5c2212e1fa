import { millisecondsInDay } from 'date-fns/constants';

import type { StorePurchase } from '../../../modules/store-billing/types';
import { type Catalog, PRODUCT_IDS } from './catalog';
import { type Holding, NOTHING_HELD } from './entitlementCache';
import type { ProductId, PurchaseOutcome } from './types';

/** Google Play gives no expiry date, so each answer given online is trusted for the shortest plan's length. */
const PLAY_LEASE = 31 * millisecondsInDay;

interface Reading {
  catalog: Catalog;
  held: Holding;
  /** The plans that were chosen on the paywall, by purchase token. */
  chosenPlans: ReadonlyMap<string, ProductId>;
  isOnline: boolean;
  now: number;
}

const paidUntil = ({ expiresAt, graceEndsAt = 0 }: StorePurchase): number =>
  Math.max(expiresAt ?? Infinity, graceEndsAt);

/** The App Store also hands over old transactions, which need finishing and grant nothing. */
export function grantsPro(purchase: StorePurchase, now: number): boolean {
  return purchase.state === 'purchased' && (purchase.isCurrent || paidUntil(purchase) > now);
}

export function outcomeOf(purchases: StorePurchase[], now: number): PurchaseOutcome {
  if (purchases.some((purchase) => grantsPro(purchase, now))) return 'purchased';
  if (purchases.some(({ state }) => state === 'pending')) return 'pending';
  return purchases.some(({ state }) => state === 'unverified') ? 'unverified' : 'refused';
}

function expiryOf(purchase: StorePurchase, { held, isOnline, now }: Reading): number {
  // A subscription that is still listed after its date is in a grace period, even if that has no known end.
  if (purchase.expiresAt !== undefined) return Math.max(paidUntil(purchase), isOnline ? now : 0);
  const lease = held.token === purchase.token ? held.expiresAt : null;
  return lease && !isOnline ? Date.parse(lease) : now + PLAY_LEASE;
}

function toHolding(purchase: StorePurchase, reading: Reading): Holding {
  const { catalog, chosenPlans, held } = reading;
  const { token } = purchase;
  const [plan, otherPlan] = PRODUCT_IDS.filter((id) => catalog.listings[id].productId === purchase.productId);
  if (!plan) return NOTHING_HELD;
  if (plan === 'lifetime') return { isPro: true, productId: plan, expiresAt: null };
  const remembered = chosenPlans.get(token) ?? (held.token === token ? held.productId : 'subscription');
  const expiresAt = new Date(expiryOf(purchase, reading)).toISOString();
  return { isPro: true, productId: otherPlan ? remembered : plan, expiresAt, token };
}

function endOf({ isPro, productId, expiresAt }: Holding): number {
  if (!isPro) return 0;
  return productId === 'lifetime' ? Infinity : new Date(expiresAt ?? 0).getTime();
}

/** The holding that lasts longer, or the newer one if they end together. */
export function longerOf(older: Holding, newer: Holding): Holding {
  return newer.isPro && endOf(newer) >= endOf(older) ? newer : older;
}

/** What these purchases add up to. Lifetime wins over any subscription. */
export function holdingFrom(purchases: StorePurchase[], reading: Reading): Holding {
  const longestOf = (some: StorePurchase[]): Holding =>
    some.map((purchase) => toHolding(purchase, reading)).reduce(longerOf, NOTHING_HELD);
  const granting = purchases.filter((purchase) => grantsPro(purchase, reading.now));
  const renewing = granting.filter(
    ({ productId, willRenew = true }) =>
      willRenew && productId !== reading.catalog.listings.lifetime.productId,
  );
  const holding = longestOf(granting);
  const alsoSubscribed = holding.productId === 'lifetime' && longestOf(renewing).isPro;
  return alsoSubscribed ? { ...holding, alsoSubscribed } : holding;
}
