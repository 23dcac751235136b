import { z } from 'zod';

import type { UserStoreDefinition } from '@/lib/storage/userStore';

const submissionStateSchema = z.object({});
export type SubmissionState = z.infer<typeof submissionStateSchema>;

export const submissionStoreDefinition: UserStoreDefinition<typeof submissionStateSchema> = {
  name: 'submissions',
  schema: submissionStateSchema,
  initialState: {},
  migrations: [],
};
