import { createLeagueIndex } from '@/dev/testing/leagueRecords';
import { createPicks } from '@/dev/testing/records';
import type { PicksState } from '@/types/leagueTable';

import { scoreLeague } from './leagueScores';

const picks = new Map<number, PicksState>([
  [1, createPicks({ entryId: 1 })],
  [2, 'failed'],
  [3, 'missing'],
  [4, 'loading'],
]);

test('scoreLeague scores only the picks that have loaded', () => {
  expect([...scoreLeague(picks, createLeagueIndex()).keys()]).toEqual([1]);
});

test('scoreLeague does not score a team again when other picks arrive', () => {
  const index = createLeagueIndex();
  const firstScore = scoreLeague(picks, index).get(1);

  const scores = scoreLeague(new Map(picks).set(4, createPicks({ entryId: 4 })), index);

  expect(scores.get(1)).toBe(firstScore);
});

test('scoreLeague scores a team again for a new index', () => {
  scoreLeague(picks, createLeagueIndex());

  expect(scoreLeague(picks, createLeagueIndex([], [1])).get(1)?.projectedPoints).toBe(22);
});
