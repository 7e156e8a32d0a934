// Rational functions as sums of simple fractions.
import {
  ONE,
  ZERO,
  add,
  distinct,
  expand,
  isConstant,
  isOne,
  isRational,
  isZero,
  lengthOf,
  looksNegative,
  mul,
  pow,
  same,
  signOf,
  sub,
  substitute,
} from '../core/index.js';
import { written } from '../notation.js';
import {
  coefficientsOf,
  complexParts,
  factored,
  isPolynomial,
  partialFractions,
  polynomialOf,
  rootsOfCoefficients,
  together,
} from '../polynomials/index.js';
import { simplify } from '../simplify/index.js';
import { rewriting } from './plans.js';
import { overOnePower, shareOfSlope } from './rational.js';

const UNKNOWNS = 'ABCDEFGHJKLMNPQRST';
const HIGHEST_DEGREE = 8;
const LONGEST_ROOT = 40;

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
