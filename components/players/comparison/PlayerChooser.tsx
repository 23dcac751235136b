import { useMemo, type ReactElement } from 'react';

import { AvailabilityTag } from '@/components/players/AvailabilityTag';
import { describePlayer, formatClubAndPosition } from '@/components/players/describePlayer';
import { PlayerShirt } from '@/components/shell/PlayerShirt';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { SheetList } from '@/components/ui/SheetList';
import { usePlayerFilter } from '@/hooks/stats/usePlayerFilter';
import { useGame } from '@/hooks/useGame';
import { sortPlayers } from '@/lib/domain/players/playerSort';
import { formatCount, formatPrice } from '@/lib/format/numbers';
import type { Player } from '@/types/player';

interface PlayerChooserProps {
  comparedPlayers: readonly Player[];
  onChoose: (playerId: number) => void;
}

/** The content of a tall sheet. Players in the position of the first compared player lead. */
export function PlayerChooser({ comparedPlayers, onChoose }: PlayerChooserProps): ReactElement {
  const game = useGame();
  const position = comparedPlayers[0]?.position;
  const orderedPlayers = useMemo(
    () => sortPlayers(game.players, (player) => Number(player.position === position)),
    [game.players, position],
  );
  const { criteria, matchingPlayers, updateCriteria } = usePlayerFilter(orderedPlayers);
  const candidates = matchingPlayers.filter((player) =>
    comparedPlayers.every(({ id }) => id !== player.id),
  );

  return (
    <>
      <SearchField
        placeholder="Search by name"
        value={criteria.searchText}
        onChangeText={(searchText) => updateCriteria({ searchText })}
      />
      <SheetList
        data={candidates}
        keyExtractor={({ id }) => String(id)}
        ListEmptyComponent={
          <EmptyState
            icon="magnifying-glass"
            title="No players match"
            message="Check the spelling."
          />
        }
        renderItem={({ item: player, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === candidates.length - 1}>
            <ListRow
              title={player.name}
              subtitle={[
                formatClubAndPosition(game, player),
                formatPrice(player.priceTenths),
                formatCount(player.totalPoints, 'pt'),
              ].join(' · ')}
              accessibilityLabel={`Add ${describePlayer(game, player)}`}
              leading={<PlayerShirt player={player} />}
              trailing={
                <>
                  <AvailabilityTag player={player} />
                  <Icon name="plus" tone="primary" />
                </>
              }
              hasChevron={false}
              onPress={() => onChoose(player.id)}
            />
          </GroupedRow>
        )}
      />
    </>
  );
}
