import { setPreferences } from '../src/domain/preferences';
import { changed, ledgerWith } from '../test/ledgers';
import { expectReminders } from './support/expectReminders';
import { expect, test } from './support/test';

const today = '2027-03-10';
const ledger = ledgerWith({ today });
const withReminders = changed(ledger, today, setPreferences({ reminderDay: 15 }));
const PROMPT = "Time to log this month's withdrawal";
const NONE = 'Notifications: 0 scheduled';

test('reminders follow the switch, the day, each withdrawal and the lock', async ({ phone }) => {
  await phone.open({ today, ledger, pro: true });
  await phone.tab('Settings');
  await phone.control('switch', 'Reminders').click();
  await phone.pickDate('Reminder day', '2027-03-28');
  await phone.pickDate('Reminder day', '2027-03-29');
  await expect(phone.button('Reminder day, Day 28 of each month')).toBeVisible();
  await expectReminders(phone, `2027-03-28: ${PROMPT} — $20,000.00 left this year`, `2028-01-28: ${PROMPT}`);

  await phone.useDevPanel('Tap a notification');
  await phone.type('Amount', '3000');
  await phone.tap('Save');
  await expectReminders(phone, `2027-12-28: ${PROMPT} — $17,000.00 left this year`);

  await phone.control('switch', 'App lock').click();
  await expectReminders(phone, `2027-03-28: ${PROMPT}`);
  await phone.control('switch', 'Reminders').click();
  await expectReminders(phone, NONE);
});

test('refused permission leaves the switch off and links to the phone’s settings', async ({
  phone,
  page,
}) => {
  await phone.open({ today, ledger, pro: true });
  await phone.useDevPanel('Permission refused');
  await phone.tab('Settings');
  await expect(phone.button('Open phone settings')).toBeHidden();
  await phone.control('switch', 'Reminders').click();

  const opened = page.waitForEvent('dialog').then((alert) => alert.dismiss().then(() => alert.message()));
  await phone.tap('Open phone settings');
  expect(await opened).toContain('Settings');
  await expect(phone.control('switch', 'Reminders')).not.toBeChecked();
  await expectReminders(phone, NONE);
  await phone.tap('Leave off');
  await expect(phone.button('Open phone settings')).toBeHidden();
});

test('permission withdrawn later pauses reminders until it is given back', async ({ phone }) => {
  await phone.open({ today, ledger: withReminders, pro: true });
  await phone.tab('Settings');
  await phone.useDevPanel('Permission refused');
  await phone.comeBackOn(today);
  await expect(phone.button('Open phone settings')).toBeVisible();
  await expect(phone.control('switch', 'Reminders')).not.toBeChecked();
  await expectReminders(phone, NONE);

  await phone.useDevPanel('Permission refused');
  await phone.comeBackOn(today);
  await expect(phone.button('Reminder day, Day 15 of each month')).toBeVisible();
  await expectReminders(phone, /^2027-03-15/);
});

test('a tapped reminder neither stacks a second form nor wipes a half-typed one', async ({ phone }) => {
  await phone.open({ today, ledger: withReminders, pro: true });
  await phone.tap('+ Withdrawal');
  await phone.type('Amount', '3000');
  await phone.useDevPanel('Tap a notification');
  await phone.tap('Save');
  await phone.expectFigures({ 'Left this year': '$17,000.00' });
});

test('a tapped reminder leaves an open question, and the screen under it, alone', async ({ phone }) => {
  await phone.open({ today, ledger: withReminders, pro: true });
  await phone.tab('Settings');
  await phone.tap('Currency');
  await phone.choose('Euro');
  await phone.useDevPanel('Tap a notification');
  await phone.tap('Change currency');
  await expect(phone.button('Currency, Euro (EUR)')).toBeVisible();
});

test('January’s reminder opens the form once the new year has its allowance', async ({ phone }) => {
  await phone.open({ today: '2028-01-15', ledger: withReminders, pro: true });
  await phone.useDevPanel('Tap a notification');
  await phone.tap('Confirm');
  await expect(phone.field('Amount')).toBeVisible();
  await expectReminders(phone, `2028-02-15: ${PROMPT} — $20,000.00 left this year`);
});
