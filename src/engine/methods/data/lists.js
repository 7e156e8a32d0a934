import { sumOf } from '../linear/matrices.js';

export const product = (factors, ar) => factors.reduce((total, factor) => ar.mul(total, factor), ar.one);
export const mean = (values, ar) => ar.div(sumOf(values, ar), ar.from(values.length));

/** Σ uᵢvᵢ over the entries of `u`. */
export const dot = (u, v, ar) => u.reduce((total, entry, i) => ar.add(total, ar.mul(entry, v[i])), ar.zero);

export const without = (items, index) => items.filter((_, i) => i !== index);

export const columnsOf = (points) => ({ xs: points.map(({ x }) => x), ys: points.map(({ y }) => y) });

export const rangeOf = (values, ar) => ({
  low: values.reduce((least, value) => ar.min(least, value)),
  high: values.reduce((most, value) => ar.max(most, value)),
});

export const sortedBy = (keyOf, items, ar) =>
  items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => Number(ar.lt(b.key, a.key)) - Number(ar.lt(a.key, b.key)))
    .map(({ item }) => item);

/** Records `items` under `values.items`, in even steps of at most `most`, so that each step fits a page. */
export function* recordInParts(kind, items, most, { record }, facts) {
  const parts = Math.ceil(items.length / most);
  const startOf = (part) => Math.ceil((part * items.length) / parts);
  for (let part = 0; part < parts; part++) {
    const from = startOf(part);
    record(kind, { items: items.slice(from, startOf(part + 1)) }, { ...facts, from });
    yield;
  }
}

/** The items that `recordInParts` spread over steps. */
export const recordedItems = (kind, steps) =>
  steps.filter((step) => step.kind === kind).flatMap((step) => step.values.items);

export const recordedValues = (kind, steps) =>
  steps.filter((step) => step.kind === kind).map((step) => step.values);
