import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClubFixtureCells } from '@/components/fixtures/ClubFixtureCells';
import { AvailabilityTag } from '@/components/players/AvailabilityTag';
import { openPlayerDetail } from '@/components/shell/navigation';
import { PlayerShirt } from '@/components/shell/PlayerShirt';
import { IconButton } from '@/components/ui/IconButton';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { GAPS, SIZES } from '@/constants/tokens';
import { useGame } from '@/hooks/useGame';
import type { ClubSchedule } from '@/lib/domain/fixtures/clubSchedule';
import { formatAvailability } from '@/lib/format/availability';
import { POSITION_LABELS } from '@/lib/format/labels';
import { formatPrice } from '@/lib/format/numbers';
import type { Player } from '@/types/player';

import { PlayerSummary } from './PlayerSummary';
import { describeUpcomingFixtures } from './upcomingFixtures';

interface SquadRowProps {
  player: Player;
  sellPriceTenths: number;
  schedule: ClubSchedule | undefined;
  gameweekIds: readonly number[];
  /** Bought in this gameweek of the plan. */
  isNew: boolean;
  isRemoved: boolean;
  isLocked: boolean;
  onRemove: () => void;
}

export function SquadRow({
  player,
  sellPriceTenths,
  schedule,
  gameweekIds,
  isNew,
  isRemoved,
  isLocked,
  onRemove,
}: SquadRowProps): ReactElement {
  const game = useGame();
  const accessibilityLabel = [
    player.name,
    POSITION_LABELS[player.position],
    `sells for ${formatPrice(sellPriceTenths)}`,
    isNew && 'new',
    isRemoved && 'removed',
    formatAvailability(player),
    schedule && describeUpcomingFixtures(game, schedule, player.clubId, gameweekIds),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={accessibilityLabel}
        onPress={() => openPlayerDetail(player.id)}
        style={styles.player}
      >
        <PlayerShirt player={player} size={SIZES.shirt} />
        <PlayerSummary
          name={player.name}
          detail={`${player.position} · ${formatPrice(sellPriceTenths)}`}
          tone={isRemoved ? 'muted' : 'default'}
          tags={isNew ? <Tag label="New" /> : <AvailabilityTag player={player} />}
        />
        {isRemoved && <Tag label="Removed" tone="neutral" />}
        {!isRemoved && schedule && (
          <ClubFixtureCells
            schedule={schedule}
            clubId={player.clubId}
            gameweekIds={gameweekIds}
            style={styles.fixtures}
          />
        )}
      </Touchable>
      <IconButton
        variant="plain"
        icon={isRemoved ? 'circle-plus' : 'circle-minus'}
        accessibilityLabel={`${isRemoved ? 'Replace' : 'Remove'} ${player.name}`}
        isDisabled={isLocked}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  player: {
    flex: 1,
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.sm,
    paddingLeft: GAPS.md,
  },
  fixtures: { width: '45%' },
});
