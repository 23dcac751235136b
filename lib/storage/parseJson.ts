import type { z } from 'zod';

/** Undefined when `text` is not JSON or does not match `schema`. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
