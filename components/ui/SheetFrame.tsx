// These replace the library's background and handle, which screen readers announce as sliders.
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GAPS, RADII, SIZES } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useColorTheme';

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useThemedStyles().background]} />;
}

export function SheetHandle(): ReactElement {
  const styles = useThemedStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  background: {
    marginHorizontal: -SIZES.border,
    backgroundColor: colors.surfaceRaised,
    borderWidth: SIZES.border,
    borderColor: colors.outline,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingVertical: GAPS.md },
  indicator: {
    width: GAPS.xxl + GAPS.xs,
    height: GAPS.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.outlineStrong,
  },
}));
