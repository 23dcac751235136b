const MAX_ROUND_COUNT = 150;
const INITIAL_STEP = 0.1;
const MIN_STEP = 0.002;
/** Steps are relative to a parameter's value, down to this size. */
const MIN_SCALE = 0.1;

/** Coordinate descent with one adaptive step per parameter. Changes `values` in place. */
export function minimizeLoss(values: Record<string, number>, calculateLoss: () => number): void {
  const steps = new Map(Object.keys(values).map((name) => [name, INITIAL_STEP]));
  let bestLoss = calculateLoss();

  function tryStep(name: string, step: number): boolean {
    const previous = values[name] ?? 0;
    values[name] = previous + step * Math.max(Math.abs(previous), MIN_SCALE);
    const loss = calculateLoss();
    const isBetter = loss < bestLoss;
    if (isBetter) bestLoss = loss;
    else values[name] = previous;
    return isBetter;
  }

  for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
    for (const [name, step] of steps) steps.set(name, step * (tryStep(name, step) ? 1.5 : -0.6));
    if ([...steps.values()].every((step) => Math.abs(step) < MIN_STEP)) return;
  }
}
