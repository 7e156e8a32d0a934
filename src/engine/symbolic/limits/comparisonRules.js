// Indeterminate forms settled by putting something simpler, of the same size, in place of a factor.
import { stirling, termExpr } from '../asymptotics/expand.js';
import { blowsUp, expansionOf, leadingTerm, tendencyOf, vanishes } from '../asymptotics/index.js';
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
  isCall,
  isInfinite,
  isOne,
  isPower,
  isProduct,
  isSum,
  isZero,
  ln,
  mul,
  neg,
  num,
  pow,
  same,
  splitCoefficient,
  splitConstant,
  sub,
} from '../core/index.js';
import { written } from '../notation.js';
import { cancel, fractionOf, isPolynomial } from '../polynomials/index.js';
import { shortest } from '../simplify/index.js';
import { cancelsOut } from './algebraicRules.js';
import { DOTS, continued, formOf, lim, settled } from './forms.js';

const LIKE_THEIR_ARGUMENT = ['sin', 'tan', 'asin', 'atan', 'sinh', 'tanh', 'asinh', 'atanh'];

/** `[u, what e is equivalent to as u → 0]` for the factors of the standard limits. */
function standardEquivalent(e, x) {
  if (isCall(e, ...LIKE_THEIR_ARGUMENT)) return [e.args[0], e.args[0]];
  if (isCall(e, 'ln')) return [sub(e.args[0], 1), sub(e.args[0], 1)].map((u) => shortest(u, cancel(u)));
  if (!isSum(e) || e.args.length !== 2) return null;
  const [c, g] = splitCoefficient(e.args[1]);
  if (!same(e.args[0], neg(c))) return null;
  if (isCall(g, 'cos')) return [g.args[0], mul(c, num(-1, 2), pow(g.args[0], 2))];
  return isPower(g) && !has(g.args[0], x) ? [g.args[1], mul(c, g.args[1], ln(g.args[0]))] : null;
}

/** f with the base of each factor traded for `simpler(base)`, and the pairs that were traded. */
function tradeFactors(f, x, simpler) {
  const pairs = [];
  const factors = factorsOf(f).map((factor) => {
    const [base, count] = asPower(factor);
    const other = has(base, x) && !has(count, x) && simpler(base);
    if (other) pairs.push([base, other]);
    return other ? pow(other, count) : factor;
  });
  return [mul(...factors), pairs];
}

const equivalences = (pairs) => pairs.map(([e, other]) => written.relation(e, '\\sim', other));

export function standardLimits(f, at) {
  if (!isProduct(f) || !formOf(f, at)) return null;
  const [g, pairs] = tradeFactors(f, at.x, (e) => {
    const [u, other] = standardEquivalent(e, at.x) ?? [];
    return u && vanishes(u, at) && other;
  });
  const ratios = pairs.filter(([e, other]) => !same(div(e, other), f));
  const work = ratios.map((pair) => written.equation(lim(written.div(...pair), at), 1));
  return continued(ratios.length ? 'equivalent-factors' : 'standard-limit', f, at, g, { work });
}

/** The term that outgrows the others, or the total of several of one order when they do not cancel. */
function dominantPart(sum, at) {
  const lead = leadingTerm(sum, at);
  if (!lead || has(lead.c, at.x) || cancelsOut(sum, at)) return null;
  return sum.args.find((term) => vanishes(div(sub(sum, term), term), at)) ?? termExpr(lead, at);
}

export function dominantTerms(f, at) {
  if (!formOf(f, at) && f.args.every((part) => tendencyOf(part, at))) return null;
  const [g, pairs] = tradeFactors(
    f,
    at.x,
    (e) => isSum(e) && (isInfinite(at.point) || blowsUp(e, at)) && dominantPart(e, at),
  );
  return continued('dominant-terms', f, at, g, { work: equivalences(pairs) });
}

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

export function stirlingsFormula(f, at) {
  const [g, pairs] = tradeFactors(
    f,
    at.x,
    (e) => isCall(e, 'factorial') && blowsUp(e, at) && stirling(e.args[0]),
  );
  return formOf(f, at) && continued('stirling', f, at, g, { work: equivalences(pairs) });
}

/** The leading terms of the series of numerator and denominator. */
export function leadingTerms(f, at) {
  const sides = fractionOf(f);
  const [value, expansions] = [tendencyOf(f, at), sides.map((side) => expansionOf(side, at, 2))];
  if (!value || !expansions.every(({ terms }) => terms)) return null;
  const lists = expansions.map(({ terms }) => terms.slice(0, 2).map((term) => termExpr(term, at)));
  const work = sides.flatMap((side, index) => {
    const { terms, error } = expansions[index];
    const dots = error || terms.length > 2 ? [DOTS] : [];
    return same(side, add(...lists[index]))
      ? []
      : [written.equation(side, written.sum(...lists[index], ...dots))];
  });
  const [top, bottom] = lists.map(([lead = ZERO]) => lead);
  return settled('series', f, at, value, {
    forms: [lim(isOne(bottom) ? top : written.div(top, bottom), at)],
    work,
  });
}
