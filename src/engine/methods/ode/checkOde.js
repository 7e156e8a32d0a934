import { roughly } from '../../run/shownNumber.js';
import { estimateError, gapOf, shareOf, SMALL_SHARE } from './estimateError.js';
import { judgeGiven } from './givenSolution.js';

const VISIBLE_SHARE = '0.01';
const LARGE_SHARE = '0.25';

function findingsOf(finding, { other, error, size }, ar) {
  // A solution that merely ends at 0 is measured by its size on the way.
  const scale = ar.max(ar.abs(other), shareOf(size, SMALL_SHARE, ar));
  const isLarge = ar.gt(error, shareOf(scale, LARGE_SHARE, ar));
  return {
    check: isLarge ? [finding, { key: 'ode.check.large', isDoubt: true }] : [finding],
    finalError: error,
  };
}

function byEstimate(estimate, { xEnd }, { ar, warn }) {
  if (!estimate) {
    warn({ key: 'ode.mayNotReach', values: { xEnd } });
    return { check: [{ key: 'ode.check.none', isDoubt: true }] };
  }
  const { key, facts, other, error } = estimate;
  return findingsOf({ key, facts, values: { other }, numerals: { error: roughly(error, ar) } }, estimate, ar);
}

/** Why the distance to a formula that fits the problem is still not the true error, if it is not. */
function reservationAbout({ y, drift }, error, estimate, { xEnd }, ar) {
  if (ar.gt(drift, shareOf(error, VISIBLE_SHARE, ar))) return { key: 'ode.given.rounded' };
  const most = estimate && ar.add(ar.mul(estimate.error, ar.two), shareOf(estimate.size, VISIBLE_SHARE, ar));
  return estimate && ar.gt(error, most) ? { key: 'ode.given.elsewhere', values: { x: xEnd, y } } : null;
}

export function* checkOde(method, problem, run, work) {
  const { ar, warn } = work;
  const estimate = yield* estimateError(method, problem, run, ar);
  if (!problem.exact) return byEstimate(estimate, problem, work);

  const given = yield* judgeGiven(problem, work);
  const error = given.fault ? null : gapOf(run.result.y, given.y, ar);
  const fault = given.fault ?? reservationAbout(given, error, estimate, problem, ar);
  if (fault) {
    warn({ ...fault, hint: { key: 'ode.given.hint' } });
    return { ...byEstimate(estimate, problem, work), facts: { isExactInDoubt: true } };
  }
  const finding = { key: 'ode.check.exact', values: { x: problem.xEnd, y: given.y, error } };
  return findingsOf(finding, { other: given.y, error, size: estimate?.size ?? problem.y0 }, ar);
}
