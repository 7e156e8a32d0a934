import {
  ONE,
  ZERO,
  add,
  asPower,
  derivative,
  distinct,
  div,
  expand,
  factorsOf,
  isConstant,
  isInteger,
  isNumber,
  isOne,
  isPower,
  isZero,
  lengthOf,
  looksNegative,
  mul,
  partsOf,
  pow,
  same,
  signOf,
  sub,
  substitute,
} from '../core/index.js';
import { written } from '../notation.js';
import {
  cancel,
  coefficientsOf,
  complexParts,
  factored,
  inverseModulo,
  isPolynomial,
  linearIn,
  partialFractions,
  polynomialOf,
  polynomials,
  rootsOfCoefficients,
  together,
} from '../polynomials/index.js';
import { simplify } from '../simplify/index.js';
import { rewriting } from './plans.js';
import { isAlgebraic, isRational, quadraticIn } from './shapes.js';
import { substitution } from './substitution.js';

const UNKNOWNS = 'ABCDEFGHJKLMNPQRST';
const HIGHEST_DEGREE = 8;
const LONGEST_ROOT = 40;

/** f as `{ top, base, count }`, meaning top/base^count, when just one factor is below the line. */
function overOnePower(f) {
  const below = factorsOf(f).filter((factor) => asPower(factor)[1].n < 0n);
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

/** Lines that set the fractions out with unknown numerators A, B, …, and then give those. */
function withUnknowns(proper, fractions, x) {
  const values = [];
  function unknown(value) {
    const letter = written.tex(UNKNOWNS[values.length] ?? `A_{${values.length + 1}}`);
    values.push(written.equation(letter, value));
    return letter;
  }
  const terms = distinct(fractions.map(({ base }) => base)).flatMap((base) => {
    const own = fractions.filter((fraction) => same(fraction.base, base));
    const powers = [...coefficientsOf(base, x).slice(1).keys()].reverse();
    return Array.from({ length: own.at(-1).count }, (_, index) => {
      const top = coefficientsOf(own.find(({ count }) => count === index + 1)?.top ?? ZERO, x);
      const above = powers.map((power) => written.product(unknown(top[power] ?? ZERO), pow(x, power)));
      return written.div(written.sum(...above), pow(base, index + 1));
    });
  });
  return [written.equation(proper, written.sum(...terms)), ...values];
}

function fractionsPlan(f, x, whole, fractions) {
  const terms = fractions.map(({ top, base, count }) => {
    const [above, below] = together(top);
    const sign = looksNegative(above) ? -1 : 1;
    return mul(sign, mul(sign, above), pow(below, -1), pow(base, -count));
  });
  const work = withUnknowns(factored(sub(f, whole)), fractions, x);
  return { name: 'partial-fractions', terms: isZero(whole) ? terms : [whole, ...terms], work };
}

export function byPartialFractions(f, x) {
  if (!isRational(f, x) || isPolynomial(f, x)) return null;
  const { whole, fractions } = partialFractions(f, x);
  return fractions.length + Number(!isZero(whole)) > 1
    ? fractionsPlan(f, x, whole, fractions)
    : rewriting('simplify-integrand', f, fractions[0]?.value ?? whole);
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
function shareOfSlope(top, base, x) {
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

/** Partial fractions for a denominator such as x⁴ + 1, whose real factors hold roots. */
export function realPartialFractions(f, x) {
  const { top, base, count } = overOnePower(f);
  const coefficients = top && isOne(count) && coefficientsOf(base, x);
  const isInReach = coefficients && coefficients.length > 3 && coefficients.length <= HIGHEST_DEGREE + 1;
  const residue = isInReach && coefficients.every(isConstant) && shareOfSlope(top, base, x);
  const roots = residue && rootsOfCoefficients(coefficients);
  if (!roots || roots.some((root) => lengthOf(root) > LONGEST_ROOT)) return null;
  const fractions = roots.flatMap((root) => {
    const [[re, im], [p, q]] = [root, substitute(residue, x, root)].map(complexParts);
    if (signOf(im) === 0) return [{ top: p, base: sub(x, re), count: 1 }];
    const pair = polynomialOf([simplify(expand(add(pow(re, 2), pow(im, 2)))), mul(-2, re), ONE], x);
    return signOf(im) > 0
      ? [{ top: expand(mul(2, sub(mul(p, sub(x, re)), mul(q, im)))), base: pair, count: 1 }]
      : [];
  });
  return fractionsPlan(f, x, ZERO, fractions);
}
