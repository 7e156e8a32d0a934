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
export const recordedItems = (kind, steps) => recordedValues(kind, steps).flatMap(({ items }) => items);

export const recordedValues = (kind, steps) =>
  steps.filter((step) => step.kind === kind).map((step) => step.values);
