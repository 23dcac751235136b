import { z } from 'zod';

import type { UserStoreDefinition } from '@/lib/storage/userStore';

const lineupDraftStateSchema = z.object({});
export type LineupDraftState = z.infer<typeof lineupDraftStateSchema>;

export const lineupDraftStoreDefinition: UserStoreDefinition<typeof lineupDraftStateSchema> = {
  name: 'lineupDrafts',
  schema: lineupDraftStateSchema,
  initialState: {},
  migrations: [],
};
