import { getLocales } from 'expo-localization';

import { phoneLocale } from './phoneLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function localeOn(languageTag, regionCode, decimalSeparator, digitGroupingSeparator) {
  const languageCode = languageTag.slice(0, 2);
  getLocales.mockReturnValue([
    { languageTag, languageCode, regionCode, decimalSeparator, digitGroupingSeparator, currencyCode: 'CAD' },
  ]);
  return phoneLocale();
}

test('keeps a language tag that agrees with the number pad', () => {
  expect(localeOn('fr-CA', 'CA', ',', ' ')).toEqual({
    languageTag: 'fr-CA',
    regionCode: 'CA',
    currencyCode: 'CAD',
  });
});

test.each([
  ['English in Germany', 'en-US', 'DE', ',', '.', '12.345,6'],
  ['English in Brazil', 'en-BR', 'BR', ',', '.', '12.345,6'],
  ['German in the United States', 'de-US', 'US', '.', ',', '12,345.6'],
  ['a number format of its own', 'en-US', 'US', ',', ' ', '12\u00a0345,6'],
  ['Arabic digits', 'en-US', 'US', '٫', '٬', '١٢٬٣٤٥٫٦'],
  ['a tag that Intl refuses', 'de_DE@currency=CHF', 'DE', ',', '.', '12.345,6'],
  ["Android's regional preferences", 'en-US-u-fw-mon-mu-celsius', 'US', '.', ',', '12,345.6'],
  ['no region and no separators', 'de', null, null, null, '12.345,6'],
  ['nothing usable', '', null, '?', null, '12,345.6'],
])('writes numbers as the pad does on a phone with %s', (_, tag, region, decimal, grouping, written) => {
  const { languageTag } = localeOn(tag, region, decimal, grouping);
  expect(new Intl.NumberFormat(languageTag).format(12345.6)).toBe(written);
});
