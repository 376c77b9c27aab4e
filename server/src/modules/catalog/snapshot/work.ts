import { setImmediate } from 'node:timers/promises';

const sliceMs = 4;

/** Visits every item, and lets waiting requests through every few milliseconds. */
export async function inSlices<Item>(items: readonly Item[], visit: (item: Item, index: number) => void) {
  let pauseAt = performance.now() + sliceMs;
  for (let index = 0; index < items.length; index++) {
    visit(items[index] as Item, index);
    if ((index & 127) === 127 && performance.now() > pauseAt) {
      await setImmediate();
      pauseAt = performance.now() + sliceMs;
    }
  }
}

/** Makes the value when it is first asked for. */
export function lazy<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}

interface Store<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** The value under a key, which is made and stored if there is none. */
export function remember<Key, Value>(
  store: Store<Key, NoInfer<Value>>,
  key: Key,
  make: (key: Key) => Value,
): Value {
  let value = store.get(key);
  if (value === undefined) store.set(key, (value = make(key)));
  return value;
}

/** What is derived from an object, made once and kept for as long as that object lives. */
export function derived<Source extends object, Value>(make: (source: Source) => Value) {
  const values = new WeakMap<Source, Value>();
  return (source: Source): Value => remember(values, source, make);
}

/** Answers the same value for the same key. Products repeat most of their text, so this keeps snapshots small. */
export function pool<Value>(make: (key: string) => Value): (key: string) => Value {
  const values = new Map<string, Value>();
  return (key) => remember(values, key, make);
}

/** Numbers keys from 0, in the order in which they first come. */
export const numberIn = <Key>(numbers: Map<Key, number>, key: Key) =>
  remember(numbers, key, () => numbers.size);

/** The first position in 0..length at which `isReached` holds; it must hold from there on. */
export function firstPosition(length: number, isReached: (position: number) => boolean): number {
  let [low, high] = [0, length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isReached(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
