import { changed } from '../../../test/ledgers';
import { owes, periods, remaining, START, takes, withTypes } from '../../../test/minimumProgress';
import { activeAccounts, editAccount, removeAccount } from '../accounts';
import { shareMinimum } from './changes';
import { possiblePayers } from './pools';
import { stillOwedBy } from './standing';

describe('an archived account’s minimum', () => {
  const archived = (types, ...changes) =>
    changed(withTypes(...types), START, ...changes, takes('a', 1_000_00, START), removeAccount('a'));
  const payers = (ledger) =>
    possiblePayers(ledger, periods(ledger, 'a', START)[0], activeAccounts(ledger)).map(({ id }) => id);

  test('can be met from another IRA', () => {
    const ledger = archived(['IRA', 'IRA', 'Cash'], owes('a', 5_000_00));
    expect(payers(ledger)).toEqual(['b']);
    const shared = changed(ledger, START, shareMinimum(ledger.minimums[0], 'b'), takes('b', 1_500_00, START));
    expect([remaining(shared, 'a', START), payers(shared)]).toEqual([[2_500_00], []]);
  });

  test.each([
    ['a partner’s IRA', 'IRA', [owes('a', 5_000_00), owes('b', 1_00, { ownerId: 'Sam' })]],
    ['any IRA when inherited', 'IRA', [owes('a', 5_000_00, { ownerId: 'inherited' })]],
    ['an IRA when it is a 401(k)’s', '401k', [owes('a', 5_000_00)]],
  ])('cannot be met from %s', (_, type, minimums) => {
    expect(payers(archived([type, 'IRA'], ...minimums))).toEqual([]);
  });
});

test('an account owes no more than its own figure, nor more than its pool', () => {
  const pooled = [owes('a', 5_000_00), owes('b', 2_000_00), takes('b', 3_000_00, START)];
  const ledger = changed(withTypes('IRA', 'IRA'), START, ...pooled);
  expect(ledger.accounts.map((account) => stillOwedBy(ledger, account, START).amount)).toEqual([
    4_000_00, 2_000_00,
  ]);
});

test('progress says how much of it reached another account', () => {
  const moves = ['b', 'c'].map((movedToAccountId) =>
    takes('a', 5_000_00, START, { movedToAccountId, taxWithheld: 1_000_00 }),
  );
  const ledger = changed(withTypes('IRA', 'Brokerage', 'Roth'), START, owes('a', 9_000_00), ...moves);
  expect(periods(ledger, 'a', START)).toMatchObject([{ taken: 6_000_00, moved: 4_000_00 }]);
});

describe('changing an account’s type', () => {
  const retyped = (from, type, ...minimums) =>
    changed(withTypes(from, from), START, ...minimums, editAccount('a', { name: 'A', type, balance: 1_00 }))
      .minimums;
  const working = { birthDate: '1950-05-05', balance: 100_000_00, startedOn: null };

  test.each([
    ['Other', 'IRA', '2027-01-01'],
    ['Other', 'Super', '2027-07-01'],
    ['IRA', 'Roth', '2026-10-16'],
  ])('from %s to %s starts a figure due on 15 October on %s', (from, type, periodStart) => {
    expect(retyped(from, type, owes('a', 1_00, { deadline: '2027-10-15' }))).toMatchObject([{ periodStart }]);
  });

  test.each([
    ['401k', ['a', 'b']],
    ['Roth', ['b']],
    ['RRIF', ['b']],
  ])('from IRA to %s leaves the estimates of %j', (type, ids) => {
    const estimates = ['a', 'b'].map((id) => owes(id, 1_00, { working }));
    expect(retyped('IRA', type, ...estimates).map(({ accountId }) => accountId)).toEqual(ids);
  });

  test('keeps the later of two figures that come to share a period', () => {
    const figures = [owes('a', 1_00, { deadline: '2027-03-31' }), owes('a', 2_00)];
    expect(retyped('Other', 'IRA', ...figures)).toMatchObject([{ amount: 2_00 }]);
  });
});
