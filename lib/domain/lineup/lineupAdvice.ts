import { listPlayers } from '@/lib/domain/game/gameIndex';
import { selectBestLineup } from '@/lib/domain/projections/bestLineup';
import { getCaptainBonusMultiplier } from '@/lib/domain/projections/squadPoints';
import type { ChipName, GameIndex } from '@/types/game';
import type { Lineup } from '@/types/lineup';

import { isStarter, listBenchIds, listScoringIds } from './lineup';

export interface LineupAdvice {
  lineup: Lineup;
  promotedIds: number[];
  benchedIds: number[];
  /** False when the advice differs from the current lineup at most in the order of the starters. */
  hasChanges: boolean;
  currentPoints: number;
  bestPoints: number;
}

type GetPoints = (playerId: number) => number;

function calculateLineupPoints(
  lineup: Lineup,
  chip: ChipName | null,
  getPoints: GetPoints,
): number {
  const scoringIds = listScoringIds(lineup, chip);
  const captainPoints = getPoints(lineup.captainId) * getCaptainBonusMultiplier(chip);
  return scoringIds.reduce((sum, playerId) => sum + getPoints(playerId), captainPoints);
}

/** The lineup with the most expected points, compared with `current`. */
export function adviseLineup(
  game: GameIndex,
  current: Lineup,
  chip: ChipName | null,
  getPoints: GetPoints,
): LineupAdvice {
  const { starterIds, benchIds, captainId, viceId } = selectBestLineup(
    listPlayers(game, current.playerIds).map(({ id, position }) => ({
      playerId: id,
      position,
      expectedPoints: getPoints(id),
    })),
  );
  const lineup = { playerIds: [...starterIds, ...benchIds], captainId, viceId };
  const currentBenchIds = listBenchIds(current);

  return {
    lineup,
    promotedIds: starterIds.filter((id) => !isStarter(current, id)),
    benchedIds: benchIds.filter((id) => isStarter(current, id)),
    hasChanges:
      captainId !== current.captainId ||
      viceId !== current.viceId ||
      benchIds.some((id, index) => id !== currentBenchIds[index]),
    currentPoints: calculateLineupPoints(current, chip, getPoints),
    bestPoints: calculateLineupPoints(lineup, chip, getPoints),
  };
}
