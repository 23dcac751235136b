import { createMarket, createSquadState, createStep } from '@/dev/testing/plans';

import { findPriceRisk } from './priceRisk';

const RISING = { projectedPriceProgressPcts: [120] };
const FALLING = { projectedPriceProgressPcts: [-120] };

function findRisk(changesById, { bankTenths = 0, updateDelayMs = -1 } = {}) {
  const market = createMarket(changesById);
  const deadlineMs = market.gameweeks[9].deadlineMs;
  const game = { ...market, priceChangeTimesMs: [deadlineMs + updateDelayMs] };
  const state = createSquadState(game, { bankTenths });
  return findPriceRisk(game, state, [createStep(10, [[6, 116]])], deadlineMs - 2);
}

describe('findPriceRisk', () => {
  test('adds a rise of the purchase and a fall of the sale', () => {
    expect(findRisk({ 116: RISING, 6: FALLING })).toEqual({ gameweek: 10, shortfallTenths: 2 });
  });

  test('is null when the bank covers the change', () => {
    expect(findRisk({ 116: RISING }, { bankTenths: 1 })).toBeNull();
  });

  test('is null when a fall does not change the sell price', () => {
    expect(findRisk({ 6: { ...FALLING, priceTenths: 51, seasonStartPriceTenths: 50 } })).toBeNull();
  });

  test('is null when the plan is short already', () => {
    expect(findRisk({ 116: { ...RISING, priceTenths: 51 } })).toBeNull();
  });

  test('is null when the deadline precedes the update', () => {
    expect(findRisk({ 116: RISING }, { updateDelayMs: 1 })).toBeNull();
  });
});
