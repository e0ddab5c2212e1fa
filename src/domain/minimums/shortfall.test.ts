import * as fc from 'fast-check';

import { changed } from '../../../test/ledgers';
import { owes, periods, remaining, START, takes, withTypes, YEAR_END } from '../../../test/minimumProgress';
import { plusDays } from '../dates';

describe('a minimum that was missed by 4,000.00', () => {
  const years = [owes('a', 10_000_00), owes('a', 11_000_00, { deadline: '2028-12-31' })];
  const after = (...more) =>
    changed(withTypes('IRA'), START, ...years, takes('a', 6_000_00, YEAR_END), ...more);

  test('is made up first, and that money does not count in the new period too', () => {
    const ledger = after(takes('a', 3_000_00, '2028-01-10'), takes('a', 2_500_00, '2028-02-10'));
    expect(remaining(ledger, 'a', '2028-01-10')).toEqual([1_000_00, 11_000_00]);
    expect(periods(ledger, 'a', '2028-02-10')).toMatchObject([
      { taken: 10_000_00, takenLate: 4_000_00, remaining: 0 },
      { taken: 1_500_00, paidToEarlier: 4_000_00, remaining: 9_500_00 },
    ]);
  });

  test('leaves the next one short by as much, which the year after pays first', () => {
    const third = owes('a', 12_000_00, { deadline: '2029-12-31' });
    const ledger = after(third, takes('a', 11_000_00, '2028-12-31'), takes('a', 12_000_00, '2029-06-01'));
    expect(remaining(ledger, 'a', '2028-12-31')).toEqual([0, 4_000_00, 12_000_00]);
    expect(remaining(ledger, 'a', '2029-06-01')).toEqual([0, 4_000_00]);
  });

  test('no money counts twice', () => {
    const entry = fc.record({ amount: fc.integer({ min: 1, max: 9_000_00 }), day: fc.nat(365) });
    fc.assert(
      fc.property(fc.array(entry, { maxLength: 6 }), (entries) => {
        const ledger = after(
          ...entries.map(({ amount, day }) => takes('a', amount, plusDays('2028-01-01', day))),
        );
        const [missed, next] = periods(ledger, 'a', '2028-12-31');
        expect(missed.takenLate + next.taken).toBe(entries.reduce((sum, { amount }) => sum + amount, 0));
      }),
    );
  });
});

test('a shortfall that is never made up is passed on for five years', () => {
  const years = [2027, 2028, 2029, 2030, 2031, 2032, 2033].flatMap((year) => [
    owes('a', 10_000_00, { deadline: `${year}-12-31` }),
    takes('a', year === 2027 ? 9_000_00 : 10_000_00, `${year}-06-01`),
  ]);
  const ledger = changed(withTypes('IRA'), START, ...years);
  expect(remaining(ledger, 'a', '2032-12-31')).toEqual([0, 1_000_00, 10_000_00]);
  expect(remaining(ledger, 'a', '2033-12-31')).toEqual([0]);
});
