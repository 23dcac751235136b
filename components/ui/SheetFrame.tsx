// These replace the library's background and handle, which screen readers announce as sliders.
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useTheme';

/** Hides the screen behind the sheet from VoiceOver. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <View aria-modal style={useStyles().container}>
      {children}
    </View>
  );
}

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
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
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
