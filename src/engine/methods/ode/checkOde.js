import { roughly } from '../../run/shownNumber.js';
import { estimateError } from './estimateError.js';
import { getDistance, NEGLIGIBLE_FRACTION, scaleMagnitude } from './referenceRuns.js';
import { validateExactSolution } from './validateExactSolution.js';

const SIGNIFICANT_FRACTION = '0.01';
const LARGE_RELATIVE_ERROR = '0.25';

function reportError(notice, { referenceY, error, maxMagnitude }, ar) {
  // The lower limit keeps the relative error meaningful for a solution that ends at 0.
  const scale = ar.max(ar.abs(referenceY), scaleMagnitude(maxMagnitude, NEGLIGIBLE_FRACTION, ar));
  const isLarge = ar.gt(error, scaleMagnitude(scale, LARGE_RELATIVE_ERROR, ar));
  return {
    check: isLarge ? [notice, { key: 'ode.check.large', isDoubt: true }] : [notice],
    finalError: error,
  };
}

function reportEstimate(estimate, { xEnd }, { ar, warn }) {
  if (!estimate) {
    warn({ key: 'ode.mayNotReach', values: { xEnd } });
    return { check: [{ key: 'ode.check.none', isDoubt: true }] };
  }
  const { key, facts, referenceY, error } = estimate;
  const notice = { key, facts, values: { other: referenceY }, numerals: { error: roughly(error, ar) } };
  return reportError(notice, estimate, ar);
}

/** Returns a warning if `error`, the distance from a validated `exact` solution, may not be the true error. */
function getTrueErrorWarning(exact, error, estimate, { xEnd }, ar) {
  if (ar.gt(exact.uncertainty, scaleMagnitude(error, SIGNIFICANT_FRACTION, ar)))
    return { key: 'ode.given.rounded' };
  if (!estimate) return null;
  const maxExpectedError = ar.add(
    ar.mul(estimate.error, ar.two),
    scaleMagnitude(estimate.maxMagnitude, SIGNIFICANT_FRACTION, ar),
  );
  return ar.gt(error, maxExpectedError)
    ? { key: 'ode.given.elsewhere', values: { x: xEnd, y: exact.y } }
    : null;
}

export function* checkOde(method, problem, run, work) {
  const { ar, warn } = work;
  const estimate = yield* estimateError(method, problem, run, ar);
  if (!problem.exact) return reportEstimate(estimate, problem, work);

  const exact = yield* validateExactSolution(problem, work);
  const error = exact.warning ? null : getDistance(run.result.y, exact.y, ar);
  const warning = exact.warning ?? getTrueErrorWarning(exact, error, estimate, problem, ar);
  if (warning) {
    warn({ ...warning, hint: { key: 'ode.given.hint' } });
    return { ...reportEstimate(estimate, problem, work), facts: { isExactInDoubt: true } };
  }
  const notice = { key: 'ode.check.exact', values: { x: problem.xEnd, y: exact.y, error } };
  return reportError(
    notice,
    { referenceY: exact.y, error, maxMagnitude: estimate?.maxMagnitude ?? problem.y0 },
    ar,
  );
}
