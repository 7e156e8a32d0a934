// Builders that keep an Expr canonical. Each rewriting holds at every real point where its input is defined.
// They take Exprs or whole numbers.
import {
  E,
  I,
  MINUS_ONE,
  ONE,
  UNDEFINED,
  ZERO,
  asPower,
  compound,
  exprOf,
  factorsOf,
  isCall,
  isConstant,
  isInteger,
  isNumber,
  isOne,
  isPower,
  isProduct,
  isSum,
  isZero,
  num,
  same,
  splitCoefficient,
  termsOf,
} from './expr.js';
import { looksNegative } from './order.js';
import { multiplyRadicals, plus, raised, times } from './rational.js';
import { isNonNegative, isNonPositive, signOf } from './sign.js';

const byKey = (a, b) => (a.key < b.key ? -1 : 1);
const joined = (kind, args, empty) => (args.length > 1 ? compound(kind, args) : (args[0] ?? empty));
const productOf = (coefficient, factors) =>
  joined('product', isOne(coefficient) ? factors : [coefficient, ...factors], ONE);

export function add(...parts) {
  let constant = ZERO;
  const alike = new Map();
  for (const part of parts) {
    for (const term of termsOf(exprOf(part))) {
      if (term === UNDEFINED) return term;
      const [coefficient, rest] = splitCoefficient(term);
      const earlier = alike.get(rest.key);
      if (isNumber(term)) constant = plus(constant, term);
      else if (earlier) alike.set(rest.key, { coefficient: plus(earlier.coefficient, coefficient), rest });
      else alike.set(rest.key, { coefficient, rest, term });
    }
  }
  const terms = isZero(constant) ? [] : [constant];
  for (const key of [...alike.keys()].sort()) {
    const { coefficient, rest, term } = alike.get(key);
    if (!isZero(coefficient)) terms.push(term ?? productOf(coefficient, factorsOf(rest)));
  }
  return joined('sum', terms, ZERO);
}

const isRootOfNumber = (e) => isPower(e) && e.args.every(isNumber);

/** A number times a single sum is multiplied out; no other product is. */
export function mul(...parts) {
  if (parts.length < 2) return exprOf(parts[0] ?? 1);
  let coefficient = ONE;
  const radicals = [];
  const byBase = new Map();
  const pending = parts.map(exprOf);
  while (pending.length) {
    const factor = pending.pop();
    if (factor === UNDEFINED) return factor;
    if (isNumber(factor)) coefficient = times(coefficient, factor);
    else if (isProduct(factor)) pending.push(...factor.args);
    else if (isRootOfNumber(factor)) radicals.push(factor);
    else {
      const [base, exponent] = asPower(factor);
      const earlier = byBase.get(base.key);
      if (byBase.delete(base.key)) pending.push(pow(base, add(asPower(earlier)[1], exponent)));
      else byBase.set(base.key, factor);
    }
  }
  if (isZero(coefficient)) return ZERO;
  const [whole, ...roots] =
    radicals.length > 1 ? multiplyRadicals(radicals.map(asPower)) : [ONE, ...radicals];
  coefficient = times(whole, coefficient);
  const factors = [...roots, ...byBase.values()].sort(byKey);
  if (factors.length !== 1 || !isSum(factors[0]) || isOne(coefficient))
    return productOf(coefficient, factors);
  return add(...factors[0].args.map((term) => mul(coefficient, term)));
}

function rationalPower(base, exponent) {
  if (isInteger(exponent)) return raised(base, exponent.n);
  if (base.n > 0n) return mul(...multiplyRadicals([[base, exponent]]));
  return mul(raised(MINUS_ONE, exponent.n), rationalPower(neg(base), exponent));
}

function powerOfPower(power, outer) {
  const [base, inner] = power.args;
  if (isInteger(outer) || isNonNegative(base)) return pow(base, mul(inner, outer));
  return isNumber(inner) && pow(inner.n % 2n === 0n ? abs(base) : base, mul(inner, outer));
}

function powerOfProduct({ args }, exponent) {
  const raise = (factor) => pow(factor, exponent);
  if (isNumber(exponent) && exponent.d % 2n === 1n) return mul(...args.map(raise));
  const factors = args[0].n < 0n ? [MINUS_ONE, neg(args[0]), ...args.slice(1)] : args;
  const free = factors.filter((factor) => !isOne(factor) && isNonNegative(factor));
  const bound = factors.filter((factor) => !free.includes(factor));
  // √(−x²) is real at 0, which |x|·√(−1) would not be.
  const split = free.length > 0 && mul(...free.map(raise), raise(mul(...bound)));
  return split !== UNDEFINED && split;
}

// e^(2 ln u + v) is u²·e^v.
function exponential(exponent) {
  const term = termsOf(exponent).find((part) => isCall(splitCoefficient(part)[1], 'ln'));
  if (!term) return null;
  const [count, logarithm] = splitCoefficient(term);
  return mul(pow(logarithm.args[0], count), pow(E, sub(exponent, term)));
}

// b^(ln u / ln b) is u.
function powerOfOwnLogarithm(base, exponent) {
  const [logarithm] =
    factorsOf(exponent)
      .map(asPower)
      .find(([e, count]) => isCall(e, 'ln') && same(e.args[0], base) && same(count, MINUS_ONE)) ?? [];
  return logarithm && pow(E, mul(exponent, logarithm));
}

function rewrittenPower(base, exponent) {
  if (base === E) return exponential(exponent);
  if (isSum(base) && isConstant(base) && signOf(base) === 0) return pow(ZERO, exponent);
  if (isNumber(exponent)) {
    if (exponent.d % 2n === 0n && signOf(base) === -1) return UNDEFINED;
    if (isNumber(base)) return rationalPower(base, exponent);
    if (base === I && isInteger(exponent)) return [ONE, I, MINUS_ONE, neg(I)][Number(exponent.n & 3n)];
    if (isCall(base, 'abs') && exponent.n % 2n === 0n) return pow(base.args[0], exponent);
  }
  if (isPower(base)) return powerOfPower(base, exponent);
  return isProduct(base) ? powerOfProduct(base, exponent) : powerOfOwnLogarithm(base, exponent);
}

/** Odd roots of negative numbers are real. 0⁰ is 1, as in a power series. */
export function pow(anyBase, anyExponent) {
  const [base, exponent] = [exprOf(anyBase), exprOf(anyExponent)];
  if (base === UNDEFINED || exponent === UNDEFINED) return UNDEFINED;
  if (isZero(exponent) || isOne(base)) return ONE;
  if (isOne(exponent)) return base;
  if (isZero(base) && signOf(exponent)) return signOf(exponent) > 0 ? ZERO : UNDEFINED;
  return rewrittenPower(base, exponent) || compound('power', [base, exponent]);
}

export function abs(e) {
  if (e === UNDEFINED || isNonNegative(e)) return e;
  if (isNonPositive(e)) return neg(e);
  if (isPower(e)) return pow(abs(e.args[0]), e.args[1]);
  const signed = isProduct(e)
    ? e.args.filter((factor) => isNonNegative(factor) || isNonPositive(factor))
    : [];
  if (!signed.length) return compound('call', [looksNegative(e) ? neg(e) : e], 'abs');
  return mul(...signed.map(abs), abs(mul(...e.args.filter((factor) => !signed.includes(factor)))));
}

export const neg = (e) => mul(MINUS_ONE, e);
export const sub = (a, b) => add(a, neg(b));
export const div = (a, b) => mul(a, pow(b, MINUS_ONE));
export const sqrt = (e) => pow(e, num(1, 2));
export const exp = (e) => pow(E, e);

/** −e and e, or 0 alone. */
export const bothSigns = (e) => (isZero(e) ? [e] : [neg(e), e]);
