// A polynomial in several variables, as nested arrays or as a list of `{ coefficient, powers }`.
import { INTEGERS, polynomialsOver } from './rings.js';

const rings = [INTEGERS];

/** The ring of polynomials with whole coefficients in `count` variables. */
export const ringOf = (count) => (rings[count] ??= polynomialsOver(ringOf(count - 1)));

export function monomialsOf(p, powers = []) {
  if (Array.isArray(p)) return p.flatMap((inner, power) => monomialsOf(inner, [...powers, power]));
  return p === 0n ? [] : [{ coefficient: p, powers }];
}

export function fromMonomials(monomials, count) {
  const nested = ({ coefficient, powers }) =>
    powers.reduceRight(
      (inner, power, place) => [...new Array(power).fill(ringOf(count - place - 1).zero), inner],
      coefficient,
    );
  return monomials.map(nested).reduce((a, b) => ringOf(count).add(a, b), ringOf(count).zero);
}
