import { setPreferences } from '../src/domain/preferences';
import { changed, ledgerWith, newYear, withdrawal } from '../test/ledgers';
import { expectReminders } from './support/expectReminders';
import { expect, test } from './support/test';

const today = '2027-03-01';
const ledger = ledgerWith({ today, accounts: [{}, { name: 'Pension' }] });

test('acceptance 7: a free user with two accounts who taps Add account meets the Paywall', async ({
  phone,
}) => {
  await phone.open({ today, ledger });
  await phone.tab('Accounts');
  await phone.tap('Add account');
  await expect(phone.heading('Add all your accounts')).toBeVisible();
  await expect(phone.button('Buy')).toBeEnabled();
});

test('acceptance 8: the yearly plan allows a third account and enables Reports', async ({ phone }) => {
  await phone.open({ today, ledger });
  await phone.tab('Accounts');
  await phone.tap('Add account');
  await expect(phone.control('radio', 'Yearly')).toBeChecked();
  await phone.tap('Buy');

  await phone.tap('Add account');
  await phone.type('Account name', 'Third');
  await phone.type('Current balance', '1000');
  await phone.tap('Save');
  await expect(phone.dialog()).toContainText('New allowance');
  await phone.pressBack();
  await expect(phone.button('Third, $1,000.00')).toBeVisible();

  await phone.tab('Settings');
  await phone.tap('Reports');
  await expect(phone.heading('Reports')).toBeVisible();
});

test('buying, lapsing and buying again loses nothing', async ({ phone, page }) => {
  const lastYear = changed(
    ledgerWith({ today: '2026-06-01', accounts: [{}, { name: 'Pension' }, { name: 'Third' }] }),
    '2026-06-01',
    withdrawal({ amount: 1_000_00, date: '2026-06-01', accountId: 'third' }),
    setPreferences({ reminderDay: 5, autoRecalc: true }),
  );
  const thisYear = withdrawal({ amount: 960_00, date: today, accountId: 'third' });
  await phone.open({ today, ledger: changed(lastYear, today, newYear(), thisYear) });
  const records = () =>
    page.evaluate(() =>
      Object.entries(localStorage)
        .filter(([key]) => key.includes(':ledger:'))
        .sort(),
    );
  const before = await records();

  const buyAndFindEverything = async () => {
    await phone.tab('Settings');
    await phone.tap('Free plan');
    await phone.tap('Buy');
    await expect(phone.control('switch', 'Auto-recalculate')).toBeChecked();
    await expectReminders(phone, /^2027-03-05.*\$59,000\.00 left/);
    await phone.tap('History');
    await expect(page.getByRole('button', { name: /^2026.*\$1,000\.00/ })).toBeVisible();
    await phone.tap('Back');
    await phone.tab('Accounts');
    await expect(phone.button('Third, $498,040.00')).toBeVisible();
  };

  await buyAndFindEverything();
  await phone.useDevPanel('Pro expired');
  await expect(phone.button('Third')).toBeHidden();
  await expectReminders(phone, 'Notifications: 0 scheduled');
  await phone.tab('Home');
  await phone.expectFigures({ 'Left this year': '$59,000.00' });
  await buyAndFindEverything();
  expect(await records()).toEqual(before);
});
