import type { Instant } from '@/domain/model';

export type SubscriptionPlan = 'yearly' | 'monthly';
export type ProductId = SubscriptionPlan | 'lifetime';

export interface Product {
  id: ProductId;
  /** As the store writes it. */
  price: string;
  /** Such as "7-day free trial"; null when this user is not eligible for one. */
  trialLabel: string | null;
}

export interface Entitlement {
  isPro: boolean;
  /** Google Play does not say which of the two plans a restored subscription is. */
  productId: ProductId | 'subscription' | null;
  /** Not a renewal date to show: on Android it is only how long Play's last answer is trusted. */
  expiresAt: Instant | null;
  checkedAt: Instant;
  /** Set when a lifetime owner still has a subscription that will renew, which only they can cancel. */
  alsoSubscribed?: boolean;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused' | 'unverified';

export type PurchaseResult = Entitlement & { outcome: PurchaseOutcome };

export const STORE_UNREACHABLE = "Can't reach the store, try again";

/** `getProducts`, `purchase` and `restore` reject with STORE_UNREACHABLE and change nothing. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  /** The cached entitlement as it stands now, without asking the store. Never rejects. */
  getEntitlement(): Promise<Entitlement>;
  /** Asks the store without any prompt, and falls back on the cache. Never rejects. */
  refresh(): Promise<Entitlement>;
  /** Calls back whenever the entitlement changes, whatever changed it. */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
  /** The store's page for changing or cancelling a subscription. */
  manageUrl: string;
}
