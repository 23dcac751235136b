import { useMemo } from 'react';

import { useActiveTeam } from '@/hooks/useGame';
import { useScoreIndex } from '@/hooks/useScoreIndex';
import { getPreviousRank } from '@/lib/domain/leagues/headToHead';
import { countLoadingPicks, scoreLeague } from '@/lib/domain/leagues/leagueScores';
import { buildLiveTable } from '@/lib/domain/leagues/liveTable';
import {
  isLargeLeague,
  listEstimatePages,
  selectEstimateRows,
} from '@/lib/domain/leagues/loadingPolicy';
import type { League } from '@/types/league';

import { useHeadToHeadPages } from './useHeadToHeadPages';
import { useHeadToHeadTable } from './useHeadToHeadTable';
import { useLeagueGameweekId } from './useLeaguePages';
import { useLeaguePicks } from './useLeaguePicks';
import { useStandings } from './useStandings';

export interface RankEstimate {
  liveRank: number;
  /** The rank before this gameweek. */
  previousRank: number | null;
}

/** The gameweek to estimate; null when the official rank is final or the league is too large. */
function useEstimatedGameweekId(league: League): number | null {
  const gameweekId = useLeagueGameweekId(league);
  const { index, isConfirmed } = useScoreIndex(gameweekId);
  // isConfirmed is also false while the scores load.
  return !index || isConfirmed || isLargeLeague(league) ? null : gameweekId;
}

/** The active team's live rank. Null until every compared team has loaded. */
export function useClassicRankEstimate(league: League): RankEstimate | null {
  const { entryId } = useActiveTeam();
  const gameweekId = useEstimatedGameweekId(league);
  const { index } = useScoreIndex(gameweekId);
  const pageNumbers = gameweekId === null ? [] : listEstimatePages(league);
  const { pages, rows, hasNextPage, isOutdated } = useStandings(league, pageNumbers);
  const isWholeLeague = pages.every(({ page }) => page === 1) && !hasNextPage;
  const isUsable = pages.length === pageNumbers.length && !isOutdated;

  const standings = useMemo(
    () => (isUsable ? selectEstimateRows(rows, entryId, isWholeLeague) : []),
    [rows, entryId, isWholeLeague, isUsable],
  );
  const entryIds = useMemo(() => standings.map((row) => row.entryId), [standings]);
  const picks = useLeaguePicks(entryIds, gameweekId);

  return useMemo(() => {
    if (countLoadingPicks(picks) > 0) return null;
    const table = buildLiveTable(standings, scoreLeague(picks, index));
    const row = table.find(({ standing }) => standing.entryId === entryId);
    return row?.score ? { liveRank: row.liveRank, previousRank: row.standing.lastRank } : null;
  }, [standings, picks, index, entryId]);
}

/** Like `useClassicRankEstimate`, for a head-to-head league of one page. */
export function useHeadToHeadRankEstimate(league: League): RankEstimate | null {
  const { entryId } = useActiveTeam();
  const pages = useHeadToHeadPages(league, useEstimatedGameweekId(league) === null ? 0 : 1);
  const isWholeLeague = pages.standings.rows.length > 0 && !pages.standings.hasNextPage;
  const { rows, picks } = useHeadToHeadTable(league, pages, isWholeLeague);
  const row = rows.find(({ standing }) => standing.entryId === entryId);
  return row?.outcome && countLoadingPicks(picks) === 0
    ? { liveRank: row.liveRank, previousRank: getPreviousRank(row) }
    : null;
}
