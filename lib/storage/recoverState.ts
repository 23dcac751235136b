import { z } from 'zod';

interface Recovery<State> {
  state: State;
  hasInvalidRecords: boolean;
}

/**
 * Keeps everything valid in `storedState`. An invalid field returns to its initial value; in an
 * array field, only the invalid elements are dropped.
 */
export function recoverState<Schema extends z.ZodObject>(
  schema: Schema,
  initialState: z.infer<Schema>,
  storedState: Record<string, unknown>,
): Recovery<z.infer<Schema>> {
  const state: Record<string, unknown> = { ...initialState };
  let hasInvalidRecords = false;

  for (const [field, fieldSchema] of Object.entries(schema.shape)) {
    const value = storedState[field];
    if (value === undefined) continue;

    const result = z.safeParse(fieldSchema, value);
    if (result.success) {
      state[field] = result.data;
      continue;
    }
    hasInvalidRecords = true;
    if (fieldSchema instanceof z.ZodArray && Array.isArray(value)) {
      state[field] = value
        .map((element) => z.safeParse(fieldSchema.element, element))
        .flatMap((element) => (element.success ? [element.data] : []));
    }
  }
  return { state: schema.parse(state), hasInvalidRecords };
}
