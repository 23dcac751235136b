import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GAPS, SIZES } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useColorTheme';

interface DetailLineProps {
  label: string;
  value: string;
  isEstimate?: boolean;
  /** Sets the line apart from those that it sums. */
  isTotal?: boolean;
}

/** A label and its figure, for a list inside a card. */
export function DetailLine({
  label,
  value,
  isEstimate = false,
  isTotal = false,
}: DetailLineProps): ReactElement {
  const styles = useThemedStyles();
  const labelTone = isTotal ? 'default' : 'muted';
  return (
    <View
      accessible
      accessibilityLabel={`${label}: ${value}`}
      style={[styles.line, isTotal && styles.total]}
    >
      <AppText
        variant={isTotal ? 'captionStrong' : 'caption'}
        tone={labelTone}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant="numberSmall" tone={isEstimate ? 'warning' : 'default'}>
        {value}
      </AppText>
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.md,
    paddingVertical: GAPS.xs,
  },
  total: {
    marginTop: GAPS.xs,
    paddingTop: GAPS.sm,
    borderTopWidth: SIZES.border,
    borderTopColor: colors.outline,
  },
  label: { flex: 1 },
}));
