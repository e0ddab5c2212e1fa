import { backupFile } from '../../src/db/backup';
import { changed, ledgerWith, newYear, withdrawal } from '../../test/ledgers';
import { afterSetup, oneMore, twoYears } from '../../test/storage/households';
import { expect, test } from '../support/test';
import { chooseFile, ledgerValues, restore, sharedBy, storedLedger, today, withSettings } from './steps';

const file = backupFile(twoYears, '2027-01-20');

async function openSettings(phone, options = {}) {
  await phone.open({ today, ledger: oneMore, ...options });
  await phone.tab('Settings');
}

/** Every figure and row on the screens that show records, as a screen reader hears them. */
async function everyFigure(phone) {
  const screens = [];
  // Pace and Rate Lab draw their lower parts second, so those tabs wait for a heading there.
  const headings = {
    Home: '2027',
    Accounts: 'Accounts',
    Pace: 'Monthly totals',
    'Rate Lab': 'Balance over the years',
  };
  for (const [tab, heading] of Object.entries(headings)) {
    await phone.tab(tab);
    await expect(phone.heading(heading)).toBeVisible();
    screens.push(await phone.page.getByRole('main').ariaSnapshot());
  }
  await phone.tab('Settings');
  await phone.tap('History');
  screens.push(await phone.button('2026').ariaSnapshot());
  await phone.tap('Back');
  return screens;
}

test('recovery of a two-year household: back up, delete all data, restore from Setup, and every figure is the same', async ({
  phone,
}) => {
  const accounts = [{ name: 'IRA', type: 'IRA' as const, balance: 400_000_00 }, { balance: 100_000_00 }];
  const lastYear = changed(
    ledgerWith({ today: '2026-01-05', accounts }),
    '2026-12-31',
    withdrawal({ accountId: 'ira', amount: 12_000_00, date: '2026-04-01', taxWithheld: 1_200_00 }),
    withdrawal({ amount: 8_000_00, date: '2026-12-31', note: 'Zoë’s "wedding" 🎉' }),
  );
  const ledger = changed(
    changed(lastYear, '2027-01-02', newYear(425)),
    '2027-02-10',
    withdrawal({ accountId: 'ira', amount: 3_000_50, date: '2027-02-10' }),
  );
  await openSettings(phone, { ledger, pro: true });
  await phone.tap('Save a backup');
  const saved = await sharedBy(phone, 'Save the file');
  await phone.tap('Yes, I saved it');
  await phone.tap('Dismiss message');
  const before = await everyFigure(phone);

  await phone.tab('Settings');
  await phone.tap('Delete all data');
  await phone.type('Type DELETE to confirm', 'DELETE');
  await phone.tap('Delete everything');
  await expect(phone.button('Next')).toBeVisible();
  expect(await ledgerValues(phone)).toEqual({});

  await restore(phone, saved, 'Restore');
  await expect(phone.text('Backup restored.')).toBeVisible();
  await phone.expectFigures({
    'Left this year': '$17,399.50',
    Allowance: '$20,400.00',
    Withdrawn: '$3,000.50',
  });
  await phone.page.reload();
  expect(await everyFigure(phone)).toEqual(before);
  expect(await storedLedger(phone)).toEqual({
    ...ledger,
    plan: { ...ledger.plan, lastBackupOn: today, backupDueOn: null },
  });
});

test('a restore shows the file in its own currency, asks, and can be put back and forth', async ({
  phone,
}) => {
  const inYen = ledgerWith({ today: '2027-01-03', currency: 'JPY', accounts: [{ balance: 9_000_000 }] });
  await openSettings(phone);
  await phone.tap('Restore from a backup');
  await expect(phone.button('Choose a file')).toBeVisible();
  await expect(phone.button('Put back earlier records')).toBeHidden();
  await chooseFile(phone, backupFile(inYen, '2027-01-04'));
  await phone.expectFigures({ 'Total balance': 'In the backup: ¥9,000,000, On this phone: $497,775.00' });
  await expect(phone.text('This phone has 3 withdrawals that the backup does not.')).toBeVisible();
  await phone.tap('Restore this backup');
  await phone.tap('Cancel');
  expect(await storedLedger(phone)).toEqual(oneMore);

  await phone.tap('Restore this backup');
  await phone.tap('Replace my records');
  await phone.expectFigures({ 'Left this year': '¥360,000' });
  expect((await storedLedger(phone)).plan).toMatchObject({ lastBackupOn: '2027-01-04', backupDueOn: null });

  for (const left of ['$19,215.00', '¥360,000', '$19,215.00']) {
    await phone.tab('Settings');
    await phone.tap('Restore from a backup');
    await phone.tap('Put back earlier records');
    await phone.tap('Put them back');
    await phone.expectFigures({ 'Left this year': left });
  }
  expect(await storedLedger(phone)).toEqual(oneMore);
});

test('a restore whose write fails changes nothing, and can be tried again', async ({ phone }) => {
  await openSettings(phone);
  await phone.setStorageFull(true);
  await restore(phone, file);
  await expect(phone.dialog('Not saved')).toContainText('nothing has changed');
  await phone.tap('OK');
  expect(await storedLedger(phone)).toEqual(oneMore);

  await phone.setStorageFull(false);
  await phone.tap('Restore this backup');
  await phone.tap('Replace my records');
  await phone.expectFigures({ Withdrawn: '$700.00' });
});

test('a backup from last year leads into the new year’s question', async ({ phone }) => {
  await openSettings(phone);
  await restore(phone, backupFile(afterSetup, '2026-06-01'));
  await expect(phone.dialog('Set your allowance for 2027')).toBeVisible();
  await phone.tap('Confirm');
  await phone.expectFigures({ 'Left this year': '$20,000.00' });
  await expect(phone.text('you could lose your changes since June 1, 2026.')).toBeVisible();
});

test('a restore never grants Pro', async ({ phone }) => {
  const ledger = ledgerWith({ today, accounts: [{}, { name: 'Second' }, { name: 'Third' }] });
  const entitlement = { isPro: true, productId: 'lifetime', expiresAt: null };
  const text = JSON.stringify({ ...JSON.parse(backupFile(ledger, today).text), entitlement });
  await openSettings(phone);
  await restore(phone, { text });
  await phone.tab('Accounts');
  await expect(phone.button('Second')).toBeVisible();
  await expect(phone.button('Third')).toBeHidden();
  expect((await storedLedger(phone)).accounts).toHaveLength(3);
});

for (const [phoneHas, inFile, after] of [
  ['Face enrolled', { lockEnabled: true, reminderDay: 5 }, { lockEnabled: true, reminderDay: 5 }],
  ['Passcode only', { lockEnabled: true }, { lockEnabled: false }],
  ['No passcode', { lockEnabled: true }, { lockEnabled: false }],
  ['Permission refused', { reminderDay: 5 }, { reminderDay: null }],
] as const) {
  test(`the lock and reminders in a file fit the phone: ${phoneHas}`, async ({ phone }) => {
    await openSettings(phone, { pro: true });
    await phone.useDevPanel(phoneHas);
    await restore(phone, backupFile(withSettings(twoYears, inFile), today));
    await expect(phone.text('Backup restored.')).toBeVisible();
    expect((await storedLedger(phone)).plan).toMatchObject(after);
  });
}

test('a lock that is on stays on after restoring a file without it', async ({ phone }) => {
  await openSettings(phone, { ledger: withSettings(oneMore, { lockEnabled: true }), pro: true });
  await restore(phone, file);
  await expect(phone.text('Backup restored.')).toBeVisible();
  expect((await storedLedger(phone)).plan.lockEnabled).toBe(true);
});
