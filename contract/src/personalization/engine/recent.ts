/** Remembers the results for the `limit` keys that were computed last. */
export function recent<Value>(limit: number): (key: string, compute: () => Value) => Value {
  const results = new Map<string, Value>();
  return (key, compute) => {
    let result = results.get(key);
    if (result === undefined) {
      result = compute();
      if (results.size >= limit) results.delete(results.keys().next().value ?? '');
      results.set(key, result);
    }
    return result;
  };
}
