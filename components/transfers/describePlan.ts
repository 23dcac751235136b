import { getClub, getPlayerName } from '@/lib/domain/game/gameIndex';
import type { ChipError } from '@/lib/domain/plans/evaluatePlan';
import type { FixtureCounts } from '@/lib/domain/plans/planOutlook';
import type { MoveProblem, StepProblem } from '@/lib/domain/plans/planProblems';
import { MAX_PLAYERS_PER_CLUB } from '@/lib/domain/squad/clubLimit';
import { MAX_TRANSFER_COUNT } from '@/lib/domain/squad/freeTransfers';
import {
  calculateMadeTransfersPointsCost,
  isAfterFreeHit,
  type SquadState,
} from '@/lib/domain/squad/squadState';
import { CHIP_LABELS } from '@/lib/format/labels';
import { formatCount, formatInteger, formatPrice } from '@/lib/format/numbers';
import type { GameIndex } from '@/types/game';
import type { PlannedMove, PlanStep } from '@/types/plan';

export const CLUB_LIMIT_LABEL = `Max ${MAX_PLAYERS_PER_CLUB} per club`;

export const CHIP_ERROR_LABELS: Record<ChipError, string> = {
  outsideWindow: 'Not available in this gameweek',
  used: 'Already used or planned earlier',
  firstGameweek: 'Not available in your first gameweek',
  consecutiveFreeHit: 'Not straight after a Free Hit',
  otherChipActive: 'Another chip is active',
  unavailable: 'Not available',
};

/** What the plan starts from; null for a manager who has made no transfer yet. */
export function describeSquadState(state: SquadState, teamName: string): string | null {
  const { source, gameweek, madeTransferCount } = state;
  if (source === 'public') {
    return isAfterFreeHit(state)
      ? `${teamName} before the GW ${gameweek - 1} Free Hit`
      : `${teamName} as of the GW ${gameweek - 1} deadline`;
  }
  if (madeTransferCount === 0) return null;
  const pointsCost = calculateMadeTransfersPointsCost(state, state.activeChip);
  const hit = pointsCost > 0 ? ` · ${formatInteger(-pointsCost)} hit` : '';
  return `${formatCount(madeTransferCount, 'transfer')} made for GW ${gameweek}${hit}`;
}

export function describeShortfall(shortfallTenths: number): string {
  return `Short by ${formatPrice(shortfallTenths)}`;
}

export function describeStepProblem(game: GameIndex, problem: StepProblem): string {
  switch (problem.kind) {
    case 'short':
      return describeShortfall(problem.shortfallTenths);
    case 'invalidMoves':
      return `${formatCount(problem.moveCount, 'move')} can’t be made`;
    case 'clubLimit':
      return `${CLUB_LIMIT_LABEL}: ${problem.playerCount} from ${getClub(game, problem.clubId).name}`;
    case 'chip':
      return `${CHIP_LABELS[problem.chip]}: ${CHIP_ERROR_LABELS[problem.error]}`;
    case 'vacancies':
      return `Choose ${formatCount(problem.vacancyCount, 'replacement')}`;
    case 'transferCap':
      return `Max ${MAX_TRANSFER_COUNT} transfers in a gameweek`;
  }
}

export function describeMoveProblem(
  game: GameIndex,
  { outId, inId }: PlannedMove,
  problem: MoveProblem,
): string {
  switch (problem.kind) {
    case 'notInSquad':
      return `${getPlayerName(game, outId)} isn’t in your squad by then`;
    case 'alreadyInSquad':
      return `${getPlayerName(game, inId)} is already in your squad`;
    case 'unavailable':
      return `${getPlayerName(game, inId)} has left the league`;
    case 'positionMismatch':
      return 'These players have different positions';
    case 'clubLimit':
      return CLUB_LIMIT_LABEL;
    case 'unaffordable':
      return 'Over budget';
    case 'priceChange': {
      const direction = problem.changeTenths > 0 ? 'risen' : 'fallen';
      const amount = formatPrice(Math.abs(problem.changeTenths));
      return `${getPlayerName(game, problem.playerId)} has ${direction} ${amount} since you planned this`;
    }
  }
}

/** "3 moves · Wildcard". */
export function describeSteps(steps: readonly PlanStep[]): string {
  const moveCount = steps.reduce((count, { moves }) => count + moves.length, 0);
  const chipLabels = steps.flatMap(({ chip }) => (chip ? CHIP_LABELS[chip] : []));
  return [moveCount === 0 ? 'No moves' : formatCount(moveCount, 'move'), ...chipLabels].join(' · ');
}

export function describeFixtureCounts({ blankCount, doubleCount }: FixtureCounts): string {
  const parts = [
    blankCount > 0 && `${blankCount} with no match`,
    doubleCount > 0 && `${doubleCount} with two matches`,
  ];
  return parts.filter(Boolean).join(' · ') || 'All have one match';
}
