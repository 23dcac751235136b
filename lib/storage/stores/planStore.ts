import { z } from 'zod';

import type { UserStoreDefinition } from '@/lib/storage/userStore';

const planStateSchema = z.object({});
export type PlanState = z.infer<typeof planStateSchema>;

export const planStoreDefinition: UserStoreDefinition<typeof planStateSchema> = {
  name: 'plans',
  schema: planStateSchema,
  initialState: {},
  migrations: [],
};
