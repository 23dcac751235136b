import { createFixture, createGame, createLiveStat } from '@/dev/testing/records';

import { collectRecentMinutes, listRecentGameweeks } from './recentMinutes';

function createEndedFixture(id) {
  return createFixture({ id, gameweek: id, hasStarted: true, hasEnded: true });
}

/** Player 1 has `minutes` of a match whose clock is at `matchMinutes`. */
function createLive(gameweek, minutes, matchMinutes = 90) {
  const fixtureIds = [gameweek];
  const stats = [
    createLiveStat({ playerId: 1, minutes, fixtureIds }),
    createLiveStat({ playerId: 2, minutes: matchMinutes, fixtureIds }),
  ];
  return { gameweek, generatedAtMs: 0, stats };
}

test('listRecentGameweeks returns the last 6 in which a match has ended', () => {
  const fixtures = [
    ...[1, 2, 3, 4, 5, 6, 7].map(createEndedFixture),
    createFixture({ gameweek: 8 }),
  ];

  expect(listRecentGameweeks(createGame(), fixtures)).toEqual([2, 3, 4, 5, 6, 7]);
});

test('collectRecentMinutes lists the newest match first', () => {
  const liveGameweeks = [createLive(2, 0), createLive(1, 70), createLive(3, 15)];

  expect(collectRecentMinutes(liveGameweeks, [1, 2, 3].map(createEndedFixture)).get(1)).toEqual([
    15, 0, 70,
  ]);
});

test('collectRecentMinutes skips a match that has not ended', () => {
  const fixtures = [createFixture({ hasStarted: true })];

  expect(collectRecentMinutes([createLive(1, 90)], fixtures).get(1)).toEqual([]);
});

test('collectRecentMinutes skips an ended match whose live response is from mid-match', () => {
  expect(collectRecentMinutes([createLive(1, 30, 30)], [createEndedFixture(1)]).get(1)).toEqual([]);
});

test('collectRecentMinutes counts each match of a double gameweek', () => {
  const lines = [1, 2].map((fixtureId) => ({ fixtureId, kind: 'minutes', value: 90, points: 2 }));
  const stats = [createLiveStat({ minutes: 180, fixtureIds: [1, 2], lines })];
  const live = { gameweek: 1, generatedAtMs: 0, stats };

  expect(collectRecentMinutes([live], [1, 2].map(createEndedFixture)).get(1)).toEqual([90, 90]);
});
