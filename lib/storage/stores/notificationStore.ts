import { z } from 'zod';

import type { UserStoreDefinition } from '@/lib/storage/userStore';

const notificationStateSchema = z.object({});
export type NotificationState = z.infer<typeof notificationStateSchema>;

export const notificationStoreDefinition: UserStoreDefinition<typeof notificationStateSchema> = {
  name: 'notifications',
  schema: notificationStateSchema,
  initialState: {},
  migrations: [],
};
