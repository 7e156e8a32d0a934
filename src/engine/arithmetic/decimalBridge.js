import { fixedPoint } from './fixedPoint.js';

const GUARD_DIGITS = 8;
// So few lost digits disappear in the spare bits of any width.
const HARMLESS_LOSS = 3;
// A result that still looks halfway between two values at this many times the digits is exactly so.
const WIDTH_OF_A_TIE = 3;
const HALFWAY = /^50*$/;

// decimal.js documents a value's digits `d`, in base 10⁷, its exponent `e` and its sign `s` for reading.
const LIMB_DIGITS = 7;
const LIMB = 10 ** LIMB_DIGITS;
const TWO_LIMBS = BigInt(LIMB * LIMB);
const LIMBS_IN_A_DOUBLE = 4;
const SAFE_EXPONENT = 250;

/** The power of ten by which a value's first `count` limbs, read as a whole number, are scaled. */
const tensAfter = (count, exponent) => LIMB_DIGITS * (Math.floor(exponent / LIMB_DIGITS) + 1 - count);

export const tenTo = (count) => BigInt(`1${'0'.repeat(count)}`);

/** A fixed-point arithmetic that also reads decimal.js values and writes decimal digits. */
function decimalFixedPoint(places) {
  const fixed = fixedPoint(places);
  const { one, point, round } = fixed;
  const unit = tenTo(places);
  const factors = new Map();

  /** whole·10^tens. Factors have twice the bits, so that a long whole number loses none. */
  function scaled(whole, tens) {
    if (tens < -3 * places) return 0n;
    if (!factors.has(tens))
      factors.set(tens, tens < 0 ? (one << point) / tenTo(-tens) : (one << point) * tenTo(tens));
    return (whole * factors.get(tens)) >> point;
  }

  /** |value| / 10^tens. */
  function sizeOf({ d: limbs, e: exponent }, tens = 0) {
    let whole = 0n;
    let count = 0;
    for (; count < limbs.length; count += 2)
      whole = whole * TWO_LIMBS + BigInt(limbs[count] * LIMB + (limbs[count + 1] ?? 0));
    return scaled(whole, tensAfter(count, exponent) - tens);
  }

  return { ...fixed, places, scaled, sizeOf, digitsOf: (size) => round(size * unit).toString() };
}

/**
 * Makes `rounded(sign, compute, lostDigits)`, which gives sign·value·10^tens, correctly rounded, where
 * `compute(fixed)` gives `{ value, tens }`. It works with more and more places until the last digit is certain
 * (Ziv's strategy). `compute` gives null to ask for more, and `lostDigits` asks for them in advance.
 */
export function roundingTo(Value) {
  const { precision } = Value;
  const widths = [];
  return (sign, compute, lostDigits = 0) => {
    const extra = Math.ceil(Math.max(0, lostDigits - HARMLESS_LOSS) / (precision + GUARD_DIGITS));
    for (let width = 1 + extra; ; width++) {
      const fixed = (widths[width] ??= decimalFixedPoint(width * (precision + GUARD_DIGITS)));
      const result = compute(fixed);
      if (!result) continue;
      const { value, tens = 0 } = result;
      const isNegative = value < 0n;
      const digits = fixed.digitsOf(isNegative ? -value : value);
      const isCertain = digits.length > precision && !HALFWAY.test(digits.slice(precision));
      if (isCertain || width >= WIDTH_OF_A_TIE + extra) {
        const minus = isNegative === sign < 0 ? '' : '-';
        return new Value(minus + digits + 'e' + (tens - fixed.places)).toSignificantDigits();
      }
    }
  };
}

/** Whether a value is finite and not zero. */
export const isOrdinary = (value) => value.isFinite() && !value.isZero();

/** A double within rounding error. A plot needs thousands, and decimal.js would write out each one's digits. */
export function toDouble(value) {
  const { d: limbs, e: exponent, s: sign } = value;
  if (!(Math.abs(exponent) < SAFE_EXPONENT)) return value.toNumber();
  let whole = 0;
  let count = 0;
  for (; count < limbs.length && count < LIMBS_IN_A_DOUBLE; count++) whole = whole * LIMB + limbs[count];
  const tens = tensAfter(count, exponent);
  return sign * (tens < 0 ? whole / 10 ** -tens : whole * 10 ** tens);
}
