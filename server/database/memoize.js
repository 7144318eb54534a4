/** Caches `computeValue` by its one argument. Nothing is evicted, so the keys must be few. */
export function memoizeFunction(computeValue) {
  const cache = new Map();
  return (key) => {
    if (!cache.has(key)) cache.set(key, computeValue(key));
    return cache.get(key);
  };
}
