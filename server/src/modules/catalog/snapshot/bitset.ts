/** A set of product numbers, one bit each. */
export type Bitset = Int32Array<ArrayBuffer>;

export const emptySet = (size: number): Bitset => new Int32Array((size + 31) >>> 5);

export function fullSet(size: number): Bitset {
  const set = emptySet(size).fill(-1);
  if (size & 31) set[set.length - 1] = ~(-1 << (size & 31));
  return set;
}

export const has = (set: Bitset, member: number) => ((set[member >>> 5] ?? 0) & (1 << member)) !== 0;

export function add(set: Bitset, member: number): void {
  set[member >>> 5] = (set[member >>> 5] ?? 0) | (1 << member);
}

export function remove(set: Bitset, member: number): void {
  set[member >>> 5] = (set[member >>> 5] ?? 0) & ~(1 << member);
}

/** Adds a member to the set of the given key, which is made if need be. */
export function addUnder<Key>(sets: Map<Key, Bitset>, key: Key, member: number, size: number): void {
  let set = sets.get(key);
  if (!set) sets.set(key, (set = emptySet(size)));
  add(set, member);
}

export function addAll(set: Bitset, others: Bitset): Bitset {
  for (let at = 0; at < set.length; at++) set[at] = (set[at] ?? 0) | (others[at] ?? 0);
  return set;
}

export function intersection(a: Bitset, b: Bitset): Bitset {
  const common = new Int32Array(a.length);
  for (let at = 0; at < a.length; at++) common[at] = (a[at] ?? 0) & (b[at] ?? 0);
  return common;
}

export function overlaps(a: Bitset, b: Bitset): boolean {
  for (let at = 0; at < a.length; at++) if ((a[at] ?? 0) & (b[at] ?? 0)) return true;
  return false;
}

function bitCount(word: number): number {
  const pairs = (word - ((word >>> 1) & 0x55555555)) | 0;
  const fours = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((fours + (fours >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

export function sizeOf(set: Bitset): number {
  let size = 0;
  for (let at = 0; at < set.length; at++) size += bitCount(set[at] ?? 0);
  return size;
}

/** Counts what other sets share with this one, looking only where it has members. */
export function counterWithin(set: Bitset): (other: Bitset) => number {
  const occupied: number[] = [];
  for (let at = 0; at < set.length; at++) if (set[at] !== 0) occupied.push(at);
  return (other) => countAt(occupied, set, other);
}

function countAt(places: number[], a: Bitset, b: Bitset): number {
  let count = 0;
  for (let index = 0; index < places.length; index++) {
    const at = places[index] ?? 0;
    count += bitCount((a[at] ?? 0) & (b[at] ?? 0));
  }
  return count;
}

/** In rising order, and at most `limit` of them. */
export function membersOf(set: Bitset, limit = Infinity): Int32Array {
  const members = new Int32Array(Math.min(sizeOf(set), limit));
  for (let at = 0, found = 0; found < members.length; at++) {
    for (let bits = set[at] ?? 0; bits !== 0 && found < members.length; bits &= bits - 1) {
      members[found++] = at * 32 + 31 - Math.clz32(bits & -bits);
    }
  }
  return members;
}
