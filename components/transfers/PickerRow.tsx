import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClubFixtureCells } from '@/components/fixtures/ClubFixtureCells';
import { AvailabilityTag } from '@/components/players/AvailabilityTag';
import { openPlayerDetail } from '@/components/shell/navigation';
import { PlayerShirt } from '@/components/shell/PlayerShirt';
import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { GAPS, SIZES } from '@/constants/tokens';
import { useDenseFontScale } from '@/hooks/useDenseFontScale';
import { useGame } from '@/hooks/useGame';
import type { ClubSchedule } from '@/lib/domain/fixtures/clubSchedule';
import { getClub } from '@/lib/domain/game/gameIndex';
import { formatAvailability } from '@/lib/format/availability';
import { formatPrice } from '@/lib/format/numbers';
import type { Player } from '@/types/player';

import { CLUB_LIMIT_LABEL } from './describePlan';
import { getFigure, type PickerSort } from './pickerSorts';
import { PlayerSummary } from './PlayerSummary';
import { describeUpcomingFixtures } from './upcomingFixtures';

const FIGURE_WIDTH = 40;

interface PickerRowProps {
  player: Player;
  sort: PickerSort;
  /** Null while the projections are loading. */
  expectedPoints: number | null;
  schedule: ClubSchedule | undefined;
  gameweekIds: readonly number[];
  isClubFull: boolean;
  onPick: (playerId: number) => void;
}

/** The shirt opens Player Detail; the rest of the row picks the player. */
export const PickerRow = memo(function PickerRow({
  player,
  sort,
  expectedPoints,
  schedule,
  gameweekIds,
  isClubFull,
  onPick,
}: PickerRowProps): ReactElement {
  const game = useGame();
  const fontScale = useDenseFontScale();
  const club = getClub(game, player.clubId);
  const figure = getFigure(sort, player, expectedPoints);
  const price = formatPrice(player.priceTenths);
  const accessibilityLabel = [
    `Pick ${player.name}`,
    club.name,
    price,
    isClubFull && CLUB_LIMIT_LABEL,
    figure.spokenText,
    formatAvailability(player),
    schedule && describeUpcomingFixtures(game, schedule, player.clubId, gameweekIds),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={`Details of ${player.name}`}
        onPress={() => openPlayerDetail(player.id)}
        style={styles.shirt}
      >
        <PlayerShirt player={player} size={SIZES.shirt} />
      </Touchable>
      <Touchable
        accessibilityLabel={accessibilityLabel}
        disabled={isClubFull}
        onPress={() => onPick(player.id)}
        style={styles.player}
      >
        <PlayerSummary
          name={player.name}
          detail={`${club.shortName} · ${price}`}
          tone={isClubFull ? 'muted' : 'default'}
          tags={<AvailabilityTag player={player} />}
        />
        {isClubFull && <Tag label={CLUB_LIMIT_LABEL} tone="error" />}
        {!isClubFull && schedule && (
          <ClubFixtureCells
            schedule={schedule}
            clubId={player.clubId}
            gameweekIds={gameweekIds}
            style={styles.fixtures}
          />
        )}
        <AppText
          variant="number"
          tone={figure.tone}
          align="right"
          style={{ minWidth: FIGURE_WIDTH * fontScale }}
        >
          {figure.text}
        </AppText>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  shirt: { width: SIZES.row, alignItems: 'center', justifyContent: 'center' },
  player: {
    flex: 1,
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.xs,
    paddingRight: GAPS.md,
  },
  fixtures: { width: '44%' },
});
