import * as fc from 'fast-check';

import { addAccount } from '@/domain/accounts';

import { ledgerArbitrary } from '../ledgerArbitrary';
import { accountDraft, changed } from '../ledgers';
import { afterSetup, fromTheFuture, oneMore, phoneAfter, ROOTS, tamper, twoYears } from './households';

const DAMAGE = {
  deleted: () => null,
  emptied: () => '',
  'cut in half': (text) => text.slice(0, text.length / 2),
  'other JSON': () => '{}',
  'one digit changed': (text) => text.replace(/(?<="base":|"rows":.*,)\d/, (digit) => (digit % 9) + 1),
  'its version changed': (text) => text.replace(/(?<="version":)1|(?<=")2(?=\d{3}-)/, '3'),
};

const loadAfter = async (ledgers, keys, edit) => {
  const phone = await phoneAfter(ledgers);
  await tamper(phone, keys, edit);
  return phone.relaunched().store.load();
};

const damaged = (ledger, lostYears = [], mayLackLastChange = false) => ({
  status: 'damaged',
  salvage: { ledger, lostYears, mayLackLastChange },
});

function without(ledger, year) {
  const withdrawals = { ...ledger.withdrawals };
  delete withdrawals[year];
  return { ...ledger, withdrawals };
}

describe.each(Object.entries(DAMAGE))('any one value %s', (_, edit) => {
  test('gives the exact ledger, or says exactly what is missing', () =>
    fc.assert(
      fc.asyncProperty(ledgerArbitrary, async (earlier) => {
        const ledger = changed(
          earlier,
          '2027-06-01',
          addAccount(accountDraft({ name: 'New', alreadyTaken: 1 })),
        );
        const intact = await phoneAfter([twoYears]);
        await intact.store.replace(earlier);
        await intact.store.save(ledger);
        const values = await intact.values();
        const roots = Object.keys(values).filter((key) => ROOTS.test(key));
        const [{ years }] = roots
          .map((key) => JSON.parse(values[key]).data)
          .sort((a, b) => b.sequence - a.sequence);

        for (const key of Object.keys(values)) {
          const phone = intact.relaunched();
          await tamper(phone, new RegExp(`${key}$`), edit);
          expect(await phone.values()).not.toEqual(values);

          const year = Number(Object.keys(years).find((each) => years[each] === key));
          const loss = year === 2027 ? damaged(earlier, [], true) : damaged(without(ledger, year), [year]);
          expect(await phone.relaunched().store.load()).toEqual(year ? loss : { status: 'ready', ledger });
        }
      }),
      { numRuns: 8 },
    ));

  test('straight after Setup costs nothing, and is mended', async () => {
    const intact = await phoneAfter([afterSetup]);
    const values = await intact.values();
    for (const key of Object.keys(values)) {
      const phone = intact.relaunched();
      await tamper(phone, new RegExp(`${key}$`), edit);
      expect(await phone.store.load()).toEqual({ status: 'ready', ledger: afterSetup });
      expect(await phone.values()).toEqual(values);
    }
  });
});

test('a change to any one character of a year is noticed', async () => {
  const phone = await phoneAfter([twoYears]);
  const [key, text] = Object.entries(await phone.values()).find(([each]) => each.includes('year:2026'));
  for (let at = 0; at < text.length; at++) {
    const flipped = String.fromCharCode(text.charCodeAt(at) ^ 1);
    await phone.storage.setItem(key, text.slice(0, at) + flipped + text.slice(at + 1));
    expect(await phone.store.load()).toEqual(damaged(without(twoYears, 2026), [2026]));
  }
});

test('both copies of the newest root damaged gives the ledger before, and says so', async () => {
  const spoilNewest = (text) => (text.includes(oneMore.changedAt) ? 'x' : text);
  expect(await loadAfter([twoYears, oneMore], ROOTS, spoilNewest)).toEqual(damaged(twoYears, [], true));
});

test('withdrawals with no root lead to recovery, not Setup', async () => {
  expect(await loadAfter([twoYears], ROOTS, DAMAGE.deleted)).toEqual(damaged(null));
});

test('a year that the phone cannot read leaves the others', async () => {
  const phone = await phoneAfter([twoYears]);
  phone.refusesRead = (key) => key.includes('year:2026');
  expect(await phone.store.load()).toEqual(damaged(without(twoYears, 2026), [2026]));
});

test('storage that does not answer is not saved over, and opens on a later try', async () => {
  const phone = await phoneAfter([twoYears]);
  phone.refusesRead = () => true;
  expect(await phone.store.load()).toEqual({ status: 'unreadable' });
  await expect(phone.store.save(afterSetup)).rejects.toThrow();
  phone.refusesRead = () => false;
  expect(await phone.store.load()).toEqual({ status: 'ready', ledger: twoYears });
});

test('storage that loaded as unreadable can be erased and set up afresh', async () => {
  const phone = await phoneAfter([twoYears, oneMore]);
  await phone.storage.setItem('evendraw:entitlement', 'kept');
  phone.refusesRead = () => true;
  await expect(phone.store.erase()).rejects.toThrow();

  expect(await phone.store.load()).toEqual({ status: 'unreadable' });
  await phone.store.erase();
  expect(await phone.storage.getAllKeys()).toEqual(['evendraw:entitlement']);
  await phone.store.save(afterSetup);
  expect(await phone.relaunched().store.load()).toEqual({ status: 'ready', ledger: afterSetup });
});

test.each([
  ['damaged', /year:2026/, DAMAGE['cut in half']],
  ['damaged', ROOTS, DAMAGE['cut in half']],
  ['newer', ROOTS, fromTheFuture],
])('%s data (%s) outlasts a save and a replace, until the next replace', async (status, keys, edit) => {
  const phone = await phoneAfter([twoYears, oneMore]);
  await tamper(phone, keys, edit);
  const values = await phone.values();

  expect((await phone.store.load()).status).toBe(status);
  await expect(phone.store.save(afterSetup)).rejects.toThrow(status);
  expect(await phone.values()).toEqual(values);

  await phone.store.replace(afterSetup);
  expect(await phone.relaunched().store.load()).toEqual({ status: 'ready', ledger: afterSetup });
  expect(Object.values(await phone.values())).toEqual(expect.arrayContaining(Object.values(values)));
  expect(await phone.store.loadReplaced()).toBeNull();

  await phone.store.replace(afterSetup);
  expect(Object.values(await phone.values()).filter((text) => Object.values(values).includes(text))).toEqual(
    [],
  );
});
