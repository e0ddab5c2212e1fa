import { addYears } from 'date-fns/addYears';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInYears } from 'date-fns/differenceInYears';

import type { StorePurchase } from '../../../modules/store-billing/types';
import { type Catalog, PRODUCT_IDS } from './catalog';
import { type Holding, NOTHING_HELD } from './entitlementCache';
import type { PurchaseOutcome, SubscriptionPlan } from './types';

const LONGEST_MONTH = 31 * millisecondsInDay;

interface Reading {
  catalog: Catalog;
  held: Holding;
  /** The plans that were chosen on the paywall, by purchase token. */
  chosenPlans: ReadonlyMap<string, SubscriptionPlan>;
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

/** Google Play gives no expiry date. Its word holds for a month, or until a yearly plan is due to renew. */
function leaseEnd(
  { purchasedAt, willRenew }: StorePurchase,
  plan: Holding['productId'],
  now: number,
): number {
  const anniversary = addYears(purchasedAt, differenceInYears(now, purchasedAt) + 1).getTime();
  return Math.max(now + LONGEST_MONTH, plan === 'yearly' && willRenew ? anniversary : 0);
}

function expiryOf(
  purchase: StorePurchase,
  plan: Holding['productId'],
  { held, isOnline, now }: Reading,
): number {
  // A subscription that is still listed after its date is in a grace period, even if that has no known end.
  if (purchase.expiresAt !== undefined) return Math.max(paidUntil(purchase), isOnline ? now : 0);
  // Offline, Play repeats its last answer, which must not lengthen the lease.
  const lease = held.token === purchase.token ? held.expiresAt : null;
  return lease && !isOnline ? Date.parse(lease) : leaseEnd(purchase, plan, now);
}

function planOf(
  { productId, token }: StorePurchase,
  { catalog, chosenPlans, held }: Reading,
): Holding['productId'] {
  const plans = PRODUCT_IDS.filter((id) => catalog.listings[id].productId === productId);
  if (plans.length <= 1) return plans[0] ?? null;
  return chosenPlans.get(token) ?? (held.token === token ? held.productId : 'subscription');
}

function toHolding(purchase: StorePurchase, reading: Reading): Holding {
  const productId = planOf(purchase, reading);
  if (!productId) return NOTHING_HELD;
  if (productId === 'lifetime') return { isPro: true, productId, expiresAt: null };
  const expiresAt = new Date(expiryOf(purchase, productId, reading)).toISOString();
  return { isPro: true, productId, expiresAt, token: purchase.token };
}

function endOf({ isPro, productId, expiresAt }: Holding): number {
  if (!isPro) return 0;
  return productId === 'lifetime' ? Infinity : new Date(expiresAt ?? 0).getTime();
}

/** The holding that lasts longer, or the second if they end together. */
export function longerOf(first: Holding, second: Holding): Holding {
  return endOf(second) >= endOf(first) ? second : first;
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
