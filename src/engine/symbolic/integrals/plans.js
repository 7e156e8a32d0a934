// A rule looks at an integrand and gives plans. A plan says that ∫ f dx = known + ∫ rest du:
// `{ name, known?, rest?, u?, back?, parts?, work?, earlier? }`. Several `terms` may stand for `rest`. `back` returns
// from u to x, as `backWork` explains, and `earlier` holds the steps that the plan relies on.
import { ONE, inTermOrder, isOne, isSum, looksNegative, neg, splitConstant, termsOf } from '../core/index.js';
import { written } from '../notation.js';

/** The plan of integrating `rest`, another form of f, unless nothing has changed. */
export const rewriting = (name, f, rest, more) => rest && rest.key !== f.key && { name, rest, ...more };

/** Notation for a constant times something written. */
export const scaled = (constant, shown) =>
  looksNegative(constant) ? written.neg(scaled(neg(constant), shown)) : written.product(constant, shown);

/** ∫ f dx, written with its constant factor in front. */
export function pending(f, x, bounds) {
  const [constant, rest] = splitConstant(f, x);
  return scaled(constant, written.integral(rest, x, bounds));
}

export const pendingTerms = (f, x, bounds) =>
  written.sum(...inTermOrder(termsOf(f)).map((term) => pending(term, x, bounds)));

/** Notation for slope·dx. */
export function differential(x, slope = ONE) {
  const dx = written.tex(`${isOne(slope) ? '' : '\\,'}d${x.name}`);
  return isSum(slope) ? written.product(slope, dx) : scaled(slope, dx);
}
