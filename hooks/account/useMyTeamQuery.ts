import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useActiveTeam, useGame } from '@/hooks/useGame';
import { useRuntime } from '@/hooks/useRuntime';
import { findNextGameweek } from '@/lib/domain/game/gameweeks';
import { getMyTeamQuery } from '@/lib/queries/managerQueries';
import type { MyTeam } from '@/types/myTeam';

import { useIsSignedInTeam } from './useAccount';

/**
 * The active team's private state for `findNextGameweek(game)`. Disabled (`isEnabled` is false, with
 * no data) unless that team is the signed-in one and the season has a next gameweek.
 */
export function useMyTeamQuery(): UseQueryResult<MyTeam> {
  const team = useActiveTeam();
  const gameweek = findNextGameweek(useGame());
  const isSignedIn = useIsSignedInTeam(team);
  return useQuery({
    ...getMyTeamQuery(useRuntime(), team, gameweek?.id ?? 0),
    enabled: isSignedIn && gameweek !== null,
  });
}
