import { useMemo } from 'react';

import { useActiveTeam, useGame } from '@/hooks/useGame';
import { useScoreIndex, type ScoreIndexResult } from '@/hooks/useScoreIndex';
import { buildHeadToHeadTable, findMatch, scoreMatch } from '@/lib/domain/leagues/headToHead';
import { scoreLeague } from '@/lib/domain/leagues/leagueScores';
import type { HeadToHeadMatch, League } from '@/types/league';
import type { LeaguePicks, LiveHeadToHeadRow, LiveMatch } from '@/types/leagueTable';

import type { HeadToHeadPages } from './useHeadToHeadPages';
import { useLeagueGameweekId } from './useLeaguePages';
import { useLeaguePicks } from './useLeaguePicks';

export interface HeadToHeadTable {
  scoreIndex: ScoreIndexResult;
  picks: LeaguePicks;
  rows: LiveHeadToHeadRow[];
  /** The matches of the user and of the loaded rows, the user's first. */
  matches: LiveMatch[];
  /** With the user as the first side. */
  ownMatch: LiveMatch | null;
}

/** @param isLiveEnabled False loads no picks and leaves the table as it is. */
export function useHeadToHeadTable(
  league: League,
  { standings, matches: allMatches }: HeadToHeadPages,
  isLiveEnabled: boolean,
): HeadToHeadTable {
  const { entryId: ownEntryId } = useActiveTeam();
  const averagePoints = useGame().currentGameweek?.averagePoints ?? 0;
  const gameweekId = useLeagueGameweekId(league);
  const scoreIndex = useScoreIndex(gameweekId);
  const { index } = scoreIndex;
  const { rows: officialRows } = standings;

  const { officialMatches, entryIds } = useMemo(() => {
    const listedIds = new Set(officialRows.map(({ entryId }) => entryId));
    const isOwn = ({ sides }: HeadToHeadMatch): boolean =>
      sides.some(({ entryId }) => entryId === ownEntryId);
    const isListed = ({ sides }: HeadToHeadMatch): boolean =>
      sides.some(({ entryId }) => listedIds.has(entryId));
    const selected = isLiveEnabled
      ? [...allMatches.filter(isOwn), ...allMatches.filter((row) => !isOwn(row) && isListed(row))]
      : [];
    return {
      officialMatches: selected,
      entryIds: selected.flatMap(({ sides }) => sides).flatMap(({ entryId }) => entryId ?? []),
    };
  }, [officialRows, allMatches, ownEntryId, isLiveEnabled]);
  const picks = useLeaguePicks(entryIds, gameweekId);

  const previousRoundCount = (gameweekId ?? 0) - league.firstGameweek;
  const table = useMemo(() => {
    const scores = scoreLeague(picks, index);
    const matches = officialMatches.map((match) => scoreMatch(match, scores, averagePoints));
    return {
      matches,
      rows: buildHeadToHeadTable(officialRows, matches, previousRoundCount),
      ownMatch: findMatch(matches, ownEntryId),
    };
  }, [picks, index, officialMatches, officialRows, averagePoints, previousRoundCount, ownEntryId]);

  return { scoreIndex, picks, ...table };
}
