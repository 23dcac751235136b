import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/colorThemes';
import { RADII } from '@/constants/tokens';
import { useColorTheme } from '@/hooks/useColorTheme';

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  tone?: Tone;
  /** Colours the unfilled part, for a bar that compares two sides. */
  remainderTone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: show the value as text beside it. */
export function ProgressBar({
  fraction,
  tone = 'primary',
  remainderTone,
  style,
}: ProgressBarProps): ReactElement {
  const { colors, tones } = useColorTheme();
  const fillPct = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: remainderTone ? tones[remainderTone] : colors.track },
        style,
      ]}
    >
      <View
        style={[
          styles.fill,
          !remainderTone && styles.rounded,
          {
            width: `${fillPct}%`,
            backgroundColor: tone === 'primary' ? colors.primary : tones[tone],
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { height: BAR_HEIGHT },
  rounded: { borderRadius: RADII.pill },
});
