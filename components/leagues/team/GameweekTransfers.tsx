import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openPlayerDetail } from '@/components/shell/navigation';
import { PlayerShirt } from '@/components/shell/PlayerShirt';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { MessageCard } from '@/components/ui/MessageCard';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { GAPS, SIZES } from '@/constants/tokens';
import { useGame } from '@/hooks/useGame';
import { formatCount } from '@/lib/format/numbers';
import type { Transfer } from '@/types/entry';
import type { ScoreIndex } from '@/types/score';

interface TransferredPlayerProps {
  playerId: number;
  direction: 'Out' | 'In';
  index: ScoreIndex;
}

function TransferredPlayer({ playerId, direction, index }: TransferredPlayerProps): ReactElement {
  const player = useGame().playersById.get(playerId);
  const score = index.scoresByPlayerId.get(playerId);
  if (!player || !score) return <View style={styles.player} />;

  const isWaiting = score.status === 'notStarted' && !score.hasPlayed;
  const detail = isWaiting ? 'to play' : formatCount(score.points, 'pt');
  return (
    <Touchable
      accessibilityLabel={`${direction}: ${player.name}, ${detail}`}
      onPress={() => openPlayerDetail(playerId)}
      style={styles.player}
    >
      <PlayerShirt player={player} size={SIZES.shirt} />
      <View style={styles.name}>
        <AppText variant="captionStrong" numberOfLines={1}>
          {player.name}
        </AppText>
        <AppText variant="micro" tone={direction === 'In' ? 'primary' : 'error'}>
          {`${direction} · ${detail}`}
        </AppText>
      </View>
    </Touchable>
  );
}

interface GameweekTransfersProps {
  result: UseQueryResult<Transfer[]>;
  index: ScoreIndex;
}

export function GameweekTransfers({ result, index }: GameweekTransfersProps): ReactElement {
  const transfers = result.data
    ?.filter(({ gameweek }) => gameweek === index.gameweek)
    .sort((first, second) => first.madeAtMs - second.madeAtMs);
  const isLoading = result.isLoading && result.failureCount === 0;

  return (
    <>
      <SectionHeader label="Transfers this gameweek" />
      {isLoading && <SkeletonList rowCount={1} />}
      {!isLoading && !transfers?.length && (
        <MessageCard
          message={
            transfers ? 'No transfers.' : 'Couldn’t load the transfers. Pull down to try again.'
          }
        />
      )}
      {transfers && transfers.length > 0 && (
        <RowGroup>
          {transfers.map(({ outId, inId }, transferIndex) => (
            <View key={transferIndex} style={styles.row}>
              <TransferredPlayer playerId={outId} direction="Out" index={index} />
              <Icon name="arrow-right" size={SIZES.iconSmall} tone="primary" />
              <TransferredPlayer playerId={inId} direction="In" index={index} />
            </View>
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.sm,
    paddingHorizontal: GAPS.md,
  },
  player: {
    flex: 1,
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.sm,
  },
  name: { flex: 1 },
});
