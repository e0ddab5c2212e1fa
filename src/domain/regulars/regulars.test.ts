import { balanceOf, changed, ledgerWith, withdrawal, withdrawalDraft } from '../../../test/ledgers';
import { removeAccount, typeBalance } from '../accounts';
import { yearSpan } from '../dates';
import { saveWithdrawal } from '../withdrawals/changes';
import {
  draftOf,
  editRegular,
  logOccurrence,
  scheduleRegular,
  skipOccurrence,
  startRegular,
  stopRegular,
} from './changes';
import { belongsTo, dueDateLike } from './matching';
import { occurrencesUntil, plannedIn } from './schedule';

const TODAY = '2027-04-30';

function repeating(frequency, date = '2027-01-31', fields = {}) {
  const first = withdrawalDraft({ amount: 1_500_00, date, ...fields });
  const ledger = ledgerWith({ today: date, accounts: [{}, { name: 'Roth' }] });
  return changed(ledger, date, saveWithdrawal(first), startRegular('regular', first, frequency));
}
const due = (ledger, until = TODAY) => occurrencesUntil(ledger.regulars, until).map(({ date }) => date);
const log = (occurrence, id = occurrence.date) => logOccurrence(occurrence, draftOf(occurrence, id));

const monthly = repeating('month');
const [february, march, april] = occurrencesUntil(monthly.regulars, TODAY);

test.each([
  ['month', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
  ['twoWeeks', '2027-03-07', ['2027-03-21', '2027-04-04', '2027-04-18']],
  ['quarter', '2027-08-31', ['2027-11-30', '2028-02-29', '2028-05-31']],
  ['year', '2028-02-29', ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
])('every %s from %s', (frequency, start, dates) => {
  expect(due(repeating(frequency, start), dates.at(-1))).toEqual(dates);
});

test('missed ones wait until each is logged, changed or skipped', () => {
  expect(balanceOf(monthly)).toBe(498_500_00);
  const larger = logOccurrence(april, { ...draftOf(april, 'april'), amount: 2_000_00 });
  const ledger = changed(monthly, TODAY, log(february), skipOccurrence(march), larger);
  expect(balanceOf(ledger)).toBe(495_000_00);
  expect(occurrencesUntil(ledger.regulars, '2027-05-31')).toMatchObject([
    { date: '2027-05-31', regular: { amount: 1_500_00 } },
  ]);
});

test('none is logged twice', () => {
  const logged = changed(monthly, TODAY, log(february));
  expect(() => changed(logged, TODAY, log(february, 'again'))).toThrow('already been logged');
  const startedAgain = changed(logged, TODAY, startRegular('regular', logged.withdrawals[2027][0], 'month'));
  expect(due(startedAgain)).toEqual(['2027-03-31', '2027-04-30']);
});

test('one that the balance cannot pay is refused', () => {
  expect(() => changed(monthly, '2027-02-01', typeBalance('savings', 1_00), log(february))).toThrow(
    'below zero',
  );
});

test('a new amount keeps the 31st, and a new date starts a new schedule', () => {
  const edit = (nextDate) =>
    changed(monthly, TODAY, editRegular('regular', { ...february.regular, amount: 1_00 }, 'month', nextDate));
  expect(due(edit('2027-02-28'))).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
  expect(due(edit('2027-03-15'))).toEqual(['2027-03-15', '2027-04-15']);
  expect(edit('2027-03-15').regulars).toMatchObject([{ amount: 1_00 }]);
});

test('stopping it, or removing either account, keeps what was logged', () => {
  const moving = repeating('month', '2027-01-31', { movedToAccountId: 'roth' });
  for (const change of [stopRegular('regular'), removeAccount('savings'), removeAccount('roth')]) {
    expect(changed(moving, TODAY, change)).toMatchObject({ regulars: [], withdrawals: moving.withdrawals });
  }
});

test("what is planned is the year's unsettled dates, and of a move only the tax", () => {
  const planned = (ledger, year = 2027) => plannedIn(ledger.regulars, yearSpan(year));
  expect(planned(monthly)).toBe(16_500_00);
  expect(planned(changed(monthly, TODAY, log(february)))).toBe(15_000_00);
  expect(planned(monthly, 2028)).toBe(18_000_00);
  expect(planned(repeating('month', '2027-01-31', { movedToAccountId: 'roth', taxWithheld: 300_00 }))).toBe(
    3_300_00,
  );
});

const on = (date, fields = {}) => withdrawalDraft({ amount: 1_500_00, date, ...fields });

test.each([
  ['2027-02-21', {}, undefined],
  ['2027-02-22', {}, '2027-02-28'],
  ['2027-03-30', {}, '2027-02-28'],
  ['2027-03-31', {}, undefined],
  ['2027-02-28', { amount: 1_500_01 }, undefined],
  ['2027-02-28', { accountId: 'roth' }, undefined],
])('an entry on %s with %j may stand for %s', (date, fields, expected) => {
  expect(dueDateLike(monthly.regulars, on(date, fields))?.date).toBe(expected);
});

test("an entry is a regular's within six days of its schedule, however many years on", () => {
  const dates = ['2027-01-31', '2027-02-06', '2027-02-07', '2067-02-28', '2067-02-15'];
  expect(dates.map((date) => belongsTo(february.regular, on(date)))).toEqual([
    true,
    true,
    false,
    true,
    false,
  ]);
});

test.each([
  [['2027-02-03', '2027-02-27'], '2027-04-01'],
  [['2027-04-01', '2027-05-01', '2027-06-01'], '2027-02-01'],
  [['2027-03-15', '2027-12-01'], '2027-02-01'],
])('a repeat from 1 January, with %j already logged, is next due on %s', (dates, next) => {
  const logged = ['2027-01-01', ...dates].map((date) => withdrawal(on(date)));
  const start = startRegular('regular', on('2027-01-01'), 'month');
  expect(due(changed(ledgerWith({ today: '2027-01-01' }), TODAY, ...logged, start), next)).toEqual([next]);
});

test('a repeat starts after the opening total that holds its dates', () => {
  const ledger = ledgerWith({ today: TODAY, accounts: [{ alreadyTaken: 6_000_00 }] });
  const started = changed(ledger, TODAY, startRegular('regular', on('2027-01-01'), 'month'));
  expect(due(started, '2027-05-01')).toEqual(['2027-05-01']);
});

test('the same withdrawal does not repeat twice, but may also repeat mid-month', () => {
  const again = (date) => changed(monthly, TODAY, startRegular('second', on(date), 'month'));
  expect(() => again('2027-02-28')).toThrow('already repeats');
  expect(() => again('2026-12-31')).toThrow('already repeats');
  expect(again('2027-02-15').regulars).toHaveLength(2);
});

test.each([
  ['2027-01-31', 'already logged'],
  ['1927-02-28', 'Choose a later'],
  ['2200-01-01', '2199'],
])('a next date of %s is refused', (date, reason) => {
  const stopped = changed(monthly, TODAY, stopRegular('regular'));
  expect(() => changed(monthly, TODAY, editRegular('regular', on(date), 'month', date))).toThrow(reason);
  expect(() => changed(stopped, TODAY, scheduleRegular('new', on(date), 'month', date))).toThrow(reason);
});

test('nothing repeats from or into an archived account', () => {
  const move = on(TODAY, { movedToAccountId: 'roth' });
  for (const id of ['savings', 'roth']) {
    const archived = changed(monthly, TODAY, withdrawal(move), removeAccount(id));
    expect(() => changed(archived, TODAY, startRegular('new', move, 'month'))).toThrow('is archived');
  }
});
