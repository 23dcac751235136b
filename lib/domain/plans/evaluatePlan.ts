import { listGameweekIds } from '@/lib/domain/game/gameweeks';
import {
  findChipRestriction,
  listAvailableChips,
  type ChipHistory,
  type ChipRestriction,
} from '@/lib/domain/squad/chips';
import { countPlayersByClub, type ClubCount } from '@/lib/domain/squad/clubLimit';
import {
  calculateTransferPointsCost,
  countRemainingFreeTransfers,
  rollOverFreeTransfers,
} from '@/lib/domain/squad/freeTransfers';
import type { Squad, SquadState } from '@/lib/domain/squad/squadState';
import type { ChipName, GameIndex } from '@/types/game';
import type { PlanStep } from '@/types/plan';

import { evaluateMoves, type MoveEvaluation } from './evaluateMoves';
import { getStep } from './planEdits';

export const PLAN_GAMEWEEK_COUNT = 5;

export type ChipError = ChipRestriction | 'otherChipActive' | 'unavailable';

export interface StepEvaluation {
  gameweek: number;
  /** The state before this gameweek's planned moves and chip. */
  openingState: SquadState;
  moves: MoveEvaluation[];
  /** The squad for the gameweek. It still holds the players of `vacantIds`. */
  squad: Squad;
  /** Removed players who have no replacement yet. */
  vacantIds: number[];
  /** The bank after the moves, including the sale of `vacantIds`. Negative when short. */
  budgetTenths: number;
  /** Without `vacantIds`. */
  clubCounts: ClubCount[];
  /** The complete moves that have no error. */
  transferCount: number;
  /** Available to the planned moves. Null means unlimited. */
  freeTransferCount: number | null;
  transferPointsCost: number;
  plannedChip: ChipName | null;
  /** Why `plannedChip` cannot be played. It then has no effect. */
  chipError: ChipError | null;
  /** The chip in effect, whether planned or already active. */
  chip: ChipName | null;
}

/** Why `chip` cannot be planned for `state.gameweek`; null when it can. */
export function findChipError(
  game: GameIndex,
  state: SquadState,
  chip: ChipName,
): ChipError | null {
  if (state.activeChip !== null) return state.activeChip === chip ? null : 'otherChipActive';
  if (state.availableChips.includes(chip)) return null;
  return findChipRestriction(game, state, chip, state.gameweek) ?? 'unavailable';
}

function evaluateStep(game: GameIndex, state: SquadState, step: PlanStep): StepEvaluation {
  const { moves, squad } = evaluateMoves(game, state, step.moves);
  const validMoves = moves.filter(({ error }) => error === null);
  const vacancies = validMoves.filter(({ inId }) => inId === null);
  const vacantIds = vacancies.map(({ outId }) => outId);
  const transferCount = validMoves.length - vacancies.length;
  const chipError = step.chip && findChipError(game, state, step.chip);
  const chip = state.activeChip ?? (chipError ? null : step.chip);
  const freeTransferCount = countRemainingFreeTransfers({
    freeTransferCount: state.freeTransferCount,
    transferCount: state.madeTransferCount,
    chip,
  });

  return {
    gameweek: step.gameweek,
    openingState: state,
    moves,
    squad,
    vacantIds,
    budgetTenths: vacancies.reduce(
      (sum, { sellPriceTenths }) => sum + (sellPriceTenths ?? 0),
      squad.bankTenths,
    ),
    clubCounts: countPlayersByClub(
      game,
      squad.members.map(({ playerId }) => playerId).filter((id) => !vacantIds.includes(id)),
    ),
    transferCount,
    freeTransferCount,
    transferPointsCost: calculateTransferPointsCost(freeTransferCount, transferCount),
    plannedChip: step.chip,
    chipError,
    chip,
  };
}

function getFollowingState(game: GameIndex, step: StepEvaluation): SquadState {
  const { openingState: state, chip } = step;
  const gameweek = step.gameweek + 1;
  const squad = chip === 'freehit' ? state.openingSquad : step.squad;
  const chipHistory: ChipHistory = {
    firstGameweek: state.firstGameweek,
    playedChips: [...state.playedChips, ...(chip ? [{ chip, gameweek: step.gameweek }] : [])],
  };
  return {
    ...squad,
    ...chipHistory,
    source: state.source,
    gameweek,
    freeTransferCount: rollOverFreeTransfers({
      freeTransferCount: state.freeTransferCount,
      transferCount: state.madeTransferCount + step.transferCount,
      chip,
    }),
    madeTransferCount: 0,
    activeChip: null,
    availableChips: listAvailableChips(game, chipHistory, gameweek),
    openingSquad: squad,
  };
}

/** One row for each of up to 5 gameweeks from `state.gameweek`, each starting from the one before. */
export function evaluatePlan(
  game: GameIndex,
  state: SquadState,
  steps: readonly PlanStep[],
): StepEvaluation[] {
  const evaluations: StepEvaluation[] = [];
  for (const id of listGameweekIds(game, state.gameweek, PLAN_GAMEWEEK_COUNT)) {
    const previous = evaluations.at(-1);
    const openingState = previous ? getFollowingState(game, previous) : state;
    evaluations.push(evaluateStep(game, openingState, getStep(steps, id)));
  }
  return evaluations;
}
