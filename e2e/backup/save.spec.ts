import { twoYears } from '../../test/storage/households';
import { expect, test } from '../support/test';
import { sharedBy, storedLedger, today } from './steps';

test('a backup holds hidden years and no entitlement, and counts only once the user says it is saved', async ({
  phone,
}) => {
  await phone.open({ today, ledger: twoYears });
  await phone.tap('Save a backup');
  await phone.expectFigures({
    'Last backup': 'None yet',
    Years: '2026 to 2027',
    Accounts: '1',
    Withdrawals: '2',
  });
  await expect(phone.text('Anyone who has the file can read it.')).toBeVisible();

  const file = await sharedBy(phone, 'Save the file');
  expect(file.name).toBe('evendraw-backup-2027-03-01.json');
  expect(JSON.parse(file.text)).toEqual({ app: 'Evendraw', version: 1, madeOn: today, ledger: twoYears });
  await phone.tap('No, not yet');
  await phone.expectFigures({ 'Last backup': 'None yet' });
  expect(await storedLedger(phone)).toEqual(twoYears);

  await sharedBy(phone, 'Save the file');
  await phone.tap('Yes, I saved it');
  await expect(phone.button('+ Withdrawal')).toBeVisible();
  await expect(phone.button('Not now')).toBeHidden();
  expect((await storedLedger(phone)).plan).toMatchObject({ lastBackupOn: today, backupDueOn: null });
});

test('a file that cannot be made is reported and not counted', async ({ phone, page }) => {
  await phone.open({ today, ledger: twoYears });
  await phone.tap('Save a backup');
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('No space.');
    };
  });
  await phone.tap('Save the file');
  await expect(phone.dialog('No backup was made')).toBeVisible();
  await phone.tap('OK');
  await phone.expectFigures({ 'Last backup': 'None yet' });
});

test('"Not now" puts the suggestion away without claiming a backup', async ({ phone }) => {
  await phone.open({ today, ledger: twoYears });
  await expect(phone.text('If you lose this phone, you could lose your records.')).toBeVisible();
  await phone.tap('Not now');
  await expect(phone.button('Save a backup')).toBeHidden();
  expect((await storedLedger(phone)).plan).toMatchObject({ lastBackupOn: null, backupDueOn: null });
});
