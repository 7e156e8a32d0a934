import {
  ONE,
  ZERO,
  asPower,
  div,
  factorsOf,
  isInteger,
  isNumber,
  isSum,
  isZero,
  looksNegative,
  memoize,
  mul,
  neg,
  pow,
  splitCoefficient,
} from '../core/index.js';
import { getContent } from '../core/rational.js';
import { irreducibles } from './irreducibles.js';
import { inKernels } from './kernels.js';

function splitInKernels(sum) {
  const { polynomials, scale, ring, count, toExpr } = inKernels([sum]);
  const [p] = polynomials;
  if (ring.isZero(p)) return [ZERO];
  const factors = irreducibles(p, count);
  const number = div(toExpr(factors.reduce((rest, factor) => ring.quotient(rest, factor), p)), scale);
  return [number, ...factors.map(toExpr)];
}

function splitLinear(sum) {
  const number = getContent(sum);
  return [number, div(sum, number)];
}

/** `[number, ...irreducible factors]`, none of which leads with a minus sign. */
const factorSum = memoize((sum) => {
  const isLinear = sum.args.every((term) => !splitCoefficient(term)[1].args.length);
  const [number, ...factors] = isLinear ? splitLinear(sum) : splitInKernels(sum);
  const normalized = factors.map((factor) => (looksNegative(factor) ? neg(factor) : factor));
  return [mul(number, (-1) ** factors.filter(looksNegative).length), ...normalized];
});

/** `{ coefficient, factors: [[base, count]] }` of a polynomial in any kernels, irreducible over the rationals. */
export function factorList(e) {
  let coefficient = ONE;
  const found = new Map();
  const include = (base, count) => found.set(base.key, [base, (found.get(base.key)?.[1] ?? 0) + count]);
  for (const factor of factorsOf(e)) {
    const [base, exponent] = asPower(factor);
    if (isNumber(factor)) coefficient = mul(coefficient, factor);
    else if (!isInteger(exponent) || exponent.n < 0n) include(factor, 1);
    else if (!isSum(base)) include(base, Number(exponent.n));
    else {
      const [number, ...parts] = factorSum(base);
      coefficient = mul(coefficient, pow(number, exponent));
      parts.forEach((part) => include(part, Number(exponent.n)));
    }
  }
  return { coefficient, factors: isZero(coefficient) ? [] : [...found.values()] };
}
