// Products, fractions, roots and absolute values.
import {
  ZERO,
  add,
  byValue,
  distinct,
  div,
  expand,
  factorsOf,
  has,
  isCall,
  isConstant,
  isProduct,
  isReciprocal,
  isRoot,
  isSum,
  looksNegative,
  mul,
  neg,
  pow,
  same,
  signOf,
  splitConstant,
  sub,
  substitute,
  termsOf,
  varyingParts,
} from '../core/index.js';
import { written } from '../notation.js';
import { factorList, linearIn, overLeastDenominator } from '../polynomials/index.js';
import { unrollFactorials } from '../simplify/index.js';
import { rewritten } from './shapes.js';

export function zeroProductRule({ e, x }) {
  if (!isProduct(e) || e.args.some((factor) => has(factor, x) && isReciprocal(factor))) return null;
  return {
    name: 'zero-product',
    branches: e.args.filter((factor) => has(factor, x)).map((factor) => [factor, ZERO]),
    divisors: [splitConstant(e, x)[0]],
  };
}

export function factoringRule({ e, x }) {
  const { coefficient, factors } = factorList(e);
  const varying = factors.filter(([base]) => has(base, x));
  if (!isSum(e) || varying.reduce((total, [, count]) => total + count, 0) < 2) return null;
  const product = written.product(coefficient, ...factors.map((power) => pow(...power)));
  const branches = varying.map(([base]) => [base, ZERO]);
  return {
    name: 'factor',
    branches,
    divisors: factors.map(([base]) => base).filter((base) => !has(base, x)),
    after: [[product, ZERO], ...branches].map((sides) => written.equation(...sides)),
  };
}

export function denominatorRule({ e, x }) {
  if (!varyingParts(e, x, isReciprocal).length) return null;
  const [top, bottom] = overLeastDenominator(e);
  return has(bottom, x) && { name: 'clear-denominators', branches: [[top, ZERO]], parts: { by: bottom } };
}

export function radicalRule({ e, x, left, right }) {
  const [radicand, exponent] = varyingParts(e, x, isRoot).pop()?.args ?? [];
  const isUnderRoot = (factor) => isRoot(factor) && same(factor.args[0], radicand);
  const terms = radicand ? termsOf(expand(e)) : [];
  const radicals = terms.filter((term) => factorsOf(term).some(isUnderRoot));
  if (!radicals.length) return null;
  const moved = [add(...radicals), neg(add(...terms.filter((term) => !radicals.includes(term))))];
  const sides = looksNegative(moved[0]) ? moved.map(neg) : moved;
  const isIsolated = sides.some((side) => same(side, left)) && sides.some((side) => same(side, right));
  const isolated = written.equation(...sides);
  return {
    name: 'raise',
    parts: { n: Number(exponent.d) },
    ...(!isIsolated && { before: [written.equation(left, right), isolated], name: 'isolate-and-raise' }),
    branches: [sides.map((side) => expand(pow(side, exponent.d)))],
  };
}

// Between neighbouring corners every absolute value has one formula.
function betweenCorners(allBars, { x, left, right }) {
  const lines = allBars.map(({ args }) => linearIn(args[0], x));
  if (lines.length < 2 || !lines.every((line) => line?.every(isConstant))) return null;
  const corners = distinct(lines.map(([a, b]) => div(neg(b), a))).sort(byValue);
  const inside = [
    sub(corners[0], 1),
    ...corners.map((corner, place) => div(add(corner, corners[place + 1] ?? add(corner, 2)), 2)),
  ];
  const opened = (point) => (side, bars) =>
    substitute(side, bars, mul(signOf(substitute(bars.args[0], x, point)), bars.args[0]));
  const branches = inside.map((point) => [left, right].map((side) => allBars.reduce(opened(point), side)));
  return { name: 'absolute-intervals', branches, parts: { corners } };
}

export function absoluteCasesRule({ e, x, left, right }) {
  const allBars = varyingParts(e, x, (part) => isCall(part, 'abs'));
  const [bars] = allBars;
  if (!bars) return null;
  const [u] = bars.args;
  const branches = [u, neg(u)].map((value) => [left, right].map((side) => substitute(side, bars, value)));
  return (
    betweenCorners(allBars, { x, left, right }) ?? {
      name: 'absolute-cases',
      branches,
      parts: { bars, u, opposite: neg(u) },
    }
  );
}

export const factorialRule = ({ e }) => rewritten('factorials', e, unrollFactorials(e));
