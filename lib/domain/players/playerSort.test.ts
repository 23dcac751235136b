import { createPlayer } from '@/dev/testing/records';

import { sortPlayers } from './playerSort';

const PLAYERS = [9.5, 10.2, -0.5].map((form, index) => createPlayer({ id: index + 1, form }));

test.each([
  ['descending', [2, 1, 3]],
  ['ascending', [3, 1, 2]],
] as const)('sortPlayers orders numerically, %s', (direction, expectedIds) => {
  expect(sortPlayers(PLAYERS, ({ form }) => form, direction).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});

test('sortPlayers breaks a tie by total points', () => {
  const players = [
    createPlayer({ id: 1, totalPoints: 10 }),
    createPlayer({ id: 2, totalPoints: 20 }),
  ];

  expect(sortPlayers(players, () => 0, 'ascending').map(({ id }) => id)).toEqual([2, 1]);
});
