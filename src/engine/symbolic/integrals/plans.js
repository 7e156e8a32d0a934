// A rule looks at an integrand and gives plans. A plan says that ∫ f dx = known + ∫ rest du:
// `{ name, known?, rest?, u?, back?, parts?, work?, earlier? }`. Several `terms` may stand for `rest`. `back` returns
// from u to x, as `backWork` explains, and `earlier` holds the steps that the plan relies on.
import {
  ONE,
  abs,
  derivative,
  looksNegative,
  neg,
  same,
  splitConstant,
  writtenTermsOf,
} from '../core/index.js';
import { written } from '../notation.js';
import { factored } from '../polynomials/index.js';
import { shortest } from '../simplify/index.js';

/** The plan of integrating `rest`, another form of f, unless nothing has changed. */
export const rewriting = (name, f, rest, more) => rest && rest.key !== f.key && { name, rest, ...more };

export const factoredIfShorter = (e) => shortest(e, factored(e));

/** Notation for a constant times something written. */
const scaled = (constant, shown) =>
  looksNegative(constant) ? written.neg(scaled(neg(constant), shown)) : written.product(constant, shown);

/** ∫ f dx, written with its constant factor in front. */
export function writtenIntegral(f, x, bounds) {
  const [constant, rest] = splitConstant(f, x);
  return scaled(constant, written.integral(rest, x, bounds));
}

export const writtenIntegrals = (f, x, bounds) =>
  written.sum(...writtenTermsOf(f).map((term) => writtenIntegral(term, x, bounds)));

export const differential = (x, slope = ONE) =>
  same(abs(slope), ONE) ? scaled(slope, written.differential(x)) : written.differential(x, slope);

/** The lines u = g(x) and du = g′(x) dx. */
export function changeLines(u, inner, x) {
  const slope = factoredIfShorter(derivative(inner, x));
  return [written.equation(u, inner), written.equation(differential(u), differential(x, slope))];
}
