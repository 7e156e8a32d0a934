// Rules that only write the integrand another way.
import {
  ONE,
  abs,
  add,
  asPower,
  cos,
  distinct,
  div,
  expand,
  factorsOf,
  has,
  isCall,
  isNumber,
  isPower,
  isProduct,
  isSum,
  lengthOf,
  mul,
  multiplyOut,
  partsOf,
  pow,
  rewrite,
  same,
  sin,
  somePart,
  splitCoefficient,
  splitConstant,
  sub,
  termsOf,
} from '../core/index.js';
import { factored } from '../polynomials/index.js';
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
import { isRadical } from './shapes.js';
import { fromTable } from './table.js';

export function multipliedOut(f) {
  const isFraction = factorsOf(f).some((factor) => asPower(factor)[1].n < 0n);
  return rewriting(isFraction ? 'split-fraction' : 'multiply-out', f, multiplyOut(f));
}

/** Multiplying out comes first when it leads straight to the table, unless a chain rule may be hiding. */
export function multipliedIntoTable(f, x) {
  const mayBeChain = isProduct(f) && f.args.some((factor) => isPower(factor) && isSum(factor.args[0]));
  const plan = !mayBeChain && multipliedOut(f);
  return plan && termsOf(plan.rest).every((term) => fromTable(splitConstant(term, x)[1], x)) && plan;
}

export const productToSum = (f) =>
  !isSum(f) && same(expand(f), f) && rewriting('product-to-sum', f, productsToSums(f));

export function commonAngle(f, x) {
  const angles = partsOf(f, (part) => splitAngleSum(part) && has(part, x));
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

// 1 ± cos u and 1 ± sin u are squares in the half angle.
function asSquare(sum) {
  const [one, term] = sum.args;
  const [sign, wave] =
    isSum(sum) && sum.args.length === 2 && isNumber(one) ? splitCoefficient(div(term, one)) : [];
  if (!wave || !isCall(wave, 'sin', 'cos') || !same(abs(sign), ONE)) return null;
  const [sine, cosine] = [sin, cos].map((ratio) => ratio(div(wave.args[0], 2)));
  if (wave.name === 'sin') return mul(one, pow(add(cosine, mul(sign, sine)), 2));
  return mul(2, one, pow(sign.n > 0n ? cosine : sine, 2));
}

/** Takes perfect squares out of roots, which is how most arc lengths come out. */
export function perfectSquares(f, x) {
  const rest = rewrite(f, (part) => {
    if (!isRadical(part, x) || part.args[1].d !== 2n || !isSum(part.args[0])) return null;
    const [base, exponent] = part.args;
    const forms = ['sin', 'cos', 'tan', 'sec', 'cot', 'csc'].map((name) => withoutSquaresOf(name, base));
    return [asSquare(base) ?? base, ...distinct(forms).map(factored)]
      .map((form) => pow(form, exponent))
      .find(
        (root) =>
          !somePart(root, (e) => isRadical(e, x) && !isCall(e.args[0], 'abs')) ||
          factorsOf(root).some((e) => isCall(asPower(e)[0], 'abs')),
      );
  });
  return rewriting('perfect-square', f, rest);
}

export const simplified = (f) => rewriting('simplify-integrand', f, simplify(f));

/** An identity that makes the whole problem collapse is used before anything else. */
export function collapsed(f, x, { depth }) {
  const plan = depth() === 1 && partsOf(f, isTrigonometric).length > 1 && somePart(f, isSum) && simplified(f);
  return plan && 1.5 * lengthOf(plan.rest) <= lengthOf(f) && plan;
}
