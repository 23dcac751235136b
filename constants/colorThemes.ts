/** The meaning of a text or icon colour. `warning` marks every estimate. */
export type Tone = 'default' | 'muted' | 'primary' | 'warning' | 'error' | 'rival';

export type StatusTone = 'neutral' | 'positive' | 'warning' | 'error';

export type PlateTone = 'playing' | 'finished' | 'notStarted' | 'didNotPlay' | 'neutral';

interface ColorPair {
  background: string;
  text: string;
}

const DARK_COLORS = {
  background: '#0A0F0C',
  backgroundEnd: '#101A13',
  surface: 'rgba(255, 255, 255, 0.045)',
  surfaceRaised: '#0E1511',
  outline: 'rgba(255, 255, 255, 0.1)',
  outlineStrong: 'rgba(255, 255, 255, 0.22)',
  /** Unfilled part of bars and rings, skeletons, disabled buttons. */
  track: 'rgba(255, 255, 255, 0.1)',
  scrim: '#000000',
  thumb: '#F4F8F5',
  onSurface: '#F4F8F5',
  onSurfaceVariant: '#9CA8A0',
  primary: '#22C55E',
  primaryText: '#4ADE80',
  primaryTint: 'rgba(34, 197, 94, 0.13)',
  onPrimary: '#0A0F0C',
  warning: '#F59E0B',
  warningTint: 'rgba(245, 158, 11, 0.14)',
  error: '#F87171',
  errorTint: 'rgba(248, 113, 113, 0.14)',
  onError: '#0A0F0C',
  rival: '#60A5FA',
  yellowCard: '#FACC15',
  neutralTint: 'rgba(255, 255, 255, 0.08)',
  shirtOutline: 'rgba(255, 255, 255, 0.35)',
  pitchStripe: '#0F2A19',
  pitchStripeAlternate: '#12331E',
  pitchLine: 'rgba(255, 255, 255, 0.16)',
  pitchOutline: 'rgba(190, 230, 200, 0.24)',
};

type ColorRoles = typeof DARK_COLORS;

// The tints are opaque (14% over white) and `primaryText` is darker than `primary`, so that
// coloured text reaches a contrast of 4.5 on the tints and on `backgroundEnd`.
const LIGHT_COLORS: ColorRoles = {
  background: '#F5F6F2',
  backgroundEnd: '#EDF1EA',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  outline: 'rgba(20, 32, 26, 0.12)',
  outlineStrong: 'rgba(20, 32, 26, 0.28)',
  track: '#E1E5E0',
  scrim: '#14201A',
  thumb: '#FFFFFF',
  onSurface: '#17241C',
  onSurfaceVariant: '#55645B',
  primary: '#15803D',
  primaryText: '#147638',
  primaryTint: '#DEEDE4',
  onPrimary: '#FFFFFF',
  warning: '#A14A07',
  warningTint: '#F2E6DC',
  error: '#B91C1C',
  errorTint: '#F5DFDF',
  onError: '#FFFFFF',
  rival: '#1D4ED8',
  yellowCard: '#EAB308',
  neutralTint: '#E3E5E4',
  shirtOutline: 'rgba(20, 32, 26, 0.35)',
  pitchStripe: '#BFE0C4',
  pitchStripeAlternate: '#B2D9B9',
  pitchLine: 'rgba(255, 255, 255, 0.6)',
  pitchOutline: 'rgba(21, 128, 61, 0.45)',
};

export interface ColorTheme {
  name: 'dark' | 'light';
  colors: ColorRoles;
  tones: Record<Tone, string>;
  statuses: Record<StatusTone, ColorPair>;
  /** Indexed by fixture difficulty minus 1. */
  difficulties: readonly ColorPair[];
  plates: Record<PlateTone | 'name', ColorPair>;
  badges: Record<'captain' | 'positive' | 'warning' | 'error', ColorPair>;
}

function createTheme(
  name: ColorTheme['name'],
  colors: ColorRoles,
  namePlateColor: string,
  mediumDifficultyColor: string,
): ColorTheme {
  const darkText = DARK_COLORS.background;
  return {
    name,
    colors,
    tones: {
      default: colors.onSurface,
      muted: colors.onSurfaceVariant,
      primary: colors.primaryText,
      warning: colors.warning,
      error: colors.error,
      rival: colors.rival,
    },
    statuses: {
      neutral: { background: colors.neutralTint, text: colors.onSurface },
      positive: { background: colors.primaryTint, text: colors.primaryText },
      warning: { background: colors.warningTint, text: colors.warning },
      error: { background: colors.errorTint, text: colors.error },
    },
    difficulties: [
      { background: '#15803D', text: '#FFFFFF' },
      { background: '#4ADE80', text: darkText },
      { background: mediumDifficultyColor, text: colors.onSurface },
      { background: '#F9877F', text: darkText },
      { background: '#991B1B', text: '#FFFFFF' },
    ],
    plates: {
      name: { background: namePlateColor, text: colors.onSurface },
      playing: { background: DARK_COLORS.primary, text: darkText },
      finished: { background: '#26332B', text: DARK_COLORS.onSurface },
      notStarted: { background: namePlateColor, text: colors.onSurfaceVariant },
      didNotPlay: { background: '#4C1D1D', text: '#FCA5A5' },
      neutral: { background: '#26332B', text: '#D5DDD7' },
    },
    badges: {
      captain: { background: colors.onSurface, text: colors.background },
      positive: { background: DARK_COLORS.primaryText, text: darkText },
      warning: { background: DARK_COLORS.warning, text: darkText },
      error: { background: DARK_COLORS.error, text: darkText },
    },
  };
}

export const COLOR_THEMES: Record<ColorTheme['name'], ColorTheme> = {
  dark: createTheme('dark', DARK_COLORS, '#080D0A', '#39463E'),
  light: createTheme('light', LIGHT_COLORS, '#FFFFFF', '#D9DFD8'),
};
