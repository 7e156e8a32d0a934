import { toText } from '../../expression/toText.js';
import * as tree from '../../expression/tree.js';
import { notationTex } from '../notation.js';
import { mul, neg, pow } from './build.js';
import {
  E,
  HALF,
  asPower,
  coefficientOf,
  exprOf,
  factorsOf,
  isCall,
  isConstant,
  isInteger,
  isNumber,
  isOne,
  same,
  splitCoefficient,
  termsOf,
} from './expr.js';
import { magnitude } from './integers.js';
import { memoize } from './memoize.js';
import { inFactorOrder, looksNegative, writtenTermsOf } from './order.js';

const ROOTS = { '1/2': 'sqrt', '1/3': 'cbrt' };

/** The tree without its leading minus sign, or null when it has none. */
function unsigned(node) {
  if (node.type === 'neg') return node.args[0];
  const first = node.type === 'mul' && unsigned(node.args[0]);
  return first ? tree.mul(first, node.args[1]) : null;
}

function appendTerm(sum, term) {
  if (term.type === 'add' || term.type === 'sub')
    return { ...term, args: [appendTerm(sum, term.args[0]), term.args[1]] };
  return unsigned(term) ? tree.sub(sum, unsigned(term)) : tree.add(sum, term);
}

function joinTerms(terms) {
  const shown = terms.filter((term) => !tree.isNumber(term, '0'));
  return shown.length ? shown.reduce(appendTerm) : tree.number(0);
}

const appendFactor = (product, factor) =>
  factor.type === 'mul'
    ? tree.mul(appendFactor(product, factor.args[0]), factor.args[1])
    : tree.mul(product, factor);

function joinFactors(factors) {
  const [first = tree.number(1), ...others] = factors.filter((factor) => !tree.isNumber(factor, '1'));
  if (unsigned(first)) return tree.neg(joinFactors([unsigned(first), ...others]));
  return others.reduce(appendFactor, first);
}

function powerTree([base, exponent]) {
  if (isOne(exponent)) return treeOf(base);
  if (isNumber(base) && exponent.key === '2/3') return tree.call('cbrt', treeOf(pow(base, 2)));
  const root = base !== E && ROOTS[exponent.key];
  return root ? tree.call(root, treeOf(base)) : tree.pow(treeOf(base), treeOf(exponent));
}

const isBelow = ([base, exponent]) =>
  isNumber(exponent) ? exponent.n < 0n : base !== E && exponent.kind === 'product' && looksNegative(exponent);

// The two lists of factors below hold `[base, exponent]`.

/** Writes ln(u)/ln(b) as a logarithm to the base b. */
function withBaseLogarithm(above, below) {
  const divisor = below.find(([base]) => isCall(base, 'ln') && isInteger(base.args[0]));
  const b = divisor?.[0].args[0];
  const isDividend = ([base, exponent]) =>
    isCall(base, 'ln') && same(exponent, divisor[1]) && (!isConstant(base) || b.key === '10');
  const dividend = divisor && above.find(isDividend);
  if (!dividend) return [above, below];
  const logarithm = [tree.call('log', dividend[0].args[0], b), dividend[1]];
  return [
    above.map((power) => (power === dividend ? logarithm : power)),
    below.filter((power) => power !== divisor),
  ];
}

/** Writes √2·√x as √(2x). */
function withSharedRoot(powers) {
  const roots = powers.filter(([base, exponent]) => same(exponent, HALF) && base !== E && !base.args.length);
  if (roots.length !== 2 || !isNumber(roots[0][0])) return powers;
  const shared = [mul(roots[0][0], roots[1][0]), HALF];
  return powers.filter((power) => power !== roots[0]).map((power) => (power === roots[1] ? shared : power));
}

function termTree(e) {
  const [{ n, d }, rest] = splitCoefficient(e);
  const powers = isOne(rest) ? [] : inFactorOrder(factorsOf(rest)).map(asPower);
  const [above, below] = withBaseLogarithm(
    powers.filter((power) => !isBelow(power)),
    powers.filter(isBelow).map(([base, exponent]) => [base, neg(exponent)]),
  ).map((side) => withSharedRoot(side).map(powerTree));
  const top = joinFactors([tree.number(magnitude(n)), ...above]);
  const size = d === 1n && !below.length ? top : tree.div(top, joinFactors([tree.number(d), ...below]));
  return n < 0n ? tree.neg(size) : size;
}

function writtenTree(node) {
  if (!node.args) return node;
  const args = node.args.map(treeOf);
  if (node.type === 'terms') return joinTerms(args);
  return node.type === 'factors' ? joinFactors(args) : { ...node, args };
}

/** Terms with one whole denominator, written over it: (x + 2)/3 reads better than x/3 + 2/3. */
export function asOneFraction(e) {
  const [{ d }, ...others] = termsOf(e).map(coefficientOf);
  const isShared = d > 1n && others.length > 0 && others.every((other) => other.d === d);
  return isShared ? tree.div(treeOf(mul(d, e)), tree.number(d)) : treeOf(e);
}

function exprTree(e) {
  if (e.kind === 'symbol') return tree.variable(e.name);
  if (e.kind === 'constant') return tree.constant(e.name);
  if (e.kind === 'call') return tree.call(e.name, asOneFraction(e.args[0]));
  return e.kind === 'sum' ? joinTerms(writtenTermsOf(e).map(treeOf)) : termTree(e);
}

/** Memoizes `print`, and lets it take an integer as well. */
function memoizePrinter(print) {
  const printCached = memoize(print);
  return (value) => printCached(exprOf(value));
}

/** The tree that a textbook would write for an Expr, a whole number, or notation that holds them. */
export const treeOf = memoizePrinter((shown) => (shown.type ? writtenTree(shown) : exprTree(shown)));

export const textOf = (shown) => toText(treeOf(shown));
export const texOf = memoizePrinter((shown) => notationTex(treeOf(shown)));
/** How long it is when written, which is how "simpler" is judged. */
export const lengthOf = memoizePrinter((shown) => tree.sizeOf(treeOf(shown)));
/** `shown` with `value` written in place of x, and nothing worked out. */
export const writtenAt = (shown, x, value) => tree.substitute(treeOf(shown), { [x.name]: treeOf(value) });
