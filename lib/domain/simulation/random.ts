/** Returns a uniform number in [0, 1). */
export type Random = () => number;

/** A xorshift32 generator. The same `seed` gives the same sequence on every engine. */
export function createRandom(seed: number): Random {
  // The multiplication spreads small seeds over all 32 bits; the state must not be 0.
  let state = Math.imul(seed + 1, 0x9e3779b1) || 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 0x100000000;
  };
}

export function drawPoisson(random: Random, mean: number): number {
  let probability = Math.exp(-mean);
  let remainder = random() - probability;
  let count = 0;
  while (remainder > 0 && probability > 0) {
    count += 1;
    probability *= mean / count;
    remainder -= probability;
  }
  return count;
}

/** Rounds up with a probability equal to the fraction, which preserves the mean. */
export function roundRandomly(random: Random, value: number): number {
  return Math.floor(value + random());
}
