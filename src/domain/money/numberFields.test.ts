import { GROWTH_RANGE, WITHDRAWAL_RATE_RANGE } from '../limits';
import { createMoneyFormat } from './moneyFormat';
import {
  balanceField,
  baseField,
  optionalAmountField,
  orBlank,
  rateField,
  withdrawalAmountField,
} from './numberFields';

/** The number that a field reads, or every message that it gives. */
function read(field, text) {
  const result = field.safeParse(text);
  return result.success ? result.data : result.error.issues.map(({ message }) => message).join(' | ');
}

const withdrawal = (locale, code, text) => read(withdrawalAmountField(createMoneyFormat(locale, code)), text);
const eachText = (rows) =>
  rows.flatMap(([locale, code, texts, result]) => texts.map((text) => [locale, code, text, result]));
const dollars = createMoneyFormat('en-US', 'USD');

describe('a withdrawal’s amount', () => {
  test.each(
    eachText([
      ['en-US', 'USD', ['3000', '3,000', '3,000.00', ' $3,000 ', '3000.', 'USD 3000'], 3000_00],
      ['en-US', 'USD', ['US$3,000', '$3,000 usd', '3000 dollars', '+3000', '3,000,', '03000\n'], 3000_00],
      ['en-US', 'USD', ['\u202a$3,000\u202c', '3 000'], 3000_00],
      ['en-US', 'USD', ['.5', '0,50', '$.50', ',5'], 50],
      ['en-US', 'USD', ['16.90', '16.9', '16.90.'], 16_90],
      ['en-US', 'USD', ['1024.35', '1.024,35'], 1024_35],
      ['en-US', 'USD', ['1000000000'], 1_000_000_000_00],
      ['en-US', 'CAD', ['$50', 'CA$50', 'C$50', '50 $ CA'], 50_00],
      [
        'fr-CA',
        'CAD',
        ['1852,55', '1852.55', '1 852,55 $', '1\u00a0852,55\u00a0$', '1\u202f852,55 $'],
        1852_55,
      ],
      ['de-DE', 'EUR', ['1.234,56'], 1234_56],
      ['de-DE', 'EUR', ['1.500', '1.500,- €', '1500 Euro'], 1500_00],
      ['de-CH', 'CHF', ["1'234.56", '1’234.56', 'Fr. 1234.56'], 1234_56],
      ['de-CH', 'CHF', ['Fr. 50.–', 'Fr.50'], 50_00],
      ['da-DK', 'DKK', ['50 kr.', 'kr.50', 'kr. 50', '50 kr'], 50_00],
      ['en-IN', 'INR', ['12,34,567.89'], 1234567_89],
      ['en-IN', 'INR', ['Rs.50', '₹50', 'Rs. 50/-'], 50_00],
      ['en-IN', 'INR', ['Rs .50'], 50],
      ['es-PA', 'PAB', ['B/.50'], 50_00],
      ['ja-JP', 'JPY', ['5000', '５０００', '￥５，０００', '5,000円', '5000.00'], 5000],
      ['en-US', 'JOD', ['1.234'], 1_234],
      ['en-US', 'JOD', ['1234', '1,234.000', 'JOD 1,234'], 1234_000],
      ['ar-EG', 'EGP', ['١٢٣٫٥٠', '123.50', '۱۲۳٫۵'], 123_50],
      ['ar-EG', 'EGP', ['٣٬٠٠٠', '3,000'], 3000_00],
    ]),
  )('%s, %s: reads %j as %i', (locale, code, text, minor) => {
    expect(withdrawal(locale, code, text)).toBe(minor);
  });

  test.each(
    eachText([
      ['ja-JP', 'JPY', ['50.5', '5.000', '50,00'], 'Yen has no decimals'],
      ['en-US', 'JOD', ['1.2345'], 'three decimals at most'],
      ['en-US', 'JOD', ['1,234'], 'Type 1234 for thousands, or 1.234 for decimals'],
      ['de-DE', 'JOD', ['1.234'], 'Type 1234 for thousands, or 1,234 for decimals'],
      ['en-US', 'USD', ['1.234', '1.500', '3,0000', '1000,000', '0,500'], 'two decimals at most'],
      ['de-DE', 'EUR', ['1,500', '١٫٥٠٥'], 'two decimals at most'],
      ['fr-CA', 'CAD', ['1,500', '1.500'], 'For thousands, type 1500'],
      ['en-US', 'USD', ['1000.000', '1,000.000'], 'two decimals at most'],
      ['en-US', 'USD', ['1,23,4', '1.2.3', '1,,000', '50 60', '1,000 000', '.5.5'], 'out of place'],
      ['en-US', 'USD', ['100\n200', '100\t200'], 'one number'],
      ['en-US', 'USD', ['1e5', '1O0', '50-60', '1/2', '0x10'], 'no letters or signs inside'],
      ['en-US', 'USD', ['-50', '−$50', '($50.00)', '50-', '-.5'], 'cannot be negative'],
      ['en-US', 'USD', ['--50', '(50'], 'extra signs'],
      ['en-US', 'USD', ['0', '0.00', '-0'], 'above zero'],
      ['en-US', 'USD', ['abc', '$', '.', '-', 'Infinity'], 'in digits'],
      ['en-US', 'USD', ['1000000000.01'], 'Enter $1,000,000,000 or less'],
      ['en-US', 'USD', ['9'.repeat(30)], 'too large'],
      ['en-US', 'USD', ['5k', '$1.5M', '2 million'], 'in full'],
      ['en-US', 'USD', ['€50', '50 EUR', 'CA$50', '$50 CAD', '50¢'], 'another currency'],
      ['en-US', 'USD', ['4%'], 'not a percentage'],
      ['en-US', 'USD', ['about 50', '5²', '5½', 'USD.50', '..5'], 'no other words or signs'],
      ['en-ZM', 'ZMW', ['5k', '5K', 'K5k'], 'in full'],
      ['en-US', 'USD', ['', '  ', '\u200f'], 'Enter an amount.'],
    ]),
  )('%s, %s: refuses %j with "%s"', (locale, code, text, reason) => {
    expect(withdrawal(locale, code, text)).toContain(reason);
  });

  test('each kind of mistake has one reason of its own', () => {
    const texts = ['1.234', '1,23,4', '1e5', '-50', '0', 'abc', '1000000000.01'];
    const reasons = texts.flatMap((text) => withdrawal('en-US', 'USD', text).split(' | '));
    expect([reasons.length, new Set(reasons).size]).toEqual([texts.length, texts.length]);
  });

  test('a pasted page is refused unread', () => {
    expect(withdrawal('en-US', 'USD', '1,'.repeat(500_000))).toContain('too long');
  });
});

test('a balance may be zero, and as large as savings in rupiah', () => {
  const field = balanceField(createMoneyFormat('id-ID', 'IDR'));
  expect(read(field, '0')).toBe(0);
  expect(read(field, 'Rp100.000.000.000')).toBe(100_000_000_000_00);
  expect(read(field, '100.000.000.000,01')).toMatch(/100\.000\.000\.000 or less/);
  expect(read(field, '-1')).toContain('cannot be negative');
  expect(read(field, '')).toBe('Enter an amount.');
});

test('a base is above zero and has a balance’s ceiling', () => {
  expect(read(baseField(dollars), '0')).toBe('Enter an amount above zero.');
  expect(read(baseField(dollars), '100000000000')).toBe(100_000_000_000_00);
  expect(read(baseField(dollars), '100000000000.01')).toBe('Enter $100,000,000,000 or less.');
});

test('an optional amount is zero when blank, but not when unreadable', () => {
  const field = optionalAmountField(dollars);
  expect([' ', '0', '12.5'].map((text) => read(field, text))).toEqual([0, 0, 12_50]);
  expect(read(field, 'none')).toContain('in digits');
  expect(read(field, '1000000000.01')).toBe('Enter $1,000,000,000 or less.');
});

describe('a rate', () => {
  test.each([
    ['4', 400],
    ['4.1%', 410],
    ['4,35 %', 435],
    ['4.100', 410],
    ['.5', 50],
    ['10', 1000],
    ['0.49', 'Enter a rate from 0.5% to 10%.'],
    ['10.01', 'Enter a rate from 0.5% to 10%.'],
    ['4.125', 'Use two decimals at most.'],
    ['4,125', 'Use two decimals at most.'],
    ['$4', 'Enter the rate alone, with no other words or signs.'],
    ['', 'Enter a rate.'],
  ])('of withdrawal typed as %j gives %j', (text, result) => {
    expect(read(rateField(dollars, WITHDRAWAL_RATE_RANGE), text)).toBe(result);
  });

  test.each([
    ['-5', -500],
    ['−2,5%', -250],
    ['-.5', -50],
    ['-0', 0],
    ['-5.01', 'Enter a rate from -5% to 10%.'],
  ])('of growth typed as %j gives %j', (text, result) => {
    expect(read(rateField(dollars, GROWTH_RANGE), text)).toBe(result);
  });
});

test('a field that may be left blank tells blank from zero', () => {
  const field = orBlank(balanceField(dollars));
  expect(['', ' ', '0', ' 12.50 '].map((text) => read(field, text))).toEqual([null, null, 0, 12_50]);
  expect(read(field, '-5')).toMatch(/cannot be negative/);
});
