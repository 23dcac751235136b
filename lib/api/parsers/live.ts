import { z } from 'zod';

import type { LiveGameweek, LiveStat, PlayerMatch, PointsKind, PointsLine } from '@/types/live';

import { compileSchema } from '../compileSchema';

const liveElementSchema = z.object({
  id: z.number(),
  stats: z.object({
    minutes: z.number(),
    total_points: z.number(),
  }),
  explain: z.array(
    z.object({
      fixture: z.number(),
      stats: z.array(z.object({ identifier: z.string(), value: z.number(), points: z.number() })),
    }),
  ),
});
const liveSchema = compileSchema(z.object({ elements: z.array(liveElementSchema) }));

const POINTS_KINDS = new Map<string, PointsKind>([
  ['minutes', 'minutes'],
  ['goals_scored', 'goals'],
  ['assists', 'assists'],
  ['clean_sheets', 'cleanSheet'],
  ['goals_conceded', 'goalsConceded'],
  ['own_goals', 'ownGoals'],
  ['penalties_saved', 'penaltiesSaved'],
  ['penalties_missed', 'penaltiesMissed'],
  ['yellow_cards', 'yellowCards'],
  ['red_cards', 'redCards'],
  ['saves', 'saves'],
  ['defensive_contribution', 'defensiveContribution'],
  ['bonus', 'bonus'],
]);

function mapLiveStat({ id, stats, explain }: z.infer<typeof liveElementSchema>): LiveStat {
  const lines: PointsLine[] = [];
  for (const { fixture, stats: rows } of explain) {
    for (const { identifier, value, points } of rows) {
      if (value === 0 && points === 0) continue;
      lines.push({
        fixtureId: fixture,
        kind: POINTS_KINDS.get(identifier) ?? 'other',
        value,
        points,
      });
    }
  }

  return {
    playerId: id,
    minutes: stats.minutes,
    points: stats.total_points,
    hasPlayed:
      stats.minutes > 0 || lines.some(({ kind }) => kind === 'yellowCards' || kind === 'redCards'),
    fixtureIds: explain.map(({ fixture }) => fixture),
    lines,
  };
}

/** Maps `event/{gameweek}/live/`. */
export function parseLiveGameweek(
  body: unknown,
  generatedAtMs: number,
  gameweek: number,
): LiveGameweek {
  return { gameweek, generatedAtMs, stats: liveSchema.parse(body).elements.map(mapLiveStat) };
}

const elementSummarySchema = z.object({
  history: z.array(
    z.object({
      fixture: z.number(),
      round: z.number(),
      opponent_team: z.number(),
      was_home: z.boolean(),
      total_points: z.number(),
      minutes: z.number(),
      value: z.number(),
    }),
  ),
});

/** Maps `element-summary/{playerId}/`. */
export function parsePlayerMatches(body: unknown): PlayerMatch[] {
  return elementSummarySchema.parse(body).history.map((row) => ({
    fixtureId: row.fixture,
    gameweek: row.round,
    opponentClubId: row.opponent_team,
    isHome: row.was_home,
    points: row.total_points,
    minutes: row.minutes,
    priceTenths: row.value,
  }));
}
