import { accountDraft, changed, ledgerWith, withdrawal } from '../../../test/ledgers';
import { addAccount, removeAccount, typeBalance } from '../accounts';
import { shiftBase } from './changes';
import { shiftOffer } from './shiftOffer';

const TODAY = '2027-08-16';
const ROTH = { name: 'Roth', balance: 100_000_00 };
const one = ledgerWith({ today: '2027-01-07' });
const two = ledgerWith({ today: '2027-01-07', accounts: [{}, ROTH] });
const add = addAccount(accountDraft(ROTH));
const counted = shiftBase(100_000_00);
const takes = (accountId) => withdrawal({ accountId, amount: 1_000_00, date: TODAY });
const grown = typeBalance('savings', 520_000_00);

test.each([
  ['counted from the start', two, [typeBalance('savings', 700_000_00)], -100_000_00, 500_000_00],
  ['added and counted', one, [add, counted, grown], -100_000_00, 500_000_00],
  [
    'added and counted, after others grew',
    one,
    [add, counted, typeBalance('savings', 600_000_00)],
    -100_000_00,
    500_000_00,
  ],
  ['grown past the whole base', two, [typeBalance('roth', 900_000_00)], -900_000_00, 500_000_00],
  ['the last one left', two, [removeAccount('savings'), takes('roth')], -99_000_00, undefined],
  ['new', one, [grown], 100_000_00, 600_000_00],
  ['new, after others fell by as much', one, [typeBalance('savings', 400_000_00)], 100_000_00, 600_000_00],
  ['new, in place of the last', one, [removeAccount('savings')], 100_000_00, 100_000_00],
  ['empty', one, [grown], 0, undefined],
])('the base on offer for an account that is %s', (_, start, changes, by, base) => {
  expect(shiftOffer(changed(start, TODAY, ...changes), TODAY, by)).toBe(base);
});

test('nothing is offered before the year has its plan', () => {
  expect(shiftOffer(one, '2028-01-01', 100_000_00)).toBeUndefined();
});
