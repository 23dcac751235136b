import { listClubFixtures, type ClubSchedule } from '@/lib/domain/fixtures/clubSchedule';
import { listPlayers } from '@/lib/domain/game/gameIndex';
import { rankPoints } from '@/lib/domain/projections/bestLineup';
import { getExpectedPoints } from '@/lib/domain/projections/projections';
import { calculateSquadPoints } from '@/lib/domain/projections/squadPoints';
import { SQUAD_SIZE } from '@/lib/domain/squad/formation';
import { calculateMadeTransfersPointsCost } from '@/lib/domain/squad/squadState';
import type { GameIndex } from '@/types/game';
import type { Player } from '@/types/player';
import type { Projections } from '@/types/projection';

import type { StepEvaluation } from './evaluatePlan';

export interface FixtureCounts {
  /** Players with no fixture. */
  blankCount: number;
  /** Players with two fixtures or more. */
  doubleCount: number;
}

/** The squad's players in slot order, including those of `step.vacantIds`. */
export function listSquadPlayers(game: GameIndex, step: StepEvaluation): Player[] {
  return listPlayers(
    game,
    step.squad.members.map(({ playerId }) => playerId),
  );
}

export function countBlanksAndDoubles(
  game: GameIndex,
  schedule: ClubSchedule,
  step: StepEvaluation,
): FixtureCounts {
  const fixtureCounts = listSquadPlayers(game, step)
    .filter(({ id }) => !step.vacantIds.includes(id))
    .map(({ clubId }) => listClubFixtures(schedule, clubId, step.gameweek).length);
  return {
    blankCount: fixtureCounts.filter((count) => count === 0).length,
    doubleCount: fixtureCounts.filter((count) => count > 1).length,
  };
}

/**
 * The expected points of the best lineup with the gameweek's chip, less the cost of its made and
 * planned transfers. Null when `projections` does not cover the gameweek.
 */
export function calculateStepPoints(
  game: GameIndex,
  projections: Projections,
  step: StepEvaluation,
): number | null {
  const players = listSquadPlayers(game, step);
  if (!projections.gameweekIds.includes(step.gameweek) || players.length < SQUAD_SIZE) return null;

  const candidates = players.map(({ id, position }) => ({
    position,
    expectedPoints: getExpectedPoints(projections, id, step.gameweek),
  }));
  const pointsCost =
    calculateMadeTransfersPointsCost(step.openingState, step.chip) + step.transferPointsCost;
  return calculateSquadPoints(rankPoints(candidates), step.chip) - pointsCost;
}

/** The sum of `calculateStepPoints` over the gameweeks that `projections` covers. */
export function calculatePlanPoints(
  game: GameIndex,
  projections: Projections,
  steps: readonly StepEvaluation[],
): number {
  return steps.reduce((sum, step) => sum + (calculateStepPoints(game, projections, step) ?? 0), 0);
}
