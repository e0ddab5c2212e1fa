import { balanceOf, changed, figuresOn, ledgerWith, withdrawal, withdrawalDraft } from '../../test/ledgers';
import { accessTo, defaultAccount } from './access';
import { removeAccount } from './accounts';
import { setPreferences } from './preferences';
import { startRegular } from './regulars/changes';
import { setCustomBase } from './yearPlan/changes';
import { currentYearPlan, rolloverStep } from './yearPlan/rollover';

const TODAY = '2027-08-16';
const entry = { id: 'one', accountId: 'c', amount: 1_000_00, date: TODAY };
const ledger = changed(
  ledgerWith({ today: TODAY, accounts: [{ name: 'A' }, { name: 'B' }, { name: 'C' }] }),
  TODAY,
  withdrawal(entry),
  startRegular('regular', withdrawalDraft(entry), 'month'),
  setCustomBase(2_000_000_00),
  setPreferences({ autoRecalc: true, reminderDay: 5, lockEnabled: true }),
);
const ids = (accounts) => accounts.map(({ id }) => id);

describe('when Pro lapses', () => {
  const lapsed = accessTo(ledger, false, TODAY);

  test('the two oldest active accounts stay', () => {
    expect([ids(lapsed.accounts), ids(lapsed.hiddenAccounts)]).toEqual([['a', 'b'], ['c']]);
    expect(ids(accessTo(changed(ledger, TODAY, removeAccount('a')), false, TODAY).accounts)).toEqual([
      'b',
      'c',
    ]);
    expect(defaultAccount(ledger, lapsed).id).toBe('a');
  });

  test('an account can be added or restored only while fewer than two are active', () => {
    const canAdd = (...removed) =>
      accessTo(changed(ledger, TODAY, ...removed.map(removeAccount)), false, TODAY).canAddAccount;
    expect([canAdd(), canAdd('c'), canAdd('c', 'b')]).toEqual([false, false, true]);
  });

  test("the allowance stays, and a hidden account's withdrawals count and can be edited", () => {
    const edited = changed(ledger, TODAY, withdrawal({ ...entry, amount: 2_000_00 }));
    expect(figuresOn(edited, TODAY)).toMatchObject({ allowance: 80_000_00, left: 78_000_00 });
    expect(balanceOf(edited, 'c')).toBe(498_000_00);
  });

  test('only this year is on show, and the paid settings rest', () => {
    const dates = { from: '2027-01-01', to: '2027-12-31' };
    expect(lapsed).toMatchObject({
      dates,
      regulars: [],
      reminderDay: null,
      autoRecalc: false,
      customBase: null,
    });
  });

  test('the next rollover asks, and starts from every balance, hidden ones included', () => {
    expect(rolloverStep(ledger, lapsed, '2028-01-02')).toBe('ask');
    expect(currentYearPlan(ledger, '2028-01-02').base).toBe(1_499_000_00);
  });

  test('buying again brings everything back', () => {
    const bought = accessTo(ledger, true, TODAY);
    expect(bought).toMatchObject({
      hiddenAccounts: [],
      canAddAccount: true,
      dates: { from: '1900-01-01', to: '2199-12-31' },
      regulars: [{ id: 'regular' }],
      reminderDay: 5,
      autoRecalc: true,
      customBase: 2_000_000_00,
    });
    expect(defaultAccount(ledger, bought).id).toBe('c');
  });
});
