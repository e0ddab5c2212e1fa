import { backupFile } from '../../src/db/backup';
import { oneMore, twoYears } from '../../test/storage/households';
import { expect, test } from '../support/test';
import { chooseFile, ledgerValues, restore, storedLedger, today } from './steps';

const file = backupFile(twoYears, '2027-01-20');
const [[first], [second]] = Object.values(twoYears.withdrawals);

const REFUSALS = {
  'This file is empty.': '',
  'This file is cut short': file.text.slice(0, -40),
  'made by another app': '{"version":7,"accounts":[]}',
  'a tax export, not a backup': '\uFEFFdate,account,type,amount,note\r\n2027-01-05,IRA,IRA,10.00,\r\n',
  'a PDF, not a backup': '%PDF-1.4\n',
  'a newer version of Evendraw': file.text.replace('"version":1', '"version":2'),
  'the same record twice': file.text.replace(`"${second.id}"`, `"${first.id}"`),
  'a withdrawal whose account is missing': file.text.replace('"accountId":"savings"', '"accountId":"gone"'),
  'an impossible date': file.text.replace('"date":"2026-03-01"', '"date":"2026-02-30"'),
  'an impossible amount': file.text.replace('"amount":', '"amount":-'),
  'over 25 MB': file.text.padEnd(25_000_001),
};

test('each file that cannot be restored gets its own message and changes nothing', async ({ phone }) => {
  await phone.open({ today, ledger: oneMore });
  await phone.tab('Settings');
  await phone.tap('Restore from a backup');
  const before = await ledgerValues(phone);

  for (const [message, text] of Object.entries(REFUSALS)) {
    await chooseFile(phone, { text });
    await expect(phone.dialog('Nothing was restored')).toContainText(message);
    await phone.tap('OK');
  }
  expect(await ledgerValues(phone)).toEqual(before);

  await chooseFile(phone, file);
  await chooseFile(phone, { text: '' }, 'Choose another file');
  await phone.tap('OK');
  await expect(phone.button('Choose a file')).toBeVisible();
});

test('a file that went through an editor and email restores the same', async ({ phone }) => {
  const reordered = Object.fromEntries(Object.entries(JSON.parse(file.text)).reverse());
  const text = `\uFEFF${JSON.stringify(reordered, null, '\t')}\n`.replaceAll('\n', '\r\n');
  await phone.open({ today });
  await restore(phone, { name: 'Mum’s copy (1).txt', text }, 'Restore');
  await phone.expectFigures({ 'Left this year': '$19,240.00' });
  expect(await storedLedger(phone)).toEqual({
    ...twoYears,
    plan: expect.objectContaining({ id: twoYears.plan.id }),
  });
});
