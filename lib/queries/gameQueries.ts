import { z } from 'zod';

import { ApiError } from '@/lib/api/apiError';
import { compileSchema } from '@/lib/api/compileSchema';
import type { GameApi } from '@/lib/api/gameApi';
import type { ServerClock } from '@/lib/api/serverClock';
import {
  findGameweek,
  isGameweekConfirmed,
  isLiveMissingPlayers,
} from '@/lib/domain/game/gameweeks';
import { isOlderFixtures, isOlderGame, isOlderLive } from '@/lib/domain/game/responseOrder';
import {
  fixtureSchema,
  gameweekFixturesSchema,
  type Fixture,
  type GameweekFixtures,
} from '@/types/fixture';
import { gameSchema, gameweekStatusSchema, type Game, type GameweekStatus } from '@/types/game';
import {
  liveRecordSchema,
  playerMatchSchema,
  type LiveRecord,
  type PlayerMatch,
} from '@/types/live';

import { getGameIndex } from './derivedData';
import { DEFAULT_STALE_TIME_MS, LIVE_STALE_TIME_MS } from './networkPolicy';
import type { QueryDefinition, QuerySpecification, ServerData } from './serverData';

export interface GameQueries {
  /** For a query whose key holds a season: it never stores another season's response. */
  defineSeasonQuery: <Data>(specification: QuerySpecification<Data>) => QueryDefinition<Data>;
  /** Reloads the bootstrap when it lacks a picked player, and rejects when it still does. */
  verifyPickedPlayers: (picks: readonly { playerId: number }[]) => Promise<void>;
  getGameQuery: () => QueryDefinition<Game>;
  getStatusQuery: (season: number) => QueryDefinition<GameweekStatus>;
  getSeasonFixturesQuery: (season: number) => QueryDefinition<Fixture[]>;
  getGameweekFixturesQuery: (season: number, gameweek: number) => QueryDefinition<GameweekFixtures>;
  getLiveQuery: (season: number, gameweek: number) => QueryDefinition<LiveRecord>;
  getPlayerMatchesQuery: (season: number, playerId: number) => QueryDefinition<PlayerMatch[]>;
}

const storedLiveSchema = compileSchema(liveRecordSchema);
const seasonFixturesSchema = z.array(fixtureSchema);
const playerMatchesSchema = z.array(playerMatchSchema);

export function createGameQueries(
  api: GameApi,
  serverData: ServerData,
  clock: ServerClock,
): GameQueries {
  function selectNewer<Data>(
    query: QueryDefinition<Data>,
    next: Data,
    isOlder: (next: NoInfer<Data>, previous: NoInfer<Data>) => boolean,
  ): Data {
    const previous = serverData.read(query);
    return previous && isOlder(next, previous) ? previous : next;
  }

  const gameQuery: QueryDefinition<Game> = serverData.defineQuery({
    key: ['game', {}],
    schema: gameSchema,
    fetchData: async () => selectNewer(gameQuery, await api.fetchGame(), isOlderGame),
  });

  let gameRequest: Promise<Game> | null = null;

  /** Concurrent callers share one request. */
  function fetchGameIfOlder(maxAgeMs: number): Promise<Game> {
    gameRequest ??= serverData
      .fetchIfStale({ ...gameQuery, staleTime: () => maxAgeMs })
      .finally(() => {
        gameRequest = null;
      });
    return gameRequest;
  }

  async function verifyPickedPlayers(picks: readonly { playerId: number }[]): Promise<void> {
    const findUnknownId = (game: Game): number | undefined =>
      picks.find(({ playerId }) => !getGameIndex(game).playersById.has(playerId))?.playerId;
    const cachedGame = serverData.read(gameQuery);
    if (!cachedGame || findUnknownId(cachedGame) === undefined) return;

    const unknownId = findUnknownId(await fetchGameIfOlder(LIVE_STALE_TIME_MS));
    if (unknownId !== undefined) {
      throw new ApiError(
        { kind: 'invalidResponse' },
        `Picked playerId=${unknownId} is missing from the bootstrap`,
      );
    }
  }

  /** After a season's last deadline the service can reassign every id at any time. */
  async function verifySeason(season: number | undefined): Promise<void> {
    let game = serverData.read(gameQuery);
    const nowMs = clock.getNowMs();
    const isSeasonOver = game?.gameweeks.every(({ deadlineMs }) => deadlineMs < nowMs);
    if (isSeasonOver) game = await fetchGameIfOlder(DEFAULT_STALE_TIME_MS);
    if (game && game.season !== season) {
      throw new Error(
        `Query for season=${season} is obsolete: the service is in season=${game.season}`,
      );
    }
  }

  function defineSeasonQuery<Data>(specification: QuerySpecification<Data>): QueryDefinition<Data> {
    return serverData.defineQuery({
      ...specification,
      fetchData: () => verifySeason(specification.key[1].season).then(specification.fetchData),
    });
  }

  /** A gameweek's figures no longer change in a response produced after the following deadline. */
  function getGameweekStaleTimeMs(gameweek: number, generatedAtMs: number): number {
    const game = serverData.read(gameQuery);
    if (!game || !findGameweek(game, gameweek)?.isBonusConfirmed) return LIVE_STALE_TIME_MS;
    const followingDeadlineMs = findGameweek(game, gameweek + 1)?.deadlineMs ?? Infinity;
    return generatedAtMs > followingDeadlineMs ? Infinity : DEFAULT_STALE_TIME_MS;
  }

  function isConfirmationReported(season: number, gameweekId: number): boolean {
    const game = serverData.read(gameQuery);
    const gameweek = game && findGameweek(game, gameweekId);
    if (!gameweek) return false;
    return isGameweekConfirmed(gameweek, serverData.read(queries.getStatusQuery(season)));
  }

  async function fetchLiveRecord(season: number, gameweek: number): Promise<LiveRecord> {
    const live = await api.fetchLiveGameweek(gameweek);
    const game = serverData.read(gameQuery);
    if (game && isLiveMissingPlayers(live, game)) {
      throw new ApiError(
        { kind: 'invalidResponse' },
        `Live response for gameweek=${gameweek} lists no players`,
      );
    }
    const record = { ...live, isConfirmed: isConfirmationReported(season, gameweek) };
    return selectNewer(queries.getLiveQuery(season, gameweek), record, isOlderLive);
  }

  const queries: GameQueries = {
    defineSeasonQuery,
    verifyPickedPlayers,
    getGameQuery: () => gameQuery,
    getStatusQuery: (season) =>
      defineSeasonQuery({
        key: ['status', { season }],
        schema: gameweekStatusSchema,
        fetchData: api.fetchGameweekStatus,
      }),
    getSeasonFixturesQuery: (season) =>
      defineSeasonQuery({
        key: ['seasonFixtures', { season }],
        schema: seasonFixturesSchema,
        fetchData: api.fetchSeasonFixtures,
      }),
    getGameweekFixturesQuery: (season, gameweek) =>
      defineSeasonQuery({
        key: ['gameweekFixtures', { season, gameweek }],
        schema: gameweekFixturesSchema,
        fetchData: async () =>
          selectNewer(
            queries.getGameweekFixturesQuery(season, gameweek),
            await api.fetchGameweekFixtures(gameweek),
            isOlderFixtures,
          ),
        getStaleTimeMs: ({ generatedAtMs }) => getGameweekStaleTimeMs(gameweek, generatedAtMs),
      }),
    getLiveQuery: (season, gameweek) =>
      defineSeasonQuery({
        key: ['live', { season, gameweek }],
        schema: storedLiveSchema,
        fetchData: () => fetchLiveRecord(season, gameweek),
        getStaleTimeMs: ({ generatedAtMs, isConfirmed }) =>
          !isConfirmed && isConfirmationReported(season, gameweek)
            ? 0
            : getGameweekStaleTimeMs(gameweek, generatedAtMs),
      }),
    getPlayerMatchesQuery: (season, playerId) =>
      defineSeasonQuery({
        key: ['playerMatches', { season, playerId }],
        schema: playerMatchesSchema,
        fetchData: () => api.fetchPlayerMatches(playerId),
      }),
  };
  return queries;
}
