import { fractionOf, WHOLE } from '../arithmetic';
import type { Money, Rate } from '../model';
import { minorUnitsPer, requireCurrency } from './currencies';
import { amountKind, rateKind } from './numberKinds';
import { type Marks, MAX_NUMBER_LENGTH, type Parsed, parseNumber } from './parseNumber';
import { plainText, splitAtDigits } from './plainText';

export type { Parsed };

/** Writes and reads numbers for one locale and currency. */
export interface MoneyFormat {
  readonly currency: string;
  readonly symbol: string;
  readonly symbolFirst: boolean;
  /** "$1,234.50" */
  money: (minor: Money) => string;
  /** "$1,235" */
  wholeMoney: (minor: Money) => string;
  /** "20k" or "1.5M", for a chart's axis. */
  shortNumber: (minor: Money) => string;
  /** "1,234.50": what a field starts with. */
  amountText: (minor: Money) => string;
  /** "4.1%" */
  percent: (rate: Rate) => string;
  /** "4.1" */
  rateText: (rate: Rate) => string;
  parseAmount: (text: string) => Parsed;
  parseRate: (text: string) => Parsed;
}

const ONE_PERCENT = WHOLE / 100;
const SHORT_UNITS = [
  [1e12, 'T'],
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
] as const;

export function createMoneyFormat(languageTag: string, currencyCode: string): MoneyFormat {
  const currency = requireCurrency(currencyCode);
  const perMajor = minorUnitsPer(currencyCode);

  // A formatter is slow to make on Hermes, so each is made once, when it is first needed.
  const formatter = (least: number, most: number, options?: Intl.NumberFormatOptions) =>
    once(
      () =>
        new Intl.NumberFormat(languageTag, {
          ...options,
          minimumFractionDigits: least,
          maximumFractionDigits: most,
        }),
    );
  const inCurrency = { style: 'currency', currency: currencyCode } as const;
  const exact = formatter(currency.digits, currency.digits, inCurrency);
  const whole = formatter(0, 0, inCurrency);
  const percentage = formatter(0, 2, { style: 'percent' });
  const plain = formatter(0, 2);

  const sample = once(() => splitAtDigits(exact().format(11_111_111)));
  const symbol = () => sample().before.trim() || sample().after.trim() || currencyCode;
  const amounts = once(() => amountKind(currency, symbol(), marksIn(sample().figure)));
  const rates = once(() => rateKind(marksIn(plain().format(11_111_111.5))));

  // Adding zero keeps the minus off a negative zero.
  const money = (minor: Money) => exact().format(minor / perMajor + 0);
  // Cut from the currency's own pattern, whose marks differ from a plain number's in some locales.
  const amountText = (minor: Money) => (minor < 0 ? '-' : '') + splitAtDigits(money(minor)).figure;
  const wholeMoney = (minor: Money) => {
    const size = fractionOf(Math.abs(minor), 1, perMajor);
    return whole().format(minor < 0 ? 0 - size : size);
  };

  // "JOD 1,234" and the escudo's "20$50" are doubtful as typed, but certain as this format's own writing.
  const amountPrintedAs = (text: string) => {
    if (text.length > MAX_NUMBER_LENGTH) return undefined;
    const written = plainText(text);
    const figure = Number(written.replace(/\D/g, ''));
    return [figure, -figure, figure * perMajor, -figure * perMajor]
      .filter(Number.isSafeInteger)
      .find((minor) => {
        const writers = minor % perMajor === 0 ? [money, amountText, wholeMoney] : [money, amountText];
        return writers.some((write) => plainText(write(minor)) === written);
      });
  };

  return {
    currency: currencyCode,
    get symbol() {
      return symbol();
    },
    get symbolFirst() {
      return sample().before.trim() !== '';
    },
    money,
    wholeMoney,
    shortNumber: (minor) => {
      const major = Number((minor / perMajor).toPrecision(3));
      const [size, letter] = SHORT_UNITS.find(([from]) => Math.abs(major) >= from) ?? [1, ''];
      return plain().format(major / size) + letter;
    },
    amountText,
    percent: (rate) => percentage().format(rate / WHOLE + 0),
    rateText: (rate) => plain().format(rate / ONE_PERCENT + 0),
    parseAmount: (text) => {
      const parsed = parseNumber(text, amounts());
      const value = parsed.ok ? undefined : amountPrintedAs(text);
      return value === undefined ? parsed : { ok: true, value };
    },
    parseRate: (text) => parseNumber(text, rates()),
  };
}

/** Reads the marks off a figure in the millions, since iOS has no formatToParts. */
function marksIn(figure: string): Marks {
  const marks = [...plainText(figure).replace(/\d/g, '').replaceAll('٬', ',')];
  const [group = ''] = marks;
  const decimal = marks.find((mark) => mark !== group);
  return { group, decimal: decimal === ',' || group === '.' ? ',' : '.' };
}

function once<Value>(make: () => Value): () => Value {
  let made: Value | undefined;
  return () => (made ??= make());
}
