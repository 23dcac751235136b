import { createScores } from '@/dev/testing/leagueRecords';
import type { HeadToHeadMatch, HeadToHeadRow } from '@/types/league';
import type { LiveMatch } from '@/types/leagueTable';

import { buildHeadToHeadTable, findMatch, scoreMatch } from './headToHead';

const AVERAGE_POINTS = 40;

function createMatch(
  secondId: number | null,
  overrides: Partial<HeadToHeadMatch> = {},
): HeadToHeadMatch {
  const side = { teamName: 'Team', managerName: 'Manager', points: 10 };
  return {
    gameweek: 2,
    isBye: false,
    isKnockout: false,
    hasResult: false,
    sides: [
      { ...side, entryId: 1 },
      { ...side, entryId: secondId },
    ],
    ...overrides,
  };
}

/** A row after one drawn match, ranked by its `entryId`. */
function createRow(entryId: number): HeadToHeadRow {
  return {
    entryId,
    teamName: 'Team',
    managerName: 'Manager',
    rank: entryId,
    lastRank: null,
    sortOrder: entryId,
    leaguePoints: 1,
    winCount: 0,
    drawCount: 1,
    lossCount: 0,
    pointsFor: 50,
  };
}

function listPoints({ sides }: LiveMatch) {
  return sides.map(({ points }) => points);
}

describe('scoreMatch', () => {
  test('deducts transfer costs', () => {
    const match = scoreMatch(createMatch(2), createScores({ 1: 50, 2: 30 }, 4), AVERAGE_POINTS);

    expect(listPoints(match)).toEqual([46, 26]);
  });

  test('gives the average opponent the game average', () => {
    const match = scoreMatch(createMatch(null), createScores({ 1: 50 }), AVERAGE_POINTS);

    expect(listPoints(match)).toEqual([50, AVERAGE_POINTS]);
  });

  test('uses the official points once there is a result', () => {
    const match = scoreMatch(
      createMatch(null, { hasResult: true }),
      createScores({ 1: 50 }),
      AVERAGE_POINTS,
    );

    expect(listPoints(match)).toEqual([10, 10]);
  });
});

test('findMatch makes the entry the first side', () => {
  const match = scoreMatch(createMatch(2), createScores({ 1: 50, 2: 30 }), AVERAGE_POINTS);

  expect(findMatch([match], 2)?.sides.map(({ entryId }) => entryId)).toEqual([2, 1]);
});

describe('buildHeadToHeadTable', () => {
  function buildTable(
    points: Record<number, number>,
    previousRoundCount = 1,
    match = createMatch(2),
  ) {
    const matches = [scoreMatch(match, createScores(points), AVERAGE_POINTS)];
    return buildHeadToHeadTable([createRow(1), createRow(2)], matches, previousRoundCount).map(
      ({ standing, leaguePoints }) => [standing.entryId, leaguePoints],
    );
  }
  const unchangedTable = [
    [1, 1],
    [2, 1],
  ];

  test('adds 3 points for a win', () => {
    expect(buildTable({ 1: 30, 2: 50 })).toEqual([
      [2, 4],
      [1, 1],
    ]);
  });

  test('adds 1 point each for a draw', () => {
    expect(buildTable({ 1: 30, 2: 30 })).toEqual([
      [1, 2],
      [2, 2],
    ]);
  });

  test('does not add a gameweek that the table already counts', () => {
    expect(buildTable({ 1: 30, 2: 50 }, 0)).toEqual(unchangedTable);
  });

  test('does not add to a table that lacks the previous gameweek', () => {
    expect(buildTable({ 1: 30, 2: 50 }, 2)).toEqual(unchangedTable);
  });

  test('does not add a match with one side unscored', () => {
    expect(buildTable({ 2: 50 })).toEqual(unchangedTable);
  });

  test('does not add a knockout match', () => {
    expect(buildTable({ 1: 30, 2: 50 }, 1, createMatch(2, { isKnockout: true }))).toEqual(
      unchangedTable,
    );
  });

  test('breaks a tie on league points by points scored', () => {
    const match = scoreMatch(createMatch(2), createScores({ 1: 30, 2: 30 }), AVERAGE_POINTS);

    const rows = buildHeadToHeadTable(
      [createRow(1), { ...createRow(2), pointsFor: 51 }],
      [match],
      1,
    );

    expect(rows[0]?.standing.entryId).toBe(2);
  });
});
