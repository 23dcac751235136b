import { DAY_MS, HOUR_MS } from '@/constants/time';
import { createGame, createPlayer, FIRST_DEADLINE_MS } from '@/dev/testing/records';
import type { Player } from '@/types/player';

import { createPriceContext, predictPriceChange } from './pricePrediction';

const NOW_MS = FIRST_DEADLINE_MS + HOUR_MS;
const CHANGE_TIMES_MS = [0, 1, 2].map((dayCount) => NOW_MS + HOUR_MS + dayCount * DAY_MS);

function predictChange(overrides: Partial<Player>, otherPlayers: Player[] = []) {
  const player = createPlayer(overrides);
  const game = createGame({
    players: [player, ...otherPlayers],
    priceChangeTimesMs: CHANGE_TIMES_MS,
  });
  return predictPriceChange(player, createPriceContext(game, NOW_MS));
}

describe('with the game’s figures', () => {
  test.each([
    [100.1, 'up'],
    [100, 'none'],
    [-100, 'none'],
    [-100.1, 'down'],
  ])('a projection of %d gives the direction %s', (projectedPct, expectedDirection) => {
    expect(predictChange({ projectedPriceProgressPcts: [projectedPct] }).direction).toBe(
      expectedDirection,
    );
  });

  test('the progress is the current figure, not the projection', () => {
    expect(
      predictChange({ priceProgressPct: 87.5, projectedPriceProgressPcts: [104] }).progressPct,
    ).toBe(87.5);
  });

  test('the expected change is at the first update that crosses the threshold', () => {
    expect(predictChange({ projectedPriceProgressPcts: [96, 123, 150] })).toMatchObject({
      direction: 'none',
      expectedChange: { direction: 'up', timeMs: CHANGE_TIMES_MS[1] },
    });
  });

  test('the current figure decides when there are no projections', () => {
    expect(predictChange({ priceProgressPct: -120 }).direction).toBe('down');
  });

  test('a progress of 0 is used as it is when other players have figures', () => {
    const overrides = { priceProgressPct: 0, ownershipPct: 1, gameweekNetTransferCount: 50_000 };

    expect(
      predictChange(overrides, [createPlayer({ id: 2, priceProgressPct: 40 })]).progressPct,
    ).toBe(0);
  });
});

describe('a locked price', () => {
  const projectedPriceProgressPcts = [110, 120, 130];

  test('has no expected change during the lock', () => {
    const priceLockedUntilMs = NOW_MS + 7 * DAY_MS;

    expect(predictChange({ projectedPriceProgressPcts, priceLockedUntilMs })).toMatchObject({
      direction: 'none',
      expectedChange: null,
      lockedUntilMs: priceLockedUntilMs,
    });
  });

  test('can change at the first update after the lock', () => {
    const prediction = predictChange({
      projectedPriceProgressPcts,
      priceLockedUntilMs: NOW_MS + DAY_MS,
    });

    expect(prediction.expectedChange?.timeMs).toBe(CHANGE_TIMES_MS[1]);
  });

  test('is not reported once the lock has ended', () => {
    expect(predictChange({ priceLockedUntilMs: NOW_MS - 1 }).lockedUntilMs).toBeNull();
  });

  test('lasts until the first deadline in preseason', () => {
    const context = createPriceContext(createGame({}, 0), FIRST_DEADLINE_MS - DAY_MS);

    expect(predictPriceChange(createPlayer(), context).lockedUntilMs).toBe(FIRST_DEADLINE_MS);
  });
});

describe('without the game’s figures', () => {
  test.each([null, 0])(
    'a progress of %s for every player selects the formula',
    (priceProgressPct) => {
      // 1% of 10,000,000 entries own the player, so the threshold is 10,000 net transfers.
      expect(
        predictChange({ priceProgressPct, ownershipPct: 1, gameweekNetTransferCount: -15_000 }),
      ).toMatchObject({ direction: 'down', progressPct: -150 });
    },
  );

  test('there is no prediction at 0.0% ownership', () => {
    expect(predictChange({ ownershipPct: 0, gameweekNetTransferCount: 500 })).toMatchObject({
      direction: 'none',
      progressPct: 0,
    });
  });
});
