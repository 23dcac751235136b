import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { SAMPLE_PLAYER_IDS } from '@/dev/sampleSeason/sampleIds';
import { createTestServices } from '@/dev/testing/createTestServices';
import { removeBootstrapPlayer } from '@/dev/testing/responseOverrides';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';
import { signIn } from '@/dev/testing/signIn';
import { createFollowedTeam } from '@/dev/testing/storedData';
import { advanceTestClock } from '@/dev/testing/testClock';
import { createRuntime, type Runtime } from '@/lib/runtime/runtime';

import { reloadMyTeam } from './managerQueries';

const SEASON = 2026;
const GAMEWEEK = 21;
const BOOTSTRAP_PATH = 'bootstrap-static/';

const getServer = setUpFakeServer();
let runtime: Runtime;

beforeEach(() => {
  runtime = createRuntime(createTestServices(getServer()));
});

function fetchGame() {
  return runtime.serverData.fetchFresh(runtime.queries.getGameQuery());
}

function fetchLiveIfStale() {
  return runtime.serverData.fetchIfStale(runtime.queries.getLiveQuery(SEASON, GAMEWEEK));
}

function fetchPicks() {
  return runtime.serverData.fetchFresh(runtime.queries.getPicksQuery(SEASON, 1001, GAMEWEEK));
}

describe('picks with a player that the cached bootstrap lacks', () => {
  let restorePlayer: () => void;

  beforeEach(async () => {
    restorePlayer = removeBootstrapPlayer(getServer(), SAMPLE_PLAYER_IDS.captain);
    await fetchGame();
    advanceTestClock(MINUTE_MS);
    getServer().clearRequests();
  });

  test('load once the reloaded bootstrap has the player', async () => {
    restorePlayer();

    await fetchPicks();

    expect(runtime.serverData.read(runtime.queries.getGameQuery()).players).toContainEqual(
      expect.objectContaining({ id: SAMPLE_PLAYER_IDS.captain }),
    );
  });

  test('are an invalid response while the bootstrap lacks the player', async () => {
    await expect(fetchPicks()).rejects.toMatchObject({ failure: { kind: 'invalidResponse' } });
  });

  test('share one bootstrap request', async () => {
    await Promise.allSettled([fetchPicks(), fetchPicks(), fetchPicks()]);
    await Promise.allSettled([fetchPicks()]);

    expect(getServer().findRequests(BOOTSTRAP_PATH)).toHaveLength(1);
  });

  test('reload the bootstrap for the signed-in team too', async () => {
    await runtime.restore();
    await signIn(runtime);
    restorePlayer();
    advanceTestClock(MINUTE_MS);
    getServer().clearRequests();

    await reloadMyTeam(runtime, createFollowedTeam(1001), GAMEWEEK + 1);

    expect(getServer().findRequests(BOOTSTRAP_PATH)).toHaveLength(1);
  });
});

test('a live record from before the confirmation is stale at once', async () => {
  getServer().setMoment('ended');
  await fetchGame();
  const provisionalLive = await fetchLiveIfStale();
  getServer().setMoment('confirmed');
  await fetchGame();

  const finalLive = await fetchLiveIfStale();

  expect([provisionalLive.isConfirmed, finalLive.isConfirmed]).toEqual([false, true]);
});

describe('a live response without players', () => {
  beforeEach(() => {
    getServer().overrideResponse(`event/${GAMEWEEK}/live/`, () => ({ elements: [] }));
  });

  test('is accepted before the first kick-off', async () => {
    getServer().setMoment('beforeKickoff');
    await fetchGame();

    await expect(fetchLiveIfStale()).resolves.toMatchObject({ stats: [] });
  });

  test('is an invalid response afterwards', async () => {
    await fetchGame();

    await expect(fetchLiveIfStale()).rejects.toMatchObject({
      failure: { kind: 'invalidResponse' },
    });
  });
});

test('a record stored while the device clock was ahead is stale', async () => {
  const { serverData, recordCache, queries, api } = runtime;
  const query = queries.getGameQuery();
  recordCache.write(query.queryKey, await api.fetchGame(), Date.now() + DAY_MS);
  getServer().clearRequests();

  await serverData.fetchIfStale(query);

  expect(getServer().findRequests(BOOTSTRAP_PATH)).toHaveLength(1);
});
