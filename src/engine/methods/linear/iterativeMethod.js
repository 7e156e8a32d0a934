import { convert } from '../../arithmetic/index.js';
import { converged, diverged, outOfIterations } from '../../run/outcomes.js';
import { matrix, MAX_ITERATIONS, STOP, TOLERANCE, vector } from '../../run/params.js';
import { errorUnder, reachOf, RUNAWAY, warnIfTooFine } from '../../run/stopTest.js';
import { distanceOf, netOf, normOf } from '../vectors.js';
import { checkIterative } from './checkSolution.js';
import { arrangeRows } from './dominance.js';
import { eliminateAndSubstitute } from './elimination.js';
import { endAsSingular } from './endings.js';
import { finerSystem } from './finerSystem.js';
import { inOrder, residualOf } from './matrices.js';
import { solveSystem } from './solveSystem.js';

/** Equation i solved for its own unknown, with the others taken from x. */
export function solvedFor(i, x, { A, b }, ar) {
  const terms = A[i].map((entry, j) => (j === i ? b[i] : ar.neg(ar.mul(entry, x[j]))));
  return ar.div(netOf(terms, ar), A[i][i]);
}

function measured(x, previous, problem, ar) {
  const move = distanceOf(x, previous, ar);
  const residual = normOf(residualOf(problem, x, ar), ar);
  return { x, move, residual, error: errorUnder(problem.stop, { move, size: normOf(x, ar), residual }, ar) };
}

// A small step alone is no answer, so the estimate is also held against the solution that elimination gives.
function verdictOn({ x, error }, solution, problem, ar) {
  const size = normOf(x, ar);
  if (!ar.le(size, ar.from(RUNAWAY))) return 'runaway';
  if (!ar.lt(error, problem.tol)) return 'above';
  return ar.le(distanceOf(x, solution, ar), reachOf(problem, size, ar)) ? 'below' : 'far';
}

/** The true solution. For a singular matrix it gives null, and writes down the elimination that proves it. */
function* solutionOrProof(problem, work) {
  const { ar } = work;
  const solved = yield* eliminateAndSubstitute(problem, { ar, record() {} });
  if (!solved) return yield* eliminateAndSubstitute(problem, work);
  const { fine, ...finer } = finerSystem(problem, work);
  const solution = yield* solveSystem(finer, fine);
  return solution?.map((value) => convert(value, fine, ar)) ?? solved.x;
}

function* iterate(sweep, problem, solution, work) {
  const { ar, record } = work;
  for (let iterations = 1, x = problem.x0; ; iterations++) {
    const values = measured(sweep(x, problem, ar), x, problem, ar);
    const verdict = verdictOn(values, solution, problem, ar);
    record('estimate', values, { verdict });
    x = values.x;
    if (verdict === 'runaway')
      return diverged({ key: 'run.runaway', hint: { key: 'linear.useDirect' } }, { iterations });
    if (verdict === 'below' || iterations === problem.maxIter) {
      warnIfTooFine(problem, normOf(x, ar), work);
      const end = verdict === 'below' ? converged : outOfIterations;
      return end({ x }, { iterations, finalError: values.error });
    }
    yield { done: iterations, total: problem.maxIter };
  }
}

/** Makes a MethodDef of `sweep(x, problem, ar)`, which gives the next estimate. `params` are any of its own. */
export const iterativeMethod = ({ id, params = [], sweep }) => ({
  id,
  category: 'linear',
  inputKind: 'matrix',
  params: [matrix('A'), vector('b'), vector('x0'), ...params, TOLERANCE, MAX_ITERATIONS, STOP],
  minPoints: null,
  *solve(problem, work) {
    const solution = yield* solutionOrProof(problem, work);
    if (!solution) return yield* endAsSingular(problem, work, { iterations: 0 });
    const order = arrangeRows(problem.A, work);
    const arranged = { ...problem, A: inOrder(problem.A, order), b: inOrder(problem.b, order) };
    work.record('rearrange', {});
    yield;
    return { ...(yield* iterate(sweep, arranged, solution, work)), facts: { order } };
  },
  check: checkIterative,
});
