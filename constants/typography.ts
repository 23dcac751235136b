import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  headingBold: 'BarlowCondensed_700Bold',
  headingSemiBold: 'BarlowCondensed_600SemiBold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  mono: 'SpaceMono_700Bold',
} as const;

const { headingBold, headingSemiBold, regular, medium, semiBold, mono } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontFamily: headingBold, fontSize: 40, lineHeight: 46, textTransform: 'uppercase' },
  title: {
    fontFamily: headingBold,
    fontSize: 28,
    lineHeight: 32,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  titleCompact: {
    fontFamily: headingBold,
    fontSize: 22,
    lineHeight: 24,
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
  heading: { fontFamily: headingSemiBold, fontSize: 22, lineHeight: 26 },
  subheading: { fontFamily: headingSemiBold, fontSize: 18, lineHeight: 22 },
  button: {
    fontFamily: headingBold,
    fontSize: 20,
    lineHeight: 24,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  buttonCompact: {
    fontFamily: headingBold,
    fontSize: 18,
    lineHeight: 22,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
  microStrong: { fontFamily: semiBold, fontSize: 11, lineHeight: 14 },
  tiny: { fontFamily: medium, fontSize: 10, lineHeight: 13 },
  tinyStrong: { fontFamily: semiBold, fontSize: 10, lineHeight: 13 },
  overline: {
    fontFamily: medium,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  numberLarge: { fontFamily: mono, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  numberMedium: { fontFamily: mono, fontSize: 18, lineHeight: 24, letterSpacing: -0.5 },
  number: { fontFamily: mono, fontSize: 15, lineHeight: 20, letterSpacing: -0.3 },
  numberSmall: { fontFamily: mono, fontSize: 13, lineHeight: 18, letterSpacing: -0.3 },
  numberMicro: { fontFamily: mono, fontSize: 11, lineHeight: 14, letterSpacing: -0.5 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
