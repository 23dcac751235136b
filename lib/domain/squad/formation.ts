import type { GameIndex } from '@/types/game';
import { POSITIONS, type Position } from '@/types/player';

export const SQUAD_SIZE = 15;
export const STARTER_COUNT = 11;

export type PositionCounts = Record<Position, number>;

export const MIN_STARTER_COUNTS: PositionCounts = { GK: 1, DEF: 3, MID: 2, FWD: 1 };

export function countPositions(positions: readonly Position[]): PositionCounts {
  const counts = { GK: 0, DEF: 0, MID: 0, FWD: 0 };
  for (const position of positions) counts[position] += 1;
  return counts;
}

/** The order of a lineup's starters: 0 for GK to 3 for FWD, and -1 for an unknown `playerId`. */
export function getPositionIndex(game: GameIndex, playerId: number): number {
  return POSITIONS.findIndex((position) => position === game.playersById.get(playerId)?.position);
}
