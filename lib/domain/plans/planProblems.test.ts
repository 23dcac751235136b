import { createMarket, createSquadState, createStep } from '@/dev/testing/plans';

import { evaluatePlan } from './evaluatePlan';
import { createMove } from './planEdits';
import { findMoveProblem, findStepProblem } from './planProblems';

const FOUR_FROM_ONE_CLUB = { 2: { clubId: 1 }, 3: { clubId: 1 }, 6: { clubId: 1 } };

function evaluateStep(game, step, stateOverrides = {}) {
  return evaluatePlan(game, createSquadState(game, stateOverrides), [step])[0];
}

describe('findStepProblem', () => {
  test('reports the shortfall of a bank of 5, a sale of 60 and a purchase of 70', () => {
    const game = createMarket({ 6: { priceTenths: 60 }, 116: { priceTenths: 70 } });
    const step = evaluateStep(game, createStep(10, [[6, 116]]), { bankTenths: 5 });

    expect(findStepProblem(step)).toEqual({ kind: 'short', shortfallTenths: 5 });
  });

  test('accepts a budget of exactly 0', () => {
    expect(findStepProblem(evaluateStep(createMarket(), createStep(10, [[6, 116]])))).toBeNull();
  });

  test('accepts four from one club until the next transfer', () => {
    const step = evaluateStep(createMarket(FOUR_FROM_ONE_CLUB), createStep(10, []));

    expect(findStepProblem(step)).toBeNull();
  });

  test('refuses a transfer that leaves four from one club', () => {
    const step = evaluateStep(createMarket(FOUR_FROM_ONE_CLUB), createStep(10, [[7, 116]]));

    expect(findStepProblem(step)).toEqual({ kind: 'clubLimit', clubId: 1, playerCount: 4 });
  });

  test('accepts a transfer that restores the club limit', () => {
    const step = evaluateStep(createMarket(FOUR_FROM_ONE_CLUB), createStep(10, [[6, 116]]));

    expect(findStepProblem(step)).toBeNull();
  });

  test('reports a vacancy', () => {
    const step = evaluateStep(createMarket(), createStep(10, [[6, null]]));

    expect(findStepProblem(step)).toEqual({ kind: 'vacancies', vacancyCount: 1 });
  });

  test('refuses the 21st transfer of a gameweek', () => {
    const step = evaluateStep(createMarket(), createStep(10, [[6, 116]]), {
      madeTransferCount: 20,
    });

    expect(findStepProblem(step)).toEqual({ kind: 'transferCap' });
  });
});

describe('findMoveProblem', () => {
  const plannedStep = { gameweek: 10, chip: null, moves: [createMove(createMarket(), 6, 116)] };

  function findProblem(changesById, stateOverrides = {}) {
    const game = createMarket(changesById);
    const step = evaluateStep(game, plannedStep, stateOverrides);
    return findMoveProblem(game, step, step.moves[0]);
  }

  test('names a rise that has made the move unaffordable', () => {
    expect(findProblem({ 116: { priceTenths: 52 } })).toEqual({
      kind: 'priceChange',
      playerId: 116,
      changeTenths: 2,
    });
  });

  test('names a fall that has made the move unaffordable', () => {
    expect(findProblem({ 6: { priceTenths: 49 } })).toEqual({
      kind: 'priceChange',
      playerId: 6,
      changeTenths: -1,
    });
  });

  test('ignores a rise that the bank covers', () => {
    expect(findProblem({ 116: { priceTenths: 52 } }, { bankTenths: 2 })).toBeNull();
  });

  test('reports a purchase whose new club is full', () => {
    const changesById = { 2: { clubId: 1 }, 3: { clubId: 1 }, 116: { clubId: 1 } };

    expect(findProblem(changesById)).toEqual({ kind: 'clubLimit' });
  });
});
