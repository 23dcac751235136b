import type { GameIndex } from '@/types/game';
import { POSITIONS, type Position } from '@/types/player';

export const SQUAD_SIZE = 15;
export const STARTER_COUNT = 11;

export type PositionCounts = Record<Position, number>;

export const SQUAD_POSITION_COUNTS: PositionCounts = { GK: 2, DEF: 5, MID: 5, FWD: 3 };
export const MIN_STARTER_COUNTS: PositionCounts = { GK: 1, DEF: 3, MID: 2, FWD: 1 };
export const MAX_STARTER_COUNTS: PositionCounts = { GK: 1, DEF: 5, MID: 5, FWD: 3 };

export function countPositions(positions: readonly Position[]): PositionCounts {
  const counts = { GK: 0, DEF: 0, MID: 0, FWD: 0 };
  for (const position of positions) counts[position] += 1;
  return counts;
}

export function isValidFormation(starterPositions: readonly Position[]): boolean {
  const counts = countPositions(starterPositions);
  return (
    starterPositions.length === STARTER_COUNT &&
    POSITIONS.every(
      (position) =>
        counts[position] >= MIN_STARTER_COUNTS[position] &&
        counts[position] <= MAX_STARTER_COUNTS[position],
    )
  );
}

/** The order of a lineup's starters: 0 for GK to 3 for FWD, and -1 for an unknown `playerId`. */
export function getPositionIndex(game: GameIndex, playerId: number): number {
  return POSITIONS.findIndex((position) => position === game.playersById.get(playerId)?.position);
}
