import { createMarket, createSquadState, createStep } from '@/dev/testing/plans';
import { createFixture } from '@/dev/testing/records';
import { buildClubSchedule } from '@/lib/domain/fixtures/clubSchedule';

import { evaluatePlan } from './evaluatePlan';
import { calculatePlanPoints, calculateStepPoints, countBlanksAndDoubles } from './planOutlook';

const game = createMarket();
const GAMEWEEK_IDS = [10, 11];

/** Player 116 is expected to score 7 in each gameweek, and every other player 2. */
const projections = {
  gameweekIds: GAMEWEEK_IDS,
  byPlayerId: new Map(
    game.players.map(({ id }) => [
      id,
      {
        gameweeks: GAMEWEEK_IDS.map((gameweek) => ({
          gameweek,
          expectedPoints: id === 116 ? 7 : 2,
        })),
      },
    ]),
  ),
};

function evaluateSteps(steps, stateOverrides = {}) {
  return evaluatePlan(game, createSquadState(game, stateOverrides), steps);
}

describe('calculateStepPoints', () => {
  test.each([
    [null, 34],
    ['3xc', 41],
    ['bboost', 42],
  ])('scores the best lineup and captain with the chip %s', (chip, expectedPoints) => {
    const [step] = evaluateSteps([createStep(10, [[6, 116]], chip)]);

    expect(calculateStepPoints(game, projections, step)).toBe(expectedPoints);
  });

  test('deducts the transfer cost', () => {
    const [step] = evaluateSteps([createStep(10, [[6, 116]])], { freeTransferCount: 0 });

    expect(calculateStepPoints(game, projections, step)).toBe(30);
  });

  test.each([
    [null, 20],
    ['wildcard', 24],
  ])('with 1 extra transfer already made and the chip %s, is %i', (chip, expectedPoints) => {
    const state = { freeTransferCount: 1, madeTransferCount: 2 };
    const [step] = evaluateSteps([createStep(10, [], chip)], state);

    expect(calculateStepPoints(game, projections, step)).toBe(expectedPoints);
  });

  test('is null for a gameweek without projections', () => {
    expect(calculateStepPoints(game, projections, evaluateSteps([])[2])).toBeNull();
  });
});

test('calculatePlanPoints counts a free hit purchase for one gameweek', () => {
  const evaluations = evaluateSteps([createStep(10, [[6, 116]], 'freehit')]);

  expect(calculatePlanPoints(game, projections, evaluations)).toBe(34 + 24);
});

test('countBlanksAndDoubles counts the squad after the moves', () => {
  const schedule = buildClubSchedule([
    createFixture({ id: 1, gameweek: 10, homeClubId: 16, awayClubId: 1 }),
    createFixture({ id: 2, gameweek: 10, homeClubId: 2, awayClubId: 16 }),
  ]);
  const [step] = evaluateSteps([createStep(10, [[6, 116]])]);

  expect(countBlanksAndDoubles(game, schedule, step)).toEqual({ blankCount: 12, doubleCount: 1 });
});
