import { z } from 'zod';

import type { UserStoreDefinition } from '@/lib/storage/userStore';
import { notificationKindSchema } from '@/types/notification';

const notificationStateSchema = z.object({ enabledKinds: z.array(notificationKindSchema) });
export type NotificationState = z.infer<typeof notificationStateSchema>;

export const notificationStoreDefinition: UserStoreDefinition<typeof notificationStateSchema> = {
  name: 'notifications',
  schema: notificationStateSchema,
  initialState: { enabledKinds: [] },
  migrations: [],
};
