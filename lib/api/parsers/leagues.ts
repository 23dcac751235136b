import { z } from 'zod';

import type {
  HeadToHeadMatchPage,
  HeadToHeadPage,
  StandingRow,
  StandingsPage,
} from '@/types/league';

import {
  joinNames,
  optionalNumber,
  optionalText,
  parseOptionalTimestamp,
  parseRank,
} from './fields';

const paginationSchema = z.object({ page: z.number(), has_next: z.boolean() });

const envelopeSchema = z.object({
  last_updated_data: optionalText,
  league: z.object({ id: z.number(), name: z.string(), start_event: optionalNumber }),
  new_entries: z
    .object({
      has_next: z.boolean().nullish(),
      results: z.array(
        z.object({
          entry: z.number(),
          entry_name: z.string(),
          player_first_name: optionalText,
          player_last_name: optionalText,
        }),
      ),
    })
    .nullish(),
  standings: paginationSchema,
});

const rankedRowSchema = z.object({
  entry_name: z.string(),
  player_name: optionalText,
  rank: z.number(),
  last_rank: optionalNumber,
  rank_sort: optionalNumber,
  total: z.number(),
});

function mapEnvelope(
  response: z.infer<typeof envelopeSchema>,
  generatedAtMs: number,
): Omit<StandingsPage, 'rows'> {
  return {
    leagueId: response.league.id,
    firstGameweek: response.league.start_event ?? 1,
    page: response.standings.page,
    hasNextPage: response.standings.has_next || Boolean(response.new_entries?.has_next),
    calculatedAtMs: parseOptionalTimestamp(response.last_updated_data),
    generatedAtMs,
    newMembers: (response.new_entries?.results ?? []).map((row) => ({
      entryId: row.entry,
      teamName: row.entry_name,
      managerName: joinNames(row.player_first_name, row.player_last_name),
    })),
  };
}

function mapRankedRow(
  row: z.infer<typeof rankedRowSchema>,
): Omit<StandingRow, 'entryId' | 'totalPoints' | 'gameweekPoints'> {
  return {
    teamName: row.entry_name,
    managerName: row.player_name ?? '',
    rank: row.rank,
    lastRank: parseRank(row.last_rank),
    sortOrder: row.rank_sort ?? row.rank,
  };
}

const classicSchema = envelopeSchema.extend({
  standings: paginationSchema.extend({
    results: z.array(rankedRowSchema.extend({ entry: z.number(), event_total: z.number() })),
  }),
});

/** Maps `leagues-classic/{leagueId}/standings/`. */
export function parseStandingsPage(body: unknown, generatedAtMs: number): StandingsPage {
  const response = classicSchema.parse(body);
  return {
    ...mapEnvelope(response, generatedAtMs),
    rows: response.standings.results.map((row) => ({
      ...mapRankedRow(row),
      entryId: row.entry,
      totalPoints: row.total,
      gameweekPoints: row.event_total,
    })),
  };
}

const headToHeadSchema = envelopeSchema.extend({
  standings: paginationSchema.extend({
    results: z.array(
      rankedRowSchema.extend({
        entry: optionalNumber,
        matches_won: z.number(),
        matches_drawn: z.number(),
        matches_lost: z.number(),
        points_for: z.number(),
      }),
    ),
  }),
});

/** Maps `leagues-h2h/{leagueId}/standings/`. */
export function parseHeadToHeadPage(body: unknown, generatedAtMs: number): HeadToHeadPage {
  const response = headToHeadSchema.parse(body);
  return {
    ...mapEnvelope(response, generatedAtMs),
    rows: response.standings.results.map((row) => ({
      ...mapRankedRow(row),
      entryId: row.entry ?? null,
      leaguePoints: row.total,
      winCount: row.matches_won,
      drawCount: row.matches_drawn,
      lossCount: row.matches_lost,
      pointsFor: row.points_for,
    })),
  };
}

const matchPageSchema = paginationSchema.extend({
  results: z.array(
    z.object({
      event: z.number(),
      is_bye: z.boolean().nullish(),
      is_knockout: z.boolean().nullish(),
      entry_1_entry: optionalNumber,
      entry_1_name: optionalText,
      entry_1_player_name: optionalText,
      entry_1_points: z.number(),
      entry_1_win: optionalNumber,
      entry_1_draw: optionalNumber,
      entry_1_loss: optionalNumber,
      entry_2_entry: optionalNumber,
      entry_2_name: optionalText,
      entry_2_player_name: optionalText,
      entry_2_points: z.number(),
    }),
  ),
});

/** Maps `leagues-h2h-matches/league/{leagueId}/`. */
export function parseHeadToHeadMatchPage(body: unknown): HeadToHeadMatchPage {
  const response = matchPageSchema.parse(body);
  return {
    page: response.page,
    hasNextPage: response.has_next,
    matches: response.results.map((row) => ({
      gameweek: row.event,
      isBye: row.is_bye ?? false,
      isKnockout: row.is_knockout ?? false,
      hasResult: Boolean(row.entry_1_win || row.entry_1_draw || row.entry_1_loss),
      sides: [
        {
          entryId: row.entry_1_entry ?? null,
          teamName: row.entry_1_name ?? '',
          managerName: row.entry_1_player_name ?? '',
          points: row.entry_1_points,
        },
        {
          entryId: row.entry_2_entry ?? null,
          teamName: row.entry_2_name ?? '',
          managerName: row.entry_2_player_name ?? '',
          points: row.entry_2_points,
        },
      ],
    })),
  };
}
