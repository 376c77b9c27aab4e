/** A well-mixed whole number that depends only on the arguments, so that every run builds the same shop. */
export function scramble(...seeds: number[]): number {
  let mixed = 0x9e3779b9;
  for (const seed of seeds) {
    mixed = Math.imul(mixed ^ seed, 0x85ebca6b);
    mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
    mixed ^= mixed >>> 16;
  }
  return mixed >>> 0;
}

/** From 0 up to, but not including, 1. */
export const fraction = (...seeds: number[]) => scramble(...seeds) / 2 ** 32;

/** The item at `position`, going round the list as often as needed. */
export function cycle<Item>(items: readonly Item[], position: number): Item {
  const item = items[position % items.length];
  if (item === undefined) throw new Error('Cannot choose from an empty list');
  return item;
}
