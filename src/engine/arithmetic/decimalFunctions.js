import { roundingTo, tenTo } from './decimalBridge.js';
import { EXPONENT_OF_OVERFLOW, createDecimalPowers, exponential } from './decimalPowers.js';

// Taking whole turns off an angle needs as many digits of π as the angle has. Well past doubles, it is undefined.
const LARGEST_ANGLE_EXPONENT = 400;
const SPARE_DIGITS = 14;

/** sinh |a| and cosh |a|, both over 10^tens. */
function hyperbolic(fixed, a) {
  const { value: rising, tens } = exponential(fixed, fixed.sizeOf(a));
  const falling = fixed.div(fixed.scaled(1n, -2 * tens), rising);
  return { sinh: (rising - falling) >> 1n, cosh: (rising + falling) >> 1n, tens };
}

/** ln(|a| + √(a² + shift)). */
function inverseHyperbolic(fixed, a, shift) {
  const tens = Math.max(a.e, 0);
  const x = fixed.sizeOf(a, tens);
  const root = fixed.sqrt(fixed.mul(x, x) + fixed.scaled(shift, -2 * tens));
  return { value: fixed.ln(x + root) + BigInt(tens) * fixed.ln10 };
}

/** asin |a|. */
function arcsine(fixed, a) {
  const x = fixed.sizeOf(a);
  return a.abs().eq(1) ? fixed.halfPi : fixed.angle(x, fixed.sqrt(fixed.one - fixed.mul(x, x)));
}

/** atan |a|. */
function arctangent(fixed, a) {
  const tens = Math.max(a.e, 0);
  return a.isFinite() ? fixed.angle(fixed.sizeOf(a, tens), fixed.scaled(1n, -tens)) : fixed.halfPi;
}

/** atanh |a|. */
function hyperbolicArctangent(fixed, a) {
  const x = fixed.sizeOf(a);
  return fixed.ln(fixed.div(fixed.one + x, fixed.one - x)) >> 1n;
}

/**
 * The constants and elementary functions for one decimal.js constructor, correctly rounded. They work on
 * BigInts, dozens of times faster than decimal.js's own. NaN and the infinities fail every test of `a.e`.
 */
export function decimalFunctions(Value) {
  const { precision } = Value;
  const rounded = roundingTo(Value);
  const powers = createDecimalPowers(Value, rounded);
  const notANumber = new Value(NaN);
  const smallestDivisor = tenTo(precision + SPARE_DIGITS);

  // Each odd function here is a + O(a³), which for a tiny a rounds to a.
  const odd = (compute) => (a) => (a.e < -precision || a.isZero() || a.isNaN() ? a : compute(a));
  const periodic = (a, sign, compute) =>
    a.e <= LARGEST_ANGLE_EXPONENT ? rounded(sign, compute, a.e) : notANumber;

  function tangent(fixed, a) {
    const x = fixed.sizeOf(a);
    const cos = fixed.cos(x);
    const least = smallestDivisor * (fixed.round(x) + 1n);
    return cos > least || -cos > least ? { value: fixed.div(fixed.sin(x), cos) } : null;
  }

  const ofExponential = (a, sign, limit, pick) =>
    a.e < EXPONENT_OF_OVERFLOW
      ? rounded(sign, (fixed) => pick(hyperbolic(fixed, a), fixed))
      : new Value(limit(a.toNumber()));

  // These functions end at ±1, and lose as many digits as |a| shares with 1.
  const pastOne = (a) => a.abs().minus(1);

  function upToOne(a, sign, compute) {
    const gap = pastOne(a);
    return gap.lte(0) ? rounded(sign, (fixed) => ({ value: compute(fixed, a) }), -gap.e) : notANumber;
  }

  function acosh(a) {
    if (!a.isFinite() || a.lte(1)) return a.acosh();
    return rounded(1, (fixed) => inverseHyperbolic(fixed, a, -1n), -pastOne(a).e);
  }

  return {
    ...powers,
    pi: rounded(1, (fixed) => ({ value: 2n * fixed.halfPi })),
    e: powers.exp(new Value(1)),

    sin: odd((a) => periodic(a, a.s, (fixed) => ({ value: fixed.sin(fixed.sizeOf(a)) }))),
    cos: (a) => periodic(a, 1, (fixed) => ({ value: fixed.cos(fixed.sizeOf(a)) })),
    tan: odd((a) => periodic(a, a.s, (fixed) => tangent(fixed, a))),
    asin: odd((a) => upToOne(a, a.s, arcsine)),
    acos: (a) => upToOne(a, 1, (fixed) => fixed.halfPi - BigInt(a.s) * arcsine(fixed, a)),
    atan: odd((a) => rounded(a.s, (fixed) => ({ value: arctangent(fixed, a) }))),

    sinh: odd((a) => ofExponential(a, a.s, Math.sinh, ({ sinh, tens }) => ({ value: sinh, tens }))),
    cosh: (a) => ofExponential(a, 1, Math.cosh, ({ cosh, tens }) => ({ value: cosh, tens })),
    tanh: odd((a) =>
      ofExponential(a, a.s, Math.tanh, ({ sinh, cosh }, fixed) => ({ value: fixed.div(sinh, cosh) })),
    ),
    asinh: odd((a) => (a.isFinite() ? rounded(a.s, (fixed) => inverseHyperbolic(fixed, a, 1n)) : a)),
    acosh,
    atanh: odd((a) => (a.abs().eq(1) ? a.times(Infinity) : upToOne(a, a.s, hyperbolicArctangent))),
  };
}
