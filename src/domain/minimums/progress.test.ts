import * as fc from 'fast-check';

import { changed, figuresOn, ledgerWith, newYear } from '../../../test/ledgers';
import { owes, periods, remaining, START, takes, withTypes, YEAR_END } from '../../../test/minimumProgress';
import { removeAccount } from '../accounts';
import { plusDays } from '../dates';
import { splitOpeningTotal } from '../withdrawals/openingTotals';
import { INHERITED } from './owners';

test('the US household has 5,000.00 to take after 1 December, and a Roth conversion changes nothing', () => {
  const accounts = [
    { name: 'IRA', type: 'IRA', balance: 600_000_00, alreadyTaken: 12_000_00 },
    { name: 'Roth', type: 'Roth', balance: 155_000_00 },
    { name: 'Brokerage', type: 'Brokerage', balance: 255_000_00, alreadyTaken: 12_000_00 },
  ];
  let ledger = changed(ledgerWith({ today: '2027-08-16', accounts }), '2027-08-16', owes('ira', 23_000_00));
  for (const date of ['2027-09-01', '2027-10-01', '2027-11-01', '2027-12-01']) {
    const fromIra = takes('ira', 1_500_00, date, { taxWithheld: 300_00 });
    ledger = changed(ledger, date, fromIra, takes('brokerage', 1_500_00, date));
  }
  expect(periods(ledger, 'ira', '2027-12-01')).toMatchObject([{ taken: 18_000_00, remaining: 5_000_00 }]);

  const today = '2028-02-01';
  ledger = changed(ledger, YEAR_END, takes('ira', 5_000_00, YEAR_END));
  ledger = changed(ledger, today, newYear(), owes('ira', 24_000_00, { deadline: '2028-12-31' }));
  const converted = changed(ledger, today, takes('ira', 30_000_00, today, { movedToAccountId: 'roth' }));
  expect(remaining(converted, 'ira', today)).toEqual([24_000_00]);
  expect(figuresOn(converted, today)).toEqual(figuresOn(ledger, today));
});

test.each([
  ['IRA', 'Roth', 1_000_00],
  ['IRA', 'IRA', 1_000_00],
  ['401k', 'IRA', 1_000_00],
  ['IRA', '401k', 1_000_00],
  ['IRA', 'Other', 1_000_00],
  ['IRA', 'Brokerage', 5_000_00],
  ['IRA', 'Cash', 5_000_00],
  ['RRIF', 'RRSP', 1_000_00],
  ['RRIF', 'RRIF', 1_000_00],
  ['RRIF', 'TFSA', 5_000_00],
  ['Super', 'Super', 1_000_00],
  ['Super', 'Brokerage', 5_000_00],
])('5,000.00 moved from %s to %s with 1,000.00 withheld counts %i', (from, to, taken) => {
  const move = takes('a', 5_000_00, '2027-08-01', { taxWithheld: 1_000_00, movedToAccountId: 'b' });
  const ledger = changed(withTypes(from, to), '2027-08-01', owes('a', 9_000_00), move);
  expect(periods(ledger, 'a', '2027-08-01')).toMatchObject([{ taken }]);
});

test.each([
  ["one owner's IRAs pool", 'IRA', 'IRA', 'Ruth', 2_000_00, 2_000_00],
  ["two spouses' IRAs stay apart", 'IRA', 'IRA', 'Sam', 0, 4_000_00],
  ['each 401(k) pays its own', '401k', '401k', 'Ruth', 0, 4_000_00],
  ['an IRA does not pay for a 401(k)', 'IRA', '401k', 'Ruth', 0, 4_000_00],
  ['each RRIF pays its own', 'RRIF', 'RRIF', 'Ruth', 0, 4_000_00],
])('%s', (_title, first, second, ownerId, onFirst, onSecond) => {
  const changes = [owes('a', 6_000_00), owes('b', 4_000_00, { ownerId }), takes('a', 8_000_00, START)];
  const ledger = changed(withTypes(first, second), START, ...changes);
  expect(['a', 'b'].flatMap((id) => remaining(ledger, id, START))).toEqual([onFirst, onSecond]);
});

test('an IRA that is rolled into another and closed leaves its minimum with it', () => {
  const rollover = takes('a', 500_000_00, START, { movedToAccountId: 'b' });
  const changes = [owes('a', 6_000_00), owes('b', 4_000_00), rollover, removeAccount('a')];
  expect(remaining(changed(withTypes('IRA', 'IRA'), START, ...changes), 'b', START)).toEqual([10_000_00]);
});

test('an entry dated after today has not been taken yet', () => {
  const ledger = changed(withTypes('IRA'), START, owes('a', 6_000_00), takes('a', 6_000_00, YEAR_END));
  expect(periods(ledger, 'a', '2027-12-30')).toMatchObject([{ remaining: 6_000_00, status: 'due' }]);
  expect(periods(ledger, 'a', YEAR_END)).toMatchObject([{ remaining: 0, status: 'met' }]);
});

test("a withdrawal after a provider's early deadline still counts within the year", () => {
  const early = owes('a', 6_000_00, { deadline: '2027-12-15' });
  const ledger = changed(withTypes('IRA'), START, early, takes('a', 6_000_00, '2027-12-20'));
  expect(periods(ledger, 'a', '2027-12-16')).toMatchObject([{ status: 'overdue' }]);
  expect(periods(ledger, 'a', '2027-12-20')).toMatchObject([{ status: 'met' }]);
});

describe('a first US minimum that waits until 1 April', () => {
  const both = [
    owes('a', 10_000_00, { deadline: '2028-04-01' }),
    owes('a', 11_000_00, { deadline: '2028-12-31' }),
  ];
  const after = (...entries) => changed(withTypes('IRA'), START, ...both, ...entries);

  test('is paid first, and only the rest counts towards the second', () => {
    const ledger = after(takes('a', 4_000_00, '2027-11-01'), takes('a', 7_000_00, '2028-04-01'));
    expect(remaining(ledger, 'a', '2028-03-31')).toEqual([6_000_00, 11_000_00]);
    expect(remaining(ledger, 'a', '2028-04-01')).toEqual([0, 10_000_00]);
    expect(remaining(ledger, 'a', '2028-04-02')).toEqual([10_000_00]);
  });

  test('an excess in the first year does not carry forward', () => {
    expect(remaining(after(takes('a', 15_000_00, YEAR_END)), 'a', '2028-01-01')).toEqual([0, 11_000_00]);
  });

  test('no money counts twice', () => {
    const entry = fc.record({ amount: fc.integer({ min: 1, max: 9_000_00 }), day: fc.nat(120) });
    fc.assert(
      fc.property(fc.array(entry, { maxLength: 6 }), (entries) => {
        const ledger = after(
          ...entries.map(({ amount, day }) => takes('a', amount, plusDays('2027-12-01', day))),
        );
        const [first, second] = periods(ledger, 'a', '2028-04-01');
        expect(first.taken + second.taken).toBe(entries.reduce((total, { amount }) => total + amount, 0));
      }),
    );
  });

  test('an opening total is shared between the two', () => {
    const today = '2028-08-16';
    const installed = ledgerWith({ today, accounts: [{ name: 'A', type: 'IRA', alreadyTaken: 14_000_00 }] });
    const ledger = changed(installed, today, ...both);
    const [first, second] = periods(ledger, 'a', today);
    expect(first.questions).toMatchObject([{ since: '2028-04-02' }]);
    expect(second).toMatchObject({ taken: 0, questions: first.questions });

    const answer = splitOpeningTotal(first.questions[0].entry.id, '2028-04-02', 3_000_00);
    expect(remaining(changed(ledger, today, answer), 'a', today)).toEqual([7_000_00]);
  });
});

test('inherited IRAs each pay their own', () => {
  const inherited = { ownerId: INHERITED.id };
  const changes = [
    owes('a', 6_000_00, inherited),
    owes('b', 4_000_00, inherited),
    takes('a', 10_000_00, START),
  ];
  expect(remaining(changed(withTypes('IRA', 'IRA'), START, ...changes), 'b', START)).toEqual([4_000_00]);
});

describe('a Super year', () => {
  const yearly = (fields = {}) => owes('a', 30_000_00, { deadline: '2028-06-30', ...fields });

  test('counts both calendar years, though a free user sees only one', () => {
    const dates = ['2027-06-30', '2027-07-01', YEAR_END, '2028-01-01', '2028-06-30', '2028-07-01'];
    const ledger = changed(
      withTypes('Super'),
      START,
      yearly(),
      ...dates.map((date) => takes('a', 2_500_00, date)),
    );
    expect(periods(ledger, 'a', '2028-06-30')).toMatchObject([{ taken: 10_000_00, status: 'due' }]);
    expect(periods(ledger, 'a', '2028-07-01')).toMatchObject([
      { taken: 12_500_00, takenLate: 2_500_00, status: 'overdue' },
    ]);
  });

  test('counts from the day a new pension starts', () => {
    const working = { birthDate: '1953-02-11', balance: 600_000_00, startedOn: '2027-10-01' };
    const entries = [takes('a', 9_000_00, '2027-09-30'), takes('a', 2_500_00, '2027-10-01')];
    const ledger = changed(withTypes('Super'), START, yearly({ working }), ...entries);
    expect(periods(ledger, 'a', YEAR_END)).toMatchObject([{ taken: 2_500_00 }]);
  });

  test("asks how much of its own account's opening total was taken since 1 July", () => {
    const today = '2027-08-16';
    const accounts = [
      { name: 'A', type: 'Super', alreadyTaken: 20_000_00 },
      { name: 'B', alreadyTaken: 1_000_00 },
    ];
    const ledger = changed(ledgerWith({ today, accounts }), today, yearly());
    const [{ questions, taken }] = periods(ledger, 'a', today);
    expect(questions).toMatchObject([{ entry: { accountId: 'a' }, since: '2027-07-01' }]);
    expect(taken).toBe(0);

    const answer = splitOpeningTotal(questions[0].entry.id, '2027-07-01', 5_000_00);
    expect(remaining(changed(ledger, today, answer), 'a', today)).toEqual([25_000_00]);
  });
});
