import { z } from 'zod';

export const followedTeamSchema = z.object({
  /** Local id. Unlike `entryId`, it stays the same from one season to the next. */
  id: z.string(),
  /** The season in which `entryId` is valid. */
  season: z.number(),
  entryId: z.number(),
  teamName: z.string(),
  managerName: z.string(),
  addedAtMs: z.number(),
});
export type FollowedTeam = z.infer<typeof followedTeamSchema>;
