import { ONE, div, has, pow } from '../core/index.js';
import { factorList } from './factorList.js';
import { lowestTerms } from './fractions.js';
import { powerIn } from './rings.js';
import { coefficientsOf, polynomialOf, polynomials } from './univariate.js';

const { add, neg, divide } = polynomials;

export function inverseModulo(p, modulus) {
  let [rest, next, factor, nextFactor] = [modulus, divide(p, modulus)[1], [], [ONE]];
  while (next.length) {
    const [quotient, remainder] = divide(rest, next);
    [rest, next, factor, nextFactor] = [
      next,
      remainder,
      nextFactor,
      add(factor, neg(polynomials.mul(quotient, nextFactor))),
    ];
  }
  return divide(factor, rest)[0];
}

/**
 * A rational function of x as `{ whole, fractions: [{ top, base, count, value }] }`: a polynomial and the terms
 * value = top/base^count, with each base irreducible over the rationals. Null when `e` is not rational in x.
 */
export function partialFractions(e, x) {
  const sides = lowestTerms(e);
  const [numerator, denominator] = sides.map((side) => coefficientsOf(side, x));
  if (!numerator || !denominator) return null;
  const [whole, proper] = divide(numerator, denominator);
  const fractions = [];
  for (const [base, highest] of factorList(sides[1]).factors.filter(([factor]) => has(factor, x))) {
    const factor = coefficientsOf(base, x);
    const modulus = powerIn(polynomials, factor, BigInt(highest));
    const inverse = inverseModulo(divide(denominator, modulus)[0], modulus);
    let [, rest] = divide(polynomials.mul(proper, inverse), modulus);
    const place = fractions.length;
    for (let count = highest; rest.length; count--) {
      const [quotient, remainder] = divide(rest, factor);
      const top = polynomialOf(remainder, x);
      if (remainder.length)
        fractions.splice(place, 0, { top, base, count, value: div(top, pow(base, count)) });
      rest = quotient;
    }
  }
  return { whole: polynomialOf(whole, x), fractions };
}
