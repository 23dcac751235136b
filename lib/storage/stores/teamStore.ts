import { z } from 'zod';

import type { UserStoreDefinition } from '@/lib/storage/userStore';
import { followedTeamSchema } from '@/types/team';

const teamStateSchema = z.object({
  teams: z.array(followedTeamSchema),
  /** Null means the first team. */
  defaultTeamId: z.string().nullable(),
  /** Null means the default team. */
  widgetTeamId: z.string().nullable(),
});
export type TeamState = z.infer<typeof teamStateSchema>;

export const teamStoreDefinition: UserStoreDefinition<typeof teamStateSchema> = {
  name: 'teams',
  schema: teamStateSchema,
  initialState: { teams: [], defaultTeamId: null, widgetTeamId: null },
  migrations: [],
  removeTeam: ({ teams, defaultTeamId, widgetTeamId }, teamId) => ({
    teams: teams.filter(({ id }) => id !== teamId),
    defaultTeamId: defaultTeamId === teamId ? null : defaultTeamId,
    widgetTeamId: widgetTeamId === teamId ? null : widgetTeamId,
  }),
};
