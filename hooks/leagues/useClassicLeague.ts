import { useMemo } from 'react';

import { useChances } from '@/hooks/advice/useChances';
import { useDataStatus, type DataStatus } from '@/hooks/useDataStatus';
import { useGame } from '@/hooks/useGame';
import { useScoreIndex, type ScoreIndexResult } from '@/hooks/useScoreIndex';
import { countLoadingPicks, scoreLeague } from '@/lib/domain/leagues/leagueScores';
import { buildLiveTable, createEntryStanding, createLiveRow } from '@/lib/domain/leagues/liveTable';
import { MAX_LIVE_ROW_COUNT } from '@/lib/domain/leagues/loadingPolicy';
import { listContenders } from '@/lib/domain/leagues/simulatedTeams';
import { applyWhatIf } from '@/lib/domain/simulation/whatIf';
import type { Entry } from '@/types/entry';
import type { League } from '@/types/league';
import type { LeaguePicks, LeagueScores, LiveRow } from '@/types/leagueTable';
import type { ScoreIndex } from '@/types/score';
import type { Chances, WhatIfEvent } from '@/types/simulation';

import { listPageNumbers, useLeagueGameweekId } from './useLeaguePages';
import { useLeaguePicks } from './useLeaguePicks';
import { useStandings, type Standings } from './useStandings';

const NO_SCORES: LeagueScores = new Map();

interface ClassicLeagueOptions {
  entry: Entry;
  league: League;
  pageCount: number;
  /** False loads the user's own picks only. */
  areRivalsLive: boolean;
  /** Must keep its identity between renders. */
  whatIfEvents: readonly WhatIfEvent[];
}

export interface ClassicTable {
  index: ScoreIndex | undefined;
  scores: LeagueScores;
  rows: LiveRow[];
  /** Null while the user is unranked. */
  ownRow: LiveRow | null;
  /** False when `ownRow` is on no loaded page, in which case it has its official rank. */
  isOwnRowListed: boolean;
}

export interface ClassicLeague {
  gameweekId: number | null;
  standings: Standings;
  scoreIndex: ScoreIndexResult;
  status: DataStatus;
  picks: LeaguePicks;
  loadingCount: number;
  liveTable: ClassicTable;
  /** `liveTable` after the what-if events. */
  table: ClassicTable;
  /** For `table`. */
  chances: Chances | undefined;
}

export function useClassicLeague({
  entry,
  league,
  pageCount,
  areRivalsLive,
  whatIfEvents,
}: ClassicLeagueOptions): ClassicLeague {
  const game = useGame();
  const gameweekId = useLeagueGameweekId(league);
  const standings = useStandings(league, listPageNumbers(pageCount));
  const scoreIndex = useScoreIndex(gameweekId);
  const status = useDataStatus([...scoreIndex.results, ...standings.results]);
  const { rows: officialRows, isOutdated } = standings;
  const { index } = scoreIndex;

  const entryIds = useMemo(() => {
    const rivals = areRivalsLive ? officialRows.slice(0, MAX_LIVE_ROW_COUNT) : [];
    return [...new Set([entry.id, ...rivals.map(({ entryId }) => entryId)])];
  }, [entry.id, officialRows, areRivalsLive]);
  const picks = useLeaguePicks(entryIds, gameweekId);
  const loadingCount = countLoadingPicks(picks);

  const { liveTable, table } = useMemo(() => {
    function buildTable(tableIndex: ScoreIndex | undefined): ClassicTable {
      const scores = scoreLeague(picks, tableIndex);
      const rows = buildLiveTable(officialRows, isOutdated || !areRivalsLive ? NO_SCORES : scores);
      const listedRow = rows.find(({ standing }) => standing.entryId === entry.id);
      const ownStanding = createEntryStanding(entry, league);
      const ownScores = !isOutdated && entry.currentGameweek === gameweekId ? scores : NO_SCORES;
      const ownRow = listedRow ?? (ownStanding && createLiveRow(ownStanding, ownScores));
      return { index: tableIndex, scores, rows, ownRow, isOwnRowListed: listedRow !== undefined };
    }

    const actualTable = buildTable(index);
    const hasEvents = index && whatIfEvents.length > 0;
    return {
      liveTable: actualTable,
      table: hasEvents ? buildTable(applyWhatIf(index, whatIfEvents, game)) : actualTable,
    };
  }, [
    picks,
    index,
    officialRows,
    isOutdated,
    areRivalsLive,
    entry,
    league,
    gameweekId,
    whatIfEvents,
    game,
  ]);

  const contenders = useMemo(() => {
    const { rows, ownRow } = table;
    const isReady = ownRow?.score && rows.length > 0 && areRivalsLive && loadingCount === 0;
    return isReady ? listContenders(rows, ownRow, picks) : undefined;
  }, [table, picks, areRivalsLive, loadingCount]);
  const chances = useChances(contenders, table.index);

  return {
    gameweekId,
    standings,
    scoreIndex,
    status,
    picks,
    loadingCount,
    liveTable,
    table,
    chances,
  };
}
