const NUMBER_HOLDERS = new Set(['values', 'result', 'finalError']);

function mapNumbers(data, change, holdsNumbers) {
  if (data === null || data === undefined) return data;
  if (Array.isArray(data)) return data.map((part) => mapNumbers(part, change, holdsNumbers));
  if (typeof data !== 'object' || data.toJSON) return holdsNumbers ? change(data) : data;
  const changed = {};
  for (const key in data)
    changed[key] = mapNumbers(data[key], change, holdsNumbers || NUMBER_HOLDERS.has(key));
  return changed;
}

/** Writes the numbers of a run, or of any part of one, as decimal strings at full precision. */
export const packNumbers = (data, ar) => mapNumbers(data, ar.toText, false);

export const unpackNumbers = (data, ar) => mapNumbers(data, ar.from, false);
