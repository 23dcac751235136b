import { createMarket, createSquadState, createStep } from '@/dev/testing/plans';
import { hasPlayer } from '@/lib/domain/squad/squadState';

import { evaluatePlan } from './evaluatePlan';

const THREE_MOVES = [
  [6, 116],
  [7, 117],
  [8, 118],
];

function evaluateSteps(steps, stateOverrides = {}, game = createMarket()) {
  return evaluatePlan(game, createSquadState(game, stateOverrides), steps);
}

describe('gameweeks', () => {
  test('a plan covers the next 5 gameweeks', () => {
    expect(evaluateSteps([]).map(({ gameweek }) => gameweek)).toEqual([10, 11, 12, 13, 14]);
  });

  test('a plan ends with the season', () => {
    const evaluations = evaluateSteps([], {}, createMarket({}, 36));

    expect(evaluations.map(({ gameweek }) => gameweek)).toEqual([37, 38]);
  });
});

describe('points cost', () => {
  test('3 moves with 1 free transfer cost 8', () => {
    expect(evaluateSteps([createStep(10, THREE_MOVES)])[0].transferPointsCost).toBe(8);
  });

  test('3 moves for gameweek 2 have 1 free transfer and cost 8', () => {
    const game = createMarket({}, 0);
    const state = createSquadState(createMarket({}, 1), { gameweek: 1, freeTransferCount: null });

    expect(evaluatePlan(game, state, [createStep(2, THREE_MOVES)])[1]).toMatchObject({
      freeTransferCount: 1,
      transferPointsCost: 8,
    });
  });

  test('moves before the first deadline are free', () => {
    const [step] = evaluateSteps([createStep(10, THREE_MOVES)], { freeTransferCount: null });

    expect(step.transferPointsCost).toBe(0);
  });

  test('transfers that have been made use up free transfers', () => {
    const [step] = evaluateSteps([createStep(10, THREE_MOVES)], {
      freeTransferCount: 2,
      madeTransferCount: 1,
    });

    expect(step.transferPointsCost).toBe(8);
  });

  test('free transfers roll over', () => {
    const evaluations = evaluateSteps([createStep(12, [[6, 116]])]);

    expect(evaluations.map(({ freeTransferCount }) => freeTransferCount)).toEqual([1, 2, 3, 3, 4]);
  });

  test('a wildcard with 12 moves costs 0 and keeps 2 free transfers', () => {
    const outIds = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
    const squadGame = createMarket();
    const game = createMarket(
      Object.fromEntries(
        outIds.map((id) => [100 + id, { position: squadGame.playersById.get(id).position }]),
      ),
    );
    const pairs = outIds.map((id) => [id, 100 + id]);
    const steps = [createStep(10, pairs, 'wildcard')];

    const [step, nextStep] = evaluateSteps(steps, { freeTransferCount: 2 }, game);

    expect(step).toMatchObject({ transferCount: 12, transferPointsCost: 0 });
    expect(nextStep.freeTransferCount).toBe(2);
  });
});

describe('budget', () => {
  const game = createMarket({
    6: { priceTenths: 78, seasonStartPriceTenths: 75 },
    116: { priceTenths: 70 },
  });

  test('a sale brings the sell price', () => {
    expect(evaluateSteps([createStep(10, [[6, 116]])], {}, game)[0].budgetTenths).toBe(6);
  });

  test('the bank carries into later gameweeks', () => {
    expect(evaluateSteps([createStep(10, [[6, 116]])], {}, game)[4].budgetTenths).toBe(6);
  });

  test('removed players fund the budget before they are replaced', () => {
    const step = createStep(10, [
      [6, null],
      [7, null],
    ]);

    expect(evaluateSteps([step], {}, game)[0].budgetTenths).toBe(126);
  });

  test('a vacancy does not fund a later gameweek', () => {
    expect(evaluateSteps([createStep(10, [[6, null]])], {}, game)[1].budgetTenths).toBe(0);
  });

  test('a player bought in the plan sells for the price paid', () => {
    const steps = [createStep(10, [[6, 116]]), createStep(11, [[116, 117]])];

    expect(evaluateSteps(steps, {}, game)[1].moves[0].sellPriceTenths).toBe(70);
  });
});

describe('chips', () => {
  test('a free hit reverts the squad, bank and purchase prices', () => {
    const game = createMarket({ 6: { priceTenths: 78, seasonStartPriceTenths: 75 } });
    const state = createSquadState(game, { bankTenths: 3 });

    const [, nextStep] = evaluatePlan(game, state, [createStep(10, [[6, 116]], 'freehit')]);

    expect(nextStep.squad).toEqual({ members: state.members, bankTenths: 3 });
  });

  test('an active free hit also reverts the transfers that have been made', () => {
    const game = createMarket();
    const state = createSquadState(game);
    const members = state.members.map((member) =>
      member.playerId === 6 ? { ...member, playerId: 116 } : member,
    );

    const [, nextStep] = evaluatePlan(game, { ...state, members, activeChip: 'freehit' }, []);

    expect(hasPlayer(nextStep.squad, 6)).toBe(true);
  });

  test('a chip that is planned twice in a window has no effect the second time', () => {
    const steps = [createStep(10, [], 'wildcard'), createStep(11, THREE_MOVES, 'wildcard')];

    expect(evaluateSteps(steps)[1]).toMatchObject({ chipError: 'used', transferPointsCost: 8 });
  });

  test('a chip can be planned again in the second window', () => {
    const steps = [createStep(19, [], 'wildcard'), createStep(20, [], 'wildcard')];

    expect(evaluateSteps(steps, {}, createMarket({}, 18))[1].chip).toBe('wildcard');
  });

  test('an active chip blocks a planned one', () => {
    const [step] = evaluateSteps([createStep(10, [], 'wildcard')], { activeChip: 'bboost' });

    expect(step).toMatchObject({ chipError: 'otherChipActive', chip: 'bboost' });
  });
});

describe('invalid moves', () => {
  test.each([
    ['notInSquad', [createStep(10, [[6, 116]]), createStep(11, [[6, 117]])]],
    ['alreadyInSquad', [createStep(10, [[6, 116]]), createStep(11, [[7, 116]])]],
    ['unavailable', [createStep(11, [[6, 120]])]],
    ['unavailable', [createStep(11, [[6, 999]])]],
    ['positionMismatch', [createStep(11, [[1, 116]])]],
  ])('a move with the error %s stays in the plan and changes nothing', (error, steps) => {
    const [, step] = evaluateSteps(steps, {}, createMarket({ 120: { isSelectable: false } }));

    expect(step.moves).toMatchObject([{ error }]);
    expect(step.squad.members).toEqual(step.openingState.members);
  });
});
