import assert from 'node:assert/strict';
import * as fc from 'fast-check';

import { addAccount, removeAccount, typeBalance } from '@/domain/accounts';
import { changeCurrency } from '@/domain/money/changeCurrency';
import { setPreferences } from '@/domain/preferences';
import { draftOf, logOccurrence, startRegular } from '@/domain/regulars/changes';
import { deleteWithdrawal } from '@/domain/withdrawals/changes';

import { ledgerArbitrary } from '../ledgerArbitrary';
import { accountDraft, changed, newYear, withdrawal, withdrawalDraft } from '../ledgers';
import { afterSetup, fromTheFuture, phoneAfter, ROOTS, tamper, twoYears } from './households';
import { PLATFORMS } from './simulatedPhone';

const TODAY = '2031-02-01';
const entry = withdrawalDraft({ id: 'entry', accountId: 'pension', amount: 5_000, date: '2027-01-01' });

const LEDGERS = fc
  .sample(ledgerArbitrary, 4)
  .map((ledger) =>
    changed(
      ledger,
      entry.date,
      addAccount(accountDraft({ name: 'Pension' })),
      withdrawal(entry),
      startRegular('regular', entry, 'month'),
    ),
  );

const logRegular = (ledger, moment) => {
  const due = { regular: ledger.regulars.at(-1), date: '2027-02-01' };
  return logOccurrence(due, draftOf(due, 'due'))(ledger, moment);
};
const rescale = (ledger, moment) =>
  changeCurrency(ledger.plan.currency === 'JOD' ? 'USD' : 'JOD')(ledger, moment);

async function inUse(platform, ledger) {
  const phone = await phoneAfter([twoYears], platform);
  await phone.store.replace(changed(ledger, TODAY, deleteWithdrawal('entry')));
  await phone.store.save(ledger);
  return phone;
}
const unused = (platform) => phoneAfter([], platform);
const spoiled = (keys, edit) => async (platform, ledger) => {
  const phone = await inUse(platform, ledger);
  await tamper(phone, keys, edit);
  return phone;
};
const STATES = {
  'a ledger': inUse,
  nothing: unused,
  'a damaged year': spoiled(/year:2027/, () => 'x'),
  'damaged roots': spoiled(ROOTS, (text) => text.slice(1)),
  'a newer version': spoiled(ROOTS, fromTheFuture),
};

const saving = (change) => [inUse, 'save', (ledger) => changed(ledger, TODAY, change)];

/** How the phone starts, the store's method, and the ledger that it is given. */
const CHANGES = {
  'finishing Setup': [unused, 'save', () => afterSetup],
  'a first save with withdrawals': [unused, 'save', (ledger) => ledger],
  'logging a withdrawal': saving(withdrawal({ ...entry, id: 'new' })),
  'logging the first of a year': saving(withdrawal({ ...entry, id: 'new', date: TODAY })),
  'moving a withdrawal to another year': saving(withdrawal({ ...entry, date: '2026-12-31' })),
  'deleting a withdrawal': saving(deleteWithdrawal('entry')),
  'logging a regular withdrawal': saving(logRegular),
  'adding an account': saving(addAccount(accountDraft({ name: 'Roth', alreadyTaken: 9_000 }))),
  'updating a balance': saving(typeBalance('pension', 1_000)),
  'archiving an account': saving(removeAccount('pension')),
  'starting a year': saving(newYear()),
  'changing a setting': saving(setPreferences({ textScale: 1.4 })),
  'changing currency': saving(rescale),
  ...Object.fromEntries(
    Object.entries(STATES).flatMap(([name, start]) => [
      [`restoring over ${name}`, [start, 'replace', () => LEDGERS[0]]],
      [`erasing ${name}`, [start, 'erase', () => undefined]],
    ]),
  ),
};

const FAULTS = {
  'the app stops': (at) => (index) => index >= at,
  'one write fails': (at) => (index) => index === at,
  'writes fail for a while': (at) => (index) => index >= at,
};

/** All that the user could find, as text, which is quick to compare. */
const seenOn = async ({ store }) => JSON.stringify([await store.load(), await store.loadReplaced()]);

async function assertTidy(phone) {
  const { status } = await phone.store.load();
  const values = await phone.values();
  const keys = Object.keys(values);
  const roots = keys.filter((key) => ROOTS.test(key));
  const isNeeded = (key) => roots.some((root) => root === key || values[root].includes(`"${key}"`));
  if (status === 'empty') assert.equal(keys.join(), '');
  if (status === 'ready') assert.equal(keys.filter((key) => !isNeeded(key)).join(), '');
  assert.equal(await phone.storage.getItem('evendraw:entitlement'), 'pro');
}

let faultsTried = 0;
afterAll(() => process.stdout.write(`Storage faults tried: ${faultsTried}\n`));

async function tryEveryFault(start, act, expected) {
  const faultless = start.relaunched();
  const before = await seenOn(faultless);
  await act(faultless);
  await faultless.values();
  const after = await seenOn(faultless.relaunched());
  expect(JSON.parse(after)[0]).toEqual(expected);
  expect(faultless.writes).toBeGreaterThan(1);

  for (const [fault, refusesFrom] of Object.entries(FAULTS)) {
    for (let at = 0; at < faultless.writes; at++, faultsTried++) {
      const phone = start.relaunched();
      await phone.store.load();
      phone.refusesWrite = refusesFrom(at);
      const [{ status }] = await Promise.allSettled([act(phone)]);
      await phone.values();
      const promised = status === 'fulfilled' ? after : before;

      const stopped = fault === 'the app stops';
      if (!stopped) {
        phone.refusesWrite = () => false;
        // On iOS this also saves whatever a failed write left in memory.
        await phone.storage.setItem('dev:anything', '1');
      }
      const relaunched = phone.relaunched();
      const seen = await seenOn(relaunched);
      assert.ok(seen === promised || (stopped && seen === after), `${fault} at write ${at}: ${seen}`);
      await assertTidy(relaunched);

      const survivor = stopped ? relaunched : phone;
      assert.equal(await seenOn(survivor), seen);
      if (seen === after) continue;
      await act(survivor);
      assert.equal(await seenOn(survivor.relaunched()), after, `trying again after ${fault} at write ${at}`);
    }
  }
}

describe.each(PLATFORMS)('on %s, a fault at any write leaves exactly the old or the new', (platform) => {
  test.each(Object.entries(CHANGES))('%s', async (_, [prepare, method, next]) => {
    for (const current of LEDGERS) {
      const start = await prepare(platform, current);
      await start.storage.setItem('evendraw:entitlement', 'pro');
      await start.values();
      const ledger = next(current);
      await tryEveryFault(
        start,
        ({ store }) => store[method](ledger),
        ledger ? { status: 'ready', ledger } : { status: 'empty' },
      );
    }
  });
});
