import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describePlayer } from '@/components/players/describePlayer';
import { openPlayerDetail } from '@/components/shell/navigation';
import { PlayerShirt } from '@/components/shell/PlayerShirt';
import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { GAPS } from '@/constants/tokens';
import { useGame } from '@/hooks/useGame';
import { getPriceTrend, isPriceLocked, type PriceRecord } from '@/lib/domain/prices/priceLists';
import { formatPrice } from '@/lib/format/numbers';
import { formatNetTransfers } from '@/lib/format/prices';

import { describePrediction } from './describePrediction';
import { PriceIndicator } from './PriceIndicator';

interface PriceRowProps {
  record: PriceRecord;
  isOwned: boolean;
  isWatched: boolean;
  nowMs: number;
}

export function PriceRow({
  record: { player, prediction },
  isOwned,
  isWatched,
  nowMs,
}: PriceRowProps): ReactElement {
  const game = useGame();
  const isLocked = isPriceLocked(prediction);
  const headline = describePrediction(prediction, nowMs);
  const figures = [
    formatPrice(player.priceTenths),
    isLocked
      ? `${player.ownershipPct.toFixed(1)}% owned`
      : formatNetTransfers(player.gameweekNetTransferCount),
  ];
  const accessibilityLabel = [
    describePlayer(game, player),
    isOwned && 'in your team',
    isWatched && 'on your watchlist',
    ...figures,
    headline,
    !isLocked && `estimated progress ${Math.round(getPriceTrend(prediction).progressPct)}%`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => openPlayerDetail(player.id)}
      style={styles.row}
    >
      <PlayerShirt player={player} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {player.name}
          </AppText>
          {isOwned && <Tag label="In your team" />}
          {isWatched && <Tag label="Watching" icon="star" tone="neutral" />}
        </View>
        <AppText variant="caption" tone="muted">
          {figures.join(' · ')}
        </AppText>
        {(isLocked || prediction.expectedChange) && (
          <AppText variant="micro" tone={isLocked ? 'muted' : 'warning'}>
            {headline}
          </AppText>
        )}
      </View>
      <PriceIndicator prediction={prediction} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.md,
    paddingHorizontal: GAPS.md,
    paddingVertical: GAPS.sm,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAPS.xs,
  },
});
