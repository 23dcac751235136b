import { z } from 'zod';

/**
 * For a schema that validates large values repeatedly. A compiled one is several times faster on
 * Hermes, but compiling costs about one validation, so it is deferred to the first use.
 */
export function compileSchema<Value>(schema: z.ZodType<Value>): z.ZodType<Value> {
  return z.lazy(() => z.compile(schema));
}
