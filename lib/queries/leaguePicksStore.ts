import { notifyManager, QueryObserver, type QueryObserverResult } from '@tanstack/react-query';
import pLimit from 'p-limit';

import type { CoreRuntime } from '@/lib/runtime/coreRuntime';
import type { EntryPicks } from '@/types/entry';
import type { LeaguePicks, PicksState } from '@/types/leagueTable';

import { MAX_CONCURRENT_PICKS_REQUESTS } from './networkPolicy';

const BATCH_INTERVAL_MS = 250;

interface LeaguePicksStore {
  getSnapshot: () => LeaguePicks;
  /** Loads the picks and keeps them current until the returned function is called. */
  subscribe: (listener: () => void) => () => void;
}

function getPicksState(picks: EntryPicks | null | undefined, hasFailed: boolean): PicksState {
  if (picks === undefined) return hasFailed ? 'failed' : 'loading';
  return picks ?? 'missing';
}

/**
 * The picks of many entries. `useQueries` would revisit every query on each response, and would put
 * all requests in the shared queue at once, ahead of those of the next screen. This store publishes
 * responses in batches and starts a request only when one of its own has ended.
 */
export function createLeaguePicksStore(
  { queries, queryClient, serverData }: CoreRuntime,
  season: number,
  gameweek: number,
  entryIds: readonly number[],
): LeaguePicksStore {
  const states = new Map(
    entryIds.map((entryId) => {
      const picks = serverData.read(queries.getPicksQuery(season, entryId, gameweek));
      return [entryId, getPicksState(picks, false)];
    }),
  );
  let snapshot: LeaguePicks = new Map(states);
  let hasChanges = false;

  function subscribe(listener: () => void): () => void {
    const limitConcurrency = pLimit(MAX_CONCURRENT_PICKS_REQUESTS);
    const unsubscribes: (() => void)[] = [];
    let batchTimeoutId: ReturnType<typeof setTimeout> | undefined;
    let isSubscribed = true;

    function publishBatch(): void {
      clearTimeout(batchTimeoutId);
      batchTimeoutId = undefined;
      if (!hasChanges || !isSubscribed) return;
      hasChanges = false;
      snapshot = new Map(states);
      notifyManager.schedule(listener);
    }

    function updateState(entryId: number, state: PicksState): void {
      if (states.get(entryId) === state) return;
      states.set(entryId, state);
      hasChanges = true;
      batchTimeoutId ??= setTimeout(publishBatch, BATCH_INTERVAL_MS);
    }

    /** Resolves after the first attempt, so that one entry's retries do not delay the others. */
    function observeEntry(entryId: number): Promise<void> {
      if (!isSubscribed) return Promise.resolve();
      return new Promise((resolve) => {
        function handleResult(result: QueryObserverResult<EntryPicks | null>): void {
          const hasFailed = result.failureCount > 0;
          updateState(entryId, getPicksState(result.data, hasFailed));
          if (hasFailed || result.fetchStatus === 'idle') resolve();
        }
        const query = queries.getPicksQuery(season, entryId, gameweek);
        const observer = new QueryObserver(queryClient, query);
        unsubscribes.push(observer.subscribe(handleResult));
        handleResult(observer.getCurrentResult());
      });
    }

    void Promise.all(entryIds.map((entryId) => limitConcurrency(observeEntry, entryId))).then(
      publishBatch,
    );
    return () => {
      isSubscribed = false;
      clearTimeout(batchTimeoutId);
      unsubscribes.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { getSnapshot: () => snapshot, subscribe };
}
