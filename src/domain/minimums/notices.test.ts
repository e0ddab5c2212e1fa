import { changed, figuresOn, ledgerWith, newYear, withdrawal } from '../../../test/ledgers';
import { minimum } from '../../../test/minimums';
import { accessTo } from '../access';
import { removeAccount, requireAccount } from '../accounts';
import { dismissMinimums } from './changes';
import { minimumNotices, minimumsAboveAllowance } from './notices';
import { minimumStanding } from './standing';

const TODAY = '2027-03-01';
const NEXT_YEAR = '2028-01-01';

const accounts = ['IRA', 'Super', 'Other'].map((type) => ({ name: type, type, balance: 100_000_00 }));
const after = (...changes) => changed(ledgerWith({ today: TODAY, accounts }), TODAY, ...changes);
const ira = (amount, deadline = '2027-12-31') => minimum({ accountId: 'ira', amount, deadline });
const takes = (amount, date = TODAY) => withdrawal({ accountId: 'ira', amount, date });
const notices = (ledger, today, isPro = true) =>
  minimumNotices(ledger, accessTo(ledger, isPro, today), today);
const standing = (ledger, id, today) => minimumStanding(ledger, requireAccount(ledger, id), today);

test('there is nothing to say without a minimum, or once it is met', () => {
  expect(notices(after(), TODAY)).toEqual([]);
  expect(notices(after(ira(5_000_00), takes(5_000_00)), '2027-12-31')).toEqual([]);
});

test('what is still to take is named even while over the allowance', () => {
  const ledger = after(ira(18_000_00), takes(13_000_00));
  expect(figuresOn(ledger, TODAY).left).toBe(-1_000_00);
  expect(notices(ledger, TODAY)).toMatchObject([
    { kind: 'due', accounts: [{ name: 'IRA' }], progress: { remaining: 5_000_00, deadline: '2027-12-31' } },
  ]);
});

test('the nearest deadline comes first, and turns overdue the day after', () => {
  const ledger = after(ira(9_000_00), minimum({ accountId: 'super', amount: 1_00, deadline: '2027-06-30' }));
  const rest = { kind: 'due', accounts: [{ id: 'ira' }] };
  expect(notices(ledger, '2027-06-30')).toMatchObject([{ kind: 'due', accounts: [{ id: 'super' }] }, rest]);
  expect(notices(ledger, '2027-07-01')).toMatchObject([{ kind: 'overdue' }, rest]);
});

test('a new period asks for a new figure and never reuses the old one', () => {
  const ledger = after(ira(5_000_00), takes(5_000_00));
  for (const today of [NEXT_YEAR, '2031-05-05']) {
    expect(notices(ledger, today)).toMatchObject([{ kind: 'newFigure', account: { id: 'ira' } }]);
    expect(standing(ledger, 'ira', today)).toMatchObject({ periods: [], needsFigure: true });
  }
  const renewed = changed(ledger, NEXT_YEAR, ira(5_200_00, '2028-12-31'));
  expect(notices(renewed, NEXT_YEAR)).toMatchObject([{ kind: 'due', progress: { remaining: 5_200_00 } }]);
});

test('a missed minimum asks for the new figure too, and stays on its account once put away', () => {
  const ledger = after(ira(5_000_00), takes(4_000_00));
  const shown = notices(ledger, NEXT_YEAR);
  expect(shown).toMatchObject([
    { kind: 'overdue', progress: { remaining: 1_000_00 }, needingFigure: [{ id: 'ira' }] },
  ]);

  const putAway = changed(ledger, NEXT_YEAR, dismissMinimums(shown[0].minimumIds));
  expect(notices(putAway, NEXT_YEAR)).toEqual([]);
  expect(standing(putAway, 'ira', NEXT_YEAR)).toMatchObject({
    periods: [{ status: 'overdue' }],
    needsFigure: true,
  });
  // With the clock put right again, the minimum is still to take.
  expect(notices(putAway, TODAY)).toMatchObject([{ kind: 'due' }]);
});

test('a first minimum that waits is due until April, and then the second needs its figure', () => {
  const ledger = after(ira(5_000_00, '2028-04-01'), takes(5_000_00, '2028-03-01'));
  expect(notices(ledger, NEXT_YEAR)).toMatchObject([{ kind: 'due' }]);
  expect(standing(ledger, 'ira', NEXT_YEAR)).toMatchObject({
    needsFigure: true,
    usualDeadline: '2028-12-31',
  });
  expect(notices(ledger, '2028-03-01')).toMatchObject([{ kind: 'newFigure' }]);
});

test('no amount is given while an opening total waits to be split', () => {
  const today = '2027-08-16';
  const installed = ledgerWith({ today, accounts: [{ type: 'Super', alreadyTaken: 20_000_00 }] });
  const ledger = changed(
    installed,
    today,
    minimum({ accountId: 'savings', amount: 1_00, deadline: '2028-06-30' }),
  );
  expect(notices(ledger, today)).toMatchObject([{ kind: 'question', question: { since: '2027-07-01' } }]);
});

test('an archived account’s minimum is named until it is met, and no new figure is asked for', () => {
  const ledger = after(ira(5_000_00), takes(1_00), removeAccount('ira'));
  expect(notices(ledger, TODAY)).toMatchObject([{ kind: 'due', accounts: [{ id: 'ira' }] }]);
  expect(notices(ledger, NEXT_YEAR)).toMatchObject([{ kind: 'overdue', needingFigure: [] }]);
  const met = changed(ledger, TODAY, takes(4_999_00));
  expect([...notices(met, TODAY), ...notices(met, NEXT_YEAR)]).toEqual([]);
});

test('after a lapse, money owed from a hidden account is still named, but no figure is asked for', () => {
  const ledger = after(minimum({ accountId: 'other', amount: 1_00, deadline: '2027-12-31' }));
  expect(notices(ledger, TODAY, false)).toMatchObject([{ kind: 'due' }]);
  expect(notices(ledger, NEXT_YEAR, false)).toMatchObject([{ kind: 'overdue', needingFigure: [] }]);
});

test("an account without a table keeps its provider's day of the year", () => {
  const ledger = after(minimum({ accountId: 'other', amount: 0, deadline: '2027-04-05' }));
  expect(standing(ledger, 'other', '2029-04-06').usualDeadline).toBe('2030-04-05');
});

describe('minimums above an allowance of 12,000.00', () => {
  const superYear = (amount) => minimum({ accountId: 'super', amount, deadline: '2027-06-30' });

  test('are added up across accounts, for the periods that today is in', () => {
    expect(minimumsAboveAllowance(after(ira(7_000_00), superYear(5_000_00)), TODAY)).toBeNull();
    const above = after(ira(7_000_00), superYear(5_000_01));
    expect(minimumsAboveAllowance(above, TODAY)).toEqual({ required: 12_000_01, allowance: 12_000_00 });
    expect(minimumsAboveAllowance(above, '2027-07-01')).toBeNull();
  });

  test('include the part of a first minimum that waited', () => {
    const waited = after(ira(7_000_00, '2028-04-01'), takes(1_000_00));
    const ledger = changed(waited, NEXT_YEAR, newYear(), ira(7_500_00, '2028-12-31'));
    expect(minimumsAboveAllowance(ledger, '2028-09-01')).toMatchObject({ required: 13_500_00 });
  });
});
