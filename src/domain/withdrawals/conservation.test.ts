import * as fc from 'fast-check';

import { changed, figuresOn, ledgerWith } from '../../../test/ledgers';
import { totalBalance, typeBalance } from '../accounts';
import { Refusal } from '../change';
import { correctedBase } from '../yearPlan/changes';
import { balancesInDoubt, deleteWithdrawal, saveWithdrawal } from './changes';

const OPENING = { a: 10_000_00, b: 3_000_00, c: 0 };
const accounts = Object.entries(OPENING).map(([name, balance]) => ({ name, balance }));
const accountId = fc.constantFrom(...Object.keys(OPENING));
const id = fc.constantFrom('one', 'two', 'three', 'four');
const thisYear = fc.constantFrom('2027-01-01', '2027-03-01', '2027-08-16', '2027-12-31');
const anyYear = fc.oneof(thisYear, fc.constantFrom('2026-12-31', '2028-01-01'));
const answer = fc.constantFrom('change', 'leave');

// Ids repeat, so a save is often an edit. With no fields, the step deletes.
const entryStep = (date) =>
  fc.record({
    id,
    answer,
    today: date,
    fields: fc.option(
      fc.record({
        accountId,
        date,
        amount: fc.integer({ min: 1, max: 5_000_00 }),
        taxWithheld: fc.oneof(fc.constant(0), fc.nat(500_00)),
        movedToAccountId: fc.option(accountId, { freq: 2 }),
      }),
    ),
  });
const typingStep = fc.record({ today: anyYear, typed: fc.tuple(accountId, fc.nat(10_000_00)) });
const many = (step) => fc.array(step, { maxLength: 30, size: 'max' });

const draftOf = (step) => (step.fields ? { id: step.id, note: null, ...step.fields } : undefined);
const balances = (ledger) =>
  Object.fromEntries(ledger.accounts.map((account) => [account.id, account.balance]));

/** Undefined when the rules refuse the step. */
function attempt(ledger, step) {
  const entryChange = step.fields
    ? saveWithdrawal(draftOf(step), step.answer)
    : deleteWithdrawal(step.id, step.answer);
  try {
    return changed(ledger, step.today, step.typed ? typeBalance(...step.typed) : entryChange);
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

function forEveryStep(step, check) {
  fc.assert(
    fc.property(many(step), (steps) => {
      let ledger = ledgerWith({ today: '2027-08-16', accounts });
      for (const each of steps) {
        const untouched = JSON.stringify(ledger);
        const next = attempt(ledger, each);
        check({ step: each, before: ledger, after: next, untouched });
        ledger = next ?? ledger;
      }
    }),
  );
}

test('saves, edits, moves and deletes conserve money', () => {
  const alwaysPosted = entryStep(thisYear).map((step) => ({ ...step, answer: 'change' }));
  forEveryStep(alwaysPosted, ({ before, after = before }) => {
    expect(totalBalance(after.accounts) + figuresOn(after, '2027-08-16').withdrawn).toBe(13_000_00);
    expect(correctedBase(after, after.yearPlans[0])).toBe(13_000_00);
  });
});

test('whatever the answers, each balance is what was typed plus the entries that moved it', () => {
  forEveryStep(entryStep(anyYear), ({ before, after = before }) => {
    const expected = { ...OPENING };
    for (const entry of Object.values(after.withdrawals).flat()) {
      if (entry.debited) expected[entry.accountId] -= entry.amount;
      if (entry.credited) expected[entry.movedToAccountId] += entry.amount - entry.taxWithheld;
    }
    expect(balances(after)).toEqual(expected);
  });
});

describe('with balances typed in between and the clock moving both ways', () => {
  const anyStep = fc.oneof({ arbitrary: entryStep(anyYear), weight: 4 }, typingStep);

  test('no balance goes below zero, and a refused change alters nothing', () => {
    let refusals = 0;
    forEveryStep(anyStep, ({ before, after, untouched }) => {
      expect(JSON.stringify(before)).toBe(untouched);
      if (after) expect(Math.min(...Object.values(balances(after)))).toBeGreaterThanOrEqual(0);
      else refusals++;
    });
    expect(refusals).toBeGreaterThan(100);
  });

  test('each answer gives the balance that the question showed, and matters nowhere else', () => {
    forEveryStep(anyStep, ({ step, before }) => {
      const ifChanged = !step.typed && attempt(before, { ...step, answer: 'change' });
      const ifLeft = ifChanged && attempt(before, { ...step, answer: 'leave' });
      if (!ifLeft) return;
      const doubts = balancesInDoubt(before, step.today, step.id, draftOf(step));
      const shown = (pick) => Object.fromEntries(doubts.map((doubt) => [doubt.account.id, pick(doubt)]));
      expect(balances(ifChanged)).toEqual({ ...balances(ifLeft), ...shown((doubt) => doubt.ifChanged) });
      expect(balances(ifLeft)).toMatchObject(shown((doubt) => doubt.ifLeft));
    });
  });
});
