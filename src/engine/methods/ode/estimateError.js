import { double } from '../../arithmetic/double.js';
import { knownPart } from '../../run/digits.js';
import { stepPlan } from './march.js';
import { estimateFromReferenceRuns, getDistance, getRoundingBound, integrateOde } from './referenceRuns.js';

// A double-precision quantity is significant when it exceeds the rounding error by this factor.
const ROUNDING_MARGIN = 50;

const convertProblemToDouble = ({ f, x0, y0, h, xEnd }, { toNumber }) => ({
  f: f.over(double),
  x0: toNumber(x0),
  y0: toNumber(y0),
  h: toNumber(h),
  xEnd: toNumber(xEnd),
});

/**
 * Estimates the error of a high-precision `solution` in double, since an estimate needs only two digits.
 * Returns `{ isConclusive, estimate }`. Repeating the run in double measures whether double is precise enough.
 */
function* estimateInDouble(method, problem, solution, ar) {
  const { stepCount } = solution;
  const doubleProblem = convertProblemToDouble(problem, ar);
  if (stepPlan(doubleProblem, double).count !== stepCount) return { isConclusive: false };
  const repeated = yield* integrateOde(method.stepper, doubleProblem, double);
  if (!repeated) return { isConclusive: false };

  const deviation = getDistance(solution.y, ar.from(repeated.y), ar);
  const getBound = (magnitude) => ar.from(getRoundingBound(magnitude, stepCount, double));
  // A decaying solution keeps its relative precision. One that cancels to 0 has the rounding error of its largest |y|.
  const keepsRelativePrecision = ar.lt(deviation, getBound(repeated.y));
  const roundingBound = getBound(keepsRelativePrecision ? repeated.y : repeated.maxMagnitude);
  const isSignificant = (value, noise) => ar.gt(value, ar.mul(noise, ar.from(ROUNDING_MARGIN)));
  const estimate = yield* estimateFromReferenceRuns(
    method,
    doubleProblem,
    { y: repeated.y, stepCount },
    double,
  );
  if (!estimate) return { isConclusive: !isSignificant(deviation, roundingBound), estimate: null };

  const roundingError = ar.max(deviation, roundingBound);
  const error = ar.from(estimate.error);
  return {
    isConclusive: isSignificant(error, roundingError),
    estimate: {
      ...estimate,
      error,
      referenceY: knownPart(ar.from(estimate.referenceY), roundingError, ar),
      maxMagnitude: ar.from(estimate.maxMagnitude),
    },
  };
}

/** Estimates the error of the final y of `run`. The return value is that of `estimateFromReferenceRuns`. */
export function* estimateError(method, problem, run, ar) {
  const solution = { y: run.result.y, stepCount: run.iterations };
  if (ar !== double) {
    const { isConclusive, estimate } = yield* estimateInDouble(method, problem, solution, ar);
    if (isConclusive) return estimate;
  }
  return yield* estimateFromReferenceRuns(method, problem, solution, ar);
}
