import {
  balanceOf,
  changed,
  figuresOn,
  ledgerWith,
  withdrawal,
  withdrawalDraft,
} from '../../../test/ledgers';
import { typeBalance } from '../accounts';
import { balancesInDoubt, deleteWithdrawal } from './changes';

const TYPED = '2027-08-16';
const LATER = '2027-10-01';
const accounts = [{ balance: 600_000_00 }, { name: 'Roth', balance: 100_000_00 }];
const fresh = ledgerWith({ today: TYPED, accounts });
const february = { id: 'one', amount: 1_500_00, date: '2027-02-01' };
const august = { ...february, date: TYPED };

/** For each account asked about: its balance if left, and if changed. With no fields, the entry is deleted. */
const asked = (ledger, today, fields) =>
  balancesInDoubt(ledger, today, 'one', fields && withdrawalDraft(fields)).map(
    ({ account, ifLeft, ifChanged }) => [account.id, ifLeft, ifChanged],
  );

describe('a new entry', () => {
  test('dated before both today and the day the balance was typed is asked about', () => {
    expect(asked(fresh, TYPED, february)).toEqual([['savings', 600_000_00, 598_500_00]]);
    expect(asked(fresh, LATER, august)).toEqual([]);
    expect(asked(fresh, february.date, february)).toEqual([]);
  });

  test.each([
    ['leave', 600_000_00],
    ['change', 598_500_00],
  ])('answered "%s" counts against the allowance', (answer, balance) => {
    const ledger = changed(fresh, TYPED, withdrawal(february, answer));
    expect([balanceOf(ledger), figuresOn(ledger, TYPED).left]).toEqual([balance, 26_500_00]);
    expect(asked(ledger, TYPED, { ...february, amount: 1_00, date: '2027-02-02' })).toEqual([]);
    expect(balanceOf(changed(ledger, TYPED, deleteWithdrawal('one')))).toBe(600_000_00);
  });

  test('that did not move the balance is never refused for exceeding it', () => {
    const large = { ...february, amount: 700_000_00 };
    const ledger = changed(
      fresh,
      TYPED,
      withdrawal(large, 'leave'),
      withdrawal({ ...large, amount: 800_000_00 }),
    );
    expect(balanceOf(ledger)).toBe(600_000_00);
  });

  test('that did not move the balance is not paid back when its account changes', () => {
    const ledger = changed(fresh, TYPED, withdrawal(february, 'leave'));
    const moved = { ...february, accountId: 'roth' };
    expect(asked(ledger, TYPED, moved)).toEqual([['roth', 100_000_00, 98_500_00]]);
    expect(balanceOf(changed(ledger, TYPED, withdrawal(moved)))).toBe(600_000_00);
  });

  test.each([null, 'roth'])(
    "saved with today's date and then backdated ends as if dated right (moved to %s)",
    (movedToAccountId) => {
      const mistaken = changed(fresh, TYPED, withdrawal({ ...august, movedToAccountId }));
      const right = { ...february, movedToAccountId };
      expect(asked(mistaken, TYPED, right)).toEqual(asked(fresh, TYPED, right));
      for (const answer of ['leave', 'change']) {
        const balances = (ledger, ...more) =>
          changed(ledger, TYPED, withdrawal(right, answer), ...more).accounts.map(({ balance }) => balance);
        expect(balances(mistaken)).toEqual(balances(fresh));
        expect(balances(mistaken, deleteWithdrawal('one'))).toEqual([600_000_00, 100_000_00]);
      }
    },
  );

  test('that is a move made all of tax has still reached the other account', () => {
    const move = { ...february, movedToAccountId: 'roth' };
    const ledger = changed(fresh, TYPED, withdrawal({ ...move, taxWithheld: 1_500_00 }));
    const undone = changed(ledger, TYPED, withdrawal(move, 'leave'), deleteWithdrawal('one'));
    expect(balanceOf(undone, 'roth')).toBe(100_000_00);
  });
});

describe('a change to an entry made before the balance was typed', () => {
  const retyped = changed(
    changed(fresh, TYPED, withdrawal(august)),
    LATER,
    typeBalance('savings', 610_000_00),
  );

  test('is asked about when it would move the balance', () => {
    expect(asked(retyped, LATER, { ...august, amount: 2_000_00 })).toEqual([
      ['savings', 610_000_00, 609_500_00],
    ]);
    expect(asked(retyped, LATER)).toEqual([['savings', 610_000_00, 611_500_00]]);
    expect(asked(retyped, LATER, { ...february, note: 'Roof' })).toEqual([]);
  });

  test('follows the answer', () => {
    expect(balanceOf(changed(retyped, LATER, deleteWithdrawal('one', 'leave')))).toBe(610_000_00);
    expect(balanceOf(changed(retyped, LATER, deleteWithdrawal('one', 'change')))).toBe(611_500_00);
  });

  test('still charges an account that is not in doubt', () => {
    const ledger = changed(retyped, LATER, withdrawal({ ...august, accountId: 'roth' }, 'leave'));
    expect([balanceOf(ledger), balanceOf(ledger, 'roth')]).toEqual([610_000_00, 98_500_00]);
  });

  test('is asked about even if the clock was set back in between', () => {
    const ledger = changed(
      changed(fresh, TYPED, withdrawal(august)),
      '2027-05-05',
      typeBalance('savings', 1_00),
    );
    expect(asked(ledger, TYPED)).toEqual([['savings', 1_00, 1_501_00]]);
  });
});
