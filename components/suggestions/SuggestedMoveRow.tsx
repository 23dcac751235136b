import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openPlayerDetail } from '@/components/shell/navigation';
import { PlayerShirt } from '@/components/shell/PlayerShirt';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/tokens';
import { useGame } from '@/hooks/useGame';
import type { MoveEvaluation } from '@/lib/domain/plans/evaluateMoves';
import { formatPrice } from '@/lib/format/numbers';

interface MovePlayerProps {
  playerId: number | null;
  verb: 'Sell' | 'Buy';
  priceTenths: number | null;
}

function MovePlayer({ playerId, verb, priceTenths }: MovePlayerProps): ReactElement | null {
  const { playersById } = useGame();
  const player = playerId === null ? undefined : playersById.get(playerId);
  if (!player || priceTenths === null) return null;

  return (
    <Touchable
      accessibilityLabel={`${verb} ${player.name} for ${formatPrice(priceTenths)}`}
      onPress={() => openPlayerDetail(player.id)}
      style={styles.player}
    >
      <PlayerShirt player={player} size={SIZES.shirt} />
      <View style={styles.labels}>
        <AppText variant="captionStrong" numberOfLines={1}>
          {player.name}
        </AppText>
        <AppText variant="micro" tone="muted" numberOfLines={1}>
          {`${verb} ${formatPrice(priceTenths)}`}
        </AppText>
      </View>
    </Touchable>
  );
}

export function SuggestedMoveRow({ move }: { move: MoveEvaluation }): ReactElement {
  return (
    <View style={styles.row}>
      <MovePlayer playerId={move.outId} verb="Sell" priceTenths={move.sellPriceTenths} />
      <Icon name="arrow-right" size={SIZES.iconSmall} tone="primary" />
      <MovePlayer playerId={move.inId} verb="Buy" priceTenths={move.purchasePriceTenths} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  player: {
    flex: 1,
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  labels: { flex: 1 },
});
