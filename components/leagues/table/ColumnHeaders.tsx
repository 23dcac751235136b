import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GAPS, SIZES } from '@/constants/tokens';

/** The two figure columns of every league list. */
export const columnStyles = StyleSheet.create({
  minor: { minWidth: 32, alignItems: 'flex-end' },
  major: { minWidth: 50, alignItems: 'flex-end' },
});

export interface ColumnLabels {
  label: string;
  minorLabel: string;
  majorLabel: string;
}

export function ColumnHeaders({ label, minorLabel, majorLabel }: ColumnLabels): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="overline" tone="muted" role="heading" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="overline" tone="muted" align="right" style={columnStyles.minor}>
        {minorLabel}
      </AppText>
      <AppText variant="overline" tone="muted" align="right" style={columnStyles.major}>
        {majorLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: GAPS.sm,
    paddingHorizontal: GAPS.md + SIZES.border,
    paddingVertical: GAPS.xs,
  },
  label: { flex: 1 },
});
