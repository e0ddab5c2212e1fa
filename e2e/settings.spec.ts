import { recordBackup, setPreferences } from '../src/domain/preferences';
import { changed, ledgerWith, withdrawal } from '../test/ledgers';
import { expectReminders } from './support/expectReminders';
import { expect, test } from './support/test';

const today = '2027-03-01';
const ledger = ledgerWith({ today });

test('each paid row is a padlock that opens the Paywall on what was wanted', async ({ phone }) => {
  await phone.open({ today, ledger });
  await phone.tab('Settings');
  for (const [row, headline] of Object.entries({
    'Plan base': 'Plan each year your way',
    'Auto-recalculate': 'Plan each year your way',
    History: 'Look back on every year',
    Reports: 'Be ready for tax time',
    Reminders: 'Get a monthly reminder',
    'App lock': 'Lock it with your face',
  })) {
    await phone.tap(`${row}, Pro`);
    await expect(phone.heading(headline)).toBeVisible();
    await phone.tap('Close');
  }
});

test('text size and auto-recalculate last across launches', async ({ phone, page }) => {
  await phone.open({ today, ledger: changed(ledger, today, recordBackup), pro: true });
  await phone.tab('Settings');
  await expect(phone.button('Save a backup, Last made March 1, 2027')).toBeVisible();
  await expect(phone.text('Text size')).toHaveCSS('font-size', '17px');
  await phone.control('switch', 'Auto-recalculate').click();
  await phone.pick('Text size', 'Largest');
  await expect(phone.button('Text size, Largest')).toBeVisible();

  await page.reload();
  await phone.tab('Settings');
  await expect(phone.text('Text size')).toHaveCSS('font-size', /^2[34]/);
  await expect(phone.control('switch', 'Auto-recalculate')).toBeChecked();
});

test('changing the currency asks first and converts nothing', async ({ phone }) => {
  await phone.open({ today, ledger });
  await phone.tab('Settings');
  await phone.tap('Currency');
  await phone.choose('Euro');
  await phone.tap('Cancel');
  await expect(phone.control('radio', 'Euro')).not.toBeChecked();

  await phone.page.getByLabel('Search currencies').fill('JPY');
  await phone.page.getByRole('radio', { name: 'JPY' }).click();
  await expect(phone.dialog()).toContainText('nothing is converted. 500 USD becomes 500 JPY');
  await phone.tap('Change currency');
  await phone.tab('Home');
  await phone.expectFigures({ 'Left this year': '¥20,000' });
});

test('a currency that would round an amount away is refused', async ({ phone }) => {
  await phone.open({ today, ledger: changed(ledger, today, withdrawal({ amount: 10_50, date: today })) });
  await phone.tab('Settings');
  await phone.tap('Currency');
  await phone.page.getByLabel('Search currencies').fill('JPY');
  await phone.page.getByRole('radio', { name: 'JPY' }).click();
  await phone.tap('Change currency');
  await expect(phone.dialog('Not saved')).toContainText(
    '$499,989.50 (the balance of Savings) would be rounded',
  );
  await phone.tap('OK');
  await phone.tap('Back');
  await phone.tab('Home');
  await phone.expectFigures({ 'Left this year': '$19,989.50' });
});

test('the disclaimer, Terms and Privacy can be read offline', async ({ phone, context }) => {
  await phone.open({ today, ledger });
  await phone.tab('Settings');
  await context.setOffline(true);
  for (const [row, words] of Object.entries({
    Disclaimer: 'no financial, tax or investment advice',
    Terms: 'A subscription renews automatically',
    Privacy: 'Your records stay on your phone',
  })) {
    await phone.tap(row);
    await expect(phone.text(words)).toBeVisible();
    await phone.tap('Back');
  }
});

test('Delete all data takes the typed word, and leaves only Pro behind', async ({ phone, page }) => {
  await phone.open({ today, ledger: changed(ledger, today, setPreferences({ reminderDay: 5 })), pro: true });
  await phone.tap('+ Withdrawal');
  await phone.type('Amount', '3000');
  await phone.tap('Save');
  await expectReminders(phone, /\$17,000\.00 left/);

  await phone.tab('Settings');
  await phone.tap('Delete all data');
  await expect(phone.dialog()).toContainText('save a backup first');
  await phone.type('Type DELETE to confirm', 'DELET');
  await expect(phone.button('Delete everything')).toBeDisabled();
  await phone.type('Type DELETE to confirm', 'Delete ');
  await phone.tap('Delete everything');

  await expect(phone.button('Next')).toBeVisible();
  await expect(page.locator('body')).not.toContainText('3,000');
  await expectReminders(phone, 'Notifications: 0 scheduled');
  const stored = await page.evaluate(() => Object.values(localStorage).join());
  expect(stored).not.toMatch(/savings|300000/i);
  expect(stored).toContain('"isPro":true');
});

test('a deletion that storage refuses says so and keeps the records', async ({ phone, page }) => {
  await phone.open({ today, ledger });
  await phone.tab('Settings');
  await phone.tap('Delete all data');
  await phone.type('Type DELETE to confirm', 'DELETE');
  await phone.setStorageFull(true);
  await phone.tap('Delete everything');
  await expect(phone.dialog('Not deleted')).toBeVisible();
  await page.reload();
  await phone.expectFigures({ 'Left this year': '$20,000.00' });
});
