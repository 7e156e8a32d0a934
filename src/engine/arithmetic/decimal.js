import { Decimal } from 'decimal.js';
import { isOrdinary, toDouble } from './decimalBridge.js';
import { decimalFunctions } from './decimalFunctions.js';

// Past this exponent a value overflows to infinity, so 9^9^9 ends at once.
const LARGEST_EXPONENT = 9999;

// decimal.js copies a value to compare with it, yet the exponents alone settle most comparisons.
const compare = (a, b) =>
  a.e !== b.e && a.s === b.s && isOrdinary(a) && isOrdinary(b) ? (a.e - b.e) * a.s : a.cmp(b);

function isMagnitudeBelow(value, ratio, reference) {
  // A product's exponent is the sum of its factors' exponents, or one more, so most cases need no multiplication.
  if (isOrdinary(value) && isOrdinary(ratio) && isOrdinary(reference)) {
    const productExponent = ratio.e + reference.e;
    if (value.e < productExponent) return true;
    if (value.e > productExponent + 1) return false;
  }
  return value.abs().lt(reference.abs().times(ratio));
}

export function createDecimalArithmetic(digits) {
  const Value = Decimal.clone({
    precision: digits,
    rounding: Decimal.ROUND_HALF_EVEN,
    maxE: LARGEST_EXPONENT,
    minE: -LARGEST_EXPONENT,
  });
  return {
    name: `hp${digits}`,
    digits,
    epsilon: new Value(`1e${1 - digits}`),
    zero: new Value(0),
    one: new Value(1),
    two: new Value(2),

    from: (value) => (typeof value === 'number' ? new Value(value) : new Value(value).toSignificantDigits()),
    toText: (a) => a.toString(),
    toNumber: toDouble,

    add: (a, b) => a.plus(b),
    sub: (a, b) => a.minus(b),
    mul: (a, b) => a.times(b),
    neg: (a) => a.neg(),
    abs: (a) => (a.isNegative() ? a.neg() : a),
    round: (a) => a.round(),
    max: (a, b) => (compare(a, b) >= 0 || a.isNaN() ? a : b),
    min: (a, b) => (compare(a, b) <= 0 || a.isNaN() ? a : b),

    ...decimalFunctions(Value),

    sign: (a) => (a.isZero() ? 0 : a.s),
    lt: (a, b) => compare(a, b) < 0,
    le: (a, b) => compare(a, b) <= 0,
    gt: (a, b) => compare(a, b) > 0,
    ge: (a, b) => compare(a, b) >= 0,
    eq: (a, b) => a.eq(b),
    isMagnitudeBelow,
    isZero: (a) => a.isZero(),
    isFinite: (a) => a.isFinite(),
    isInteger: (a) => a.isInteger(),
  };
}
