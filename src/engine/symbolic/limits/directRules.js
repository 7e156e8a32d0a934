// Limits that are not indeterminate.
import { blowsUp, signAlong, tendencyOf, vanishes } from '../asymptotics/index.js';
import {
  E,
  TRIGONOMETRIC,
  UNDEFINED,
  ZERO,
  asPower,
  cancelsToZero,
  has,
  isCall,
  isInfinite,
  isNonPositive,
  isNumber,
  isPower,
  isProduct,
  isSum,
  isZero,
  mapArgs,
  neg,
  partsOf,
  same,
  signOf,
  somePart,
  substitute,
  withSigns,
  writtenAt,
} from '../core/index.js';
import { written } from '../notation.js';
import { fractionOf } from '../polynomials/index.js';
import { toSinesAndCosines } from '../simplify/index.js';
import { precededBy } from '../steps.js';
import { formOf } from './forms.js';
import { continued, settled, tendsTo } from './writing.js';

// sgn jumps where its argument is 0, and 0⁰ is no value to substitute.
function breaksAt(e, { x, point }) {
  if (!has(e, x) || !(isCall(e, 'sign') || (isPower(e) && !isNumber(e.args[1])))) return false;
  const inner = substitute(e.args[0], x, point);
  return isCall(e) ? signOf(inner) === 0 : isNonPositive(inner);
}

export function substitution(f, at) {
  const { x, point } = at;
  if (!has(f, x)) return settled('constant', f, at, f, { parts: { x } });
  if (isInfinite(point) || somePart(f, (part) => breaksAt(part, at))) return null;
  const value = valueAtPoint(f, at);
  if (value === UNDEFINED) return null;
  return settled('direct-substitution', f, at, value, {
    forms: [!same(f, neg(x)) && writtenAt(f, x, point)],
    parts: { x, point },
  });
}

// Sums are collected on the way up, so that a denominator that is 0 in disguise is seen to be.
function valueAtPoint(e, at) {
  if (same(e, at.x)) return at.point;
  const value = mapArgs(e, (part) => valueAtPoint(part, at));
  return cancelsToZero(value) ? ZERO : value;
}

/** A numerator that stays away from 0 over a denominator that vanishes. */
export function pole(f, at) {
  const [top, bottom] = fractionOf(isCall(f, ...TRIGONOMETRIC) ? toSinesAndCosines(f) : f);
  const [above, value, sign] = [tendencyOf(top, at), tendencyOf(f, at), signAlong(bottom, at)];
  if (!above || !value || !sign || isZero(above) || !vanishes(bottom, at) || !isPlain(f, at)) return null;
  const zero = written.tex(sign > 0 ? '0^{+}' : '0^{-}');
  const work = [...(has(top, at.x) ? [tendsTo(top, above)] : []), tendsTo(bottom, zero)];
  return settled(sign > 0 ? 'pole-positive' : 'pole-negative', f, at, value, { work });
}

const isPlain = (f, at) => !somePart(f, (part) => formOf(part, at) || !tendencyOf(part, at));

function lawOf(f, at) {
  const [top, bottom] = fractionOf(f);
  if (has(bottom, at.x) && asPower(f)[0] !== E && !vanishes(bottom, at))
    return [blowsUp(bottom, at) ? 'over-infinity' : 'quotient-law', [top, bottom]];
  if (isSum(f) || isProduct(f)) return [`${f.kind}-law`, f.args];
  return [
    f.args.every((part) => !has(part, at.x) || same(part, at.x)) ? 'known-behaviour' : 'composition-law',
    f.args,
  ];
}

/** The limit from those of the parts. A part that needs work of its own is done first. */
export function limitLaws(f, at) {
  const value = !formOf(f, at) && tendencyOf(f, at);
  if (!value) return null;
  const [name, operands] = lawOf(f, at);
  const parts = operands.filter((part) => has(part, at.x) && !same(part, at.x));
  const found = parts.map((part) =>
    isPlain(part, at) ? { value: tendencyOf(part, at), steps: [] } : at.solve(part, at),
  );
  if (!found.every((answer) => answer?.value)) return null;
  const work = parts.map((part, index) => tendsTo(part, found[index].value));
  return precededBy(
    found.flatMap(({ steps }) => steps),
    settled(name, f, at, value, { work }),
  );
}

/** On one side of the point, |u| is u or −u. */
export function withoutAbsoluteValues(f, at) {
  const opened = (e) => withSigns(e, (u) => has(u, at.x) && signAlong(u, at));
  const work = partsOf(f, (part) => isCall(part, 'abs', 'sign'))
    .map((part) => written.equation(part, opened(part)))
    .filter(({ args }) => !same(...args));
  return continued('absolute-value', f, at, opened(f), { work });
}
