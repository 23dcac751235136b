import { z } from 'zod';

import type { UserStoreDefinition } from '@/lib/storage/userStore';
import { lineupDraftSchema } from '@/types/lineup';

const lineupDraftStateSchema = z.object({
  /** At most one per team. */
  drafts: z.array(lineupDraftSchema),
});
export type LineupDraftState = z.infer<typeof lineupDraftStateSchema>;

export const lineupDraftStoreDefinition: UserStoreDefinition<typeof lineupDraftStateSchema> = {
  name: 'lineupDrafts',
  schema: lineupDraftStateSchema,
  initialState: { drafts: [] },
  migrations: [],
  removeTeam: ({ drafts }, teamId) => ({
    drafts: drafts.filter((draft) => draft.teamId !== teamId),
  }),
};
