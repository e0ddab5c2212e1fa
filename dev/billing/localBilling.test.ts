import { createPhone, DAY, dayInstant, FREE, recordChanges, settle } from '../../test/billing/phone';
import { createLocalBilling } from './localBilling';

let phone;
let billing;

beforeEach(() => {
  phone = createPhone();
  billing = createLocalBilling(phone.storage, phone.clock);
});

test('the yearly plan starts with its trial, then renews as the clock moves on', async () => {
  expect(await billing.purchase('yearly')).toMatchObject({ expiresAt: dayInstant(7) });
  phone.wait(800 * DAY);
  expect(await billing.refresh()).toMatchObject({ isPro: true, expiresAt: '2030-01-14T12:00:00.000Z' });
});

test.each([
  ['monthly', null],
  ['yearly', null],
  ['lifetime', '7-day free trial'],
])('after %s has lapsed, the trial label is %s', async (plan, trialLabel) => {
  await billing.purchase(plan);
  await billing.switches.set({ expired: true });
  expect(await billing.getProducts()).toContainEqual({ id: 'yearly', price: '$19.99', trialLabel });
});

test('expiry lapses Pro at once, even offline, and buying again turns it off', async () => {
  await billing.purchase('lifetime');
  const changes = recordChanges(billing);
  await billing.switches.set({ expired: true, offline: true });
  expect(changes).toEqual([null]);
  await billing.switches.set({ offline: false });
  expect(await billing.restore()).toMatchObject(FREE);
  expect(await billing.purchase('monthly')).toMatchObject({ productId: 'monthly' });
  expect(billing.switches.get().expired).toBe(false);
});

test('the switches outlast a launch, and their snapshot changes only when they do', async () => {
  await billing.switches.set({ refusing: true });
  const { switches } = createLocalBilling(phone.storage, phone.clock);
  const watcher = jest.fn();
  switches.subscribe(watcher);
  await settle();
  expect(watcher).toHaveBeenCalledTimes(1);
  expect(switches.get()).toEqual({ offline: false, refusing: true, pending: false, expired: false });
  expect(switches.get()).toBe(switches.get());
});
