import { createMarket } from '@/dev/testing/plans';
import { createPicks } from '@/dev/testing/records';

import {
  derivePublicSquadState,
  getSquadGameweek,
  listLateJoinerPlayerIds,
} from './publicSquadState';

const game = createMarket({ 6: { priceTenths: 80, seasonStartPriceTenths: 70 } }, 10);

function createHistory(firstGameweek, lastGameweek, playedChips = []) {
  const gameweeks = Array.from({ length: lastGameweek - firstGameweek + 1 }, (_, index) => ({
    gameweek: firstGameweek + index,
    transferCount: 1,
  }));
  return { gameweeks, playedChips };
}

function createRecords(overrides = {}) {
  const latestPicks = overrides.latestPicks ?? createPicks({ gameweek: 10 });
  return {
    latestPicks,
    squadPicks: latestPicks,
    history: createHistory(1, 10),
    transfers: [],
    ...overrides,
  };
}

function createPurchase(gameweek, inId, purchasePriceTenths) {
  return { gameweek, outId: 101, inId, purchasePriceTenths, madeAtMs: gameweek };
}

function deriveState(overrides, matchesByPlayerId = new Map()) {
  return derivePublicSquadState(game, createRecords(overrides), matchesByPlayerId);
}

function findMember(state, playerId) {
  return state.members.find((member) => member.playerId === playerId);
}

describe('derivePublicSquadState', () => {
  test('prices a member of the first squad from the start of the season', () => {
    expect(findMember(deriveState(), 6)).toMatchObject({
      purchasePriceTenths: 70,
      sellPriceTenths: 75,
    });
  });

  test('prices a player who was bought twice from the newer purchase', () => {
    const transfers = [createPurchase(3, 6, 72), createPurchase(8, 6, 78)];

    expect(findMember(deriveState({ transfers }), 6).sellPriceTenths).toBe(79);
  });

  test('ignores a purchase under an earlier free hit', () => {
    const state = deriveState({
      history: createHistory(1, 10, [{ chip: 'freehit', gameweek: 8 }]),
      transfers: [createPurchase(8, 6, 78)],
    });

    expect(findMember(state, 6).purchasePriceTenths).toBe(70);
  });

  test('returns to the previous squad, bank and purchase price after a free hit', () => {
    const latestPicks = createPicks({
      gameweek: 10,
      activeChip: 'freehit',
      playerIds: [1, 2, 3, 4, 5, 106, 7, 8, 9, 10, 11, 12, 13, 14, 15],
      summary: { bankTenths: 31 },
    });
    const state = deriveState({
      latestPicks,
      squadPicks: createPicks({
        gameweek: getSquadGameweek(latestPicks),
        summary: { bankTenths: 4 },
      }),
      transfers: [{ ...createPurchase(10, 106, 50), outId: 6 }, createPurchase(5, 6, 74)],
    });

    expect(state).toMatchObject({ gameweek: 11, bankTenths: 4 });
    expect(findMember(state, 6).purchasePriceTenths).toBe(74);
  });

  test("prices a late joiner's first squad from the gameweek of joining", () => {
    const matches = [
      { gameweek: 3, priceTenths: 72 },
      { gameweek: 4, priceTenths: 76 },
    ];
    const state = deriveState({ history: createHistory(4, 10) }, new Map([[6, matches]]));

    expect(findMember(state, 6).sellPriceTenths).toBe(78);
  });

  test('counts the last gameweek when the cached history predates it', () => {
    expect(deriveState({ history: createHistory(1, 9) }).freeTransferCount).toBe(2);
  });

  test('omits the chips that have been played in the window', () => {
    const state = deriveState({
      latestPicks: createPicks({ gameweek: 10, activeChip: '3xc' }),
      history: createHistory(1, 9, [{ chip: 'wildcard', gameweek: 4 }]),
    });

    expect(state.availableChips).toEqual(['freehit', 'bboost']);
  });

  test('undoes automatic substitutions', () => {
    const latestPicks = createPicks({
      gameweek: 10,
      playerIds: [1, 2, 3, 4, 6, 7, 8, 9, 13, 10, 11, 12, 5, 14, 15],
      officialSubstitutions: [{ outId: 5, inId: 13 }],
    });

    expect(deriveState({ latestPicks }).members.map(({ playerId }) => playerId)).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15,
    ]);
  });

  test('is null when the bootstrap lacks a picked player', () => {
    const playerIds = [1, 2, 3, 4, 5, 999, 7, 8, 9, 10, 11, 12, 13, 14, 15];

    expect(deriveState({ latestPicks: createPicks({ gameweek: 10, playerIds }) })).toBeNull();
  });
});

describe('listLateJoinerPlayerIds', () => {
  test('is empty for an entry that started in gameweek 1', () => {
    expect(listLateJoinerPlayerIds(createRecords())).toEqual([]);
  });

  test('omits the players whose transfer gives their price', () => {
    const records = createRecords({
      history: createHistory(4, 10),
      transfers: [createPurchase(8, 6, 78)],
    });

    expect(listLateJoinerPlayerIds(records)).toEqual([
      1, 2, 3, 4, 5, 7, 8, 9, 10, 11, 12, 13, 14, 15,
    ]);
  });
});
