import { DAY, FREE, recordChanges, settle } from './phone';
import { holdAnswer, PLATFORMS, setUpStoreBilling } from './scriptedStore';

describe.each(PLATFORMS)('overlapping calls on %s', (platform) => {
  test('a list asked for before a purchase does not undo it', async () => {
    const { billing, store, wait } = setUpStoreBilling(platform);
    const changes = recordChanges(billing);
    const answer = holdAnswer(store.getPurchases);
    const refreshing = billing.refresh();
    await settle();
    await billing.purchase('yearly');
    wait(DAY);
    answer({ status: 'ok', purchases: [] });
    expect(await refreshing).toMatchObject({ isPro: true });
    expect(changes).toEqual(['yearly']);
  });

  test('a list that lags behind a purchase is given a minute to catch up', async () => {
    const { billing, store, wait } = setUpStoreBilling(platform);
    await billing.purchase('yearly');
    store.owned = [];
    expect(await billing.refresh()).toMatchObject({ productId: 'yearly' });
    wait(61_000);
    expect(await billing.refresh()).toMatchObject(FREE);
  });

  test('a refresh may see the purchase before the payment sheet answers', async () => {
    const { billing, store } = setUpStoreBilling(platform);
    const answer = holdAnswer(store.purchase);
    const buying = billing.purchase('monthly');
    await settle();
    store.owned = [store.sale('monthly')];
    expect(await billing.refresh()).toMatchObject({ isPro: true });
    answer({ status: 'ok', purchases: store.handOver(store.owned[0]) });
    expect(await buying).toMatchObject({ productId: 'monthly', outcome: 'purchased' });
  });

  test('a slow old list does not bring back what a newer one took away', async () => {
    const { billing, store } = setUpStoreBilling(platform);
    await billing.purchase('lifetime');
    const beforeRefund = store.owned;
    const answer = holdAnswer(store.getPurchases);
    const slow = billing.refresh();
    await settle();
    store.owned = [];
    await billing.refresh();
    answer({ status: 'ok', purchases: beforeRefund });
    expect(await slow).toMatchObject(FREE);
  });

  test('a slow write does not land on top of a later one', async () => {
    const { billing, storage, launch } = setUpStoreBilling(platform);
    const { setItem } = storage;
    const disk = jest.fn();
    const wake = holdAnswer(disk);
    jest.spyOn(storage, 'setItem').mockImplementationOnce((...pair) => disk().then(() => setItem(...pair)));
    const refreshing = billing.refresh();
    await settle();
    const buying = billing.purchase('yearly');
    await settle();
    wake();
    await Promise.all([refreshing, buying]);
    expect(await launch().getEntitlement()).toMatchObject({ productId: 'yearly' });
  });

  test('a subscriber who returns after months never lapses while the store answers', async () => {
    const { billing, store, wait } = setUpStoreBilling(platform);
    await billing.purchase('monthly');
    const changes = recordChanges(billing);
    wait(100 * DAY);
    if (platform === 'ios') store.owned = [store.sale('monthly')];
    await billing.refresh();
    expect(changes).toEqual(['monthly']);
  });
});
