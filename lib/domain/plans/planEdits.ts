import type { ChipName, GameIndex } from '@/types/game';
import type { PlannedMove, PlanStep } from '@/types/plan';

export function getStep(steps: readonly PlanStep[], gameweek: number): PlanStep {
  return steps.find((step) => step.gameweek === gameweek) ?? { gameweek, chip: null, moves: [] };
}

export function omitEmptySteps(steps: readonly PlanStep[]): PlanStep[] {
  return steps.filter(({ chip, moves }) => chip !== null || moves.length > 0);
}

/** Replaces the step of the same gameweek. */
export function setStep(steps: readonly PlanStep[], step: PlanStep): PlanStep[] {
  const otherSteps = steps.filter(({ gameweek }) => gameweek !== step.gameweek);
  return omitEmptySteps([...otherSteps, step]).sort(
    (first, second) => first.gameweek - second.gameweek,
  );
}

export function createMove(game: GameIndex, outId: number, inId: number | null): PlannedMove {
  const getPrice = (playerId: number): number => game.playersById.get(playerId)?.priceTenths ?? 0;
  return {
    outId,
    inId,
    outPriceTenths: getPrice(outId),
    inPriceTenths: inId === null ? null : getPrice(inId),
  };
}

/** Puts the player `outId` back in the squad. */
export function cancelMove(step: PlanStep, outId: number): PlanStep {
  return { ...step, moves: step.moves.filter((move) => move.outId !== outId) };
}

/**
 * Sells `outId` and buys `inId`, or leaves a vacancy when `inId` is null. A player who is sold and
 * bought in the same gameweek never left the squad, so the two moves merge.
 */
export function setMove(
  game: GameIndex,
  step: PlanStep,
  outId: number,
  inId: number | null,
): PlanStep {
  if (inId === outId) return cancelMove(step, outId);

  const sale = step.moves.find((move) => move.outId === inId);
  if (sale) return setMove(game, cancelMove(step, sale.outId), outId, sale.inId);

  const move = createMove(game, outId, inId);
  const isNew = step.moves.every((other) => other.outId !== outId);
  const moves = isNew
    ? [...step.moves, move]
    : step.moves.map((other) => (other.outId === outId ? move : other));
  return { ...step, moves };
}

export function setChip(step: PlanStep, chip: ChipName | null): PlanStep {
  return { ...step, chip };
}
