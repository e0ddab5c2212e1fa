import { Refusal } from '@/domain/change';

import { afterSetup, oneMore, phoneAfter, twoYears } from './households';

test('a new install is empty, and loading it writes nothing', async () => {
  const phone = await phoneAfter([]);
  expect(await phone.store.load()).toEqual({ status: 'empty' });
  await phone.values();
  expect(phone.writes).toBe(0);
});

test('after a launch, a save writes only the year that changed', async () => {
  const { store, storage } = (await phoneAfter([twoYears])).relaunched();
  const { ledger } = await store.load();
  const multiSet = jest.spyOn(storage, 'multiSet');
  await store.save({ ...oneMore, withdrawals: { ...ledger.withdrawals, 2027: oneMore.withdrawals[2027] } });
  expect(multiSet.mock.calls.flat(2).map(([key]) => key)).toEqual([expect.stringContaining('year:2027')]);
});

test('calls that do not wait for each other happen in order', async () => {
  const phone = await phoneAfter([]);
  const { store } = phone;
  await Promise.all([store.save(oneMore), store.erase(), store.save(afterSetup), store.save(twoYears)]);
  expect(await phone.relaunched().store.load()).toEqual({ status: 'ready', ledger: twoYears });
});

test.each(['load', 'save'])('%s does not wait for stray keys to be cleared', async (method) => {
  const { store, storage } = await phoneAfter([twoYears]);
  await storage.setItem('evendraw:ledger:year:1999:1', 'stray');
  const removing = new Promise(
    (resolve) => (storage.multiRemove = (keys) => new Promise(() => resolve(keys))),
  );
  await store[method](oneMore);
  expect(await removing).toEqual(['evendraw:ledger:year:1999:1']);
});

test('a failed save does not read back, even while it cannot be removed', async () => {
  const { store, storage } = await phoneAfter([twoYears]);
  const { setItem } = storage;
  storage.setItem = (key, value) => setItem(key, value).then(() => Promise.reject(new Error('Full')));
  storage.multiRemove = () => Promise.reject(new Error('Full'));
  await expect(store.save(oneMore)).rejects.toThrow('Full');
  expect(await store.load()).toEqual({ status: 'ready', ledger: twoYears });
});

test('what a restore replaced outlasts saves and launches, and can be put back', async () => {
  const phone = await phoneAfter([oneMore]);
  expect(await phone.store.loadReplaced()).toBeNull();
  await phone.store.replace(afterSetup);
  for (const ledger of [twoYears, afterSetup, twoYears]) await phone.store.save(ledger);

  const { store } = phone.relaunched();
  await store.replace(await store.loadReplaced());
  expect(await store.load()).toEqual({ status: 'ready', ledger: oneMore });
  expect(await store.loadReplaced()).toEqual(twoYears);
});

test('erasing removes every copy of the ledger and nothing else', async () => {
  const { store, storage } = await phoneAfter([twoYears, oneMore]);
  await storage.multiSet([
    ['evendraw:entitlement', 'pro'],
    ['dev:today', '2027-01-07'],
  ]);
  await store.replace(twoYears);
  await store.erase();
  expect(await storage.getAllKeys()).toEqual(['evendraw:entitlement', 'dev:today']);
  expect(await store.loadReplaced()).toBeNull();
});

test('a value that Android could never read back is refused', async () => {
  const phone = await phoneAfter([twoYears], 'android');
  const accounts = Array(10_000).fill(twoYears.accounts[0]);
  await expect(phone.store.replace({ ...twoYears, accounts })).rejects.toThrow(Refusal);
  expect(await phone.relaunched().store.load()).toEqual({ status: 'ready', ledger: twoYears });
});
