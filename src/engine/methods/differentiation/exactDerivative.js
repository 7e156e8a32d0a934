import { someNode } from '../../expression/tree.js';
import { zeroIfNoise } from '../../run/roundingNoise.js';
import { computeLimit } from '../computeLimit.js';

const RETRY_RADIUS = '1e-9';
// At 32 digits or more, a one-sided difference with this relative step has about 15 correct digits.
const RELATIVE_STEP = '1e-16';
const RELATIVE_TOLERANCE = '1e-10';

const isPiecewise = (node) => node.type === 'call' && (node.name === 'abs' || node.name === 'sign');

/** Whether the backward and forward differences at `x0` both confirm a nonzero `slope`. */
function* isSlopeConfirmed(f, x0, slope, ar) {
  // Cancellation can hide a discontinuity from so small a step, as in x + sign(x − sin x) at 0.
  if (someNode(f.tree, isPiecewise)) return false;
  const fx0 = yield* f.evaluateAt(x0);
  const step = ar.mul(ar.from(RELATIVE_STEP), ar.isZero(x0) ? ar.one : x0);
  for (const h of [ar.neg(step), step]) {
    const quotient = ar.div(ar.sub(yield* f.evaluateAt(ar.add(x0, h)), fx0), h);
    if (!ar.isMagnitudeBelow(ar.sub(quotient, slope), ar.from(RELATIVE_TOLERANCE), slope)) return false;
  }
  return true;
}

/** The two-sided limit of `f` at `x`, or undefined. A rapidly varying `f` needs the smaller `RETRY_RADIUS`. */
function* findLimit(f, x, ar) {
  const { value } = yield* computeLimit(f, x, ar);
  return value ?? (yield* computeLimit(f, x, ar, { maxRadius: ar.from(RETRY_RADIUS) })).value;
}

/**
 * f′(x0), or null where `f` is not differentiable. The formula for f′ alone is insufficient: it evaluates to 0 for
 * |x| at 0. Unless two differences confirm it, the limits of f and f′ decide, at about 100 evaluations.
 */
export function* computeExactDerivative({ ar, problem: { f, x0 } }) {
  const slope = yield* f.derivative().evaluateAt(x0);
  if (yield* isSlopeConfirmed(f, x0, slope, ar)) return slope;

  if ((yield* findLimit(f, x0, ar)) === undefined) return null;
  const slopeLimit = yield* findLimit(f.derivative(), x0, ar);
  if (slopeLimit === undefined) return null;
  if (!ar.isFinite(slope)) return slopeLimit;
  yield;
  const secondDerivative = yield* f.derivative().derivative().evaluateAt(x0);
  return zeroIfNoise(slope, ar.mul(secondDerivative, x0), ar);
}
