import { errorUnder, RUNAWAY } from '../../run/stopTest.js';
import { strideIn } from '../../run/tasks.js';
import { endAtObstacle, endAtStart, endOf, endsRun, falseCrossing } from './endings.js';
import { isTrueZero, siteOf } from './rootSite.js';
import { isResolved, stallAt } from './stallGuard.js';

/** A generator's values, with a look at the next one before it is taken. */
function peekable(generator) {
  let ahead = null;
  return {
    peek: () => (ahead ??= generator.next()),
    take() {
      const next = ahead ?? generator.next();
      ahead = null;
      return next;
    },
  };
}

const dividesByZero = ({ done, value }) => done && !['flat', 'noDerivative'].includes(value.obstacle);

function* verdictOn(values, { previousResidual, isLast }, search) {
  const { finder, problem, ar, numbers, size, estimates, runaway } = search;
  const { x, fx, move, error } = values;
  if (!ar.le(size(x), runaway)) return 'runaway';
  const isBelow = error !== null && ar.lt(error, problem.tol);
  if (numbers.isZero(fx) && !isTrueZero(siteOf(problem.f, x, ar))) return 'vanished';
  if (numbers.isZero(fx)) return isBelow ? 'below' : 'zero';
  const mayEnd = isBelow || isLast || !numbers.isFinite(fx);
  if (mayEnd && finder.keepsBracket && (yield* falseCrossing(values, search))) return 'falseCrossing';
  if (!numbers.isFinite(fx)) return 'undefined';
  if (!isBelow && dividesByZero(estimates.peek()) && (yield* isResolved(siteOf(problem.f, x, ar), problem)))
    return 'resolved';
  if (!isBelow) return error === null ? 'first' : 'above';

  function nextMove() {
    const { done, value } = estimates.peek();
    return done ? null : size(numbers.sub(value.x, x));
  }
  const bracketWidth = finder.keepsBracket && ar.sub(values.b, values.a);
  const stall = yield* stallAt(siteOf(problem.f, x, ar), problem, {
    values,
    previousResidual,
    nextMove,
    bracketWidth,
  });
  if (!stall) return 'below';
  return !finder.keepsBracket && ar.isZero(move) ? 'stuck' : stall;
}

/** Records each estimate of `finder` with its verdict, until a verdict or `problem.maxIter` ends the run. */
export function* findRoot(finder, problem, work) {
  const { ar } = work;
  const { f, stop, maxIter } = problem;
  const isRoot = (x) => ar.isZero(f.at(x)) && isTrueZero(siteOf(f, x, ar));
  const rootIndex = finder.starts.findIndex((key) => isRoot(problem[key]));
  if (rootIndex >= 0) return endAtStart(problem[finder.starts[rootIndex]], rootIndex, work);
  yield;

  const numbers = finder.numbersOver?.(ar) ?? ar;
  const getMagnitude = numbers.modulus ?? ar.abs;
  const estimates = peekable(finder.estimates(problem, ar));
  const search = { finder, problem, ar, numbers, size: getMagnitude, estimates, runaway: ar.from(RUNAWAY) };
  const stride = strideIn(ar);
  let previous = null;
  for (let iteration = 1; ; iteration++) {
    const { done, value: values } = estimates.take();
    // The first estimate also compiles the derivatives, and its verdict computes the second estimate.
    if (iteration === 1) yield;
    if (done) return endAtObstacle(values, iteration - 1, search, work);
    const previousX = values.from ?? previous?.x;
    values.move = previousX === undefined ? null : getMagnitude(numbers.sub(values.x, previousX));
    values.error = errorUnder(
      stop,
      { move: values.move, size: getMagnitude(values.x), residual: getMagnitude(values.fx) },
      ar,
    );
    const isLast = iteration === maxIter;
    const verdict = yield* verdictOn(
      values,
      { previousResidual: previous && getMagnitude(previous.fx), isLast },
      search,
    );
    work.record('estimate', values, { verdict });
    if (endsRun(verdict) || isLast) return yield* endOf(verdict, values, iteration, search, work);
    previous = values;
    if (iteration % stride === 0 || verdict !== 'above') yield { done: iteration, total: maxIter };
  }
}
