import { CURRENCIES } from '@/domain/money/currencies';
import type { PhoneLocale } from '@/services/types';

const EURO_REGIONS = 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM VA'.split(
  ' ',
);

/** A national currency's ISO 4217 code starts with its country's code. */
function currencyOf(region: string): string | null {
  if (EURO_REGIONS.includes(region)) return 'EUR';
  return CURRENCIES.find(({ code }) => code.startsWith(region))?.code ?? null;
}

export function browserLocale(): PhoneLocale {
  // Chromium on Linux can report a tag such as "en-US@posix", which Intl refuses.
  const languageTag = navigator.language.replace(/@.*/, '');
  const regionCode = new Intl.Locale(languageTag).maximize().region ?? null;
  return { languageTag, regionCode, currencyCode: regionCode && currencyOf(regionCode) };
}
