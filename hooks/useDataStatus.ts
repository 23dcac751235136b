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
  const [isRefreshRequested, setIsRefreshRequested] = useState(false);

  const enabledResults = results.filter(({ isEnabled }) => isEnabled);
  const screenResults = enabledResults.length > 0 ? enabledResults : [gameResult];
  const failure = [...screenResults, gameResult].find(
    ({ failureReason }) => failureReason,
  )?.failureReason;
  const isAttempting = screenResults.some(
    ({ isFetching, failureCount }) => isFetching && failureCount === 0,
  );
  if (isRefreshRequested && !isAttempting) setIsRefreshRequested(false);

  async function refreshData(): Promise<void> {
    await restartFailedQueries(queryClient);
    for (const result of screenResults) void result.refetch({ cancelRefetch: false });
    refetchStaleQueries(queryClient);
    setIsRefreshRequested(true);
  }

  return {
    problem: isOnline ? (failure ? getConnectionProblem(failure) : null) : 'offline',
    updatedAtMs: screenResults[0]?.dataUpdatedAt || null,
    isRefreshing: isRefreshRequested,
    refresh: () => void refreshData(),
  };
}
