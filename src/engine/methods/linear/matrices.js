// A matrix is an array of rows.
import { listOf } from '../../lists.js';
import { dot } from '../vectors.js';

export const columnOf = (A, j) => A.map((row) => row[j]);
export const transposed = (A) => A[0].map((_, j) => columnOf(A, j));
export const augmented = (A, b) => A.map((row, i) => row.concat([b[i]]));
export const unitRow = (i, length, ar) => listOf(length, (j) => (j === i ? ar.one : ar.zero));
export const identity = (n, ar) => listOf(n, (i) => unitRow(i, n, ar));
export const inOrder = (rows, order) => order.map((i) => rows[i]);

export function swap(rows, i, k) {
  const row = rows[i];
  rows[i] = rows[k];
  rows[k] = row;
}

/** b − Ax, as computed. */
export const residualOf = ({ A, b }, x, ar) => A.map((row, i) => ar.sub(b[i], dot(row, x, ar)));
