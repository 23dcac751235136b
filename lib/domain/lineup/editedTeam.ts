import { findChipError, type ChipError } from '@/lib/domain/plans/evaluatePlan';
import { findChipRestriction, isTransferChip } from '@/lib/domain/squad/chips';
import type { SquadState } from '@/lib/domain/squad/squadState';
import type { ChipName, GameIndex } from '@/types/game';
import type { ChipChoice, Lineup, LineupChip, LineupEdits } from '@/types/lineup';

import { createLineup, hasSamePlayers, isSameLineup } from './lineup';
import { reconcileLineup } from './lineupEdits';

/** The saved team with the user's edits applied. */
export interface EditedTeam {
  savedLineup: Lineup;
  lineup: Lineup;
  chipChoice: ChipChoice;
  /** The chip in effect once the edits are saved. */
  chip: ChipName | null;
  hasChanges: boolean;
  /** The edits named a player or chip that the team no longer has. */
  isAdjusted: boolean;
}

/** Why a lineup save cannot activate `chip`. An active bench boost or triple captain can be replaced. */
export function findLineupChipError(
  game: GameIndex,
  state: SquadState,
  chip: ChipName,
): ChipError | null {
  const error = findChipError(game, state, chip);
  const canReplace =
    error === 'otherChipActive' && !isTransferChip(state.activeChip) && !isTransferChip(chip);
  return canReplace ? findChipRestriction(game, state, chip, state.gameweek) : error;
}

/** The `chip` of a lineup POST. Null cancels a bench boost or triple captain, and nothing else. */
export function resolveLineupChip(
  choice: ChipChoice,
  activeChip: ChipName | null,
): LineupChip | null {
  if (choice === 'unchanged') return isTransferChip(activeChip) ? null : activeChip;
  return choice === 'none' ? null : choice;
}

export function applyLineupEdits(
  game: GameIndex,
  state: SquadState,
  edits: LineupEdits,
): EditedTeam {
  const savedLineup = createLineup(game, state.members);
  const lineup = edits.lineup ? reconcileLineup(game, edits.lineup, savedLineup) : savedLineup;
  const chosenChip = resolveLineupChip(edits.chipChoice, null);
  const isChipDropped =
    chosenChip !== null && findLineupChipError(game, state, chosenChip) !== null;
  const chipChoice = isChipDropped ? 'unchanged' : edits.chipChoice;
  const chip = isTransferChip(state.activeChip)
    ? state.activeChip
    : resolveLineupChip(chipChoice, state.activeChip);

  return {
    savedLineup,
    lineup,
    chipChoice,
    chip,
    hasChanges: !isSameLineup(lineup, savedLineup) || chip !== state.activeChip,
    isAdjusted:
      isChipDropped || (edits.lineup !== null && !hasSamePlayers(edits.lineup, savedLineup)),
  };
}
