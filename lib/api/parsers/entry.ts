import { z } from 'zod';

import type { Entry } from '@/types/entry';
import type { League } from '@/types/league';

import { joinNames, parseRank } from './fields';

const OVERALL_LEAGUE_ID = 314;
const SEASON_PHASE = 1;

const leagueRowSchema = z.object({
  id: z.number(),
  name: z.string(),
  league_type: z.string().nullish(),
  start_event: z.number().nullish(),
  entry_rank: z.number().nullish(),
  entry_last_rank: z.number().nullish(),
  rank_count: z.number().nullish(),
  active_phases: z.array(z.object({ phase: z.number(), total: z.number().nullish() })).nullish(),
});

const entryResponseSchema = z.object({
  id: z.number(),
  name: z.string(),
  player_first_name: z.string().nullish(),
  player_last_name: z.string().nullish(),
  started_event: z.number(),
  current_event: z.number().nullish(),
  summary_overall_points: z.number().nullish(),
  summary_event_points: z.number().nullish(),
  summary_overall_rank: z.number().nullish(),
  favourite_team: z.number().nullish(),
  leagues: z.object({ classic: z.array(leagueRowSchema), h2h: z.array(leagueRowSchema).nullish() }),
});

function mapLeague(row: z.infer<typeof leagueRowSchema>, format: League['format']): League {
  return {
    id: row.id,
    name: row.name,
    format,
    isPrivate: row.league_type === 'x',
    firstGameweek: row.start_event ?? 1,
    rank: parseRank(row.entry_rank),
    lastRank: parseRank(row.entry_last_rank),
    memberCount: row.rank_count ?? null,
    totalPoints: row.active_phases?.find(({ phase }) => phase === SEASON_PHASE)?.total ?? null,
  };
}

/** Maps `entry/{entryId}/`. */
export function parseEntry(body: unknown): Entry {
  const entry = entryResponseSchema.parse(body);
  const classicLeagues = entry.leagues.classic.map((row) => mapLeague(row, 'classic'));
  const headToHeadLeagues = (entry.leagues.h2h ?? []).map((row) => mapLeague(row, 'headToHead'));
  const overallLeague = classicLeagues.find((league) => league.id === OVERALL_LEAGUE_ID);

  return {
    id: entry.id,
    teamName: entry.name,
    managerName: joinNames(entry.player_first_name, entry.player_last_name),
    firstGameweek: entry.started_event,
    currentGameweek: entry.current_event ?? null,
    totalPoints: entry.summary_overall_points ?? null,
    gameweekPoints: entry.summary_event_points ?? null,
    overallRank: overallLeague?.rank ?? parseRank(entry.summary_overall_rank),
    lastOverallRank: overallLeague?.lastRank ?? null,
    favouriteClubId: entry.favourite_team ?? null,
    leagues: [...classicLeagues, ...headToHeadLeagues],
  };
}
