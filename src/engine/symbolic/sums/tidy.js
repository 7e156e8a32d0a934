import {
  add,
  asPower,
  coefficientOf,
  div,
  factorsOf,
  isConstant,
  isInteger,
  isPower,
  isSum,
  looksNegative,
  mul,
  neg,
  num,
  pow,
  signOf,
  somePart,
  termsOf,
} from '../core/index.js';
import { commonMeasure } from '../core/rational.js';
import { cancel, factored, together } from '../polynomials/index.js';
import { simplify } from '../simplify/index.js';
import { isEndless, isRationalFunction, termCount } from './terms.js';

const isPowerOfNumber = (e) => isPower(e) && e.args[0].n > 0n && !isConstant(e);

/** 2·2ⁿ is 2ⁿ⁺¹, and (1/2)ⁿ is 1/2ⁿ. */
function withWholePowers(term) {
  const power = factorsOf(term).find(isPowerOfNumber);
  if (!power) return term;
  const [base, exponent] = power.args[0].n === 1n ? [div(1, power.args[0]), neg(power.args[1])] : power.args;
  const rest = factored(div(term, power));
  const { n, d } = commonMeasure(termsOf(rest).map(coefficientOf));
  const count = isInteger(base) ? Number(n % base.n === 0n) - Number(d % base.n === 0n) : 0;
  const content = num(looksNegative(rest) ? -n : n, d);
  const moved = mul(div(content, pow(base, count)), div(rest, content), pow(base, add(exponent, count)));
  return count ? withWholePowers(moved) : moved;
}

/** A series in x is written with 1 − x, where algebra would write x − 1. */
const fromTheConstant = (e) =>
  mul(
    ...factorsOf(e)
      .map(asPower)
      .flatMap(([base, count]) =>
        isSum(base) && base.args[0].n < 0n && isInteger(count)
          ? [pow(-1, count), pow(neg(base), count)]
          : [pow(base, count)],
      ),
  );

function tidyConstant(value) {
  const tidy = simplify(value);
  const [top, bottom] = together(tidy);
  return isSum(bottom) ? div(...[top, bottom].map((side) => mul(signOf(bottom), side))) : tidy;
}

/** The value of a sum as a textbook writes it. */
export function tidySum(value, over) {
  if (isConstant(value)) return tidyConstant(value);

  if (somePart(value, isPowerOfNumber)) return add(...termsOf(value).map(withWholePowers));
  const tidy =
    isRationalFunction(value) && !(termCount(over) < Infinity) ? factored(cancel(value)) : simplify(value);
  const turned = fromTheConstant(tidy);
  return !looksNegative(turned) && (isEndless(over) || looksNegative(tidy)) ? turned : tidy;
}
