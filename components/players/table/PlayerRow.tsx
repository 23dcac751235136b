import { memo, type ReactElement } from 'react';
import { View, type Animated } from 'react-native';

import { AvailabilityTag } from '@/components/players/AvailabilityTag';
import { describePlayer, formatClubAndPosition } from '@/components/players/describePlayer';
import { formatStatValue, STAT_DESCRIPTIONS } from '@/components/players/statDescriptions';
import { PlayerShirt } from '@/components/shell/PlayerShirt';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/constants/colorThemes';
import { GAPS, SIZES } from '@/constants/tokens';
import { TYPOGRAPHY } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/useColorTheme';
import { useGame } from '@/hooks/useGame';
import { getStatValue, type StatId } from '@/lib/domain/players/playerStats';
import type { Player } from '@/types/player';
import type { Projections } from '@/types/projection';

import { FixedCell } from './FixedCell';
import type { TableLayout } from './tableLayout';

interface PlayerRowProps {
  player: Player;
  projections: Projections | undefined;
  layout: TableLayout;
  scrollOffset: Animated.Value;
  sortStatId: StatId;
  isWatched: boolean;
  /** Undefined outside compare mode. */
  isChecked: boolean | undefined;
  onPress: (playerId: number) => void;
}

function getValueTone(statId: StatId, sortStatId: StatId): Tone {
  if (STAT_DESCRIPTIONS[statId].isEstimate) return 'warning';
  return statId === sortStatId ? 'default' : 'muted';
}

export const PlayerRow = memo(function PlayerRow({
  player,
  projections,
  layout,
  scrollOffset,
  sortStatId,
  isWatched,
  isChecked,
  onPress,
}: PlayerRowProps): ReactElement {
  const styles = useThemedStyles();
  const game = useGame();
  const cells = layout.columns.map((column) => ({
    ...column,
    text: formatStatValue(column.statId, getStatValue(column.statId, player, projections)),
  }));
  const accessibilityLabel = [
    describePlayer(game, player),
    ...(isWatched ? ['on your watchlist'] : []),
    ...cells.map(({ statId, text }) => `${STAT_DESCRIPTIONS[statId].name} ${text}`),
  ].join(', ');

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      accessibilityLabel={accessibilityLabel}
      isScaledOnPress={false}
      onPress={() => onPress(player.id)}
      style={styles.row}
    >
      <FixedCell layout={layout} scrollOffset={scrollOffset}>
        <View style={styles.leading}>
          {isChecked === undefined && <PlayerShirt player={player} />}
          {isChecked === false && <View style={styles.emptyCheckbox} />}
          {isChecked && <Icon name="circle-check" size={SIZES.iconLarge} tone="primary" />}
        </View>
        <View style={styles.titles}>
          <View style={styles.line}>
            <AppText variant="captionStrong" numberOfLines={1} style={styles.shrinking}>
              {player.name}
            </AppText>
            {isWatched && <Icon name="star" size={TYPOGRAPHY.tiny.fontSize} tone="primary" />}
          </View>
          <View style={styles.line}>
            <AppText variant="micro" tone="muted" numberOfLines={1} style={styles.shrinking}>
              {formatClubAndPosition(game, player)}
            </AppText>
            <AvailabilityTag player={player} />
          </View>
        </View>
      </FixedCell>
      {cells.map(({ statId, width, text }) => (
        <AppText
          key={statId}
          variant="numberSmall"
          tone={getValueTone(statId, sortStatId)}
          align="right"
          numberOfLines={1}
          style={{ width }}
        >
          {text}
        </AppText>
      ))}
    </Touchable>
  );
});

const useThemedStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: SIZES.row + GAPS.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: SIZES.border,
    borderBottomColor: colors.outline,
  },
  leading: { width: SIZES.shirt, alignItems: 'center' },
  emptyCheckbox: {
    width: SIZES.iconLarge,
    height: SIZES.iconLarge,
    borderRadius: SIZES.iconLarge / 2,
    borderWidth: SIZES.border,
    borderColor: colors.onSurfaceVariant,
  },
  titles: { flex: 1, paddingVertical: GAPS.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: GAPS.xs },
  shrinking: { flexShrink: 1 },
}));
