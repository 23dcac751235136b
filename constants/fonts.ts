import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import type { FontSource } from 'expo-font';

import { FONT_FAMILIES } from './typography';

/** `FontAwesome6.font` lists nine families, and `Icon` draws only this one. */
const ICON_FONT_FAMILY: string = FontAwesome6.getFontFamily('solid');

/** The argument of `useFonts`. */
export const FONT_SOURCES: Record<string, FontSource> = {
  [FONT_FAMILIES.headingBold]: BarlowCondensed_700Bold,
  [FONT_FAMILIES.headingSemiBold]: BarlowCondensed_600SemiBold,
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semiBold]: Inter_600SemiBold,
  [FONT_FAMILIES.mono]: SpaceMono_700Bold,
  [ICON_FONT_FAMILY]: FontAwesome6.font[ICON_FONT_FAMILY],
};
