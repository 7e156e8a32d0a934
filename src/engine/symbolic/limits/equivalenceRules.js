// Indeterminate forms settled by putting something simpler, of the same size, in place of a factor.
import { stirling, termExpr } from '../asymptotics/expand.js';
import { blowsUp, leadingTerm, tendencyOf, vanishes } from '../asymptotics/index.js';
import {
  HALF,
  ONE,
  ZERO,
  asPower,
  call,
  coefficientOf,
  cos,
  div,
  exp,
  factorsOf,
  freshSymbol,
  has,
  inFactorOrder,
  isCall,
  isInfinite,
  isOne,
  isPower,
  isProduct,
  isSum,
  ln,
  mul,
  neg,
  num,
  pow,
  same,
  splitCoefficient,
  sub,
} from '../core/index.js';
import { written } from '../notation.js';
import { cancel, fractionOf } from '../polynomials/index.js';
import { shortest, withPrimeBases } from '../simplify/index.js';
import { withoutRepeats } from '../steps.js';
import { cancelsOut } from './algebraicRules.js';
import { formOf } from './forms.js';
import { continued, settled } from './writing.js';

const LIKE_THEIR_ARGUMENT = ['sin', 'tan', 'asin', 'atan', 'sinh', 'tanh', 'asinh', 'atanh'];

/** `e` as c·top(u), where top(u)/uᵖ has a standard limit as u → 0. */
function asStandard(e, x) {
  if (isCall(e, ...LIKE_THEIR_ARGUMENT)) return { u: e.args[0], top: (u) => call(e.name, u) };
  if (isCall(e, 'ln'))
    return {
      u: shortest(sub(e.args[0], 1), cancel(sub(e.args[0], 1))),
      top: (u) => written.call('ln', written.sum(1, u)),
    };
  const [c, g] = isSum(e) && e.args.length === 2 ? splitCoefficient(e.args[1]) : [];
  if (!c || !same(e.args[0], neg(c))) return {};
  if (isCall(g, 'cos')) return { u: g.args[0], top: (u) => sub(1, cos(u)), c: neg(c), p: 2, limit: HALF };
  return isPower(g) && !has(g.args[0], x)
    ? { u: mul(g.args[1], ln(g.args[0])), top: (u) => sub(exp(u), 1), c }
    : {};
}

/** Goes on with the base of each factor of f traded for `equivalent(base)`, where that gives one. */
function withEquivalents(name, f, at, equivalent, work = []) {
  const trade = (factor) => {
    const [base, count] = asPower(factor);
    const other = has(base, at.x) && !has(count, at.x) && equivalent(base);
    if (other) work.push(written.relation(base, '\\sim', other));
    return other ? pow(other, count) : factor;
  };
  const { n, d } = coefficientOf(f);
  const [above, below] = fractionOf(splitCoefficient(f)[1]).map((side) =>
    inFactorOrder(factorsOf(side)).map(trade),
  );
  const [top, bottom] = [written.product(num(n), ...above), written.product(num(d), ...below)];
  const forms = [isOne(mul(d, ...below)) ? top : written.div(top, bottom)];
  const g = mul(num(n, d), ...above, ...below.map((factor) => pow(factor, -1)));
  return (
    work.length > 0 &&
    continued(name, f, at, shortest(g, withPrimeBases(g)), { forms, work: withoutRepeats(work) })
  );
}

export function standardLimits(f, at) {
  if (!isProduct(f) || !formOf(f, at)) return null;
  const [letter, work] = [freshSymbol('ut', f), []];
  let isItself = false;
  function equivalent(e) {
    const { u, top, c = ONE, p = 1, limit = ONE } = asStandard(e, at.x);
    if (!u || !vanishes(u, at)) return null;
    isItself = same(u, at.x) && isOne(c) && same(f, div(e, pow(u, p)));
    work.push(written.equation(written.limit(written.div(top(letter), pow(letter, p)), letter, ZERO), limit));
    return mul(c, limit, pow(u, p));
  }
  const answer = withEquivalents('equivalent-factors', f, at, equivalent, work);
  return isItself ? settled('standard-limit', f, at, answer.value) : answer;
}

/** The term that outgrows the others, or the total of several of one order when they do not cancel. */
function dominantPart(sum, at) {
  const lead = leadingTerm(sum, at);
  if (!lead || has(lead.c, at.x) || cancelsOut(sum, at)) return null;
  return sum.args.find((term) => vanishes(div(sub(sum, term), term), at)) ?? termExpr(lead, at);
}

export function dominantTerms(f, at) {
  if (!formOf(f, at) && f.args.every((part) => tendencyOf(part, at))) return null;
  return withEquivalents(
    'dominant-terms',
    f,
    at,
    (e) => isSum(e) && (isInfinite(at.point) || blowsUp(e, at)) && dominantPart(e, at),
  );
}

export const stirlingsFormula = (f, at) =>
  formOf(f, at) &&
  withEquivalents('stirling', f, at, (e) => isCall(e, 'factorial') && blowsUp(e, at) && stirling(e.args[0]));
