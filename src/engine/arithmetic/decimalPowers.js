import { isOrdinary } from './decimalBridge.js';

const LARGEST_REPEATED_POWER = 32;
// e^(10⁵) is far beyond the largest value, and e^(−10⁵) below the smallest.
export const EXPONENT_OF_OVERFLOW = 5;
const FAR_BEYOND = 10 ** EXPONENT_OF_OVERFLOW;

// A reciprocal's seed is computed in double with 56 fraction bits, of which at least 48 are correct.
const SEED_BITS = 56n;
const SEED_CORRECT_BITS = 48;
const SEED_ONE_SQUARED = 4 ** Number(SEED_BITS);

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

/** 1/x for a fixed-point x in [1, 10), by Newton's iteration. BigInt division is slow on Hermes. */
function computeReciprocal({ mul, one, point }, x) {
  const shift = point - SEED_BITS;
  const two = one + one;
  let estimate = BigInt(Math.round(SEED_ONE_SQUARED / Number(x >> shift))) << shift;
  for (let correctBits = SEED_CORRECT_BITS; correctBits < Number(point); correctBits *= 2)
    estimate = mul(estimate, two - mul(x, estimate));
  return estimate;
}

/** Quotients, powers, roots and logarithms. Zero, infinite and NaN operands are delegated to decimal.js. */
export function createDecimalPowers(Value, roundResult) {
  // decimal.js is faster only when the divisor has a single limb.
  function computeQuotient(a, b) {
    if (!isOrdinary(a) || !(b.d?.length > 1)) return a.div(b);
    return roundResult(a.s * b.s, (fixed) => ({
      value: fixed.mul(fixed.sizeOf(a, a.e), computeReciprocal(fixed, fixed.sizeOf(b, b.e))),
      tens: a.e - b.e,
    }));
  }

  const isOdd = (integer) => integer.e < Value.precision && !integer.mod(2).isZero();

  function computePower(a, b) {
    if (a.isNaN()) return a;
    if (!isOrdinary(a) || !isOrdinary(b)) return a.pow(b);
    const hasIntegerExponent = b.isInteger();
    if (a.s < 0 && !hasIntegerExponent) return new Value(NaN);
    const sign = a.s < 0 && isOdd(b) ? -1 : 1;
    const factorCount = hasIntegerExponent ? b.toNumber() : Infinity;
    if (Math.abs(factorCount) <= LARGEST_REPEATED_POWER)
      return roundResult(sign, (fixed) => repeatedPower(fixed, a, factorCount));
    // With an exponent this large, even the bases adjacent to 1 overflow or underflow.
    if (b.e >= Value.precision + EXPONENT_OF_OVERFLOW)
      return new Value(sign * Infinity ** (a.abs().comparedTo(1) * b.s));
    return roundResult(
      sign,
      (fixed) => exponential(fixed, fixed.mul(signed(fixed, b), logarithm(fixed, a))),
      b.e,
    );
  }

  function computeRoot(a, operationName, degree) {
    const exponent = Math.floor(a.e / degree);
    return roundResult(a.s, (fixed) => ({
      value: fixed[operationName](fixed.sizeOf(a, exponent * degree)),
      tens: exponent,
    }));
  }

  const isPositiveFinite = (a) => isOrdinary(a) && a.s > 0;
  return {
    div: computeQuotient,
    pow: computePower,
    sqrt: (a) => (isPositiveFinite(a) ? computeRoot(a, 'sqrt', 2) : a.sqrt()),
    cbrt: (a) => (isOrdinary(a) ? computeRoot(a, 'cbrt', 3) : a),
    exp: (a) =>
      a.e < EXPONENT_OF_OVERFLOW
        ? roundResult(1, (fixed) => exponential(fixed, signed(fixed, a)))
        : new Value(Math.exp(a.toNumber())),
    ln: (a) => (isPositiveFinite(a) ? roundResult(1, (fixed) => ({ value: logarithm(fixed, a) })) : a.ln()),
    log10: (a) =>
      isPositiveFinite(a)
        ? roundResult(1, (fixed) => ({ value: fixed.mul(logarithm(fixed, a), fixed.log10e) }))
        : a.ln(),
  };
}
