import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MoveSide } from '@/components/transfers/MoveSide';
import { Icon } from '@/components/ui/Icon';
import { GAPS, SIZES } from '@/constants/tokens';
import type { MoveEvaluation } from '@/lib/domain/plans/evaluateMoves';

export function SuggestedMoveRow({ move }: { move: MoveEvaluation }): ReactElement {
  return (
    <View style={styles.row}>
      <MoveSide playerId={move.outId} action="Sell" priceTenths={move.sellPriceTenths} />
      <Icon name="arrow-right" size={SIZES.iconSmall} tone="primary" />
      {move.inId !== null && (
        <MoveSide playerId={move.inId} action="Buy" priceTenths={move.purchasePriceTenths} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.sm,
    paddingHorizontal: GAPS.lg,
  },
});
