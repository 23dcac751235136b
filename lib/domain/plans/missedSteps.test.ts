import { createMarket, createSquadState, createStep } from '@/dev/testing/plans';

import { canCarryForward, carryForward, discardMissedSteps } from './missedSteps';

/** Gameweek 10 is open. */
const state = createSquadState(createMarket());

describe('carryForward', () => {
  test('adds the missed moves and chip to the open gameweek', () => {
    const steps = [createStep(9, [[6, 116]], 'wildcard'), createStep(10, [[7, 117]])];
    const expectedPairs = [
      [6, 116],
      [7, 117],
    ];

    expect(carryForward(state, steps)).toEqual([createStep(10, expectedPairs, 'wildcard')]);
  });

  test('leaves later gameweeks as they are', () => {
    const laterStep = createStep(12, [[116, 117]]);

    expect(carryForward(state, [createStep(9, [[6, 116]]), laterStep])[1]).toEqual(laterStep);
  });

  test('merges a missed purchase with its planned sale', () => {
    const steps = [createStep(9, [[6, 116]]), createStep(10, [[116, 117]])];

    expect(carryForward(state, steps)).toEqual([createStep(10, [[6, 117]])]);
  });

  test('keeps a second sale of one player as missed', () => {
    const steps = [createStep(9, [[6, 116]]), createStep(10, [[6, 117]])];

    expect(carryForward(state, steps)).toEqual(steps);
  });
});

test('canCarryForward is false when the open gameweek already has another chip', () => {
  const steps = [createStep(9, [], 'wildcard'), createStep(10, [], 'bboost')];

  expect(canCarryForward(state, steps)).toBe(false);
});

test('discardMissedSteps keeps the open gameweek', () => {
  const openStep = createStep(10, [[7, 117]]);

  expect(discardMissedSteps([createStep(9, [[6, 116]]), openStep], 10)).toEqual([openStep]);
});
