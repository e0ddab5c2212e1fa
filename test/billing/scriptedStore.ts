import { createStoreBilling } from '@/services/billing/storeBilling';

import { createPhone, DAY } from './phone';

export const PLATFORMS = ['ios', 'android'];

const PRO = 'app.evendraw.pro';
export const paid = (price) => ({ price, isFree: false });
export const free = (period) => ({ price: 'Free', isFree: true, period });
export const playOffer = (basePlanId, offerId, ...phases) => ({
  productId: PRO,
  basePlanId,
  offerId,
  phases,
  isEligible: true,
});

const LIFETIME = { productId: `${PRO}.lifetime`, phases: [paid('$49.99')], isEligible: false };
const OFFERS = {
  ios: [
    LIFETIME,
    { productId: `${PRO}.monthly`, phases: [paid('$2.99')], isEligible: false },
    { productId: `${PRO}.yearly`, phases: [free('P1W'), paid('$19.99')], isEligible: true },
  ],
  android: [
    playOffer('monthly', null, paid('$2.99')),
    playOffer('yearly', null, paid('$19.99')),
    playOffer('yearly', 'trial', free('P7D'), paid('$19.99')),
    LIFETIME,
  ],
};

/** Stands in for the native module. It sells whatever is asked for until a test scripts another answer. */
export function createScriptedStore(platform, clock) {
  let listener;
  let sales = 0;

  const store = {
    offers: OFFERS[platform],
    owned: [],

    /** A purchase made now, in the shape that this platform's native code gives it. */
    sale(plan, changes = {}) {
      const purchasedAt = clock.now().getTime();
      const term =
        platform === 'ios'
          ? { expiresAt: purchasedAt + (plan === 'yearly' ? 365 : 31) * DAY }
          : { productId: PRO };
      return {
        productId: `${PRO}.${plan}`,
        token: `token-${++sales}`,
        state: 'purchased',
        isCurrent: true,
        isFinished: false,
        purchasedAt,
        ...(plan !== 'lifetime' && { ...term, willRenew: true }),
        ...changes,
      };
    },
    /** The App Store marks as current only what comes from its list. */
    handOver: (purchase) => [{ ...purchase, isCurrent: platform === 'android' }],
    announce: (purchase) => listener({ purchases: store.handOver(purchase) }),

    getOffers: jest.fn(async (subscriptionIds, oneTimeIds) => ({
      status: 'ok',
      offers: store.offers.filter(({ productId }) => [...subscriptionIds, ...oneTimeIds].includes(productId)),
    })),
    purchase: jest.fn(async (productId, basePlanId) => {
      const sold = store.sale(basePlanId ?? productId.split('.').at(-1));
      store.owned = [...store.owned.filter((held) => !(held.willRenew && sold.willRenew)), sold];
      return { status: 'ok', purchases: store.handOver(sold) };
    }),
    getPurchases: jest.fn(async () => ({ status: 'ok', purchases: store.owned })),
    sync: jest.fn(async () => 'ok'),
    finish: jest.fn(async (token) => {
      store.owned = store.owned.map((held) => (held.token === token ? { ...held, isFinished: true } : held));
      return 'ok';
    }),
    addListener(event, added) {
      if (event === 'onPurchasesChanged') listener = added;
      return { remove: () => (listener = undefined) };
    },
  };
  return store;
}

/** Holds the call's next answer back until the returned function gives it. */
export function holdAnswer(call) {
  let give;
  call.mockReturnValueOnce(new Promise((resolve) => (give = resolve)));
  return give;
}

export function setUpStoreBilling(platform) {
  const phone = createPhone();
  const store = createScriptedStore(platform, phone.clock);
  const isOnline = jest.fn(async () => true);
  const launch = () => createStoreBilling({ ...phone, store, platform, isOnline });
  const goOffline = () => void isOnline.mockResolvedValue(false);
  return { ...phone, store, isOnline, goOffline, launch, billing: launch() };
}
