import * as fc from 'fast-check';

import { addAccount, editAccount, removeAccount, restoreAccount } from '../src/domain/accounts';
import { type LedgerChange, Refusal } from '../src/domain/change';
import { plusDays, yearOf, yearSpan } from '../src/domain/dates';
import {
  MAX_BALANCE_MAJOR,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_WITHDRAWAL_MAJOR,
  WITHDRAWAL_RATE_RANGE,
} from '../src/domain/limits';
import { ACCOUNT_TYPES, FREQUENCIES, type Ledger, TEXT_SCALES } from '../src/domain/model';
import { changeCurrency } from '../src/domain/money/changeCurrency';
import { minorUnitsPer } from '../src/domain/money/currencies';
import { recordBackup, setPreferences } from '../src/domain/preferences';
import { startRegular } from '../src/domain/regulars/changes';
import { deleteWithdrawal, saveWithdrawal } from '../src/domain/withdrawals/changes';
import { splitOpeningTotal } from '../src/domain/withdrawals/openingTotals';
import { setCustomBase } from '../src/domain/yearPlan/changes';
import { startYear } from '../src/domain/yearPlan/rollover';
import { changed, ledgerWith } from './ledgers';

const day = fc.integer({ min: 0, max: 4 * 365 }).map((days) => plusDays('2025-01-02', days));
const character = fc.constantFrom(...'aZ9 é,"\\\n{}<年金👵\u2028');

/** What someone might type into any of the app's forms. Amounts are in major units. */
const inputArbitrary = fc.record({
  id: fc.uuid(),
  today: day,
  date: day,
  choice: fc.nat(),
  yes: fc.boolean(),
  name: fc.string({ unit: character, minLength: 1, maxLength: MAX_NAME_LENGTH }),
  note: fc.option(fc.string({ unit: character, minLength: 1, maxLength: MAX_NOTE_LENGTH, size: 'max' })),
  amount: fc.integer({ min: 1, max: MAX_WITHDRAWAL_MAJOR }),
  balance: fc.integer({ min: 1, max: MAX_BALANCE_MAJOR }),
  rate: fc.integer(WITHDRAWAL_RATE_RANGE),
  type: fc.constantFrom(...ACCOUNT_TYPES),
  currency: fc.constantFrom('USD', 'JPY', 'JOD'),
});
type Input = typeof inputArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function pick<Item>(items: readonly Item[], choice: number): Item {
  if (items.length === 0) throw new Refusal('There is nothing to choose.');
  return items[choice % items.length]!;
}

const minor = (ledger: Ledger, major: number) => Math.floor(major) * minorUnitsPer(ledger.plan.currency);
const entriesOf = (ledger: Ledger) => Object.values(ledger.withdrawals).flat();

const draftFrom = (ledger: Ledger, { id, date, amount, note, choice, yes }: Input) => ({
  id,
  date,
  note,
  accountId: pick(ledger.accounts, choice).id,
  amount: minor(ledger, amount),
  taxWithheld: yes ? minor(ledger, amount / 5) : 0,
  movedToAccountId: choice % 3 === 0 ? pick(ledger.accounts, choice + 1).id : null,
});

function addMinimum({ id, name, date, amount, balance, choice, yes }: Input): LedgerChange {
  return (ledger, { newId }) => {
    const owner = { id: newId(), name, birthDate: yes ? '1950-02-28' : null };
    const { from, to } = yearSpan(yearOf(date));
    const minimum = {
      id: `${id}-${owner.id}`,
      accountId: pick(ledger.accounts, choice).id,
      ownerId: owner.id,
      amount: minor(ledger, amount),
      periodStart: from,
      deadline: to,
      working: yes ? { birthDate: '1950-02-28', balance: minor(ledger, balance), startedOn: date } : null,
      dismissed: choice % 2 === 0,
    };
    return { ...ledger, owners: [...ledger.owners, owner], minimums: [...ledger.minimums, minimum] };
  };
}

type Action = (ledger: Ledger, input: Input) => LedgerChange;

const log: Action = (ledger, input) =>
  saveWithdrawal(draftFrom(ledger, input), input.yes ? 'change' : 'leave');

const OTHER_ACTIONS: Action[] = [
  (ledger, input) => log(ledger, { ...input, id: pick(entriesOf(ledger), input.choice).id }),
  (ledger, { choice }) => deleteWithdrawal(pick(entriesOf(ledger), choice).id),
  (ledger, { id, name, type, balance }) =>
    addAccount({ id, name, type, balance: minor(ledger, balance), alreadyTaken: minor(ledger, balance / 9) }),
  (ledger, { choice, name, type, balance }) =>
    editAccount(pick(ledger.accounts, choice).id, { name, type, balance: minor(ledger, balance) }),
  (ledger, { choice }) => removeAccount(pick(ledger.accounts, choice).id),
  (ledger, { choice }) => restoreAccount(pick(ledger.accounts, choice).id),
  (_, { rate, yes }) => startYear(rate, yes ? { source: 'balances' } : { source: 'inflation', rise: rate }),
  (ledger, { balance }) => setCustomBase(minor(ledger, balance)),
  (ledger, input) => startRegular(input.id, draftFrom(ledger, input), pick(FREQUENCIES, input.choice)),
  (ledger, { choice }) => {
    const total = pick(
      entriesOf(ledger).filter((entry) => entry.opening),
      choice,
    );
    return splitOpeningTotal(total.id, total.date, minor(ledger, 1));
  },
  (_, input) => addMinimum(input),
  (_, { currency }) => changeCurrency(currency),
  (_, { choice, yes }) =>
    setPreferences({
      textScale: pick(TEXT_SCALES, choice),
      lockEnabled: yes,
      reminderDay: 1 + (choice % 28),
    }),
  () => recordBackup,
];

const step = fc.tuple(fc.oneof(fc.constant(log), fc.constantFrom(...OTHER_ACTIONS)), inputArbitrary);

/** A ledger made by Setup and a run of the app's own changes, on a clock that jumps both ways. */
export const ledgerArbitrary: fc.Arbitrary<Ledger> = fc
  .tuple(inputArbitrary, fc.array(step, { maxLength: 40, size: 'max' }))
  .map(([{ today, currency, rate, balance }, steps]) =>
    steps.reduce(
      (ledger, [action, input]) => {
        try {
          return changed(ledger, input.today, action(ledger, input));
        } catch (error) {
          if (error instanceof Refusal) return ledger;
          throw error;
        }
      },
      ledgerWith({ today, currency, rate, accounts: [{ balance: balance * minorUnitsPer(currency) }] }),
    ),
  );
