export const listOf = (length, at) => Array.from({ length }, (_, index) => at(index));

/** The whole numbers from `from` up to, but without, `to`. */
export const range = (from, to) => listOf(to - from, (index) => from + index);

export const rangeThrough = (first, last) => range(first, last + 1);

export const without = (items, index) => items.filter((_, i) => i !== index);

/** An object with the same keys, and each value changed. */
export function mapValues(object, change) {
  const changed = {};
  for (const key in object) changed[key] = change(object[key]);
  return changed;
}
