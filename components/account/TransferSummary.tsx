import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayerShirt } from '@/components/shell/PlayerShirt';
import { PlayerSummary } from '@/components/transfers/PlayerSummary';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Stat } from '@/components/ui/Stat';
import { StatRow } from '@/components/ui/StatRow';
import { GAPS, SIZES } from '@/constants/tokens';
import { useGame } from '@/hooks/useGame';
import { getPlayerName } from '@/lib/domain/game/gameIndex';
import { formatCount, formatInteger, formatPrice } from '@/lib/format/numbers';
import type { PricedMove } from '@/types/submission';

interface TransferSummaryProps {
  moves: readonly PricedMove[];
  bankTenths: number;
  pointsCost: number;
  pointsCostLabel: string;
}

/** The figures come first, so that they stay in view above a wildcard's moves. */
export function TransferSummary({
  moves,
  bankTenths,
  pointsCost,
  pointsCostLabel,
}: TransferSummaryProps): ReactElement {
  return (
    <>
      <Card>
        <StatRow>
          <Stat label="Moves" value={moves.length} />
          <Stat
            label="Bank"
            value={formatPrice(bankTenths)}
            tone={bankTenths < 0 ? 'error' : 'default'}
          />
          <Stat
            label={pointsCostLabel}
            value={formatInteger(-pointsCost)}
            tone={pointsCost > 0 ? 'error' : 'default'}
            align="right"
            accessibilityLabel={`${pointsCostLabel} ${formatCount(pointsCost, 'point')}`}
          />
        </StatRow>
      </Card>
      {moves.length > 0 && (
        <RowGroup>
          {moves.map((move) => (
            <MoveLine key={move.outId} move={move} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function MoveLine({ move }: { move: PricedMove }): ReactElement {
  const game = useGame();
  const sellPrice = formatPrice(move.sellPriceTenths);
  const purchasePrice = formatPrice(move.purchasePriceTenths);
  return (
    <View
      accessible
      accessibilityLabel={`Sell ${getPlayerName(game, move.outId)} for ${sellPrice} and buy ${getPlayerName(game, move.inId)} for ${purchasePrice}`}
      style={styles.row}
    >
      <ReviewedPlayer playerId={move.outId} caption={`Sell ${sellPrice}`} />
      <Icon name="arrow-right" tone="primary" />
      <ReviewedPlayer playerId={move.inId} caption={`Buy ${purchasePrice}`} />
    </View>
  );
}

function ReviewedPlayer({
  playerId,
  caption,
}: {
  playerId: number;
  caption: string;
}): ReactElement {
  const game = useGame();
  const player = game.playersById.get(playerId);
  return (
    <View style={styles.side}>
      {player && <PlayerShirt player={player} size={SIZES.shirt} />}
      <PlayerSummary name={getPlayerName(game, playerId)} detail={caption} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.sm,
    paddingHorizontal: GAPS.md,
  },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAPS.sm },
});
