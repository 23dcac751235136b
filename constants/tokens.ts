export const GAPS = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const SCREEN_MARGIN = GAPS.lg;

export const RADII = { xs: 6, sm: 8, md: 12, card: 16, sheet: 20, pill: 999 } as const;

export const SIZES = {
  border: 1,
  touchTarget: 44,
  button: 56,
  row: 48,
  chip: 32,
  iconSmall: 12,
  icon: 16,
  iconLarge: 20,
  shirtSmall: 22,
  shirt: 28,
  shirtMedium: 40,
  shirtLarge: 56,
} as const;

export const DURATIONS_MS = { short: 150, medium: 250, long: 400, stagger: 40 } as const;

export const OPACITIES = { pressed: 0.8, dimmed: 0.4 } as const;

export const PRESSED_SCALE = 0.97;

/** Upper bounds of the system font scale: `dense` for grids and headings, `prose` for the rest. */
export const MAX_FONT_SCALES = { dense: 1.3, prose: 1.6 } as const;
