import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAPS } from '@/constants/tokens';

/** Distributes `Stat`s across the available width. */
export function StatRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: GAPS.sm },
});
