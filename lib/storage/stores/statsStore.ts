import { z } from 'zod';

import type { UserStoreDefinition } from '@/lib/storage/userStore';

const statsStateSchema = z.object({});
export type StatsState = z.infer<typeof statsStateSchema>;

export const statsStoreDefinition: UserStoreDefinition<typeof statsStateSchema> = {
  name: 'stats',
  schema: statsStateSchema,
  initialState: {},
  migrations: [],
};
