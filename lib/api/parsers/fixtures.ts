import { z } from 'zod';

import type { DetailedFixture, Fixture, FixturePlayerValue } from '@/types/fixture';

import { parseOptionalTimestamp } from './fields';
import { compileSchema } from '../compileSchema';

const NEUTRAL_DIFFICULTY = 3;

const fixtureRowSchema = z.object({
  id: z.number(),
  event: z.number().nullable(),
  kickoff_time: z.string().nullable(),
  team_h: z.number(),
  team_a: z.number(),
  team_h_difficulty: z.number().nullish(),
  team_a_difficulty: z.number().nullish(),
  team_h_score: z.number().nullish(),
  team_a_score: z.number().nullish(),
  minutes: z.number().nullish(),
  started: z.boolean().nullable(),
  finished_provisional: z.boolean(),
  finished: z.boolean(),
});

const sideValuesSchema = z.array(z.object({ element: z.number(), value: z.number() }));
const statRowSchema = z.object({
  identifier: z.string(),
  h: sideValuesSchema,
  a: sideValuesSchema,
});
const fixturesSchema = z.array(fixtureRowSchema);
const detailedFixturesSchema = compileSchema(
  z.array(fixtureRowSchema.extend({ stats: z.array(statRowSchema) })),
);

function mapFixture(row: z.infer<typeof fixtureRowSchema>): Fixture {
  return {
    id: row.id,
    gameweek: row.event,
    kickoffMs: parseOptionalTimestamp(row.kickoff_time),
    homeClubId: row.team_h,
    awayClubId: row.team_a,
    homeDifficulty: row.team_h_difficulty ?? NEUTRAL_DIFFICULTY,
    awayDifficulty: row.team_a_difficulty ?? NEUTRAL_DIFFICULTY,
    homeScore: row.team_h_score ?? null,
    awayScore: row.team_a_score ?? null,
    minutes: row.minutes ?? 0,
    hasStarted: row.started ?? false,
    hasEnded: row.finished_provisional || row.finished,
    isConfirmed: row.finished,
  };
}

function mapStat(rows: z.infer<typeof statRowSchema>[], identifier: string): FixturePlayerValue[] {
  const row = rows.find((candidate) => candidate.identifier === identifier);
  if (!row) return [];
  return [
    ...row.h.map(({ element, value }) => ({ playerId: element, value, isHome: true })),
    ...row.a.map(({ element, value }) => ({ playerId: element, value, isHome: false })),
  ];
}

/** Maps `fixtures/` without the per-player figures, which make up most of its size. */
export function parseFixtures(body: unknown): Fixture[] {
  return fixturesSchema.parse(body).map(mapFixture);
}

/** Maps `fixtures/?event={gameweek}`. */
export function parseDetailedFixtures(body: unknown): DetailedFixture[] {
  return detailedFixturesSchema.parse(body).map((row) => ({
    ...mapFixture(row),
    stats: {
      goals: mapStat(row.stats, 'goals_scored'),
      assists: mapStat(row.stats, 'assists'),
      ownGoals: mapStat(row.stats, 'own_goals'),
      penaltiesSaved: mapStat(row.stats, 'penalties_saved'),
      penaltiesMissed: mapStat(row.stats, 'penalties_missed'),
      yellowCards: mapStat(row.stats, 'yellow_cards'),
      redCards: mapStat(row.stats, 'red_cards'),
      bps: mapStat(row.stats, 'bps'),
      defensiveActions: mapStat(row.stats, 'defensive_contribution'),
    },
  }));
}
