import { z } from 'zod';

import { SQUAD_SIZE } from '@/lib/domain/squad/formation';
import type { MyTeam } from '@/types/myTeam';

import { parseChipName } from './fields';

const chipRowSchema = z.object({
  name: z.string(),
  status_for_entry: z.string().nullish(),
  is_pending: z.boolean().nullish(),
});

const myTeamResponseSchema = z.object({
  picks: z
    .array(
      z.object({
        element: z.number(),
        position: z.number(),
        is_captain: z.boolean(),
        is_vice_captain: z.boolean(),
        purchase_price: z.number(),
        selling_price: z.number(),
      }),
    )
    .length(SQUAD_SIZE),
  chips: z.array(chipRowSchema),
  transfers: z.object({
    limit: z.number().nullish(),
    made: z.number(),
    bank: z.number(),
  }),
});

function mapChipStatus(row: z.infer<typeof chipRowSchema>): MyTeam['chips'][number]['status'] {
  const status = row.status_for_entry;
  if (row.is_pending || status === 'active' || status === 'proposed') return 'active';
  return status === 'available' || status === 'played' ? status : 'unavailable';
}

/** Maps `my-team/{entryId}/`. */
export function parseMyTeam(body: unknown): MyTeam {
  const response = myTeamResponseSchema.parse(body);
  const chips = response.chips.flatMap((row) => {
    const chip = parseChipName(row.name);
    return chip ? [{ chip, status: mapChipStatus(row) }] : [];
  });

  return {
    picks: response.picks
      .map((row) => ({
        playerId: row.element,
        slot: row.position,
        isCaptain: row.is_captain,
        isVice: row.is_vice_captain,
        purchasePriceTenths: row.purchase_price,
        sellPriceTenths: row.selling_price,
      }))
      .sort((first, second) => first.slot - second.slot),
    bankTenths: response.transfers.bank,
    freeTransferLimit: response.transfers.limit ?? null,
    madeTransferCount: response.transfers.made,
    activeChip: chips.find(({ status }) => status === 'active')?.chip ?? null,
    chips,
  };
}

const accountResponseSchema = z.object({
  player: z.object({ entry: z.number().nullish() }).nullable(),
});

/** `noSession`: the game does not know the token. `noTeam`: the account has no entry this season. */
export type AccountEntry = { kind: 'entry'; entryId: number } | { kind: 'noSession' | 'noTeam' };

/** Maps `me/`, and drops its personal details. */
export function parseAccountEntry(body: unknown): AccountEntry {
  const { player } = accountResponseSchema.parse(body);
  if (!player) return { kind: 'noSession' };
  return player.entry ? { kind: 'entry', entryId: player.entry } : { kind: 'noTeam' };
}
