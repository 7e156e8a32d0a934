// Builders that leave out zeros and ones and gather coefficients, so a derivative reads as written by hand.
import { smallFractionOf, treeOfFraction } from './smallFraction.js';
import { add, div, isNumber, mul, neg, number, pow, sub } from './tree.js';

export const ZERO = number(0);
export const ONE = number(1);
export const TWO = number(2);

export const isZero = (tree) => isNumber(tree, '0');
const isOne = (tree) => isNumber(tree, '1');
const isWhole = (tree) => smallFractionOf(tree)?.bottom === 1;
const isNegated = (tree) => tree.type === 'neg';
const isReciprocal = (tree) => tree.type === 'div' && isOne(tree.args[0]);
const isDecimal = (tree) => (isNegated(tree) ? isDecimal(tree.args[0]) : Boolean(tree.text?.includes('.')));

function folded(tree) {
  const fraction = tree.args && smallFractionOf(tree);
  return fraction ? treeOfFraction(fraction, tree.args.some(isDecimal)) : tree;
}

export function negated(tree) {
  if (isZero(tree)) return tree;
  return isNegated(tree) ? tree.args[0] : neg(tree);
}

export function plus(left, right) {
  if (isZero(left)) return right;
  if (isZero(right)) return left;
  return isNegated(right) ? minus(left, right.args[0]) : folded(add(left, right));
}

export function minus(left, right) {
  if (isZero(left)) return negated(right);
  if (isZero(right)) return left;
  return isNegated(right) ? plus(left, right.args[0]) : folded(sub(left, right));
}

function coefficientAndRest(tree) {
  if (smallFractionOf(tree)) return [tree, ONE];
  return tree.type === 'mul' && smallFractionOf(tree.args[0]) ? tree.args : [ONE, tree];
}

const getBaseAndExponent = (tree) => (tree.type === 'pow' ? tree.args : [tree, ONE]);

// Cancels xⁿ/x, which occurs in the derivative of xⁿ·ln x.
function buildQuotient(numerator, denominator) {
  const [base, exponent] = getBaseAndExponent(numerator);
  const canCancel = base.type === 'variable' && base.name === denominator.name && smallFractionOf(exponent);
  return canCancel ? raised(base, minus(exponent, ONE)) : div(numerator, denominator);
}

const isNaturalNumber = (tree) => isWhole(tree) && smallFractionOf(tree).top > 0;

/** Returns xᵐ⁺ⁿ for xᵐ·xⁿ, or null. Other than for natural exponents, merging could change the domain. */
function mergePowers(left, right) {
  const [leftBase, leftExponent] = getBaseAndExponent(left);
  const [rightBase, rightExponent] = getBaseAndExponent(right);
  if (leftBase.type !== 'variable' || rightBase.type !== 'variable' || leftBase.name !== rightBase.name)
    return null;
  if (!isNaturalNumber(leftExponent) || !isNaturalNumber(rightExponent)) return null;
  return raised(leftBase, plus(leftExponent, rightExponent));
}

function buildProduct(left, right) {
  if (isOne(left)) return right;
  if (isOne(right)) return left;
  if (isReciprocal(right) && left.type !== 'div') return buildQuotient(left, right.args[1]);
  return mergePowers(left, right) ?? mul(left, right);
}

export function times(left, right) {
  if (isZero(left) || isZero(right)) return ZERO;
  if (isOne(left) || isOne(right)) return buildProduct(left, right);
  if (isNegated(left)) return negated(times(left.args[0], right));
  if (isNegated(right)) return negated(times(left, right.args[0]));
  const first = coefficientAndRest(left);
  const second = coefficientAndRest(right);
  return buildProduct(folded(buildProduct(first[0], second[0])), buildProduct(first[1], second[1]));
}

export function over(top, bottom) {
  if (isZero(top) || isOne(bottom)) return top;
  return isNegated(top) ? negated(over(top.args[0], bottom)) : folded(div(top, bottom));
}

export function raised(base, exponent) {
  if (isZero(exponent)) return ONE;
  if (base.type === 'pow' && isWhole(base.args[1]) && isWhole(exponent))
    return raised(base.args[0], times(base.args[1], exponent));
  return isOne(exponent) ? base : pow(base, exponent);
}
