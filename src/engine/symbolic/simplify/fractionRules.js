import {
  MINUS_ONE,
  coefficientOf,
  div,
  expand,
  factorsOf,
  inFactorOrder,
  isNumber,
  isOne,
  isReciprocal,
  isSum,
  lengthOf,
  mul,
  same,
  splitCoefficient,
} from '../core/index.js';
import { written } from '../notation.js';
import { factored, fractionOf, overLeastDenominator, withoutCommonFactor } from '../polynomials/index.js';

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

export function cancelFactors(e) {
  const sides = fractionOf(e);
  if (isOne(sides[0]) || isNumber(sides[1])) return null;
  const [top, bottom, common] = withoutCommonFactor(...sides);
  if (isOne(common) || same(common, MINUS_ONE)) return null;
  const [above, below, shared] = [top, bottom, common].map((part) => shortest(part, factored(part)));
  const withShared = (rest) =>
    written.product(
      coefficientOf(rest),
      ...inFactorOrder([shared, splitCoefficient(rest)[1]].flatMap(factorsOf)),
    );
  const through = [
    isSum(sides[0]) && written.div(expand(sides[0]), sides[1]),
    written.div(withShared(above), withShared(below)),
  ];
  return { result: div(above, below), through, parts: { common: shared } };
}

function expandNumerator(e) {
  const [top, bottom] = fractionOf(e);
  return div(expand(top), bottom);
}

export const FRACTION_RULES = [
  { name: 'cancel', needs: isSum, apply: cancelFactors },
  { name: 'multiply-out', needs: isSum, apply: expandNumerator },
  {
    name: 'common-denominator',
    needs: (part) => isReciprocal(part) || part.d > 1n,
    apply: commonDenominator,
  },
  { name: 'multiply-out', needs: isSum, apply: expand },
  { name: 'multiply-out', needs: isSum, apply: (e) => eachSide(e, expand) },
  { name: 'write-factored', needs: isSum, apply: factored, cost: 2.5 },
];
