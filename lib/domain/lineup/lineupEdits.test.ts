import fc from 'fast-check';

import { isValidFormation } from '@/dev/testing/formationRules';
import { createMarket } from '@/dev/testing/plans';
import { listPlayers } from '@/lib/domain/game/gameIndex';

import { findLineupError, listBenchIds, listStarterIds } from './lineup';
import {
  listSwapTargetIds,
  reconcileLineup,
  setCaptain,
  setViceCaptain,
  swapPlayers,
} from './lineupEdits';

// 1 GK, 2 to 5 DEF, 6 to 9 MID, 10 and 11 FWD. The bench is GK 12, MID 13, FWD 14, DEF 15.
const game = createMarket();
const lineup = {
  playerIds: Array.from({ length: 15 }, (_, index) => index + 1),
  captainId: 10,
  viceId: 11,
};
const threeDefenders = swapPlayers(game, lineup, 2, 13)!;

describe('swapPlayers', () => {
  test('orders the starters by position after a substitution', () => {
    expect(swapPlayers(game, lineup, 2, 14)?.playerIds).toEqual([
      1, 3, 4, 5, 6, 7, 8, 9, 14, 10, 11, 12, 13, 2, 15,
    ]);
  });

  test('reorders the bench', () => {
    expect(listBenchIds(swapPlayers(game, lineup, 13, 15)!)).toEqual([12, 15, 14, 13]);
  });

  test('gives the captaincy to the captain’s substitute', () => {
    expect(swapPlayers(game, lineup, 14, 10)).toMatchObject({ captainId: 14, viceId: 11 });
  });

  test('keeps the captaincy when two starters change slots', () => {
    expect(swapPlayers(game, lineup, 10, 11)).toMatchObject({ captainId: 10, viceId: 11 });
  });

  test.each([
    ['a goalkeeper and an outfield player', 12, 13],
    ['starters of different positions', 2, 6],
    ['a player and himself', 2, 2],
  ])('refuses %s', (_, firstId, secondId) => {
    expect(swapPlayers(game, lineup, firstId, secondId)).toBeNull();
  });
});

test('listSwapTargetIds offers only defenders for one of 3 starting DEF', () => {
  expect(listSwapTargetIds(game, threeDefenders, 3)).toEqual([4, 5, 2, 15]);
});

test('any sequence of swaps with listed targets keeps the lineup valid', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.integer({ min: 1, max: 15 }), fc.nat())), (steps) => {
      const result = steps.reduce((current, [playerId, choice]) => {
        const targetIds = listSwapTargetIds(game, current, playerId);
        return swapPlayers(game, current, playerId, targetIds[choice % targetIds.length]!)!;
      }, lineup);

      expect(new Set(result.playerIds).size).toBe(15);
      expect(
        isValidFormation(listPlayers(game, listStarterIds(result)).map(({ position }) => position)),
      ).toBe(true);
      expect(findLineupError(game, result)).toBeNull();
    }),
    { seed: 1 },
  );
});

describe('findLineupError', () => {
  test('names the position that has too few starters', () => {
    expect(findLineupError(game, swapPlayers(game, threeDefenders, 3, 14)!)).toEqual({
      kind: 'tooFewStarters',
      position: 'DEF',
    });
  });

  test('rejects a captain on the bench', () => {
    expect(findLineupError(game, { ...lineup, captainId: 13 })).toEqual({
      kind: 'invalidCaptains',
    });
  });

  test('rejects a player whom the bootstrap does not list', () => {
    const playerIds = [...lineup.playerIds.slice(0, 14), 999];
    expect(findLineupError(game, { ...lineup, playerIds })).toEqual({ kind: 'unknownPlayer' });
  });
});

test('setCaptain on the vice-captain exchanges the two roles', () => {
  expect(setCaptain(lineup, 11)).toMatchObject({ captainId: 11, viceId: 10 });
});

test('setViceCaptain on the captain exchanges the two roles', () => {
  expect(setViceCaptain(lineup, 10)).toMatchObject({ captainId: 11, viceId: 10 });
});

test('reconcileLineup gives a sold player’s slot to the bought player', () => {
  const savedLineup = {
    ...lineup,
    playerIds: lineup.playerIds.map((id) => (id === 13 ? 101 : id)),
  };

  expect(reconcileLineup(game, threeDefenders, savedLineup).playerIds).toEqual([
    1, 3, 4, 5, 101, 6, 7, 8, 9, 10, 11, 12, 2, 14, 15,
  ]);
});
