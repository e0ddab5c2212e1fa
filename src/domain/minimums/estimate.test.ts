import { estimateMinimum } from './estimate';
import { laterDeadline, legalPeriod, periodStartFor } from './periods';

const estimate = (type, date, birthDate, balance = 100_000_00, startedOn = null) =>
  estimateMinimum(type, date, { birthDate, balance, startedOn }, 'USD');

test.each([
  ['moneycalc.net', 'IRA', '2027-01-07', '1954-12-31', 500_000_00, 73, 18_867_92],
  ['Canada Revenue Agency', 'RRIF', '2027-08-01', '1953-06-15', 75_000_00, 73, 4_147_50],
  ['MoneySense, 4,167 to the dollar', 'RRIF', '2027-08-01', '1960-06-15', 100_000_00, 66, 4_166_67],
  ['supercalcpro.com.au', 'Super', '2027-07-01', '1952-07-01', 500_000_00, 75, 30_000_00],
  ['the US household', 'IRA', '2027-08-16', '1953-03-10', 586_500_00, 74, 23_000_00],
  ['the Canadian household', 'RRIF', '2027-01-07', '1954-05-20', 400_000_00, 72, 21_600_00],
  ['its second year', 'RRIF', '2028-01-02', '1954-05-20', 402_000_00, 73, 22_230_60],
  ['the Australian household', 'Super', '2028-06-30', '1953-02-11', 600_000_00, 74, 30_000_00],
  ['its second year', 'Super', '2028-07-01', '1953-02-11', 610_000_00, 75, 36_600_00],
])('agrees with %s (%s)', (_source, type, date, birthDate, balance, age, amount) => {
  expect(estimate(type, date, birthDate, balance)).toMatchObject({
    kind: 'due',
    age,
    amount,
    partYear: null,
  });
});

describe('United States', () => {
  test('shows its working and names the cases that it does not cover', () => {
    const result = estimate('401k', '2027-08-16', '1953-03-10');
    expect(result).toMatchObject({ share: { divisor: 25.5 }, tableName: 'IRS Uniform Lifetime Table' });
    expect(result.notCovered.join(' ')).toMatch(/inherited.*ten years younger.*current employer/);
  });

  test.each([
    ['1951-01-01', 2024],
    ['1959-12-31', 2032],
    ['1960-01-01', 2035],
  ])('born %s, the first is for %i and it alone may wait until April', (birthDate, first) => {
    const years = [first - 1, first, first + 1].map((year) => `${year}-06-01`);
    expect(years.map((date) => estimate('IRA', date, birthDate).kind)).toEqual(['notDue', 'due', 'due']);
    expect(years.map((date) => laterDeadline('IRA', date, birthDate))).toEqual([
      null,
      `${first + 1}-04-01`,
      null,
    ]);
    expect(estimate('IRA', years[0], birthDate).reason).toContain(String(first));
    expect(laterDeadline('RRIF', years[1], birthDate)).toBeNull();
  });

  test('older people have started already', () => {
    expect(estimate('IRA', '2027-01-07', '1942-05-05')).toMatchObject({ age: 85, amount: 6_250_00 });
  });

  test('a Roth has none, and a year before the table is not guessed', () => {
    expect(estimate('Roth', '2027-01-07', '1942-05-05').kind).toBe('notDue');
    expect(estimate('IRA', '2021-06-01', '1942-05-05').kind).toBe('unknown');
  });
});

describe('Canada', () => {
  test('none is due in the year the fund is opened', () => {
    expect(estimate('RRIF', '2027-06-01', '1955-05-05', 1_00, '2027-01-01').kind).toBe('notDue');
    expect(estimate('RRIF', '2027-06-01', '1955-05-05', 1_00, '2026-12-31').kind).toBe('due');
  });

  test('a 1 January birthday takes the higher age, so that the estimate is never short', () => {
    expect(estimate('RRIF', '2027-06-01', '1955-01-01').age).toBe(72);
    expect(estimate('RRIF', '2027-06-01', '1955-01-02').age).toBe(71);
  });
});

describe('Australia', () => {
  test('agrees with First State Super on a first year', () => {
    expect(estimate('Super', '2017-01-01', '1949-03-01', 300_000_00, '2017-01-01')).toMatchObject({
      age: 67,
      amount: 7_440_00,
      partYear: { days: 181, of: 365 },
    });
  });

  test('a first year takes the age on the day the pension starts', () => {
    expect(estimate('Super', '2028-01-01', '1962-10-01', 300_000_00, '2028-01-01').age).toBe(65);
  });

  test('a start from 1 June has none', () => {
    expect(estimate('Super', '2027-06-10', '1960-01-01', 365_000_00, '2027-05-31').amount).toBe(1_550_00);
    expect(estimate('Super', '2027-06-10', '1960-01-01', 365_000_00, '2027-06-01').kind).toBe('notDue');
  });

  test('rounds once to the nearest 10, and an exact 5 goes up', () => {
    expect(estimate('Super', '2027-07-01', '1960-01-01', 100_100_00).amount).toBe(5_010_00);
    expect(estimate('Super', '2027-07-01', '1960-01-01', 100_099_99).amount).toBe(5_000_00);
    const inYen = { birthDate: '1960-01-01', balance: 100_100, startedOn: null };
    expect(estimateMinimum('Super', '2027-07-01', inYen, 'JPY').amount).toBe(5_010);
  });
});

test.each(['RRSP', 'TFSA', 'ISA', 'Brokerage', 'Cash', 'Other'])('never says that a %s has none', (type) => {
  expect(estimate(type, '2027-01-07', '1950-01-01').kind).toBe('unknown');
});

test('a birth date left at this year gives no estimate', () => {
  expect(estimate('RRIF', '2027-06-01', '2027-05-31').kind).toBe('unknown');
});

test.each([
  ['IRA', '2027-08-16', null, '2027-01-01', '2027-12-31', '2026-12-31'],
  ['RRIF', '2027-12-31', null, '2027-01-01', '2027-12-31', '2027-01-01'],
  ['Super', '2027-06-30', null, '2026-07-01', '2027-06-30', '2026-07-01'],
  ['Super', '2027-07-01', '2020-02-02', '2027-07-01', '2028-06-30', '2027-07-01'],
  ['Super', '2028-02-02', '2028-01-15', '2027-07-01', '2028-06-30', '2028-01-15'],
])('the legal period of a %s on %s', (type, date, startedOn, from, to, balanceDay) => {
  expect(legalPeriod(type, date, startedOn)).toEqual({ from, to, balanceDay });
});

test.each([
  ['IRA', '2027-12-15', '2027-01-01'],
  ['401k', '2028-04-01', '2027-01-01'],
  ['RRIF', '2028-04-01', '2028-01-01'],
  ['Super', '2028-06-30', '2027-07-01'],
  ['Other', '2028-04-05', '2027-04-06'],
  ['Other', '2028-02-29', '2027-03-01'],
])('a %s minimum due by %s counts from %s', (type, deadline, start) => {
  expect(periodStartFor(type, deadline)).toBe(start);
});
