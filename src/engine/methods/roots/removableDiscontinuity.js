import { convert } from '../../arithmetic/index.js';
import { roundToDecimals } from '../../run/digits.js';
import { estimateRootDistance } from './rootSite.js';
import { distancesAt } from './stallGuard.js';

// Only a point with few decimals can be recovered exactly from an estimate.
const MAX_CANDIDATE_DECIMALS = 3;
// Where f behaves as (x − c)^m, the distance to c is m Newton steps.
const MAX_NEWTON_STEP_COUNT = 20;
const SAMPLE_FRACTIONS = ['0.1', '1e-3', '1e-5', '1e-7'];
const MAX_SAMPLE_RATIO = '0.9';

/**
 * Whether f is undefined at `point` because a divisor, argument or base is exactly 0.
 * Any other domain error can come from rounding, as in sqrt(sin(πx)) at an integer.
 */
function isSingularAt({ f, ar }, point) {
  const cause = f.whyUndefined(point);
  if (!cause) return false;
  if (cause.key === 'run.cause.division') return true;
  const operand = cause.values?.argument ?? cause.values?.base;
  return operand !== undefined && ar.isZero(operand);
}

/** Whether |f| decreases monotonically, with no sign change, from the estimate at `site` towards `point`. */
function* hasZeroLimit({ f, x, ar }, point) {
  let previousValue = yield* f.evaluateAt(x);
  for (const fraction of SAMPLE_FRACTIONS) {
    const value = yield* f.evaluateAt(ar.add(point, ar.mul(ar.sub(x, point), ar.from(fraction))));
    const isSmaller = ar.le(ar.abs(value), ar.mul(ar.abs(previousValue), ar.from(MAX_SAMPLE_RATIO)));
    if (!isSmaller || ar.sign(value) * ar.sign(previousValue) < 0) return false;
    previousValue = value;
  }
  return true;
}

/**
 * Returns the point near the real estimate at `site` where f tends to 0 but is undefined, such as 0 for x·ln x,
 * or null. `fineSite` is the same estimate in the next finer arithmetic.
 */
export function* findRemovableDiscontinuity(site, fineSite, problem) {
  const { f, x, ar } = fineSite;
  // If f(x) cancels to 0 in the run's arithmetic, only `fineSite` has a meaningful Newton step.
  const isResidualZero = site.ar.isZero(site.f.at(site.x));
  const newtonStep = yield* estimateRootDistance(isResidualZero ? fineSite : site, ar);
  const tolerance = convert(distancesAt(site, problem).tolerance, site.ar, ar);
  const searchRadius = ar.max(ar.mul(newtonStep, ar.from(MAX_NEWTON_STEP_COUNT)), tolerance);
  let previousCandidate = null;
  for (let decimalCount = 0; decimalCount <= MAX_CANDIDATE_DECIMALS; decimalCount++) {
    const candidate = roundToDecimals(x, decimalCount, ar);
    if (previousCandidate !== null && ar.eq(candidate, previousCandidate)) continue;
    previousCandidate = candidate;
    if (!ar.le(ar.abs(ar.sub(x, candidate)), searchRadius)) continue;
    if (ar.isFinite(yield* f.evaluateAt(candidate)) || !isSingularAt(fineSite, candidate)) continue;
    if (yield* hasZeroLimit(fineSite, candidate)) return convert(candidate, ar, site.ar);
  }
  return null;
}
