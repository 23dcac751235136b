import { z } from 'zod';

import { SQUAD_SIZE } from '@/lib/domain/squad/formation';
import type { EntryGameweek, EntryHistory, EntryPicks, Transfer } from '@/types/entry';

import { parseChipName, parseRank, parseTimestamp } from './fields';
import { compileSchema } from '../compileSchema';

const historyRowSchema = z.object({
  event: z.number(),
  points: z.number(),
  total_points: z.number(),
  overall_rank: z.number().nullish(),
  bank: z.number(),
  event_transfers: z.number(),
  event_transfers_cost: z.number(),
});

function mapEntryGameweek(row: z.infer<typeof historyRowSchema>): EntryGameweek {
  return {
    gameweek: row.event,
    points: row.points,
    totalPoints: row.total_points,
    overallRank: parseRank(row.overall_rank),
    bankTenths: row.bank,
    transferCount: row.event_transfers,
    transferPointsCost: row.event_transfers_cost,
  };
}

const picksResponseSchema = compileSchema(
  z.object({
    active_chip: z.string().nullable(),
    automatic_subs: z.array(z.object({ element_in: z.number(), element_out: z.number() })),
    entry_history: historyRowSchema,
    picks: z.array(
      z.object({
        element: z.number(),
        position: z.number(),
        multiplier: z.number(),
        is_captain: z.boolean(),
        is_vice_captain: z.boolean(),
      }),
    ),
  }),
);

/** Maps `entry/{entryId}/event/{gameweek}/picks/`. */
export function parseEntryPicks(body: unknown, entryId: number): EntryPicks {
  const response = picksResponseSchema.parse(body);
  if (response.picks.length !== SQUAD_SIZE) {
    throw new Error(
      `Invalid picks for entryId=${entryId}: expected ${SQUAD_SIZE} rows, received ${response.picks.length}`,
    );
  }

  return {
    entryId,
    gameweek: response.entry_history.event,
    activeChip: parseChipName(response.active_chip),
    picks: response.picks
      .map((row) => ({
        playerId: row.element,
        slot: row.position,
        multiplier: row.multiplier,
        isCaptain: row.is_captain,
        isVice: row.is_vice_captain,
      }))
      .sort((first, second) => first.slot - second.slot),
    officialSubstitutions: response.automatic_subs.map((row) => ({
      outId: row.element_out,
      inId: row.element_in,
    })),
    summary: mapEntryGameweek(response.entry_history),
  };
}

const historyResponseSchema = z.object({
  current: z.array(historyRowSchema),
  chips: z.array(z.object({ name: z.string(), event: z.number() })),
});

/** Maps `entry/{entryId}/history/`. */
export function parseEntryHistory(body: unknown): EntryHistory {
  const history = historyResponseSchema.parse(body);
  return {
    gameweeks: history.current.map(mapEntryGameweek),
    playedChips: history.chips.flatMap((row) => {
      const chip = parseChipName(row.name);
      return chip ? [{ chip, gameweek: row.event }] : [];
    }),
  };
}

const transfersResponseSchema = z.array(
  z.object({
    event: z.number(),
    element_in: z.number(),
    element_in_cost: z.number(),
    element_out: z.number(),
    element_out_cost: z.number(),
    time: z.string(),
  }),
);

/** Maps `entry/{entryId}/transfers/`. Newest first; includes wildcard and free hit transfers. */
export function parseTransfers(body: unknown): Transfer[] {
  return transfersResponseSchema.parse(body).map((row) => ({
    gameweek: row.event,
    outId: row.element_out,
    inId: row.element_in,
    sellPriceTenths: row.element_out_cost,
    purchasePriceTenths: row.element_in_cost,
    madeAtMs: parseTimestamp(row.time),
  }));
}
