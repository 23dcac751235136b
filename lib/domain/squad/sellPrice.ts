import type { EntryHistory, Transfer } from '@/types/entry';
import type { PlayerMatch } from '@/types/live';

import { findPlayedChip } from './chips';

/** The owner keeps half of a rise, rounded down, and bears all of a fall. */
export function calculateSellPrice(purchasePriceTenths: number, priceTenths: number): number {
  if (priceTenths <= purchasePriceTenths) return priceTenths;
  return purchasePriceTenths + Math.floor((priceTenths - purchasePriceTenths) / 2);
}

/** Omits the transfers of free hit gameweeks, which the game reverts. */
export function listPermanentTransfers<Row extends { gameweek: number }>(
  transfers: readonly Row[],
  playedChips: EntryHistory['playedChips'],
): Row[] {
  return transfers.filter(({ gameweek }) => findPlayedChip(playedChips, gameweek) !== 'freehit');
}

/** The price of the player's newest purchase; null for a member of the entry's first squad. */
export function findPurchasePrice(
  permanentTransfers: readonly Transfer[],
  playerId: number,
): number | null {
  const [purchase] = permanentTransfers
    .filter(({ inId }) => inId === playerId)
    .sort((first, second) => second.madeAtMs - first.madeAtMs);
  return purchase?.purchasePriceTenths ?? null;
}

/** The player's price in `gameweek`, or at the last match before it; null when there is none. */
export function findGameweekPrice(
  matches: readonly PlayerMatch[],
  gameweek: number,
): number | null {
  const match =
    matches.find((row) => row.gameweek === gameweek) ??
    matches.filter((row) => row.gameweek < gameweek).at(-1);
  return match?.priceTenths ?? null;
}
