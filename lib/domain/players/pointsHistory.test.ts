import { createFixture, createLiveStat, createPlayer } from '@/dev/testing/records';
import { buildScoreIndex } from '@/lib/domain/scoring/scoreIndex';
import type { DetailedFixture } from '@/types/fixture';
import type { LiveStat } from '@/types/live';

import { buildPointsHistory, calculateAveragePoints } from './pointsHistory';

function createMatch(gameweek: number, points: number, minutes = 90) {
  return {
    fixtureId: 1,
    gameweek,
    opponentClubId: 2,
    isHome: true,
    points,
    minutes,
    priceTenths: 50,
  };
}

function createIndex(stat: LiveStat, fixture: DetailedFixture) {
  return buildScoreIndex([createPlayer()], { gameweek: 2, generatedAtMs: 0, stats: [stat] }, [
    fixture,
  ]);
}

test('buildPointsHistory sums the fixtures of a double gameweek', () => {
  expect(buildPointsHistory(1, [createMatch(1, 2), createMatch(1, 7)], undefined)).toEqual([
    { gameweek: 1, points: 9, minutes: 180 },
  ]);
});

test('buildPointsHistory takes the current gameweek from the live figures', () => {
  const index = createIndex(createLiveStat({ points: 8 }), createFixture({ hasStarted: true }));

  const history = buildPointsHistory(1, [createMatch(1, 2), createMatch(2, 1)], index);

  expect(history.map(({ points }) => points)).toEqual([2, 8]);
});

test('buildPointsHistory omits a current fixture that has not started', () => {
  const index = createIndex(createLiveStat({ minutes: 0 }), createFixture());

  const history = buildPointsHistory(1, [createMatch(1, 2), createMatch(2, 0, 0)], index);

  expect(history.map(({ gameweek }) => gameweek)).toEqual([1]);
});

test('buildPointsHistory gives 0 for an ended fixture that the player missed', () => {
  const index = createIndex(createLiveStat({ minutes: 0 }), createFixture({ hasEnded: true }));

  expect(buildPointsHistory(1, [], index)).toEqual([{ gameweek: 2, points: 0, minutes: 0 }]);
});

test('calculateAveragePoints ignores gameweeks without minutes', () => {
  expect(calculateAveragePoints([createMatch(1, 2), createMatch(2, 0, 0), createMatch(3, 7)])).toBe(
    4.5,
  );
});

test('calculateAveragePoints is null for a player who has not played', () => {
  expect(calculateAveragePoints([createMatch(1, 0, 0)])).toBeNull();
});
