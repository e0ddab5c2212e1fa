/** A fill and the text colours that may stand on it. */
export interface Ground {
  fill: string;
  text: string;
  secondary: string;
  emphasis: string;
  danger: string;
}

export type TextTone = Exclude<keyof Ground, 'fill'>;

export type GroundName =
  | 'page'
  | 'tile'
  | 'inset'
  | 'brand'
  | 'danger'
  | 'caution'
  | 'solid'
  | 'hero'
  | 'heroInset'
  | 'accent'
  | 'tabBar'
  | 'activeTab';

export interface Palette extends Record<GroundName, Ground> {
  outline: string;
  scrim: string;
}

const INK = '#15201E';
const CHALK = '#F1EFE8';

function filled(fill: string, text: string, secondary = text): Ground {
  return { fill, text, secondary, emphasis: text, danger: text };
}

const sharedGrounds = {
  hero: filled('#08504B', '#FFFFFF', '#D6EFEA'),
  heroInset: filled('#053C38', '#FFFFFF', '#D6EFEA'),
  accent: filled('#FFC857', INK),
  activeTab: filled('#86DCCF', INK),
};

const onLight = { text: INK, secondary: '#404B48', emphasis: '#08504B', danger: '#8E1B14' };

export const lightPalette: Palette = {
  ...sharedGrounds,
  page: { ...onLight, fill: '#F6F3EC' },
  tile: { ...onLight, fill: '#FFFFFF' },
  inset: { ...onLight, fill: '#ECE8DE' },
  brand: { ...onLight, fill: '#DCEEEA' },
  danger: { ...onLight, fill: '#FCE6E2', emphasis: onLight.danger },
  caution: { ...onLight, fill: '#FFF0CC', emphasis: '#624000' },
  solid: filled(onLight.emphasis, '#FFFFFF'),
  tabBar: filled(INK, CHALK),
  outline: '#737D7A',
  scrim: '#101615A6',
};

const onDark = { text: CHALK, secondary: '#B9C4C0', emphasis: '#86DCCF', danger: '#FFB4AA' };

export const darkPalette: Palette = {
  ...sharedGrounds,
  page: { ...onDark, fill: '#101615' },
  tile: { ...onDark, fill: '#1A2220' },
  inset: { ...onDark, fill: '#252F2D' },
  brand: { ...onDark, fill: '#143532' },
  danger: { ...onDark, fill: '#3D1713', emphasis: onDark.danger },
  caution: { ...onDark, fill: '#372A0B', emphasis: '#FFD98A' },
  solid: filled(onDark.emphasis, INK),
  tabBar: filled('#252F2D', CHALK),
  outline: '#7C8985',
  scrim: '#000000BF',
};
