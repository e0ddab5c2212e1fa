import { accountDraft, changed, ledgerWith, withdrawal } from '../../test/ledgers';
import { addAccount } from './accounts';
import { nameField, noteField } from './textFields';
import { findWithdrawal, withdrawalCount } from './withdrawals/collection';

const TODAY = '2027-08-16';
const one = changed(ledgerWith({ today: TODAY }), TODAY, withdrawal({ amount: 1, date: TODAY }));
const save = (ledger, fields) => changed(ledger, TODAY, withdrawal({ amount: 2, date: TODAY, ...fields }));

/** That many entries in 2027, 2026 and so on. */
function holding(...counts) {
  const years = counts.map((length, index) => {
    const year = 2027 - index;
    const copy = (_, number) => ({
      ...one.withdrawals[2027][0],
      id: `${year}-${number}`,
      date: `${year}-06-01`,
    });
    return [year, Array.from({ length }, copy)];
  });
  return { ...one, withdrawals: Object.fromEntries(years) };
}

test('a year holds 2,000 withdrawals, which can still be edited', () => {
  const full = save(holding(1_999, 1), {});
  expect(() => save(full, {})).toThrow('2027 already has 2,000 withdrawals');
  expect(() => save(full, { id: '2026-0' })).toThrow('2027 already has 2,000 withdrawals');
  expect(findWithdrawal(save(full, { id: '2027-5' }), '2027-5').amount).toBe(2);
});

test('the records hold 20,000 withdrawals, which can still be edited', () => {
  const full = save(holding(1_999, ...Array(9).fill(2_000)), {});
  expect(() => save(full, { date: '2028-01-01' })).toThrow('20,000 withdrawals');
  expect(withdrawalCount(save(full, { id: '2020-5', date: '2028-01-01' }))).toBe(20_000);
});

test('dates run from 1900 to 2199', () => {
  expect(withdrawalCount(save(save(one, { date: '1900-01-01' }), { date: '2199-12-31' }))).toBe(3);
  expect(() => save(one, { date: '1899-12-31' })).toThrow('from 1900 to 2199');
  expect(() => save(one, { date: '2200-01-01' })).toThrow('from 1900 to 2199');
});

test('no total passes a safe integer', () => {
  const largest = (_, number) => ({ name: `Fund ${number}`, balance: 100_000_000_000_000 });
  const ledger = ledgerWith({ today: TODAY, currency: 'JOD', accounts: Array.from({ length: 90 }, largest) });
  expect(() => changed(ledger, TODAY, addAccount(accountDraft(largest(null, 90))))).toThrow('count exactly');
});

test('a name has 1 to 40 characters and a note up to 140', () => {
  const accepts = (field, lengths) => lengths.map((length) => field.safeParse('🌻'.repeat(length)).success);
  expect(accepts(nameField, [0, 1, 40, 41])).toEqual([false, true, true, false]);
  expect(accepts(noteField, [0, 140, 141])).toEqual([true, true, false]);
});
