import { isTransferChip } from '@/lib/domain/squad/chips';
import type { TransferQuote } from '@/types/submission';

import type { StepEvaluation } from './evaluatePlan';

/** What Submit sends for `step`; null when it has no complete move and no wildcard or free hit. */
export function createTransferQuote(step: StepEvaluation): TransferQuote | null {
  const moves = step.moves.flatMap(
    ({ outId, inId, sellPriceTenths, purchasePriceTenths, error }) =>
      error || inId === null || sellPriceTenths === null || purchasePriceTenths === null
        ? []
        : { outId, inId, sellPriceTenths, purchasePriceTenths },
  );
  const isNewChip = step.chip !== step.openingState.activeChip;
  const chip = isNewChip && isTransferChip(step.chip) ? step.chip : null;
  if (moves.length === 0 && chip === null) return null;

  return {
    gameweek: step.gameweek,
    moves,
    chip,
    bankTenths: step.squad.bankTenths,
    pointsCost: step.transferPointsCost,
  };
}
