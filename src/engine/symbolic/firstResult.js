/** What the first rule that applies gives for these arguments, or null. */
export function firstResult(rules, ...args) {
  for (const rule of rules) {
    const result = rule(...args);
    if (result) return result;
  }
  return null;
}
