import { z } from 'zod';

export const POSITIONS = ['GK', 'DEF', 'MID', 'FWD'] as const;
const positionSchema = z.enum(POSITIONS);
export type Position = z.infer<typeof positionSchema>;

const playerStatusSchema = z.enum(['available', 'doubtful', 'injured', 'suspended', 'unavailable']);
export type PlayerStatus = z.infer<typeof playerStatusSchema>;

export const playerSchema = z.object({
  id: z.number(),
  /** Shirt name. Not unique. */
  name: z.string(),
  fullName: z.string(),
  clubId: z.number(),
  position: positionSchema,
  priceTenths: z.number(),
  seasonStartPriceTenths: z.number(),
  status: playerStatusSchema,
  /** Chance of playing in the next gameweek; null when the player is not flagged. */
  chanceNextPct: z.number().nullable(),
  news: z.string(),
  /** When the player was last flagged. It stays set after the flag is cleared. */
  flaggedAtMs: z.number().nullable(),
  /** False for a player who has left the league and cannot be bought. */
  isSelectable: z.boolean(),
  form: z.number(),
  ownershipPct: z.number(),
  gameweekNetTransferCount: z.number(),

  // Season totals. In preseason the service still reports the previous season's.
  totalPoints: z.number(),
  minutes: z.number(),
  goalCount: z.number(),
  assistCount: z.number(),
  cleanSheetCount: z.number(),
  saveCount: z.number(),
  yellowCardCount: z.number(),
  bonus: z.number(),
  defensiveActionCount: z.number(),
  ictIndex: z.number(),
  expectedGoals: z.number(),
  expectedAssists: z.number(),
  expectedGoalsConceded: z.number(),

  // 1 is the club's first taker; null when the player is not listed.
  penaltyOrder: z.number().nullable(),
  freeKickOrder: z.number().nullable(),
  cornerOrder: z.number().nullable(),

  /** The service's progress toward a price change: +100 is a rise, -100 a fall. */
  priceProgressPct: z.number().nullable(),
  /** The service's projected progress at each of `Game.priceChangeTimesMs`; empty when absent. */
  projectedPriceProgressPcts: z.array(z.number()),
  priceLockedUntilMs: z.number().nullable(),
});
export type Player = z.infer<typeof playerSchema>;
