// Ways to write a term as T(n) − T(n + 1). Each gives T, or null.
import { range, rangeThrough } from '../../lists.js';
import {
  MINUS_ONE,
  ONE,
  ZERO,
  abs,
  add,
  asPower,
  call,
  cos,
  div,
  expand,
  factorsOf,
  has,
  isCall,
  isInteger,
  isRoot,
  isSum,
  isZero,
  ln,
  mul,
  pow,
  rewrite,
  same,
  somePart,
  splitConstant,
  sub,
  termsOf,
} from '../core/index.js';
import {
  cancel,
  coefficientsOf,
  factorList,
  factored,
  isPolynomial,
  linearIn,
  lowestTerms,
  partialFractions,
  polynomials,
} from '../polynomials/index.js';
import { shortest, unrollFactorials } from '../simplify/index.js';
import { shifted, splitRatio } from './terms.js';

const LONGEST_SHIFT = 30;
export const MAX_DEGREE = 20;

/** Gosper's method, for a polynomial times powers, factorials and a denominator. */
export function hypergeometricTail(f, n) {
  const polynomial = mul(...factorsOf(f).filter((factor) => isPolynomial(factor, n)));
  const kernel = mul(...factorsOf(f).filter((factor) => !isPolynomial(factor, n)));
  const { ratio, rest } = splitRatio(kernel, n);
  const [top, bottom] = lowestTerms(unrollFactorials(div(shifted(rest, n, 1), rest)));
  let left = coefficientsOf(polynomial, n);
  if (![top, bottom].every((side) => isPolynomial(side, n)) || left.length > MAX_DEGREE + 1) return null;
  const below = shifted(bottom, n, -1);
  const terms = [];
  // The unknown polynomial X solves below·X(n) − ratio·top·X(n + 1) = polynomial, from its highest power down.
  for (let degree = left.length; degree >= 0 && left.length; degree--) {
    const image = coefficientsOf(sub(mul(below, pow(n, degree)), mul(ratio, top, pow(add(n, 1), degree))), n);
    if (image.length !== left.length) continue;
    const [[c], remainder] = polynomials.divide(left, image);
    terms.push(mul(c, pow(n, degree)));
    left = remainder;
  }
  if (left.length) return null;
  const tail = mul(factored(mul(below, add(...terms))), kernel);
  return shortest(
    tail,
    rewrite(tail, (e) => isCall(e, 'factorial') && mul(e.args[0], call('factorial', sub(e.args[0], 1)))),
  );
}

/** For rⁿ times a sine or cosine of a linear angle, which obeys a recurrence of two steps. */
export function waveTail(f, n) {
  const { ratio, rest } = splitRatio(f, n);
  const [, wave] = splitConstant(rest, n);
  const [turn] = (isCall(wave, 'sin', 'cos') && linearIn(wave.args[0], n)) || [];
  if (!turn) return null;
  const square = pow(ratio, 2);
  return div(sub(f, mul(square, shifted(f, n, -1))), add(1, square, mul(-2, ratio, cos(turn))));
}

/** ln m is ln m! − ln (m − 1)!. */
export function logarithmTail(f, n) {
  const [c, g] = splitConstant(f, n);
  return isCall(g, 'ln') && isInteger(sub(g.args[0], n))
    ? mul(-1, c, ln(call('factorial', sub(g.args[0], 1))))
    : null;
}

const SHIFTS = rangeThrough(1, LONGEST_SHIFT).flatMap((count) => [count, -count]);

/** For terms c·g(n + s) whose constants c add up to 0 for each g. */
export function shiftedCopiesTail(terms, n) {
  const families = [];
  const tail = [];
  for (const [c, g] of terms.map((term) => splitConstant(term, n))) {
    const target = expand(g);
    const matches = families.map((family) => [
      family,
      SHIFTS.find((s) => same(expand(shifted(family.g, n, s)), target)),
    ]);
    const [family, shift] = matches.find(([, s]) => s) ?? [{ g, total: ZERO }, 0];
    if (!shift) families.push(family);
    family.total = add(family.total, c);
    const between = shift > 0 ? range(0, shift) : range(shift, 0);
    tail.push(...between.map((s) => mul(-Math.sign(shift), c, shifted(family.g, n, s))));
  }
  return families.every(({ total }) => isZero(cancel(total))) ? add(...tail) : null;
}

function logarithmOfFactors(u) {
  const [above, below] = lowestTerms(u)
    .map(factorList)
    .map(({ coefficient, factors }) =>
      add(ln(abs(coefficient)), ...factors.map(([base, count]) => mul(count, ln(base)))),
    );
  return sub(above, below);
}

const rootOfFactors = (u, exponent) => mul(...factorsOf(factored(u)).map((factor) => pow(factor, exponent)));

function withoutRootsBelow(f) {
  const [pair] =
    factorsOf(f)
      .map(asPower)
      .find(([e, count]) => same(count, MINUS_ONE) && isSum(e) && somePart(e, isRoot)) ?? [];
  if (pair?.args.length !== 2) return f;
  const [a, b] = pair.args;
  return mul(f, pair, sub(a, b), pow(factored(sub(pow(a, 2), pow(b, 2))), -1));
}

/** f as a list of simple terms: partial fractions, single logarithms, or roots without a sum below them. */
export function simpleTerms(f, n) {
  const split = partialFractions(f, n);
  if (split) return [split.whole, ...split.fractions.map(({ value }) => value)].filter((e) => !isZero(e));
  const g = rewrite(
    withoutRootsBelow(f),
    (e) =>
      has(e, n) &&
      ((isCall(e, 'ln') && logarithmOfFactors(e.args[0])) || (isRoot(e) && rootOfFactors(...e.args))),
  );
  const sum = factorsOf(g).find(isSum) ?? ONE;
  return termsOf(sum).map((term) => mul(term, div(g, sum)));
}
