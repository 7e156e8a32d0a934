// A scale is a positive function of t → ∞ such as t², eᵗ/ln t or tᵗ. It is kept as its logarithm: a list of terms
// `{ c, scale }`, each a constant times a scale that grows, the fastest first.
import { rangeThrough } from '../../lists.js';
import { ONE, collectedSum, exp, isZero, ln, mul, pow, same, signOf, spend, sub } from '../core/index.js';

/** An expansion cannot go on. The message is one of the causes below. */
export class Stuck extends Error {}
export const [TOO_FEW_TERMS, NOT_REAL, UNDECIDED] = ['too few terms', 'not real', 'undecided'];

export function stuck(cause) {
  throw new Stuck(cause);
}

export const UNIT = { log: [] };
/** t, ln t, ln ln t, … for depth 0, 1, 2, … */
export const iteratedLogarithm = (depth) => ({ depth });
export const logOf = ({ log, depth }) => log ?? [{ c: ONE, scale: iteratedLogarithm(depth + 1) }];

/** 1 when a outgrows b, −1 when b outgrows a, and 0 when they are the same. */
export function compareScales(a, b) {
  if (!a.log && !b.log) return Math.sign(b.depth - a.depth);
  const [p, q] = [logOf(a), logOf(b)];
  spend(2);
  for (let index = 0; index < p.length || index < q.length; index++) {
    const [u, v] = [p[index], q[index]];
    const order = u && v ? compareScales(u.scale, v.scale) : u ? 1 : -1;
    if (!order && same(u.c, v.c)) continue;
    const sign = signOf(sub(order < 0 ? 0 : u.c, order > 0 ? 0 : v.c)) ?? stuck(UNDECIDED);
    if (sign) return sign;
  }
  return 0;
}

/** Terms with like ones joined, the largest first. */
export function inScaleOrder(terms) {
  const groups = [];
  for (const { c, scale } of [...terms].sort((a, b) => compareScales(b.scale, a.scale))) {
    const last = groups[groups.length - 1];
    if (last && !compareScales(last.scale, scale)) last.parts.push(c);
    else groups.push({ scale, parts: [c] });
  }
  return groups.map(({ scale, parts }) => ({ c: collectedSum(parts), scale })).filter(({ c }) => !isZero(c));
}

export function multiplyScales(a, b) {
  if (!logOf(a).length) return b;
  if (!logOf(b).length) return a;
  return { log: inScaleOrder([...logOf(a), ...logOf(b)]) };
}

export const scalePower = (a, p) => ({ log: logOf(a).map(({ c, scale }) => ({ c: mul(c, p), scale })) });
/** 1 for a scale that tends to ∞, −1 for one that tends to 0, and 0 for the constant one. */
export const growthOf = (scale) => compareScales(scale, UNIT);

/** The scale as an Expr, given `powerOfT(p)`, which writes tᵖ. */
export function scaleExpr(scale, powerOfT) {
  const factor = ({ c, scale: inner }) => {
    const depth = [1, 2, 3].find((count) => !compareScales(inner, iteratedLogarithm(count)));
    if (!depth) return pow(exp(c), scaleExpr(inner, powerOfT));
    return depth === 1 ? powerOfT(c) : pow(rangeThrough(2, depth).reduce(ln, powerOfT(ONE)), c);
  };
  return mul(...logOf(scale).map(factor));
}
