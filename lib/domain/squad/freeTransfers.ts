import type { EntryHistory } from '@/types/entry';
import type { ChipName } from '@/types/game';

import { findPlayedChip, isTransferChip } from './chips';

export const MAX_FREE_TRANSFER_COUNT = 5;
/** Per gameweek, unless transfers are unlimited. */
export const MAX_TRANSFER_COUNT = 20;
const POINTS_PER_EXTRA_TRANSFER = 4;

/** One gameweek's transfers. */
interface TransferUsage {
  /** Before any transfer of the gameweek. Null means unlimited, in an entry's first gameweek. */
  freeTransferCount: number | null;
  transferCount: number;
  chip: ChipName | null;
}

/** Null means unlimited. */
export function countRemainingFreeTransfers({
  freeTransferCount,
  transferCount,
  chip,
}: TransferUsage): number | null {
  if (freeTransferCount === null || isTransferChip(chip)) return null;
  return Math.max(0, freeTransferCount - transferCount);
}

/** @param remainingFreeTransferCount Null means unlimited. */
export function calculateTransferPointsCost(
  remainingFreeTransferCount: number | null,
  transferCount: number,
): number {
  if (remainingFreeTransferCount === null) return 0;
  return POINTS_PER_EXTRA_TRANSFER * Math.max(0, transferCount - remainingFreeTransferCount);
}

/** @param remainingFreeTransferCount Null means unlimited, to which the cap does not apply. */
export function exceedsTransferCap(
  remainingFreeTransferCount: number | null,
  gameweekTransferCount: number,
): boolean {
  return remainingFreeTransferCount !== null && gameweekTransferCount > MAX_TRANSFER_COUNT;
}

/** The following gameweek's count. A wildcard or free hit keeps the count and adds nothing. */
export function rollOverFreeTransfers(usage: TransferUsage): number {
  if (usage.freeTransferCount === null) return 1;
  const remainingCount = countRemainingFreeTransfers(usage);
  if (remainingCount === null) return usage.freeTransferCount;
  return Math.min(MAX_FREE_TRANSFER_COUNT, remainingCount + 1);
}

/** The count for the gameweek after the last one in `history`; null before the first deadline. */
export function deriveFreeTransferCount({ gameweeks, playedChips }: EntryHistory): number | null {
  return gameweeks.reduce<number | null>(
    (freeTransferCount, { gameweek, transferCount }) =>
      rollOverFreeTransfers({
        freeTransferCount,
        transferCount,
        chip: findPlayedChip(playedChips, gameweek),
      }),
    null,
  );
}
