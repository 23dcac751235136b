import { useActiveTeam, useGame } from '@/hooks/useGame';
import { useRuntime } from '@/hooks/useRuntime';
import { useUserStore } from '@/hooks/useUserStore';
import { applyLineupEdits, type EditedTeam } from '@/lib/domain/lineup/editedTeam';
import { isSameLineup } from '@/lib/domain/lineup/lineup';
import type { SquadState } from '@/lib/domain/squad/squadState';
import { NO_EDITS, selectLineupEdits, setLineupEdits } from '@/lib/manager/lineupDrafts';
import type { Lineup, LineupChip, LineupEdits } from '@/types/lineup';

export interface LineupEditor extends EditedTeam {
  state: SquadState;
  setLineup: (lineup: Lineup) => void;
  setChip: (chip: LineupChip | null) => void;
  /** Replaces the stored edits with their adjusted form. */
  acceptAdjustment: () => void;
  discardEdits: () => void;
}

/** The active team's stored edits, revalidated against `state`. Null while there is no state. */
export function useLineupEditor(state: SquadState | null | undefined): LineupEditor | null {
  const runtime = useRuntime();
  const game = useGame();
  const team = useActiveTeam();
  const edits = useUserStore('lineupDrafts', (drafts) =>
    selectLineupEdits(drafts, team, state?.gameweek ?? 0),
  );
  if (!state) return null;

  const editedTeam = applyLineupEdits(game, state, edits);
  const updateEdits = (changes: Partial<LineupEdits>): void => {
    const { lineup, chipChoice } = { ...editedTeam, ...changes };
    setLineupEdits(runtime, team, state.gameweek, {
      lineup: lineup && isSameLineup(lineup, editedTeam.savedLineup) ? null : lineup,
      chipChoice,
    });
  };

  return {
    ...editedTeam,
    state,
    setLineup: (lineup) => updateEdits({ lineup }),
    setChip: (chip) =>
      updateEdits({ chipChoice: chip === state.activeChip ? 'unchanged' : (chip ?? 'none') }),
    acceptAdjustment: () => updateEdits({}),
    discardEdits: () => updateEdits(NO_EDITS),
  };
}
