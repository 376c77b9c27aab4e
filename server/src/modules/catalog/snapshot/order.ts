/** Products by rising key, ties by product number. Where keys belong to styles, a product is there once for each. */
export interface Order {
  keys: Float64Array;
  /** The numbers of what was sorted: products or styles. */
  items: Int32Array;
  products: Int32Array;
}

/** A counting sort over the distinct keys: stable, and far faster than sorting with a comparison function. */
export function orderBy(count: number, keyAt: (index: number) => number, owners?: Int32Array): Order {
  const next = new Map<number, number>();
  for (let index = 0; index < count; index++) {
    const key = keyAt(index);
    next.set(key, (next.get(key) ?? 0) + 1);
  }
  let start = 0;
  for (const key of Float64Array.from(next.keys()).sort()) {
    const size = next.get(key) ?? 0;
    next.set(key, start);
    start += size;
  }
  const [keys, items] = [new Float64Array(count), new Int32Array(count)];
  for (let index = 0; index < count; index++) {
    const key = keyAt(index);
    const position = next.get(key) ?? 0;
    next.set(key, position + 1);
    keys[position] = key;
    items[position] = index;
  }
  return { keys, items, products: owners ? items.map((style) => owners[style] ?? 0) : items };
}
