import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { LiveSkeleton } from '@/components/live/LiveSkeleton';
import { NotificationRouter } from '@/components/matchDay/NotificationRouter';
import { NewSeasonScreen } from '@/components/onboarding/NewSeasonScreen';
import { ScreenShell } from '@/components/ui/ScreenShell';
import { TitleBar } from '@/components/ui/TitleBar';
import { useDataStatus } from '@/hooks/useDataStatus';
import { ActiveTeamContext, GameContext } from '@/hooks/useGame';
import { useGameQuery } from '@/hooks/useGameQueries';
import { useGameUpdates } from '@/hooks/useGameUpdates';
import { useRuntime } from '@/hooks/useRuntime';
import { useUserStore } from '@/hooks/useUserStore';
import { getGameIndex } from '@/lib/queries/derivedData';
import { selectTeamOrDefault } from '@/lib/teams/teamSelectors';

import { DataFallback } from './DataFallback';
import { SettingsButton } from './SettingsButton';

/** Renders `children` once the bootstrap has loaded and the active team belongs to its season. */
export function GameBoundary({ children }: { children: ReactNode }): ReactElement | null {
  const activeTeamId = useStore(useRuntime().selection, (selection) => selection.activeTeamId);
  const team = useUserStore('teams', (state) => selectTeamOrDefault(state, activeTeamId));
  const { data: game } = useGameQuery();

  if (!team) return null;
  if (!game) return <GameFallback teamName={team.teamName} />;
  if (team.season !== game.season) return <NewSeasonScreen key={team.id} team={team} />;
  return (
    <GameContext value={getGameIndex(game)}>
      <ActiveTeamContext value={team}>
        <GameUpdates />
        <NotificationRouter />
        {children}
      </ActiveTeamContext>
    </GameContext>
  );
}

function GameFallback({ teamName }: { teamName: string }): ReactElement {
  const status = useDataStatus([]);
  return (
    <ScreenShell
      header={<TitleBar overline="Armband" title={teamName} right={<SettingsButton />} />}
    >
      <DataFallback status={status} skeleton={<LiveSkeleton />} />
    </ScreenShell>
  );
}

function GameUpdates(): null {
  useGameUpdates();
  return null;
}
