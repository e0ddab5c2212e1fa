import { balanceOf, changed, ledgerWith, withdrawalDraft } from '../../../test/ledgers';
import { removeAccount, typeBalance } from '../accounts';
import { yearSpan } from '../dates';
import { saveWithdrawal } from '../withdrawals/changes';
import { draftOf, editRegular, logOccurrence, skipOccurrence, startRegular, stopRegular } from './changes';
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
