import type { ChipName } from '@/types/game';

import { findPlayedChip, type ChipHistory } from './chips';
import { calculateTransferPointsCost, countRemainingFreeTransfers } from './freeTransfers';

export interface SquadMember {
  playerId: number;
  /** 1 to 11 start, 12 is the reserve goalkeeper, 13 to 15 are the bench in priority order. */
  slot: number;
  isCaptain: boolean;
  isVice: boolean;
  purchasePriceTenths: number;
  sellPriceTenths: number;
}

export interface Squad {
  /** 15 members, ordered by slot. */
  members: SquadMember[];
  bankTenths: number;
}

/** An entry's position for the next deadline. */
export interface SquadState extends Squad, ChipHistory {
  /** `public` is as of the last deadline. `manager` includes the changes made since. */
  source: 'public' | 'manager';
  /** The gameweek after the current one. Its deadline has passed during the game's maintenance. */
  gameweek: number;
  /** Before `madeTransferCount` is subtracted. Null means unlimited, before the first deadline. */
  freeTransferCount: number | null;
  madeTransferCount: number;
  activeChip: ChipName | null;
  /** The chips that can be played in `gameweek`, apart from `activeChip`. */
  availableChips: ChipName[];
  /** The squad before any transfer of `gameweek`. A free hit in `gameweek` reverts to it. */
  openingSquad: Squad;
}

export function hasPlayer({ members }: Squad, playerId: number): boolean {
  return members.some((member) => member.playerId === playerId);
}

/** Whether the squad has reverted, and so differs from the one that played the last gameweek. */
export function isAfterFreeHit({ playedChips, gameweek }: SquadState): boolean {
  return findPlayedChip(playedChips, gameweek - 1) === 'freehit';
}

/** The cost of the transfers that have been made for the gameweek. A transfer `chip` cancels it. */
export function calculateMadeTransfersPointsCost(
  { freeTransferCount, madeTransferCount }: SquadState,
  chip: ChipName | null,
): number {
  return calculateTransferPointsCost(
    countRemainingFreeTransfers({ freeTransferCount, transferCount: 0, chip }),
    madeTransferCount,
  );
}
