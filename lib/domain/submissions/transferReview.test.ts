import { createMarket, createSquadState } from '@/dev/testing/plans';
import type { MyTeam } from '@/types/myTeam';
import type { TransferQuote } from '@/types/submission';

import { calculateGameweekPointsCost, reviewTransfers } from './transferReview';

const game = createMarket();

function createMyTeam(overrides: Partial<MyTeam> = {}): MyTeam {
  const chips = [{ chip: 'wildcard', status: 'available' } as const];
  return {
    picks: createSquadState(game).members,
    bankTenths: 5,
    freeTransferLimit: 1,
    madeTransferCount: 0,
    activeChip: null,
    chips,
    ...overrides,
  };
}

function createQuote(
  outId: number,
  inId: number,
  overrides: Partial<TransferQuote> = {},
): TransferQuote {
  const moves = [{ outId, inId, sellPriceTenths: 50, purchasePriceTenths: 50 }];
  return { gameweek: 10, moves, chip: null, bankTenths: 5, pointsCost: 0, ...overrides };
}

describe('reviewTransfers', () => {
  test('keeps a quote whose figures still hold', () => {
    const quote = createQuote(6, 120);
    expect(reviewTransfers(game, createMyTeam(), quote)).toEqual({
      quote,
      changes: [],
      error: null,
    });
  });

  test('reports a price rise and its effect on the bank', () => {
    const { changes } = reviewTransfers(
      createMarket({ 120: { priceTenths: 51 } }),
      createMyTeam(),
      createQuote(6, 120),
    );
    expect(changes).toEqual([
      { kind: 'purchasePrice', playerId: 120, before: 50, after: 51 },
      { kind: 'bank', before: 5, after: 4 },
    ]);
  });

  test('charges for a move once the free transfer has been used elsewhere', () => {
    const { changes } = reviewTransfers(
      game,
      createMyTeam({ madeTransferCount: 1 }),
      createQuote(6, 120),
    );
    expect(changes).toEqual([{ kind: 'pointsCost', before: 0, after: 4 }]);
  });

  test('does not activate a wildcard twice', () => {
    const myTeam = createMyTeam({ activeChip: 'wildcard', freeTransferLimit: null });
    expect(reviewTransfers(game, myTeam, createQuote(6, 120, { chip: 'wildcard' }))).toMatchObject({
      quote: { chip: null, pointsCost: 0 },
      error: null,
    });
  });

  test('accepts a chip without moves', () => {
    expect(
      reviewTransfers(game, createMyTeam(), createQuote(6, 120, { chip: 'wildcard', moves: [] }))
        .error,
    ).toBeNull();
  });

  test.each([
    ['notOwned', game, createMyTeam(), createQuote(119, 120)],
    ['alreadyOwned', game, createMyTeam(), createQuote(6, 7)],
    [
      'notSelectable',
      createMarket({ 120: { isSelectable: false } }),
      createMyTeam(),
      createQuote(6, 120),
    ],
    ['overBudget', createMarket({ 120: { priceTenths: 56 } }), createMyTeam(), createQuote(6, 120)],
    ['chipUnavailable', game, createMyTeam(), createQuote(6, 120, { chip: 'freehit' })],
    [
      'otherChipActive',
      game,
      createMyTeam({ activeChip: 'bboost' }),
      createQuote(6, 120, { chip: 'wildcard' }),
    ],
    ['overCap', game, createMyTeam({ madeTransferCount: 20 }), createQuote(6, 120)],
    ['empty', game, createMyTeam(), createQuote(6, 120, { moves: [] })],
  ])('blocks with %s', (expectedKind, market, myTeam, quote) => {
    expect(reviewTransfers(market, myTeam, quote).error?.kind).toBe(expectedKind);
  });

  test.each([
    [9, { kind: 'clubLimit', clubId: 1 }],
    [6, null],
  ])('with four from one club, selling player %i gives %j', (outId, expectedError) => {
    const market = createMarket({ 6: { clubId: 1 }, 7: { clubId: 1 }, 8: { clubId: 1 } });
    expect(reviewTransfers(market, createMyTeam(), createQuote(outId, 120)).error).toEqual(
      expectedError,
    );
  });
});

test('calculateGameweekPointsCost charges the transfers beyond the free ones', () => {
  expect(calculateGameweekPointsCost(createMyTeam({ madeTransferCount: 3 }))).toBe(8);
});
