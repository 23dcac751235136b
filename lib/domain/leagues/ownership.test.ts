import { createLeagueIndex, createScore } from '@/dev/testing/leagueRecords';
import { createPicks } from '@/dev/testing/records';

import { calculateOwnership, selectOwnership } from './ownership';

const OWN_ENTRY_ID = 1;
const RIVAL_PLAYER_IDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 16, 12, 13, 14, 15];

/** The user captains 10 and owns 11; the rival captains 16, which the user does not own. */
function calculateTwoTeams(index = createLeagueIndex()) {
  const rivalPicks = createPicks({ playerIds: RIVAL_PLAYER_IDS, captainId: 16, viceId: 10 });
  const scores = new Map([
    [OWN_ENTRY_ID, createScore(createPicks(), index)],
    [2, createScore(rivalPicks, index)],
  ]);
  return calculateOwnership(scores, OWN_ENTRY_ID);
}

function findPlayer(playerId: number, index = createLeagueIndex()) {
  return calculateTwoTeams(index).find((row) => row.playerId === playerId);
}

test('a captain counts twice towards effective ownership', () => {
  expect(findPlayer(10)).toMatchObject({ effectiveOwnershipPct: 150, captainCount: 1 });
});

test('a bench player does not count towards effective ownership', () => {
  expect(findPlayer(13)).toMatchObject({ effectiveOwnershipPct: 0, ownerCount: 2 });
});

test('a predicted substitute counts towards effective ownership', () => {
  expect(findPlayer(13, createLeagueIndex([6]))?.effectiveOwnershipPct).toBe(100);
});

test.each([
  [11, 0.5],
  [16, -1],
  [1, 0],
])('one more point for player %i gains %d against the mean team', (playerId, expectedGain) => {
  expect(findPlayer(playerId)?.gainPerPoint).toBe(expectedGain);
});

test.each([
  ['differentials', [10, 11]],
  ['threats', [16]],
] as const)('selectOwnership lists the %s', (filter, expectedIds) => {
  const rows = selectOwnership(calculateTwoTeams(), filter);

  expect(rows.map(({ playerId }) => playerId)).toEqual(expectedIds);
});
