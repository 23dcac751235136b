import { HOUR_MS } from '@/constants/time';
import { SAMPLE_LEAGUE_IDS } from '@/dev/sampleSeason/sampleIds';
import { createTestServices } from '@/dev/testing/createTestServices';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';
import { signIn } from '@/dev/testing/signIn';
import { createFollowedTeam } from '@/dev/testing/storedData';
import { advanceTestClock } from '@/dev/testing/testClock';
import { readObservation } from '@/lib/matchDay/currentGameweek';
import { getStandingsQuery } from '@/lib/queries/leagueQueries';
import { getMyTeamQuery } from '@/lib/queries/managerQueries';
import { MAX_CACHE_SIZE } from '@/lib/storage/recordCache';

import { readGameState } from './readGameState';
import { createRuntime, type Runtime } from './runtime';

const SEASON = 2026;
const CURRENT_GAMEWEEK = 38;
const FOLLOWED_ENTRY_IDS = listNumbers(10, 1001);
const LEAGUE_IDS = listNumbers(10, 9101);
const PAGE_NUMBERS = listNumbers(10, 1);
const RIVAL_ENTRY_IDS = listNumbers(10 * 500, 20_001);

const getServer = setUpFakeServer();

function listNumbers(count: number, first: number) {
  return Array.from({ length: count }, (_, index) => first + index);
}

async function loadFollowedTeams({ serverData, queries }: Runtime, gameweek: number) {
  await serverData.fetchFresh(queries.getGameQuery());
  await serverData.fetchFresh(queries.getSeasonFixturesQuery(SEASON));
  await serverData.fetchFresh(queries.getLiveQuery(SEASON, gameweek));
  await serverData.fetchFresh(queries.getGameweekFixturesQuery(SEASON, gameweek));
  for (const entryId of FOLLOWED_ENTRY_IDS) {
    await serverData.fetchFresh(queries.getEntryQuery(SEASON, entryId));
    await serverData.fetchFresh(queries.getPicksQuery(SEASON, entryId, gameweek));
    await serverData.fetchFresh(queries.getHistoryQuery(SEASON, entryId));
    await serverData.fetchFresh(queries.getTransfersQuery(SEASON, entryId));
  }
}

/** Stores one response of each kind under the keys of every earlier gameweek, league and rival. */
async function browseSeason(runtime: Runtime, gameweek: number) {
  const { api, serverData, queries } = runtime;
  const live = serverData.read(queries.getLiveQuery(SEASON, gameweek));
  const fixtures = await api.fetchGameweekFixtures(gameweek);
  const picks = await api.fetchEntryPicks(1001, gameweek);
  const standings = await api.fetchStandingsPage(SAMPLE_LEAGUE_IDS.twoPages, 1);

  for (const pastGameweek of listNumbers(gameweek - 1, 1)) {
    serverData.write(queries.getLiveQuery(SEASON, pastGameweek), live);
    serverData.write(queries.getGameweekFixturesQuery(SEASON, pastGameweek), fixtures);
    for (const entryId of FOLLOWED_ENTRY_IDS)
      serverData.write(queries.getPicksQuery(SEASON, entryId, pastGameweek), picks);
  }
  for (const leagueId of LEAGUE_IDS) {
    for (const page of PAGE_NUMBERS) {
      const scope = { season: SEASON, gameweek, leagueId, page };
      serverData.write(getStandingsQuery(runtime, scope), standings);
    }
  }
  for (const entryId of RIVAL_ENTRY_IDS)
    serverData.write(queries.getPicksQuery(SEASON, entryId, gameweek), picks);
}

async function startRuntime(
  services = createTestServices(getServer(), { followedEntryIds: FOLLOWED_ENTRY_IDS }),
) {
  const runtime = createRuntime(services);
  await runtime.restore();
  return { runtime, services };
}

/** The followed teams load first, so their records are the oldest. */
async function loadFullSeason() {
  getServer().setMoment('seasonEnd');
  const device = await startRuntime();
  await loadFollowedTeams(device.runtime, CURRENT_GAMEWEEK);
  await browseSeason(device.runtime, CURRENT_GAMEWEEK);
  return device;
}

function listLivePoints(runtime: Runtime) {
  const { game } = readGameState(runtime);
  return FOLLOWED_ENTRY_IDS.map(
    (entryId) => readObservation(runtime, game, createFollowedTeam(entryId)).score.livePoints,
  );
}

describe('a full season with 10 followed teams and 10 leagues of 500 rows', () => {
  test("stays within Android's database and row limits", async () => {
    const { storage } = (await loadFullSeason()).services;

    expect(storage.overflowCount).toBe(0);
    await expect(storage.multiGet(await storage.getAllKeys())).resolves.not.toHaveLength(0);
  });

  test('leaves only the bounded record cache in memory after an hour', async () => {
    const { runtime } = await loadFullSeason();

    advanceTestClock(HOUR_MS);

    expect(runtime.queryClient.getQueryCache().getAll()).toHaveLength(0);
    expect(runtime.recordCache.getSize()).toBeLessThanOrEqual(MAX_CACHE_SIZE);
  });

  test("keeps every followed team's score for a start without requests", async () => {
    const { runtime, services } = await loadFullSeason();

    const restarted = await startRuntime(services);

    expect(listLivePoints(restarted.runtime)).toEqual(listLivePoints(runtime));
  });
});

test("eviction keeps the signed-in team's squad for the next gameweek", async () => {
  const { runtime, services } = await startRuntime();
  await signIn(runtime);
  const query = getMyTeamQuery(runtime, createFollowedTeam(1001), 22);
  await runtime.serverData.fetchFresh(query);
  await runtime.serverData.fetchFresh(runtime.queries.getLiveQuery(SEASON, 21));
  await browseSeason(runtime, 21);

  const restarted = await startRuntime(services);

  expect(restarted.runtime.recordCache.getUpdatedAtMs(query.queryKey)).toBeDefined();
});
