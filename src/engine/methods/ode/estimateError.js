import { double } from '../../arithmetic/double.js';
import { knownPart } from '../../run/digits.js';
import { stepPlan } from './march.js';
import { estimateFromReferenceRuns, getDistance, getRoundingBound, integrateOde } from './referenceRuns.js';

// An estimate made in double is used only if it exceeds the rounding error of double by this factor.
const ROUNDING_MARGIN = 50;

const convertProblemToDouble = ({ f, x0, y0, h, xEnd }, { toNumber }) => ({
  f: f.over(double),
  x0: toNumber(x0),
  y0: toNumber(y0),
  h: toNumber(h),
  xEnd: toNumber(xEnd),
});

/**
 * Estimates the error of a high-precision `solution` in double, since an estimate needs only two digits. Returns null
 * if double is not precise enough, which is measured by repeating the run in double.
 */
function* estimateInDouble(method, problem, { y, stepCount }, ar) {
  const doubleProblem = convertProblemToDouble(problem, ar);
  if (stepPlan(doubleProblem, double).count !== stepCount) return null;
  const doubleRun = yield* integrateOde(method.stepper, doubleProblem, double);
  if (!doubleRun) return null;
  const doubleSolution = { y: doubleRun.y, stepCount };
  const estimate = yield* estimateFromReferenceRuns(method, doubleProblem, doubleSolution, double);
  if (!estimate) return null;

  const deviation = getDistance(y, ar.from(doubleRun.y), ar);
  const getBound = (magnitude) => ar.from(getRoundingBound(magnitude, stepCount, double));
  // A decaying solution keeps its relative precision. One that cancels to 0 has the rounding error of its largest |y|.
  const keepsRelativePrecision = ar.lt(deviation, getBound(doubleRun.y));
  const roundingBound = getBound(keepsRelativePrecision ? doubleRun.y : doubleRun.maxMagnitude);
  const roundingError = ar.max(deviation, roundingBound);
  const error = ar.from(estimate.error);
  if (ar.le(error, ar.mul(roundingError, ar.from(ROUNDING_MARGIN)))) return null;
  return {
    ...estimate,
    error,
    referenceY: knownPart(ar.from(estimate.referenceY), roundingError, ar),
    maxMagnitude: ar.from(estimate.maxMagnitude),
  };
}

/** Estimates the error of the final y of `run`. The return value is that of `estimateFromReferenceRuns`. */
export function* estimateError(method, problem, run, ar) {
  const solution = { y: run.result.y, stepCount: run.iterations };
  const doubleEstimate = ar === double ? null : yield* estimateInDouble(method, problem, solution, ar);
  return doubleEstimate ?? (yield* estimateFromReferenceRuns(method, problem, solution, ar));
}
