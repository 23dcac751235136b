import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { getConnectionProblem, type ConnectionProblem } from '@/lib/api/connectionProblem';
import { refetchStaleQueries, restartFailedQueries } from '@/lib/queries/refetching';

import { useGameQuery } from './useGameQueries';
import { useIsOnline } from './useIsOnline';

export interface DataStatus {
  problem: ConnectionProblem | null;
  /** Device time of the last successful load; null when nothing has loaded. */
  updatedAtMs: number | null;
  /** True from `refresh` until every query has answered or failed once. */
  isRefreshing: boolean;
  refresh: () => void;
}

/**
 * The combined state of a screen's queries and the bootstrap.
 *
 * @param results The first enabled one dates the screen. When there is none, the bootstrap does.
 */
export function useDataStatus(results: readonly UseQueryResult<unknown>[]): DataStatus {
  const queryClient = useQueryClient();
  const gameResult = useGameQuery();
  const isOnline = useIsOnline();
  const [refreshPhase, setRefreshPhase] = useState<'idle' | 'starting' | 'fetching'>('idle');

  const enabledResults = results.filter(({ isEnabled }) => isEnabled);
  const screenResults = enabledResults.length > 0 ? enabledResults : [gameResult];
  const failure = [...screenResults, gameResult].find(
    ({ failureReason }) => failureReason,
  )?.failureReason;
  const isAttempting = screenResults.some(
    ({ isFetching, failureCount }) => isFetching && failureCount === 0,
  );
  if (refreshPhase === 'fetching' && !isAttempting) setRefreshPhase('idle');

  async function refreshData(): Promise<void> {
    // A RefreshControl retracts its spinner unless `refreshing` is true in the very next render.
    setRefreshPhase('starting');
    await restartFailedQueries(queryClient);
    for (const result of screenResults) void result.refetch({ cancelRefetch: false });
    refetchStaleQueries(queryClient);
    setRefreshPhase('fetching');
  }

  return {
    problem: isOnline ? (failure ? getConnectionProblem(failure) : null) : 'offline',
    updatedAtMs: screenResults[0]?.dataUpdatedAt || null,
    isRefreshing: refreshPhase !== 'idle',
    refresh: () => void refreshData(),
  };
}
