import { MAX_PLAYERS_PER_CLUB } from '@/lib/domain/squad/clubLimit';
import { exceedsTransferCap } from '@/lib/domain/squad/freeTransfers';
import type { ChipName, GameIndex } from '@/types/game';
import type { Player } from '@/types/player';

import type { MoveError, MoveEvaluation } from './evaluateMoves';
import type { ChipError, StepEvaluation } from './evaluatePlan';

/** What prevents a gameweek of a plan from being submitted. */
export type StepProblem =
  | { kind: 'short'; shortfallTenths: number }
  | { kind: 'invalidMoves'; moveCount: number }
  | { kind: 'clubLimit'; clubId: number; playerCount: number }
  | { kind: 'chip'; chip: ChipName; error: ChipError }
  | { kind: 'vacancies'; vacancyCount: number }
  | { kind: 'transferCap' };

export type MoveProblem =
  | { kind: MoveError }
  | { kind: 'clubLimit' }
  | { kind: 'priceChange'; playerId: number; changeTenths: number }
  | { kind: 'unaffordable' };

/** The most important problem; null when the gameweek is valid. */
export function findStepProblem(step: StepEvaluation): StepProblem | null {
  const { budgetTenths, transferCount, plannedChip, chipError, vacantIds } = step;
  if (budgetTenths < 0) return { kind: 'short', shortfallTenths: -budgetTenths };

  const moveCount = step.moves.filter(({ error }) => error !== null).length;
  if (moveCount > 0) return { kind: 'invalidMoves', moveCount };

  // A squad that a real-life transfer took over the limit is valid until its next transfer.
  const excess = step.clubCounts.find(({ playerCount }) => playerCount > MAX_PLAYERS_PER_CLUB);
  if (excess && transferCount > 0) return { kind: 'clubLimit', ...excess };

  if (plannedChip && chipError) return { kind: 'chip', chip: plannedChip, error: chipError };
  if (vacantIds.length > 0) return { kind: 'vacancies', vacancyCount: vacantIds.length };

  const gameweekTransferCount = step.openingState.madeTransferCount + transferCount;
  if (exceedsTransferCap(step.freeTransferCount, gameweekTransferCount))
    return { kind: 'transferCap' };
  return null;
}

/** A price change since the move was planned that has made it more expensive. */
function findPriceChange(
  game: GameIndex,
  move: MoveEvaluation,
  inPlayer: Player,
): MoveProblem | null {
  const riseTenths = inPlayer.priceTenths - (move.inPriceTenths ?? inPlayer.priceTenths);
  if (riseTenths > 0)
    return { kind: 'priceChange', playerId: inPlayer.id, changeTenths: riseTenths };

  const outPriceTenths = game.playersById.get(move.outId)?.priceTenths ?? move.outPriceTenths;
  const changeTenths = outPriceTenths - move.outPriceTenths;
  return changeTenths < 0 ? { kind: 'priceChange', playerId: move.outId, changeTenths } : null;
}

/** How `move` contributes to a problem of `step`; null when it does not. */
export function findMoveProblem(
  game: GameIndex,
  step: StepEvaluation,
  move: MoveEvaluation,
): MoveProblem | null {
  if (move.error) return { kind: move.error };
  const inPlayer = move.inId === null ? undefined : game.playersById.get(move.inId);
  if (!inPlayer) return null;

  const isOverLimit = step.clubCounts.some(
    ({ clubId, playerCount }) => clubId === inPlayer.clubId && playerCount > MAX_PLAYERS_PER_CLUB,
  );
  if (isOverLimit) return { kind: 'clubLimit' };
  if (step.budgetTenths >= 0) return null;

  const isUpgrade = inPlayer.priceTenths > (move.sellPriceTenths ?? 0);
  return findPriceChange(game, move, inPlayer) ?? (isUpgrade ? { kind: 'unaffordable' } : null);
}

/** Excludes a gameweek with nothing planned, which only inherits the shortfall of the one before. */
export function needsAttention(step: StepEvaluation): boolean {
  return (step.moves.length > 0 || step.plannedChip !== null) && findStepProblem(step) !== null;
}
