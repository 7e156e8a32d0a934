import {
  add,
  derivative,
  div,
  factorsOf,
  isAlgebraic,
  isInteger,
  isNumber,
  isOne,
  isPower,
  isReciprocal,
  isZero,
  mul,
  partsOf,
  pow,
  sub,
  substitute,
} from '../core/index.js';
import { written } from '../notation.js';
import {
  cancel,
  coefficientsOf,
  factored,
  inverseModulo,
  linearIn,
  polynomialOf,
  polynomials,
} from '../polynomials/index.js';
import { quadraticIn } from './shapes.js';
import { substitution } from './substitution.js';

/** f as `{ top, base, count }`, meaning top/base^count, when just one factor is below the line. */
export function overOnePower(f) {
  const below = factorsOf(f).filter(isReciprocal);
  if (below.length !== 1) return {};
  return { top: div(f, below[0]), base: below[0].args[0], count: mul(-1, below[0].args[1]) };
}

export function longDivision(f, x) {
  const { top, base, count } = overOnePower(f);
  const [above, below] = top && isOne(count) ? [top, base].map((side) => coefficientsOf(side, x)) : [];
  if (!above || !below || above.length < below.length) return null;
  const [quotient, remainder] = polynomials.divide(above, below).map((side) => polynomialOf(side, x));
  return { name: 'long-division', rest: add(quotient, div(remainder, base)), parts: { quotient, remainder } };
}

/** (mx + n)·Qᵖ for a quadratic Q: one part of mx + n is a multiple of Q′, and the other is constant. */
export function splitNumerator(f, x) {
  const power = factorsOf(f).find((e) => isPower(e) && isNumber(e.args[1]) && quadraticIn(e.args[0], x));
  const [m, n] = (power && linearIn(div(f, power), x)) ?? [];
  if (!m || !(power.args[1].n < 0n)) return null;
  const slope = derivative(power.args[0], x);
  const [a, b] = linearIn(slope, x);
  const left = cancel(sub(n, div(mul(m, b), a)));
  const first = isZero(b) ? mul(m, x, power) : mul(div(m, a), slope, power);
  return !isZero(left) && { name: 'split-numerator', terms: [first, mul(left, power)], parts: { slope } };
}

export function completeSquare(f, x, { fresh }) {
  const isAwkward = (e) =>
    isPower(e) && (e.args[1].d === 2n || e.args[1].n < 0n) && quadraticIn(e.args[0], x);
  const base = isAlgebraic(f, x) && partsOf(f, isAwkward)[0]?.args[0];
  const [c, b, a] = base ? quadraticIn(base, x) : [];
  if (!base || isZero(b)) return null;
  const [u, shift] = [fresh('uwtz'), cancel(div(b, mul(2, a)))];
  const height = cancel(sub(c, mul(a, pow(shift, 2))));
  const square = (v) => add(mul(a, pow(v, 2)), height);
  const [inner, rest] = [add(x, shift), substitute(substitute(f, base, square(u)), x, sub(u, shift))];
  const plan = substitution('complete-square', { x, u, inner, rest });
  return {
    ...plan,
    back: (integral) => plan.back(substitute(integral, square(u), base)),
    work: [written.equation(base, square(inner)), ...plan.work],
  };
}

/** The polynomial B of least degree for which top − B·base′ is a multiple of base. */
export function shareOfSlope(top, base, x) {
  const [p, q, slope] = [top, base, derivative(base, x)].map((e) => coefficientsOf(e, x));
  if (!p || !q || polynomials.gcd(q, slope).length > 1) return null;
  return polynomialOf(polynomials.divide(polynomials.mul(p, inverseModulo(slope, q)), q)[1], x);
}

/** Hermite's reduction: with top = A·Q + B·Q′, parts lower the power of Q in the denominator. */
export function lowerPower(f, x) {
  const { top, base, count } = overOnePower(f);
  const b = top && isInteger(count) && count.n > 1n && shareOfSlope(top, base, x);
  if (!b) return null;
  const a = cancel(div(sub(top, mul(b, derivative(base, x))), base));
  const exponent = sub(1, count);
  return {
    name: 'lower-power',
    known: mul(factored(div(b, exponent)), pow(base, exponent)),
    rest: mul(sub(a, div(derivative(b, x), exponent)), pow(base, exponent)),
    parts: { base, a, b },
  };
}
