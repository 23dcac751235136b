import { hashKey } from '@tanstack/react-query';

import { getSquadGameweek } from '@/lib/domain/squad/publicSquadState';
import type { QueryDefinition } from '@/lib/queries/serverData';
import type { CoreRuntime } from '@/lib/runtime/coreRuntime';
import { selectDefaultTeam, selectWidgetTeam } from '@/lib/teams/teamSelectors';
import type { EntryPicks } from '@/types/entry';
import type { GameIndex } from '@/types/game';
import type { FollowedTeam } from '@/types/team';

/** The team that notifications are about; null while all of them are off or the team has expired. */
export function getNotificationTeam({ stores }: CoreRuntime, season: number): FollowedTeam | null {
  const team = selectDefaultTeam(stores.teams.getState());
  const isEnabled = stores.notifications.getState().enabledKinds.length > 0;
  return isEnabled && team?.season === season ? team : null;
}

/** The picks that hold the team's lasting squad: under a free hit, those of the gameweek before. */
export function getSquadQuery(
  { serverData, queries }: CoreRuntime,
  { season, entryId }: FollowedTeam,
  gameweek: number,
): QueryDefinition<EntryPicks | null> {
  const picks = serverData.read(queries.getPicksQuery(season, entryId, gameweek));
  return queries.getPicksQuery(season, entryId, picks ? getSquadGameweek(picks) : gameweek);
}

/** The picks that the widget and notifications need in the current gameweek, each once. */
export function listTrackedPicksQueries(
  runtime: CoreRuntime,
  { season, currentGameweek }: GameIndex,
): QueryDefinition<EntryPicks | null>[] {
  if (!currentGameweek) return [];
  const notificationTeam = getNotificationTeam(runtime, season);
  const picksQueries = [
    selectWidgetTeam(runtime.stores.teams.getState()),
    notificationTeam,
  ].flatMap((team) =>
    team?.season === season
      ? runtime.queries.getPicksQuery(season, team.entryId, currentGameweek.id)
      : [],
  );
  if (notificationTeam)
    picksQueries.push(getSquadQuery(runtime, notificationTeam, currentGameweek.id));
  return [...new Map(picksQueries.map((query) => [hashKey(query.queryKey), query])).values()];
}
