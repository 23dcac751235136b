import { createGame, createPlayer } from '@/dev/testing/records';
import type { Player } from '@/types/player';

import { buildPriceLists, type PriceRecord } from './priceLists';
import { createPriceContext } from './pricePrediction';

/** The ids in each list. A player's id is its 1-based index in `playerOverrides`. */
function buildIdLists(playerOverrides: Partial<Player>[]) {
  const players = playerOverrides.map((overrides, index) =>
    createPlayer({ id: index + 1, ...overrides }),
  );
  const game = createGame({ players, priceChangeTimesMs: [1000, 2000, 3000] });
  const { risers, fallers, locked } = buildPriceLists(players, createPriceContext(game, 0));
  const listIds = (records: PriceRecord[]) => records.map(({ player }) => player.id);
  return { risers: listIds(risers), fallers: listIds(fallers), locked: listIds(locked) };
}

test('buildPriceLists lists players from halfway to a change, highest progress first', () => {
  const lists = buildIdLists(
    [50, 90, 49, -49, -60, -130].map((priceProgressPct) => ({ priceProgressPct })),
  );

  expect(lists).toEqual({ risers: [2, 1], fallers: [6, 5], locked: [] });
});

test('buildPriceLists ranks an earlier change above a higher progress', () => {
  const { risers } = buildIdLists([
    { priceProgressPct: 94, projectedPriceProgressPcts: [92, 87, 82] },
    { priceProgressPct: 87, projectedPriceProgressPcts: [96, 123, 150] },
    { priceProgressPct: 40, projectedPriceProgressPcts: [101, 180, 260] },
  ]);

  expect(risers).toEqual([3, 2, 1]);
});

test('buildPriceLists lists a locked player only as locked', () => {
  expect(buildIdLists([{ priceProgressPct: 120, priceLockedUntilMs: 5000 }])).toEqual({
    risers: [],
    fallers: [],
    locked: [1],
  });
});
