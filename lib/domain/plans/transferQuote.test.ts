import { createMarket, createSquadState, createStep } from '@/dev/testing/plans';

import { evaluatePlan } from './evaluatePlan';
import { createTransferQuote } from './transferQuote';

const game = createMarket({ 116: { priceTenths: 45 } });

function createQuote(step, stateOverrides = {}) {
  return createTransferQuote(evaluatePlan(game, createSquadState(game, stateOverrides), [step])[0]);
}

describe('createTransferQuote', () => {
  test('carries the wildcard together with the moves', () => {
    expect(createQuote(createStep(10, [[6, 116]], 'wildcard'), { freeTransferCount: 0 })).toEqual({
      gameweek: 10,
      moves: [{ outId: 6, inId: 116, sellPriceTenths: 50, purchasePriceTenths: 45 }],
      chip: 'wildcard',
      bankTenths: 5,
      pointsCost: 0,
    });
  });

  test('does not activate a wildcard a second time', () => {
    expect(createQuote(createStep(10, [[6, 116]]), { activeChip: 'wildcard' }).chip).toBeNull();
  });

  test('is null for a bench boost alone', () => {
    expect(createQuote(createStep(10, [], 'bboost'))).toBeNull();
  });
});
