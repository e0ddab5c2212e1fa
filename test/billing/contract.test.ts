import { createLocalBilling } from '../../dev/billing/localBilling';
import { createPhone, DAY, FREE, recordChanges, settle, START, UNREACHABLE } from './phone';
import { setUpStoreBilling } from './scriptedStore';

function storeVersion(platform) {
  const version = setUpStoreBilling(platform);
  const { store } = version;
  const sale = store.sale('monthly');
  const pending =
    platform === 'ios'
      ? { status: 'pending', purchases: [] }
      : { status: 'ok', purchases: [{ ...sale, state: 'pending' }] };
  return {
    ...version,
    refuse: () => store.purchase.mockResolvedValue({ status: 'refused', purchases: [] }),
    holdPayment: () => store.purchase.mockResolvedValue(pending),
    approvePayment() {
      store.owned = [sale];
      store.announce(sale);
    },
    expire() {
      version.wait(DAY);
      store.owned = [];
    },
  };
}

function localVersion() {
  const phone = createPhone();
  const launch = () => createLocalBilling(phone.storage, phone.clock);
  const billing = launch();
  return {
    ...phone,
    launch,
    billing,
    goOffline: () => billing.switches.set({ offline: true }),
    refuse: () => billing.switches.set({ refusing: true }),
    holdPayment: () => billing.switches.set({ pending: true }),
    approvePayment: () => billing.switches.set({ pending: false }),
    expire: () => billing.switches.set({ expired: true }),
  };
}

describe.each([
  ['the App Store', () => storeVersion('ios')],
  ['Google Play', () => storeVersion('android')],
  ['the local store', localVersion],
])('billing with %s', (_, setUp) => {
  test('lists three plans, with the trial on the yearly one', async () => {
    expect(await setUp().billing.getProducts()).toEqual([
      { id: 'yearly', price: '$19.99', trialLabel: '7-day free trial' },
      { id: 'monthly', price: '$2.99', trialLabel: null },
      { id: 'lifetime', price: '$49.99', trialLabel: null },
    ]);
  });

  test('a new user is free, with nothing to restore', async () => {
    const { billing } = setUp();
    const changes = recordChanges(billing);
    for (const call of [billing.getEntitlement, billing.refresh, billing.restore]) {
      expect(await call()).toMatchObject(FREE);
    }
    expect(changes).toEqual([]);
  });

  test.each(['yearly', 'monthly', 'lifetime'])(
    'buying %s grants Pro, and a relaunch keeps it',
    async (productId) => {
      const { billing, launch } = setUp();
      const changes = recordChanges(billing);
      const { outcome, ...entitlement } = await billing.purchase(productId);
      expect(outcome).toBe('purchased');
      expect(entitlement).toEqual({
        isPro: true,
        productId,
        expiresAt: productId === 'lifetime' ? null : expect.any(String),
        checkedAt: '2027-01-07T12:00:00.000Z',
      });
      expect(changes).toEqual([productId]);
      expect(await launch().getEntitlement()).toEqual(entitlement);
      expect(await launch().refresh()).toEqual(entitlement);
    },
  );

  test('offline, prices, buying and restoring fail and nothing changes', async () => {
    const { billing, goOffline, wait } = setUp();
    await billing.purchase('monthly');
    await goOffline();
    const before = await billing.getEntitlement();
    wait(DAY);
    await expect(billing.getProducts()).rejects.toThrow(UNREACHABLE);
    await expect(billing.purchase('lifetime')).rejects.toThrow(UNREACHABLE);
    await expect(billing.restore()).rejects.toThrow(UNREACHABLE);
    expect(await billing.refresh()).toEqual(before);
  });

  test('a refusal leaves the entitlement as it was', async () => {
    const { billing, refuse } = setUp();
    const bought = await billing.purchase('monthly');
    await refuse();
    expect(await billing.purchase('lifetime')).toEqual({ ...bought, outcome: 'refused' });
  });

  test('a pending payment grants Pro only once it is approved', async () => {
    const { billing, holdPayment, approvePayment } = setUp();
    const changes = recordChanges(billing);
    await holdPayment();
    expect(await billing.purchase('monthly')).toMatchObject({ ...FREE, outcome: 'pending' });
    expect(await billing.refresh()).toMatchObject(FREE);
    await approvePayment();
    await settle();
    expect(changes).toEqual(['monthly']);
  });

  test('buying, lapsing and buying again are each announced once', async () => {
    const { billing, expire } = setUp();
    const changes = recordChanges(billing);
    const stopped = jest.fn();
    billing.onChange(stopped)();
    await billing.purchase('yearly');
    await expire();
    expect(await billing.refresh()).toMatchObject(FREE);
    await billing.purchase('monthly');
    await billing.refresh();
    expect(changes).toEqual(['yearly', null, 'monthly']);
    expect(stopped).not.toHaveBeenCalled();
  });

  test('offline, Pro holds until exactly 7 days past its expiry', async () => {
    const { billing, goOffline, launch, wait } = setUp();
    const { expiresAt } = await billing.purchase('monthly');
    const changes = recordChanges(billing);
    await goOffline();
    wait(Date.parse(expiresAt) - START + 7 * DAY);
    expect(await billing.refresh()).toMatchObject({ isPro: true, expiresAt });
    wait(1);
    expect(await billing.refresh()).toMatchObject(FREE);
    expect(changes).toEqual([null]);
    expect(await launch().getEntitlement()).toMatchObject(FREE);
    expect(await launch().refresh()).toMatchObject(FREE);
  });

  test('offline, lifetime never lapses', async () => {
    const { billing, goOffline, wait } = setUp();
    await billing.purchase('lifetime');
    await goOffline();
    wait(40 * 365 * DAY);
    expect(await billing.refresh()).toMatchObject({ isPro: true, productId: 'lifetime' });
  });

  test.each([
    ['monthly', 'lifetime'],
    ['lifetime', 'monthly'],
  ])('after %s then %s, lifetime wins and the subscription is flagged', async (first, second) => {
    const { billing } = setUp();
    await billing.purchase(first);
    expect(await billing.purchase(second)).toMatchObject({
      productId: 'lifetime',
      expiresAt: null,
      alsoSubscribed: true,
    });
  });

  test.each([
    '',
    '{"isPro":tr',
    'null',
    '{"isPro":true}',
    '{"isPro":true,"productId":"yearly","expiresAt":"soon","checkedAt":"2027-01-07T12:00:00.000Z"}',
    '{"isPro":true,"productId":"yearly","expiresAt":null,"checkedAt":"2027-01-07T12:00:00.000Z"}',
  ])('the damaged cache %j grants nothing, and restoring mends it', async (text) => {
    const { billing, storage, launch } = setUp();
    await billing.purchase('lifetime');
    await storage.setItem('evendraw:entitlement', text);
    const relaunched = launch();
    const changes = recordChanges(relaunched);
    expect(await relaunched.getEntitlement()).toMatchObject(FREE);
    expect(await relaunched.restore()).toMatchObject({ isPro: true });
    expect(changes).toEqual(['lifetime']);
    expect(await launch().getEntitlement()).toMatchObject({ isPro: true });
  });

  test('a purchase counts on a full phone, and is saved once there is room', async () => {
    const { billing, storage, launch } = setUp();
    const write = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('No space left'));
    expect(await billing.purchase('yearly')).toMatchObject({ isPro: true, outcome: 'purchased' });
    write.mockRestore();
    await billing.getEntitlement();
    expect(await launch().getEntitlement()).toMatchObject({ isPro: true });
  });

  test('a cache that cannot be read is kept, and read again', async () => {
    const { billing, storage, goOffline, launch } = setUp();
    await billing.purchase('lifetime');
    await goOffline();
    const relaunched = launch();
    const changes = recordChanges(relaunched);
    const read = jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Storage is busy'));
    expect(await relaunched.getEntitlement()).toMatchObject(FREE);
    read.mockRestore();
    expect(await relaunched.getEntitlement()).toMatchObject({ isPro: true });
    expect(changes).toEqual(['lifetime']);
  });
});
