import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { refetchActiveQueries, refetchStaleQueries } from '@/lib/queries/refetching';
import { updateTeam } from '@/lib/teams/teamActions';

import { useActiveTeam, useGame } from './useGame';
import { useEntryQuery, useGameweekFixturesQuery, useStatusQuery } from './useGameQueries';
import { useRuntime } from './useRuntime';

/** Keeps loaded what the refresh timer depends on, and refreshes stale data on a change of screen. */
export function useGameUpdates(): void {
  const runtime = useRuntime();
  const team = useActiveTeam();
  const pathname = usePathname();
  const { data: entry } = useEntryQuery(team.entryId);
  useStatusQuery();
  useGameweekFixturesQuery(useGame().currentGameweek?.id ?? null);

  // Only a response corrects the clock, and a start with a fresh cache makes no other request.
  useEffect(
    () => refetchActiveQueries(runtime.queryClient, ([kind]) => kind === 'status'),
    [runtime],
  );

  useEffect(() => refetchStaleQueries(runtime.queryClient), [runtime, pathname]);

  useEffect(() => {
    if (entry && (entry.teamName !== team.teamName || entry.managerName !== team.managerName)) {
      updateTeam(runtime, team.id, { teamName: entry.teamName, managerName: entry.managerName });
    }
  }, [runtime, team, entry]);
}
