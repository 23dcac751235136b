import type { UseQueryResult } from '@tanstack/react-query';

import { useGame } from '@/hooks/useGame';
import { createEntryStanding, getBasePoints } from '@/lib/domain/leagues/liveTable';
import type { Entry } from '@/types/entry';
import type { League, LeagueMember } from '@/types/league';

import { useHeadToHeadPages } from './useHeadToHeadPages';
import { listPageNumbers } from './useLeaguePages';
import { useStandings } from './useStandings';

export interface LeagueTeam extends LeagueMember {
  /** The league total without this gameweek's gross score; null without a current classic row. */
  basePoints: number | null;
}

interface LeagueTeams {
  getTeam: (entryId: number) => LeagueTeam;
  isLoaded: boolean;
  results: UseQueryResult<unknown>[];
}

/** The members on a league's first `pageCount` pages, for the screens that a table opens. */
export function useLeagueTeams(entry: Entry, league: League, pageCount: number): LeagueTeams {
  const isClassic = league.format === 'classic';
  const isEntryCurrent = entry.currentGameweek === useGame().currentGameweek?.id;
  const classic = useStandings(league, listPageNumbers(isClassic ? pageCount : 0));
  const headToHead = useHeadToHeadPages(league, isClassic ? 0 : pageCount);

  function findBasePoints(entryId: number): number | null {
    if (!isClassic || classic.isOutdated) return null;
    const standing =
      classic.rows.find((row) => row.entryId === entryId) ??
      (entryId === entry.id && isEntryCurrent ? createEntryStanding(entry, league) : null);
    return standing && getBasePoints(standing);
  }

  function getTeam(entryId: number): LeagueTeam {
    const member = [
      { entryId: entry.id, teamName: entry.teamName, managerName: entry.managerName },
      ...classic.rows,
      ...headToHead.standings.rows,
      ...headToHead.matches.flatMap(({ sides }) => sides),
    ].find((row) => row.entryId === entryId);
    return {
      entryId,
      teamName: member?.teamName ?? `Team ${entryId}`,
      managerName: member?.managerName ?? '',
      basePoints: findBasePoints(entryId),
    };
  }

  return {
    getTeam,
    isLoaded: (isClassic ? classic : headToHead.standings).pages.length > 0,
    results: [...classic.results, ...headToHead.results],
  };
}
