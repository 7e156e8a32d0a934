// Indeterminate forms that algebra removes.
import { termExpr } from '../asymptotics/expand.js';
import { blowsUp, leadingTerm, vanishes } from '../asymptotics/index.js';
import {
  ONE,
  abs,
  add,
  asPower,
  div,
  expand,
  factorialsIn,
  factorsOf,
  has,
  hasSquareRoot,
  inTermOrder,
  isInfinite,
  isInteger,
  isPower,
  isRadical,
  isReciprocal,
  isSum,
  ln,
  looksNegative,
  mul,
  neg,
  pow,
  same,
  somePart,
  splitCoefficient,
  splitConstant,
  sub,
  termsOf,
  valueAt,
} from '../core/index.js';
import { written } from '../notation.js';
import { factored, fractionOf, isPolynomial, together, withoutCommonFactor } from '../polynomials/index.js';
import {
  asOneLogarithm,
  logarithmicTerms,
  shortest,
  toSinesAndCosines,
  unrollFactorials,
} from '../simplify/index.js';
import { FORMS, formOf } from './forms.js';
import { continued } from './writing.js';

const HIGHEST_FACTORED_DEGREE = 12;

export function cancelCommonFactor(f, at) {
  // Without a sum, building f has already cancelled every common factor.
  if (!somePart(f, isSum) || formOf(f, at) !== FORMS.zeroOverZero || isInfinite(at.point)) return null;
  if (somePart(f, (e) => isPower(e) && Math.abs(valueAt(e.args[1])) > HIGHEST_FACTORED_DEGREE)) return null;
  const regularPart = mul(...f.args.filter((factor) => !vanishes(factor, at) && !blowsUp(factor, at)));
  const parts = withoutCommonFactor(...fractionOf(div(f, regularPart)));
  const [numerator, denominator, common] = looksNegative(parts[2]) ? parts.map(neg) : parts;
  if (!vanishes(common, at)) return null;
  function writeWithCommon(cofactor) {
    const [coefficient, rest] = splitCoefficient(cofactor);
    return written.product(coefficient, common, rest);
  }
  const [regularNumerator, regularDenominator] = fractionOf(regularPart);
  const factoredForm = written.div(
    writeWithCommon(mul(regularNumerator, numerator)),
    writeWithCommon(mul(regularDenominator, denominator)),
  );
  return continued('cancel', f, at, mul(regularPart, numerator, pow(denominator, -1)), {
    forms: [factoredForm],
    parts: { common },
  });
}

/** Whether the leading terms of a sum's terms cancel. */
export const cancelsOut = (sum, at) => sum.args.some((term) => vanishes(div(sum, term), at));

function conjugateOf(sum, at) {
  const root =
    isSum(sum) && inTermOrder(sum.args).find((term) => hasSquareRoot(splitConstant(term, at.x)[1]));
  if (!root || !cancelsOut(sum, at)) return null;
  const others = sub(sum, root);
  const sign = looksNegative(root) ? -1 : 1;
  const product = mul(sign, sub(expand(pow(root, 2)), expand(pow(others, 2))));
  const hasRoots = termsOf(product)
    .flatMap(factorsOf)
    .some((e) => isRadical(e, at.x));
  return hasRoots ? null : { partner: mul(sign, sub(root, others)), product };
}

export function conjugate(f, at) {
  if (!formOf(f, at)) return null;
  for (const factor of factorsOf(f)) {
    const [sum, count] = asPower(factor);
    const { partner, product } = (isInteger(count) && conjugateOf(sum, at)) || {};
    if (!partner) continue;
    const [top, bottom] = fractionOf(div(f, factor));
    const [above, below] = (count.n > 0n ? [product, partner] : [partner, product]).map((e) =>
      pow(e, abs(count)),
    );
    return continued('conjugate', f, at, mul(top, above, pow(bottom, -1), pow(below, -1)), {
      forms: [written.div(written.product(top, above), written.product(bottom, below))],
      parts: { partner },
      work: [written.equation(written.product(sum, partner), product)],
    });
  }
  return null;
}

export function singleFraction(f, at) {
  const hasFractions = (e) =>
    isSum(e) && e.args.some((term) => factorsOf(term).some((part) => has(part, at.x) && isReciprocal(part)));
  const g = toSinesAndCosines(f);
  if (
    !formOf(f, at) ||
    !factorsOf(g)
      .map(asPower)
      .some(([e, count]) => isInteger(count) && hasFractions(e) && cancelsOut(e, at))
  )
    return null;
  if (!isSum(f) && !same(f, g)) return null;
  const [top, bottom] = together(g);
  const numerator = shortest(expand(top), top);
  return continued('single-fraction', f, at, div(numerator, bottom), {
    forms: [g, written.div(numerator, bottom)],
  });
}

export function singleLogarithm(f, at) {
  const logarithms = formOf(f, at) === FORMS.difference ? logarithmicTerms(f, at.x) : [];
  if (logarithms.length < 2) return null;
  const { unit, product } = asOneLogarithm(logarithms, at.x);
  return (
    unit && continued('single-logarithm', f, at, add(mul(unit, ln(product)), sub(f, add(...logarithms))))
  );
}

export function cancellingFactorials(f, at) {
  const count = (e) => factorialsIn(e).length;
  const g = count(f) > 1 && factored(unrollFactorials(f));
  return g && count(g) < count(f) && continued('factorials', f, at, g);
}

/** A quotient of polynomials at ±∞. */
export function highestPower(f, at) {
  const sides = fractionOf(f);
  const isExpanded = (side) =>
    termsOf(side).every((term) => !somePart(term, isSum)) && isPolynomial(side, at.x);
  if (
    !isInfinite(at.point) ||
    !sides.some(isSum) ||
    !formOf(f, at) ||
    !has(sides[1], at.x) ||
    !sides.every(isExpanded)
  )
    return null;
  const power = termExpr({ ...leadingTerm(sides[1], at), c: ONE }, at);
  const divided = sides.map((side) => inTermOrder(termsOf(side)).map((term) => div(term, power)));
  const [top, bottom] = divided.map((terms) => add(...terms.filter((term) => !vanishes(term, at))));
  const form = written.div(...divided.map((terms) => written.sum(...terms)));
  return continued('highest-power', f, at, div(top, bottom), { forms: [form], parts: { power } });
}
