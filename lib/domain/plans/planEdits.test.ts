import { createMarket, createSquadState, createStep, listMovePairs } from '@/dev/testing/plans';

import { evaluatePlan } from './evaluatePlan';
import { createMove, setMove, setStep } from './planEdits';

const game = createMarket({ 6: { priceTenths: 100, seasonStartPriceTenths: 90 } });
const state = createSquadState(game, { bankTenths: 5 });

function applyMove(pairs, outId, inId) {
  return setMove(state, createStep(10, pairs), createMove(game, outId, inId));
}

describe('setMove', () => {
  test('fills a vacancy', () => {
    expect(listMovePairs(applyMove([[6, null]], 6, 116))).toEqual([[6, 116]]);
  });

  test('makes no move and keeps the bank when a removed player is restored', () => {
    const [step] = evaluatePlan(game, state, [applyMove([[6, null]], 6, 6)]);

    expect(step).toMatchObject({ moves: [], budgetTenths: 5 });
  });

  test('changes the purchase when a new player is sold in the same gameweek', () => {
    expect(listMovePairs(applyMove([[6, 116]], 116, 117))).toEqual([[6, 117]]);
  });

  test('merges two moves when a sold player is bought back for another', () => {
    expect(listMovePairs(applyMove([[6, 116]], 7, 6))).toEqual([[7, 116]]);
  });

  test('leaves an invalid purchase of the same player alone', () => {
    expect(listMovePairs(applyMove([[7, 6]], 6, null))).toEqual([
      [7, 6],
      [6, null],
    ]);
  });

  test('leaves an invalid sale of the same player alone', () => {
    expect(listMovePairs(applyMove([[116, 117]], 6, 116))).toEqual([
      [116, 117],
      [6, 116],
    ]);
  });
});

describe('setStep', () => {
  test('keeps the steps in gameweek order', () => {
    const steps = setStep([createStep(12, [[6, 116]])], createStep(10, [], 'wildcard'));

    expect(steps.map(({ gameweek }) => gameweek)).toEqual([10, 12]);
  });

  test('omits a step that has become empty', () => {
    expect(setStep([createStep(10, [[6, 116]])], createStep(10, []))).toEqual([]);
  });
});
