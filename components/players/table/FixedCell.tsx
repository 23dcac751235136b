import type { ReactElement, ReactNode } from 'react';
import { Animated, View } from 'react-native';

import { GAPS, SIZES } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useColorTheme';

import type { TableLayout } from './tableLayout';

interface FixedCellProps {
  children: ReactNode;
  layout: TableLayout;
  /** The table's horizontal scroll offset. It is driven natively, so scrolling runs no JavaScript. */
  scrollOffset: Animated.Value;
}

/** The first cell of a row. It stays in view, and is opaque to cover the cells that pass under it. */
export function FixedCell({ children, layout, scrollOffset }: FixedCellProps): ReactElement {
  const styles = useThemedStyles();
  return (
    <Animated.View
      style={[styles.cell, { width: layout.nameWidth, transform: [{ translateX: scrollOffset }] }]}
    >
      <View style={[styles.content, layout.isScrollable && styles.divided]}>{children}</View>
    </Animated.View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  cell: { zIndex: 1, alignSelf: 'stretch', backgroundColor: colors.surfaceRaised },
  divided: { borderRightWidth: SIZES.border, borderRightColor: colors.outline },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.sm,
    paddingLeft: GAPS.md,
    paddingRight: GAPS.xs,
    backgroundColor: colors.surface,
  },
}));
