export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index=${index} is outside an array of length=${items.length}`);
  }
  return item;
}

/** Returns the integers from `first` to `last`, both inclusive. */
export function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Stable. Calls `getKey` once per item. */
export function sortDescending<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number,
): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => second.key - first.key)
    .map(({ item }) => item);
}

export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    if (!cache.has(key)) cache.set(key, compute(key));
    return cache.get(key) as Value;
  };
}
