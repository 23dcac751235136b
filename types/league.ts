import { z } from 'zod';

/** A league as listed on one entry. */
export const leagueSchema = z.object({
  id: z.number(),
  name: z.string(),
  format: z.enum(['classic', 'headToHead']),
  isPrivate: z.boolean(),
  firstGameweek: z.number(),
  /** Null while the entry is unranked. */
  rank: z.number().nullable(),
  lastRank: z.number().nullable(),
  memberCount: z.number().nullable(),
  /** The entry's total in a classic league, counted from `firstGameweek`. */
  totalPoints: z.number().nullable(),
});
export type League = z.infer<typeof leagueSchema>;

const memberSchema = z.object({
  entryId: z.number(),
  teamName: z.string(),
  managerName: z.string(),
});
export type LeagueMember = z.infer<typeof memberSchema>;

const rankedMemberSchema = memberSchema.extend({
  rank: z.number(),
  lastRank: z.number().nullable(),
  /** The service's unique ordering, which breaks ties. */
  sortOrder: z.number(),
});

const standingRowSchema = rankedMemberSchema.extend({
  /** After transfer costs, including the current gameweek's. */
  totalPoints: z.number(),
  /** Before transfer costs and automatic substitutions. */
  gameweekPoints: z.number(),
});
export type StandingRow = z.infer<typeof standingRowSchema>;

const pageSchema = z.object({
  leagueId: z.number(),
  firstGameweek: z.number(),
  page: z.number(),
  /** More rows or more new members follow. */
  hasNextPage: z.boolean(),
  /** When the service last recalculated the table; null in preseason. */
  calculatedAtMs: z.number().nullable(),
  /** When the service produced the response. */
  generatedAtMs: z.number(),
  /** Members without a score yet. */
  newMembers: z.array(memberSchema),
});

export const standingsPageSchema = pageSchema.extend({ rows: z.array(standingRowSchema) });
export type StandingsPage = z.infer<typeof standingsPageSchema>;

const headToHeadRowSchema = rankedMemberSchema.extend({
  /** Null for the league's average opponent. */
  entryId: z.number().nullable(),
  /** 3 per win, 1 per draw. */
  leaguePoints: z.number(),
  winCount: z.number(),
  drawCount: z.number(),
  lossCount: z.number(),
  pointsFor: z.number(),
});
export type HeadToHeadRow = z.infer<typeof headToHeadRowSchema>;

export const headToHeadPageSchema = pageSchema.extend({ rows: z.array(headToHeadRowSchema) });
export type HeadToHeadPage = z.infer<typeof headToHeadPageSchema>;

const matchSideSchema = z.object({
  /** Null for the average opponent or a bye. */
  entryId: z.number().nullable(),
  teamName: z.string(),
  managerName: z.string(),
  /** After transfer costs. */
  points: z.number(),
});
export type HeadToHeadSide = z.infer<typeof matchSideSchema>;

const headToHeadMatchSchema = z.object({
  gameweek: z.number(),
  isBye: z.boolean(),
  isKnockout: z.boolean(),
  /** True once the service has recorded a win, draw or loss. */
  hasResult: z.boolean(),
  sides: z.tuple([matchSideSchema, matchSideSchema]),
});
export type HeadToHeadMatch = z.infer<typeof headToHeadMatchSchema>;

export const headToHeadMatchPageSchema = z.object({
  page: z.number(),
  hasNextPage: z.boolean(),
  matches: z.array(headToHeadMatchSchema),
});
export type HeadToHeadMatchPage = z.infer<typeof headToHeadMatchPageSchema>;
