import { z } from 'zod';

import { chipNameSchema } from './game';

const myPickSchema = z.object({
  playerId: z.number(),
  slot: z.number(),
  isCaptain: z.boolean(),
  isVice: z.boolean(),
  purchasePriceTenths: z.number(),
  sellPriceTenths: z.number(),
});

/** The signed-in manager's private, editable team for the next deadline. */
export const myTeamSchema = z.object({
  /** 15 rows, ordered by slot. */
  picks: z.array(myPickSchema),
  bankTenths: z.number(),
  /** The gameweek's free transfers before `madeTransferCount` is subtracted; null when unlimited. */
  freeTransferLimit: z.number().nullable(),
  madeTransferCount: z.number(),
  activeChip: chipNameSchema.nullable(),
  /** The chips whose window contains the gameweek. While one is active, the rest are unavailable. */
  chips: z.array(
    z.object({
      chip: chipNameSchema,
      status: z.enum(['available', 'active', 'played', 'unavailable']),
    }),
  ),
});
export type MyTeam = z.infer<typeof myTeamSchema>;
