import type { NativeStore, StoreOffer } from '../../../modules/store-billing/types';
import type { Product, ProductId } from './types';

export type StorePlatform = 'ios' | 'android';

interface Listing {
  productId: string;
  basePlanId?: string;
}

/** How one store lists Evendraw Pro. */
export interface Catalog {
  listings: Record<ProductId, Listing>;
  manageUrl: string;
}

export const PRODUCT_IDS: ProductId[] = ['yearly', 'monthly', 'lifetime'];

export const CATALOGS: Record<StorePlatform, Catalog> = {
  ios: {
    listings: {
      yearly: { productId: 'app.evendraw.pro.yearly' },
      monthly: { productId: 'app.evendraw.pro.monthly' },
      lifetime: { productId: 'app.evendraw.pro.lifetime' },
    },
    manageUrl: 'https://apps.apple.com/account/subscriptions',
  },
  // As base plans of one subscription, each plan replaces the other. Two subscriptions would both be billed.
  android: {
    listings: {
      yearly: { productId: 'app.evendraw.pro', basePlanId: 'yearly' },
      monthly: { productId: 'app.evendraw.pro', basePlanId: 'monthly' },
      lifetime: { productId: 'app.evendraw.pro.lifetime' },
    },
    manageUrl:
      'https://play.google.com/store/account/subscriptions?sku=app.evendraw.pro&package=app.evendraw',
  },
};

export function fetchOffers(store: NativeStore, { listings }: Catalog): ReturnType<NativeStore['getOffers']> {
  const subscriptionIds = new Set([listings.yearly.productId, listings.monthly.productId]);
  return store.getOffers([...subscriptionIds], [listings.lifetime.productId]);
}

function trialLabel({ phases, isEligible }: StoreOffer): string | null {
  const period = isEligible && phases.length === 2 && phases[0]?.isFree && phases[0].period;
  if (!period) return null;
  const count = (unit: string): number => Number(new RegExp(`(\\d+)${unit}`).exec(period)?.[1] ?? 0);
  const months = count('Y') * 12 + count('M');
  return months > 0 ? `${months}-month free trial` : `${count('W') * 7 + count('D')}-day free trial`;
}

/** A free trial if the user may have one, or else the plain price: the paywall explains no other offer. */
export function chooseOffer(
  offers: StoreOffer[],
  { productId, basePlanId }: Listing,
): StoreOffer | undefined {
  const forPlan = offers.filter(
    (offer) => offer.productId === productId && (offer.basePlanId ?? undefined) === basePlanId,
  );
  return forPlan.find(trialLabel) ?? forPlan.find((offer) => !offer.offerId);
}

export function toProducts(offers: StoreOffer[], { listings }: Catalog): Product[] {
  return PRODUCT_IDS.flatMap((id) => {
    const offer = chooseOffer(offers, listings[id]);
    const standing = offer?.phases.at(-1);
    return offer && standing ? [{ id, price: standing.price, trialLabel: trialLabel(offer) }] : [];
  });
}
