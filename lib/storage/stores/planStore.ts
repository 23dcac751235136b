import { z } from 'zod';

import type { UserStoreDefinition } from '@/lib/storage/userStore';
import { planCollectionSchema } from '@/types/plan';

const planStateSchema = planCollectionSchema.extend({
  /** A follower's own free transfer count. It applies to one deadline only. */
  freeTransferCorrections: z.array(
    z.object({
      teamId: z.string(),
      season: z.number(),
      gameweek: z.number(),
      freeTransferCount: z.number(),
    }),
  ),
});
export type PlanState = z.infer<typeof planStateSchema>;

export const planStoreDefinition: UserStoreDefinition<typeof planStateSchema> = {
  name: 'plans',
  schema: planStateSchema,
  initialState: { plans: [], selections: [], undoRecords: [], freeTransferCorrections: [] },
  migrations: [],
  removeTeam: (state, teamId) => {
    const isOtherTeam = (record: { teamId: string }): boolean => record.teamId !== teamId;
    return {
      plans: state.plans.filter(isOtherTeam),
      selections: state.selections.filter(isOtherTeam),
      undoRecords: state.undoRecords.filter(isOtherTeam),
      freeTransferCorrections: state.freeTransferCorrections.filter(isOtherTeam),
    };
  },
};
