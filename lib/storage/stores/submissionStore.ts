import { z } from 'zod';

import type { UserStoreDefinition } from '@/lib/storage/userStore';
import { submissionSchema } from '@/types/submission';

const submissionStateSchema = z.object({
  /** At most one per team and kind: written before its POST and removed once the outcome is known. */
  pendingSubmissions: z.array(
    z.object({ teamId: z.string(), season: z.number(), submission: submissionSchema }),
  ),
});
export type SubmissionState = z.infer<typeof submissionStateSchema>;

export const submissionStoreDefinition: UserStoreDefinition<typeof submissionStateSchema> = {
  name: 'submissions',
  schema: submissionStateSchema,
  initialState: { pendingSubmissions: [] },
  migrations: [],
  removeTeam: ({ pendingSubmissions }, teamId) => ({
    pendingSubmissions: pendingSubmissions.filter((pending) => pending.teamId !== teamId),
  }),
};
