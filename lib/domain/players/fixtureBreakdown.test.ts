import { createFixture, createLiveStat, createPlayer } from '@/dev/testing/records';
import { buildScoreIndex } from '@/lib/domain/scoring/scoreIndex';
import type { DetailedFixture } from '@/types/fixture';
import type { PointsLine } from '@/types/live';

import { listFixtureBreakdowns } from './fixtureBreakdown';

const MINUTES_LINE: PointsLine = { fixtureId: 1, kind: 'minutes', value: 90, points: 2 };
const TOP_BPS_FIXTURE = createFixture({
  hasStarted: true,
  minutes: 90,
  stats: { bps: [{ playerId: 1, value: 40, isHome: true }] },
});

function listBreakdowns(lines: PointsLine[], fixtures: DetailedFixture[]) {
  const stats = [createLiveStat({ lines, fixtureIds: fixtures.map(({ id }) => id) })];
  const index = buildScoreIndex(
    [createPlayer()],
    { gameweek: 1, generatedAtMs: 0, stats },
    fixtures,
  );
  return listFixtureBreakdowns(index, 1);
}

test('listFixtureBreakdowns separates a double gameweek, in playing order', () => {
  const breakdowns = listBreakdowns(
    [MINUTES_LINE, { fixtureId: 2, kind: 'goals', value: 1, points: 5 }],
    [createFixture({ id: 1, kickoffMs: 2000 }), createFixture({ id: 2, kickoffMs: 1000 })],
  );

  expect(breakdowns).toMatchObject([
    { fixture: { id: 2 }, totalPoints: 5 },
    { fixture: { id: 1 }, totalPoints: 2 },
  ]);
});

test('listFixtureBreakdowns counts published bonus once', () => {
  const bonusLine: PointsLine = { fixtureId: 1, kind: 'bonus', value: 2, points: 2 };

  expect(listBreakdowns([MINUTES_LINE, bonusLine], [TOP_BPS_FIXTURE])).toMatchObject([
    { lines: [MINUTES_LINE], bonus: 2, totalPoints: 4 },
  ]);
});

test('listFixtureBreakdowns projects bonus that is not published', () => {
  expect(listBreakdowns([MINUTES_LINE], [TOP_BPS_FIXTURE])).toMatchObject([
    { bonus: 3, totalPoints: 5 },
  ]);
});

test('listFixtureBreakdowns is empty in a blank gameweek', () => {
  expect(listBreakdowns([], [])).toEqual([]);
});
