import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { MAX_LIVE_ROW_COUNT } from '@/lib/domain/leagues/loadingPolicy';
import { PAGE_SIZE } from '@/lib/domain/leagues/standingsPages';
import {
  getHeadToHeadMatchesQuery,
  getHeadToHeadStandingsQuery,
} from '@/lib/queries/leagueQueries';
import type { HeadToHeadMatch, HeadToHeadPage, League } from '@/types/league';

import {
  listPageNumbers,
  useLeagueGameweekId,
  useLeaguePages,
  useLeagueRows,
  type LeagueRows,
} from './useLeaguePages';

const MAX_MATCH_PAGE_COUNT = MAX_LIVE_ROW_COUNT / (2 * PAGE_SIZE);

export interface HeadToHeadPages {
  standings: LeagueRows<HeadToHeadPage>;
  /** The current gameweek's matches, without byes. */
  matches: HeadToHeadMatch[];
  areMatchesLoaded: boolean;
  results: UseQueryResult<unknown>[];
}

/** @param pageCount The pages of the table; 0 loads nothing. */
export function useHeadToHeadPages(league: League, pageCount: number): HeadToHeadPages {
  const gameweekId = useLeagueGameweekId(league);
  const standings = useLeagueRows(
    getHeadToHeadStandingsQuery,
    league.id,
    listPageNumbers(pageCount),
  );

  // Matches are not in table order, so the user's can be on any page.
  const [matchPageCount, setMatchPageCount] = useState(1);
  const requestedPageCount = gameweekId === null || pageCount === 0 ? 0 : matchPageCount;
  const { pages, results } = useLeaguePages(
    getHeadToHeadMatchesQuery,
    league.id,
    listPageNumbers(requestedPageCount),
  );
  if (pages[matchPageCount - 1]?.hasNextPage && matchPageCount < MAX_MATCH_PAGE_COUNT) {
    setMatchPageCount(matchPageCount + 1);
  }

  const matches = useMemo(
    () =>
      pages
        .flatMap((page) => page.matches)
        .filter(({ gameweek, isBye }) => gameweek === gameweekId && !isBye),
    [pages, gameweekId],
  );
  return {
    standings,
    matches,
    areMatchesLoaded: pages.length === requestedPageCount,
    results: [...standings.results, ...results],
  };
}
