// Each rule gives `{ name, parts, inner, write, build }`: `inner` lists the functions whose derivatives it needs,
// `write` shows its result with those still to be found, and `build` makes the result from them.
import {
  E,
  ZERO,
  add,
  asPower,
  div,
  factorsOf,
  has,
  inFactorOrder,
  isCall,
  isInteger,
  isOne,
  isPower,
  isProduct,
  isReciprocal,
  isSum,
  ln,
  looksNegative,
  mul,
  neg,
  outerDerivative,
  pow,
  same,
  splitConstant,
  sub,
  termsOf,
  writtenTermsOf,
} from '../core/index.js';
import { written } from '../notation.js';

const direct = (name, value, parts) => ({ name, parts, inner: [], write: () => value, build: () => value });

function sumRule(f) {
  if (!isSum(f)) return null;
  const terms = writtenTermsOf(f);
  const signed = (negate) => (e, place) => (looksNegative(terms[place]) ? negate(e) : e);
  return {
    name: 'sum-rule',
    inner: terms.map(signed(neg)),
    write: (...slopes) => written.sum(...slopes.map(signed(written.neg))),
    build: (...slopes) => add(...slopes.map(signed(neg))),
  };
}

function monomialRule(f, x) {
  const [c, rest] = splitConstant(f, x);
  const [base, n] = asPower(rest);
  if (!same(base, x) || has(n, x)) return null;
  return isOne(n)
    ? direct('linear-rule', c, { x, c })
    : direct('power-rule', mul(c, n, pow(x, sub(n, 1))), { n });
}

/** Whether every term of f is a constant times a constant power of x. */
export const isSumOfMonomials = (f, x) => termsOf(f).every((term) => !has(term, x) || monomialRule(term, x));

// Inside a larger problem, a polynomial is not worth a step for each term.
function differentiateTermByTerm(f, x, isInner) {
  if (!isInner || !isSum(f) || !isSumOfMonomials(f, x)) return null;
  const derivatives = f.args.map((term) => (has(term, x) ? monomialRule(term, x).build() : ZERO));
  return direct('term-by-term', add(...derivatives));
}

function constantMultipleRule(f, x) {
  const [c, u] = splitConstant(f, x);
  return (
    !isOne(c) && {
      name: 'constant-multiple',
      parts: { c },
      inner: [u],
      write: (du) => written.product(c, du),
      build: (du) => mul(c, du),
    }
  );
}

function quotientRule(f) {
  const below = factorsOf(f).filter(isReciprocal);
  if (!below.length || below.length === factorsOf(f).length) return null;
  const v = pow(mul(...below), -1);
  const u = mul(...f.args.filter((factor) => !below.includes(factor)));
  return {
    name: 'quotient-rule',
    parts: { u, v },
    inner: [u, v],
    write: (du, dv) =>
      written.div(written.sub(written.product(du, v), written.product(u, dv)), written.pow(v, 2)),
    build: (du, dv) => div(sub(mul(du, v), mul(u, dv)), pow(v, 2)),
  };
}

function productRule(f) {
  if (!isProduct(f)) return null;
  const [u, ...others] = inFactorOrder(f.args);
  const v = mul(...others);
  return {
    name: 'product-rule',
    parts: { u, v },
    inner: [u, v],
    write: (du, dv) => written.sum(written.product(du, v), written.product(u, dv)),
    build: (du, dv) => add(mul(du, v), mul(u, dv)),
  };
}

/** g(u) by the chain rule, where g′(u) is `slope`. */
const chained = (name, slope, parts) => ({
  name,
  parts,
  inner: [parts.u],
  write: (du) => written.product(slope, du),
  build: (du) => mul(slope, du),
});

const composite = (name, { f, u, slope }, x) =>
  same(u, x) ? direct(name, slope, { f }) : chained('chain-rule', slope, { u });

function baseLogarithmRule(f, x) {
  const [c, logarithm] = splitConstant(f, x);
  const below = pow(c, -1);
  if (!isCall(logarithm, 'ln') || !isCall(below, 'ln') || !isInteger(below.args[0])) return null;
  const [u] = logarithm.args;
  return composite('logarithm-rule', { f, u, slope: div(c, u) }, x);
}

// As an Expr, the 2·(x + 1) of a square would be multiplied out.
function powerChainRule(u, n) {
  const lower = pow(u, sub(n, 1));
  const rule = chained('power-chain-rule', mul(n, lower), { u, n });
  return isSum(lower)
    ? { ...rule, write: (du) => written.product(n, lower, du), build: (du) => mul(n, lower, du) }
    : rule;
}

function powerRule(f, x) {
  if (!isPower(f)) return null;
  const [u, v] = f.args;
  if (!has(v, x)) return powerChainRule(u, v);
  if (!has(u, x))
    return composite(`${u === E ? 'natural-' : ''}exponential-rule`, { f, u: v, slope: mul(f, ln(u)) }, x);
  return {
    name: 'logarithmic-differentiation',
    parts: { u, v },
    inner: [v, u],
    write: (dv, du) =>
      written.product(f, written.sum(written.product(dv, ln(u)), written.product(written.div(v, u), du))),
    build: (dv, du) => mul(f, add(mul(dv, ln(u)), div(mul(v, du), u))),
  };
}

function tableRule(f, x) {
  const name = { ln: 'logarithm', abs: 'absolute-value', sign: 'absolute-value' }[f.name] ?? 'table';
  return composite(`${name}-rule`, { f, u: f.args[0], slope: outerDerivative(f) }, x);
}

const constantRule = (f, x) => !has(f, x) && direct('constant-rule', ZERO, { x });

export const DERIVATIVE_RULES = [
  constantRule,
  monomialRule,
  differentiateTermByTerm,
  sumRule,
  baseLogarithmRule,
  constantMultipleRule,
  quotientRule,
  productRule,
  powerRule,
  tableRule,
];
