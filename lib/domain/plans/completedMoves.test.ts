import { createMarket, createSquadState, createStep } from '@/dev/testing/plans';

import { dropCompletedMoves, dropSubmittedMoves } from './completedMoves';

const originalState = createSquadState(createMarket({}, 10));
const members = originalState.members.map((member) =>
  member.playerId === 6 ? { ...member, playerId: 116 } : member,
);
/** Gameweek 11 is open, and player 116 replaced player 6 before the last deadline. */
const state = { ...originalState, members, openingSquad: { members, bankTenths: 0 } };
const TRANSFER = { gameweek: 10, outId: 6, inId: 116 };

describe('dropCompletedMoves', () => {
  test('drops a move that was made and keeps one that was not', () => {
    const step = createStep(10, [
      [6, 116],
      [7, 117],
    ]);

    expect(dropCompletedMoves(state, [TRANSFER], [step])).toEqual([createStep(10, [[7, 117]])]);
  });

  test('ignores how the players were paired', () => {
    const step = createStep(10, [
      [6, 117],
      [7, 116],
    ]);
    const transfers = [TRANSFER, { gameweek: 10, outId: 7, inId: 117 }];

    expect(dropCompletedMoves(state, transfers, [step])).toEqual([]);
  });

  test.each([9, 12])('drops a move for gameweek %i that was made in gameweek 10', (gameweek) => {
    expect(dropCompletedMoves(state, [TRANSFER], [createStep(gameweek, [[6, 116]])])).toEqual([]);
  });

  test('keeps a move that repeats a transfer after the plan has reversed it', () => {
    const steps = [createStep(11, [[116, 6]]), createStep(12, [[6, 116]])];

    expect(dropCompletedMoves(state, [TRANSFER], steps)).toEqual(steps);
  });

  test('keeps an impossible move that no transfer matches', () => {
    const steps = [createStep(12, [[117, 7]])];

    expect(dropCompletedMoves(state, [TRANSFER], steps)).toEqual(steps);
  });

  test('drops a free hit and its moves once played', () => {
    const freeHitState = { ...originalState, playedChips: [{ chip: 'freehit', gameweek: 10 }] };
    const steps = [createStep(10, [[6, 116]], 'freehit')];

    expect(dropCompletedMoves(freeHitState, [TRANSFER], steps)).toEqual([]);
  });

  test("drops a manager's move before it is public", () => {
    const managerState = { ...originalState, members };

    expect(dropCompletedMoves(managerState, [], [createStep(11, [[6, 116]])])).toEqual([]);
  });

  test('keeps a later move that an active free hit has made temporarily', () => {
    const managerState = { ...originalState, members, activeChip: 'freehit' };
    const steps = [createStep(12, [[6, 116]])];

    expect(dropCompletedMoves(managerState, [], steps)).toEqual(steps);
  });

  test('keeps a chip that was not played', () => {
    const steps = [createStep(10, [], 'wildcard')];

    expect(dropCompletedMoves(state, [], steps)).toEqual(steps);
  });
});

test('dropSubmittedMoves leaves the same move in a later gameweek', () => {
  const steps = [createStep(11, [[6, 116]], 'freehit'), createStep(12, [[6, 116]])];

  expect(dropSubmittedMoves(steps, 11, [{ outId: 6, inId: 116 }])).toEqual([
    createStep(11, [], 'freehit'),
    createStep(12, [[6, 116]]),
  ]);
});
