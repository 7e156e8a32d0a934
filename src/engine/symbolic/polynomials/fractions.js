// Rational functions of any kernels: common denominators, lowest terms and factors.
import {
  ONE,
  UNDEFINED,
  add,
  asPower,
  coefficientOf,
  div,
  expand,
  factorsOf,
  isInteger,
  isNumber,
  isPower,
  isProduct,
  isSum,
  looksNegative,
  memoize,
  mul,
  neg,
  num,
  pow,
  signOf,
  somePart,
  splitCoefficient,
  sub,
} from '../core/index.js';
import { lcm } from '../core/integers.js';
import { factorList } from './factorList.js';
import { inKernels } from './kernels.js';

/** `[numerator, denominator]` as `e` stands: factors with negative exponents go below, e⁻ˣ among them. */
export function fractionOf(e) {
  const [above, below] = [[], []];
  for (const factor of factorsOf(e)) {
    const [base, exponent] = asPower(factor);
    if (isNumber(factor)) {
      above.push(factor.n);
      below.push(factor.d);
    } else if (coefficientOf(exponent).n < 0n) below.push(pow(base, neg(exponent)));
    else above.push(factor);
  }
  return [mul(...above), mul(...below)];
}

/** The factors of a common multiple of products, each given as a list of factors. */
function commonMultiple(products) {
  let whole = 1n;
  const highest = new Map();
  for (const factors of products) {
    whole = lcm(whole, mul(...factors.filter(isNumber)).n);
    for (const factor of factorsOf(mul(...factors.filter((e) => !isNumber(e))))) {
      const [base, exponent] = asPower(factor);
      const [count, unit] = splitCoefficient(exponent);
      const id = `${base.key}^${unit.key}`;
      if (!highest.has(id) || signOf(sub(count, highest.get(id).count)) > 0)
        highest.set(id, { count, factor });
    }
  }
  return [num(whole), ...[...highest.values()].map(({ factor }) => factor)];
}

const hasDenominator = (e) => e.d > 1n || (isPower(e) && coefficientOf(e.args[1]).n < 0n);

/**
 * `[numerator factors, denominator factors]` of `e` as a single fraction. They are lists because a product would
 * multiply 2·(x + 1) out and hide the factor x + 1.
 */
const getFractionFactors = memoize((e) => {
  if (!somePart(e, hasDenominator)) return [factorsOf(e), []];
  if (isSum(e) || isProduct(e)) {
    const fractions = e.args.map(getFractionFactors);
    if (isProduct(e))
      return [
        fractions.flatMap(([numerator]) => numerator),
        fractions.flatMap(([, denominator]) => denominator),
      ];
    const common = commonMultiple(fractions.map(([, denominator]) => denominator));
    const terms = fractions.map(([numerator, denominator]) =>
      mul(...numerator, ...common, ...denominator.map((factor) => pow(factor, -1))),
    );
    return [[add(...terms)], common];
  }
  const [base, exponent] = asPower(e);
  if (!isSum(base) || !isInteger(exponent)) return fractionOf(e).map((side) => [side]);
  const count = exponent.n < 0n ? neg(exponent) : exponent;
  const sides = getFractionFactors(base).map((side) =>
    side.flatMap((factor) => factorsOf(pow(factor, count))),
  );
  return exponent.n < 0n ? sides.reverse() : sides;
});

/** `[numerator, denominator]` of `e` as a single fraction, with nothing multiplied out or cancelled. */
export const together = (e) => getFractionFactors(e).map((factors) => mul(...factors));

/** a/b when b divides a as a polynomial in their kernels, else null. */
export function exactQuotient(a, b) {
  const [top, bottom] = withoutCommonFactor(a, b);
  return isNumber(bottom) ? div(top, bottom) : null;
}

/** `[a/g, b/g, g]` up to one number, where g is the greatest common divisor. All are multiplied out. */
export function withoutCommonFactor(a, b) {
  const { polynomials, ring, toExpr } = inKernels([a, b]);
  if (ring.isZero(polynomials[1])) return [UNDEFINED, ONE, ONE];
  const common = ring.gcd(...polynomials);
  const parts = [...polynomials.map((p) => ring.quotient(p, common)), common].map(toExpr);
  return looksNegative(parts[1]) ? parts.map(neg) : parts;
}

/** `[numerator, denominator]` of `e` in lowest terms, both multiplied out. */
export const lowestTerms = (e) => withoutCommonFactor(...together(e)).slice(0, 2);

/** `e` as one fraction in lowest terms. A rational function that is identically 0 becomes 0. */
export function cancel(e) {
  if (!e.args.length) return e;
  const [top, bottom] = together(e);
  return isNumber(bottom) ? div(expand(top), bottom) : div(...withoutCommonFactor(top, bottom));
}

const powersOf = ({ coefficient, factors }, sign) =>
  [[coefficient, 1], ...factors].map(([base, count]) => pow(base, sign * count));

/** `e` as one fraction with both sides factored, and so in lowest terms. */
export function factored(e) {
  const [above, below] = getFractionFactors(e);
  return mul(
    ...above.flatMap((part) => powersOf(factorList(part), 1)),
    ...below.flatMap((part) => powersOf(factorList(part), -1)),
  );
}

/** Like `together`, but the denominators are factored first, so that their common multiple is the least one. */
export function overLeastDenominator(e) {
  if (!isSum(e)) return together(e);
  return together(
    add(...e.args.map(fractionOf).map(([top, bottom]) => mul(top, ...powersOf(factorList(bottom), -1)))),
  );
}
