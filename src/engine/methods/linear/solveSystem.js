import { netOf, normOf, productsOf } from '../vectors.js';
import { eliminateAndSubstitute } from './elimination.js';

const MOST_ROUNDS = 4;

/**
 * A task that solves Ax = b as well as the arithmetic allows, and writes no steps. Gives x, or null when A is
 * singular. Rows are brought to one scale, and any residual beyond rounding is solved for in turn.
 */
export function* solveSystem({ A, b }, ar) {
  const scales = A.map((row) => normOf(row, ar));
  if (scales.some(ar.isZero)) return null;
  const scaled = A.map((row, i) => row.map((entry) => ar.div(entry, scales[i])));
  let x = b.map(() => ar.zero);
  let residual = b;
  for (let round = 0; round < MOST_ROUNDS; round++) {
    yield;
    const system = { A: scaled, b: residual.map((entry, i) => ar.div(entry, scales[i])) };
    const correction = yield* eliminateAndSubstitute(system, { ar, record() {} });
    if (!correction) return null;
    x = x.map((entry, i) => netOf([entry, correction.x[i]], ar));
    residual = A.map((row, i) => netOf([b[i], ...productsOf(row, x, ar).map(ar.neg)], ar));
    if (residual.every(ar.isZero)) break;
  }
  return x;
}
