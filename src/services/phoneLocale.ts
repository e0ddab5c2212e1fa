import { getLocales } from 'expo-localization';

import type { PhoneLocale } from './types';

const DEFAULT_TAG = 'en-US';

function writesDecimalsWith(tag: string, mark: string | null): boolean {
  try {
    return new Intl.NumberFormat(tag).format(1.5).includes(mark ?? '');
  } catch {
    return false;
  }
}

/** An iPhone's number pad follows its region and number format, which can disagree with its language. */
export function phoneLocale(): PhoneLocale {
  const [locale] = getLocales();
  const { regionCode, currencyCode } = locale;
  const closestFirst = [
    locale.languageTag,
    [locale.languageCode, regionCode].filter(Boolean).join('-'),
    // One tag for each decimal mark: the point, the comma and the Arabic one.
    DEFAULT_TAG,
    locale.digitGroupingSeparator === '.' ? 'en-DE' : 'en-SE',
    'ar-EG',
  ];
  const languageTag = closestFirst.find((tag) => writesDecimalsWith(tag, locale.decimalSeparator));
  return { languageTag: languageTag ?? DEFAULT_TAG, regionCode, currencyCode };
}
