import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GAPS, SCREEN_MARGIN, SIZES } from '@/constants/tokens';

/** Scrolls `FilterChip`s from edge to edge. Its parent must have the screen margin as padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SCREEN_MARGIN,
    marginVertical: (SIZES.chip - SIZES.touchTarget) / 2,
  },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: GAPS.xs + GAPS.xxs },
});
