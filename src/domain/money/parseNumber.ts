import { plainText, splitAtDigits } from './plainText';

export type Parsed = { ok: true; value: number } | { ok: false; message: string };

/** Which of the dot and the comma the user's locale puts before decimals, and between thousands. */
export interface Marks {
  decimal: string;
  group: string;
}

/** What a kind of number, an amount or a rate, may look like. */
export interface NumberKind {
  /** The result counts units of this many decimals. */
  digits: number;
  marks: Marks;
  reachesThousands: boolean;
  /** What may stand beside the figure, such as "$" or "%". */
  labels: string[];
  tooManyDecimals: string;
  notInDigits: string;
  explainLabel: (label: string) => string;
}

export const MAX_NUMBER_LENGTH = 60;

const ARABIC_DECIMAL = '٫';
const SHORTHAND = /^(k|m|mn|mil|b|bn|(thousand|million|billion|lakh|crore)s?)$/;
const IN_THOUSANDS = /^[1-9]\d{0,2}(\D)\d{3}(\1\d{3})*$/;
const IN_LAKHS = /^[1-9]\d?(\D)(\d{2}\1)+\d{3}$/;
const DECIMALS_OR_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** From typed or pasted text to an integer. What could mean two things is refused, never guessed. */
export function parseNumber(typed: string, kind: NumberKind): Parsed {
  if (typed.trim().length > MAX_NUMBER_LENGTH) return refused('That is too long. Enter one number only.');

  const { before, figure, after } = splitAtDigits(plainText(typed).toLowerCase());
  if (figure === '') return refused(kind.notInDigits);
  if (/[^\d.,' ٫٬]/.test(figure)) return refused('Enter one number, with no letters or signs inside it.');

  // The dot of "Rs.50" belongs to the symbol, and that of "$.50" to the figure.
  const startsAtMark = /(^|[ (+\p{Sc}%-])[.,٫]$/u.test(before);
  const prefix = startsAtMark ? before.slice(0, -1) : before;
  // "3000." is half typed, and "3000.-" and "3000/-" are round sums in Europe and India.
  const suffix = after.replace(/^([.,٫]-{0,2}|\/-)/, '');
  // Before the labels, because K is also the symbol of the kwacha and the kina.
  if (SHORTHAND.test(labelIn(suffix))) return refused('Write the number in full, such as 5000 for 5k.');

  const labels = kind.labels.map((label) => labelIn(plainText(label).toLowerCase()));
  const stranger = [prefix, suffix].map(labelIn).find((label) => label !== '' && !labels.includes(label));
  if (stranger !== undefined) return refused(kind.explainLabel(stranger));

  const sign = (prefix + suffix).replace(/[^()+-]/g, '');
  if (!['', '+', '-', '()'].includes(sign)) return refused('Remove the extra signs or brackets.');

  const size = parseFigure(startsAtMark ? `0${ARABIC_DECIMAL}${figure}` : figure, kind);
  return size.ok && (sign === '-' || sign === '()') ? { ok: true, value: 0 - size.value } : size;
}

function parseFigure(figure: string, kind: NumberKind): Parsed {
  const { decimal, group } = kind.marks;
  const [, whole = figure, mark, fraction = ''] = /^(.*)([.,٫])(\d+)$/.exec(figure) ?? [];
  if (mark === undefined || whole.includes(mark)) return toInteger(figure, '', kind);

  if (kind.reachesThousands && DECIMALS_OR_THOUSANDS.test(figure)) {
    // Some keypads offer only the other mark, so where three decimals fit it does not prove thousands.
    const fitsAsDecimals = fraction.length <= kind.digits;
    if (mark === group && !fitsAsDecimals) return toInteger(figure, '', kind);
    if (!fitsAsDecimals) return refused(`${kind.tooManyDecimals} For thousands, type ${whole}${fraction}.`);
    if (mark !== decimal) {
      return refused(
        `${figure} can be read two ways. Type ${whole}${fraction} for thousands, or ${whole}${decimal}${fraction} for decimals.`,
      );
    }
  }
  // The zeros of 4.100% and ¥5000.00 are spare, but those of 1000.000 may have been meant as thousands.
  const zerosAreSpare = !kind.reachesThousands || (mark === decimal && fraction.length < 3);
  return toInteger(whole, zerosAreSpare ? fraction.replace(/0+$/, '') : fraction, kind);
}

function toInteger(whole: string, fraction: string, kind: NumberKind): Parsed {
  const isGrouped = !whole.includes(ARABIC_DECIMAL) && (IN_THOUSANDS.test(whole) || IN_LAKHS.test(whole));
  if (/\D/.test(whole) && !isGrouped) {
    return refused('A comma, dot or space is out of place. Check the number.');
  }
  if (fraction.length > kind.digits) return refused(kind.tooManyDecimals);

  const value = Number(whole.replace(/\D/g, '') + fraction.padEnd(kind.digits, '0'));
  return Number.isSafeInteger(value)
    ? { ok: true, value }
    : refused('That number is too large. Check for extra digits.');
}

function labelIn(text: string): string {
  return text.replace(/[ ()+-]/g, '');
}

function refused(message: string): Parsed {
  return { ok: false, message };
}
