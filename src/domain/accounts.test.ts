import { accountDraft, balanceOf, changed, figuresOn, ledgerWith, withdrawal } from '../../test/ledgers';
import {
  activeAccounts,
  addAccount,
  editAccount,
  findAccount,
  isNameTaken,
  removeAccount,
  restoreAccount,
  totalBalance,
} from './accounts';

const TODAY = '2027-08-16';
const two = ledgerWith({ today: TODAY, accounts: [{}, { name: 'Roth', balance: 100_000_00 }] });

test('the first allowance covers every account in Setup', () => {
  expect(figuresOn(two, TODAY).allowance).toBe(24_000_00);
});

test('Setup is refused without a balance', () => {
  expect(() => ledgerWith({ today: TODAY, accounts: [{ balance: 0 }] })).toThrow('Add a balance');
});

test('two taps on Save add one account and one opening total', () => {
  const add = addAccount(accountDraft({ name: 'IRA', alreadyTaken: 1_000_00 }));
  const ledger = changed(two, TODAY, add, add);
  expect(ledger.accounts).toHaveLength(3);
  expect([figuresOn(ledger, TODAY).withdrawn, balanceOf(ledger, 'ira')]).toEqual([1_000_00, 500_000_00]);
});

test('renaming an account does not count as typing its balance', () => {
  const edit = (balance) =>
    changed(two, '2027-09-01', editAccount('roth', { name: 'Mine', type: 'Roth', balance }));
  expect(findAccount(edit(100_000_00), 'roth')).toMatchObject({ name: 'Mine', balanceTypedOn: TODAY });
  expect(findAccount(edit(90_000_00), 'roth')).toMatchObject({
    balance: 90_000_00,
    balanceTypedOn: '2027-09-01',
  });
});

test('an account without withdrawals is deleted', () => {
  expect(findAccount(changed(two, TODAY, removeAccount('roth')), 'roth')).toBeUndefined();
});

test.each([
  ['a withdrawal', { accountId: 'roth' }, 500_000_00, 599_000_00],
  ['money moved in', { movedToAccountId: 'roth' }, 499_000_00, 600_000_00],
])(
  'an account with %s is archived, counts in no total and can be restored',
  (_title, fields, without, restored) => {
    const ledger = changed(
      two,
      TODAY,
      withdrawal({ amount: 1_000_00, date: TODAY, ...fields }),
      removeAccount('roth'),
    );
    expect(findAccount(ledger, 'roth')).toMatchObject({ name: 'Roth', archived: true });
    expect(totalBalance(activeAccounts(ledger))).toBe(without);
    expect(totalBalance(activeAccounts(changed(ledger, TODAY, restoreAccount('roth'))))).toBe(restored);
  },
);

test('a name is taken whatever its case and spacing', () => {
  const names = [' my  ira', 'My IRA 2'];
  expect(names.map((name) => isNameTaken(name, [{ name: 'My IRA' }]))).toEqual([true, false]);
});

test('an account is not restored while another has its name', () => {
  const used = withdrawal({ accountId: 'roth', amount: 1_00, date: TODAY });
  const replaced = changed(
    two,
    TODAY,
    used,
    removeAccount('roth'),
    addAccount(accountDraft({ id: 'new', name: 'ROTH' })),
  );
  expect(() => changed(replaced, TODAY, restoreAccount('roth'))).toThrow('Another account has this name');
});
