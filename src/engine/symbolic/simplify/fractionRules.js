import {
  MINUS_ONE,
  coefficientOf,
  div,
  expand,
  factorsOf,
  inFactorOrder,
  isInteger,
  isNumber,
  isOne,
  isPower,
  isReciprocal,
  isSum,
  lengthOf,
  mul,
  neg,
  pow,
  rewrite,
  same,
  splitCoefficient,
} from '../core/index.js';
import { written } from '../notation.js';
import {
  factored,
  fractionOf,
  overLeastDenominator,
  together,
  withoutCommonFactor,
} from '../polynomials/index.js';

const MAX_SHOWN_GROWTH = 2.5;

export const shortest = (...forms) => forms.reduce((a, b) => (lengthOf(b) < lengthOf(a) ? b : a));

/** Applies `change` to the numerator and to the denominator. */
export const eachSide = (e, change) => div(...fractionOf(e).map((side) => change(side)));

function commonDenominator(e) {
  const [top, bottom] = overLeastDenominator(e);
  if (isNumber(bottom) ? isNumber(fractionOf(e)[1]) : same(bottom, fractionOf(e)[1])) return null;
  const result = div(
    mul(...factorsOf(top).map((factor) => (isSum(factor) ? expand(factor) : factor))),
    bottom,
  );
  return { result, through: [written.div(top, bottom)] };
}

/** Multiplies together the sums in a product that have the same exponent: (x − 1)³·(x + 1)³ is (x² − 1)³. */
function joinEqualPowers(product) {
  const powers = factorsOf(product).filter((e) => isPower(e) && isSum(e.args[0]) && isInteger(e.args[1]));
  const group = powers.filter(({ args }) => same(args[1], powers[0].args[1]));
  if (group.length < 2) return product;
  const base = expand(mul(...group.map(({ args }) => args[0])));
  return mul(pow(base, group[0].args[1]), ...product.args.filter((factor) => !group.includes(factor)));
}

function getShortestForm(polynomial) {
  const product = factored(polynomial);
  return shortest(polynomial, product, joinEqualPowers(product));
}

export function cancelFactors(e) {
  const sides = fractionOf(e);
  if (isOne(sides[0]) || isNumber(sides[1])) return null;
  const reduced = withoutCommonFactor(...sides);
  const [, , gcd] = reduced;
  if (isOne(gcd) || same(gcd, MINUS_ONE)) return null;
  const [numerator, denominator, common] = reduced.map(getShortestForm);
  const writeWithCommon = (rest) =>
    written.product(
      coefficientOf(rest),
      ...inFactorOrder([common, splitCoefficient(rest)[1]].flatMap(factorsOf)),
    );
  // The expanded numerator is shown when its terms combine, not when it only grows.
  const expanded = expand(sides[0]);
  const showsExpanded = isSum(sides[0]) && lengthOf(expanded) <= MAX_SHOWN_GROWTH * lengthOf(sides[0]);
  const through = [
    showsExpanded && written.div(expanded, sides[1]),
    written.div(writeWithCommon(numerator), writeWithCommon(denominator)),
  ];
  return { result: div(numerator, denominator), through, parts: { common } };
}

export const hasCompoundDenominator = (e) =>
  isReciprocal(e) &&
  isInteger(e.args[1]) &&
  isSum(e.args[0]) &&
  e.args[0].args.flatMap(factorsOf).some(isReciprocal);

// Wherever it occurs, 1/(x·(1 + 1/x)) is 1/(x + 1).
const flattenCompoundFractions = (e) =>
  rewrite(e, (part) => hasCompoundDenominator(part) && div(...together(part)));

const isNegatedQuotient = (e) => coefficientOf(e).n < 0n && isSum(fractionOf(e)[1]);

function expandNumerator(e) {
  const [top, bottom] = fractionOf(e);
  return div(expand(top), bottom);
}

export const FRACTION_RULES = [
  { name: 'cancel', needs: isSum, apply: cancelFactors, cost: 0.05 },
  { name: 'multiply-out', needs: isSum, apply: expandNumerator },
  {
    name: 'common-denominator',
    needs: (part) => isReciprocal(part) || part.d > 1n,
    apply: commonDenominator,
  },
  { name: 'common-denominator', needs: hasCompoundDenominator, apply: flattenCompoundFractions, cost: 0.3 },
  { name: 'multiply-out', needs: isSum, apply: expand },
  { name: 'multiply-out', needs: isSum, apply: (e) => eachSide(e, expand) },
  { name: 'change-signs', needs: isNegatedQuotient, apply: (e) => eachSide(e, neg), cost: 0.5 },
  { name: 'write-factored', needs: isSum, apply: factored, cost: 2.5 },
];
