// A site is an estimate with the function around it, real or complex. These tests ask if a root is there.
import { complexOver, isComplex } from '../../arithmetic/complex.js';
import { convert, finerThan } from '../../arithmetic/index.js';
import { someNode } from '../../expression/tree.js';
import { holdsRoot } from './crossing.js';

const MOST_TANGENTS = 100;
const NOISE_WIDTHS = 1000;
const FLATNESS_PROBES = ['0.001', '0.1', '1'];

/** Tangent steps that have shrunk by this factor are closing on a root. */
export const CLEAR_SHRINKING = 100;

export function siteOf(f, x, ar) {
  if (!isComplex(x)) return { f, x, ar, numbers: ar, size: ar.abs };
  if (ar.isZero(x.im) && ar.isFinite(f.at(x.re))) return siteOf(f, x.re, ar);
  const numbers = complexOver(ar);
  return { f: f.over(numbers), x, ar, numbers, size: numbers.modulus };
}

export function finerSite({ f, x, ar }) {
  const fine = finerThan(ar);
  const carry = (part) => convert(part, ar, fine);
  return siteOf(f.over(fine), isComplex(x) ? { re: carry(x.re), im: carry(x.im) } : carry(x), fine);
}

/** The Newton step f/f′ at `x`, which estimates the signed distance to a simple root. `knownFx` is optional. */
export function* computeNewtonStep({ f, numbers }, x, knownFx) {
  const fx = knownFx ?? (yield* f.evaluateAt(x));
  return numbers.isZero(fx) ? fx : numbers.div(fx, yield* f.derivative().evaluateAt(x));
}

/** |f/f′| at `site`, converted to the arithmetic `ar`. */
export function* estimateRootDistance(site, ar) {
  return convert(site.size(yield* computeNewtonStep(site, site.x)), site.ar, ar);
}

/** The length by which distances from a site are measured. */
export const scaleAt = ({ x, numbers }) => numbers.add(numbers.abs(x), numbers.one);

const canFade = (node) =>
  node.type === 'pow' || (node.type === 'call' && !['abs', 'sign'].includes(node.name));

/** Whether f = 0 marks a root, and not a tail such as that of e⁻ˣ, which only became too small to hold. */
export function isTrueZero(site) {
  const { f, x, numbers } = site;
  const scale = scaleAt(site);
  const risesTowards = (side) =>
    FLATNESS_PROBES.some((share) => !numbers.isZero(f.at(side(x, numbers.mul(scale, numbers.from(share))))));
  if (risesTowards(numbers.add) && risesTowards(numbers.sub)) return true;
  const fine = finerSite(site);
  return !someNode(f.tree, canFade) && fine.numbers.isZero(fine.f.at(fine.x));
}

/** Whether Newton's iteration from `site` converges to `tolerance` without moving further than `maxDistance`. */
function* isNewtonConvergent(site, maxDistance, tolerance) {
  const { ar, numbers, size: getMagnitude } = site;
  let { x } = site;
  let step = yield* computeNewtonStep(site, x);
  // A relative decrease alone is not enough: near a stationary point the first step is arbitrarily large.
  const targetStep = ar.min(ar.div(getMagnitude(step), ar.from(CLEAR_SHRINKING)), tolerance);
  for (let iteration = 0; iteration < MOST_TANGENTS; iteration++) {
    if (numbers.isZero(step))
      return numbers.isZero(yield* site.f.evaluateAt(x)) && isTrueZero({ ...site, x });
    if (iteration > 0 && ar.le(getMagnitude(step), targetStep)) return true;
    x = numbers.sub(x, step);
    if (!ar.le(getMagnitude(numbers.sub(x, site.x)), maxDistance)) return false;
    yield;
    const nextStep = yield* computeNewtonStep(site, x);
    if (!ar.lt(getMagnitude(nextStep), getMagnitude(step))) return false;
    step = nextStep;
  }
  return false;
}

/** Whether f crosses 0 between a real site and a place `span` away from it. */
export function* crossesWithin(site, span) {
  const { x, ar } = site;
  return (yield* holdsRoot(site, ar.sub(x, span), x)) || (yield* holdsRoot(site, x, ar.add(x, span)));
}

/** Whether a root can be detected within `maxDistance` of `site`. */
export function* hasRootWithin(site, maxDistance, tolerance) {
  const { x, ar } = site;
  if (yield* isNewtonConvergent(site, maxDistance, tolerance)) return true;
  if (isComplex(x)) return false;
  // Newton's iteration fails where f′ is infinite at the root, or where f is dominated by rounding noise.
  const radius = ar.mul(ar.two, ar.abs(yield* computeNewtonStep(site, x)));
  return yield* crossesWithin(site, ar.lt(radius, maxDistance) ? ar.max(radius, tolerance) : maxDistance);
}

/** The same question with more digits. Right on a double root even those hold only noise, so it also steps off. */
export function* showsRootFinely(site, reach, tolerance) {
  const fine = finerSite(site);
  const { x, ar, numbers } = fine;
  const distances = [reach, tolerance].map((distance) => convert(distance, site.ar, ar));
  if (yield* hasRootWithin(fine, ...distances)) return true;
  const offset = ar.mul(ar.sqrt(ar.epsilon), ar.from(NOISE_WIDTHS));
  const beside = numbers.add(x, numbers.mul(scaleAt(fine), numbers.from(ar.toText(offset))));
  return ar.lt(offset, distances[1]) && (yield* hasRootWithin({ ...fine, x: beside }, ...distances));
}
