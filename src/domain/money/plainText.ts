const DIGIT = /\p{Nd}/u;
const CHINESE_DIGITS = '〇一二三四五六七八九';

/** Text with one spelling for each digit, space, dash and apostrophe, and nothing invisible. */
export function plainText(text: string): string {
  const western = Array.from(withoutInvisibles(text), westernDigit).join('');
  return (
    western
      // Only full-width forms: normalising everything would turn 5² into 52.
      .replace(/[\uff01-\uffe6]/g, (wide) => wide.normalize('NFKC'))
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(/[‘’ʼ´`]/g, "'")
      .replaceAll('،', ',')
      .replaceAll('٪', '%')
      // Tabs and line breaks stay, so that two pasted cells are not read as one number.
      .replace(/[^\S\t\r\n]+/g, ' ')
      .trim()
  );
}

/** What stands before the first digit and after the last, and what lies between. */
export function splitAtDigits(text: string): { before: string; figure: string; after: string } {
  const characters = [...withoutInvisibles(text)];
  const isDigit = characters.map((character) => /\d/.test(westernDigit(character)));
  const end = isDigit.lastIndexOf(true) + 1;
  const start = Math.max(0, isDigit.indexOf(true));
  return {
    before: characters.slice(0, start).join(''),
    figure: characters.slice(start, end).join(''),
    after: characters.slice(end).join(''),
  };
}

function withoutInvisibles(text: string): string {
  return text.replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, '');
}

function westernDigit(character: string): string {
  if (character <= '9') return character;
  if (CHINESE_DIGITS.includes(character)) return String(CHINESE_DIGITS.indexOf(character));
  if (!DIGIT.test(character)) return character;

  // Unicode lays out each script's digits in a run from zero to nine.
  const point = character.codePointAt(0) ?? 0;
  let start = point;
  while (DIGIT.test(String.fromCodePoint(start - 1))) start -= 1;
  return String((point - start) % 10);
}
