import * as fc from 'fast-check';

import { ledgerArbitrary } from '../../test/ledgerArbitrary';
import backup from '../../test/storage/fixtures/v1.backup.json';
import dump from '../../test/storage/fixtures/v1.stored.json';
import { fileOf } from '../../test/storage/households';
import { backupFile, readBackup } from './backup';

const { name, text } = backupFile(backup.ledger, '2027-01-07');
const restored = { ok: true, ledger: backup.ledger, madeOn: '2027-01-07' };
const refusal = (words) => ({ ok: false, message: expect.stringContaining(words) });

function edited(edit) {
  const file = JSON.parse(text);
  edit(file.ledger, file);
  return JSON.stringify(file);
}

test('a backup is named for its day', () => {
  expect(name).toBe('evendraw-backup-2027-01-07.json');
});

test('any ledger that the app can make comes back the same', () =>
  fc.assert(
    fc.asyncProperty(ledgerArbitrary, async (ledger) => {
      expect(await readBackup(fileOf(backupFile(ledger, '2027-01-07').text))).toEqual({
        ...restored,
        ledger,
      });
    }),
  ));

const reversedKeys = (_, value) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

test.each([
  ['a byte-order mark', `\uFEFF${text}`],
  ['tabs and CRLF', `${JSON.stringify(backup, null, '\t')}\n`.replaceAll('\n', '\r\n')],
  ['keys in another order', JSON.stringify(backup, reversedKeys)],
  ['instants without milliseconds', text.replaceAll('.000Z', '+00:00')],
  ['an entitlement added', edited((ledger, file) => (ledger.entitlement = file.entitlement = 'pro'))],
  [
    'lists in another order',
    edited((ledger) => [ledger.accounts, ledger.yearPlans].map((list) => list.reverse())),
  ],
  [
    'withdrawals misfiled',
    edited(
      (ledger) =>
        (ledger.withdrawals = { 1999: Object.values(ledger.withdrawals).flat().reverse(), 2027: [] }),
    ),
  ],
])('a file with %s restores the same', async (_, variant) => {
  expect(await readBackup(fileOf(variant))).toEqual(restored);
});

test.each(['backup (1).txt', 'backup.pdf', 'backup.csv', 'attachment'])(
  'a file renamed %s restores the same',
  async (newName) => {
    expect(await readBackup(fileOf(text, newName))).toEqual(restored);
  },
);

test.each([
  ['is empty', ''],
  ['is empty', '\uFEFF\r\n'],
  ['another app', '{"version":7,"accounts":[]}'],
  ['another app', '[1,2]'],
  ['not an Evendraw backup', 'null'],
  ['not an Evendraw backup', 'Shopping list'],
  ['a tax export', '\uFEFFdate,account,type,amount,note\r\n2027-01-05,IRA,IRA,10.00,\r\n'],
  ['a tax export', '"date";"account";"type";"amount";"note"'],
  ['a PDF', '%PDF-1.4\n'],
  ['a copy of damaged records', JSON.stringify(dump)],
  ['a newer version', '{"app":"Evendraw","version":99}'],
  ['missing or damaged', edited((_, file) => delete file.ledger)],
  ['missing or damaged', edited((_, file) => (file.version = 0))],
])('says “%s” of a file that is not a backup (%#)', async (words, content) => {
  expect(await readBackup(fileOf(content))).toEqual(refusal(words));
});

test('a file cut short at any point says so', async () => {
  for (let length = 1; length < text.length; length += 7) {
    expect(await readBackup(fileOf(text.slice(0, length)))).toEqual(refusal('cut short'));
  }
});

test.each([
  ['withdrawals.2027.0.id', 'move', 'the same record twice'],
  ['accounts.2.id', 'rrif', 'the same record twice'],
  ['minimums.1.id', 'minimum-2026', 'the same record twice'],
  ['yearPlans.0.year', 2027, 'the same record twice'],
  ['withdrawals.2027.0.accountId', 'gone', 'a withdrawal whose account is missing'],
  ['regulars.0.accountId', 'gone', 'a regular withdrawal whose account is missing'],
  ['minimums.0.accountId', 'gone', 'a required minimum whose account is missing'],
  ['minimums.0.ownerId', 'gone', 'whose owner is missing'],
  ['withdrawals.2026.2.movedToAccountId', 'gone', 'a move'],
  ['regulars.0.movedToAccountId', 'rrif', 'a move'],
  ['withdrawals.2027.0.date', '2027-02-29', 'an impossible date'],
  ['withdrawals.2027.0.date', '2200-01-01', 'an impossible date'],
  ['withdrawals.2026.0.opening.takenSince', { soon: 1 }, 'an impossible date'],
  ['changedAt', '2027-01-05T10:00:00+99:99', 'an impossible date'],
  ['regulars.0.settledCount', 7_000, 'an impossible date'],
  ['minimums.0.deadline', '2025-12-31', 'an impossible date'],
  ...[0, -1, 10.5, '10', null, 100_000_000_001].map((amount) => [
    'withdrawals.2027.0.amount',
    amount,
    'an impossible amount',
  ]),
  ['withdrawals.2027.0.taxWithheld', 185_256, 'an impossible amount'],
  ['withdrawals.2026.0.amount', 299_999, 'an impossible amount'],
  ['accounts.0.balance', -1, 'an impossible amount'],
  ['accounts.0.balance', Number.MAX_SAFE_INTEGER, 'count exactly'],
  ['yearPlans.1.allowance', 2_050_020, 'an allowance that does not match'],
  ['yearPlans.1.rate', 1_001, 'a rate'],
  ['yearPlans', [], 'no allowance'],
  ['plan.currency', 'XAU', 'a currency'],
  ['accounts.0.name', 'n'.repeat(41), '40 characters'],
  ['regulars.0.note', 'n'.repeat(141), '140 characters'],
  ['accounts.0.type', 'Yacht', 'missing or damaged'],
])('refuses %s set to %j', async (path, value, words) => {
  const steps = path.split('.');
  const field = steps.pop();
  const flawed = edited((ledger) => (steps.reduce((part, step) => part[step], ledger)[field] = value));
  expect(await readBackup(fileOf(flawed))).toEqual(refusal(words));
});

test('an enormous list is refused for its length', async () => {
  const flawed = edited((ledger) => (ledger.owners = Array(500_000).fill({})));
  expect(await readBackup(fileOf(flawed))).toEqual(refusal('more records'));
});

test('a file over 25 MB is refused before it is read', async () => {
  const readText = jest.fn();
  expect(await readBackup({ name, bytes: 25_000_001, readText })).toEqual(refusal('over 25 MB'));
  expect(readText).not.toHaveBeenCalled();
});

test.each([
  [name, 'could not be opened'],
  ['Report.PDF', 'a PDF'],
])('says why %s could not be read as text', async (fileName, words) => {
  const readText = () => Promise.reject(new Error('The text encoding is unknown.'));
  expect(await readBackup({ name: fileName, bytes: 10, readText })).toEqual(refusal(words));
});
