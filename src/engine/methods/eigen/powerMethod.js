import { converged, failed, outOfIterations } from '../../run/outcomes.js';
import { matrix, MAX_ITERATIONS, TOLERANCE, vector } from '../../run/params.js';
import { reachOf, warnIfTooFine } from '../../run/stopTest.js';
import { endInOverflow } from '../linear/endings.js';
import { netOf, placeOfLargest, productsOf } from '../vectors.js';
import { checkEigenpair } from './checkEigenpair.js';
import { gapBetween, nearestPair, scaledToOne } from './eigenpairs.js';

const NO_GAP = { valueMove: null, vectorMove: null, error: null };

const sizeOf = ({ eigenvalue }, ar) => ar.max(ar.abs(eigenvalue), ar.one);

/** Gives the verdict on each estimate in turn. A small step alone is no answer: a true pair must be near. */
function judgeOf(problem, ar) {
  // The search is costly, so it is not repeated until the estimates could have covered the distance.
  let stillToGo = ar.zero;
  return function* verdictOn(pair, error) {
    if (error === null) return 'first';
    stillToGo = ar.sub(stillToGo, error);
    if (!ar.lt(error, problem.tol)) return 'above';
    if (ar.sign(stillToGo) > 0) return 'far';
    const gap = gapBetween(pair, yield* nearestPair(problem.A, pair, ar), ar);
    stillToGo = ar.sub(gap.error, reachOf(problem, sizeOf(pair, ar), ar));
    return ar.sign(stillToGo) > 0 ? 'far' : 'below';
  };
}

function* solve(problem, work) {
  const { ar, record } = work;
  const verdictOn = judgeOf(problem, ar);
  let last = { eigenvector: scaledToOne(problem.x0, ar) };
  record('start', last);
  for (let iterations = 1; ; iterations++) {
    const x = last.eigenvector;
    const y = problem.A.map((row) => netOf(productsOf(row, x, ar), ar));
    if (y.every(ar.isZero) || !y.every(ar.isFinite)) return endUnscalable(y, iterations - 1, work);
    const pair = { eigenvalue: y[placeOfLargest(x, ar)], eigenvector: scaledToOne(y, ar) };
    const gap = iterations === 1 ? NO_GAP : gapBetween(pair, last, ar);
    const verdict = yield* verdictOn(pair, gap.error);
    record('estimate', { y, ...pair, ...gap }, { verdict });
    if (verdict === 'below' || iterations === problem.maxIter) {
      warnIfTooFine(problem, sizeOf(pair, ar), work);
      return (verdict === 'below' ? converged : outOfIterations)(pair, { iterations, finalError: gap.error });
    }
    last = pair;
    yield { done: iterations, total: problem.maxIter };
  }
}

function endUnscalable(y, iterations, { ar, record }) {
  if (!y.every(ar.isFinite)) return endInOverflow(ar, { iterations });
  record('vanished', { y });
  return failed({ key: 'eigen.vanished.title', hint: { key: 'eigen.vanished.why' } }, { iterations });
}

export const powerMethod = {
  id: 'power-method',
  category: 'eigen',
  inputKind: 'matrix',
  params: [matrix('A'), vector('x0', { fill: '1' }), TOLERANCE, MAX_ITERATIONS],
  minPoints: null,
  validate: ({ x0 }, ar) => (x0.every(ar.isZero) ? { key: 'eigen.zeroStart', fields: ['x0'] } : null),
  solve,
  check: checkEigenpair,
};
