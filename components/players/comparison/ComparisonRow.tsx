import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GAPS } from '@/constants/tokens';

const LABEL_WIDTH = 92;

interface ComparisonRowProps {
  label?: string;
  /** One element per compared player, each with `flex: 1`. */
  children: ReactNode;
  /** Makes the row one element for screen readers. */
  accessibilityLabel?: string;
}

/** Aligns the player columns of every part of the comparison. */
export function ComparisonRow({
  label,
  children,
  accessibilityLabel,
}: ComparisonRowProps): ReactElement {
  return (
    <View
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      style={styles.row}
    >
      <AppText variant="micro" tone="muted" style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.xs,
    paddingLeft: GAPS.md,
    paddingRight: GAPS.xs,
    paddingVertical: GAPS.xs,
  },
  label: { width: LABEL_WIDTH },
});
