import { z } from 'zod';

import { parseJson } from '@/lib/storage/parseJson';

export interface Rejection {
  code: string | null;
  message: string | null;
}

const errorSchema = z.object({ code: z.string(), message: z.string().nullable().catch(null) });
const messageListSchema = z.object({ non_form_errors: z.tuple([z.string()], z.unknown()) });

function findRejection(value: unknown): Rejection | null {
  if (typeof value !== 'object' || value === null) return null;
  const error = errorSchema.safeParse(value).data;
  if (error) return error;
  const message = messageListSchema.safeParse(value).data?.non_form_errors[0];
  if (message) return { code: null, message };
  return Object.values(value).map(findRejection).find(Boolean) ?? null;
}

/** The first validation error at any depth of a response body; null when it has none. */
export function parseRejection(bodyText: string): Rejection | null {
  return findRejection(parseJson(bodyText, z.unknown()));
}
