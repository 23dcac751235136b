import { z } from 'zod';

export const fixtureSchema = z.object({
  id: z.number(),
  /** Null while the fixture is still to be arranged. */
  gameweek: z.number().nullable(),
  kickoffMs: z.number().nullable(),
  homeClubId: z.number(),
  awayClubId: z.number(),
  /** Difficulty for the home club, 1 to 5. */
  homeDifficulty: z.number(),
  awayDifficulty: z.number(),
  homeScore: z.number().nullable(),
  awayScore: z.number().nullable(),
  minutes: z.number(),
  hasStarted: z.boolean(),
  /** The final whistle has gone. */
  hasEnded: z.boolean(),
  /** The figures are final, which can be days after `hasEnded`. */
  isConfirmed: z.boolean(),
});
export type Fixture = z.infer<typeof fixtureSchema>;

const playerValuesSchema = z.array(
  z.object({ playerId: z.number(), value: z.number(), isHome: z.boolean() }),
);
export type FixturePlayerValue = z.infer<typeof playerValuesSchema>[number];

/** A fixture with its per-player figures. Each list omits players whose value is 0. */
const detailedFixtureSchema = fixtureSchema.extend({
  stats: z.object({
    goals: playerValuesSchema,
    assists: playerValuesSchema,
    ownGoals: playerValuesSchema,
    penaltiesSaved: playerValuesSchema,
    penaltiesMissed: playerValuesSchema,
    yellowCards: playerValuesSchema,
    redCards: playerValuesSchema,
    bps: playerValuesSchema,
    defensiveActions: playerValuesSchema,
  }),
});
export type DetailedFixture = z.infer<typeof detailedFixtureSchema>;

export const gameweekFixturesSchema = z.object({
  /** When the service produced the response. */
  generatedAtMs: z.number(),
  fixtures: z.array(detailedFixtureSchema),
});
export type GameweekFixtures = z.infer<typeof gameweekFixturesSchema>;
