import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { GAPS, RADII, SIZES } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useColorTheme';

interface CardProps {
  children: ReactNode;
  /** A full-width strip along the bottom edge, such as a `NoticeBar`. */
  footer?: ReactNode;
  isPadded?: boolean;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  footer,
  isPadded = true,
  isSelected = false,
  style,
  contentStyle,
}: CardProps): ReactElement {
  const styles = useThemedStyles();
  return (
    <View style={[styles.card, isSelected && styles.selected, style]}>
      <View style={[isPadded && styles.padded, contentStyle]}>{children}</View>
      {footer}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: SIZES.border,
    borderColor: colors.outline,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  selected: { borderColor: colors.primary },
  padded: { paddingHorizontal: GAPS.lg, paddingVertical: GAPS.md },
}));
