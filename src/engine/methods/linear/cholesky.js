import { range } from '../../lists.js';
import { isNoise, TIGHT_ULPS } from '../../run/roundingNoise.js';
import { finish } from '../../run/tasks.js';
import { directMethod } from './directMethod.js';
import { columnOf, identity, transposed } from './matrices.js';
import { createNoiseFilter } from './noiseFilter.js';
import { substituteBack, substituteForward } from './substitution.js';

/** Gives `{ L }`, or the first leading minor that is not positive and its `size`. */
function* factorize(A, filter, { ar, record }) {
  const L = identity(A.length, ar);
  function remainder(i, k) {
    const known = range(0, k).map((s) => ar.mul(L[i][s], L[k][s]));
    return filter.subtractTerms(A[i][k], known, k, i, k);
  }

  let minor = ar.one;
  for (let k = 0; k < A.length; k++) {
    const square = remainder(k, k);
    minor = ar.mul(minor, square);
    if (!ar.gt(square, ar.zero)) return { minor, size: k + 1 };
    L[k][k] = ar.sqrt(square);
    for (let i = k + 1; i < A.length; i++) L[i][k] = ar.div(remainder(i, k), L[k][k]);
    record('lower', { entries: columnOf(L, k).slice(k) }, { stage: k });
    yield;
  }
  return { L };
}

function requireSymmetry({ A }, ar) {
  for (let i = 0; i < A.length; i++) {
    const j = A[i].findIndex((entry, k) => !isNoise(ar.sub(entry, A[k][i]), entry, ar, TIGHT_ULPS));
    if (j < 0) continue;
    return {
      key: 'linear.notSymmetric',
      fields: ['A'],
      values: { entry: A[i][j], mirrored: A[j][i] },
      facts: { row: i + 1, column: j + 1 },
      hint: { key: 'linear.useLu' },
    };
  }
  return null;
}

function requirePositiveMinors(system, ar) {
  const { L, minor, size } = finish(factorize(system.A, createNoiseFilter(system, ar), { ar, record() {} }));
  if (L) return null;
  return {
    key: 'linear.notDefinite',
    fields: ['A'],
    values: { minor },
    facts: { size },
    hint: { key: ar.isZero(minor) && size === system.A.length ? 'linear.zeroDeterminant' : 'linear.useLu' },
  };
}

export const cholesky = directMethod({
  id: 'cholesky',
  validate: (system, ar) => requireSymmetry(system, ar) ?? requirePositiveMinors(system, ar),
  *solve(system, work) {
    const filter = createNoiseFilter(system, work.ar);
    const { L } = yield* factorize(system.A, filter, work);
    work.record('factors', {});
    const y = yield* substituteForward(L, system.b, filter, work);
    const x = yield* substituteBack(transposed(L), y, filter, work);
    return { x, y, L };
  },
});
