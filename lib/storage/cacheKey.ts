import { z } from 'zod';

const cacheScopeSchema = z.object({
  season: z.number().optional(),
  gameweek: z.number().optional(),
  entryId: z.number().optional(),
  leagueId: z.number().optional(),
  playerId: z.number().optional(),
  page: z.number().optional(),
});

/** A record's kind and the ids that it depends on. Also the record's query key. */
export const cacheKeySchema = z.tuple([z.string(), cacheScopeSchema]).readonly();
export type CacheKey = z.infer<typeof cacheKeySchema>;
export type CacheKeyPredicate = (key: CacheKey) => boolean;
