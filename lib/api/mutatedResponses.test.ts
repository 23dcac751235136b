import fc from 'fast-check';
import { z } from 'zod';

import { getSampleResponse } from '@/dev/sampleSeason/getSampleResponse';
import { mutateJson } from '@/dev/testing/mutateJson';
import { buildGameIndex } from '@/lib/domain/game/gameIndex';
import { listAwaitedData } from '@/lib/domain/game/refreshSchedule';
import { buildHeadToHeadTable, scoreMatch } from '@/lib/domain/leagues/headToHead';
import { scoreLeague } from '@/lib/domain/leagues/leagueScores';
import { buildLiveTable, createEntryStanding } from '@/lib/domain/leagues/liveTable';
import { createPriceContext, predictPriceChange } from '@/lib/domain/prices/pricePrediction';
import { calculateProjections } from '@/lib/domain/projections/projections';
import { buildScoreIndex } from '@/lib/domain/scoring/scoreIndex';
import { derivePublicSquadState } from '@/lib/domain/squad/publicSquadState';
import { findGameweekPrice } from '@/lib/domain/squad/sellPrice';
import { parseJson } from '@/lib/storage/parseJson';
import { entryHistorySchema, entryPicksSchema, entrySchema, transferSchema } from '@/types/entry';
import { fixtureSchema, gameweekFixturesSchema } from '@/types/fixture';
import { gameSchema, gameweekStatusSchema } from '@/types/game';
import {
  headToHeadMatchPageSchema,
  headToHeadPageSchema,
  standingsPageSchema,
} from '@/types/league';
import { liveGameweekSchema, playerMatchSchema } from '@/types/live';

import { getFailureKind } from './apiError';
import { createGameApi, type GameApi } from './gameApi';

const NOW_MS = Date.UTC(2027, 0, 9, 16, 22);
const PROPERTY_PARAMETERS = { seed: 1, numRuns: 200 };

const ENDPOINTS: Record<string, [schema: z.ZodType, fetchRecord: (api: GameApi) => unknown]> = {
  game: [gameSchema, (api) => api.fetchGame()],
  status: [gameweekStatusSchema, (api) => api.fetchGameweekStatus()],
  seasonFixtures: [z.array(fixtureSchema), (api) => api.fetchSeasonFixtures()],
  gameweekFixtures: [gameweekFixturesSchema, (api) => api.fetchGameweekFixtures(21)],
  live: [liveGameweekSchema, (api) => api.fetchLiveGameweek(21)],
  playerMatches: [z.array(playerMatchSchema), (api) => api.fetchPlayerMatches(16)],
  entry: [entrySchema, (api) => api.fetchEntry(1001)],
  picks: [entryPicksSchema, (api) => api.fetchEntryPicks(1001, 21)],
  history: [entryHistorySchema, (api) => api.fetchEntryHistory(1001)],
  transfers: [z.array(transferSchema), (api) => api.fetchTransfers(1001)],
  standings: [standingsPageSchema, (api) => api.fetchStandingsPage(9001, 1)],
  headToHead: [headToHeadPageSchema, (api) => api.fetchHeadToHeadPage(9005, 1)],
  matches: [headToHeadMatchPageSchema, (api) => api.fetchHeadToHeadMatchPage(9005, 21, 1)],
};

const sampleBodies = {};
const sampleRecords = {};

function createApi(getBody: (path: string) => unknown) {
  return createGameApi({
    send: async ({ path }) => ({ bodyText: JSON.stringify(getBody(path)), generatedAtMs: NOW_MS }),
  });
}

/** Keeps only the sample team's players and the nearby fixtures, so a mutation hits a row in use. */
function getReducedBody(path: string) {
  const body = getSampleResponse(path, 'live');
  if (path === 'fixtures/') return body.filter(({ event }) => event >= 21 && event <= 23);
  if (!body.elements) return body;
  const { picks } = getSampleResponse('entry/1001/event/21/picks/', 'live');
  const isPicked = ({ id }) => picks.some(({ element }) => element === id);
  return { ...body, elements: body.elements.filter(isPicked) };
}

function calculateFigures(records) {
  const { live, picks, entry, history, transfers, status, seasonFixtures } = records;
  const { fixtures } = records.gameweekFixtures;
  const game = buildGameIndex(records.game);
  const index = buildScoreIndex(game.players, live, fixtures);
  const scores = scoreLeague(new Map([[1001, picks]]), index);
  const matches = records.matches.matches.map((match) => scoreMatch(match, scores, 50));
  const priceContext = createPriceContext(game, NOW_MS);
  const squadRecords = { latestPicks: picks, squadPicks: picks, history, transfers };
  const inputs = { game, fixtures: seasonFixtures, liveGameweeks: [live], firstGameweek: 22 };
  return {
    scores,
    awaitedData: listAwaitedData({ game, status, fixtures }, NOW_MS),
    table: buildLiveTable(records.standings.rows, scores),
    ownRows: entry.leagues.map((league) => createEntryStanding(entry, league)),
    headToHeadTable: buildHeadToHeadTable(records.headToHead.rows, matches, 20),
    squad: derivePublicSquadState(game, squadRecords, new Map()),
    firstPrice: findGameweekPrice(records.playerMatches, 1),
    prices: game.players.map((player) => predictPriceChange(player, priceContext)),
    projections: calculateProjections(inputs).byPlayerId,
  };
}

function listNaNPaths(value: unknown, path = 'figures'): string[] {
  if (Number.isNaN(value)) return [path];
  if (typeof value !== 'object' || value === null) return [];
  const entries = value instanceof Map ? [...value] : Object.entries(value);
  return entries.flatMap(([key, child]) => listNaNPaths(child, `${path}.${key}`));
}

beforeAll(async () => {
  for (const [name, [, fetchRecord]] of Object.entries(ENDPOINTS)) {
    const api = createApi((path) => (sampleBodies[name] = getReducedBody(path)));
    sampleRecords[name] = await fetchRecord(api);
  }
});

describe.each(Object.entries(ENDPOINTS))('%s', (name, [schema, fetchRecord]) => {
  test('a mutated response is rejected, or gives a valid record and no NaN', async () => {
    await fc.assert(
      fc.asyncProperty(mutateJson(sampleBodies[name]), async (body) => {
        const record = await fetchRecord(createApi(() => body)).catch((error) => error);
        if (getFailureKind(record) === 'invalidResponse') return;

        expect(schema.safeParse(record).error).toBeUndefined();
        expect(listNaNPaths(calculateFigures({ ...sampleRecords, [name]: record }))).toEqual([]);
      }),
      PROPERTY_PARAMETERS,
    );
  });

  test('a mutated cached record is discarded, or gives no NaN', () => {
    fc.assert(
      fc.property(mutateJson(sampleRecords[name]), (storedRecord) => {
        const record = parseJson(JSON.stringify(storedRecord), schema);
        if (record === undefined) return;

        expect(listNaNPaths(calculateFigures({ ...sampleRecords, [name]: record }))).toEqual([]);
      }),
      PROPERTY_PARAMETERS,
    );
  });
});
