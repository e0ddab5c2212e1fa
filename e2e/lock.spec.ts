import { setPreferences } from '../src/domain/preferences';
import { changed, ledgerWith, withdrawal } from '../test/ledgers';
import { expect, test } from './support/test';

const today = '2027-03-01';
const unlocked = changed(ledgerWith({ today }), today, withdrawal({ amount: 3_000_00, date: today }));
const ledger = changed(unlocked, today, setPreferences({ lockEnabled: true }));
const HOME = { 'Left this year': '$17,000.00' };

async function leaveFor(phone, seconds) {
  await phone.setVisibility('hidden');
  await phone.page.clock.fastForward(seconds * 1000);
  await phone.setVisibility('visible');
}

/** Opens the locked app with a scan, after which every scan fails. */
async function openThenFailScans(phone, pro = true) {
  await phone.open({ today, ledger, pro });
  await phone.expectFigures(HOME);
  await phone.useDevPanel('Scan fails');
}

async function passScan(phone) {
  await phone.useDevPanel('Scan fails');
  await phone.tap('Unlock');
}

async function expectShutOut(phone) {
  await expect(phone.text('Still locked')).toBeVisible();
  await expect(phone.text(/\d/)).toHaveCount(0);
  await expect(phone.page.locator('#app').getByRole('button')).toHaveAccessibleName('Unlock');
  await expect(phone.announcements()).toContainText('Still locked');
}

test('acceptance 10: after 90 seconds away the Lock Screen appears, and a failed scan keeps the data hidden', async ({
  phone,
}) => {
  await phone.open({ today, ledger: unlocked, pro: true });
  await phone.tab('Settings');
  await phone.control('switch', 'App lock').click();
  await expect(phone.control('switch', 'App lock')).toBeChecked();
  await phone.tab('Home');
  await phone.useDevPanel('Scan fails');

  await leaveFor(phone, 90);
  await expect(phone.heading('Evendraw is locked')).toBeVisible();
  await expectShutOut(phone);
  await passScan(phone);
  await phone.expectFigures(HOME);
});

test('it starts locked, with no figure mounted', async ({ phone, page }) => {
  await page.addInitScript(() => {
    window.textsWhileLocked = [];
    new MutationObserver(() => {
      const text = document.getElementById('app')?.textContent;
      if (text && (text.includes('is locked') || window.textsWhileLocked.length === 0))
        window.textsWhileLocked.push(text);
    }).observe(document, { childList: true, subtree: true });
  });
  await phone.open({ today, ledger, pro: true });
  await phone.expectFigures(HOME);
  expect(await page.evaluate(() => window.textsWhileLocked.join())).toMatch(/^\D*Evendraw is locked\D*$/);
});

test('figures are hidden on leaving, and a short absence needs no scan but a clock set back does', async ({
  phone,
}) => {
  await openThenFailScans(phone);
  await phone.setVisibility('hidden');
  await expect(phone.text(/\d/)).toHaveCount(0);
  await leaveFor(phone, 30);
  await phone.expectFigures(HOME);

  await phone.comeBackOn('2027-02-28');
  await expectShutOut(phone);
});

test('a half-typed form and its open sheet survive the lock, and Back reaches neither', async ({
  phone,
  page,
}) => {
  await openThenFailScans(phone);
  await phone.tap('+ Withdrawal');
  await phone.type('Note', 'Roof');
  await phone.tap('Account');
  await leaveFor(phone, 90);
  await expectShutOut(phone);
  await phone.pressBack();
  await page.keyboard.type('xyz');
  await expectShutOut(phone);

  await passScan(phone);
  await expect(phone.dialog('Account')).toBeVisible();
  await phone.pressBack();
  await expect(phone.field('Note')).toHaveValue('Roof');
});

test('a tapped reminder waits for the scan', async ({ phone }) => {
  await openThenFailScans(phone);
  await phone.setVisibility('hidden');
  await phone.useDevPanel('Tap a notification');
  await leaveFor(phone, 90);
  await expectShutOut(phone);
  await passScan(phone);
  await expect(phone.field('Amount')).toBeFocused();
});

test('the lock outlasts Pro, and turning it off takes a scan', async ({ phone }) => {
  await openThenFailScans(phone, false);
  await phone.tab('Settings');
  await phone.control('switch', 'App lock').click();
  await expect(phone.text('the app lock is still on')).toBeVisible();
  await leaveFor(phone, 90);
  await expectShutOut(phone);

  await passScan(phone);
  await phone.control('switch', 'App lock').click();
  await expect(phone.button('App lock, Pro')).toBeVisible();
});

test('turning the lock on takes a scan and an enrolled face', async ({ phone }) => {
  await phone.open({ today, ledger: unlocked, pro: true });
  await phone.useDevPanel('Scan fails');
  await phone.tab('Settings');
  await phone.control('switch', 'App lock').click();
  await expect(phone.text('the app lock is still off')).toBeVisible();

  await phone.useDevPanel('Passcode only');
  await leaveFor(phone, 90);
  await expect(phone.control('switch', 'App lock')).toBeDisabled();
  await expect(phone.text('Set one up in your phone’s settings')).toBeVisible();
});

test('removing the phone’s passcode does not shut the owner out', async ({ phone }) => {
  await openThenFailScans(phone);
  await phone.useDevPanel('No passcode');
  await leaveFor(phone, 90);
  await expect(phone.text('This phone has no passcode now')).toBeVisible();
  await phone.tap('Turn off the lock');
  await phone.tab('Settings');
  await expect(phone.control('switch', 'App lock')).not.toBeChecked();
});
