import type { ChipName } from '@/types/game';
import { POSITIONS } from '@/types/player';

import { calculateBestLineupPoints, getCaptainPoints, type RankedPoints } from './bestLineup';

/** How many times the captain's points count in addition to a starter's. */
export function getCaptainBonusMultiplier(chip: ChipName | null): number {
  return chip === '3xc' ? 2 : 1;
}

/** The expected points of a squad's best lineup when `chip` is played. */
export function calculateSquadPoints(ranked: RankedPoints, chip: ChipName | null): number {
  if (chip === 'bboost') {
    const points = POSITIONS.flatMap((position) => Array.from(ranked[position]));
    return points.reduce((sum, value) => sum + value, getCaptainPoints(ranked));
  }
  const lineupPoints = calculateBestLineupPoints(ranked);
  return chip === '3xc' ? lineupPoints + getCaptainPoints(ranked) : lineupPoints;
}
