import { type Currency, findCurrency } from './currencies';
import type { Marks, NumberKind } from './parseNumber';

/** What people write for a currency whatever their phone prints, by its code or the last word of its name. */
const EVERYDAY_SIGNS: Record<string, string[]> = {
  Dollar: ['$'],
  Franc: ['Fr', 'Fr.'],
  Krona: ['kr', 'kr.'],
  Krone: ['kr', 'kr.'],
  Peso: ['$'],
  Pound: ['£'],
  Rupee: ['Rs', 'Rs.'],
  AUD: ['$', 'A$'],
  CAD: ['$', 'C$'],
  CNY: ['¥', '元', 'RMB'],
  EUR: ['€'],
  IDR: ['Rp', 'Rp.'],
  INR: ['₹', 'Rs', 'Rs.'],
  JPY: ['¥', '円'],
  KRW: ['₩', '원'],
  MYR: ['RM'],
  PHP: ['₱'],
  PLN: ['zł'],
  SGD: ['$', 'S$'],
  THB: ['฿'],
  ZAR: ['R'],
};

export function amountKind({ code, name, digits }: Currency, symbol: string, marks: Marks): NumberKind {
  const unit = name.slice(name.lastIndexOf(' ') + 1);
  const country = code.slice(0, 2);
  const signs = EVERYDAY_SIGNS[code] ?? EVERYDAY_SIGNS[unit] ?? [];
  const spellings = signs.flatMap((sign) => [sign, country + sign, sign + country, code + sign, sign + code]);

  return {
    digits,
    marks,
    reachesThousands: true,
    labels: [symbol, code, unit, `${unit}s`, ...spellings],
    tooManyDecimals:
      digits === 0
        ? `The ${name} has no decimals. Enter a whole number.`
        : `Use ${digits === 2 ? 'two' : 'three'} decimals at most.`,
    notInDigits: 'Enter the amount in digits, such as 1500.',
    explainLabel: (label) => {
      if (label === '%') return 'Enter an amount, not a percentage.';
      return findCurrency(label.toUpperCase()) || /\p{Sc}/u.test(label)
        ? `That looks like another currency. Enter the amount in ${code}.`
        : 'Enter the amount alone, with no other words or signs.';
    },
  };
}

export function rateKind(marks: Marks): NumberKind {
  return {
    digits: 2,
    marks,
    reachesThousands: false,
    labels: ['%', 'percent'],
    tooManyDecimals: 'Use two decimals at most.',
    notInDigits: 'Enter the rate in digits, such as 4.',
    explainLabel: () => 'Enter the rate alone, with no other words or signs.',
  };
}
