import fc from 'fast-check';

import { createScores, createStanding } from '@/dev/testing/leagueRecords';
import type { LiveRow } from '@/types/leagueTable';

import { buildLiveTable, calculateGapToBestRival, getRankChange } from './liveTable';

function listRanks(rows: LiveRow[]) {
  return rows.map(({ standing, liveRank }) => [standing.entryId, liveRank]);
}

describe('buildLiveTable', () => {
  test('does not deduct a transfer cost twice', () => {
    const standing = createStanding(1, { totalPoints: 532, gameweekPoints: 40 });

    const [row] = buildLiveTable([standing], createScores({ 1: 50 }, 8));

    expect(row?.liveTotal).toBe(542);
  });

  test('keeps the official total of a row without a score', () => {
    const standings = [
      createStanding(1),
      createStanding(2, { totalPoints: 90, gameweekPoints: 30 }),
    ];

    const rows = buildLiveTable(standings, createScores({ 1: 10 }));

    expect(rows[1]).toMatchObject({ score: null, liveTotal: 90 });
  });

  test('ranks by live total', () => {
    const rows = buildLiveTable(
      [createStanding(1), createStanding(2)],
      createScores({ 1: 5, 2: 6 }),
    );

    expect(listRanks(rows)).toEqual([
      [2, 1],
      [1, 2],
    ]);
  });

  test('breaks a tie by the official order', () => {
    const rows = buildLiveTable(
      [createStanding(1), createStanding(2)],
      createScores({ 1: 5, 2: 5 }),
    );

    expect(listRanks(rows)).toEqual([
      [1, 1],
      [2, 2],
    ]);
  });

  test('keeps a shared official rank while the totals are equal', () => {
    const standings = [createStanding(1), createStanding(2, { rank: 1 }), createStanding(3)];

    const rows = buildLiveTable(standings, createScores({ 1: 5, 2: 5, 3: 4 }));

    expect(listRanks(rows)).toEqual([
      [1, 1],
      [2, 1],
      [3, 3],
    ]);
  });

  test('separates a shared official rank once the totals differ', () => {
    const standings = [createStanding(1), createStanding(2, { rank: 1 })];

    const rows = buildLiveTable(standings, createScores({ 1: 5, 2: 6 }));

    expect(listRanks(rows)).toEqual([
      [2, 1],
      [1, 2],
    ]);
  });

  test('continues from the rank of the first row', () => {
    const rows = buildLiveTable([createStanding(51), createStanding(52)], createScores({ 52: 1 }));

    expect(listRanks(rows)).toEqual([
      [52, 51],
      [51, 52],
    ]);
  });

  test('lists every row once, by descending live total', () => {
    const pointsArbitrary = fc.option(fc.integer({ min: -10, max: 150 }));
    fc.assert(
      fc.property(fc.array(pointsArbitrary, { maxLength: 30 }), (points) => {
        const standings = points.map((_, index) =>
          createStanding(index + 1, { totalPoints: 500 - index }),
        );
        const scored = points.flatMap((value, index) =>
          value === null ? [] : [[index + 1, value]],
        );

        const rows = buildLiveTable(standings, createScores(Object.fromEntries(scored)));

        const totals = rows.map(({ liveTotal }) => liveTotal);
        expect(totals).toEqual([...totals].sort((first, second) => second - first));
        expect(new Set(rows.map(({ standing }) => standing))).toEqual(new Set(standings));
      }),
      { seed: 1 },
    );
  });
});

describe('calculateGapToBestRival', () => {
  const rows = buildLiveTable(
    [1, 2, 3].map((id) => createStanding(id)),
    createScores({ 1: 9, 2: 6, 3: 1 }),
  );

  test('is the lead over the second row for the leader', () => {
    expect(calculateGapToBestRival(rows, rows[0]!)).toBe(3);
  });

  test('is the deficit to the leader for any other row', () => {
    expect(calculateGapToBestRival(rows, rows[2]!)).toBe(-8);
  });

  test('is null in a league of one', () => {
    expect(calculateGapToBestRival(rows.slice(0, 1), rows[0]!)).toBeNull();
  });
});

test('getRankChange is 0 for a team without an earlier rank', () => {
  expect(getRankChange(null, 7)).toBe(0);
});
