import { NO_REAL_VALUE, solved } from '../answers.js';
import {
  ONE,
  div,
  isInteger,
  isNumber,
  isOne,
  isSum,
  isZero,
  mul,
  neg,
  num,
  pow,
  same,
} from '../core/index.js';
import { LARGEST_SURE_PRIME, magnitude, primeFactors } from '../core/integers.js';
import { factorWithSteps, writtenFactors } from '../factoring/factorWithSteps.js';
import { written } from '../notation.js';
import { factorList, fractionOf, together } from '../polynomials/index.js';
import { buildWithSteps } from '../simplify/buildWithSteps.js';
import { keepsValue, lostConditions } from '../simplify/equivalence.js';
import { withPrimeBases } from '../simplify/index.js';
import { remark, step, stepThrough } from '../steps.js';

function factorInteger(value, steps) {
  const primes = primeFactors(magnitude(value.n));
  const powers = primes.map(([prime, count]) => (count > 1n ? written.pow(prime, count) : prime));
  const shown = written.product(value.n < 0n ? -1 : 1, ...powers);
  const [largest] = primes[primes.length - 1];
  const remarks =
    largest > LARGEST_SURE_PRIME ? [remark('algebra.maybeComposite', { factor: num(largest) })] : [];
  return solved(value, [...steps, stepThrough('algebra.prime-factors', [value, shown])], { shown, remarks });
}

function writtenFraction(top, bottom) {
  const { n, d } = div(top.coefficient, bottom.coefficient);
  const above = writtenFactors({ ...top, coefficient: num(magnitude(n)) });
  const size =
    d === 1n && !bottom.factors.length
      ? above
      : written.div(above, writtenFactors({ ...bottom, coefficient: num(d) }));
  return n < 0n ? written.neg(size) : size;
}

/** Both sides without the factors that they share, and the product of those. */
function cancelShared(top, bottom) {
  let [common, { coefficient }] = [ONE, top];
  const below = bottom.factors.map((power) => [...power]);
  const above = top.factors.map(([base, count]) => {
    const match = below.find(([other]) => same(other, base) || same(other, neg(base)));
    if (!match) return [base, count];
    const shared = Math.min(count, match[1]);
    match[1] -= shared;
    common = mul(common, pow(base, shared));
    if (!same(match[0], base)) coefficient = mul(coefficient, pow(-1, shared));
    return [base, count - shared];
  });
  const remaining = (factors) => factors.filter(([, count]) => count > 0);
  return [{ coefficient, factors: remaining(above) }, { ...bottom, factors: remaining(below) }, common];
}

const countSumFactors = (e) =>
  factorList(together(e)[0])
    .factors.filter(([base]) => isSum(base))
    .reduce((total, [, count]) => total + count, 0);

/** Writes 9ˣ as 3²ˣ when that lets a sum such as 9ˣ − 4 split further. */
function convertToCommonBase({ value, steps }) {
  const converted = isSum(value) ? withPrimeBases(value) : value;
  if (same(converted, value) || countSumFactors(converted) <= countSumFactors(value)) return { value, steps };
  return { value: converted, steps: [...steps, step('algebra.common-base', value, converted)] };
}

function solve({ typed }) {
  const { value, steps } = convertToCommonBase(buildWithSteps(typed));
  if (isInteger(value) && magnitude(value.n) > 1n) return factorInteger(value, steps);
  const sides = together(value);
  if (isNumber(sides[1])) sides.splice(0, 2, value, ONE);
  else if (!same(sides[1], fractionOf(value)[1]))
    steps.push(step('algebra.common-denominator', value, written.div(...sides)));
  const [numerator, denominator] = sides.map(factorWithSteps);
  steps.push(...numerator.steps, ...denominator.steps);
  if (isZero(denominator.coefficient)) return NO_REAL_VALUE;
  const [reducedNumerator, reducedDenominator, common] = cancelShared(numerator, denominator);
  const shown = isZero(numerator.coefficient)
    ? numerator.coefficient
    : writtenFraction(reducedNumerator, reducedDenominator);
  if (!isOne(common))
    steps.push(step('algebra.cancel', writtenFraction(numerator, denominator), shown, { common }));
  else if (steps.length !== 1)
    steps.push(stepThrough(steps.length ? 'algebra.all-factors' : 'algebra.irreducible', [value, shown]));
  return solved(value, steps, { shown, remarks: lostConditions(typed, shown) });
}

export const factorOperation = { solve, verify: keepsValue };
