import { z } from 'zod';

import type { UserStoreDefinition } from '@/lib/storage/userStore';

const appearanceStateSchema = z.object({ appearance: z.enum(['dark', 'light', 'device']) });
export type AppearanceState = z.infer<typeof appearanceStateSchema>;
export type Appearance = AppearanceState['appearance'];

export const appearanceStoreDefinition: UserStoreDefinition<typeof appearanceStateSchema> = {
  name: 'appearance',
  schema: appearanceStateSchema,
  initialState: { appearance: 'dark' },
  migrations: [],
};
