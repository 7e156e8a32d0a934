/** Solves Ly = b from the top down. */
export function* substituteForward(L, b, filter, { ar, record }) {
  const y = [];
  for (let i = 0; i < b.length; i++) {
    const known = y.map((entry, j) => ar.mul(L[i][j], entry));
    y[i] = ar.div(filter.subtractTerms(b[i], known, i, i, b.length), L[i][i]);
    record('forward', { value: y[i] }, { row: i });
    yield;
  }
  return y;
}

/**
 * Solves Ux = y from the bottom up. A component that is only noise is given as 0, but goes into the rows above
 * as computed, with the size of the terms that made it: there its error offsets those of the others.
 */
export function* substituteBack(U, y, filter, { ar, record }) {
  const { sub, mul, div, abs, max } = ar;
  const n = y.length;
  const [x, computed, sizes] = [y.slice(), y.slice(), y.slice()];
  for (let i = n - 1; i >= 0; i--) {
    let rest = y[i];
    let largest = ar.zero;
    for (let j = i + 1; j < n; j++) {
      rest = sub(rest, mul(U[i][j], computed[j]));
      largest = max(largest, abs(mul(U[i][j], sizes[j])));
    }
    const size = div(largest, U[i][i]);
    computed[i] = div(rest, U[i][i]);
    x[i] = filter.removeNoise(computed[i], size, n, i, n);
    sizes[i] = ar.isZero(x[i]) && !ar.isZero(rest) ? size : x[i];
    record('back', { value: x[i] }, { row: i });
    yield;
  }
  return x;
}
