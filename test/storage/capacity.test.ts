import { backupFile, readBackup } from '@/db/backup';
import { MAX_NOTE_LENGTH, MAX_WITHDRAWALS, MAX_WITHDRAWALS_A_YEAR } from '@/domain/limits';
import { changeCurrency } from '@/domain/money/changeCurrency';

import { changed, ledgerWith } from '../ledgers';
import { fileOf, phoneAfter, twoYears } from './households';
import { ANDROID_TOTAL_BYTES, ANDROID_VALUE_BYTES } from './simulatedPhone';

const uuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

/** As many withdrawals as are allowed, with every field at its longest and no value that could be shared. */
function largestLedger(character) {
  const ledger = ledgerWith({
    today: '2027-01-07',
    currency: 'JOD',
    accounts: [{ id: uuid(1) }, { id: uuid(2) }],
  });
  const withdrawals = {};
  for (let index = 0; index < MAX_WITHDRAWALS; index++) {
    const year = 2018 + Math.floor(index / MAX_WITHDRAWALS_A_YEAR);
    const stamp = new Date(Date.UTC(2027, 0, 1) + index).toISOString();
    const digits = [...index.toString(16).padStart(4, '0')];
    const ending = digits.map((digit) =>
      String.fromCodePoint(character.codePointAt(0) + parseInt(digit, 16)),
    );
    (withdrawals[year] ??= []).push({
      ...twoYears.withdrawals[2027][0],
      id: uuid(index),
      date: `${year}-06-15`,
      accountId: uuid(1),
      movedToAccountId: uuid(2),
      amount: 400_000_000_000 + 10 * index,
      taxWithheld: 400_000_000_000 + 10 * index,
      note: character.repeat(MAX_NOTE_LENGTH - ending.length) + ending.join(''),
      debited: false,
      createdAt: stamp,
      updatedAt: stamp,
    });
  }
  return { ...ledger, withdrawals };
}

test.each(['年', '👵'])('20,000 notes full of %s fit on Android three times over', async (character) => {
  const ledger = largestLedger(character);
  const phone = await phoneAfter([ledger], 'android');
  const oneCopy = phone.peakBytes;
  expect(oneCopy).toBeGreaterThan(MAX_WITHDRAWALS * MAX_NOTE_LENGTH * Buffer.byteLength(character));
  await phone.store.replace(ledger);
  await phone.store.save(changed(ledger, '2027-01-07', changeCurrency('USD')));
  await phone.store.replace(ledger);
  const { 2026: last, 2027: current } = ledger.withdrawals;
  await phone.store.save({
    ...ledger,
    withdrawals: { ...ledger.withdrawals, 2026: [...last], 2027: [...current] },
  });
  await phone.store.replace(ledger);

  const stored = await phone.relaunched().store.load();
  expect(JSON.stringify(stored.ledger.withdrawals) === JSON.stringify(ledger.withdrawals)).toBe(true);
  const values = await phone.storage.multiGet(await phone.storage.getAllKeys());
  expect(Math.max(...values.map(([, text]) => Buffer.byteLength(text)))).toBeLessThan(ANDROID_VALUE_BYTES);
  expect(phone.peakBytes).toBeGreaterThan(3 * oneCopy);
  expect(phone.peakBytes).toBeLessThan(ANDROID_TOTAL_BYTES);
});

describe('a backup of the largest ledger', () => {
  const ledger = largestLedger('👵');
  const [first, ...rest] = ledger.withdrawals[2027];
  const read = (withdrawals) => readBackup(fileOf(backupFile({ ...ledger, withdrawals }, '2027-01-07').text));

  test('restores, even after an editor has indented it', async () => {
    const { text } = backupFile(ledger, '2027-01-07');
    const reading = await readBackup(
      fileOf(JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')),
    );
    expect(reading.ledger).toEqual(ledger);
  });

  test('is refused with one more in all, or one more in a year', async () => {
    const extra = { ...first, id: 'extra' };
    expect((await read({ ...ledger.withdrawals, 2030: [{ ...extra, date: '2030-01-01' }] })).message).toMatch(
      'more than 20,000',
    );
    expect((await read({ 2026: [first, extra], 2027: rest })).message).toMatch('more than 2,000');
  });
});
