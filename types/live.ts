import { z } from 'zod';

export const pointsKindSchema = z.enum([
  'minutes',
  'goals',
  'assists',
  'cleanSheet',
  'goalsConceded',
  'ownGoals',
  'penaltiesSaved',
  'penaltiesMissed',
  'yellowCards',
  'redCards',
  'saves',
  'defensiveContribution',
  'bonus',
  'other',
]);
export type PointsKind = z.infer<typeof pointsKindSchema>;

const pointsLineSchema = z.object({
  fixtureId: z.number(),
  kind: pointsKindSchema,
  value: z.number(),
  points: z.number(),
});
export type PointsLine = z.infer<typeof pointsLineSchema>;

/** One player's figures, summed over the gameweek. */
const liveStatSchema = z.object({
  playerId: z.number(),
  minutes: z.number(),
  /** Official points, including any bonus that the service has published. */
  points: z.number(),
  /** At least one minute or a card. */
  hasPlayed: z.boolean(),
  /** Taken from the response, not from the player's club, which can change mid-season. */
  fixtureIds: z.array(z.number()),
  /** Sums to `points`. Empty until the player has minutes or points. */
  lines: z.array(pointsLineSchema),
});
export type LiveStat = z.infer<typeof liveStatSchema>;

export const liveGameweekSchema = z.object({
  gameweek: z.number(),
  /** When the service produced the response. */
  generatedAtMs: z.number(),
  stats: z.array(liveStatSchema),
});
export type LiveGameweek = z.infer<typeof liveGameweekSchema>;

export const liveRecordSchema = liveGameweekSchema.extend({
  /** Whether the gameweek was confirmed when the response arrived. The response does not say. */
  isConfirmed: z.boolean(),
});
export type LiveRecord = z.infer<typeof liveRecordSchema>;

/** One fixture of a player's season. */
export const playerMatchSchema = z.object({
  fixtureId: z.number(),
  gameweek: z.number(),
  opponentClubId: z.number(),
  isHome: z.boolean(),
  points: z.number(),
  minutes: z.number(),
  priceTenths: z.number(),
});
export type PlayerMatch = z.infer<typeof playerMatchSchema>;
