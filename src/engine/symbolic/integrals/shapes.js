import {
  TRIGONOMETRIC,
  ZERO,
  asPower,
  factorsOf,
  has,
  isAlgebraic,
  isCall,
  isNonNegative,
  isNonPositive,
  isOne,
  multiplyOut,
  same,
  somePart,
  splitConstant,
  termsOf,
} from '../core/index.js';
import { coefficientsOf } from '../polynomials/index.js';

/** The sign of a coefficient, where a² counts as positive; null when it depends on a letter. */
export const genericSign = (e) => (isNonNegative(e) ? 1 : isNonPositive(e) ? -1 : null);

export const isPeriodic = (e, x) => somePart(e, (part) => isCall(part, ...TRIGONOMETRIC) && has(part, x));

/** The exponent with which x itself is a factor of f. */
export const exponentOf = (f, x) =>
  factorsOf(f)
    .map(asPower)
    .find(([base]) => same(base, x))?.[1] ?? ZERO;

/** Whether multiplying out leaves nothing but multiples of powers of x. */
export const isSumOfPowers = (e, x) =>
  isAlgebraic(e, x) &&
  termsOf(multiplyOut(e))
    .map((term) => asPower(splitConstant(term, x)[1]))
    .every(([base, exponent]) => isOne(base) || (same(base, x) && !has(exponent, x)));

/** `[c, b, a]` when `e` is ax² + bx + c, else null. */
export function quadraticIn(e, x) {
  const coefficients = coefficientsOf(e, x);
  return coefficients?.length === 3 ? coefficients : null;
}
