import { isComplex } from '../../arithmetic/complex.js';
import { convert } from '../../arithmetic/index.js';
import { mapValues } from '../../lists.js';
import { exponentOf, placeHeldBy, roundToDecimals } from '../../run/digits.js';
import { failed, morePrecision } from '../../run/outcomes.js';
import { noiseOf } from '../../run/roundingNoise.js';
import { lastPlaceOf, roundedUp, shownNumber } from '../../run/shownNumber.js';
import { holdsRoot } from './crossing.js';
import { findRemovableDiscontinuity } from './removableDiscontinuity.js';
import {
  computeNewtonStep,
  crossesWithin,
  estimateRootDistance,
  finerSite,
  scaleAt,
  showsRootFinely,
  siteOf,
} from './rootSite.js';
import { distancesAt } from './stallGuard.js';

const PLACES_TRIED = 6;
const TANGENT_STEPS_SEARCHED = 20;
const NOISE_ULPS = 1000;
const ASYMPTOTE_SAMPLE_FRACTIONS = ['0.01', '0.1', '1'];
// Any other order only says that the steps have not settled yet.
const SETTLED_ORDERS = { min: 0.8, max: 3.3 };

/** The numbers that round to `middle` at a decimal place, if a root is among them. */
function* roundingToRoot(site, middle, place) {
  const { ar } = site;
  const half = ar.from(`5e${-place - 1}`);
  const [low, high] = [ar.sub(middle, half), ar.add(middle, half)];
  return (yield* holdsRoot(site, low, high)) ? { low, high, middle } : null;
}

/** The numbers that are shown as `shown`, if a root is among them. */
function* shownAsRoot(site, shown, { rounding }) {
  const { f, ar } = site;
  const [value, place] = [ar.from(shown), lastPlaceOf(shown)];
  if (rounding === 'round' || ar.isZero(f.at(value))) return yield* roundingToRoot(site, value, place);
  const beyond = (ar.sign(value) < 0 ? ar.sub : ar.add)(value, ar.from(`1e${-place}`));
  const [low, high] = [ar.min(value, beyond), ar.max(value, beyond)];
  return (yield* holdsRoot(site, low, high)) ? { low, high } : null;
}

function* confirmDecimals(site, displayedRoot, precision) {
  const { x, ar } = site;
  const displayedDecimals = lastPlaceOf(displayedRoot);
  const displayedInterval = yield* shownAsRoot(site, displayedRoot, precision);
  if (displayedInterval) {
    const key = displayedRoot.includes('e') ? 'roots.check.allDigits' : 'roots.check.allDecimals';
    return { key, numerals: mapValues(displayedInterval, ar.toText), facts: { count: displayedDecimals } };
  }
  const estimatedDecimals = -exponentOf(yield* computeNewtonStep(site, x), ar);
  // The last displayed digit failed above. Under truncation, x could still round as the root does at that digit.
  const maxDecimals = Math.min(displayedDecimals - 1, Math.max(estimatedDecimals || 0, 1));
  for (let count = maxDecimals; count >= Math.max(0, maxDecimals - PLACES_TRIED); count--) {
    const interval = yield* roundingToRoot(site, roundToDecimals(x, count, ar), count);
    if (interval)
      return { key: 'roots.check.someDecimals', numerals: mapValues(interval, ar.toText), facts: { count } };
  }
  return null;
}

// A large tolerance can stop a slowly converging method so far from its root that no decimal is correct.
function* findDistantRoot(site, fineSite, problem) {
  const { ar } = site;
  const { tolerance, reach: trustedDistance } = distancesAt(site, problem);
  const estimatedDistance = yield* estimateRootDistance(fineSite, ar);
  const minRadius = ar.min(tolerance, estimatedDistance);
  const maxRadius = ar.mul(ar.min(trustedDistance, estimatedDistance), ar.from(TANGENT_STEPS_SEARCHED));
  for (let radius = minRadius; ar.lt(radius, maxRadius); radius = ar.mul(radius, ar.two)) {
    const distance = roundedUp(radius, ar);
    if (yield* crossesWithin(fineSite, convert(distance, ar, fineSite.ar))) {
      // A negative count also marks digits left of the decimal point as unconfirmed.
      const count = Math.min(0, placeHeldBy(distance, ar));
      return { key: 'roots.check.distant', values: { distance }, facts: { count }, isDoubt: true };
    }
  }
  return null;
}

// Near a root of multiplicity m, f/f′ has the slope 1/m. It is sampled at x ± offset, where f exceeds rounding noise.
function* estimateMultiplicity(site) {
  const { x, numbers } = site;
  const offset = numbers.mul(scaleAt(site), numbers.from('1e-5'));
  const stepDifference = numbers.sub(
    yield* computeNewtonStep(site, numbers.add(x, offset)),
    yield* computeNewtonStep(site, numbers.sub(x, offset)),
  );
  const estimate = numbers.toNumber(numbers.div(numbers.add(offset, offset), stepDifference));
  return Math.abs(estimate - Math.round(estimate)) < 0.2 && estimate > 0.5 ? Math.round(estimate) : null;
}

/** The notices for an estimate with no sign change nearby. */
function* createResidualNotices(site, multiplicity, isConverged, ar) {
  const values = { residual: convert(site.size(yield* site.f.evaluateAt(site.x)), site.ar, ar) };
  if (!ar.isFinite(values.residual)) return [{ key: 'roots.check.atEdge', isDoubt: true }];
  if (!isConverged) return [{ key: 'roots.check.unconfirmed', values, isDoubt: true }];
  return [
    { key: isComplex(site.x) ? 'roots.check.complex' : 'roots.check.noSignChange', values },
    ...(multiplicity ? [{ key: 'roots.check.multiplicity', facts: { count: multiplicity } }] : []),
  ];
}

/** Whether x is so near a multiple root at 0 that f(x) cancels to 0, which makes the Newton step 0 as well. */
function* isUnresolvedFromZero({ f, x, ar, numbers, size: getMagnitude }, multiplicity) {
  if (!multiplicity || ar.ge(ar.pow(getMagnitude(x), ar.from(multiplicity)), noiseOf(ar.one, ar)))
    return false;
  return numbers.isZero(yield* f.evaluateAt(x)) && numbers.isZero(yield* f.evaluateAt(numbers.zero));
}

/** An upper bound on the number of correct decimals, from the Newton step. Without a sign change none is confirmed. */
function* estimateCorrectDecimals(site, multiplicity, ar) {
  const distance = (yield* isUnresolvedFromZero(site, multiplicity))
    ? convert(site.size(site.x), site.ar, ar)
    : ar.mul(yield* estimateRootDistance(site, ar), ar.from(multiplicity ?? 1));
  return ar.isFinite(distance) && !ar.isZero(distance) ? placeHeldBy(distance, ar) : null;
}

function observedOrder({ steps, result }, ar) {
  const noise = noiseOf(result.root, ar, NOISE_ULPS);
  const moves = steps.map(({ values }) => values.move).filter((move) => move && ar.gt(move, noise));
  const [first, second, third] = moves.slice(-3).map((move) => ar.toNumber(ar.ln(move)));
  const order = (third - second) / (second - first);
  const isSettled = first > second && order > SETTLED_ORDERS.min && order < SETTLED_ORDERS.max;
  return isSettled ? [{ key: 'roots.check.order', numerals: { order: order.toFixed(2) } }] : [];
}

/** Whether rounding made f exactly 0 at `site`, although no root lies within the trusted distance. */
function* isSpuriousZero(site, fineSite, problem) {
  if (!site.numbers.isZero(site.f.at(site.x)) || !fineSite.numbers.isFinite(fineSite.f.at(fineSite.x)))
    return false;
  const { reach: searchRadius, tolerance } = distancesAt(site, problem);
  return !(yield* showsRootFinely(site, searchRadius, tolerance));
}

/** Whether |f| stays below |f(x)| far along the Newton direction. Past a root, |f| would increase again. */
function* isOnAsymptote(site) {
  const { f, x, ar, numbers, size: getMagnitude } = site;
  const fx = yield* f.evaluateAt(x);
  const step = yield* computeNewtonStep(site, x, fx);
  const maxOffset = numbers.mul(numbers.div(step, numbers.abs(step)), scaleAt(site));
  for (const fraction of ASYMPTOTE_SAMPLE_FRACTIONS) {
    const sample = yield* f.evaluateAt(numbers.sub(x, numbers.mul(maxOffset, numbers.from(fraction))));
    if (!ar.lt(getMagnitude(sample), getMagnitude(fx))) return false;
  }
  return true;
}

/** Fails a run with `reason` where f only tends to 0, and corrects the verdict of its last step. */
function rejectEstimate({ steps }, reason) {
  const lastStep = steps.at(-1);
  const correctedStep = { ...lastStep, facts: { ...lastStep.facts, verdict: 'vanished' } };
  return failed(reason, { result: null, finalError: null, steps: [...steps.slice(0, -1), correctedStep] });
}

/** Runs the closing check in a finer arithmetic than the run's. Digits after `facts.decimals` are unconfirmed. */
export function* checkRoot(problem, run, { ar, warn }) {
  const { root, rootIm } = run.result;
  const isConverged = run.status === 'converged';
  const site = siteOf(problem.f, rootIm === undefined ? root : { re: root, im: rootIm }, ar);
  const fineSite = finerSite(site);
  const hasSpuriousZero = isConverged && (yield* isSpuriousZero(site, fineSite, problem));
  if (hasSpuriousZero && run.iterations > 0 && (yield* isOnAsymptote(fineSite)))
    return rejectEstimate(run, { key: 'roots.vanished', values: { x: site.x }, offer: morePrecision(ar) });
  yield;
  const isReal = !isComplex(fineSite.x);
  if (isConverged && isReal) {
    const discontinuity = yield* findRemovableDiscontinuity(site, fineSite, problem);
    if (discontinuity !== null)
      return rejectEstimate(run, { key: 'roots.removableDiscontinuity', values: { x: discontinuity } });
  }
  if (hasSpuriousZero) warn({ key: 'roots.blurred', offer: morePrecision(ar) });
  const confirmation = isReal
    ? yield* confirmDecimals(fineSite, shownNumber(root, run.precision), run.precision)
    : null;
  const signChange =
    confirmation ?? (isReal && isConverged ? yield* findDistantRoot(site, fineSite, problem) : null);
  const multiplicity = signChange ? null : yield* estimateMultiplicity(fineSite);
  const notices = signChange
    ? [signChange]
    : yield* createResidualNotices(fineSite, multiplicity, isConverged, ar);
  const name = problem.g ? 'g(x)-x' : 'f';
  return {
    check: [
      ...notices.map((notice) => ({ ...notice, facts: { ...notice.facts, name } })),
      ...(isConverged || confirmation ? observedOrder(run, ar) : []),
    ],
    facts: {
      decimals: signChange?.facts.count ?? (yield* estimateCorrectDecimals(fineSite, multiplicity, ar)),
    },
  };
}
