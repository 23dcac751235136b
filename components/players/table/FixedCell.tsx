import type { ReactElement, ReactNode } from 'react';
import { Animated, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useTheme';

interface FixedCellProps {
  children: ReactNode;
  width: number;
  /** The table's horizontal scroll offset. It is driven natively, so scrolling runs no JavaScript. */
  scrollOffset: Animated.Value;
}

/** The first cell of a row. It stays in view, and is opaque to cover the cells that pass under it. */
export function FixedCell({ children, width, scrollOffset }: FixedCellProps): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View style={[styles.cell, { width, transform: [{ translateX: scrollOffset }] }]}>
      <View style={styles.content}>{children}</View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { zIndex: 1, alignSelf: 'stretch', backgroundColor: colors.surfaceRaised },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    backgroundColor: colors.surface,
  },
}));
