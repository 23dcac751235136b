import { z } from 'zod';

const MAX_PAGE_COUNT = 100;

const idSchema = z.coerce.number().int().positive();

/** A link can carry any text, so each league route validates its parameters. */
export const leagueParamsSchema = z.object({
  leagueId: idSchema,
  pageCount: idSchema.max(MAX_PAGE_COUNT).catch(1),
});

export const teamParamsSchema = leagueParamsSchema.extend({ entryId: idSchema });

export const compareParamsSchema = leagueParamsSchema
  .extend({ firstId: idSchema, secondId: idSchema })
  .refine(({ firstId, secondId }) => firstId !== secondId);
