// A site is an estimate with the function around it, real or complex. These tests ask if a root is there.
import { complexOver } from '../../arithmetic/complex.js';
import { convert, finerThan } from '../../arithmetic/index.js';
import { someNode } from '../../expression/tree.js';
import { bracketOf, crossingIn } from './crossing.js';

const MOST_TANGENTS = 100;
const FLATNESS_PROBES = ['0.001', '0.1', '1'];

/** Tangent steps that have shrunk by this factor are closing on a root. */
export const CLEAR_SHRINKING = 100;

export const isComplex = (x) => x.im !== undefined;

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

/** f/f′: how far the slope at x suggests that the root is. */
export const tangentStep = ({ f, numbers }, x, fx = f.at(x)) =>
  numbers.isZero(fx) ? fx : numbers.div(fx, f.derivative().at(x));

const canFade = (node) =>
  node.type === 'pow' || (node.type === 'call' && !['abs', 'sign'].includes(node.name));

/** Whether f = 0 marks a root, and not a tail such as that of e⁻ˣ, which only became too small to hold. */
export function isTrueZero(site) {
  const { f, x, numbers } = site;
  const scale = numbers.add(numbers.abs(x), numbers.one);
  const risesTowards = (side) =>
    FLATNESS_PROBES.some((share) => !numbers.isZero(f.at(side(x, numbers.mul(scale, numbers.from(share))))));
  if (risesTowards(numbers.add) && risesTowards(numbers.sub)) return true;
  const fine = finerSite(site);
  return !someNode(f.tree, canFade) && fine.numbers.isZero(fine.f.at(fine.x));
}

function tangentsLeadToRoot(site, reach) {
  const { ar, numbers, size } = site;
  let { x } = site;
  let step = tangentStep(site, x);
  const goal = ar.div(size(step), ar.from(CLEAR_SHRINKING));
  for (let count = 0; count < MOST_TANGENTS; count++) {
    if (numbers.isZero(step)) return numbers.isZero(site.f.at(x)) && isTrueZero({ ...site, x });
    if (count > 0 && ar.le(size(step), goal)) return true;
    x = numbers.sub(x, step);
    if (!ar.le(size(numbers.sub(x, site.x)), reach)) return false;
    const next = tangentStep(site, x);
    if (!ar.lt(size(next), size(step))) return false;
    step = next;
  }
  return false;
}

// Tangents are no guide where f is vertical at its root, or where they only follow rounding noise.
function crossesAxis(site, reach, tolerance) {
  const { f, x, ar } = site;
  if (isComplex(x)) return false;
  const suggested = ar.mul(ar.two, ar.abs(tangentStep(site, x)));
  const span = ar.lt(suggested, reach) ? ar.max(suggested, tolerance) : reach;
  const bracket = bracketOf(f, ar.sub(x, span), x, ar) ?? bracketOf(f, x, ar.add(x, span), ar);
  return bracket !== null && crossingIn(f, bracket, ar).kind === 'root';
}

/** Whether a root shows within `reach` of the site. */
export const showsRootWithin = (site, reach, tolerance) =>
  tangentsLeadToRoot(site, reach) || crossesAxis(site, reach, tolerance);
