import type { SquadState } from '@/lib/domain/squad/squadState';
import type { PlannedMove, PlanStep } from '@/types/plan';

import { getStep, setMove, setStep } from './planEdits';

/** The steps whose deadline has passed. Apply `dropCompletedMoves` first. */
export function listMissedSteps(steps: readonly PlanStep[], openGameweek: number): PlanStep[] {
  return steps.filter(({ gameweek }) => gameweek < openGameweek);
}

export function discardMissedSteps(steps: readonly PlanStep[], openGameweek: number): PlanStep[] {
  return steps.filter(({ gameweek }) => gameweek >= openGameweek);
}

/**
 * Moves the missed steps into `state.gameweek`, before its own moves. A second sale of one player and
 * a second chip do not fit, so they stay in their missed step.
 */
export function carryForward(state: SquadState, steps: readonly PlanStep[]): PlanStep[] {
  const openStep = getStep(steps, state.gameweek);
  let carriedStep: PlanStep = { ...openStep, moves: [] };
  let result = [...steps];

  for (const missedStep of listMissedSteps(steps, state.gameweek)) {
    const remainingMoves: PlannedMove[] = [];
    for (const move of missedStep.moves) {
      const isSold = [...carriedStep.moves, ...openStep.moves].some(
        ({ outId }) => outId === move.outId,
      );
      if (isSold) remainingMoves.push(move);
      else carriedStep = setMove(state, carriedStep, move);
    }
    const chip = carriedStep.chip ?? missedStep.chip;
    carriedStep = { ...carriedStep, chip };
    result = setStep(result, {
      gameweek: missedStep.gameweek,
      chip: missedStep.chip === chip ? null : missedStep.chip,
      moves: remainingMoves,
    });
  }
  for (const move of openStep.moves) carriedStep = setMove(state, carriedStep, move);
  return setStep(result, carriedStep);
}

/** Whether `carryForward` would move anything. */
export function canCarryForward(state: SquadState, steps: readonly PlanStep[]): boolean {
  const countMissedItems = (planSteps: readonly PlanStep[]): number =>
    listMissedSteps(planSteps, state.gameweek).reduce(
      (count, { chip, moves }) => count + moves.length + Number(chip !== null),
      0,
    );
  return countMissedItems(carryForward(state, steps)) < countMissedItems(steps);
}
