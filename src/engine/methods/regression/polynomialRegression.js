// Gaussian elimination on the normal equations is Gram-Schmidt on the powers of x. So each number of the
// elimination can be had from the orthogonal basis, without the subtractions that would cancel its digits.
import { integer } from '../../run/params.js';
import { recordInParts } from '../../run/recorded.js';
import { plusMultiple } from '../data/polynomials.js';
import { leastSquares } from './leastSquares.js';

const UNKNOWNS_IN_A_STEP = 3;

/** Row i writes xⁱ in the basis. Its entry k is also the multiplier that clears row i in column k. */
function* multipliersOf(basis, ar) {
  const rows = [basis.map((_, k) => (k === 0 ? ar.one : ar.zero))];
  while (rows.length < basis.length) {
    const last = rows[rows.length - 1];
    const fromAbove = (k) => (k + 1 < basis.length ? ar.mul(basis[k + 1].beta, last[k + 1]) : ar.zero);
    rows.push(
      basis.map(({ alpha }, k) =>
        ar.add(ar.add(last[k - 1] ?? ar.zero, ar.mul(alpha, last[k])), fromAbove(k)),
      ),
    );
    yield;
  }
  return rows;
}

/** The augmented matrix after each column is cleared, found by undoing the row operations from the last. */
function* stagesOf(triangular, multipliers, ar) {
  const stages = [triangular];
  for (let k = triangular.length - 2; k > 0; k--) {
    stages.unshift(
      stages[0].map((row, i) => (i > k ? plusMultiple(row, multipliers[i][k], triangular[k], ar) : row)),
    );
    yield;
  }
  return stages;
}

export const polynomialRegression = leastSquares({
  id: 'polynomial-regression',
  params: [integer('degree', { min: 1, max: 10, default: '2' })],
  *solveEquations({ basis, shares }, _, work) {
    const { ar, record } = work;
    const multipliers = yield* multipliersOf(basis, ar);
    const columnOf = (k) => multipliers.map((row) => row[k]);
    const triangular = basis.map(({ norm }, k) =>
      [...columnOf(k), shares[k]].map((entry) => ar.mul(norm, entry)),
    );
    const stages = yield* stagesOf(triangular, multipliers, ar);
    for (const [column, rows] of stages.entries()) {
      record('eliminate', { multipliers: columnOf(column).slice(column + 1), rows }, { column });
      yield;
    }
    yield* recordInParts('back', [...triangular].reverse(), UNKNOWNS_IN_A_STEP, work);
  },
});
