import { converged, diverged, outOfIterations } from '../../run/outcomes.js';
import { MAX_ITERATIONS, TOLERANCE } from '../../run/params.js';
import { noiseOf, zeroIfNoise } from '../../run/roundingNoise.js';
import { TRUSTED_TOLERANCES, warnIfTooFine } from '../../run/stopTest.js';
import { strideIn } from '../../run/tasks.js';
import { evenGrid } from '../evenGrid.js';
import { extrapolatedRow } from '../extrapolation.js';
import { poleWithin, createSampler, sampleWithCare, unboundedAt } from './integrand.js';
import { OVERFLOW, quadrature } from './quadrature.js';
import { refinedIntegral } from './refinedIntegral.js';

const MOST_ROWS = 20;
const ROWS_BESIDE_A_POLE = 4;
const MOST_LISTED_NODES = 8;
const CONFIRMING_SPLITS = 60;

/** The sum of f over the nodes that are new in row k: both ends at first, then the midpoints. */
function* newNodes(k, problem, sample, ar) {
  const { a, b } = problem;
  const count = 2 ** (k - 1);
  const h = ar.div(ar.sub(b, a), ar.from(count));
  const [nodeAt, stride] = [evenGrid({ start: a, h, count, end: b }, ar), 2 * strideIn(ar)];
  const nodes = [];
  let [sum, bulk] = [ar.zero, ar.zero];
  for (let i = k === 1 ? 0 : 1; i <= count; i += Math.min(k, 2)) {
    const node = sample(nodeAt(i)) ?? (yield* sampleWithCare(problem, nodeAt(i), ar));
    if (node.reason) return node;
    if (count <= 2 * MOST_LISTED_NODES) nodes.push(node);
    sum = ar.add(sum, node.fx);
    bulk = ar.max(bulk, ar.abs(sum));
    if (i % stride === 1) yield { done: i, total: count };
  }
  return { h, nodes, sum: zeroIfNoise(sum, bulk, ar) };
}

const trapezoidFrom = ([coarser], { h, sum }, { add, mul, div, two }) =>
  coarser === undefined ? div(mul(h, sum), two) : add(div(coarser, two), mul(h, sum));

/** Two diagonal entries can agree by luck, so nodes off the grid get a say. */
function* isContradicted(estimate, problem, ar) {
  const hasConverged = ({ errorEstimate, l1Norm }) =>
    ar.le(
      errorEstimate,
      ar.max(ar.mul(ar.min(l1Norm, ar.one), problem.tol), ar.mul(l1Norm, ar.from('1e-12'))),
    );
  const { value, errorEstimate, l1Norm } = yield* refinedIntegral(problem, ar, {
    hasConverged,
    maxBisections: CONFIRMING_SPLITS,
  });
  if (value === undefined) return false;
  // A thousand loose tolerances could be the whole area, and an estimate must not miss much of that.
  const grossMiss = ar.max(ar.div(l1Norm, ar.from(4)), ar.mul(problem.tol, ar.from(10)));
  const reach = ar.min(ar.mul(problem.tol, ar.from(TRUSTED_TOLERANCES)), grossMiss);
  return ar.gt(
    ar.abs(ar.sub(estimate, value)),
    ar.add(ar.add(reach, errorEstimate), noiseOf(l1Norm, ar, 1000)),
  );
}

export const romberg = quadrature({
  id: 'romberg',
  further: [TOLERANCE, MAX_ITERATIONS],
  *solve(problem, work) {
    const { ar, record } = work;
    const sample = yield* createSampler(problem, ar);
    const pole = yield* poleWithin(problem, ar);
    const lastRow = Math.min(problem.maxIter, pole === null ? MOST_ROWS : ROWS_BESIDE_A_POLE);
    for (let k = 1, above = []; ; k++) {
      const fresh = yield* newNodes(k, problem, sample, ar);
      if (fresh.reason) return diverged(fresh.reason, { iterations: k - 1 });
      const row = extrapolatedRow(trapezoidFrom(above, fresh, ar), above, ar);
      const value = row.at(-1);
      if (!ar.isFinite(value)) return diverged(OVERFLOW, { iterations: k - 1 });
      const error = k > 1 ? ar.abs(ar.sub(value, above.at(-1))) : null;
      let verdict = k === 1 ? 'first' : ar.lt(error, problem.tol) ? 'below' : 'above';
      if (verdict === 'below' && (pole !== null || (yield* isContradicted(value, problem, ar))))
        verdict = 'lucky';
      record('estimate', { ...fresh, row, error }, { verdict });
      if (verdict === 'below' || k === lastRow) {
        if (pole !== null) return diverged(unboundedAt(pole), { iterations: k });
        warnIfTooFine(problem, ar.abs(value), work);
        return (verdict === 'below' ? converged : outOfIterations)(
          { value },
          { iterations: k, finalError: error },
        );
      }
      above = row;
    }
  },
});
