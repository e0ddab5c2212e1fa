export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const CORNER = { icon: 12, field: 16, tile: 20, hero: 24, pill: 999 } as const;

export const SIZE = {
  target: 48,
  button: 56,
  iconSquare: 44,
  /** A tablet gets a centred column this wide. */
  column: 600,
} as const;

export const PAGE_MARGIN = SPACE.lg;
