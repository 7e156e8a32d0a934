import * as fc from 'fast-check';

/** A grid of typed cells from text such as "1 2; 3 4". */
export const gridOf = (text) => text.split(';').map((row) => row.trim().split(' '));

export const typed = (A) => A.map((row) => row.map(String));

/** A run's numbers, in any nesting and arithmetic, as doubles. */
export const inDoubles = (numbers) =>
  JSON.parse(JSON.stringify(numbers), (_, value) => (typeof value === 'string' ? Number(value) : value));

export const productOf = (A, B) =>
  A.map((row) => B[0].map((_, j) => row.reduce((sum, entry, k) => sum + entry * B[k][j], 0)));

const listOf = (item, length) => fc.array(item, { minLength: length, maxLength: length });

/** Arbitrary matrices of small whole numbers. */
export const matrixOf = (rows, columns) => listOf(listOf(fc.integer({ min: -9, max: 9 }), columns), rows);

/** The largest difference between two vectors or matrices of doubles. */
export function gapOf(found, wanted) {
  const entries = found.flat();
  return Math.max(...wanted.flat().map((entry, i) => Math.abs(entries[i] - entry)));
}
