import { createTestServices } from '@/dev/testing/createTestServices';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';
import { countLoadingPicks } from '@/lib/domain/leagues/leagueScores';
import { createCoreRuntime, type CoreRuntime } from '@/lib/runtime/coreRuntime';

import { createLeaguePicksStore } from './leaguePicksStore';

const SEASON = 2026;
const GAMEWEEK = 21;
const PICKS_PATH = /\/picks\//;
const ENTRY_IDS = Array.from({ length: 100 }, (_, index) => 1101 + index);

const getServer = setUpFakeServer();
let runtime: CoreRuntime;

beforeEach(() => {
  runtime = createCoreRuntime(createTestServices(getServer()));
});
afterEach(() => runtime.queryClient.clear());

function fetchOtherPicks() {
  return runtime.serverData.fetchFresh(runtime.queries.getPicksQuery(SEASON, 1001, GAMEWEEK));
}

test('responses are published in batches', async () => {
  const store = createLeaguePicksStore(runtime, SEASON, GAMEWEEK, ENTRY_IDS);
  let publicationCount = 0;

  await new Promise<void>((resolve) => {
    const unsubscribe = store.subscribe(() => {
      publicationCount += 1;
      if (countLoadingPicks(store.getSnapshot()) > 0) return;
      unsubscribe();
      resolve();
    });
  });

  expect(publicationCount).toBeLessThan(ENTRY_IDS.length / 2);
});

test('a request of another screen does not wait for the whole league', async () => {
  const unsubscribe = createLeaguePicksStore(runtime, SEASON, GAMEWEEK, ENTRY_IDS).subscribe(
    () => {},
  );
  await runtime.api.fetchGameweekStatus();

  await fetchOtherPicks();
  unsubscribe();

  expect(getServer().findRequests(PICKS_PATH).length).toBeLessThan(ENTRY_IDS.length / 2);
});

test('a new store starts with the cached picks', async () => {
  const picks = await fetchOtherPicks();

  const store = createLeaguePicksStore(runtime, SEASON, GAMEWEEK, [1001, 1002]);

  expect([...store.getSnapshot().values()]).toEqual([picks, 'loading']);
});
