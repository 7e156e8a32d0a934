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

function* verdictOn(values, { lastHeight, isLast }, search) {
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
    lastHeight,
    nextMove,
    bracketWidth,
  });
  if (!stall) return 'below';
  return !finder.keepsBracket && ar.isZero(move) ? 'stuck' : stall;
}

/** Takes a root finder's estimates one by one, and records each with its verdict, until one ends the run. */
export function* seekRoot(finder, problem, work) {
  const { ar } = work;
  const { f, stop, maxIter } = problem;
  const isRoot = (x) => ar.isZero(f.at(x)) && isTrueZero(siteOf(f, x, ar));
  const start = finder.starts.findIndex((key) => isRoot(problem[key]));
  if (start >= 0) return endAtStart(problem[finder.starts[start]], start, work);

  const numbers = finder.numbersOver?.(ar) ?? ar;
  const size = numbers.modulus ?? ar.abs;
  const estimates = peekable(finder.estimates(problem, ar));
  const search = { finder, problem, ar, numbers, size, estimates, runaway: ar.from(RUNAWAY) };
  const stride = strideIn(ar);
  let last = null;
  for (let iteration = 1; ; iteration++) {
    const { done, value: values } = estimates.take();
    if (done) return endAtObstacle(values, iteration - 1, search, work);
    const from = values.from ?? last?.x;
    values.move = from === undefined ? null : size(numbers.sub(values.x, from));
    values.error = errorUnder(
      stop,
      { move: values.move, size: size(values.x), residual: size(values.fx) },
      ar,
    );
    const isLast = iteration === maxIter;
    const verdict = yield* verdictOn(values, { lastHeight: last && size(last.fx), isLast }, search);
    work.record('estimate', values, { verdict });
    if (endsRun(verdict) || isLast) return yield* endOf(verdict, values, iteration, search, work);
    last = values;
    if (iteration % stride === 0 || verdict !== 'above') yield { done: iteration, total: maxIter };
  }
}
