import { createGame } from '@/dev/testing/records';

import { adviseLineup } from './lineupAdvice';

const game = createGame();
const lineup = {
  playerIds: Array.from({ length: 15 }, (_, index) => index + 1),
  captainId: 10,
  viceId: 11,
};
const BASE_POINTS: Record<number, number> = { 10: 6, 11: 5, 12: 1, 13: 1, 14: 1, 15: 1 };
const createGetPoints = (overrides: Record<number, number>) => (playerId: number) =>
  overrides[playerId] ?? BASE_POINTS[playerId] ?? 3;

test('adviseLineup starts a better substitute and reports the gain', () => {
  const advice = adviseLineup(game, lineup, null, createGetPoints({ 6: 0, 13: 4 }));

  expect(advice).toMatchObject({
    promotedIds: [13],
    benchedIds: [6],
    currentPoints: 41,
    bestPoints: 45,
  });
});

test('adviseLineup counts the bench under bench boost', () => {
  const advice = adviseLineup(game, lineup, 'bboost', createGetPoints({ 6: 0, 13: 4 }));

  expect(advice).toMatchObject({ currentPoints: 48, bestPoints: 48 });
});

test('adviseLineup counts a triple captain three times', () => {
  expect(adviseLineup(game, lineup, '3xc', createGetPoints({})).bestPoints).toBe(50);
});

test('adviseLineup ignores the order of the starters', () => {
  expect(adviseLineup(game, lineup, null, createGetPoints({ 9: 4 })).hasChanges).toBe(false);
});
