import type { Player } from '@/types/player';

import { predictPriceChange, type PriceContext, type PricePrediction } from './pricePrediction';

/** From this progress on, a player is listed although no change is projected yet. */
export const LISTED_PROGRESS_PCT = 50;

export interface PriceRecord {
  player: Player;
  prediction: PricePrediction;
}

export interface PriceLists {
  risers: PriceRecord[];
  fallers: PriceRecord[];
  locked: PriceRecord[];
}

export interface PriceTrend {
  direction: 'up' | 'down';
  /** The progress in `direction`, from 0. */
  progressPct: number;
}

/** The direction of the expected change, otherwise that of the progress so far. */
export function getPriceTrend({ expectedChange, progressPct }: PricePrediction): PriceTrend {
  const direction = expectedChange?.direction ?? (progressPct < 0 ? 'down' : 'up');
  return { direction, progressPct: Math.max(0, direction === 'up' ? progressPct : -progressPct) };
}

/** False when the lock ends before a projected change, which then takes precedence. */
export function isPriceLocked({ lockedUntilMs, expectedChange }: PricePrediction): boolean {
  return lockedUntilMs !== null && expectedChange === null;
}

function getChangeOrder({ expectedChange }: PricePrediction): number {
  return expectedChange ? (expectedChange.timeMs ?? 0) : Number.MAX_SAFE_INTEGER;
}

/** Risers and fallers: earliest change first, then by progress. Locked: most owned first. */
export function buildPriceLists(players: readonly Player[], context: PriceContext): PriceLists {
  const records = players.map((player) => ({
    player,
    prediction: predictPriceChange(player, context),
  }));
  const movers = records
    .filter(
      ({ prediction: { expectedChange, lockedUntilMs, progressPct } }) =>
        expectedChange !== null ||
        (lockedUntilMs === null && Math.abs(progressPct) >= LISTED_PROGRESS_PCT),
    )
    .sort(
      ({ prediction: first }, { prediction: second }) =>
        getChangeOrder(first) - getChangeOrder(second) ||
        Math.abs(second.progressPct) - Math.abs(first.progressPct),
    );

  return {
    risers: movers.filter(({ prediction }) => getPriceTrend(prediction).direction === 'up'),
    fallers: movers.filter(({ prediction }) => getPriceTrend(prediction).direction === 'down'),
    locked: records
      .filter(({ prediction }) => isPriceLocked(prediction))
      .sort((first, second) => second.player.ownershipPct - first.player.ownershipPct),
  };
}
