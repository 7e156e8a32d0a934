// Expands an Expr along an approach, in the scales of a variable t that tends to +∞.
import {
  HYPERBOLIC,
  ONE,
  PI,
  TRIGONOMETRIC,
  ZERO,
  abs,
  add,
  call,
  cos,
  div,
  exp,
  expand,
  exprOf,
  has,
  hyperbolicByDefinition,
  isCall,
  isInfinite,
  isInteger,
  isPower,
  isProduct,
  isSum,
  isZero,
  ln,
  mul,
  neg,
  num,
  pow,
  signOf,
  sqrt,
  sub,
} from '../core/index.js';
import { coefficientsOf } from '../polynomials/index.js';
import { toSinesAndCosines } from '../simplify/index.js';
import { expansionArithmetic, isNothing, leadOf, single, splitBySize, steadySign } from './expansions.js';
import { NOT_REAL, UNDECIDED, growthOf, iteratedLogarithm, scaleExpr, scalePower, stuck } from './scales.js';

const QUARTER_TURN = div(PI, 2);

// Each function in terms of simpler ones, for the points at which it has no Taylor series.
const DEFINITIONS = {
  asin: (u) => mul(2, call('atan', div(u, add(1, sqrt(sub(1, pow(u, 2))))))),
  acos: (u) => sub(QUARTER_TURN, call('asin', u)),
  atan: (u) => sub(mul(call('sign', u), QUARTER_TURN), call('atan', div(1, u))),
  acot: (u) => sub(QUARTER_TURN, call('atan', u)),
  asec: (u) => call('acos', div(1, u)),
  acsc: (u) => call('asin', div(1, u)),
  asinh: (u) => mul(call('sign', u), ln(add(abs(u), sqrt(add(pow(u, 2), 1))))),
  acosh: (u) => ln(add(u, sqrt(sub(pow(u, 2), 1)))),
  atanh: (u) => div(sub(ln(add(1, u)), ln(sub(1, u))), 2),
};

function byDefinition(e) {
  if (HYPERBOLIC.includes(e.name)) return hyperbolicByDefinition(e.name, e.args[0]);
  if (!TRIGONOMETRIC.includes(e.name)) return DEFINITIONS[e.name]?.(e.args[0]) ?? stuck(UNDECIDED);
  return toSinesAndCosines(e);
}

/** What u! is equivalent to as u → ∞. */
export const stirling = (u) => mul(sqrt(mul(2, PI, u)), pow(u, u), exp(neg(u)));

/** A term of an expansion as a function of x. */
export function termExpr({ c, scale }, { x, point, direction }) {
  const gap = isInfinite(point) ? x : sub(x, point);
  const raised = (p) => (isInteger(p) ? mul(pow(direction, p), pow(gap, p)) : pow(mul(direction, gap), p));
  return mul(
    c,
    scaleExpr(scale, (p) => raised(isInfinite(point) ? p : neg(p))),
  );
}

/** A function that expands any Expr to `count` terms. It throws Stuck when it cannot. */
export function expanderOf(approach, count) {
  const { x, point, direction } = approach;
  const { sum, product, power, logarithm, exponential, taylor } = expansionArithmetic(x, count);
  const t = iteratedLogarithm(0);
  const variable = isInfinite(point)
    ? single(num(direction), t)
    : sum(single(point), single(num(direction), scalePower(t, -1)));
  const known = new Map([[x.key, variable]]);
  const signNear = (u) => (isNothing(u) ? 0 : steadySign(leadOf(u).c, x));

  function ofPower(base, exponent) {
    if (!has(exponent, x)) return power(expanded(base), exponent);
    if (isZero(base) && signNear(expanded(exponent)) === 1) return single(ZERO);
    if (signNear(expanded(base)) !== -1)
      return exponential(product(expanded(exponent), logarithm(expanded(base))));
    // A negative base has only whole powers, so this is a sequence, and its sign is a wave.
    if (!isInfinite(point) || !coefficientsOf(exponent, x)?.every(isInteger)) stuck(NOT_REAL);
    return product(expanded(cos(expand(mul(PI, exponent)))), expanded(pow(neg(base), exponent)));
  }

  function ofWave(name, u) {
    const { large, constant, small } = splitBySize(u);
    const angle = add(constant, ...large.map((term) => termExpr(term, approach)));
    return taylor((y) => call(name, y), angle, small);
  }

  function ofFactorial(u) {
    const { c, scale } = leadOf(expanded(u));
    if (growthOf(scale) <= 0 || signOf(c) !== 1) stuck(UNDECIDED);
    const correction = expanded(sub(div(1, mul(12, u)), div(1, mul(360, pow(u, 3)))));
    return product(
      expanded(stirling(u)),
      exponential(sum(correction, { terms: [], error: scalePower(scale, -5) })),
    );
  }

  function ofSigned(name, u) {
    const [{ c, scale } = {}, next] = u.terms;
    const sign = signNear(u) ?? (has(c, x) ? null : call('sign', c));
    if (sign !== null) return product(single(exprOf(sign)), name === 'abs' ? u : single(ONE));
    return name === 'abs' ? { ...single(abs(c), scale), error: next?.scale ?? u.error } : stuck(UNDECIDED);
  }

  function ofCall(e) {
    if (e.name === 'factorial') return ofFactorial(e.args[0]);
    const u = expanded(e.args[0]);
    if (e.name === 'ln') return logarithm(u);
    if (isCall(e, 'abs', 'sign')) return ofSigned(e.name, u);
    if (isCall(e, 'sin', 'cos')) return ofWave(e.name, u);
    const parts = u.terms.length && growthOf(u.terms[0].scale) > 0 ? null : splitBySize(u);
    return (
      (parts && taylor((y) => call(e.name, y), parts.constant, parts.small)) ?? expanded(byDefinition(e))
    );
  }

  function build(e) {
    if (!has(e, x)) return sum(single(e));
    if (isSum(e)) return sum(...e.args.map(expanded));
    if (isProduct(e)) return e.args.map(expanded).reduce(product);
    return isPower(e) ? ofPower(...e.args) : ofCall(e);
  }

  function expanded(e) {
    if (!known.has(e.key)) known.set(e.key, build(e));
    return known.get(e.key);
  }
  return expanded;
}
