import { createMarket, createSquadState, createStep } from '@/dev/testing/plans';

import { listCandidates, listOwnedGameweeks, listSaleOptions } from './candidates';
import { evaluatePlan } from './evaluatePlan';

const game = createMarket({
  2: { clubId: 1 },
  6: { priceTenths: 100, seasonStartPriceTenths: 90 },
  7: { clubId: 1 },
  120: { isSelectable: false },
});

function evaluateStep(pairs, chip = null) {
  return evaluatePlan(game, createSquadState(game), [createStep(10, pairs, chip)])[0];
}

function findCandidate(playerId) {
  return listCandidates(game, evaluateStep([[6, null]]), 'MID').find(({ id }) => id === playerId);
}

describe('listCandidates', () => {
  test('omits a member of the squad', () => {
    expect(findCandidate(7)).toBeUndefined();
  });

  test('omits a player who has left', () => {
    expect(findCandidate(120)).toBeUndefined();
  });

  test('offers a removed player at the sell price', () => {
    expect(findCandidate(6).priceTenths).toBe(95);
  });
});

describe('listSaleOptions', () => {
  test('allows a purchase from a full club only for a player of that club', () => {
    const options = listSaleOptions(game, evaluateStep([]), game.playersById.get(101));

    expect(options.filter(({ isClubFull }) => !isClubFull)).toMatchObject([{ player: { id: 7 } }]);
  });

  test('counts the sale of a removed player once', () => {
    const [option] = listSaleOptions(game, evaluateStep([[6, null]]), game.playersById.get(116));

    expect(option).toMatchObject({ player: { id: 6 }, budgetTenths: 45 });
  });
});

test('listOwnedGameweeks is one gameweek under a free hit', () => {
  expect(listOwnedGameweeks(evaluateStep([], 'freehit'), [10, 11, 12])).toEqual([10]);
});
