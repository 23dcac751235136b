import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatStatValue, STAT_DESCRIPTIONS } from '@/components/players/statDescriptions';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { GAPS, RADII, SIZES } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useColorTheme';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { findBestValue, getStatValue, type StatId } from '@/lib/domain/players/playerStats';
import type { Player } from '@/types/player';
import type { Projections } from '@/types/projection';

import { ComparisonRow } from './ComparisonRow';

const MAX_FULL_SIZE_PLAYER_COUNT = 3;

interface StatComparisonProps {
  statIds: readonly StatId[];
  players: readonly Player[];
  projections?: Projections;
}

export function StatComparison({ statIds, ...rowProps }: StatComparisonProps): ReactElement {
  return (
    <RowGroup>
      {statIds.map((statId) => (
        <StatComparisonRow key={statId} statId={statId} {...rowProps} />
      ))}
    </RowGroup>
  );
}

function StatComparisonRow({
  statId,
  players,
  projections,
}: Omit<StatComparisonProps, 'statIds'> & { statId: StatId }): ReactElement {
  const styles = useThemedStyles();
  const isCrowded = useIsNarrowScreen() && players.length > MAX_FULL_SIZE_PLAYER_COUNT;
  const { name, isEstimate } = STAT_DESCRIPTIONS[statId];
  const values = players.map((player) => getStatValue(statId, player, projections));
  const bestValue = findBestValue(
    statId,
    values.filter((value) => value !== undefined),
  );
  // Compared as text, so that figures which round to the same value are marked alike.
  const bestText = bestValue === null ? null : formatStatValue(statId, bestValue);
  const cells = players.map((player, index) => {
    const text = formatStatValue(statId, values[index]);
    return { player, text, isBest: text === bestText };
  });
  const spokenCells = cells.map(
    ({ player, text, isBest }) => `${player.name} ${text}${isBest ? ' (best)' : ''}`,
  );

  return (
    <ComparisonRow label={name} accessibilityLabel={`${name}: ${spokenCells.join(', ')}`}>
      {cells.map(({ player, text, isBest }) => (
        <View key={player.id} style={styles.column}>
          <View style={[styles.cell, isBest && (isEstimate ? styles.bestEstimate : styles.best)]}>
            <AppText
              variant={isCrowded ? 'numberMicro' : 'numberSmall'}
              tone={isEstimate ? 'warning' : isBest ? 'primary' : 'default'}
              numberOfLines={1}
            >
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </ComparisonRow>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  column: { flex: 1 },
  cell: {
    minHeight: SIZES.chip - GAPS.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sm,
  },
  best: {
    borderWidth: SIZES.border,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  bestEstimate: {
    borderWidth: SIZES.border,
    borderColor: colors.warning,
    backgroundColor: colors.warningTint,
  },
}));
