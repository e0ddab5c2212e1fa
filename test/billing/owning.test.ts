import { DAY, dayInstant, FREE, recordChanges, settle, START, UNREACHABLE } from './phone';
import { PLATFORMS, setUpStoreBilling } from './scriptedStore';

async function dayAfterBuying(platform, plan) {
  const phone = setUpStoreBilling(platform);
  await phone.billing.purchase(plan);
  phone.wait(DAY);
  return { ...phone, changes: recordChanges(phone.billing) };
}

describe.each(PLATFORMS)('owning Pro on %s', (platform) => {
  describe.each(['monthly', 'lifetime'])('%s', (productId) => {
    test.each([
      ['the phone is offline', ({ goOffline }) => goOffline()],
      [
        'the signal drops mid-check',
        ({ isOnline }) => isOnline.mockResolvedValueOnce(true).mockResolvedValue(false),
      ],
      ['the signal returns mid-check', ({ isOnline }) => isOnline.mockResolvedValueOnce(false)],
      ['the network cannot be read', ({ isOnline }) => isOnline.mockRejectedValue(new Error('No access'))],
      [
        'the Wi-Fi leads nowhere',
        ({ store }) => store.getOffers.mockResolvedValue({ status: 'unreachable', offers: [] }),
      ],
      [
        'the store fails',
        ({ store }) => store.getPurchases.mockResolvedValue({ status: 'refused', purchases: [] }),
      ],
      ['the module throws', ({ store }) => store.getPurchases.mockRejectedValue(new Error('Context lost'))],
    ])('an empty list takes nothing away when %s', async (_, arrange) => {
      const phone = await dayAfterBuying(platform, productId);
      phone.store.owned = [];
      arrange(phone);
      expect(await phone.billing.refresh()).toMatchObject({
        isPro: true,
        productId,
        checkedAt: dayInstant(0),
      });
      expect(phone.changes).toEqual([]);
    });

    test('a refund ends Pro at the next check online', async () => {
      const { billing, store, changes, launch } = await dayAfterBuying(platform, productId);
      store.owned = [];
      expect(await billing.refresh()).toEqual({ ...FREE, checkedAt: dayInstant(1) });
      expect(changes).toEqual([null]);
      expect(await launch().getEntitlement()).toMatchObject(FREE);
    });
  });

  test('a list with only the subscription replaces lifetime online, but not offline', async () => {
    const { billing, store, isOnline } = await dayAfterBuying(platform, 'lifetime');
    store.owned = [store.sale('monthly')];
    isOnline.mockResolvedValueOnce(false);
    expect(await billing.refresh()).toMatchObject({ productId: 'lifetime' });
    expect(await billing.refresh()).toMatchObject({ isPro: true, expiresAt: dayInstant(32) });
  });

  test('a lifetime owner is flagged as subscribed only until they cancel', async () => {
    const { billing, store } = await dayAfterBuying(platform, 'monthly');
    await billing.purchase('lifetime');
    const changes = recordChanges(billing);
    store.owned = store.owned.map((purchase) => ({ ...purchase, willRenew: false }));
    expect(await billing.refresh()).not.toHaveProperty('alsoSubscribed');
    expect(changes).toEqual(['lifetime']);
  });

  test('offline, an empty list is not saved over a cache that could not be read', async () => {
    const { store, storage, goOffline, launch } = await dayAfterBuying(platform, 'lifetime');
    goOffline();
    store.owned = [];
    const read = jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Storage is busy'));
    await launch().refresh();
    read.mockRestore();
    expect(await launch().getEntitlement()).toMatchObject({ isPro: true });
  });

  test("offline, the store's own copy of the list makes up for a lost cache", async () => {
    const { billing, store, goOffline } = setUpStoreBilling(platform);
    goOffline();
    store.owned = [store.sale('monthly')];
    expect(await billing.refresh()).toMatchObject({ isPro: true, expiresAt: dayInstant(31) });
  });

  test('an unknown product grants nothing', async () => {
    const { billing, store } = setUpStoreBilling(platform);
    store.owned = [store.sale('lifetime', { productId: 'app.evendraw.tip' })];
    expect(await billing.refresh()).toMatchObject(FREE);
  });

  test('only Restore asks the store to sign in', async () => {
    const { billing, store } = setUpStoreBilling(platform);
    store.sync.mockImplementation(async () => {
      store.owned = [store.sale('yearly')];
      return 'ok';
    });
    expect(await billing.refresh()).toMatchObject(FREE);
    expect(await billing.restore()).toMatchObject({
      productId: platform === 'ios' ? 'yearly' : 'subscription',
    });
  });

  test('a restore that is cancelled or fails changes nothing', async () => {
    const { billing, store, changes } = await dayAfterBuying(platform, 'monthly');
    store.owned = [];
    store.sync.mockResolvedValueOnce('cancelled');
    expect(await billing.restore()).toMatchObject({ isPro: true });
    store.sync.mockResolvedValueOnce('unreachable');
    await expect(billing.restore()).rejects.toThrow(UNREACHABLE);
    store.getPurchases.mockResolvedValueOnce({ status: 'unreachable', purchases: [] });
    await expect(billing.restore()).rejects.toThrow(UNREACHABLE);
    expect(changes).toEqual([]);
  });
});

describe('owning Pro on the App Store', () => {
  test('a renewal moves the expiry and is finished', async () => {
    const { billing, store, changes, wait } = await dayAfterBuying('ios', 'monthly');
    wait(30 * DAY);
    store.owned = [store.sale('monthly')];
    store.announce(store.owned[0]);
    await settle();
    expect(changes).toEqual(['monthly']);
    expect(await billing.getEntitlement()).toMatchObject({ expiresAt: dayInstant(62) });
    expect(store.owned).toMatchObject([{ isFinished: true }]);
  });

  test('an announced refund ends Pro at once, even just after buying', async () => {
    const { billing, store } = setUpStoreBilling('ios');
    await billing.purchase('yearly');
    const changes = recordChanges(billing);
    store.announce({ ...store.owned.pop(), state: 'revoked' });
    await settle();
    expect(changes).toEqual([null]);
  });

  test.each([
    ['to its end', START + 59 * DAY, dayInstant(59)],
    ['when its end is unknown', undefined, dayInstant(45)],
  ])('a grace period keeps Pro %s', async (_, graceEndsAt, expiresAt) => {
    const { billing, store, wait } = await dayAfterBuying('ios', 'monthly');
    wait(44 * DAY);
    store.owned = [{ ...store.owned[0], graceEndsAt }];
    expect(await billing.refresh()).toMatchObject({ isPro: true, expiresAt });
  });

  test('a signature that stops verifying does not take Pro away', async () => {
    const { billing, store } = await dayAfterBuying('ios', 'lifetime');
    store.owned = [{ ...store.owned[0], state: 'unverified' }];
    expect(await billing.refresh()).toMatchObject({ isPro: true });
  });
});

describe('owning Pro on Google Play, which gives no expiry date', () => {
  test('each check online is good for 31 days', async () => {
    const { billing } = await dayAfterBuying('android', 'monthly');
    expect(await billing.getEntitlement()).toMatchObject({ expiresAt: dayInstant(31) });
    expect(await billing.refresh()).toMatchObject({ expiresAt: dayInstant(32) });
  });

  test('a yearly plan holds until its next anniversary while it is set to renew', async () => {
    const { billing, store, wait } = await dayAfterBuying('android', 'yearly');
    expect(await billing.refresh()).toMatchObject({ expiresAt: '2028-01-07T12:00:00.000Z' });
    wait(399 * DAY);
    expect(await billing.refresh()).toMatchObject({ expiresAt: '2029-01-07T12:00:00.000Z' });
    store.owned = [{ ...store.owned[0], willRenew: false }];
    expect(await billing.refresh()).toMatchObject({ expiresAt: dayInstant(431) });
  });

  test('a plan that was changed on another phone is not guessed', async () => {
    const { billing, store } = await dayAfterBuying('android', 'monthly');
    store.owned = [store.sale('yearly')];
    expect(await billing.refresh()).toMatchObject({ productId: 'subscription' });
  });
});
