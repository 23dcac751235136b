import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { STAT_DESCRIPTIONS } from '@/components/players/statDescriptions';
import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { openPlayerDetail } from '@/components/shell/navigation';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { GAPS } from '@/constants/tokens';
import { usePlayerFilter } from '@/hooks/stats/usePlayerFilter';
import { usePlayerSort } from '@/hooks/stats/usePlayerSort';
import { useWatchlist } from '@/hooks/stats/useWatchlist';
import { useCancelSelectionOnBack } from '@/hooks/useBackButton';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useGame } from '@/hooks/useGame';
import { useGameQuery, useSeasonFixturesQuery } from '@/hooks/useGameQueries';
import { useUserStore } from '@/hooks/useUserStore';
import { toggleComparedId } from '@/lib/domain/players/comparison';
import { formatCount } from '@/lib/format/numbers';

import { ColumnsButton } from './ColumnsButton';
import { CompareBar } from './CompareBar';
import { ExpiredWatchlistNotice } from './ExpiredWatchlistNotice';
import { PlayerFilters } from './PlayerFilters';
import { PlayerTable } from './PlayerTable';

export function PlayersView(): ReactElement {
  const { players, currentGameweek } = useGame();
  const status = useDataStatus([useGameQuery(), useSeasonFixturesQuery()]);
  const columns = useUserStore('stats', (state) => state.columns);
  const sort = usePlayerSort(columns);
  const { watchedIds } = useWatchlist();
  const { criteria, matchingPlayers, updateCriteria, resetCriteria } = usePlayerFilter(players);
  const [isWatchlistOnly, setIsWatchlistOnly] = useState(false);
  const [comparedIds, setComparedIds] = useState<number[] | null>(null);
  useCancelSelectionOnBack(comparedIds !== null, () => setComparedIds(null));

  const listedPlayers = useMemo(
    () =>
      isWatchlistOnly ? matchingPlayers.filter(({ id }) => watchedIds.has(id)) : matchingPlayers,
    [matchingPlayers, isWatchlistOnly, watchedIds],
  );
  const toggleCompared = useCallback(
    (playerId: number) => setComparedIds((ids) => toggleComparedId(ids ?? [], playerId)),
    [],
  );

  function clearFilters(): void {
    resetCriteria();
    setIsWatchlistOnly(false);
  }

  return (
    <>
      <View style={styles.toolbar}>
        <View style={styles.search}>
          <SearchField
            placeholder={`Search ${formatCount(players.length, 'player')}`}
            accessibilityLabel="Search players"
            value={criteria.searchText}
            onChangeText={(searchText) => updateCriteria({ searchText })}
          />
        </View>
        <ColumnsButton columns={columns} />
        <IconButton
          icon="scale-balanced"
          accessibilityLabel="Compare players"
          isSelected={comparedIds !== null}
          onPress={() => setComparedIds(comparedIds ? null : [])}
        />
      </View>
      <PlayerFilters
        filter={criteria}
        onChange={updateCriteria}
        isWatchlistOnly={isWatchlistOnly}
        onWatchlistToggle={() => setIsWatchlistOnly(!isWatchlistOnly)}
      />
      <ConnectionNotice status={status} />
      {isWatchlistOnly && <ExpiredWatchlistNotice />}
      {!currentGameweek && (
        <AppText variant="micro" tone="muted">
          Totals are last season’s until the first deadline.
        </AppText>
      )}
      {columns.some((statId) => STAT_DESCRIPTIONS[statId].isEstimate) && (
        <AppText variant="micro" tone="warning">
          Expected points (xPts) are estimates.
        </AppText>
      )}
      {listedPlayers.length > 0 ? (
        <PlayerTable
          key={columns.join()}
          players={listedPlayers}
          columns={columns}
          sort={sort}
          watchedIds={watchedIds}
          checkedIds={comparedIds}
          onPlayerPress={comparedIds ? toggleCompared : openPlayerDetail}
          scrollResetKey={JSON.stringify([criteria, isWatchlistOnly])}
          status={status}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
          {isWatchlistOnly && watchedIds.size === 0 ? (
            <EmptyState
              icon="star"
              title="Your watchlist is empty"
              message="Open a player and tap the star to follow their form and price."
              action={{ label: 'Show all players', onPress: clearFilters }}
            />
          ) : (
            <EmptyState
              icon="magnifying-glass"
              title="No players match"
              message="Check the spelling, or loosen a filter."
              action={{ label: 'Clear filters', onPress: clearFilters }}
            />
          )}
        </ScrollView>
      )}
      {comparedIds && <CompareBar playerIds={comparedIds} />}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: GAPS.sm },
  search: { flex: 1 },
  empty: { flexGrow: 1 },
});
