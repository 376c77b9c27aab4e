import { LRUCache } from 'lru-cache';

const megabyte = 1024 * 1024;

/** Keeps the latest used results within a size. Callers that ask for one key at once share one load. */
export function byteCache<Value extends object | string>(
  megabytes: number,
  sizeOf: (value: Value) => number,
) {
  const kept = new LRUCache<string, Value>({
    maxSize: megabytes * megabyte,
    sizeCalculation: (value, key) => sizeOf(value) + key.length,
  });
  const loading = new Map<string, Promise<Value>>();
  return async (key: string, load: () => Promise<Value>): Promise<Value> => {
    const known = kept.get(key) ?? loading.get(key);
    if (known) return known;
    const started = load();
    loading.set(key, started);
    try {
      const value = await started;
      kept.set(key, value);
      return value;
    } finally {
      loading.delete(key);
    }
  };
}
