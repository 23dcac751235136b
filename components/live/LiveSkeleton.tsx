import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SIZES, SPACING } from '@/constants/tokens';

const SUMMARY_HEIGHT = 94;
const PITCH_HEIGHT = 480;

export function LiveSkeleton(): ReactElement {
  return (
    <View accessible accessibilityLabel="Loading" aria-busy style={styles.blocks}>
      <Skeleton height={SUMMARY_HEIGHT} />
      <Skeleton height={SIZES.chip} />
      <Skeleton height={PITCH_HEIGHT} />
    </View>
  );
}

const styles = StyleSheet.create({ blocks: { gap: SPACING.sm } });
