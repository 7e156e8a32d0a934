// Indeterminate forms settled by comparing how fast their parts grow or vanish.
import { termExpr } from '../asymptotics/expand.js';
import { expansionOf, tendencyOf, vanishes } from '../asymptotics/index.js';
import {
  INF,
  ZERO,
  abs,
  add,
  asPower,
  call,
  div,
  factorsOf,
  has,
  isInfinite,
  isOne,
  isProduct,
  isZero,
  ln,
  same,
  splitConstant,
} from '../core/index.js';
import { written } from '../notation.js';
import { fractionOf, isPolynomial } from '../polynomials/index.js';
import { formOf } from './forms.js';
import { lim, settled } from './writing.js';

/** The place of a factor in ln x ≪ xᵖ ≪ aˣ ≪ x! ≪ xˣ, from 1; 0 for any other. */
function rankOf(factor, x) {
  const [base, exponent] = asPower(factor);
  if (!has(exponent, x))
    return [ln(x), x, null, call('factorial', x)].findIndex((e) => e && same(e, base)) + 1;
  if (same(base, x)) return same(abs(exponent), abs(x)) ? 5 : 0;
  return !has(base, x) && isPolynomial(exponent, x) ? 3 : 0;
}

export function growthOrders(f, at) {
  if (!same(at.point, INF) || !isProduct(f) || !formOf(f, at)) return null;
  const factors = factorsOf(splitConstant(f, at.x)[1]).map((e) => ({ e, rank: rankOf(e, at.x) }));
  const [first, second] = factors.sort((a, b) => b.rank - a.rank);
  const value = tendencyOf(f, at);
  if (!value || factors.some(({ rank }) => !rank) || first.rank === second.rank) return null;
  if (!(vanishes(first.e, at) ? isZero(value) : isInfinite(value))) return null;
  return settled('growth-orders', f, at, value, {
    parts: { fastest: isZero(value) ? div(1, first.e) : first.e },
  });
}

/** The leading terms of the series of numerator and denominator. */
export function leadingTerms(f, at) {
  const sides = fractionOf(f);
  const [value, expansions] = [tendencyOf(f, at), sides.map((side) => expansionOf(side, at, 2))];
  if (!value || !expansions.every(({ terms }) => terms)) return null;
  const lists = expansions.map(({ terms }) => terms.slice(0, 2).map((term) => termExpr(term, at)));
  const work = sides.flatMap((side, index) => {
    const { terms, error } = expansions[index];
    const dots = error || terms.length > 2 ? [written.dots] : [];
    return same(side, add(...lists[index]))
      ? []
      : [written.equation(side, written.sum(...lists[index], ...dots))];
  });
  const [top, bottom] = lists.map(([lead = ZERO]) => lead);
  const form = isOne(bottom) ? top : written.div(top, bottom);
  return settled('series', f, at, value, {
    forms: [(has(top, at.x) || has(bottom, at.x)) && lim(form, at)],
    work,
  });
}
