import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useGame } from '@/hooks/useGame';
import { useHistoryQuery, usePicksQuery, useTransfersQuery } from '@/hooks/useGameQueries';
import { useRuntime } from '@/hooks/useRuntime';
import {
  derivePublicSquadState,
  getSquadGameweek,
  listLateJoinerPlayerIds,
} from '@/lib/domain/squad/publicSquadState';
import type { SquadState } from '@/lib/domain/squad/squadState';
import { getPastPriceQuery } from '@/lib/queries/squadQueries';
import type { Transfer } from '@/types/entry';
import type { PlayerMatch } from '@/types/live';

export interface SquadStateResult {
  /** Undefined while loading; null when the entry has no squad that the app can see. */
  state: SquadState | null | undefined;
  /** The entry's public transfers; empty until they have loaded. */
  transfers: readonly Transfer[];
  /** For `useDataStatus`. */
  results: UseQueryResult<unknown>[];
}

interface MatchResults {
  results: UseQueryResult<PlayerMatch[]>[];
  matchLists: (PlayerMatch[] | undefined)[];
}

const NO_TRANSFERS: readonly Transfer[] = [];

function combineMatchResults(results: UseQueryResult<PlayerMatch[]>[]): MatchResults {
  return { results, matchLists: results.map(({ data }) => data) };
}

/** The entry's state as of the last deadline, derived from public responses. */
export function usePublicSquadState(entryId: number): SquadStateResult {
  const runtime = useRuntime();
  const game = useGame();
  const latestResult = usePicksQuery(entryId, game.currentGameweek?.id ?? null);
  const latestPicks = game.currentGameweek ? latestResult.data : null;
  const squadResult = usePicksQuery(entryId, latestPicks ? getSquadGameweek(latestPicks) : null);
  const historyResult = useHistoryQuery(entryId);
  const transfersResult = useTransfersQuery(entryId);
  const { data: squadPicks } = squadResult;
  const { data: history } = historyResult;
  const { data: transfers } = transfersResult;

  const records = useMemo(
    () =>
      latestPicks && squadPicks && history && transfers
        ? { latestPicks, squadPicks, history, transfers }
        : undefined,
    [latestPicks, squadPicks, history, transfers],
  );
  const playerIds = useMemo(() => (records ? listLateJoinerPlayerIds(records) : []), [records]);
  const firstGameweek = history?.gameweeks[0]?.gameweek ?? 1;
  const { matchLists, results } = useQueries({
    queries: playerIds.map((id) => getPastPriceQuery(runtime, game.season, id, firstGameweek)),
    combine: combineMatchResults,
  });
  const derivedState = useMemo(() => {
    if (!records || matchLists.includes(undefined)) return undefined;
    const matchesByPlayerId = new Map(playerIds.map((id, index) => [id, matchLists[index] ?? []]));
    return derivePublicSquadState(game, records, matchesByPlayerId);
  }, [game, records, playerIds, matchLists]);

  if (latestPicks === null || squadPicks === null) {
    return { state: null, transfers: NO_TRANSFERS, results: [latestResult, squadResult] };
  }
  return {
    state: derivedState,
    transfers: transfers ?? NO_TRANSFERS,
    results: [historyResult, transfersResult, latestResult, squadResult, ...results],
  };
}
