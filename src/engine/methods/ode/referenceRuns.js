// Estimates the global error of an ODE solution by integrating again with other step sizes.
import { double } from '../../arithmetic/double.js';
import { noiseOf } from '../../run/roundingNoise.js';
import { march } from './march.js';
import { rk4 } from './rk4.js';

// Above these step counts, coarser runs are tried first: they cost 0.8 times the run, and finer ones at least 4 times.
const COARSENING_THRESHOLD = { double: 500, highPrecision: 50 };
// Irrational ratios keep two runs from sharing nodes, where a periodic f would alias identically in both.
const COARSE_STEP_RATIOS = [2, 2 * Math.E, 3 * Math.PI];
const CONTROL_STEP_RATIO = 0.75 * Math.E;
const FINE_STEP_COUNT = { min: 80, max: 3000 };
const MIN_FINAL_REFINEMENT = 4;
const AGREEMENT_TOLERANCE = '0.1';

/** A difference below this fraction of the largest |y| of a run is negligible. */
export const NEGLIGIBLE_FRACTION = '0.001';

export const scaleMagnitude = (value, factor, ar) => ar.mul(ar.abs(value), ar.from(factor));
export const getDistance = (a, b, ar) => ar.abs(ar.sub(a, b));

/** Returns the rounding error that `stepCount` steps can accumulate on values of this `magnitude`. */
export const getRoundingBound = (magnitude, stepCount, ar) => noiseOf(magnitude, ar, 1 + stepCount / 4);

/** Returns the step `h`, the final `y` and the largest |y| as `maxMagnitude`; or null if the run diverges. */
export function* integrateOde(stepper, problem, ar) {
  let maxMagnitude = ar.abs(problem.y0);
  function updateMaxMagnitude(values) {
    maxMagnitude = ar.max(maxMagnitude, ar.abs(values.y));
  }
  const { y } = yield* march(stepper, problem, ar, { visit: updateMaxMagnitude, isCheck: true });
  return y === undefined ? null : { h: problem.h, y, maxMagnitude };
}

/** Richardson's estimate. Returns null unless all coarser runs show the method's order, which needs a smooth f. */
function* estimateByCoarsening({ order, stepper }, problem, { y, stepCount }, ar) {
  const coarseRuns = [];
  for (const ratio of COARSE_STEP_RATIOS) {
    const coarseRun = yield* integrateOde(stepper, { ...problem, h: ar.mul(problem.h, ar.from(ratio)) }, ar);
    if (!coarseRun) return null;
    coarseRuns.push({
      ...coarseRun,
      signedError: ar.div(ar.sub(coarseRun.y, y), ar.from(ratio ** order - 1)),
    });
  }
  const [{ y: referenceY, maxMagnitude, signedError }, ...controlRuns] = coarseRuns;
  const error = ar.abs(signedError);
  const roundingBound = getRoundingBound(y, stepCount, ar);
  const tolerance = ar.add(
    scaleMagnitude(error, AGREEMENT_TOLERANCE, ar),
    ar.div(roundingBound, ar.from(2 ** (order - 1))),
  );
  const hasExpectedOrder = controlRuns.every((run) =>
    ar.le(getDistance(signedError, run.signedError, ar), tolerance),
  );
  if (!hasExpectedOrder || ar.gt(error, scaleMagnitude(maxMagnitude, NEGLIGIBLE_FRACTION, ar))) return null;
  return ar.gt(error, roundingBound)
    ? { key: 'ode.check.doubled', facts: { order }, referenceY, error, maxMagnitude }
    : { key: 'ode.check.rounding', referenceY, error: ar.add(error, roundingBound), maxMagnitude };
}

/**
 * Returns the largest distance of `fineRun` from `coarseRun`, which has twice its step, and from an RK4 control run
 * off their common grid. Returns null if the runs disagree, as when one is unstable or steps over a pole.
 */
function* measureDiscrepancy(problem, fineRun, coarseRun, ar) {
  if (!fineRun || !coarseRun) return null;
  const tolerance = scaleMagnitude(fineRun.maxMagnitude, NEGLIGIBLE_FRACTION, ar);
  const coarseDistance = getDistance(fineRun.y, coarseRun.y, ar);
  if (ar.gt(coarseDistance, tolerance)) return null;
  const controlStep = ar.mul(fineRun.h, ar.from(CONTROL_STEP_RATIO));
  const controlRun = yield* integrateOde(rk4.stepper, { ...problem, h: controlStep }, ar);
  if (!controlRun) return null;
  const controlDistance = getDistance(fineRun.y, controlRun.y, ar);
  return ar.gt(controlDistance, tolerance) ? null : ar.max(coarseDistance, controlDistance);
}

/** Halves the step of the reference until it resolves the error of `y`. Failing that, returns an upper bound. */
function* estimateByRefinement(problem, { y, stepCount }, ar) {
  const h = ar.min(problem.h, ar.sub(problem.xEnd, problem.x0));
  const integrateRefined = (refinement) =>
    integrateOde(rk4.stepper, { ...problem, h: ar.div(h, ar.from(refinement)) }, ar);
  const minRefinement = 2 * Math.ceil(FINE_STEP_COUNT.min / (2 * stepCount));
  const maxRefinement = Math.max(MIN_FINAL_REFINEMENT, FINE_STEP_COUNT.max / stepCount);
  let coarseRun = yield* integrateRefined(minRefinement / 2);
  let uncertainty = ar.zero;
  let upperBound = null;
  for (let refinement = minRefinement; refinement <= maxRefinement; refinement *= 2) {
    const fineRun = yield* integrateRefined(refinement);
    const discrepancy = yield* measureDiscrepancy(problem, fineRun, coarseRun, ar);
    coarseRun = fineRun;
    if (discrepancy === null) {
      upperBound = null;
      continue;
    }
    const { y: referenceY, maxMagnitude } = fineRun;
    const fineStepCount = refinement * stepCount;
    const error = getDistance(y, referenceY, ar);
    const estimate = {
      key: 'ode.check.refined',
      facts: { parts: refinement },
      referenceY,
      error,
      maxMagnitude,
    };
    const resolution = ar.max(discrepancy, getRoundingBound(referenceY, fineStepCount, ar));
    if (ar.le(resolution, scaleMagnitude(error, AGREEMENT_TOLERANCE, ar))) return estimate;

    // RK4 may be only of first order on a non-smooth f, so each refinement at most halves the uncertainty.
    const roundingBound = getRoundingBound(maxMagnitude, fineStepCount, ar);
    uncertainty = ar.max(ar.max(discrepancy, roundingBound), ar.div(uncertainty, ar.two));
    upperBound = { ...estimate, key: 'ode.check.bounded', error: ar.add(error, uncertainty) };
    if (refinement >= MIN_FINAL_REFINEMENT && ar.le(discrepancy, roundingBound)) break;
  }
  return upperBound;
}

/**
 * Estimates the error of `solution`, which is `{ y, stepCount }`. Returns `{ key, facts, referenceY, error,
 * maxMagnitude }`, where `key` and `facts` belong to the notice; or null if the reference runs do not converge.
 */
export function* estimateFromReferenceRuns(method, problem, solution, ar) {
  const threshold = ar === double ? COARSENING_THRESHOLD.double : COARSENING_THRESHOLD.highPrecision;
  if (solution.stepCount > threshold) {
    const estimate = yield* estimateByCoarsening(method, problem, solution, ar);
    if (estimate) return estimate;
  }
  return yield* estimateByRefinement(problem, solution, ar);
}
