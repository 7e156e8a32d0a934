import {
  MINUS_ONE,
  add,
  asPower,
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
  same,
  signOf,
  somePart,
  sub,
  termsOf,
} from '../core/index.js';
import { getContent } from '../core/rational.js';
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
  const { n, d } = getContent(rest);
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

function simplifyConstant(value) {
  const simplified = simplify(value);
  const [numerator, denominator] = together(simplified);
  if (!isSum(denominator)) return simplified;
  const content = mul(signOf(denominator), getContent(numerator, denominator));
  return div(div(numerator, content), div(denominator, content));
}

/** Rewrites −(−1)ⁿ⁺¹ and −(−1)ⁿ⁻¹ as (−1)ⁿ, by moving the exponent's constant term towards 0. */
function absorbMinusSign(term) {
  const alternation = factorsOf(term).find(
    (e) => isPower(e) && same(e.args[0], MINUS_ONE) && isSum(e.args[1]),
  );
  if (!alternation || !looksNegative(term)) return term;
  const exponent = alternation.args[1];
  const offset = exponent.args.find(isInteger);
  if (!offset) return term;
  return mul(neg(div(term, alternation)), pow(MINUS_ONE, sub(exponent, signOf(offset))));
}

/** The value of a sum as a textbook writes it. */
export function simplifySum(value, over) {
  if (isConstant(value)) return simplifyConstant(value);

  if (somePart(value, isPowerOfNumber)) return add(...termsOf(value).map(withWholePowers));
  const simplified =
    isRationalFunction(value) && !(termCount(over) < Infinity)
      ? factored(cancel(value))
      : add(...termsOf(simplify(value)).map(absorbMinusSign));
  const ascending = fromTheConstant(simplified);
  return !looksNegative(ascending) && (isEndless(over) || looksNegative(simplified)) ? ascending : simplified;
}
