import fc, { type Arbitrary } from 'fast-check';

const REPLACEMENTS: unknown[] = [undefined, null, '', 'unknown', -1, 0, 1e9, true, [], {}];

function replaceValue(
  value: unknown,
  childIndexes: readonly number[],
  replacement: unknown,
): unknown {
  const [childIndex, ...deeperIndexes] = childIndexes;
  const keys = typeof value === 'object' && value !== null ? Object.keys(value) : [];
  const key = childIndex === undefined ? undefined : keys[childIndex % keys.length];
  if (key === undefined) return replacement;

  const parent = value as Record<string, unknown>;
  const copy = Array.isArray(value) ? [...value] : { ...parent };
  return Object.assign(copy, { [key]: replaceValue(parent[key], deeperIndexes, replacement) });
}

/** Copies of the JSON object or array `value` in which one nested value is missing or replaced. */
export function mutateJson(value: unknown): Arbitrary<unknown> {
  return fc
    .tuple(fc.array(fc.nat(), { minLength: 1, maxLength: 7 }), fc.constantFrom(...REPLACEMENTS))
    .map(([childIndexes, replacement]) => replaceValue(value, childIndexes, replacement));
}
