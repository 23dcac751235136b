import { z } from 'zod';

import { playerSchema, type Player } from './player';

export const CHIP_NAMES = ['wildcard', 'freehit', 'bboost', '3xc'] as const;
export const chipNameSchema = z.enum(CHIP_NAMES);
export type ChipName = z.infer<typeof chipNameSchema>;

const chipWindowSchema = z.object({
  chip: chipNameSchema,
  firstGameweek: z.number(),
  lastGameweek: z.number(),
});

const clubSchema = z.object({
  id: z.number(),
  name: z.string(),
  shortName: z.string(),
  strength: z.number().nullable(),
});
export type Club = z.infer<typeof clubSchema>;

const gameweekSchema = z.object({
  id: z.number(),
  deadlineMs: z.number(),
  /** Stays true on a finished gameweek until the maintenance after the next deadline ends. */
  isCurrent: z.boolean(),
  isBonusConfirmed: z.boolean(),
  averagePoints: z.number(),
});
export type Gameweek = z.infer<typeof gameweekSchema>;

/** The mapped bootstrap response. */
export const gameSchema = z.object({
  /** Calendar year of the first deadline. Every id is valid for one season only. */
  season: z.number(),
  /** When the service produced the response. */
  generatedAtMs: z.number(),
  entryCount: z.number(),
  gameweeks: z.array(gameweekSchema),
  clubs: z.array(clubSchema),
  players: z.array(playerSchema),
  chipWindows: z.array(chipWindowSchema),
  /** The next price updates, ascending; empty when the service lists none. */
  priceChangeTimesMs: z.array(z.number()),
});
export type Game = z.infer<typeof gameSchema>;

export interface GameIndex extends Game {
  playersById: ReadonlyMap<number, Player>;
  clubsById: ReadonlyMap<number, Club>;
  /** Null in preseason. */
  currentGameweek: Gameweek | null;
}

export const gameweekStatusSchema = z.object({
  /** Null in preseason. */
  gameweek: z.number().nullable(),
  isBonusConfirmed: z.boolean(),
});
export type GameweekStatus = z.infer<typeof gameweekStatusSchema>;
