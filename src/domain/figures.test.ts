import { balanceOf, changed, figuresOn, ledgerWith, withdrawal } from '../../test/ledgers';
import { leftAfter, monthlyBudget, postdatedTotal } from './figures';
import { deleteWithdrawal } from './withdrawals/changes';

const TODAY = '2027-03-01';
const fresh = ledgerWith({ today: TODAY });

test('the allowance is exact where floats are a cent short', () => {
  const ledger = ledgerWith({ today: TODAY, rate: 410, accounts: [{ balance: 500_005_00 }] });
  expect(figuresOn(ledger, TODAY).allowance).toBe(20_500_21);
});

test('logging 3,000.00 on 1 March and deleting it moves every figure there and back', () => {
  const logged = changed(fresh, TODAY, withdrawal({ id: 'one', amount: 3_000_00, date: TODAY }));
  expect(figuresOn(logged, TODAY)).toEqual({ allowance: 20_000_00, withdrawn: 3_000_00, left: 17_000_00 });
  expect(balanceOf(logged)).toBe(497_000_00);

  const deleted = changed(logged, TODAY, deleteWithdrawal('one'));
  expect([figuresOn(deleted, TODAY).left, balanceOf(deleted)]).toEqual([20_000_00, 500_000_00]);
});

test("a year's total runs from 1 January to 31 December, and can pass the allowance", () => {
  const dates = ['2026-12-31', '2027-01-01', '2027-12-31', '2028-01-01'];
  const ledger = changed(fresh, TODAY, ...dates.map((date) => withdrawal({ amount: 11_000_00, date })));
  expect(figuresOn(ledger, TODAY).left).toBe(-2_000_00);
});

test.each([
  [20_000_00, '2027-01-31', 1_666_67],
  [17_000_00, '2027-03-01', 1_700_00],
  [1_234_56, '2027-12-01', 1_234_56],
  [1, '2027-11-01', 1],
  [-5_00, '2027-06-01', 0],
])('with %i left on %s the monthly budget is %i', (left, today, budget) => {
  expect(monthlyBudget(left, today)).toBe(budget);
});

test("an edit replaces only this year's entry, and only this year's later dates are postdated", () => {
  const dates = [TODAY, '2027-03-02', '2028-01-01'];
  const ledger = changed(fresh, TODAY, ...dates.map((date) => withdrawal({ amount: 1_000_00, date })));
  const edited = (saved) => leftAfter(ledger, ledger.yearPlans[0], { ...saved, amount: 300_00 }, saved);
  expect(edited(ledger.withdrawals[2027][0])).toBe(18_700_00);
  expect(edited(ledger.withdrawals[2028][0])).toBe(17_700_00);
  expect([postdatedTotal(ledger, TODAY), postdatedTotal(ledger, '2027-12-31')]).toEqual([1_000_00, 0]);
});
