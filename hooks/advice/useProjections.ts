import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useGame } from '@/hooks/useGame';
import { useSeasonFixturesQuery } from '@/hooks/useGameQueries';
import { useOpenGameweekId } from '@/hooks/useOpenGameweekId';
import { useRuntime } from '@/hooks/useRuntime';
import { listRecentGameweeks } from '@/lib/domain/projections/recentMinutes';
import type { LiveGameweek } from '@/types/live';
import type { Projections } from '@/types/projection';

import { getProjections } from './projectionCache';

/** Retries have no limit, so only the first attempt is awaited. A later success updates the result. */
function isFirstAttempt(result: UseQueryResult<LiveGameweek>): boolean {
  return result.isLoading && result.failureCount === 0 && !result.isFetched;
}

/**
 * Expected points for the next 5 gameweeks. Undefined until the season's fixtures have loaded and
 * each recent live response has arrived or failed once.
 */
export function useProjections(): Projections | undefined {
  const game = useGame();
  const { queries } = useRuntime();
  const { data: fixtures } = useSeasonFixturesQuery();
  const firstGameweek = useOpenGameweekId();

  const combine = useCallback(
    (results: UseQueryResult<LiveGameweek>[]): { projections?: Projections } => {
      if (!fixtures || results.some(isFirstAttempt)) return {};
      const liveGameweeks = results.flatMap(({ data }) => data ?? []);
      return { projections: getProjections({ game, fixtures, liveGameweeks, firstGameweek }) };
    },
    [game, fixtures, firstGameweek],
  );

  return useQueries({
    queries: listRecentGameweeks(game, fixtures ?? []).map((gameweek) =>
      queries.getLiveQuery(game.season, gameweek),
    ),
    combine,
  }).projections;
}
