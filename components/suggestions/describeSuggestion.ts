import type { TransferChip } from '@/lib/domain/squad/chips';
import type { Suggestion } from '@/lib/domain/suggestions/suggestPlans';
import { CHIP_LABELS, formatGameweekRange } from '@/lib/format/labels';
import { formatCount } from '@/lib/format/numbers';

/** "Estimates · GW 22–26" */
export function formatEstimateOverline(gameweekIds: readonly number[]): string {
  return gameweekIds.length === 0 ? 'Estimates' : `Estimates · ${formatGameweekRange(gameweekIds)}`;
}

export function formatPlanName({ steps }: Suggestion): string {
  const chip = steps[0]?.chip;
  return chip ? `Suggested ${CHIP_LABELS[chip]}` : 'Suggested plan';
}

/** @param searchedChip The chip that the other suggestions play. */
export function formatSuggestionTitle(
  { evaluations: [step], isBaseline }: Suggestion,
  searchedChip: TransferChip | null,
): string {
  if (!isBaseline) {
    const transfers = formatCount(step?.transferCount ?? 0, 'transfer');
    return searchedChip ? `${CHIP_LABELS[searchedChip]} · ${transfers}` : `${transfers} now`;
  }
  if (searchedChip) return `Save your ${CHIP_LABELS[searchedChip]}`;
  if (!step?.freeTransferCount) return 'Keep this squad';
  return step.freeTransferCount === 1 ? 'Save your transfer' : 'Save your transfers';
}

export function formatMethodNote(searchedChip: TransferChip | null): string {
  const method =
    'Points are estimates for the best XI and captain of each gameweek, after hits, at today’s prices.';
  const comparison = searchedChip
    ? `Gains don’t count what your ${CHIP_LABELS[searchedChip]} could earn in a later gameweek.`
    : 'Gains are against making no move now and using your transfers later.';
  return `${method} ${comparison}`;
}
