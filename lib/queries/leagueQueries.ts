import type { CoreRuntime } from '@/lib/runtime/coreRuntime';
import {
  headToHeadMatchPageSchema,
  headToHeadPageSchema,
  standingsPageSchema,
  type HeadToHeadMatchPage,
  type HeadToHeadPage,
  type StandingsPage,
} from '@/types/league';

import type { QueryDefinition } from './serverData';

/** `gameweek` is the current one, 0 in preseason, so that a stored page never outlives it. */
export interface LeaguePageScope {
  season: number;
  gameweek: number;
  leagueId: number;
  page: number;
}

export function getStandingsQuery(
  { api, queries }: CoreRuntime,
  scope: LeaguePageScope,
): QueryDefinition<StandingsPage> {
  return queries.defineSeasonQuery({
    key: ['standings', scope],
    schema: standingsPageSchema,
    fetchData: () => api.fetchStandingsPage(scope.leagueId, scope.page),
  });
}

export function getHeadToHeadStandingsQuery(
  { api, queries }: CoreRuntime,
  scope: LeaguePageScope,
): QueryDefinition<HeadToHeadPage> {
  return queries.defineSeasonQuery({
    key: ['headToHeadStandings', scope],
    schema: headToHeadPageSchema,
    fetchData: () => api.fetchHeadToHeadPage(scope.leagueId, scope.page),
  });
}

export function getHeadToHeadMatchesQuery(
  { api, queries }: CoreRuntime,
  scope: LeaguePageScope,
): QueryDefinition<HeadToHeadMatchPage> {
  return queries.defineSeasonQuery({
    key: ['headToHeadMatches', scope],
    schema: headToHeadMatchPageSchema,
    fetchData: () => api.fetchHeadToHeadMatchPage(scope.leagueId, scope.gameweek, scope.page),
  });
}
