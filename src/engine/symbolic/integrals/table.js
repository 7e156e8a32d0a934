// The integrals that are known by heart. Each may have ax + b in place of x.
import { parseExpression } from '../../expression/parse.js';
import {
  abs,
  add,
  asPower,
  call,
  derivative,
  div,
  factorsOf,
  freshSymbol,
  fromTree,
  has,
  isCall,
  isExponential,
  isOne,
  isSum,
  isZero,
  ln,
  mul,
  neg,
  partsOf,
  pow,
  same,
  sqrt,
  sub,
  substitute,
  symbol,
} from '../core/index.js';
import { written } from '../notation.js';
import { eitherRoot, factorList, linearIn } from '../polynomials/index.js';
import { firstResult } from '../results.js';
import { genericSign, quadraticIn } from './shapes.js';

const ANGLE = symbol('@');
const read = (text) => fromTree(parseExpression(text, { variables: ['u'] }), { u: ANGLE });
const FUNCTION_TABLE = new Map(
  Object.entries({
    'sin(u)': '-cos(u)',
    'cos(u)': 'sin(u)',
    'tan(u)': '-ln(abs(cos(u)))',
    'cot(u)': 'ln(abs(sin(u)))',
    'sec(u)': 'ln(abs(sec(u)+tan(u)))',
    'csc(u)': 'ln(abs(csc(u)-cot(u)))',
    'sec(u)^2': 'tan(u)',
    'csc(u)^2': '-cot(u)',
    'sec(u)tan(u)': 'sec(u)',
    'csc(u)cot(u)': '-csc(u)',
    'sinh(u)': 'cosh(u)',
    'cosh(u)': 'sinh(u)',
    'tanh(u)': 'ln(cosh(u))',
    'coth(u)': 'ln(abs(sinh(u)))',
    'sech(u)': 'atan(sinh(u))',
    'csch(u)': 'ln(abs(tanh(u/2)))',
    'sech(u)^2': 'tanh(u)',
    'csch(u)^2': '-coth(u)',
    'sech(u)tanh(u)': '-sech(u)',
    'csch(u)coth(u)': '-csch(u)',
  }).map(([integrand, integral]) => [read(integrand).key, read(integral)]),
);

/** The plan for f, a function of `inner` whose integral is `integralAt(inner)`, if `inner` is linear. */
function withLinearArgument(name, f, x, inner, integralAt) {
  if (same(inner, x)) return { name, known: integralAt(x) };
  const [a] = linearIn(inner, x) ?? [];
  if (!a) return null;
  const u = freshSymbol('u', f);
  return {
    name: isOne(a) ? 'shifted-argument' : 'linear-argument',
    known: div(integralAt(inner), a),
    parts: { u, inner, a },
    work: [written.equation(written.integral(substitute(f, inner, u), u), integralAt(u))],
  };
}

const constant = (f, x) => !has(f, x) && { name: 'constant', known: mul(f, x), parts: { x } };

function power(f, x) {
  const [base, exponent] = asPower(f);
  if (has(exponent, x) || isSum(f)) return null;
  const raised = add(exponent, 1);
  return isZero(raised)
    ? withLinearArgument('reciprocal', f, x, base, (u) => ln(abs(u)))
    : withLinearArgument('power', f, x, base, (u) => div(pow(u, raised), raised));
}

function exponential(f, x) {
  const factors = factorsOf(f);
  if (!factors.every((e) => isExponential(e, x) && !has(e.args[0], x) && linearIn(e.args[1], x))) return null;
  const rate = add(...factors.map(({ args: [base, exponent] }) => mul(derivative(exponent, x), ln(base))));
  return { name: isOne(rate) ? 'natural-exponential' : 'exponential', known: div(f, rate), parts: { rate } };
}

function tabulated(f, x) {
  const inner = partsOf(f, isCall).at(-1)?.args[0];
  const integral = inner && FUNCTION_TABLE.get(substitute(f, inner, ANGLE).key);
  return integral && withLinearArgument('table', f, x, inner, (u) => substitute(integral, ANGLE, u));
}

/** 1/(ax² + c) and 1/√(ax² + c). A denominator with rational factors is left to partial fractions. */
function overQuadratic(f, x) {
  const [base, { key }] = asPower(f);
  const [c, b, a] = (['-1', '-1/2'].includes(key) && quadraticIn(base, x)) || [];
  const sign = a && isZero(b) && genericSign(a);
  if (!sign) return null;
  const p = eitherRoot(mul(sign, a));
  const u = mul(p, x);
  if (key === '-1/2')
    return sign > 0
      ? { name: 'root-logarithm', known: div(ln(abs(add(u, sqrt(base)))), p) }
      : { name: 'arcsine', known: div(call('asin', div(u, sqrt(c))), p) };
  if (!genericSign(c) || factorList(base).factors.filter(([factor]) => has(factor, x)).length > 1)
    return null;
  const q = eitherRoot(genericSign(c) > 0 ? c : neg(c));
  return genericSign(c) === sign
    ? { name: 'arctangent', known: div(call('atan', div(u, q)), mul(sign, p, q)) }
    : { name: 'quotient-logarithm', known: div(ln(abs(div(sub(u, q), add(u, q)))), mul(2 * sign, p, q)) };
}

export const fromTable = (f, x) =>
  firstResult([constant, power, exponential, tabulated, overQuadratic], f, x);
