export const FONT = {
  regular: 'Lexend_400Regular',
  medium: 'Lexend_500Medium',
  semibold: 'Lexend_600SemiBold',
} as const;

const ROLES = {
  headline: { size: 46, fontFamily: FONT.semibold, leading: 1.25 },
  title: { size: 28, fontFamily: FONT.semibold, leading: 1.25 },
  figure: { size: 22, fontFamily: FONT.semibold, leading: 1.3 },
  section: { size: 18, fontFamily: FONT.semibold, leading: 1.35 },
  label: { size: 17, fontFamily: FONT.medium, leading: 1.35 },
  body: { size: 17, fontFamily: FONT.regular, leading: 1.4 },
  caption: { size: 15, fontFamily: FONT.regular, leading: 1.4 },
  tab: { size: 14, fontFamily: FONT.regular, leading: 1.3 },
} as const;

export type TextVariant = keyof typeof ROLES;

export interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

/** An amount or a long word shrinks to fit its line, but not below this. */
export const SMALLEST_FITTED_SIZE = 17;

const FULL_GROWTH_LIMIT = 2;
const SLOW_GROWTH = 0.4;
const DISPLAY_GROWTH_LIMIT = 1.4;

/** Text doubles in full. Past that it grows more slowly, so that a line still holds a whole word. */
export function combinedTextScale(systemScale: number, appScale: number): number {
  const asked = Math.max(1, systemScale) * appScale;
  return Math.min(asked, FULL_GROWTH_LIMIT) + Math.max(0, asked - FULL_GROWTH_LIMIT) * SLOW_GROWTH;
}

/** Text that is large already stops growing until section headings catch up with it. */
export function typeStyle(variant: TextVariant, scale: number, maxSize = Infinity): TypeStyle {
  const { size, fontFamily, leading } = ROLES[variant];
  const grown = Math.max(
    size * Math.min(scale, DISPLAY_GROWTH_LIMIT),
    Math.min(size, ROLES.section.size) * scale,
  );
  const fontSize = Math.floor(Math.min(grown, Math.max(maxSize, Math.min(size, SMALLEST_FITTED_SIZE))));
  return { fontFamily, fontSize, lineHeight: Math.ceil(fontSize * leading) };
}

// The widest advance in each group of Lexend's semibold glyphs, in ems.
const GLYPH_WIDTHS: [RegExp, number][] = [
  [/[ijl.,:;'’·\s]/, 0.31],
  [/[frt()-]/, 0.44],
  [/[1-35-9cesxzI]/, 0.59],
  [/[mwMW%]/, 0.99],
  [/[04a-z$£€]/, 0.66],
  [/[ -\u024f]/, 0.8],
];

/** How wide the text is at a font size of 1, erring on the wide side. */
export function widthInEms(text: string): number {
  let width = 0;
  for (const glyph of text) width += GLYPH_WIDTHS.find(([group]) => group.test(glyph))?.[1] ?? 1;
  return width;
}

export function widestWordInEms(text: string): number {
  return text.split(/[ \n]/).reduce((widest, word) => Math.max(widest, widthInEms(word)), 0);
}
