import { changed, ledgerWith, newYear, withdrawal, withdrawalDraft } from '../../test/ledgers';
import { minimum } from '../../test/minimums';
import { accessTo } from './access';
import { homeNotice } from './homeNotice';
import { dismissBackupSuggestion, recordBackup } from './preferences';
import { startRegular } from './regulars/changes';

const start = '2027-01-10';
const fresh = ledgerWith({ today: start });
const subjectOn = (ledger, today) => homeNotice(ledger, accessTo(ledger, false, today), today)?.about;

test('a backup is suggested after three months of changes without one', () => {
  expect([subjectOn(fresh, '2027-04-09'), subjectOn(fresh, '2027-04-10')]).toEqual([undefined, 'backup']);
  expect(subjectOn(changed(fresh, '2027-04-10', dismissBackupSuggestion), '2027-04-10')).toBeUndefined();
});

test('with nothing new since the last backup, only a new year brings the suggestion', () => {
  const backedUp = changed(fresh, start, recordBackup);
  expect(subjectOn(backedUp, '2027-12-31')).toBeUndefined();
  expect(subjectOn(changed(backedUp, '2028-01-02', newYear()), '2028-01-02')).toBe('backup');
});

test('a minimum gives way to the backup suggestion only until its deadline nears', () => {
  const ledger = changed(
    fresh,
    start,
    minimum({ accountId: 'savings', amount: 5_000_00, deadline: '2027-12-31' }),
  );
  expect(['2027-02-01', '2027-10-31', '2027-11-01'].map((day) => subjectOn(ledger, day))).toEqual([
    'minimum',
    'backup',
    'minimum',
  ]);
});

test('a minimum that is more than what is left never gives way', () => {
  const ledger = changed(
    fresh,
    start,
    minimum({ accountId: 'savings', amount: 21_600_00, deadline: '2027-12-31' }),
  );
  expect(subjectOn(ledger, '2027-06-01')).toBe('minimum');
});

test('a due regular withdrawal comes first, since it changes the figures', () => {
  const first = withdrawalDraft({ amount: 100_00, date: start });
  const required = minimum({ accountId: 'savings', amount: 5_000_00, deadline: '2027-12-31' });
  const ledger = changed(fresh, start, required, withdrawal(first), startRegular('monthly', first, 'month'));
  expect(subjectOn(ledger, '2027-12-10')).toBe('regulars');
});

test('a due regular withdrawal comes before the review of a silent rollover', () => {
  const repeating = changed(
    fresh,
    start,
    startRegular('monthly', withdrawalDraft({ amount: 100_00, date: start }), 'month'),
  );
  const ledger = { ...repeating, yearPlans: [{ ...fresh.yearPlans[0], unreviewedBalancesOn: start }] };
  expect([subjectOn(ledger, '2027-02-09'), subjectOn(ledger, '2027-02-10')]).toEqual(['newYear', 'regulars']);
});
