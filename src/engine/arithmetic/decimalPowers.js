import { isOrdinary } from './decimalBridge.js';

const LARGEST_REPEATED_POWER = 32;
// e^(10⁵) is far beyond the largest value, and e^(−10⁵) below the smallest.
export const EXPONENT_OF_OVERFLOW = 5;
const FAR_BEYOND = 10 ** EXPONENT_OF_OVERFLOW;

/** eˣ as `{ value, tens }`, for a fixed-point x. */
export function exponential(fixed, x) {
  const tens = fixed.round(fixed.mul(x, fixed.log10e));
  return {
    value: fixed.exp(x - tens * fixed.ln10),
    tens: Math.max(-FAR_BEYOND, Math.min(FAR_BEYOND, Number(tens))),
  };
}

const logarithm = (fixed, a) => fixed.ln(fixed.sizeOf(a, a.e)) + BigInt(a.e) * fixed.ln10;
const signed = (fixed, a) => (a.s < 0 ? -fixed.sizeOf(a) : fixed.sizeOf(a));

function repeatedPower(fixed, a, count) {
  const mantissa = fixed.sizeOf(a, a.e);
  if (count > 0) return { value: fixed.wholePower(mantissa, count), tens: a.e * count };
  return { value: fixed.wholePower(fixed.div(10n * fixed.one, mantissa), -count), tens: (a.e + 1) * count };
}

/** Quotients, powers, roots and logarithms. decimal.js keeps the zeros, infinities and NaN. */
export function decimalPowers(Value, rounded) {
  // decimal.js is quick only when the divisor has a single group of digits.
  function div(a, b) {
    if (!isOrdinary(a) || !(b.d?.length > 1)) return a.div(b);
    return rounded(a.s * b.s, (fixed) => ({
      value: fixed.div(fixed.sizeOf(a, a.e), fixed.sizeOf(b, b.e)),
      tens: a.e - b.e,
    }));
  }

  const isOdd = (whole) => whole.e < Value.precision && !whole.mod(2).isZero();

  function pow(a, b) {
    if (a.isNaN()) return a;
    if (!isOrdinary(a) || !isOrdinary(b)) return a.pow(b);
    const isWhole = b.isInteger();
    if (a.s < 0 && !isWhole) return new Value(NaN);
    const sign = a.s < 0 && isOdd(b) ? -1 : 1;
    const count = isWhole ? b.toNumber() : Infinity;
    if (Math.abs(count) <= LARGEST_REPEATED_POWER)
      return rounded(sign, (fixed) => repeatedPower(fixed, a, count));
    // Even the values next to 1 overflow or vanish under such an exponent.
    if (b.e >= Value.precision + EXPONENT_OF_OVERFLOW)
      return new Value(sign * Infinity ** (a.abs().comparedTo(1) * b.s));
    return rounded(
      sign,
      (fixed) => exponential(fixed, fixed.mul(signed(fixed, b), logarithm(fixed, a))),
      b.e,
    );
  }

  function root(a, name, degree) {
    const tens = Math.floor(a.e / degree);
    return rounded(a.s, (fixed) => ({ value: fixed[name](fixed.sizeOf(a, tens * degree)), tens }));
  }

  const hasLogarithm = (a) => isOrdinary(a) && a.s > 0;
  return {
    div,
    pow,
    sqrt: (a) => (hasLogarithm(a) ? root(a, 'sqrt', 2) : a.sqrt()),
    cbrt: (a) => (isOrdinary(a) ? root(a, 'cbrt', 3) : a),
    exp: (a) =>
      a.e < EXPONENT_OF_OVERFLOW
        ? rounded(1, (fixed) => exponential(fixed, signed(fixed, a)))
        : new Value(Math.exp(a.toNumber())),
    ln: (a) => (hasLogarithm(a) ? rounded(1, (fixed) => ({ value: logarithm(fixed, a) })) : a.ln()),
    log10: (a) =>
      hasLogarithm(a)
        ? rounded(1, (fixed) => ({ value: fixed.mul(logarithm(fixed, a), fixed.log10e) }))
        : a.ln(),
  };
}
