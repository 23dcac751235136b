import type { CoreRuntime } from '@/lib/runtime/coreRuntime';
import type { LineupDraftState } from '@/lib/storage/stores/lineupDraftStore';
import type { LineupEdits } from '@/types/lineup';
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
