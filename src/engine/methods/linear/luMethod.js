import { range } from '../../lists.js';
import { directMethod } from './directMethod.js';
import { identity, inOrder, swap } from './matrices.js';
import { createNoiseFilter } from './noiseFilter.js';
import { pivotInOrder } from './pivoting.js';
import { substituteBack, substituteForward } from './substitution.js';

/** Swaps rows i and k of the columns of L that are finished, which are those before k. */
export function swapFinished(L, i, k) {
  for (let j = 0; j < k; j++) [L[i][j], L[k][j]] = [L[k][j], L[i][j]];
}

function* factorize(A, share, filter, { ar, record }) {
  const n = A.length;
  const [L, U, order] = [identity(n, ar), identity(n, ar), range(0, n)];
  function remainder(i, j, k) {
    const known = range(0, k).map((s) => ar.mul(L[i][s], U[s][j]));
    return filter.subtractTerms(A[order[i]][j], known, k, i, j);
  }

  for (let k = 0; k < n; k++) {
    const candidates = order.map((_, i) => (i < k ? null : remainder(i, k, k)));
    const row = pivotInOrder(candidates, k, ar);
    const pivot = candidates[row];
    if (ar.isZero(pivot)) {
      record('noPivot', { candidates }, { column: k });
      return null;
    }
    if (row !== k) {
      record('swap', { candidates: [...candidates] }, { row, column: k });
      for (const list of [order, candidates]) swap(list, row, k);
      swapFinished(L, row, k);
      filter.swapRows(row, k);
    }
    yield;
    const beside = range(k + 1, n).map((j) => remainder(k, j, k));
    const parts = share({ pivot, below: candidates.slice(k + 1), beside }, ar);
    for (let i = k; i < n; i++) [L[i][k], U[k][i]] = [parts.lower[i - k], parts.upper[i - k]];
    const [first, second] = Object.keys(parts);
    record(first, { entries: parts[first] }, { stage: k });
    if (k < n - 1) record(second, { entries: parts[second] }, { stage: k });
    yield;
  }
  return { L, U, order };
}

/**
 * A method that factors PA = LU, a column of L and a row of U at each stage. `share({ pivot, below, beside }, ar)`
 * makes them of what is left of A: `lower` and `upper`, from the diagonal on, in the order in which they are found.
 */
export const luMethod = (id, share) =>
  directMethod({
    id,
    *solve(system, work) {
      const filter = createNoiseFilter(system, work.ar);
      const factors = yield* factorize(system.A, share, filter, work);
      if (!factors) return null;
      const { L, U, order } = factors;
      work.record('factors', {});
      const y = yield* substituteForward(L, inOrder(system.b, order), filter, work);
      const x = yield* substituteBack(U, y, filter, work);
      return { x, y, L, U, P: order.map(work.ar.from) };
    },
  });
