import { data as iso4217 } from 'currency-codes';
import { EVERYDAY_NAMES, OTHER_NAMES } from './currencyNames';

export interface Currency {
  code: string;
  name: string;
  /** How many decimals it has in ISO 4217, which a phone's own tables do not always follow. */
  digits: number;
}

const FUNDS = ['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW', 'VED'];
const UNITS_OF_ACCOUNT = ['XBA', 'XBB', 'XBC', 'XBD', 'XDR', 'XSU', 'XTS', 'XUA', 'XXX'];
const METALS = ['XAG', 'XAU', 'XPD', 'XPT'];
const OUT_OF_USE = ['ANG', 'BGN', 'CUC', 'SVC'];
const LEFT_OUT = new Set([...FUNDS, ...UNITS_OF_ACCOUNT, ...METALS, ...OUT_OF_USE]);

// Newer than the package's copy of the table.
const ADDED = [
  { code: 'XCG', currency: 'Caribbean Guilder', digits: 2, countries: ['Curaçao', 'Sint Maarten'] },
];

const IN_USE = [...iso4217.filter(({ code }) => !LEFT_OUT.has(code)), ...ADDED];
const COUNTRIES = new Map(IN_USE.map(({ code, countries }) => [code, countries]));

/** In order of name. */
export const CURRENCIES: Currency[] = IN_USE.map(({ code, currency, digits }) => ({
  code,
  name: EVERYDAY_NAMES[code] ?? currency,
  digits,
})).sort((a, b) => (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1));

const BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function findCurrency(code: string): Currency | undefined {
  return BY_CODE.get(code);
}

export function requireCurrency(code: string): Currency {
  const currency = findCurrency(code);
  if (!currency) throw new Error(`${code} is not a currency that Evendraw knows.`);
  return currency;
}

export function minorUnitsPer(code: string): number {
  return 10 ** requireCurrency(code).digits;
}

export function defaultCurrency(phoneCurrencyCode: string | null): string {
  return findCurrency(phoneCurrencyCode ?? '')?.code ?? 'USD';
}

/** By code, name or country, with the best match first. */
export function searchCurrencies(query: string): Currency[] {
  const wanted = searchable(query);
  if (wanted === '') return CURRENCIES;

  // Without its last s, "euros" finds the euro and "Laos" still finds Laos.
  const words = wanted.split(' ').map((word) => word.replace(/(...)s$/, '$1'));
  const bestFirst: ((entry: SearchEntry) => boolean)[] = [
    ({ names }) => names.includes(wanted) || names.includes(words.join(' ')),
    ({ countries }) => countries.includes(wanted),
    ({ names }) => names.some((name) => name.startsWith(wanted)),
    ({ names }) => hasWords(names, words),
    ({ names, countries }) => hasWords([...names, ...countries], words),
  ];
  const found = new Set(bestFirst.flatMap((matches) => searchIndex().filter(matches)));
  return [...found].map(({ currency }) => currency);
}

interface SearchEntry {
  currency: Currency;
  names: string[];
  countries: string[];
}

let entries: SearchEntry[] | undefined;

function searchIndex(): SearchEntry[] {
  entries ??= CURRENCIES.map((currency) => ({
    currency,
    names: [currency.code, currency.name, ...(OTHER_NAMES[currency.code] ?? [])].map(searchable),
    countries: (COUNTRIES.get(currency.code) ?? []).map((name) => searchable(name.replace('(The)', ''))),
  }));
  return entries;
}

function hasWords(phrases: string[], beginnings: string[]): boolean {
  const text = ` ${phrases.join(' ')}`;
  return beginnings.every((beginning) => text.includes(` ${beginning}`));
}

function searchable(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f.'’]/g, '')
    .replaceAll('ł', 'l')
    .replace(/[\s(),[\]-]+/g, ' ')
    .trim();
}
