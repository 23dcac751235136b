import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAPS, SIZES } from '@/constants/tokens';

/** A slider with a `FilterChip` beside it. */
export function SliderRow({
  children,
  chip,
}: {
  children: ReactNode;
  chip: ReactNode;
}): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.slider}>{children}</View>
      {chip}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch targets from increasing the row's height.
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.sm,
    marginVertical: (SIZES.chip - SIZES.touchTarget) / 2,
  },
  slider: { flex: 1 },
});
