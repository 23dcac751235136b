import type { Query, QueryClient } from '@tanstack/react-query';
import type { z } from 'zod';

import type { CacheKey, CacheKeyPredicate } from '@/lib/storage/cacheKey';
import type { RecordCache } from '@/lib/storage/recordCache';

import { DEFAULT_STALE_TIME_MS } from './networkPolicy';
import { refetchActiveQueries } from './refetching';

/** Options for `useQuery` and `useQueries`. */
export interface QueryDefinition<Data> {
  queryKey: CacheKey;
  queryFn: () => Promise<Data>;
  staleTime: (query: Query<Data, Error, Data, CacheKey>) => number;
  initialData: () => Data | undefined;
  initialDataUpdatedAt: () => number;
}

export interface QuerySpecification<Data> {
  key: CacheKey;
  /** Validates the stored copy. */
  schema: z.ZodType<NonNullable<Data>>;
  fetchData: () => Promise<Data>;
  getStaleTimeMs?: (data: Data) => number;
}

/** The query cache together with its stored copy. Null results are never stored. */
export interface ServerData {
  defineQuery: <Data>(specification: QuerySpecification<Data>) => QueryDefinition<Data>;
  /** The cached value, from memory or storage, without a request. */
  read: <Data>(query: QueryDefinition<Data>) => Data | undefined;
  write: <Data>(query: QueryDefinition<Data>, data: Data) => void;
  /** One request with no retry, whatever the age of the cached value, which it then replaces. */
  fetchFresh: <Data>(query: QueryDefinition<Data>) => Promise<Data>;
  /** The cached value while it is not stale, otherwise `fetchFresh`. */
  fetchIfStale: <Data>(query: QueryDefinition<Data>) => Promise<Data>;
  /** Deletes matching records. A screen that still shows one loads it again. */
  remove: (predicate: CacheKeyPredicate) => Promise<void>;
}

/** Unlike `Query.reset`, this does not bring back the stored copy that the query started with. */
function clearQuery(query: Query): void {
  void query.cancel({ silent: true });
  query.setState({
    data: undefined,
    dataUpdatedAt: 0,
    error: null,
    status: 'pending',
    fetchStatus: 'idle',
  });
}

export function createServerData(queryClient: QueryClient, recordCache: RecordCache): ServerData {
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const { queryKey, state } = event.query;
    if (state.data !== null) recordCache.write(queryKey, state.data, state.dataUpdatedAt);
  });

  function writeData<Data>(query: QueryDefinition<Data>, data: Data): void {
    queryClient.setQueryData(query.queryKey, () => data);
  }

  /** Creating the query decodes its stored copy, which then stays in memory. */
  function getCachedQuery<Data>(query: QueryDefinition<Data>): Query<Data, Error, Data, CacheKey> {
    return queryClient.getQueryCache().build(queryClient, query);
  }

  /** A record written while the device clock was ahead would stay fresh until that time. */
  function getStoredTimeMs(key: CacheKey): number {
    const updatedAtMs = recordCache.getUpdatedAtMs(key) ?? 0;
    return updatedAtMs > Date.now() ? 0 : updatedAtMs;
  }

  async function fetchFresh<Data>(query: QueryDefinition<Data>): Promise<Data> {
    const data = await query.queryFn();
    writeData(query, data);
    return data;
  }

  return {
    defineQuery: ({ key, schema, fetchData, getStaleTimeMs }) => ({
      queryKey: key,
      queryFn: fetchData,
      staleTime: ({ state: { data } }) =>
        getStaleTimeMs && data !== undefined ? getStaleTimeMs(data) : DEFAULT_STALE_TIME_MS,
      initialData: () => recordCache.read(key, schema),
      initialDataUpdatedAt: () => getStoredTimeMs(key),
    }),
    read: (query) => getCachedQuery(query).state.data,
    write: writeData,
    fetchFresh,
    fetchIfStale: async (query) => {
      const cachedQuery = getCachedQuery(query);
      const { data } = cachedQuery.state;
      const isStale = cachedQuery.isStaleByTime(query.staleTime(cachedQuery));
      return data === undefined || isStale ? fetchFresh(query) : data;
    },
    remove: async (predicate) => {
      const removal = recordCache.remove(predicate);
      const queryCache = queryClient.getQueryCache();
      for (const query of queryCache.getAll()) {
        if (!predicate(query.queryKey as CacheKey)) continue;
        if (query.getObserversCount() === 0) queryCache.remove(query);
        else clearQuery(query);
      }
      await removal;
      // By now the screens that depended on the deleted records have unmounted.
      refetchActiveQueries(queryClient, predicate);
    },
  };
}
