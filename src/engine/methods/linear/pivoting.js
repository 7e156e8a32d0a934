import { placeOfLargest } from '../vectors.js';

// The two rules for choosing the row of pivot k, from the entries of its column.

const NEGLIGIBLE = '1e-4';

export const largestPivot = (column, k, ar) => placeOfLargest(column, ar, k);

/** Keeps the rows in order, as on paper, unless the pivot is zero or negligible. */
export function pivotInOrder(column, k, ar) {
  const largest = largestPivot(column, k, ar);
  return ar.lt(ar.abs(ar.div(column[k], column[largest])), ar.from(NEGLIGIBLE)) ? largest : k;
}
