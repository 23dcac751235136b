import fc from 'fast-check';

import { isValidFormation } from '@/dev/testing/formationRules';
import { createSquadPlayers } from '@/dev/testing/records';

import { selectBestLineup } from './bestLineup';

const PLAYERS = createSquadPlayers('GK GK DEF DEF DEF DEF DEF MID MID MID MID MID FWD FWD FWD');
const squadArbitrary = fc
  .array(fc.integer({ min: 0, max: 12 }), { minLength: 15, maxLength: 15 })
  .map(createSquad);

function createSquad(points) {
  return PLAYERS.map(({ id, position }, index) => ({
    playerId: id,
    position,
    expectedPoints: points[index],
  }));
}

function listSubsets(rows, size) {
  if (size === 0) return [[]];
  return rows.flatMap((row, index) =>
    listSubsets(rows.slice(index + 1), size - 1).map((subset) => [row, ...subset]),
  );
}

function sumWithCaptain(starters) {
  const points = starters.map(({ expectedPoints }) => expectedPoints);
  return points.reduce((sum, value) => sum + value, Math.max(...points));
}

function isValidLineup(starters) {
  return isValidFormation(starters.map(({ position }) => position));
}

test('selectBestLineup equals an exhaustive search', () => {
  fc.assert(
    fc.property(squadArbitrary, (squad) => {
      const expectedPoints = Math.max(
        ...listSubsets(squad, 4)
          .map((bench) => squad.filter((player) => !bench.includes(player)))
          .filter(isValidLineup)
          .map(sumWithCaptain),
      );
      expect(selectBestLineup(squad).totalPoints).toBe(expectedPoints);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('selectBestLineup returns a valid formation that is worth its total', () => {
  fc.assert(
    fc.property(squadArbitrary, (squad) => {
      const { starterIds, totalPoints } = selectBestLineup(squad);
      const starters = squad.filter(({ playerId }) => starterIds.includes(playerId));
      expect(isValidLineup(starters)).toBe(true);
      expect(sumWithCaptain(starters)).toBe(totalPoints);
    }),
    { seed: 1 },
  );
});

describe('a squad with weak defenders', () => {
  const lineup = selectBestLineup(createSquad([0, 4, 1, 2, 2, 2, 0.5, 9, 5, 5, 5, 3, 8, 6, 6]));

  test('starts three defenders, in position order', () => {
    expect(lineup.starterIds).toEqual([2, 4, 5, 6, 8, 9, 10, 11, 13, 14, 15]);
  });

  test('has the goalkeeper first on the bench, then descending expected points', () => {
    expect(lineup.benchIds).toEqual([1, 12, 3, 7]);
  });

  test('has the two best starters as captain and vice-captain', () => {
    expect(lineup).toMatchObject({ captainId: 8, viceId: 13 });
  });
});

test('selectBestLineup rejects a squad without a goalkeeper', () => {
  const squad = createSquad(Array(15).fill(2)).slice(2);

  expect(() => selectBestLineup(squad)).toThrow('expected 11 eligible starters, received 10');
});
