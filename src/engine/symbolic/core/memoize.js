const caches = [];

/**
 * Caches `compute(e)` until `clearCaches`: by key for an Expr, and by identity for a tree or notation.
 * Callers share the result and must not mutate it.
 */
export function memoize(compute) {
  const cache = { results: new Map() };
  caches.push(cache);
  return (e) => {
    const key = e.key ?? e;
    let result = cache.results.get(key);
    if (result === undefined) {
      result = compute(e);
      cache.results.set(key, result);
    }
    return result;
  };
}

/** Runs before each problem: a cache hit spends no effort, so an inherited entry could change the answer. */
export function clearCaches() {
  for (const cache of caches) cache.results = new Map();
}
