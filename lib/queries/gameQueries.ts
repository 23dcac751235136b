import { z } from 'zod';

import type { GameApi } from '@/lib/api/gameApi';
import type { ServerClock } from '@/lib/api/serverClock';
import { findGameweek } from '@/lib/domain/game/gameweeks';
import { isOlderFixtures, isOlderGame, isOlderLive } from '@/lib/domain/game/responseOrder';
import {
  fixtureSchema,
  gameweekFixturesSchema,
  type Fixture,
  type GameweekFixtures,
} from '@/types/fixture';
import { gameSchema, gameweekStatusSchema, type Game, type GameweekStatus } from '@/types/game';
import {
  liveGameweekSchema,
  playerMatchSchema,
  type LiveGameweek,
  type PlayerMatch,
} from '@/types/live';

import { DEFAULT_STALE_TIME_MS, LIVE_STALE_TIME_MS } from './networkPolicy';
import type { QueryDefinition, QuerySpecification, ServerData } from './serverData';

export interface GameQueries {
  /** For a query whose key holds a season: it never stores another season's response. */
  defineSeasonQuery: <Data>(specification: QuerySpecification<Data>) => QueryDefinition<Data>;
  getGameQuery: () => QueryDefinition<Game>;
  getStatusQuery: (season: number) => QueryDefinition<GameweekStatus>;
  getSeasonFixturesQuery: (season: number) => QueryDefinition<Fixture[]>;
  getGameweekFixturesQuery: (season: number, gameweek: number) => QueryDefinition<GameweekFixtures>;
  getLiveQuery: (season: number, gameweek: number) => QueryDefinition<LiveGameweek>;
  getPlayerMatchesQuery: (season: number, playerId: number) => QueryDefinition<PlayerMatch[]>;
}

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
    isOlder: (next: Data, previous: Data) => boolean,
  ): Data {
    const previous = serverData.read(query);
    return previous && isOlder(next, previous) ? previous : next;
  }

  const gameQuery: QueryDefinition<Game> = serverData.defineQuery({
    key: ['game', {}],
    schema: gameSchema,
    fetchData: async () => selectNewer(gameQuery, await api.fetchGame(), isOlderGame),
  });

  let seasonCheck: Promise<Game> | null = null;

  /** After a season's last deadline the service can reassign every id at any time. */
  async function verifySeason(season: number | undefined): Promise<void> {
    let game = serverData.read(gameQuery);
    const nowMs = clock.getNowMs();
    const isSeasonOver = game?.gameweeks.every(({ deadlineMs }) => deadlineMs < nowMs);
    if (isSeasonOver)
      game = await (seasonCheck ??= serverData.fetchIfStale(gameQuery).finally(() => {
        seasonCheck = null;
      }));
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

  const queries: GameQueries = {
    defineSeasonQuery,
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
        schema: liveGameweekSchema,
        fetchData: async () =>
          selectNewer(
            queries.getLiveQuery(season, gameweek),
            await api.fetchLiveGameweek(gameweek),
            isOlderLive,
          ),
        getStaleTimeMs: ({ generatedAtMs }) => getGameweekStaleTimeMs(gameweek, generatedAtMs),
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
