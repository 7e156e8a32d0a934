// Sums with a formula for any bounds.
import {
  ONE,
  ZERO,
  add,
  div,
  freshSymbol,
  has,
  isConstant,
  isNumber,
  isOne,
  isZero,
  mul,
  num,
  pow,
  same,
  sub,
  substitute,
  writtenAt,
} from '../core/index.js';
import { written } from '../notation.js';
import { coefficientsOf, factored, polynomialOf } from '../polynomials/index.js';
import { verdict } from './convergence.js';
import { MAX_DEGREE } from './tails.js';
import { belowOne, isEndless, sigma, splitRatio, summed } from './terms.js';

/** T(from) − T(to + 1), where T is taken to vanish at ∞. */
export function sumFromTail(tail, over) {
  const { n, from, to } = over;
  return sub(substitute(tail, n, from), isEndless(over) ? ZERO : substitute(tail, n, add(to, 1)));
}

const unlessOne = (r) => (isConstant(r) ? [] : [written.relation(r, '\\ne', ONE)]);
export const conditionsOn = (ratio, over) => (isEndless(over) ? belowOne(ratio) : unlessOne(ratio));

export function constantTerm(f, over) {
  if (has(f, over.n) || (isEndless(over) && !isZero(f))) return null;
  if (isZero(f)) return summed('constant', f, over, ZERO);
  const count = add(sub(over.to, over.from), 1);
  return summed('constant', f, over, mul(count, f), {
    forms: [written.mul(count, f)],
    tail: mul(-1, f, over.n),
  });
}

/** 1ᵖ + 2ᵖ + … + mᵖ, from the recurrence Sₚ(m) = p·∫Sₚ₋₁ + c·m, where c makes Sₚ(1) = 1. */
function getPowerSum(degree, m) {
  let coefficients = [ONE];
  for (let p = 1; p <= degree; p++) {
    const integrated = coefficients.map((c, index) => mul(c, num(p, index + 2)));
    coefficients = [sub(1, add(...integrated)), ...integrated];
  }
  return polynomialOf([ZERO, ...coefficients], m);
}

export function sumPolynomial(f, over) {
  const { n, from, to } = over;
  const coefficients = coefficientsOf(f, n);
  if (!coefficients || coefficients.length > MAX_DEGREE + 1) return null;
  const m = to.kind === 'symbol' ? to : freshSymbol('nm', f, n);
  const terms = coefficients
    .map((coefficient, degree) => ({ coefficient, degree }))
    .filter(({ coefficient }) => !isZero(coefficient))
    .map(({ coefficient, degree }) => ({
      coefficient,
      power: pow(n, degree),
      formula: factored(getPowerSum(degree, n)),
    }))
    .reverse();
  const partialSum = add(...terms.map(({ coefficient, formula }) => mul(coefficient, formula)));
  const skipped = substitute(partialSum, n, sub(from, 1));
  const writeAtUpperBound = (formula) => (isNumber(to) ? writtenAt : substitute)(formula, n, to);
  const total = written.sum(
    ...terms.map(({ coefficient, formula }) => written.product(coefficient, writeAtUpperBound(formula))),
  );
  const work = terms.map(({ power, formula }) =>
    written.equation(sigma(power, { n, from: ONE, to: m }), substitute(formula, n, m)),
  );
  const isStandardFormula = isOne(from) && same(m, to) && terms.some(({ power }) => same(f, power));
  const name = isZero(skipped) ? 'power-sums' : 'power-sums-moved';
  return summed(name, f, over, factored(sub(substitute(partialSum, n, to), skipped)), {
    forms: [isZero(skipped) ? total : written.sub(total, factored(skipped))],
    work: isStandardFormula ? [] : work,
    tail: sub(f, partialSum),
    parts: { from, before: sub(from, 1) },
  });
}

export function geometric(f, over) {
  const { n, from, to } = over;
  const { ratio, rest } = splitRatio(f, n);
  if (has(rest, n) || isOne(ratio)) return null;
  const [first, conditions] = [substitute(f, n, from), conditionsOn(ratio, over)];
  if (!conditions)
    return verdict(false, 'geometric-diverges', written.relation(written.call('abs', ratio), '\\ge', 1), {
      ratio,
    });
  const count = !isEndless(over) && add(sub(to, from), 1);
  const gap = written.sub(1, ratio);
  const [name, form, value] = count
    ? [
        'geometric-sum',
        written.product(first, written.div(written.sub(1, written.pow(ratio, count)), gap)),
        div(mul(first, sub(pow(ratio, count), 1)), sub(ratio, 1)),
      ]
    : ['geometric-series', written.div(first, gap), div(first, sub(1, ratio))];
  return summed(name, f, over, value, {
    forms: [form],
    parts: { first, ratio },
    conditions,
    tail: div(f, sub(1, ratio)),
  });
}
