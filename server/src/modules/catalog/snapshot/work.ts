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

/** What is derived from an object, made once and kept for as long as that object lives. */
export function derived<Source extends object, Value>(make: (source: Source) => Value) {
  const values = new WeakMap<Source, Value>();
  return (source: Source): Value => {
    if (!values.has(source)) values.set(source, make(source));
    return values.get(source) as Value;
  };
}

/** Answers the same value for the same key. Products repeat most of their text, so this keeps snapshots small. */
export function pool<Value>(make: (key: string) => Value): (key: string) => Value {
  const values = new Map<string, Value>();
  return (key) => {
    let value = values.get(key);
    if (value === undefined) values.set(key, (value = make(key)));
    return value;
  };
}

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
