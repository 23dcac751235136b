import { z } from 'zod';

import { STAT_IDS } from '@/lib/domain/players/playerStats';
import type { UserStoreDefinition } from '@/lib/storage/userStore';

const watchedPlayerSchema = z.object({
  /** The season in which `playerId` is valid. */
  season: z.number(),
  playerId: z.number(),
  /** Identifies the player to the user once `playerId` has expired. */
  name: z.string(),
});

const statsStateSchema = z.object({
  columns: z.array(z.enum(STAT_IDS)),
  /** Shared by all followed teams. */
  watchlist: z.array(watchedPlayerSchema),
});
export type StatsState = z.infer<typeof statsStateSchema>;

export const statsStoreDefinition: UserStoreDefinition<typeof statsStateSchema> = {
  name: 'stats',
  schema: statsStateSchema,
  initialState: { columns: ['points', 'form', 'goals', 'price'], watchlist: [] },
  migrations: [],
};
