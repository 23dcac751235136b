import { z } from 'zod';

import type { Game, GameweekStatus } from '@/types/game';

import { parseChipName, parseTimestamp } from './fields';
import { elementSchema, mapPlayer } from './player';
import { compileSchema } from '../compileSchema';

const bootstrapSchema = compileSchema(
  z.object({
    total_players: z.number().nullish(),
    events: z
      .array(
        z.object({
          id: z.number(),
          deadline_time: z.string(),
          is_current: z.boolean(),
          data_checked: z.boolean(),
          average_entry_score: z.number().nullish(),
        }),
      )
      .min(1),
    teams: z
      .array(
        z.object({
          id: z.number(),
          name: z.string(),
          short_name: z.string(),
          strength: z.number().nullish(),
        }),
      )
      .min(1),
    elements: z.array(elementSchema).min(1),
    chips: z.array(z.object({ name: z.string(), start_event: z.number(), stop_event: z.number() })),
    game_config: z
      .object({
        settings: z.object({ price_change_deadlines: z.array(z.string()).nullish() }).nullish(),
      })
      .nullish(),
  }),
);

/** Maps `bootstrap-static/`. */
export function parseGame(body: unknown, generatedAtMs: number): Game {
  const bootstrap = bootstrapSchema.parse(body);
  const gameweeks = bootstrap.events.map((event) => ({
    id: event.id,
    deadlineMs: parseTimestamp(event.deadline_time),
    isCurrent: event.is_current,
    isBonusConfirmed: event.data_checked,
    averagePoints: event.average_entry_score ?? 0,
  }));
  const firstDeadlineMs = Math.min(...gameweeks.map((gameweek) => gameweek.deadlineMs));

  return {
    season: new Date(firstDeadlineMs).getUTCFullYear(),
    generatedAtMs,
    entryCount: bootstrap.total_players ?? 0,
    gameweeks,
    clubs: bootstrap.teams.map((team) => ({
      id: team.id,
      name: team.name,
      shortName: team.short_name,
      strength: team.strength ?? null,
    })),
    players: bootstrap.elements.map(mapPlayer).filter((player) => player !== null),
    chipWindows: bootstrap.chips.flatMap((row) => {
      const chip = parseChipName(row.name);
      return chip ? [{ chip, firstGameweek: row.start_event, lastGameweek: row.stop_event }] : [];
    }),
    priceChangeTimesMs: (bootstrap.game_config?.settings?.price_change_deadlines ?? []).map(
      parseTimestamp,
    ),
  };
}

const eventStatusSchema = z.object({
  status: z.array(z.object({ event: z.number(), bonus_added: z.boolean() })),
});

/** Maps `event-status/`, which has one row per match day of the current gameweek. */
export function parseGameweekStatus(body: unknown): GameweekStatus {
  const { status: matchDays } = eventStatusSchema.parse(body);
  return {
    gameweek: matchDays[0]?.event ?? null,
    isBonusConfirmed: matchDays.length > 0 && matchDays.every((day) => day.bonus_added),
  };
}
