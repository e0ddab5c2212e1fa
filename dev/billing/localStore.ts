import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import { type Holding, NOTHING_HELD } from '@/services/billing/entitlementCache';
import type { Product, ProductId, SubscriptionPlan } from '@/services/billing/types';

export interface BillingSwitches {
  offline: boolean;
  refusing: boolean;
  pending: boolean;
  expired: boolean;
}

/** All that the pretend store knows of its one customer. */
export interface StoreRecord {
  switches: BillingSwitches;
  ownsLifetime: boolean;
  subscription: { plan: SubscriptionPlan; firstRenewal: string } | null;
  hasSubscribed: boolean;
  awaitingApproval: ProductId | null;
}

export const NEW_CUSTOMER: StoreRecord = {
  switches: { offline: false, refusing: false, pending: false, expired: false },
  ownsLifetime: false,
  subscription: null,
  hasSubscribed: false,
  awaitingApproval: null,
};

const TRIAL_DAYS = 7;
const MONTHS_IN = { yearly: 12, monthly: 1 };

export function productsFor({ hasSubscribed }: StoreRecord): Product[] {
  return [
    { id: 'yearly', price: '$19.99', trialLabel: hasSubscribed ? null : `${TRIAL_DAYS}-day free trial` },
    { id: 'monthly', price: '$2.99', trialLabel: null },
    { id: 'lifetime', price: '$49.99', trialLabel: null },
  ];
}

export function sell(record: StoreRecord, plan: ProductId, now: Date): StoreRecord {
  const kept: StoreRecord = {
    ...(record.switches.expired ? NEW_CUSTOMER : record),
    switches: { ...record.switches, expired: false },
    hasSubscribed: record.hasSubscribed,
    awaitingApproval: null,
  };
  if (plan === 'lifetime') return { ...kept, ownsLifetime: true };
  const isTrial = plan === 'yearly' && !record.hasSubscribed;
  const firstRenewal = (isTrial ? addDays(now, TRIAL_DAYS) : addMonths(now, MONTHS_IN[plan])).toISOString();
  return { ...kept, subscription: { plan, firstRenewal }, hasSubscribed: true };
}

export function holdingAt(now: Date, { switches, ownsLifetime, subscription }: StoreRecord): Holding {
  if (switches.expired) return NOTHING_HELD;
  if (ownsLifetime) {
    return {
      isPro: true,
      productId: 'lifetime',
      expiresAt: null,
      ...(subscription && { alsoSubscribed: true }),
    };
  }
  if (!subscription) return NOTHING_HELD;
  let renewal = new Date(subscription.firstRenewal);
  while (renewal <= now) renewal = addMonths(renewal, MONTHS_IN[subscription.plan]);
  return { isPro: true, productId: subscription.plan, expiresAt: renewal.toISOString() };
}
