import type { Query, QueryClient } from '@tanstack/react-query';

import type { CacheKey, CacheKeyPredicate } from '@/lib/storage/cacheKey';

/** Refetches the matching queries that a screen shows. One that is waiting to retry keeps its delay. */
export function refetchActiveQueries(queryClient: QueryClient, predicate: CacheKeyPredicate): void {
  void queryClient.refetchQueries(
    { type: 'active', predicate: ({ queryKey }) => predicate(queryKey as CacheKey) },
    { cancelRefetch: false },
  );
}

/** Like `refetchActiveQueries`, for queries past their stale time only. */
export function refetchStaleQueries(
  queryClient: QueryClient,
  predicate: CacheKeyPredicate = () => true,
): void {
  for (const query of queryClient.getQueryCache().findAll({ type: 'active' })) {
    // onFocus() evaluates the stale time anew; isStale() reports the value of the last render.
    if (predicate(query.queryKey as CacheKey)) query.onFocus();
  }
}

/** Ends the retry delay of every query whose last failure matches, and tries again at once. */
export async function restartFailedQueries(
  queryClient: QueryClient,
  isMatchingFailure: (error: Error) => boolean = () => true,
): Promise<void> {
  const failedQueries = new Set(
    queryClient.getQueryCache().findAll({
      type: 'active',
      predicate: ({ state }) =>
        state.fetchFailureReason !== null && isMatchingFailure(state.fetchFailureReason),
    }),
  );
  const filters = { predicate: (query: Query) => failedQueries.has(query) };
  await queryClient.cancelQueries(filters);
  void queryClient.refetchQueries(filters);
}
