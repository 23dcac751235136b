import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { Touchable } from '@/components/ui/Touchable';
import { GAPS, SIZES } from '@/constants/tokens';
import type { DataStatus } from '@/hooks/useDataStatus';
import { formatInteger } from '@/lib/format/numbers';
import type { LiveMatch, LiveMatchSide } from '@/types/leagueTable';

import { describeProgress } from '../describeTeam';
import { openLeagueTeam, openTeamCompare, type LeagueLocation } from '../navigation';
import { LeagueList } from '../table/LeagueList';

interface MatchListProps {
  matches: readonly LiveMatch[];
  ownEntryId: number;
  location: LeagueLocation;
  status: DataStatus;
}

/** A match against the average has one lineup, which opens in place of a comparison. */
function openMatch(location: LeagueLocation, { sides }: LiveMatch): void {
  const [firstId, secondId] = sides.flatMap(({ entryId }) => entryId ?? []);
  if (firstId === undefined) return;
  if (secondId === undefined) openLeagueTeam(location, firstId);
  else openTeamCompare(location, firstId, secondId);
}

function describeSide({ score, entryId }: LiveMatchSide): string {
  if (score) return describeProgress(score);
  return entryId === null ? 'Game average' : 'Not live';
}

function MatchSide({
  side,
  align,
}: {
  side: LiveMatchSide;
  align: 'left' | 'right';
}): ReactElement {
  return (
    <View style={styles.side}>
      <AppText variant="captionStrong" numberOfLines={2} align={align}>
        {side.teamName}
      </AppText>
      <AppText variant="label" tone="muted" align={align}>
        {describeSide(side)}
      </AppText>
    </View>
  );
}

function MatchRow({ match, onPress }: { match: LiveMatch; onPress: () => void }): ReactElement {
  const [first, second] = match.sides;
  return (
    <Touchable
      accessibilityLabel={match.sides
        .map((side) => `${side.teamName} ${formatInteger(side.points)}, ${describeSide(side)}`)
        .join(', against ')}
      onPress={onPress}
      style={styles.row}
    >
      <MatchSide side={first} align="left" />
      <View style={styles.score}>
        <AppText variant="number" tone={first.points > second.points ? 'primary' : 'default'}>
          {formatInteger(first.points)}
        </AppText>
        <AppText tone="muted">–</AppText>
        <AppText variant="number" tone={second.points > first.points ? 'primary' : 'default'}>
          {formatInteger(second.points)}
        </AppText>
      </View>
      <MatchSide side={second} align="right" />
    </Touchable>
  );
}

export function MatchList({ matches, ownEntryId, location, status }: MatchListProps): ReactElement {
  return (
    <LeagueList
      status={status}
      data={matches}
      keyExtractor={({ sides }) => sides.map(({ entryId }) => entryId).join()}
      ListEmptyComponent={
        <EmptyState
          icon="calendar"
          title="No matches this gameweek"
          message="The official game hasn’t listed any for this league."
        />
      }
      renderItem={({ item, index }) => (
        <GroupedRow
          isFirst={index === 0}
          isLast={index === matches.length - 1}
          isHighlighted={item.sides.some(({ entryId }) => entryId === ownEntryId)}
        >
          <MatchRow match={item} onPress={() => openMatch(location, item)} />
        </GroupedRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.md,
    paddingHorizontal: GAPS.md,
    paddingVertical: GAPS.sm,
  },
  side: { flex: 1 },
  score: { flexDirection: 'row', alignItems: 'center', gap: GAPS.xs },
});
