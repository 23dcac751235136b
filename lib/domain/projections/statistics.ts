export function calculateLogistic(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

/** The mean of `total` over `sampleSize`, as if `priorSize` more samples had averaged `prior`. */
export function shrinkMean(
  total: number,
  sampleSize: number,
  prior: number,
  priorSize: number,
): number {
  return (total + prior * priorSize) / (sampleSize + priorSize);
}

const MAX_POISSON_COUNT = 14;

/** The expectation of `floor(X / groupSize)` for a Poisson variable X with the given mean. */
export function calculateExpectedGroupCount(mean: number, groupSize: number): number {
  let probability = Math.exp(-mean);
  let expectation = 0;
  for (let count = 1; count <= MAX_POISSON_COUNT; count += 1) {
    probability *= mean / count;
    expectation += probability * Math.floor(count / groupSize);
  }
  return expectation;
}

/** The probability that a Poisson variable with the given mean is at least `minCount`. */
export function calculatePoissonTail(mean: number, minCount: number): number {
  if (minCount > MAX_POISSON_COUNT) return 0;
  let probability = Math.exp(-mean);
  let tail = 1;
  for (let count = 0; count < minCount; count += 1) {
    tail -= probability;
    probability *= mean / (count + 1);
  }
  return tail;
}
