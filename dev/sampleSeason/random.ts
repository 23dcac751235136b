import { getItem, sortDescending } from './collections';

export interface Random {
  /** Uniform in [0, 1). */
  getFraction(): number;
  /** Uniform in [min, max], both inclusive. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  pickWeightedItem<Item>(items: readonly Item[], getWeight: (item: Item) => number): Item;
  shuffleItems<Item>(items: readonly Item[]): Item[];
}

// Bound once: each read of a global is slow inside Jest's sandbox.
const { floor, imul } = Math;

/** Creates a Mulberry32 generator. Equal `seeds` produce equal sequences. */
export function createRandom(...seeds: number[]): Random {
  let state = seeds.reduce((hash, seed) => imul(hash ^ (hash >>> 13) ^ seed, 0x9e3779b1), 1);

  function getFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  return {
    getFraction,
    getInteger: (min, max) => min + floor(getFraction() * (max - min + 1)),
    pickItem: (items) => getItem(items, floor(getFraction() * items.length)),
    pickWeightedItem(items, getWeight) {
      let remainingWeight = getFraction() * items.reduce((sum, item) => sum + getWeight(item), 0);
      const index = items.findIndex((item) => (remainingWeight -= getWeight(item)) <= 0);
      return getItem(items, index);
    },
    shuffleItems: (items) => sortDescending(items, getFraction),
  };
}
