import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PercentageRing } from '@/components/ui/PercentageRing';
import { RADII, SIZES } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useColorTheme';
import { getPriceTrend, isPriceLocked } from '@/lib/domain/prices/priceLists';
import type { PricePrediction } from '@/lib/domain/prices/pricePrediction';

/** The widest figure that fits the ring. The fallback formula can exceed it. */
const MAX_DISPLAYED_PCT = 999;

/** A ring with the progress toward a change, or a padlock. */
export function PriceIndicator({ prediction }: { prediction: PricePrediction }): ReactElement {
  const styles = useThemedStyles();
  if (isPriceLocked(prediction)) {
    return (
      <View style={styles.lock}>
        <Icon name="lock" />
      </View>
    );
  }
  const { direction, progressPct } = getPriceTrend(prediction);
  return (
    <PercentageRing
      progressPct={Math.min(progressPct, MAX_DISPLAYED_PCT)}
      tone={direction === 'up' ? 'primary' : 'error'}
    />
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  lock: {
    width: SIZES.row,
    height: SIZES.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.neutralTint,
  },
}));
