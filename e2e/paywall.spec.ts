import { ledgerWith } from '../test/ledgers';
import { expect, test } from './support/test';

const today = '2027-03-01';
const ledger = ledgerWith({ today, accounts: [{}, { name: 'Pension' }] });
const UNREACHABLE = "Can't reach the store, try again";

async function openPaywall(phone, storeSwitch = undefined) {
  await phone.open({ today, ledger });
  if (storeSwitch) await phone.useDevPanel(storeSwitch);
  await phone.tab('Settings');
  await phone.tap('Free plan');
}

test('acceptance 11: Buy in airplane mode shows the error and changes nothing', async ({ phone, page }) => {
  await openPaywall(phone, 'Store offline');
  await expect(phone.text('The prices did not load')).toBeVisible();
  const stored = () => page.evaluate(() => ({ ...localStorage }));
  const before = await stored();

  await phone.tap('Buy');
  await expect(phone.text(UNREACHABLE)).toBeVisible();
  expect(await stored()).toEqual(before);
  await phone.tap('Close');
  await expect(phone.button('Free plan')).toBeVisible();
});

test('prices load on a retry, and the terms follow the chosen plan', async ({ phone }) => {
  await openPaywall(phone, 'Store offline');
  await phone.tap('Restore');
  await expect(phone.dialog()).toContainText(UNREACHABLE);
  await phone.tap('OK');

  await phone.useDevPanel('Store offline');
  await phone.tap('Try again');
  await expect(phone.control('radio', 'Yearly, $19.99 a year, 7-day free trial')).toBeChecked();
  await expect(phone.text('$19.99 a year after a 7-day free trial. Renews automatically')).toBeVisible();
  await phone.choose('Monthly');
  await expect(phone.text('$2.99 a month. Renews automatically')).toBeVisible();
  await phone.choose('Lifetime');
  await expect(phone.text('Pay $49.99 once. Nothing renews.')).toBeVisible();

  await phone.tap('Restore');
  await expect(phone.dialog('Nothing was restored')).toBeVisible();
});

test('a refused purchase says so and grants nothing', async ({ phone }) => {
  await openPaywall(phone, 'Store refuses');
  await phone.tap('Buy');
  await expect(phone.announcements()).toContainText('The store refused this purchase');
  await phone.tap('Close');
  await expect(phone.button('Free plan')).toBeVisible();
});

test('a purchase approved later returns too, but not from under the Terms', async ({ phone }) => {
  await openPaywall(phone, 'Purchases wait');
  await phone.tap('Buy');
  await expect(phone.text('waiting for approval')).toBeVisible();
  await phone.tap('Terms');
  await phone.useDevPanel('Purchases wait');
  await phone.tap('Back');
  await expect(phone.button('Evendraw Pro, Yearly plan')).toBeVisible();
});

test('a subscriber who buys Lifetime is told that the subscription still renews', async ({ phone }) => {
  await phone.open({ today, ledger, pro: true });
  await phone.tab('Settings');
  await phone.tap('Restore purchases');
  await expect(phone.text('Evendraw Pro is restored.')).toBeVisible();

  await phone.tap('Evendraw Pro');
  await expect(phone.button('Buy')).toBeDisabled();
  await expect(phone.text('You have this plan.')).toBeVisible();
  await phone.choose('Lifetime');
  await expect(phone.text('Your subscription still renews')).toBeVisible();
  await phone.tap('Buy');
  await expect(phone.control('group', 'Evendraw Pro, Lifetime plan')).toBeVisible();
  await expect(phone.text('or you will be charged again')).toBeVisible();
  await expect(phone.button('Manage subscription')).toBeVisible();
});
