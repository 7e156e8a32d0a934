import { strideIn } from '../../run/tasks.js';
import { columnOf } from './matrices.js';
import { largestPivot } from './pivoting.js';
import { rowOperations } from './rowOperations.js';
import { substituteBack } from './substitution.js';

/** Gaussian elimination with partial pivoting. Gives `{ x }`, or null for a singular matrix. */
export function* eliminateAndSubstitute(system, work) {
  const { rows, filter, pivot, eliminate } = rowOperations(system, work);
  const n = rows.length;
  const stride = strideIn(work.ar);
  for (let k = 0; k < n; k++) {
    if (!pivot(k, largestPivot)) return null;
    for (let i = k + 1; i < n; i++) {
      eliminate(i, k);
      if (i % stride === 0) yield;
    }
  }
  return { x: yield* substituteBack(rows, columnOf(rows, n), filter, work) };
}
