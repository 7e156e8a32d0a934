import { isComplex } from '../../arithmetic/complex.js';
import { convert } from '../../arithmetic/index.js';
import { mapValues } from '../../lists.js';
import { exponentOf, placeHeldBy } from '../../run/digits.js';
import { morePrecision } from '../../run/outcomes.js';
import { noiseOf } from '../../run/roundingNoise.js';
import { lastPlaceOf, roundedUp, shownNumber } from '../../run/shownNumber.js';
import { holdsRoot } from './crossing.js';
import {
  crossesWithin,
  finerSite,
  scaleAt,
  showsRootFinely,
  siteOf,
  suggestedDistance,
  tangentStep,
} from './rootSite.js';
import { distancesAt } from './stallGuard.js';

const PLACES_TRIED = 6;
const TANGENT_STEPS_SEARCHED = 20;
const NOISE_ULPS = 1000;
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

function* confirmedDecimals(site, shown, precision) {
  const { x, ar } = site;
  const whole = yield* shownAsRoot(site, shown, precision);
  if (whole) {
    const key = shown.includes('e') ? 'roots.check.allDigits' : 'roots.check.allDecimals';
    return { key, numerals: mapValues(whole, ar.toText), facts: { count: lastPlaceOf(shown) } };
  }
  const suggested = -exponentOf(tangentStep(site, x), ar);
  const first = Math.min(lastPlaceOf(shown), Math.max(suggested || 0, 1));
  for (let count = first; count >= Math.max(0, first - PLACES_TRIED); count--) {
    yield;
    const unit = ar.from(`1e${-count}`);
    const found = yield* roundingToRoot(site, ar.mul(ar.round(ar.div(x, unit)), unit), count);
    if (found)
      return { key: 'roots.check.someDecimals', numerals: mapValues(found, ar.toText), facts: { count } };
  }
  return null;
}

// A loose tolerance can stop a slow method so far from its root that not one decimal holds.
function* distantRoot(site, fine, problem) {
  const { ar } = site;
  const { tolerance, reach } = distancesAt(site, problem);
  const suggested = suggestedDistance(fine, ar);
  const furthest = ar.mul(ar.min(reach, suggested), ar.from(TANGENT_STEPS_SEARCHED));
  for (let span = ar.min(tolerance, suggested); ar.lt(span, furthest); span = ar.mul(span, ar.two)) {
    yield;
    const distance = roundedUp(span, ar);
    if (yield* crossesWithin(fine, convert(distance, ar, fine.ar)))
      return { key: 'roots.check.distant', values: { distance }, facts: { count: 0 }, isDoubt: true };
  }
  return null;
}

// Near a root of multiplicity m, f/f′ has the slope 1/m. It is measured a little way off, where f is not noise.
function apparentMultiplicity(site) {
  const { x, numbers } = site;
  const offset = numbers.mul(scaleAt(site), numbers.from('1e-5'));
  const rise = numbers.sub(
    tangentStep(site, numbers.add(x, offset)),
    tangentStep(site, numbers.sub(x, offset)),
  );
  const estimate = numbers.toNumber(numbers.div(numbers.add(offset, offset), rise));
  return Math.abs(estimate - Math.round(estimate)) < 0.2 && estimate > 0.5 ? Math.round(estimate) : null;
}

function withoutSignChange(site, multiplicity, isConverged, ar) {
  const values = { residual: convert(site.size(site.f.at(site.x)), site.ar, ar) };
  if (!ar.isFinite(values.residual)) return [{ key: 'roots.check.atEdge', isDoubt: true }];
  if (!isConverged) return [{ key: 'roots.check.unconfirmed', values, isDoubt: true }];
  return [
    { key: isComplex(site.x) ? 'roots.check.complex' : 'roots.check.noSignChange', values },
    ...(multiplicity ? [{ key: 'roots.check.multiplicity', facts: { count: multiplicity } }] : []),
  ];
}

/** Without a sign change no decimal is confirmed, but the slope still shows from where on they must be wrong. */
function plausibleDecimals(site, multiplicity, ar) {
  const distance = ar.mul(suggestedDistance(site, ar), ar.from(multiplicity ?? 1));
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

function* warnIfBlurred(site, fine, problem, { ar, warn }) {
  const { reach, tolerance } = distancesAt(site, problem);
  const residual = fine.f.at(fine.x);
  if (!fine.numbers.isFinite(residual) || !site.numbers.isZero(site.f.at(site.x))) return;
  if (yield* showsRootFinely(site, reach, tolerance)) return;
  warn({ key: 'roots.blurred', offer: morePrecision(ar) });
}

/** The closing check, with more digits than the run had. Decimals past `facts.decimals` are in doubt. */
export function* checkRoot(problem, run, work) {
  const { ar } = work;
  const { root, rootIm } = run.result;
  const isConverged = run.status === 'converged';
  const site = siteOf(problem.f, rootIm === undefined ? root : { re: root, im: rootIm }, ar);
  const fine = finerSite(site);
  if (isConverged) yield* warnIfBlurred(site, fine, problem, work);
  yield;
  const isReal = !isComplex(fine.x);
  const decimals = isReal
    ? yield* confirmedDecimals(fine, shownNumber(root, run.precision), run.precision)
    : null;
  const signChange = decimals ?? (isReal && isConverged ? yield* distantRoot(site, fine, problem) : null);
  const multiplicity = signChange ? null : apparentMultiplicity(fine);
  const trust = signChange ? [signChange] : withoutSignChange(fine, multiplicity, isConverged, ar);
  const name = problem.g ? 'g(x)-x' : 'f';
  return {
    check: [
      ...trust.map((notice) => ({ ...notice, facts: { ...notice.facts, name } })),
      ...(isConverged || decimals ? observedOrder(run, ar) : []),
    ],
    facts: { decimals: signChange?.facts.count ?? plausibleDecimals(fine, multiplicity, ar) },
  };
}
