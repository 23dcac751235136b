import type { CoreRuntime } from '@/lib/runtime/coreRuntime';
import type { Entry } from '@/types/entry';
import type { FollowedTeam } from '@/types/team';

import { selectTeamByEntry, selectTeamOrDefault } from './teamSelectors';

export interface EntryLookup {
  season: number;
  entry: Entry;
}

/** Looks an entry up without storing it. The season comes from the service, not from the cache. */
export async function lookUpEntry(
  { api, serverData, queries }: CoreRuntime,
  entryId: number,
): Promise<EntryLookup> {
  const [game, entry] = await Promise.all([
    serverData.fetchIfStale(queries.getGameQuery()),
    api.fetchEntry(entryId),
  ]);
  return { season: game.season, entry };
}

/** The team that the screens show: the user's last choice, otherwise the default team. */
export function getActiveTeam({ stores, selection }: CoreRuntime): FollowedTeam | null {
  return selectTeamOrDefault(stores.teams.getState(), selection.getState().activeTeamId);
}

export function setActiveTeam({ selection }: CoreRuntime, teamId: string): void {
  selection.setState({ activeTeamId: teamId });
}

export function updateTeam(
  { stores }: CoreRuntime,
  teamId: string,
  changes: Partial<FollowedTeam>,
): void {
  stores.teams.setState(({ teams }) => ({
    teams: teams.map((team) => (team.id === teamId ? { ...team, ...changes } : team)),
  }));
}

/**
 * Follows an entry, or returns the team that already follows it.
 *
 * @param expiredTeam A team of an earlier season that takes the entry over and keeps its local id.
 */
export function followEntry(
  runtime: CoreRuntime,
  { season, entry }: EntryLookup,
  expiredTeam?: FollowedTeam,
): FollowedTeam {
  const { stores, serverData, queries, clock } = runtime;
  serverData.write(queries.getEntryQuery(season, entry.id), entry);
  const existingTeam = selectTeamByEntry(stores.teams.getState(), season, entry.id);
  if (existingTeam) return existingTeam;

  const team: FollowedTeam = {
    id: expiredTeam?.id ?? `${season}-${entry.id}`,
    season,
    entryId: entry.id,
    teamName: entry.teamName,
    managerName: entry.managerName,
    addedAtMs: expiredTeam?.addedAtMs ?? clock.getNowMs(),
  };
  if (expiredTeam) updateTeam(runtime, team.id, team);
  else stores.teams.setState(({ teams }) => ({ teams: [...teams, team] }));
  return team;
}

/** Deletes the team with its plans, drafts, cached picks and league tables. */
export function deleteTeam(
  { stores, serverData, queries }: CoreRuntime,
  team: FollowedTeam,
): Promise<void> {
  const entry = serverData.read(queries.getEntryQuery(team.season, team.entryId));
  const leagueIds = new Set<number | undefined>(entry?.leagues.map(({ id }) => id));
  for (const store of Object.values(stores)) store.removeTeam(team.id);
  return serverData.remove(
    ([, scope]) =>
      scope.season === team.season &&
      (scope.entryId === team.entryId || leagueIds.has(scope.leagueId)),
  );
}
