import { createObservation } from '@/dev/testing/feedRecords';
import { createFixture, createGame } from '@/dev/testing/records';
import { buildScoreIndex } from '@/lib/domain/scoring/scoreIndex';

import { buildMatchDetails } from './matchDetails';
import { listMatches } from './matchList';

function createValues(valuesByPlayerId: Record<number, number>) {
  return Object.entries(valuesByPlayerId).map(([id, value]) => ({
    playerId: Number(id),
    value,
    isHome: true,
  }));
}

function buildDetails(fixture: Parameters<typeof createFixture>[0], ownedIds: number[] = []) {
  const { index } = createObservation({}, { fixture });
  return buildMatchDetails(index.fixturesById.get(1)!, createGame(), index, new Set(ownedIds));
}

test('an own goal is listed under the side that it counts for', () => {
  expect(buildDetails({ stats: { ownGoals: createValues({ 2: 1 }) } }).incidents).toMatchObject([
    { kind: 'ownGoals', isHome: false },
  ]);
});

test('the bonus race holds the top four and every owned player', () => {
  const { bonusContenders } = buildDetails(
    { stats: { bps: createValues({ 2: 30, 3: 40, 4: 40, 5: 20, 6: 10, 7: 5 }) } },
    [7],
  );

  expect(bonusContenders.map(({ player, bonus, isOwned }) => [player.id, bonus, isOwned])).toEqual([
    [3, 3, false],
    [4, 3, false],
    [2, 1, false],
    [5, 0, false],
    [7, 0, true],
  ]);
});

describe('defensive contenders', () => {
  // Player 1 is a GK, 2 to 5 are DEF and 6 is a MID.
  const stats = { defensiveActions: createValues({ 1: 15, 2: 8, 3: 7, 4: 1, 6: 12 }) };

  test('of a live match are the outfield players near their threshold, and owned ones', () => {
    const { defensiveContenders } = buildDetails({ stats }, [1, 4]);

    expect(
      defensiveContenders.map(({ player, actionCount, threshold }) => [
        player.id,
        actionCount,
        threshold,
      ]),
    ).toEqual([
      [6, 12, 12],
      [2, 8, 10],
      [4, 1, 10],
    ]);
  });

  test('of an ended match are those who reached the threshold', () => {
    expect(
      buildDetails({ stats, hasEnded: true }).defensiveContenders.map(({ player }) => player.id),
    ).toEqual([6]);
  });
});

test('matches are listed live, upcoming, ended', () => {
  const fixtures = [
    createFixture({ id: 1, hasStarted: true, hasEnded: true }),
    createFixture({ id: 2, kickoffMs: null }),
    createFixture({ id: 3 }),
    createFixture({ id: 4, hasStarted: true }),
  ];
  const index = buildScoreIndex([], { gameweek: 1, generatedAtMs: 0, stats: [] }, fixtures);

  expect(listMatches(index, []).map(({ id }) => id)).toEqual([4, 3, 2, 1]);
});
