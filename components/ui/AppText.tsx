import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { Tone } from '@/constants/colorThemes';
import { MAX_FONT_SCALES } from '@/constants/tokens';
import { TYPOGRAPHY, type TextVariant } from '@/constants/typography';
import { useColorTheme } from '@/hooks/useColorTheme';

const PROSE_VARIANTS: readonly TextVariant[] = ['body', 'bodyStrong', 'caption', 'captionStrong'];

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** A theme colour that overrides `tone`, for text on a filled background. */
  color?: string;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  tone = 'default',
  color,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { tones } = useColorTheme();
  return (
    <Text
      maxFontSizeMultiplier={
        PROSE_VARIANTS.includes(variant) ? MAX_FONT_SCALES.prose : MAX_FONT_SCALES.dense
      }
      style={[TYPOGRAPHY[variant], { color: color ?? tones[tone], textAlign: align }, style]}
      {...textProps}
    />
  );
}
