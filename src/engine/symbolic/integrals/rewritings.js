// Rules that only write the integrand another way.
import {
  asPower,
  div,
  expand,
  factorsOf,
  isNumber,
  isPower,
  isProduct,
  isReciprocal,
  isSum,
  lengthOf,
  mul,
  multiplyOut,
  partsOf,
  pow,
  rewrite,
  same,
  somePart,
  splitConstant,
  sub,
  termsOf,
  varyingParts,
} from '../core/index.js';
import {
  isTrigonometric,
  productsToSums,
  shortest,
  simplify,
  splitAngleSum,
  toCommonAngle,
  toExponentials,
  withoutSquaresOf,
} from '../simplify/index.js';
import { rewriting } from './plans.js';
import { fromTable } from './table.js';

export function multipliedOut(f) {
  const isFraction = factorsOf(f).some(isReciprocal);
  return rewriting(isFraction ? 'split-fraction' : 'multiply-out', f, multiplyOut(f));
}

const isAllInTable = (sum, x) => termsOf(sum).every((term) => fromTable(splitConstant(term, x)[1], x));

/** Multiplying out comes first when it leads straight to the table, unless a chain rule may be hiding. */
export function multipliedIntoTable(f, x) {
  const mayBeChain = isProduct(f) && f.args.some((factor) => isPower(factor) && isSum(factor.args[0]));
  const plan = !mayBeChain && multipliedOut(f);
  return plan && isAllInTable(plan.rest, x) && plan;
}

export const productToSum = (f) =>
  !isSum(f) && same(expand(f), f) && rewriting('product-to-sum', f, productsToSums(f));

export function commonAngle(f, x) {
  const angles = varyingParts(f, x, splitAngleSum);
  return rewriting('common-angle', f, toCommonAngle(angles.length ? rewrite(f, splitAngleSum) : f));
}

export const byDefinition = (f) => rewriting('to-exponentials', f, toExponentials(f));

/** A denominator a + b for which a² − b² is a single term, as 1 + sin x and √(x + 1) + √x are. */
export function conjugate(f, x) {
  const below = factorsOf(f).find(
    (e) => isPower(e) && e.args[1].key === '-1' && e.args[0].args.length === 2 && isSum(e.args[0]),
  );
  if (!below) return null;
  const [a, b] = below.args[0].args;
  const squares = expand(sub(pow(a, 2), pow(b, 2)));
  const product = shortest(
    ...['sin', 'cos', 'sec', 'csc'].map((name) => expand(withoutSquaresOf(name, squares))),
  );
  if (isSum(product)) return null;
  return {
    name: 'conjugate',
    rest: multiplyOut(mul(div(f, below), sub(a, b), pow(product, -1))),
    parts: { conjugate: sub(a, b) },
  };
}

/** 2ˣ·3ˣ is 6ˣ. */
export function singleBase(f, x) {
  const bases = factorsOf(f).map((factor) => pow(asPower(factor)[0], div(asPower(factor)[1], x)));
  return isProduct(f) && bases.every(isNumber) && rewriting('simplify-integrand', f, pow(mul(...bases), x));
}

export const simplified = (f) => rewriting('simplify-integrand', f, simplify(f));

/** An identity that makes the whole problem collapse is used before anything else. */
export function collapsed(f, x, { depth }) {
  const mayCollapse = depth() === 1 && partsOf(f, isTrigonometric).length > 1 && somePart(f, isSum);
  const plan = mayCollapse && !isAllInTable(multiplyOut(f), x) && simplified(f);
  return plan && lengthOf(plan.rest) < lengthOf(f) && partsOf(plan.rest, isTrigonometric).length < 2 && plan;
}
