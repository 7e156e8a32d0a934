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
  mul,
  neg,
  pow,
} from '../core/index.js';
import { irreducibles } from './irreducibles.js';
import { inKernels } from './kernels.js';

function splitSum(sum) {
  const {
    polynomials: [p],
    scale,
    ring,
    count,
    toExpr,
  } = inKernels([sum]);
  if (ring.isZero(p)) return [ZERO];
  const factors = irreducibles(p, count);
  const number = div(toExpr(factors.reduce((rest, factor) => ring.quotient(rest, factor), p)), scale);
  const parts = factors.map(toExpr);
  return [
    mul(number, (-1) ** parts.filter(looksNegative).length),
    ...parts.map((part) => (looksNegative(part) ? neg(part) : part)),
  ];
}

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
      const [number, ...parts] = splitSum(base);
      coefficient = mul(coefficient, pow(number, exponent));
      parts.forEach((part) => include(part, Number(exponent.n)));
    }
  }
  return { coefficient, factors: isZero(coefficient) ? [] : [...found.values()] };
}
