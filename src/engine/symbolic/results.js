/** What the first rule that applies gives for these arguments, or null. */
export function firstResult(rules, ...args) {
  for (const rule of rules) {
    const result = rule(...args);
    if (result) return result;
  }
  return null;
}

/** The results of `work` on all the items, or null as soon as one has none. */
export function everyResult(items, work) {
  const results = [];
  for (const item of items) {
    const result = work(item);
    if (!result) return null;
    results.push(result);
  }
  return results;
}
