import type { Entitlement, Product, ProductId } from '@/services/billing/types';

export const PLANS: Record<ProductId, { title: string; period: string; detail: string }> = {
  yearly: { title: 'Yearly', period: 'a year', detail: 'Cancel at any time' },
  monthly: { title: 'Monthly', period: 'a month', detail: 'Cancel at any time' },
  lifetime: { title: 'Lifetime', period: 'once', detail: 'Yours to keep' },
};

export function priceWithPeriod({ id, price }: Product): string {
  return `${price} ${PLANS[id].period}`;
}

export function isSubscribed({ isPro, productId, alsoSubscribed }: Entitlement): boolean {
  return isPro && (productId !== 'lifetime' || alsoSubscribed === true);
}

/** What Buy commits the user to. Both stores require it beside the button. */
export function paymentTerms(product: Product, held: Entitlement): string {
  const price = priceWithPeriod(product);
  if (product.id === 'lifetime') {
    return isSubscribed(held)
      ? `Pay ${price}. Your subscription still renews until you cancel it in the store.`
      : `Pay ${price}. Nothing renews.`;
  }
  return product.trialLabel
    ? `${price} after a ${product.trialLabel}. Renews automatically until you cancel in the store.`
    : `${price}. Renews automatically until you cancel in the store.`;
}
