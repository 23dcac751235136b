import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DataFallback } from '@/components/shell/DataFallback';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChip } from '@/components/ui/FilterChip';
import { GAPS } from '@/constants/tokens';
import type { ClassicLeague } from '@/hooks/leagues/useClassicLeague';
import { useGame } from '@/hooks/useGame';
import {
  calculateOwnership,
  selectOwnership,
  type OwnershipFilter,
} from '@/lib/domain/leagues/ownership';
import { getProjectedPoints } from '@/lib/domain/scoring/gameweekScore';
import { formatCount } from '@/lib/format/numbers';

import { OwnershipRow } from './OwnershipRow';
import { ColumnHeaders } from '../table/ColumnHeaders';
import { LeagueList } from '../table/LeagueList';

const FILTERS: { value: OwnershipFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'differentials', label: 'Your differentials' },
  { value: 'threats', label: 'Threats' },
];

interface OwnershipViewProps {
  classic: ClassicLeague;
  ownEntryId: number;
}

export function OwnershipView({ classic, ownEntryId }: OwnershipViewProps): ReactElement {
  const { playersById } = useGame();
  const { liveTable, status, loadingCount } = classic;
  const { scores, index } = liveTable;
  const [filter, setFilter] = useState<OwnershipFilter>('all');
  const rows = useMemo(
    () => selectOwnership(calculateOwnership(scores, ownEntryId), filter),
    [scores, ownEntryId, filter],
  );
  if (!index || (scores.size === 0 && loadingCount > 0)) return <DataFallback status={status} />;

  const header = (
    <View>
      <View style={styles.filters}>
        {FILTERS.map(({ value, label }) => (
          <FilterChip
            key={value}
            label={label}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </View>
      <AppText variant="label" tone="muted" style={styles.explanation}>
        {`EO is effective ownership in ${formatCount(scores.size, 'team')}. Gain is what one more point is worth to you against them.`}
      </AppText>
      {rows.length > 0 && <ColumnHeaders label="Player" minorLabel="EO" majorLabel="Gain" />}
    </View>
  );
  return (
    <LeagueList
      status={status}
      data={rows}
      keyExtractor={({ playerId }) => String(playerId)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        scores.size === 0 ? (
          <EmptyState
            icon="shirt"
            title="No lineups yet"
            message="Lineups appear shortly after the deadline. Pull down to check again."
          />
        ) : (
          <EmptyState
            icon="equals"
            title={filter === 'threats' ? 'No threats' : 'No differentials'}
            message="No player separates you from these teams in that direction."
          />
        )
      }
      renderItem={({ item, index: rowIndex }) => {
        const player = playersById.get(item.playerId);
        const score = index.scoresByPlayerId.get(item.playerId);
        return player ? (
          <OwnershipRow
            {...item}
            player={player}
            points={score?.hasPlayed ? getProjectedPoints(score) : null}
            isFirst={rowIndex === 0}
            isLast={rowIndex === rows.length - 1}
          />
        ) : null;
      }}
    />
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAPS.sm },
  explanation: { paddingBottom: GAPS.sm },
});
