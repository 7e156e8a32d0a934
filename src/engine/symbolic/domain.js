// Where a typed expression is real. An Expr forgets this: x/x is 1 and (√x)² is x.
import { foldTree } from '../expression/tree.js';
import {
  abs,
  asPower,
  cos,
  distinct,
  fromTree,
  isCall,
  isConstant,
  isNonNegative,
  isNumber,
  positiveSymbol,
  signOf,
  sin,
  sub,
} from './core/index.js';
import { factorList, together } from './polynomials/index.js';

const nonZero = (e) => ({ e, sign: '\\ne' });
const positive = (e) => ({ e, sign: '>' });
const notNegative = (e) => ({ e, sign: '\\ge' });

function ofPower(base, exponent) {
  if (!isNumber(exponent)) return [];
  if (exponent.d % 2n === 0n) return [exponent.n < 0n ? positive(base) : notNegative(base)];
  return exponent.n < 0n ? [nonZero(base)] : [];
}

const withinOne = (u) => [notNegative(sub(1, abs(u)))];
const beyondOne = (u) => [notNegative(sub(abs(u), 1))];
const DEMANDS = {
  div: (top, bottom) => [nonZero(bottom)],
  pow: ofPower,
  sqrt: (u) => [notNegative(u)],
  ln: (u) => [positive(u)],
  log: (u, base) => [positive(u), positive(base), nonZero(sub(base, 1))],
  tan: (u) => [nonZero(cos(u))],
  sec: (u) => [nonZero(cos(u))],
  cot: (u) => [nonZero(sin(u))],
  csc: (u) => [nonZero(sin(u))],
  coth: (u) => [nonZero(u)],
  csch: (u) => [nonZero(u)],
  asin: withinOne,
  acos: withinOne,
  asec: beyondOne,
  acsc: beyondOne,
  acosh: (u) => [notNegative(sub(u, 1))],
  atanh: (u) => [positive(sub(1, abs(u)))],
};

/** Whether a condition is sure to hold, whatever its letters are. */
const holds = ({ e, sign }) =>
  sign === '\\ge' ? isNonNegative(e) : signOf(e) === 1 || (sign === '\\ne' && signOf(e) === -1);

/** Whether it is sure not to. */
export const fails = ({ e, sign }) =>
  signOf(e) === 0 ? sign !== '\\ge' : signOf(e) === -1 && sign !== '\\ne';

/** The conditions `{ e, sign }`, each meaning "e sign 0", under which the trees are real. */
export function conditionsOf(...trees) {
  const conditions = new Map();
  const visit = ({ type, name, args }) => {
    const demands = DEMANDS[type === 'call' ? name : type];
    for (const condition of demands?.(...args.map((arg) => fromTree(arg))) ?? [])
      if (!isConstant(condition.e) && !holds(condition))
        conditions.set(condition.sign + condition.e.key, condition);
  };
  trees.forEach((tree) => foldTree(tree, visit));
  return [...conditions.values()];
}

/** Positive symbols for the letters that the tree itself keeps from being negative, as ln(x) does x. */
export const positiveLettersOf = (tree) =>
  Object.fromEntries(
    conditionsOf(tree)
      .filter(({ e, sign }) => e.kind === 'symbol' && sign !== '\\ne')
      .map(({ e }) => [e.name, positiveSymbol(e.name)]),
  );

/** The simplest factors that must not be 0 if these expressions are not to be. */
export const nonZeroFactors = (expressions) =>
  distinct(
    expressions
      .flatMap((e) => factorList(together(e)[0]).factors)
      .map(([factor]) => asPower(factor)[0])
      .map((base) => (isCall(base, 'abs') ? base.args[0] : base)),
  ).filter((factor) => !signOf(factor));
