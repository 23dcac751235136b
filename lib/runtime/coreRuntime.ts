import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createGameApi, type GameApi } from '@/lib/api/gameApi';
import { createHttpClient, type HttpClient } from '@/lib/api/httpClient';
import { createServerClock, type ServerClock } from '@/lib/api/serverClock';
import { getGameIndex } from '@/lib/queries/derivedData';
import { createEntryQueries, type EntryQueries } from '@/lib/queries/entryQueries';
import { createGameQueries, type GameQueries } from '@/lib/queries/gameQueries';
import { createQueryClient } from '@/lib/queries/networkPolicy';
import { createServerData, type ServerData } from '@/lib/queries/serverData';
import type { CacheKey } from '@/lib/storage/cacheKey';
import { createRecordCache, type RecordCache } from '@/lib/storage/recordCache';
import { createUserDataWriter, type UserDataWriter } from '@/lib/storage/userDataWriter';
import { createUserStores, type UserStores } from '@/lib/storage/userStores';
import type { Services } from '@/services/services';

/** The objects that every feature builds on. None of them needs a React tree. */
export interface CoreRuntime {
  services: Services;
  clock: ServerClock;
  httpClient: HttpClient;
  api: GameApi;
  queryClient: QueryClient;
  recordCache: RecordCache;
  serverData: ServerData;
  queries: GameQueries & EntryQueries;
  stores: UserStores;
  userDataWriter: UserDataWriter;
  /** Not stored: each start shows the default team. */
  selection: StoreApi<{ activeTeamId: string | null }>;
  /** Loads user data and the cache, once. Rejects when user data cannot be read; call it again to retry. */
  restore: () => Promise<void>;
}

export function createCoreRuntime(services: Services): CoreRuntime {
  const clock = createServerClock(services.getDeviceNowMs);
  const httpClient = createHttpClient({
    baseUrl: services.apiBaseUrl,
    headers: services.requestHeaders,
    clock,
  });
  const api = createGameApi(httpClient);
  const queryClient = createQueryClient();
  const recordCache = createRecordCache(services.storage, isEssentialRecord);
  const serverData = createServerData(queryClient, recordCache);
  const gameQueries = createGameQueries(api, serverData, clock);
  const userDataWriter = createUserDataWriter(services.storage, () =>
    recordCache.remove(() => true),
  );
  const stores = createUserStores(services.storage, userDataWriter);
  let restoration: Promise<void> | null = null;

  /** What the followed teams' screens need for the current and the next gameweek while offline. */
  function isEssentialRecord([, { gameweek, entryId, leagueId, playerId }]: CacheKey): boolean {
    const game = serverData.read(gameQueries.getGameQuery());
    const currentGameweekId = (game && getGameIndex(game).currentGameweek?.id) ?? 0;
    const isCurrent = gameweek === undefined || gameweek >= currentGameweekId;
    const isFollowed =
      entryId === undefined ||
      stores.teams.getState().teams.some((team) => team.entryId === entryId);
    return isCurrent && isFollowed && leagueId === undefined && playerId === undefined;
  }

  async function restoreStoredData(): Promise<void> {
    try {
      await Promise.all([
        recordCache.restore(),
        ...Object.values(stores).map((store) => store.restore()),
      ]);
    } catch (error) {
      restoration = null;
      throw error;
    }
  }

  return {
    services,
    clock,
    httpClient,
    api,
    queryClient,
    recordCache,
    serverData,
    queries: { ...gameQueries, ...createEntryQueries(api, serverData, gameQueries) },
    stores,
    userDataWriter,
    selection: createStore<{ activeTeamId: string | null }>(() => ({ activeTeamId: null })),
    restore: () => (restoration ??= restoreStoredData()),
  };
}
