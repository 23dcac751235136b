import { createMarket, createSquadState } from '@/dev/testing/plans';

import { deriveManagerSquadState } from './managerSquadState';

const publicState = createSquadState(createMarket(), { freeTransferCount: 3, bankTenths: 7 });

function createMyTeam(overrides = {}) {
  return {
    picks: publicState.members,
    bankTenths: 2,
    freeTransferLimit: 4,
    madeTransferCount: 0,
    activeChip: null,
    chips: [],
    ...overrides,
  };
}

describe('deriveManagerSquadState', () => {
  test("prefers the manager's bank and free transfers", () => {
    expect(deriveManagerSquadState(createMyTeam(), 10, publicState)).toMatchObject({
      bankTenths: 2,
      freeTransferCount: 4,
    });
  });

  test('keeps the derived free transfers under an active wildcard', () => {
    const myTeam = createMyTeam({ freeTransferLimit: null, activeChip: 'wildcard' });

    expect(deriveManagerSquadState(myTeam, 10, publicState).freeTransferCount).toBe(3);
  });

  test('opens the gameweek with the public squad once a transfer has been made', () => {
    const state = deriveManagerSquadState(createMyTeam({ madeTransferCount: 1 }), 10, publicState);

    expect(state.openingSquad.bankTenths).toBe(7);
  });

  test('has unlimited transfers before the first deadline', () => {
    const state = deriveManagerSquadState(createMyTeam({ freeTransferLimit: null }), 10, null);

    expect(state).toMatchObject({ freeTransferCount: null, firstGameweek: 10 });
  });
});
