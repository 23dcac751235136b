import { hasPlayer, type Squad } from '@/lib/domain/squad/squadState';
import type { GameIndex } from '@/types/game';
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
 * Adds `move`, or replaces the one that sells the same player. A player who is both sold and bought
 * in a gameweek does not change hands, so the two moves merge into one.
 *
 * @param openingSquad The squad before the moves of `step`.
 */
export function setMove(openingSquad: Squad, step: PlanStep, move: PlannedMove): PlanStep {
  const { outId, inId, inPriceTenths } = move;
  if (inId === outId) return cancelMove(step, outId);

  const purchase = step.moves.find(
    (other) => other.inId === outId && hasPlayer(openingSquad, other.outId),
  );
  if (purchase && !hasPlayer(openingSquad, outId))
    return setMove(openingSquad, step, { ...purchase, inId, inPriceTenths });

  const sale = step.moves.find((other) => other.outId === inId);
  if (sale && hasPlayer(openingSquad, sale.outId)) {
    const mergedMove = { ...move, inId: sale.inId, inPriceTenths: sale.inPriceTenths };
    return setMove(openingSquad, cancelMove(step, sale.outId), mergedMove);
  }

  const moves = step.moves.some((other) => other.outId === outId)
    ? step.moves.map((other) => (other.outId === outId ? move : other))
    : [...step.moves, move];
  return { ...step, moves };
}
