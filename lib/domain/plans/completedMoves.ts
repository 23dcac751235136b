import { findPlayedChip } from '@/lib/domain/squad/chips';
import { listPermanentTransfers } from '@/lib/domain/squad/sellPrice';
import { hasPlayer, type SquadState } from '@/lib/domain/squad/squadState';
import type { Transfer } from '@/types/entry';
import type { Move, PlannedMove, PlanStep } from '@/types/plan';

import { omitEmptySteps } from './planEdits';

/** The players that an entry sold and bought in one gameweek. Their pairing is irrelevant. */
interface GameweekChanges {
  gameweek: number;
  outIds: number[];
  inIds: number[];
}

function groupTransfers(transfers: readonly Transfer[]): GameweekChanges[] {
  return [...new Set(transfers.map(({ gameweek }) => gameweek))].map((gameweek) => {
    const rows = transfers.filter((transfer) => transfer.gameweek === gameweek);
    return {
      gameweek,
      outIds: rows.map(({ outId }) => outId),
      inIds: rows.map(({ inId }) => inId),
    };
  });
}

/** A signed-in manager's transfers since the last deadline, which are not public yet. */
function getUnpublishedChanges(state: SquadState): GameweekChanges {
  const { gameweek, openingSquad } = state;
  return {
    gameweek,
    outIds: openingSquad.members
      .map(({ playerId }) => playerId)
      .filter((id) => !hasPlayer(state, id)),
    inIds: state.members
      .map(({ playerId }) => playerId)
      .filter((id) => !hasPlayer(openingSquad, id)),
  };
}

function includesMove({ outIds, inIds }: GameweekChanges, { outId, inId }: PlannedMove): boolean {
  return inId !== null && outIds.includes(outId) && inIds.includes(inId);
}

/**
 * Removes the moves and chips that the entry has really made. Each removal needs a matching
 * transfer, so outdated input can keep a move for longer but cannot lose one.
 */
export function dropCompletedMoves(
  state: SquadState,
  transfers: readonly Transfer[],
  steps: readonly PlanStep[],
): PlanStep[] {
  const changes = [...groupTransfers(transfers), getUnpublishedChanges(state)];
  const playedChips = state.activeChip
    ? [...state.playedChips, { chip: state.activeChip, gameweek: state.gameweek }]
    : state.playedChips;
  const permanentChanges = listPermanentTransfers(changes, playedChips);
  const plannedInIds = steps.flatMap(({ moves }) => moves.map(({ inId }) => inId));

  function isMadeInOtherGameweek(move: PlannedMove): boolean {
    const canOwnPlayer = hasPlayer(state, move.outId) || plannedInIds.includes(move.outId);
    const isInEffect = !canOwnPlayer && move.inId !== null && hasPlayer(state, move.inId);
    return isInEffect && permanentChanges.some((change) => includesMove(change, move));
  }

  function isPending(move: PlannedMove, gameweek: number): boolean {
    if (move.inId === null) return gameweek >= state.gameweek;
    const isMadeAsPlanned = changes.some(
      (change) => change.gameweek === gameweek && includesMove(change, move),
    );
    return !isMadeAsPlanned && !isMadeInOtherGameweek(move);
  }

  return omitEmptySteps(
    steps.map(({ gameweek, chip, moves }) => ({
      gameweek,
      chip: chip === findPlayedChip(playedChips, gameweek) ? null : chip,
      moves: moves.filter((move) => isPending(move, gameweek)),
    })),
  );
}

/** Removes `submittedMoves` from the step of `gameweek`, and leaves the other steps as they are. */
export function dropSubmittedMoves(
  steps: readonly PlanStep[],
  gameweek: number,
  submittedMoves: readonly Move[],
): PlanStep[] {
  const isSubmitted = ({ outId, inId }: PlannedMove): boolean =>
    submittedMoves.some((move) => move.outId === outId && move.inId === inId);
  return omitEmptySteps(
    steps.map((step) =>
      step.gameweek === gameweek
        ? { ...step, moves: step.moves.filter((move) => !isSubmitted(move)) }
        : step,
    ),
  );
}
