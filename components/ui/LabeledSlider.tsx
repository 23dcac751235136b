import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAPS, SIZES } from '@/constants/tokens';
import { useColorTheme } from '@/hooks/useColorTheme';

import { AppText } from './AppText';

interface LabeledSliderProps {
  /** The current value as text, such as "Max £8.0m". */
  label: string;
  accessibilityLabel: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  onValueChange: (value: number) => void;
}

export function LabeledSlider({ label, ...sliderProps }: LabeledSliderProps): ReactElement {
  const { name, colors } = useColorTheme();
  return (
    <View style={styles.row}>
      <AppText variant="micro" tone="muted" style={styles.label}>
        {label}
      </AppText>
      <Slider
        tapToSeek
        accessibilityValue={{ text: label }}
        step={1}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outlineStrong}
        thumbTintColor={name === 'dark' ? colors.thumb : colors.primary}
        style={styles.slider}
        {...sliderProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAPS.sm, marginVertical: -GAPS.sm },
  // Tabular digits and a minimum width keep the track from resizing during a drag.
  label: { minWidth: GAPS.xxxl + GAPS.xl, fontVariant: ['tabular-nums'] },
  slider: { flex: 1, height: SIZES.touchTarget },
});
