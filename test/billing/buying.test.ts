import { createStoreBilling } from '@/services/billing/storeBilling';

import { DAY, FREE, START, UNREACHABLE } from './phone';
import { free, paid, PLATFORMS, playOffer, setUpStoreBilling } from './scriptedStore';

describe.each(PLATFORMS)('buying on %s', (platform) => {
  test('a cancel changes nothing', async () => {
    const { billing, store, storage } = setUpStoreBilling(platform);
    store.purchase.mockResolvedValue({ status: 'cancelled', purchases: [] });
    expect(await billing.purchase('yearly')).toMatchObject({ ...FREE, outcome: 'cancelled' });
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('offline, the payment sheet is never opened', async () => {
    const { billing, store, goOffline } = setUpStoreBilling(platform);
    goOffline();
    await expect(billing.purchase('yearly')).rejects.toThrow(UNREACHABLE);
    expect(store.purchase).not.toHaveBeenCalled();
  });

  test('every failure reads as an unreachable store, and the next try works', async () => {
    const { billing, store } = setUpStoreBilling(platform);
    store.getOffers.mockResolvedValueOnce({ status: 'unreachable', offers: [] });
    await expect(billing.purchase('yearly')).rejects.toThrow(UNREACHABLE);
    store.purchase.mockResolvedValueOnce({ status: 'unreachable', purchases: [] });
    await expect(billing.purchase('yearly')).rejects.toThrow(UNREACHABLE);
    store.purchase.mockRejectedValueOnce(new Error('The current activity is no longer available'));
    await expect(billing.purchase('yearly')).rejects.toThrow(UNREACHABLE);
    expect(await billing.purchase('yearly')).toMatchObject({ outcome: 'purchased' });
  });

  test('a phone that may not buy is refused', async () => {
    const { billing, store } = setUpStoreBilling(platform);
    store.getOffers.mockResolvedValue({ status: 'refused', offers: [] });
    expect(await billing.purchase('yearly')).toMatchObject({ ...FREE, outcome: 'refused' });
  });

  test('only the plans that the store knows are listed', async () => {
    const { billing, store } = setUpStoreBilling(platform);
    store.offers = store.offers.filter(({ productId }) => productId.endsWith('lifetime'));
    expect(await billing.getProducts()).toMatchObject([{ id: 'lifetime' }]);
    store.offers = [];
    await expect(billing.getProducts()).rejects.toThrow(UNREACHABLE);
  });

  test('a double tap opens one payment sheet', async () => {
    const { billing, store } = setUpStoreBilling(platform);
    const results = await Promise.all([billing.purchase('yearly'), billing.purchase('yearly')]);
    expect(results).toMatchObject([{ outcome: 'purchased' }, { outcome: 'purchased' }]);
    expect(store.purchase).toHaveBeenCalledTimes(1);
  });

  test('a purchase is finished after it is saved, and again until the store agrees', async () => {
    const { billing, store, storage } = setUpStoreBilling(platform);
    let savedByThen;
    store.finish.mockImplementationOnce(async () => {
      savedByThen = await storage.getItem('evendraw:entitlement');
      throw new Error('Disconnected');
    });
    store.finish.mockResolvedValueOnce('unreachable');
    expect(await billing.purchase('lifetime')).toMatchObject({ isPro: true, outcome: 'purchased' });
    expect(JSON.parse(savedByThen)).toMatchObject({ productId: 'lifetime' });
    for (let times = 0; times < 4; times++) await billing.refresh();
    expect(store.finish.mock.calls).toEqual([['token-1'], ['token-1'], ['token-1']]);
  });

  test.each([
    ['lifetime', 'purchased', 'purchased'],
    ['lifetime', 'pending', 'pending'],
    ['monthly', 'purchased', 'refused'],
  ])('"already owned" for lifetime, with %s listed as %s, is %s', async (plan, state, outcome) => {
    const { billing, store } = setUpStoreBilling(platform);
    store.owned = [store.sale(plan, { state })];
    store.purchase.mockResolvedValue({ status: 'alreadyOwned', purchases: [] });
    expect(await billing.purchase('lifetime')).toMatchObject({ isPro: state === 'purchased', outcome });
  });

  test.each(['unverified', 'pending'])(
    'a purchase that is %s is neither granted nor finished',
    async (state) => {
      const { billing, store } = setUpStoreBilling(platform);
      store.owned = [store.sale('lifetime', { state })];
      store.purchase.mockResolvedValue({ status: 'ok', purchases: store.handOver(store.owned[0]) });
      expect(await billing.purchase('lifetime')).toMatchObject({ ...FREE, outcome: state });
      expect(await billing.refresh()).toMatchObject(FREE);
      expect(store.finish).not.toHaveBeenCalled();
    },
  );

  test('a monthly subscriber can move to yearly', async () => {
    const { billing } = setUpStoreBilling(platform);
    await billing.purchase('monthly');
    expect(await billing.purchase('yearly')).toMatchObject({ productId: 'yearly' });
    expect(await billing.refresh()).toMatchObject({ productId: 'yearly' });
  });

  test('without the native module nothing is unlocked, and nothing is taken away', async () => {
    const phone = setUpStoreBilling(platform);
    const launch = () => createStoreBilling({ ...phone, platform, store: null });
    await expect(launch().getProducts()).rejects.toThrow(UNREACHABLE);
    await expect(launch().purchase('yearly')).rejects.toThrow(UNREACHABLE);
    await expect(launch().restore()).rejects.toThrow(UNREACHABLE);
    expect(await launch().refresh()).toMatchObject(FREE);
    await phone.billing.purchase('yearly');
    expect(await launch().refresh()).toMatchObject({ isPro: true });
  });
});

describe('buying on the App Store', () => {
  test('someone who has had the trial is not promised another', async () => {
    const { billing, store } = setUpStoreBilling('ios');
    store.offers = store.offers.map((offer) => ({ ...offer, isEligible: false }));
    expect(await billing.getProducts()).toContainEqual({ id: 'yearly', price: '$19.99', trialLabel: null });
  });

  test('an expired transaction handed back as the result is finished, and grants nothing', async () => {
    const { billing, store } = setUpStoreBilling('ios');
    const old = store.sale('monthly', { expiresAt: START - DAY });
    store.purchase.mockResolvedValue({ status: 'ok', purchases: store.handOver(old) });
    expect(await billing.purchase('monthly')).toMatchObject({ ...FREE, outcome: 'refused' });
    expect(store.finish).toHaveBeenCalledWith(old.token);
  });
});

describe('buying on Google Play', () => {
  test.each([
    ['yearly', ['app.evendraw.pro', 'yearly', 'trial']],
    ['monthly', ['app.evendraw.pro', 'monthly', null]],
    ['lifetime', ['app.evendraw.pro.lifetime', null, null]],
  ])('%s buys the offer that was shown', async (plan, offer) => {
    const { billing, store } = setUpStoreBilling('android');
    await billing.purchase(plan);
    expect(store.getOffers).toHaveBeenCalledWith(['app.evendraw.pro'], ['app.evendraw.pro.lifetime']);
    expect(store.purchase).toHaveBeenCalledWith(...offer);
  });

  test('without a free trial, the plain price is shown and charged', async () => {
    const { billing, store } = setUpStoreBilling('android');
    store.offers = [
      playOffer('yearly', 'sale', paid('9,99 €'), paid('21,99 €')),
      playOffer('yearly', null, paid('21,99 €')),
    ];
    expect(await billing.getProducts()).toEqual([{ id: 'yearly', price: '21,99 €', trialLabel: null }]);
    await billing.purchase('yearly');
    expect(store.purchase).toHaveBeenCalledWith('app.evendraw.pro', 'yearly', null);
  });

  test.each([
    ['P3D', '3-day free trial'],
    ['P4W2D', '30-day free trial'],
    ['P1M', '1-month free trial'],
    ['P1Y', '12-month free trial'],
  ])('a trial of %s is a %s', async (period, trialLabel) => {
    const { billing, store } = setUpStoreBilling('android');
    store.offers = [playOffer('yearly', 'trial', free(period), paid('$19.99'))];
    expect(await billing.getProducts()).toMatchObject([{ trialLabel }]);
  });

  test('a move from yearly to monthly shows at once, and is remembered', async () => {
    const { billing, launch, wait } = setUpStoreBilling('android');
    await billing.purchase('yearly');
    wait(DAY);
    expect(await billing.purchase('monthly')).toMatchObject({ productId: 'monthly' });
    expect(await launch().refresh()).toMatchObject({ productId: 'monthly' });
  });
});
