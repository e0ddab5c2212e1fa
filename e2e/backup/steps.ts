import { readFile } from 'node:fs/promises';

import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createLedgerStore } from '../../src/db/ledgerStore';
import { setPreferences } from '../../src/domain/preferences';
import { changed } from '../../test/ledgers';
import { expect } from '../support/test';

export const today = '2027-03-01';

export const withSettings = (ledger, settings) => changed(ledger, today, setPreferences(settings));

export async function chooseFile(phone, { name = 'attachment', text }, label = 'Choose a file') {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(label)]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) });
}

/** From a screen that offers a restore, up to the last tap. */
export async function restore(phone, file, agree = 'Replace my records') {
  await phone.tap('Restore from a backup');
  await chooseFile(phone, file);
  await phone.tap('Restore this backup');
  await phone.tap(agree);
}

/** The file that a tap hands to the share sheet. */
export async function sharedBy(phone, label) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(label)]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

export const ledgerValues = (phone): Promise<Record<string, string>> =>
  phone.page.evaluate(() =>
    Object.fromEntries(Object.entries(localStorage).filter(([key]) => key.startsWith('evendraw:ledger:'))),
  );

/** What the next launch would open. */
export async function storedLedger(phone) {
  const stored = await createLedgerStore(createMemoryStorage(await ledgerValues(phone))).load();
  return stored.status === 'ready' ? stored.ledger : undefined;
}

/** Edits the values under matching keys while the app is closed, and launches it again. */
export async function damage(phone, keys: RegExp, edit = (text) => text.slice(0, 50)) {
  await phone.page.goto('/blank');
  const matching = Object.entries(await ledgerValues(phone)).filter(([key]) => keys.test(key));
  const edited = Object.fromEntries(matching.map(([key, text]) => [key, edit(text)]));
  await phone.page.evaluate((values) => void Object.assign(localStorage, values), edited);
  await phone.page.goto('/');
  await expect(phone.heading('Recovery')).toBeVisible();
}

/** Launches again with storage that will not read the ledger. Returns what mends it. */
export async function refuseReads(phone) {
  await phone.page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith('evendraw:ledger:') && !sessionStorage.isMended) throw new Error('Failed to read.');
      return getItem.call(this, key);
    };
  });
  await phone.page.reload();
  return () => phone.page.evaluate(() => (sessionStorage.isMended = 'yes'));
}
