import { changed, ledgerWith, withdrawal } from '../../test/ledgers';
import { afterSetup, oneMore, twoYears } from '../../test/storage/households';
import { removeAccount } from './accounts';
import { withPlan } from './change';
import { asBackedUpOn, contentsOf, exceedsFreeLimits, lockAfter, withdrawalsLeftOut } from './restore';

const threeAccounts = ledgerWith({ today: '2027-01-07', accounts: [{}, { name: 'IRA' }, { name: 'Roth' }] });

test('contents count archived accounts and years without a plan, but no archived balance', () => {
  const ledger = changed(
    threeAccounts,
    '2027-03-01',
    withdrawal({ amount: 10_00, date: '2028-02-01' }),
    withdrawal({ amount: 10_00, date: '2027-03-01' }),
    removeAccount('savings'),
  );
  expect(contentsOf(ledger)).toEqual({
    firstYear: 2027,
    lastYear: 2028,
    accounts: 3,
    balance: 1_000_000_00,
    withdrawals: 2,
    latestWithdrawalOn: '2028-02-01',
  });
});

test('only withdrawals that the incoming records lack are left out', () => {
  expect(withdrawalsLeftOut(oneMore, afterSetup)).toBe(3);
  expect(withdrawalsLeftOut(oneMore, twoYears)).toBe(1);
  expect(withdrawalsLeftOut(twoYears, oneMore)).toBe(0);
});

test('a restored file is the last backup, and the next change starts the wait again', () => {
  const restored = asBackedUpOn(twoYears, '2027-01-20');
  expect(restored.plan).toMatchObject({ lastBackupOn: '2027-01-20', backupDueOn: null });
  const later = changed(restored, '2027-02-01', withdrawal({ amount: 1_00, date: '2027-02-01' }));
  expect(later.plan.backupDueOn).toBe('2027-05-01');
});

test('another year or a third account exceeds the free limits', () => {
  expect(exceedsFreeLimits(afterSetup, '2026-06-01')).toBe(false);
  expect(exceedsFreeLimits(afterSetup, '2027-06-01')).toBe(true);
  expect(exceedsFreeLimits(threeAccounts, '2027-06-01')).toBe(true);
});

test.each([
  [false, false, 'enrolled', false, /^$/],
  [true, false, 'enrolled', true, /stays on/],
  [true, false, 'passcodeOnly', true, /stays on/],
  [true, true, 'noPasscode', false, /will be off/],
  [false, true, 'enrolled', true, /will be turned on/],
  [false, true, 'passcodeOnly', false, /will be off/],
  [null, false, 'enrolled', false, /^$/],
  [null, true, 'enrolled', true, /will be turned on/],
  [null, true, 'noPasscode', false, /will be off/],
])(
  'with the lock %s here and %s in the file, a phone that is %s ends with %s',
  (here, incoming, enrolment, isOn, note) => {
    const locked = (lockEnabled) => (lockEnabled === null ? null : withPlan(afterSetup, { lockEnabled }));
    expect(lockAfter(locked(here), locked(incoming), enrolment)).toEqual({
      isOn,
      note: expect.stringMatching(note),
    });
  },
);
