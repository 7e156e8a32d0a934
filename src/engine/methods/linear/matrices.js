// Vectors are arrays of an arithmetic's numbers, and matrices are arrays of rows.

const NOISE_ULPS = 4;
const TIE_ULPS = 64;

/** The whole numbers from `from` up to, but without, `to`. */
export const range = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);

export const columnOf = (A, j) => A.map((row) => row[j]);
export const transposed = (A) => A[0].map((_, j) => columnOf(A, j));
export const augmented = (A, b) => A.map((row, i) => row.concat([b[i]]));
export const unitRow = (i, length, ar) => range(0, length).map((j) => (j === i ? ar.one : ar.zero));
export const identity = (n, ar) => range(0, n).map((i) => unitRow(i, n, ar));
export const inOrder = (rows, order) => order.map((i) => rows[i]);

export function swap(rows, i, k) {
  const row = rows[i];
  rows[i] = rows[k];
  rows[k] = row;
}

export const normOf = (x, ar) => x.reduce((largest, entry) => ar.max(largest, ar.abs(entry)), ar.zero);
export const differenceOf = (x, y, ar) => x.map((entry, i) => ar.sub(entry, y[i]));
export const distanceOf = (x, y, ar) => normOf(differenceOf(x, y, ar), ar);
export const productsOf = (x, y, ar) => x.map((entry, i) => ar.mul(entry, y[i]));
export const sumOf = (terms, ar) => terms.reduce((sum, term) => ar.add(sum, term), ar.zero);

/** b − Ax, as computed. */
export const residualOf = ({ A, b }, x, ar) =>
  A.map((row, i) => ar.sub(b[i], sumOf(productsOf(row, x, ar), ar)));

/** Whether a value is within the rounding error of terms of this size. */
export const isNoise = (value, size, ar) =>
  ar.isFinite(size) && ar.le(ar.abs(value), ar.mul(ar.abs(size), ar.mul(ar.epsilon, ar.from(NOISE_ULPS))));

/** The sum of some terms, or 0 where only their rounding error is left. */
export function netOf(terms, ar) {
  const sum = sumOf(terms, ar);
  return isNoise(sum, sumOf(terms.map(ar.abs), ar), ar) ? ar.zero : sum;
}

/** The place of the first entry of largest size, from `from` on. Rounding does not break a tie. */
export function placeOfLargest(x, ar, from = 0) {
  const margin = ar.add(ar.one, ar.mul(ar.epsilon, ar.from(TIE_ULPS)));
  let place = from;
  for (let i = from + 1; i < x.length; i++) {
    if (ar.gt(ar.abs(x[i]), ar.mul(ar.abs(x[place]), margin))) place = i;
  }
  return place;
}
