import { remember } from './work';

/** A set of product numbers, one bit each, in a multiple of four words. */
export type Bitset = Int32Array<ArrayBuffer>;

export const emptySet = (size: number): Bitset => new Int32Array(((size + 127) >>> 7) * 4);

export function fullSet(size: number): Bitset {
  const set = emptySet(size).fill(-1, 0, size >>> 5);
  if (size & 31) set[size >>> 5] = ~(-1 << (size & 31));
  return set;
}

export const has = (set: Bitset, member: number) => ((set[member >>> 5] ?? 0) & (1 << member)) !== 0;

export function add(set: Bitset, member: number): void {
  set[member >>> 5] = (set[member >>> 5] ?? 0) | (1 << member);
}

export function remove(set: Bitset, member: number): void {
  set[member >>> 5] = (set[member >>> 5] ?? 0) & ~(1 << member);
}

/** Adds a member to the set of the given key, which is made if need be, and answers that set. */
export function addUnder<Key>(sets: Map<Key, Bitset>, key: Key, member: number, size: number): Bitset {
  const set = remember(sets, key, () => emptySet(size));
  add(set, member);
  return set;
}

export function addAll(set: Bitset, others: Bitset): Bitset {
  for (let at = 0; at < set.length; at++) set[at] = (set[at] ?? 0) | (others[at] ?? 0);
  return set;
}

/** Not to be changed: of one set it is that set. */
export const union = (sets: Bitset[], size: number): Bitset =>
  (sets.length === 1 && sets[0]) || sets.reduce((all, set) => addAll(all, set), emptySet(size));

/** The members of `all` that are in each of these subsets of it. Not to be changed either. */
export function intersection(sets: Bitset[], all: Bitset): Bitset {
  const [first = all, ...others] = sets.filter((set) => set !== all);
  if (others.length === 0) return first;
  const common = first.slice();
  for (const set of others)
    for (let at = 0; at < common.length; at++) common[at] = (common[at] ?? 0) & (set[at] ?? 0);
  return common;
}

export function overlaps(a: Bitset, b: Bitset): boolean {
  for (let at = 0; at < a.length; at++) if ((a[at] ?? 0) & (b[at] ?? 0)) return true;
  return false;
}

export const isEmpty = (set: Bitset) => !overlaps(set, set);

function bitCount(word: number): number {
  const pairs = (word - ((word >>> 1) & 0x55555555)) | 0;
  const fours = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((fours + (fours >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** Adds four words at a time with carries (Harley and Seal), so that only the fours need their bits counted. */
export function sharedCount(a: Bitset, b: Bitset): number {
  let ones = 0;
  let twos = 0;
  let fours = 0;
  for (let at = 0; at < a.length; at += 4) {
    const w = (a[at] ?? 0) & (b[at] ?? 0);
    const x = (a[at + 1] ?? 0) & (b[at + 1] ?? 0);
    const y = (a[at + 2] ?? 0) & (b[at + 2] ?? 0);
    const z = (a[at + 3] ?? 0) & (b[at + 3] ?? 0);
    const firstCarry = (ones & w) | ((ones ^ w) & x);
    ones ^= w ^ x;
    const secondCarry = (ones & y) | ((ones ^ y) & z);
    ones ^= y ^ z;
    fours += bitCount((twos & firstCarry) | ((twos ^ firstCarry) & secondCarry));
    twos ^= firstCarry ^ secondCarry;
  }
  return fours * 4 + bitCount(twos) * 2 + bitCount(ones);
}

export const sizeOf = (set: Bitset) => sharedCount(set, set);

/** In rising order. With `room`, they are written at its start and no array is made. */
export function membersOf(set: Bitset, room: Int32Array = new Int32Array(sizeOf(set))): Int32Array {
  let found = 0;
  for (let at = 0; at < set.length; at++) {
    for (let bits = set[at] ?? 0; bits !== 0; bits &= bits - 1)
      room[found++] = at * 32 + 31 - Math.clz32(bits & -bits);
  }
  return room.subarray(0, found);
}
