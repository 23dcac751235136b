// These replace the library's background and handle, which screen readers announce as sliders.
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useTheme';

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    marginHorizontal: -SIZES.border,
    backgroundColor: colors.surfaceRaised,
    borderWidth: SIZES.border,
    borderColor: colors.outline,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingVertical: SPACING.md },
  indicator: {
    width: SPACING.xxl + SPACING.xs,
    height: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.outlineStrong,
  },
}));
