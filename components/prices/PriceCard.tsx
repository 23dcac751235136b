import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { GAPS } from '@/constants/tokens';
import { usePriceContext } from '@/hooks/stats/usePriceContext';
import { isPriceLocked } from '@/lib/domain/prices/priceLists';
import { predictPriceChange } from '@/lib/domain/prices/pricePrediction';
import { formatPrice } from '@/lib/format/numbers';
import type { Player } from '@/types/player';

import { describePrediction } from './describePrediction';
import { PriceIndicator } from './PriceIndicator';

/** One player's predicted price move. */
export function PriceCard({ player }: { player: Player }): ReactElement {
  const context = usePriceContext();
  const prediction = predictPriceChange(player, context);
  const direction = prediction.expectedChange?.direction;
  return (
    <Card>
      <View accessible style={styles.row}>
        <PriceIndicator prediction={prediction} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{describePrediction(prediction, context.nowMs)}</AppText>
          {isPriceLocked(prediction) ? (
            <AppText variant="caption" tone="muted">
              The price can’t change before then
            </AppText>
          ) : (
            <AppText variant="caption" tone="warning">
              Estimate, not a guarantee
            </AppText>
          )}
        </View>
        {direction && (
          <AppText variant="numberSmall" tone={direction === 'up' ? 'primary' : 'error'}>
            {direction === 'up' ? `+${formatPrice(1)}` : formatPrice(-1)}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAPS.md },
  texts: { flex: 1 },
});
