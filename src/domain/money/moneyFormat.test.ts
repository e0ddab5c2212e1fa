import * as fc from 'fast-check';
import { MAX_BALANCE_MAJOR } from '../limits';
import { CURRENCIES, minorUnitsPer } from './currencies';
import { createMoneyFormat } from './moneyFormat';

const LOCALES =
  `en-US en-CA en-GB en-AU en-NZ en-IN en-ZA en-ZM en-BE en-NL en-DK en-SE fr-CA fr-FR fr-CH fr-LU
  de-DE de-AT de-CH it-IT es-ES es-MX es-PA es-PE es-VE es-PY es-CL pt-BR pt-PT pt-CV nl-NL fy-NL sv-SE nb-NO
  da-DK fi-FI is-IS et-EE pl-PL cs-CZ hu-HU ro-RO mk-MK ru-RU uk-UA el-GR tr-TR he-IL ar-EG ar-SA ar-AE ar-KW
  ar-MA ar-TN fa-IR ur-IN ps-AF hi-IN mr-IN bn-BD ne-NP si-LK my-MM dz-BT th-TH km-KH vi-VN id-ID ms-MY sw-KE
  ja-JP ko-KR zh-CN zh-TW ccp-BD ff-Adlm-GN nqo-GN sat-IN th-TH-u-nu-thai zh-CN-u-nu-hanidec
  ja-JP-u-nu-fullwide`.split(/\s+/);

const dollars = createMoneyFormat('en-US', 'USD');
const spaced = (text) => text.replace(/\s/g, ' ');

afterEach(() => jest.restoreAllMocks());

test.each([
  ['en-US', 'USD', 1234_50, '$1,234.50', '1,234.50', '$', true],
  ['en-US', 'USD', -5, '-$0.05', '-0.05', '$', true],
  ['en-US', 'USD', -0, '$0.00', '0.00', '$', true],
  ['fr-CA', 'CAD', 1234567_89, '1 234 567,89 $', '1 234 567,89', '$', false],
  ['da-DK', 'DKK', 1500_00, '1.500,00 kr.', '1.500,00', 'kr.', false],
  ['en-US', 'JPY', 5000, '¥5,000', '5,000', '¥', true],
  ['en-US', 'IQD', 1_234, 'IQD 1.234', '1.234', 'IQD', true],
  ['id-ID', 'IDR', 1500_50, 'Rp 1.500,50', '1.500,50', 'Rp', true],
])('%s writes %s %d as %s', (locale, code, minor, money, amountText, symbol, symbolFirst) => {
  const format = createMoneyFormat(locale, code);
  expect([format.money(minor), format.amountText(minor)].map(spaced)).toEqual([money, amountText]);
  expect(format).toMatchObject({ currency: code, symbol, symbolFirst });
});

test('whole amounts round halves away from zero', () => {
  const written = [1234_49, 1234_50, -2_50, -49].map(dollars.wholeMoney);
  expect(written).toEqual(['$1,234', '$1,235', '-$3', '$0']);
});

test.each([
  [0, '0'],
  [50, '0.5'],
  [950_00, '950'],
  [1250_00, '1.25k'],
  [20_000_00, '20k'],
  [-20_000_00, '-20k'],
  [999_999_00, '1M'],
  [1_500_000_00, '1.5M'],
  [12_000_000_000_00, '12B'],
  [2_000_000_000_000_00, '2T'],
])('an axis shows %d cents as %s', (minor, text) => {
  expect(dollars.shortNumber(minor)).toBe(text);
});

test('rates show only the decimals they need', () => {
  expect([400, 410, 435, -500].map(dollars.percent)).toEqual(['4%', '4.1%', '4.35%', '-5%']);
  expect([410, -500, 0].map(dollars.rateText)).toEqual(['4.1', '-5', '0']);
  expect(spaced(createMoneyFormat('de-DE', 'EUR').percent(410))).toBe('4,1 %');
});

test('a formatter is made once, and only when it is needed', () => {
  const { NumberFormat } = Intl;
  const made = jest.spyOn(Intl, 'NumberFormat').mockImplementation((...args) => new NumberFormat(...args));
  const format = createMoneyFormat('en-US', 'USD');
  expect(made).not.toHaveBeenCalled();
  [1, 2].forEach((minor) => format.parseAmount(format.money(minor)));
  expect(made).toHaveBeenCalledTimes(1);
});

describe('whatever is printed reads back', () => {
  function misread(format, minor) {
    const whole = minor - (minor % minorUnitsPer(format.currency));
    return [
      [format.money(minor), minor],
      [format.amountText(minor), minor],
      [format.wholeMoney(whole), whole],
    ].filter(([text, value]) => format.parseAmount(text).value !== value);
  }

  test.each(LOCALES)('every currency in %s', (locale) => {
    const formats = CURRENCIES.map(({ code }) => createMoneyFormat(locale, code));
    const amounts = [1500, -1234000];
    expect(formats.flatMap((format) => amounts.flatMap((minor) => misread(format, minor)))).toEqual([]);
  });

  const anyFormat = fc.tuple(
    fc.constantFrom(...LOCALES),
    fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
  );

  test('an amount of any size', () => {
    const longest = Math.log10(MAX_BALANCE_MAJOR * 1000);
    const anyAmount = fc.nat(longest).chain((size) => fc.integer({ min: -(10 ** size), max: 10 ** size }));
    fc.assert(
      fc.property(anyFormat, anyAmount, ([locale, code], minor) => {
        expect(misread(createMoneyFormat(locale, code), minor)).toEqual([]);
      }),
      { numRuns: 2000 },
    );
  });

  test('any rate', () => {
    fc.assert(
      fc.property(anyFormat, fc.integer({ min: -10_000, max: 10_000 }), ([locale, code], rate) => {
        const { parseRate, percent, rateText } = createMoneyFormat(locale, code);
        expect([percent(rate), rateText(rate)].map((text) => parseRate(text).value)).toEqual([rate, rate]);
      }),
      { numRuns: 1000 },
    );
  });
});
