// Polynomials in one letter whose coefficients are any Exprs free of it.
import {
  ONE,
  TooLarge,
  ZERO,
  add,
  asPower,
  div,
  has,
  isConstant,
  isInteger,
  isPower,
  isZero,
  mul,
  neg,
  pow,
  same,
  signOf,
} from '../core/index.js';
import { cancel } from './fractions.js';
import { polynomialsOver, powerIn } from './rings.js';

const HIGHEST_DEGREE = 1000n;

/** Exprs as a field. A coefficient with letters counts as non-zero unless it cancels to 0. */
export const EXPRESSIONS = {
  zero: ZERO,
  one: ONE,
  isZero: (e) => isZero(e) || (e.args.length > 0 && isConstant(e) && signOf(e) === 0),
  add: (a, b) => cancel(add(a, b)),
  neg,
  mul: (a, b) => cancel(mul(a, b)),
  quotient: (a, b) => cancel(div(a, b)),
};

/** add, neg, mul, divide (`[quotient, remainder]`) and gcd (monic) of lists of coefficients. */
export const polynomials = polynomialsOver(EXPRESSIONS);

/** Whether `e` is a polynomial in x as it is written. */
export function isPolynomial(e, x) {
  if (same(e, x) || !has(e, x)) return true;
  if (isPower(e)) return isInteger(e.args[1]) && e.args[1].n > 0n && isPolynomial(e.args[0], x);
  return e.kind !== 'call' && e.args.every((arg) => isPolynomial(arg, x));
}

function collect(e, x) {
  if (same(e, x)) return [ZERO, ONE];
  if (!has(e, x)) return polynomials.trimmed([e]);
  if (!isPower(e))
    return e.args
      .map((arg) => collect(arg, x))
      .reduce((a, b) => (e.kind === 'sum' ? polynomials.add(a, b) : polynomials.mul(a, b)));
  const [base, { n: count }] = asPower(e);
  if (count > HIGHEST_DEGREE) throw new TooLarge();
  return same(base, x)
    ? [...new Array(Number(count)).fill(ZERO), ONE]
    : powerIn(polynomials, collect(base, x), count);
}

/** The coefficients of `e` from the constant up ([] for 0), or null when it is no polynomial in x. */
export const coefficientsOf = (e, x) => (isPolynomial(e, x) ? collect(e, x) : null);

export const polynomialOf = (coefficients, x) =>
  add(...coefficients.map((c, power) => mul(c, pow(x, power))));

/** `[a, b]` when `e` is a·x + b with a ≠ 0, else null. */
export function linearIn(e, x) {
  const coefficients = coefficientsOf(e, x);
  return coefficients?.length === 2 ? coefficients.reverse() : null;
}
