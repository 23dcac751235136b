import { z } from 'zod';

import { chipNameSchema } from './game';
import { leagueSchema } from './league';

export const entrySchema = z.object({
  id: z.number(),
  teamName: z.string(),
  managerName: z.string(),
  firstGameweek: z.number(),
  /** The gameweek that the figures below belong to; null before the entry's first deadline. */
  currentGameweek: z.number().nullable(),
  totalPoints: z.number().nullable(),
  gameweekPoints: z.number().nullable(),
  overallRank: z.number().nullable(),
  /** Overall rank at the end of the previous gameweek. */
  lastOverallRank: z.number().nullable(),
  favouriteClubId: z.number().nullable(),
  leagues: z.array(leagueSchema),
});
export type Entry = z.infer<typeof entrySchema>;

/** An entry's record of one gameweek. Points and rank lag behind while the gameweek is in play. */
const entryGameweekSchema = z.object({
  gameweek: z.number(),
  /** Before `transferPointsCost`. */
  points: z.number(),
  /** Season total after transfer costs. */
  totalPoints: z.number(),
  overallRank: z.number().nullable(),
  bankTenths: z.number(),
  /** 0 under a wildcard or free hit. */
  transferCount: z.number(),
  transferPointsCost: z.number(),
});
export type EntryGameweek = z.infer<typeof entryGameweekSchema>;

const pickSchema = z.object({
  playerId: z.number(),
  /** 1 to 11 start, 12 is the reserve goalkeeper, 13 to 15 are the bench in priority order. */
  slot: z.number(),
  multiplier: z.number(),
  isCaptain: z.boolean(),
  isVice: z.boolean(),
});
export type Pick = z.infer<typeof pickSchema>;

export const entryPicksSchema = z.object({
  entryId: z.number(),
  gameweek: z.number(),
  activeChip: chipNameSchema.nullable(),
  /** 15 rows, ordered by slot. */
  picks: z.array(pickSchema),
  /** When not empty, the service has already rewritten the slots and multipliers of `picks`. */
  officialSubstitutions: z.array(z.object({ outId: z.number(), inId: z.number() })),
  summary: entryGameweekSchema,
});
export type EntryPicks = z.infer<typeof entryPicksSchema>;

export const entryHistorySchema = z.object({
  gameweeks: z.array(entryGameweekSchema),
  playedChips: z.array(z.object({ chip: chipNameSchema, gameweek: z.number() })),
});
export type EntryHistory = z.infer<typeof entryHistorySchema>;

/** A completed transfer. Public only after its deadline. */
export const transferSchema = z.object({
  gameweek: z.number(),
  outId: z.number(),
  inId: z.number(),
  sellPriceTenths: z.number(),
  purchasePriceTenths: z.number(),
  madeAtMs: z.number(),
});
export type Transfer = z.infer<typeof transferSchema>;
