import fc from 'fast-check';

import { createFixture } from '@/dev/testing/records';

import { calculateBonus, projectBonus } from './bonus';

function createBpsRows(values) {
  return values.map((value, playerId) => ({ playerId, value, isHome: true }));
}

function listBonus(values) {
  const bonusByPlayerId = calculateBonus(createBpsRows(values));
  return values.map((_, playerId) => bonusByPlayerId.get(playerId) ?? 0);
}

const bpsValues = fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 3, maxLength: 30 });

test.each([
  [
    [40, 30, 20, 10],
    [3, 2, 1, 0],
  ],
  [
    [40, 40, 30, 20],
    [3, 3, 1, 0],
  ],
  [
    [40, 30, 30, 20],
    [3, 2, 2, 0],
  ],
  [
    [40, 30, 20, 20],
    [3, 2, 1, 1],
  ],
  [
    [40, 40, 40, 30],
    [3, 3, 3, 0],
  ],
])('calculateBonus maps BPS %j to %j', (values, expectedBonus) => {
  expect(listBonus(values)).toEqual(expectedBonus);
});

test('calculateBonus gives each player the bonus of the first sorted index of their BPS', () => {
  fc.assert(
    fc.property(bpsValues, (values) => {
      const sortedValues = [...values].sort((first, second) => second - first);
      expect(listBonus(values)).toEqual(
        values.map((value) => [3, 2, 1][sortedValues.indexOf(value)] ?? 0),
      );
    }),
    { seed: 1 },
  );
});

test('calculateBonus awards at least 6 points in total, whatever the ties', () => {
  fc.assert(
    fc.property(bpsValues, (values) => {
      expect(listBonus(values).reduce((sum, bonus) => sum + bonus)).toBeGreaterThanOrEqual(6);
    }),
    { seed: 1 },
  );
});

test.each([
  [19, 0],
  [20, 1],
])('projectBonus at minute %i covers %i players', (minutes, expectedCount) => {
  const fixture = createFixture({ hasStarted: true, minutes, stats: { bps: createBpsRows([9]) } });

  expect(projectBonus(fixture).size).toBe(expectedCount);
});
