import { resolveLineupChip } from '@/lib/domain/lineup/editedTeam';
import { isSameLineup } from '@/lib/domain/lineup/lineup';
import type { CoreRuntime } from '@/lib/runtime/coreRuntime';
import type { LineupDraftState } from '@/lib/storage/stores/lineupDraftStore';
import type { LineupEdits } from '@/types/lineup';
import type { Submission } from '@/types/submission';
import type { FollowedTeam } from '@/types/team';

export const NO_EDITS: LineupEdits = { lineup: null, chipChoice: 'unchanged' };

export function selectLineupEdits(
  { drafts }: LineupDraftState,
  team: FollowedTeam,
  gameweek: number,
): LineupEdits {
  return (
    drafts.find(
      (draft) =>
        draft.teamId === team.id && draft.season === team.season && draft.gameweek === gameweek,
    ) ?? NO_EDITS
  );
}

/** Drops the edits that `saved` has made permanent. Edits made since it was sent stay. */
export function removeSavedEdits(
  runtime: CoreRuntime,
  team: FollowedTeam,
  saved: Submission,
): void {
  if (saved.kind !== 'lineup') return;
  const { lineup, chipChoice } = selectLineupEdits(
    runtime.stores.lineupDrafts.getState(),
    team,
    saved.gameweek,
  );
  setLineupEdits(runtime, team, saved.gameweek, {
    lineup: lineup && isSameLineup(lineup, saved.lineup) ? null : lineup,
    chipChoice: resolveLineupChip(chipChoice, saved.chip) === saved.chip ? 'unchanged' : chipChoice,
  });
}

/** Replaces the team's draft, including one of an earlier gameweek. */
export function setLineupEdits(
  { stores }: CoreRuntime,
  team: FollowedTeam,
  gameweek: number,
  { lineup, chipChoice }: LineupEdits,
): void {
  const isEmpty = lineup === null && chipChoice === 'unchanged';
  stores.lineupDrafts.setState(({ drafts }) => ({
    drafts: [
      ...drafts.filter(({ teamId }) => teamId !== team.id),
      ...(isEmpty ? [] : [{ teamId: team.id, season: team.season, gameweek, lineup, chipChoice }]),
    ],
  }));
}
