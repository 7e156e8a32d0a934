import {
  E,
  HYPERBOLIC,
  PI,
  TRIGONOMETRIC,
  TWO,
  add,
  call,
  coefficientOf,
  div,
  exp,
  expand,
  has,
  isCall,
  isInteger,
  isNumber,
  isOne,
  isPower,
  isProduct,
  isReciprocal,
  isSum,
  neg,
  partsOf,
  pow,
  rewrite,
  same,
  somePart,
  splitCoefficient,
  sub,
  termsOf,
} from '../core/index.js';
import { written } from '../notation.js';
import { fractionOf } from '../polynomials/index.js';
import { eachSide } from './fractionRules.js';
import {
  isTrigonometric,
  isWave,
  productsToSums,
  splitAngleSum,
  splitMultipleAngle,
  termToRatios,
  toCommonAngle,
  toExponentials,
  toSinesAndCosines,
  withoutSquaresOf,
} from './identities.js';

const COMPLEMENTS = { acos: 'asin', acot: 'atan', asec: 'acsc' };
const hasComplement = (e) => isCall(e, ...Object.keys(COMPLEMENTS));
const toComplement = (part) =>
  hasComplement(part) && sub(div(PI, 2), call(COMPLEMENTS[part.name], part.args[0]));

function createPythagoreanRule(name) {
  const needs = (e) =>
    isPower(e) && isCall(e.args[0], name, `${name}h`) && isInteger(e.args[1]) && e.args[1].n !== -1n;
  function apply(e) {
    const square = pow(partsOf(e, needs)[0].args[0], 2);
    const [numerator, denominator] = fractionOf(e).map((side) =>
      somePart(side, needs) ? expand(withoutSquaresOf(name, side)) : side,
    );
    return {
      result: div(numerator, denominator),
      through: isNumber(denominator) ? [] : [written.div(numerator, denominator)],
      work: [written.equation(square, withoutSquaresOf(name, square))],
    };
  }
  return { name: 'pythagorean', needs, apply };
}

// 1 ± cos 2u is twice a square.
const isOneAndCosine = (e) =>
  isSum(e) && e.args.length === 2 && isInteger(e.args[0]) && isCall(splitCoefficient(e.args[1])[1], 'cos');
const halveAngles = (square) => (e) =>
  rewrite(
    e,
    (part) =>
      isWave(part) &&
      withoutSquaresOf(square, splitMultipleAngle(part, div(coefficientOf(part.args[0]), 2)) || part),
  );

const isPowerOfE = (e) => isPower(e) && e.args[0] === E;
const toHyperbolic = (e) =>
  rewrite(
    e,
    (part) =>
      isPowerOfE(part) &&
      has(e, exp(neg(part.args[1]))) &&
      add(call('cosh', part.args[1]), call('sinh', part.args[1])),
  );

const hasScaledAngle = (e) => isTrigonometric(e) && !isOne(coefficientOf(e.args[0]));
const isTrigonometricDivisor = (e) => isReciprocal(e) && isTrigonometric(e.args[0]);

/** Whether multiplying `e` out can give a product of two sines or cosines. */
function isSinusoidProduct(e) {
  if (isPower(e)) return e.args[1].n !== -1n && somePart(e.args[0], isWave);
  return isProduct(e) && e.args.filter((factor) => somePart(factor, isWave)).length > 1;
}

/** A call such as sin(2 arctan x), which has an algebraic form. */
export function isDoubledInverseAngle(part) {
  if (!isCall(part, ...TRIGONOMETRIC)) return false;
  const [coefficient, angle] = splitCoefficient(part.args[0]);
  return same(coefficient, TWO) && isCall(angle, 'asin', 'acos', 'atan');
}

/** Turns products into sums. Where several terms change, each has a line of work. */
function joinAngles(e) {
  const work = fractionOf(e)
    .flatMap((side) => termsOf(expand(side)))
    .filter((term) => !same(term, productsToSums(term)))
    .map((term) => written.equation(term, productsToSums(term)));
  return { result: eachSide(e, productsToSums), work: work.length > 1 ? work : [] };
}

export const TRIGONOMETRIC_RULES = [
  ...TRIGONOMETRIC.map(createPythagoreanRule),
  { name: 'to-sines-and-cosines', needs: (e) => isTrigonometric(e) && !isWave(e), apply: toSinesAndCosines },
  {
    name: 'angle-sum',
    needs: (e) => isTrigonometric(e) && isSum(e.args[0]),
    apply: (e) => rewrite(e, splitAngleSum),
  },
  { name: 'multiple-angle', needs: hasScaledAngle, apply: toCommonAngle },
  {
    name: 'multiple-angle',
    needs: isDoubledInverseAngle,
    apply: (e) => rewrite(e, (part) => isDoubledInverseAngle(part) && splitMultipleAngle(part)),
  },
  ...['sin', 'cos'].map((square) => ({
    name: 'multiple-angle',
    needs: isOneAndCosine,
    apply: halveAngles(square),
    cost: 2.5,
  })),
  { name: 'to-ratios', needs: isTrigonometricDivisor, apply: (e) => add(...termsOf(e).map(termToRatios)) },
  { name: 'join-angles', needs: isSinusoidProduct, apply: joinAngles, cost: 0.6 },
  { name: 'hyperbolic-definition', needs: (e) => isCall(e, ...HYPERBOLIC), apply: toExponentials },
  { name: 'hyperbolic-definition', needs: isPowerOfE, apply: toHyperbolic, cost: 7.5 },
  { name: 'complementary-angles', needs: hasComplement, apply: (e) => rewrite(e, toComplement) },
];
