import { accountDraft, changed, figuresOn, ledgerWith, newYear, withdrawal } from '../../../test/ledgers';
import { addAccount, removeAccount, typeBalance } from '../accounts';
import { changeRate, correctBase, returnToStartOfYearTotal, setCustomBase, shiftBase } from './changes';
import { currentYearPlan } from './rollover';

const TODAY = '2027-08-16';
const fresh = ledgerWith({ today: '2027-01-07' });
const allowanceAfter = (...changes) => figuresOn(changed(fresh, TODAY, ...changes), TODAY).allowance;
const addRoth = addAccount(accountDraft({ name: 'Roth', balance: 100_000_00 }));
const takes = (amount, date = TODAY, answer = 'change') => withdrawal({ amount, date }, answer);

test('the allowance never changes silently', () => {
  expect(
    allowanceAfter(addRoth, takes(15_000_00), typeBalance('savings', 1_00), removeAccount('savings')),
  ).toBe(20_000_00);
});

test("on request it follows an account's balance in and out", () => {
  expect(allowanceAfter(addRoth, shiftBase(100_000_00))).toBe(24_000_00);
  expect(allowanceAfter(shiftBase(-100_000_00))).toBe(16_000_00);
});

test('no change takes the base to zero', () => {
  const refusal = 'That would leave no allowance';
  const emptied = typeBalance('savings', 0);
  expect(() => allowanceAfter(shiftBase(-600_000_00))).toThrow(refusal);
  expect(() => allowanceAfter(emptied, correctBase)).toThrow(refusal);
  expect(() =>
    changed(fresh, '2028-01-02', emptied, newYear(), setCustomBase(1_00), returnToStartOfYearTotal),
  ).toThrow(refusal);
});

test('a new rate applies to this year alone, on the same base', () => {
  const ledger = changed(fresh, '2028-01-02', newYear(), changeRate(500));
  expect(ledger.yearPlans.map(({ allowance }) => allowance)).toEqual([20_000_00, 25_000_00]);
  expect(() => changed(fresh, '2028-01-01', changeRate(500))).toThrow('A new year has begun');
});

test('a custom base applies to this year, and switching back restores the start-of-year total', () => {
  const custom = [takes(15_000_00), setCustomBase(750_000_00)];
  expect(allowanceAfter(...custom)).toBe(30_000_00);
  expect(allowanceAfter(...custom, returnToStartOfYearTotal)).toBe(20_000_00);
  expect(allowanceAfter(...custom, addRoth, shiftBase(100_000_00), returnToStartOfYearTotal)).toBe(24_000_00);
});

describe('correcting the base', () => {
  const corrected = (ledger, today, ...changes) =>
    currentYearPlan(changed(ledger, today, ...changes, correctBase), today).base;

  test('changes nothing with 500,000.00 and 15,000.00 taken', () => {
    expect(corrected(fresh, TODAY, takes(15_000_00))).toBe(500_000_00);
  });

  test('mends a typo in Setup', () => {
    const mistyped = ledgerWith({ today: '2027-01-07', accounts: [{ balance: 50_000_00 }] });
    expect(corrected(mistyped, TODAY, takes(15_000_00), typeBalance('savings', 485_000_00))).toBe(500_000_00);
  });

  test('leaves out what was taken before the plan was made', () => {
    const installed = ledgerWith({ today: TODAY, accounts: [{ alreadyTaken: 12_000_00 }] });
    expect(corrected(installed, TODAY, takes(1_500_00, '2027-02-01', 'leave'))).toBe(500_000_00);
  });

  test('adds back a forgotten withdrawal that a typed balance already reflects', () => {
    const changes = [typeBalance('savings', 498_500_00), takes(1_500_00, '2027-02-01', 'leave')];
    expect(corrected(fresh, TODAY, ...changes)).toBe(500_000_00);
  });

  test('counts an account once when it is moved into another and closed', () => {
    const move = {
      accountId: 'roth',
      movedToAccountId: 'savings',
      amount: 100_000_00,
      taxWithheld: 5_00,
      date: TODAY,
    };
    expect(corrected(fresh, TODAY, addRoth, withdrawal(move), removeAccount('roth'))).toBe(600_000_00);
  });

  test('does not add back a future withdrawal that a balance typed since still holds', () => {
    const planned = takes(15_000_00, '2027-12-01');
    expect(corrected(fresh, TODAY, planned)).toBe(500_000_00);
    expect(corrected(fresh, TODAY, planned, typeBalance('savings', 500_000_00))).toBe(500_000_00);
  });

  test("does not add back December's withdrawal that was logged in January", () => {
    const late = [newYear(), takes(1_500_00, '2027-12-20'), typeBalance('savings', 480_000_00)];
    expect(corrected(fresh, '2028-01-05', ...late)).toBe(480_000_00);
  });

  test("adds back January's withdrawal that was logged in December, once a typed balance reflects it", () => {
    const early = changed(
      changed(fresh, '2027-12-20', takes(1_500_00, '2028-01-05')),
      '2028-01-02',
      newYear(),
    );
    expect(corrected(early, '2028-01-10', typeBalance('savings', 498_500_00))).toBe(500_000_00);
  });
});
