import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { StatRow } from '@/components/ui/StatRow';
import { GAPS, RADII, SIZES } from '@/constants/tokens';

const STAT_COUNT = 3;
/** A 3-4-3 formation and the bench. */
const ROW_CARD_COUNTS = [1, 3, 4, 3, 4];
const CARD_SIZE = 64;

function renderBlocks(count: number, height: number): ReactElement[] {
  return Array.from({ length: count }, (_, index) => (
    <Skeleton key={index} width={CARD_SIZE} height={height} radius={RADII.sm} />
  ));
}

export function LiveSkeleton(): ReactElement {
  return (
    <View accessible accessibilityLabel="Loading" aria-busy style={styles.blocks}>
      <Card>
        <StatRow>{renderBlocks(STAT_COUNT, SIZES.row)}</StatRow>
      </Card>
      <Skeleton height={SIZES.chip} radius={RADII.md} />
      <Card isPadded={false} contentStyle={styles.pitch}>
        {ROW_CARD_COUNTS.map((cardCount, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {renderBlocks(cardCount, CARD_SIZE)}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: GAPS.sm },
  pitch: { gap: GAPS.xl, paddingVertical: GAPS.xl },
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
