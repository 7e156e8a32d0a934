import {
  abs,
  add,
  asPower,
  div,
  factorsOf,
  isCall,
  isConstant,
  isNonNegative,
  isNumber,
  isPower,
  isProduct,
  isSum,
  ln,
  looksNegative,
  mul,
  num,
  pow,
  rewrite,
  splitCoefficient,
  splitConstant,
  sub,
  termsOf,
  withinEffort,
} from '../core/index.js';
import { primeFactors } from '../core/integers.js';
import { commonMeasure } from '../core/rational.js';
import { cancel } from '../polynomials/index.js';
import { shortest } from './fractionRules.js';

const LONGEST_NUMBER = 9;
const isLogarithm = (e) => isCall(e, 'ln');

const sumPrimeLogarithms = (integer) =>
  add(...primeFactors(integer).map(([prime, count]) => mul(count, ln(prime))));

/** ln(u) as a sum of logarithms, with |·| wherever a factor may be negative. `splitInteger` writes ln of a BigInt. */
export function splitLogarithm(u, splitInteger = sumPrimeLogarithms) {
  if (isNumber(u)) return sub(splitInteger(u.n), splitInteger(u.d));
  const splitFactor = (factor) => splitLogarithm(factor, splitInteger);
  const [base, exponent] = asPower(u);
  if (isPower(u))
    return mul(exponent, splitFactor(isNumber(exponent) && exponent.n % 2n === 0n ? abs(base) : base));
  if (!isProduct(u)) return ln(u);
  const signedCount = u.args.filter((factor) => !isNonNegative(factor)).length;
  if (u.args[0].n < 0n && signedCount === 2) return ln(u);
  return add(...u.args.map((factor) => splitFactor(signedCount > 1 ? abs(factor) : factor)));
}

/** The terms of a sum that are a constant times a logarithm of x. */
export const logarithmicTerms = (e, x) => termsOf(e).filter((term) => isLogarithm(splitConstant(term, x)[1]));

/** Such terms as `unit`·ln(`product`), when their constants have rational ratios. */
export function asOneLogarithm(terms, x) {
  const pairs = terms
    .map((term) => splitConstant(term, x))
    .sort(([a], [b]) => looksNegative(a) - looksNegative(b));
  const ratios = pairs.map(([factor]) => div(factor, pairs[0][0]));
  if (!ratios.every(isNumber)) return {};
  const unit = mul(commonMeasure(ratios), pairs[0][0]);
  return { unit, product: mul(...pairs.map(([factor, { args }]) => pow(args[0], div(factor, unit)))) };
}

/** Joins the logarithms of a sum that have the same factor: 2·ln a − ln b is ln(a²/b). */
function joinLogarithms(e) {
  if (!isSum(e)) return e;
  const groups = new Map();
  for (const term of e.args) {
    const [count, rest] = splitCoefficient(term);
    const logarithms = factorsOf(rest).filter(isLogarithm);
    const logarithm = logarithms.find((factor) => !isConstant(factor)) ?? logarithms[0];
    const factor = logarithm ? div(rest, logarithm) : term;
    const id = `${Boolean(logarithm)} ${factor.key}`;
    groups.set(id, [...(groups.get(id) ?? []), { term, count, logarithm, factor }]);
  }
  return add(
    ...[...groups.values()].map((group) => joinGroup(group) || add(...group.map(({ term }) => term))),
  );
}

function joinGroup(group) {
  if (group.length < 2) return null;
  const unit = mul(
    commonMeasure(group.map(({ count }) => count)),
    num(group.some(({ count }) => count.n > 0n) ? 1 : -1),
  );
  return withinEffort(20_000, () => {
    const product = mul(...group.map(({ count, logarithm }) => pow(logarithm.args[0], div(count, unit))));
    const isShort = splitCoefficient(product)[0].key.length <= LONGEST_NUMBER;
    return isShort && mul(unit, group[0].factor, ln(shortest(product, cancel(product))));
  });
}

export const LOGARITHM_RULES = [
  { name: 'join-logarithms', needs: isLogarithm, apply: (e) => rewrite(e, joinLogarithms) },
  {
    name: 'split-logarithm',
    needs: isLogarithm,
    apply: (e) => rewrite(e, (part) => isLogarithm(part) && splitLogarithm(part.args[0])),
  },
];
