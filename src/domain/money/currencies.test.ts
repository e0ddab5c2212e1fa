import { CURRENCIES, defaultCurrency, findCurrency, minorUnitsPer, searchCurrencies } from './currencies';

const codesFor = (query) => searchCurrencies(query).map(({ code }) => code);

describe('the list', () => {
  test.each([
    ['USD', 100],
    ['JPY', 1],
    ['JOD', 1000],
    ['IDR', 100],
    ['HUF', 100],
    ['IQD', 1000],
    ['XCG', 100],
  ])('%s has %i minor units, as ISO 4217 says', (code, units) => {
    expect(minorUnitsPer(code)).toBe(units);
  });

  test.each(['XAU', 'XXX', 'XTS', 'XDR', 'USN', 'CLF', 'ANG', 'BGN', 'CUC', 'constructor'])(
    'leaves out %s',
    (code) => {
      expect(findCurrency(code)).toBeUndefined();
      expect(() => minorUnitsPer(code)).toThrow(code);
    },
  );

  test('is in order of name, and no name appears twice', () => {
    const names = CURRENCIES.map(({ name }) => name);
    expect(names).toEqual([...new Set(names)].sort(new Intl.Collator('en').compare));
  });

  test('names a place with every currency but the euro', () => {
    expect(CURRENCIES.filter(({ name }) => !/\S \S/.test(name)).map(({ code }) => code)).toEqual(['EUR']);
  });

  test('has only the numbers of decimals that our messages spell out', () => {
    expect(new Set(CURRENCIES.map(({ digits }) => digits))).toEqual(new Set([0, 2, 3]));
  });
});

describe('search', () => {
  test.each([
    ['cad', 'CAD'],
    [' Canada ', 'CAD'],
    ['dollar', 'USD'],
    ['dollars', 'USD'],
    ['U.S.', 'USD'],
    ['united states', 'USD'],
    ['america', 'USD'],
    ['australian dollars', 'AUD'],
    ['dollar new zealand', 'NZD'],
    ['uk', 'GBP'],
    ['united kingdom', 'GBP'],
    ['pounds', 'GBP'],
    ['sterling', 'GBP'],
    ['euros', 'EUR'],
    ['Ireland', 'EUR'],
    ['netherlands', 'EUR'],
    ['india', 'INR'],
    ['MÉXICO', 'MXN'],
    ['curacao', 'XCG'],
    ['Türkiye', 'TRY'],
    ['złoty', 'PLN'],
    ['vietnam', 'VND'],
  ])('"%s" puts %s first', (query, code) => {
    expect(codesFor(query)[0]).toBe(code);
  });

  test('puts every currency first under its own code and its own name', () => {
    for (const { code, name } of CURRENCIES) {
      expect([codesFor(code)[0], codesFor(name)[0]]).toEqual([code, code]);
    }
  });

  test('gives everything for a blank query and nothing for an unknown one', () => {
    expect(searchCurrencies(' ')).toEqual(CURRENCIES);
    expect(searchCurrencies('bitcoin')).toEqual([]);
  });
});

test.each([
  ['CAD', 'CAD'],
  [null, 'USD'],
  ['XXX', 'USD'],
])('a phone set to %s starts with %s', (phone, code) => {
  expect(defaultCurrency(phone)).toBe(code);
});
