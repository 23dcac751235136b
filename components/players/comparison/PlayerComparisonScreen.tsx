import { useState, type ReactElement } from 'react';

import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { navigateBack } from '@/components/shell/navigation';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChip } from '@/components/ui/FilterChip';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenShell } from '@/components/ui/ScreenShell';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { TitleBar } from '@/components/ui/TitleBar';
import { useProjections } from '@/hooks/advice/useProjections';
import { useComparedPlayers } from '@/hooks/stats/useComparedPlayers';
import { useUpcomingGameweekIds } from '@/hooks/stats/useUpcomingGameweekIds';
import { useDataStatus } from '@/hooks/useDataStatus';
import { useGame } from '@/hooks/useGame';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '@/lib/domain/players/comparison';
import { SEASON_STAT_IDS, type StatId } from '@/lib/domain/players/playerStats';
import type { Player } from '@/types/player';

import { ComparedPlayersHeader } from './ComparedPlayersHeader';
import { FixtureComparison } from './FixtureComparison';
import { HistoryComparison } from './HistoryComparison';
import { PlayerChooser } from './PlayerChooser';
import { StatComparison } from './StatComparison';

const SUMMARY_STAT_IDS: StatId[] = ['price', 'points', 'form', 'ownership'];
const ESTIMATE_STAT_IDS: StatId[] = ['nextExpectedPoints', 'totalExpectedPoints'];
const GAMEWEEK_COUNT = 5;

export function PlayerComparisonScreen(): ReactElement {
  const { players, togglePlayer } = useComparedPlayers();
  const status = useDataStatus([]);
  const isComparable = players.length >= MIN_COMPARED_COUNT;
  const [isChooserOpen, setIsChooserOpen] = useState(false);

  function addPlayer(playerId: number): void {
    togglePlayer(playerId);
    setIsChooserOpen(false);
  }

  const header = (
    <>
      <TitleBar
        overline="Players"
        title="Compare"
        onBack={navigateBack}
        right={
          <IconButton
            icon="plus"
            accessibilityLabel="Add player"
            isDisabled={players.length >= MAX_COMPARED_COUNT}
            onPress={() => setIsChooserOpen(true)}
          />
        }
      />
      <ChipRow>
        {players.map(({ id, name }) => (
          <FilterChip
            key={id}
            icon="xmark"
            label={name}
            accessibilityLabel={`Remove ${name}`}
            onPress={() => togglePlayer(id)}
          />
        ))}
      </ChipRow>
      {isComparable && <ComparedPlayersHeader players={players} />}
    </>
  );

  return (
    <ScreenShell header={header} onRefresh={status.refresh} isRefreshing={status.isRefreshing}>
      <ConnectionNotice status={status} />
      {isComparable ? (
        <Comparison players={players} />
      ) : (
        <EmptyState
          icon="scale-balanced"
          title={players[0] ? `Compare ${players[0].name} with…` : 'Nobody to compare yet'}
          message={`See up to ${MAX_COMPARED_COUNT} players side by side.`}
          action={{ label: 'Choose a player', onPress: () => setIsChooserOpen(true) }}
        />
      )}
      <Sheet
        size="tall"
        title="Add player"
        isOpen={isChooserOpen}
        onClose={() => setIsChooserOpen(false)}
      >
        <PlayerChooser comparedPlayers={players} onChoose={addPlayer} />
      </Sheet>
    </ScreenShell>
  );
}

function Comparison({ players }: { players: readonly Player[] }): ReactElement {
  const { currentGameweek } = useGame();
  const projections = useProjections();
  const gameweekIds = useUpcomingGameweekIds().slice(0, GAMEWEEK_COUNT);
  return (
    <>
      <StatComparison statIds={SUMMARY_STAT_IDS} players={players} />
      {gameweekIds.length > 0 && (
        <>
          <SectionHeader label="Estimates" />
          <StatComparison statIds={ESTIMATE_STAT_IDS} players={players} projections={projections} />
          <SectionHeader label="Next fixtures" trailingText="Capitals = home" />
          <FixtureComparison players={players} gameweekIds={gameweekIds} />
        </>
      )}
      <SectionHeader label={currentGameweek ? 'This season' : 'Last season'} />
      <StatComparison statIds={SEASON_STAT_IDS} players={players} />
      <SectionHeader label="Points history" />
      <HistoryComparison players={players} />
    </>
  );
}
