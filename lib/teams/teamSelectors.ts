import type { TeamState } from '@/lib/storage/stores/teamStore';
import type { FollowedTeam } from '@/types/team';

export function selectDefaultTeam({ teams, defaultTeamId }: TeamState): FollowedTeam | null {
  return teams.find(({ id }) => id === defaultTeamId) ?? teams[0] ?? null;
}

/** The team with `teamId`, or the default team when there is none. */
export function selectTeamOrDefault(state: TeamState, teamId: string | null): FollowedTeam | null {
  return state.teams.find(({ id }) => id === teamId) ?? selectDefaultTeam(state);
}

export function selectWidgetTeam(state: TeamState): FollowedTeam | null {
  return selectTeamOrDefault(state, state.widgetTeamId);
}

export function selectTeamByEntry(
  { teams }: TeamState,
  season: number,
  entryId: number,
): FollowedTeam | null {
  return teams.find((team) => team.season === season && team.entryId === entryId) ?? null;
}
