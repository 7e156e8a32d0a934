import { normOf, sumOf } from './matrices.js';

/** Solves Ly = b from the top down. */
export function* substituteForward(L, b, filter, { ar, record }) {
  const y = [];
  for (let i = 0; i < b.length; i++) {
    const known = y.map((entry, j) => ar.mul(L[i][j], entry));
    y[i] = ar.div(filter.remainder(b[i], known, i, i, b.length), L[i][i]);
    record('forward', { value: y[i] }, { row: i });
    yield;
  }
  return y;
}

/** Solves Ux = y from the bottom up. */
export function* substituteBack(U, y, filter, { ar, record }) {
  const n = y.length;
  const x = y.slice();
  for (let i = n - 1; i >= 0; i--) {
    const known = [];
    for (let j = i + 1; j < n; j++) known.push(ar.mul(U[i][j], x[j]));
    const value = ar.div(ar.sub(y[i], sumOf(known, ar)), U[i][i]);
    x[i] = filter.clean(value, ar.div(normOf(known, ar), U[i][i]), n, i, n);
    record('back', { value: x[i] }, { row: i });
    yield;
  }
  return x;
}
