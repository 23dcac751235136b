import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SIZES } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useColorTheme';

const HIGHLIGHT_BAR_WIDTH = 3;

interface GroupedRowProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
  isHighlighted?: boolean;
}

/** One segment of a card, so that the items of a virtualized list look like a `RowGroup`. */
export function GroupedRow({
  children,
  isFirst,
  isLast,
  isHighlighted = false,
}: GroupedRowProps): ReactElement {
  const styles = useThemedStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {isHighlighted && <View style={styles.highlight} />}
      {children}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: SIZES.border,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: SIZES.border,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  highlight: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.primaryTint,
    borderLeftWidth: HIGHLIGHT_BAR_WIDTH,
    borderLeftColor: colors.primary,
  },
}));
