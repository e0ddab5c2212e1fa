import { balanceOf, changed, figuresOn, ledgerWith, withdrawal } from '../../../test/ledgers';
import { Overdrawn } from './balanceEffects';
import { deleteWithdrawal } from './changes';
import { withdrawalCount } from './collection';

const TODAY = '2027-03-01';
const accounts = [
  { name: 'IRA', type: 'IRA', balance: 400_000_00 },
  { name: 'Brokerage', type: 'Brokerage', balance: 100_000_00 },
];
const after = (...changes) => changed(ledgerWith({ today: TODAY, accounts }), TODAY, ...changes);
const entry = (fields = {}) =>
  withdrawal({ id: 'one', accountId: 'ira', amount: 5_000_00, date: TODAY, ...fields });
const move = (fields = {}) => entry({ taxWithheld: 1_000_00, movedToAccountId: 'brokerage', ...fields });

test.each([
  ['saving takes it off', [entry()], 395_000, 100_000, 15_000],
  ['editing applies the difference', [entry(), entry({ amount: 2_000_00 })], 398_000, 100_000, 18_000],
  [
    'a change of account pays back the first',
    [entry(), entry({ accountId: 'brokerage' })],
    400_000,
    95_000,
    15_000,
  ],
  [
    'a change of year frees the allowance',
    [entry(), entry({ date: '2028-01-01' })],
    395_000,
    100_000,
    20_000,
  ],
  [
    'deleting twice pays back once',
    [entry(), deleteWithdrawal('one'), deleteWithdrawal('one')],
    400_000,
    100_000,
    20_000,
  ],
  ['a whole balance can be taken', [entry(), entry({ amount: 400_000_00 })], 0, 100_000, -380_000],
  ['tax withheld is part of the amount', [entry({ taxWithheld: 1_000_00 })], 395_000, 100_000, 15_000],
  ['of a move, only the tax counts', [move()], 395_000, 104_000, 19_000],
  [
    'editing a move redoes both sides',
    [move(), move({ amount: 8_000_00, taxWithheld: 0 })],
    392_000,
    108_000,
    20_000,
  ],
  [
    'a move can be turned round',
    [move(), move({ accountId: 'brokerage', movedToAccountId: 'ira' })],
    404_000,
    95_000,
    19_000,
  ],
  ['a move can become a withdrawal', [move(), entry()], 395_000, 100_000, 15_000],
  ['deleting a move undoes both sides', [move(), deleteWithdrawal('one')], 400_000, 100_000, 20_000],
])('%s', (_title, changes, ...expected) => {
  const ledger = after(...changes);
  expect([balanceOf(ledger, 'ira'), balanceOf(ledger, 'brokerage'), figuresOn(ledger, TODAY).left]).toEqual(
    expected.map((dollars) => dollars * 100),
  );
});

test('two taps on Save make one entry, and an equal one made on purpose is allowed', () => {
  expect(withdrawalCount(after(entry(), entry()))).toBe(1);
  expect(balanceOf(after(entry(), entry()), 'ira')).toBe(395_000_00);
  expect(withdrawalCount(after(entry(), entry({ id: 'two' })))).toBe(2);
});

test('a withdrawal above the balance is refused, and the refusal carries the balance', () => {
  expect(() => after(entry({ amount: 400_000_01 }))).toThrow(
    expect.objectContaining({ account: expect.objectContaining({ name: 'IRA', balance: 400_000_00 }) }),
  );
});

test('a move cannot be undone once the money has been spent', () => {
  const spent = entry({ id: 'two', accountId: 'brokerage', amount: 101_000_00 });
  expect(() => after(move(), spent, deleteWithdrawal('one'))).toThrow(Overdrawn);
  expect(() => after(move(), spent, entry())).toThrow('Brokerage below zero');
});

test.each([
  [{ amount: 0 }, 'more than zero'],
  [{ taxWithheld: 5_000_01 }, 'cannot be more than the amount'],
  [{ taxWithheld: -1 }, 'less than zero'],
  [{ movedToAccountId: 'ira' }, 'a different account'],
  [{ movedToAccountId: 'gone' }, 'no longer in your records'],
])('%j is refused', (fields, message) => {
  expect(() => after(entry(fields))).toThrow(message);
});
