import {
  countPositions,
  MIN_STARTER_COUNTS,
  STARTER_COUNT,
  type PositionCounts,
} from '@/lib/domain/squad/formation';
import { POSITIONS, type Position } from '@/types/player';

export const SQUAD_POSITION_COUNTS: PositionCounts = { GK: 2, DEF: 5, MID: 5, FWD: 3 };
const MAX_STARTER_COUNTS: PositionCounts = { GK: 1, DEF: 5, MID: 5, FWD: 3 };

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
