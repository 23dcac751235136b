import { hashKey, QueriesObserver, type QueryObserverOptions } from '@tanstack/react-query';

import type { CoreRuntime } from '@/lib/runtime/coreRuntime';
import { readGameState } from '@/lib/runtime/readGameState';

import { listTrackedPicksQueries } from './trackedQueries';

function listObservedQueries(runtime: CoreRuntime): QueryObserverOptions[] {
  const { queries, stores } = runtime;
  if (stores.teams.getState().teams.length === 0) return [];
  const game = readGameState(runtime)?.game;
  const picksQueries = game ? listTrackedPicksQueries(runtime, game) : [];
  const gameweekQueries =
    game?.currentGameweek && picksQueries.length > 0
      ? [
          queries.getStatusQuery(game.season),
          queries.getLiveQuery(game.season, game.currentGameweek.id),
          queries.getGameweekFixturesQuery(game.season, game.currentGameweek.id),
        ]
      : [];
  // QueriesObserver has no type for a list of queries with different data types.
  return [
    queries.getGameQuery(),
    ...gameweekQueries,
    ...picksQueries,
  ] as unknown as QueryObserverOptions[];
}

/**
 * Observes the queries behind the widget and notifications, so the refresh timer polls them on any
 * screen and shares each request with the screens. Returns the function that stops it.
 *
 * @param onChange Called at once, when teams or preferences change, and when a refresh has settled.
 */
export function watchTrackedData(runtime: CoreRuntime, onChange: () => void): () => void {
  const observer = new QueriesObserver(runtime.queryClient, []);
  let observedHash = '';

  function updateObservedQueries(): void {
    const queries = listObservedQueries(runtime);
    const hash = queries.map(({ queryKey }) => hashKey(queryKey)).join();
    if (hash === observedHash) return;
    observedHash = hash;
    observer.setQueries(queries);
  }

  function handleStoreChange(): void {
    updateObservedQueries();
    onChange();
  }

  const unsubscribeFunctions = [
    observer.subscribe(() => {
      updateObservedQueries();
      // The responses of one poll arrive separately, and half a poll can imply a false substitution.
      const isSettled = observer
        .getCurrentResult()
        .every(({ isFetching, failureCount }) => !isFetching || failureCount > 0);
      if (isSettled) onChange();
    }),
    runtime.stores.teams.subscribe(handleStoreChange),
    runtime.stores.notifications.subscribe(handleStoreChange),
  ];
  handleStoreChange();
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
