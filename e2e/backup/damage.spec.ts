import { backupFile } from '../../src/db/backup';
import { fromTheFuture, ROOTS, twoYears } from '../../test/storage/households';
import { expect, test } from '../support/test';
import {
  damage,
  ledgerValues,
  refuseReads,
  restore,
  sharedBy,
  storedLedger,
  today,
  withSettings,
} from './steps';

const file = backupFile(twoYears, '2027-01-20');
const locked = withSettings(twoYears, { lockEnabled: true });

test('a damaged year is named, can be shared as it is, and the rest opens', async ({ phone }) => {
  await phone.open({ today, ledger: twoYears });
  await damage(phone, /year:2026/);
  const values = await ledgerValues(phone);
  await phone.useDevPanel('Scan fails');
  await phone.expectFigures({
    Intact: '1 account, your allowances and your settings. 1 withdrawal in 2027.',
    Missing: 'The withdrawals in 2026.',
  });
  await expect(phone.text(/\$|Savings/)).toHaveCount(0);

  await phone.tap('Try again');
  await expect(phone.dialog('Still not opening')).toBeVisible();
  await phone.tap('OK');
  await phone.tap('Open what is intact');
  expect(JSON.parse((await sharedBy(phone, 'Share a copy first')).text)).toEqual(values);
  expect(await ledgerValues(phone)).toEqual(values);

  await phone.tap('Open what is intact');
  await phone.tap('Open my records');
  await phone.expectFigures({ 'Left this year': '$19,240.00' });
  expect(await storedLedger(phone)).toEqual({
    ...twoYears,
    withdrawals: { 2027: twoYears.withdrawals[2027] },
  });
});

test('damage to the last change gives the records before it, and says so', async ({ phone }) => {
  await phone.open({ today, ledger: twoYears });
  const earlier = await ledgerValues(phone);
  await phone.tap('+ Withdrawal');
  await phone.type('Amount', '50');
  await phone.tap('Save');
  await phone.expectFigures({ Withdrawn: '$750.00' });
  const written = Object.keys(await ledgerValues(phone)).find((key) => key.includes('year') && !earlier[key]);
  await damage(phone, new RegExp(written));

  await phone.expectFigures({ 'May be missing': 'The last change that you saved.' });
  await phone.tap('Open what is intact');
  await phone.tap('Open my records');
  await phone.expectFigures({ Withdrawn: '$700.00' });
});

for (const [words, edit] of [
  ['too damaged to open', undefined],
  ['Update the app', fromTheFuture],
] as const) {
  test(`“${words}” leaves the data alone until a backup replaces it`, async ({ phone }) => {
    await phone.open({ today, ledger: twoYears });
    await damage(phone, ROOTS, edit);
    await expect(phone.text(words)).toBeVisible();
    await expect(phone.button('Open what is intact')).toBeHidden();
    expect((await sharedBy(phone, 'Share a copy')).text).toContain('Roof');

    await restore(phone, file);
    await expect(phone.text('Backup restored.')).toBeVisible();
    await phone.expectFigures({ 'Left this year': '$19,240.00' });
  });
}

for (const label of ['Try again', 'Start again']) {
  test(`"${label}" opens the records once the storage answers`, async ({ phone }) => {
    await phone.open({ today, ledger: twoYears });
    const mend = await refuseReads(phone);
    await expect(phone.text('did not let Evendraw read')).toBeVisible();
    await mend();
    await phone.tap(label);
    await phone.expectFigures({ 'Left this year': '$19,240.00' });
    await expect(phone.dialog()).toBeHidden();
  });
}

test('storage that never answers can be started again, after a question', async ({ phone }) => {
  await phone.open({ today, ledger: twoYears });
  await refuseReads(phone);
  await phone.tap('Share a copy');
  await expect(phone.dialog('No copy was made')).toBeVisible();
  await phone.tap('OK');
  await phone.tap('Start again');
  await expect(phone.button('Delete everything')).toBeDisabled();
  await phone.tap('Cancel');
  expect(await storedLedger(phone)).toEqual(twoYears);

  await phone.tap('Start again');
  await phone.type('Type DELETE to confirm', 'DELETE');
  await phone.tap('Delete everything');
  await expect(phone.button('Next')).toBeVisible();
  expect(await ledgerValues(phone)).toEqual({});
});

for (const [lock, ledger, keys] of [
  ['was on', locked, /year:2026/],
  ['may have been on', twoYears, ROOTS],
] as const) {
  test(`where the lock ${lock}, a failed scan shares, deletes and replaces nothing`, async ({
    phone,
    page,
  }) => {
    const downloads = [];
    page.on('download', (download) => downloads.push(download));
    const expectRefusal = () => phone.dialog('Not unlocked').getByRole('button', { name: 'OK' }).click();
    await phone.open({ today, ledger });
    await damage(phone, keys);
    const values = await ledgerValues(phone);
    await phone.useDevPanel('Scan fails');

    await phone.tap('Share a copy');
    await expectRefusal();
    await phone.tap('Start again');
    await phone.type('Type DELETE to confirm', 'DELETE');
    await phone.tap('Delete everything');
    await expectRefusal();
    await phone.tap('Cancel');
    await restore(phone, file);
    await expectRefusal();
    expect(downloads).toEqual([]);

    await phone.tap('Back');
    await phone.useDevPanel('No passcode');
    expect(JSON.parse((await sharedBy(phone, 'Share a copy')).text)).toEqual(values);
  });
}

test('intact records keep their lock', async ({ phone }) => {
  await phone.open({ today, ledger: locked });
  await damage(phone, /year:2026/);
  await phone.useDevPanel('Passcode only');
  await phone.tap('Open what is intact');
  await phone.tap('Open my records');
  await phone.expectFigures({ Withdrawn: '$700.00' });
  expect((await storedLedger(phone)).plan.lockEnabled).toBe(true);
});
