import { balanceOf, changed, ledgerWith, withdrawal } from '../../../test/ledgers';
import { typeBalance } from '../accounts';
import { setPreferences } from '../preferences';
import { undoOf } from './undo';

const today = '2027-03-01';
const before = ledgerWith({ today });
const after = changed(before, today, withdrawal({ amount: 800_00, date: today }));

test('it restores the records and keeps a setting that was changed since', () => {
  const undone = changed(after, today, setPreferences({ textScale: 1.4 }), undoOf(before, after));
  expect(undone.withdrawals).toEqual({});
  expect(balanceOf(undone)).toBe(500_000_00);
  expect(undone.plan).toMatchObject({ textScale: 1.4, lastAccountId: null });
});

test('it never throws away a balance that was typed since', () => {
  expect(() => changed(after, today, typeBalance('savings', 1_00), undoOf(before, after))).toThrow(
    'can no longer be undone',
  );
});
