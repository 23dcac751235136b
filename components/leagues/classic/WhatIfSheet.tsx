import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayerShirt } from '@/components/shell/PlayerShirt';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChip } from '@/components/ui/FilterChip';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { SheetList } from '@/components/ui/SheetList';
import { GAPS, SIZES } from '@/constants/tokens';
import { usePlayerFilter } from '@/hooks/stats/usePlayerFilter';
import { useGame } from '@/hooks/useGame';
import { calculateOwnership, type PlayerOwnership } from '@/lib/domain/leagues/ownership';
import { canApplyWhatIf } from '@/lib/domain/simulation/whatIf';
import type { LeagueScores } from '@/types/leagueTable';
import type { Player } from '@/types/player';
import type { ScoreIndex } from '@/types/score';
import type { WhatIfEvent } from '@/types/simulation';

import { PLAY_STATUS_LABELS } from '../describeTeam';
import { describeWhatIfEvent, WHAT_IF_BUTTONS } from './whatIfLabels';

interface WhatIfSheetProps {
  index: ScoreIndex;
  scores: LeagueScores;
  ownEntryId: number;
  onSelect: (event: WhatIfEvent) => void;
  onClose: () => void;
}

interface CandidateRowProps extends Pick<WhatIfSheetProps, 'index' | 'onSelect'> {
  player: Player;
  ownership: PlayerOwnership | undefined;
}

function CandidateRow({ player, ownership, index, onSelect }: CandidateRowProps): ReactElement {
  const status = index.scoresByPlayerId.get(player.id)?.status ?? 'didNotPlay';
  const isOwn = (ownership?.ownMultiplier ?? 0) > 0;
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <PlayerShirt player={player} size={SIZES.shirtSmall} />
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {player.name}
        </AppText>
        <AppText variant="label" tone={isOwn ? 'primary' : 'muted'}>
          {`${isOwn ? 'Yours · ' : ''}${PLAY_STATUS_LABELS[status]} · ${Math.round(ownership?.effectiveOwnershipPct ?? 0)}% EO`}
        </AppText>
      </View>
      <View style={styles.buttons}>
        {WHAT_IF_BUTTONS.map(({ kind, buttonLabel }) => (
          <View key={kind} style={styles.button}>
            <FilterChip
              label={buttonLabel}
              accessibilityLabel={describeWhatIfEvent(player.name, kind)}
              isDisabled={!canApplyWhatIf(index, { playerId: player.id, kind })}
              onPress={() => onSelect({ playerId: player.id, kind })}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

/** Lists the league's players, those with a match to finish first. */
export function WhatIfSheet({
  index,
  scores,
  ownEntryId,
  onSelect,
  onClose,
}: WhatIfSheetProps): ReactElement {
  const { playersById } = useGame();
  const { players, ownershipById } = useMemo(() => {
    const isDone = ({ playerId }: PlayerOwnership): boolean => {
      const status = index.scoresByPlayerId.get(playerId)?.status;
      return status === 'finished' || status === 'didNotPlay';
    };
    const rows = calculateOwnership(scores, ownEntryId);
    return {
      players: [...rows.filter((row) => !isDone(row)), ...rows.filter(isDone)].flatMap(
        ({ playerId }) => playersById.get(playerId) ?? [],
      ),
      ownershipById: new Map(rows.map((row) => [row.playerId, row])),
    };
  }, [scores, ownEntryId, index, playersById]);
  const { criteria, matchingPlayers, updateCriteria } = usePlayerFilter(players);

  return (
    <Sheet isOpen size="tall" overline="What if" title="Add an event" onClose={onClose}>
      <SearchField
        placeholder="Search this league’s players"
        value={criteria.searchText}
        onChangeText={(searchText) => updateCriteria({ searchText })}
      />
      <SheetList
        data={matchingPlayers}
        keyExtractor={({ id }) => String(id)}
        ListEmptyComponent={
          <EmptyState
            icon="magnifying-glass"
            title="No such player here"
            message="Only players picked by these teams can move the table."
          />
        }
        renderItem={({ item, index: rowIndex }) => (
          <GroupedRow isFirst={rowIndex === 0} isLast={rowIndex === matchingPlayers.length - 1}>
            <CandidateRow
              player={item}
              ownership={ownershipById.get(item.id)}
              index={index}
              onSelect={onSelect}
            />
          </GroupedRow>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GAPS.md, paddingTop: GAPS.md, paddingBottom: GAPS.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAPS.sm },
  name: { flexGrow: 1 },
  buttons: { flexDirection: 'row', gap: GAPS.sm },
  button: { flex: 1 },
});
