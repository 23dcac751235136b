import { z } from 'zod';

import { pointsKindSchema } from './live';

/** One kind of points of one player in one fixture, before the multiplier. */
const feedLineSchema = z.object({
  playerId: z.number(),
  /** Null for points that the service does not itemize. */
  fixtureId: z.number().nullable(),
  kind: pointsKindSchema,
  value: z.number(),
  points: z.number(),
});
export type FeedLine = z.infer<typeof feedLineSchema>;

const feedChangeSchema = z.object({
  playerId: z.number(),
  fixtureId: z.number().nullable(),
  kind: z.enum([...pointsKindSchema.options, 'substitution', 'captaincy', 'lineupCorrection']),
  /** The line's value, such as the goal count. For a lineup change, the multiplier. */
  value: z.number(),
  previousValue: z.number(),
  multiplier: z.number(),
  /** The effect on the projected total, after the multiplier. */
  points: z.number(),
  /** Set for a substitution only. */
  replacedPlayerId: z.number().nullable(),
});
export type FeedChange = z.infer<typeof feedChangeSchema>;

const feedEventSchema = feedChangeSchema.extend({
  /** Unique within the feed. */
  id: z.string(),
  /** Null when the change happened while the app was not polling. */
  timeMs: z.number().nullable(),
});
export type FeedEvent = z.infer<typeof feedEventSchema>;

/** One entry's gameweek: the last observed figures, and the events that led to them. */
export const feedSchema = z.object({
  observedAtMs: z.number(),
  lines: z.array(feedLineSchema),
  multipliers: z.array(z.object({ playerId: z.number(), multiplier: z.number() })),
  /** Oldest first. Their points sum to the projected total. */
  events: z.array(feedEventSchema),
});
export type Feed = z.infer<typeof feedSchema>;
