import { createLeagueIndex, createScore } from '@/dev/testing/leagueRecords';
import { createPicks } from '@/dev/testing/records';
import { sumPoints } from '@/lib/domain/sums';

import { compareTeams, listPicksToPlay, type ComparedPick } from './teamComparison';

const defaultScore = createScore(createPicks());

function listIds(picks: ComparedPick[]) {
  return picks.map(({ playerId }) => playerId);
}

test('identical teams share their 11 starters', () => {
  expect(compareTeams(defaultScore, defaultScore).shared).toHaveLength(11);
});

test('a player that one team owns is a difference', () => {
  const playerIds = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 16, 12, 13, 14, 15];

  const comparison = compareTeams(
    defaultScore,
    createScore(createPicks({ playerIds, viceId: 16 })),
  );

  expect([listIds(comparison.firstOnly), listIds(comparison.secondOnly)]).toEqual([[11], [16]]);
});

test('a player that both own with different multipliers is a difference', () => {
  const comparison = compareTeams(defaultScore, createScore(createPicks({ activeChip: '3xc' })));

  expect(comparison).toMatchObject({
    firstOnly: [{ playerId: 10, points: 4 }],
    secondOnly: [{ playerId: 10, points: 6 }],
  });
});

test('a boosted bench is a difference', () => {
  const comparison = compareTeams(defaultScore, createScore(createPicks({ activeChip: 'bboost' })));

  expect(listIds(comparison.secondOnly)).toEqual([12, 13, 14, 15]);
});

test('the differences sum to the gap between the projected totals', () => {
  const index = createLeagueIndex([6, 10]);
  const first = createScore(createPicks(), index);
  const second = createScore(createPicks({ activeChip: 'bboost', captainId: 2 }), index);

  const { firstOnly, secondOnly } = compareTeams(first, second);

  expect(sumPoints(firstOnly) - sumPoints(secondOnly)).toBe(
    first.projectedPoints - second.projectedPoints,
  );
});

test('listPicksToPlay omits a bench player whose match has not started', () => {
  const score = createScore(createPicks(), createLeagueIndex([], [3, 14]));

  expect(listIds(listPicksToPlay(score))).toEqual([3]);
});
