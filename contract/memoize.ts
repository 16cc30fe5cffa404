const MAX_ENTRY_COUNT = 4096;

/** Caches a pure function of one string. The cache is cleared when it reaches MAX_ENTRY_COUNT. */
export function memoizeByKey<Value>(computeValue: (key: string) => Value): (key: string) => Value {
  const cache = new Map<string, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      if (cache.size >= MAX_ENTRY_COUNT) cache.clear();
      value = computeValue(key);
      cache.set(key, value);
    }
    return value;
  };
}
