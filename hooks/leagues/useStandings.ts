import { timeoutManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useGame } from '@/hooks/useGame';
import { useGameweekFixturesQuery } from '@/hooks/useGameQueries';
import { isPageOfGameweek } from '@/lib/domain/leagues/standingsPages';
import { getStandingsQuery } from '@/lib/queries/leagueQueries';
import { CHECK_INTERVAL_MS } from '@/lib/queries/networkPolicy';
import { refetchActiveQueries } from '@/lib/queries/refetching';
import type { League, StandingsPage } from '@/types/league';

import { useLeagueGameweekId, useLeagueRows, type LeagueRows } from './useLeaguePages';

export interface Standings extends LeagueRows<StandingsPage> {
  /** The rows count another gameweek than the current one, so no live total can be derived. */
  isOutdated: boolean;
}

/** The official table of a classic league. An outdated one is requested again every few minutes. */
export function useStandings(league: League, pageNumbers: readonly number[]): Standings {
  const queryClient = useQueryClient();
  const game = useGame();
  const gameweekId = useLeagueGameweekId(league);
  const fixtures = useGameweekFixturesQuery(gameweekId).data?.fixtures ?? [];
  const leagueRows = useLeagueRows(getStandingsQuery, league.id, pageNumbers);
  const isOutdated =
    gameweekId !== null &&
    leagueRows.pages.some((page) => !isPageOfGameweek(page, game, gameweekId, fixtures));

  useEffect(() => {
    if (!isOutdated) return;
    const intervalId = timeoutManager.setInterval(
      () => refetchActiveQueries(queryClient, ([, { leagueId }]) => leagueId === league.id),
      CHECK_INTERVAL_MS,
    );
    return () => timeoutManager.clearInterval(intervalId);
  }, [queryClient, league.id, isOutdated]);

  return { ...leagueRows, isOutdated };
}
