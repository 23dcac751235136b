import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

import { createGameApi } from './gameApi';
import { createHttpClient } from './httpClient';
import { createServerClock } from './serverClock';

const getServer = setUpFakeServer();

function createApi() {
  const clock = createServerClock(Date.now);
  return createGameApi(createHttpClient({ baseUrl: getServer().apiBaseUrl, headers: {}, clock }));
}

async function fetchGameWith(changeBody) {
  getServer().overrideResponse('bootstrap-static/', (body) => {
    changeBody(body);
    return body;
  });
  return createApi().fetchGame();
}

test.each([
  ['maintenance', 'unavailable'],
  ['rateLimit', 'unavailable'],
  ['serverError', 'unavailable'],
  ['notFound', 'notFound'],
  ['unauthorized', 'unauthorized'],
  ['forbidden', 'unauthorized'],
  ['html', 'invalidResponse'],
  ['oversized', 'invalidResponse'],
  ['dropped', 'network'],
  ['truncated', 'network'],
])('fault %s rejects with failure kind %s', async (faultKind, expectedKind) => {
  getServer().setFault({ kind: faultKind });

  await expect(createApi().fetchEntry(1001)).rejects.toMatchObject({
    failure: { kind: expectedKind },
  });
});

test("a request bypasses the platform's HTTP cache", async () => {
  await createApi().fetchLiveGameweek(21);

  expect(getServer().requests[0].headers['cache-control']).toBe('no-cache');
});

test('a null club strength parses', async () => {
  const game = await fetchGameWith((body) => (body.teams[0].strength = null));

  expect(game.clubs[0].strength).toBeNull();
});

test('an unknown player status parses as unavailable', async () => {
  const game = await fetchGameWith((body) => (body.elements[0].status = 'z'));

  expect(game.players[0].status).toBe('unavailable');
});

test('a player with an unknown position is skipped', async () => {
  const game = await fetchGameWith((body) => (body.elements[0].element_type = 5));

  expect(game.players[0].id).toBe(2);
});

test('an unknown chip is skipped', async () => {
  const game = await fetchGameWith((body) => (body.chips[0].name = 'manager'));

  expect(game.chipWindows).toHaveLength(7);
});

test('an unscheduled fixture has no gameweek and no kick-off', async () => {
  const fixtures = await createApi().fetchSeasonFixtures();

  expect(fixtures.find(({ id }) => id === 306)).toMatchObject({ gameweek: null, kickoffMs: null });
});

test('a card without minutes counts as having played', async () => {
  const explain = [{ fixture: 1, stats: [{ identifier: 'yellow_cards', value: 1, points: -1 }] }];
  getServer().overrideResponse('event/21/live/', () => ({
    elements: [{ id: 1, stats: { minutes: 0, total_points: -1 }, explain }],
  }));

  const live = await createApi().fetchLiveGameweek(21);

  expect(live.stats[0].hasPlayed).toBe(true);
});

test('an invalid response names the field', async () => {
  getServer().overrideResponse('entry/1001/event/21/picks/', (body) => ({
    ...body,
    entry_history: { ...body.entry_history, event: 'N/A' },
  }));

  await expect(createApi().fetchEntryPicks(1001, 21)).rejects.toThrow('at entry_history.event');
});

test('picks with 14 rows are rejected', async () => {
  getServer().overrideResponse('entry/1001/event/21/picks/', (body) => ({
    ...body,
    picks: body.picks.slice(1),
  }));

  await expect(createApi().fetchEntryPicks(1001, 21)).rejects.toThrow(
    'expected 15 rows, received 14',
  );
});
