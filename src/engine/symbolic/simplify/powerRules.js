import {
  HALF,
  abs,
  add,
  asPower,
  call,
  coefficientOf,
  div,
  expand,
  factorialsIn,
  factorsOf,
  hasSquareRoot,
  isCall,
  isInteger,
  isNumber,
  isOne,
  isPower,
  isProduct,
  isRoot,
  isSum,
  looksNegative,
  mul,
  neg,
  num,
  pow,
  rewrite,
  same,
  signOf,
  sqrt,
  sub,
  termsOf,
} from '../core/index.js';
import { primeFactors } from '../core/integers.js';
import { written } from '../notation.js';
import { cancel, exactQuotient, factorList, lowestTerms } from '../polynomials/index.js';

const LONGEST_FACTORIAL_GAP = 12n;

const everywhere = (rule) => (e) => rewrite(e, rule);

// √(x² + 2x + 1) is |x + 1|.
function extractPowers(e) {
  if (!isRoot(e) || !(isSum(e.args[0]) || isProduct(e.args[0]))) return null;
  const [radicand, exponent] = e.args;
  const index = Number(exponent.d);
  const wholePowers = ({ coefficient, factors }) =>
    mul(
      coefficientOf(pow(abs(coefficient), num(1, index))),
      ...factors.map(([base, count]) => pow(base, Math.floor(count / index))),
    );
  const taken = div(...lowestTerms(radicand).map(factorList).map(wholePowers));
  if (isOne(taken)) return null;
  return mul(
    pow(index % 2 ? taken : abs(taken), exponent.n),
    pow(cancel(div(radicand, pow(taken, index))), exponent),
  );
}

function splitAbsoluteValue(e) {
  if (!isCall(e, 'abs')) return null;
  const { coefficient, factors } = factorList(e.args[0]);
  return mul(abs(coefficient), ...factors.map(([base, count]) => pow(abs(base), count)));
}

// u²/|u| is |u|.
function liftAbsoluteValue(e) {
  const powers = factorsOf(e).map(asPower);
  const hasSquare = (u) => powers.some(([base, count]) => same(base, u) && isInteger(count) && count.n > 1n);
  const [bars] =
    powers.find(([base, count]) => isCall(base, 'abs') && count.n < 0n && hasSquare(base.args[0])) ?? [];
  return bars && mul(mul(e, bars), bars, pow(bars, -2));
}

// √(a + √b) is a sum of two roots when a² − b is a square.
function denest(e) {
  if (!isPower(e) || !same(e.args[1], HALF) || termsOf(e.args[0]).length !== 2) return null;
  const [a, root] = e.args[0].args;
  const gap = sqrt(sub(pow(a, 2), pow(root, 2)));
  if (!isNumber(a) || !isNumber(gap) || !isNumber(pow(root, 2))) return null;
  return add(sqrt(div(add(a, gap), 2)), mul(signOf(root), sqrt(div(sub(a, gap), 2))));
}
export const denested = everywhere(denest);

/** For e = (a + √b)⁻ⁿ, the conjugate ±(a − √b) whose product with the base does not lead with a minus sign. */
function findConjugate(e) {
  const [base, exponent] = asPower(e);
  if (!isInteger(exponent) || exponent.n > 0n || !isSum(base) || base.args.length > 3) return null;
  const root = base.args.find(hasSquareRoot);
  if (!root) return null;
  const conjugate = sub(base, mul(2, root));
  return looksNegative(expand(mul(base, conjugate))) ? neg(conjugate) : conjugate;
}

function rationalizeDenominators(e) {
  const work = [];
  const result = rewrite(e, (part) => {
    const conjugate = findConjugate(part);
    if (!conjugate) return null;
    const [base, exponent] = part.args;
    const product = expand(mul(base, conjugate));
    work.push(
      written.equation(
        written.div(1, base),
        written.div(conjugate, written.product(base, conjugate)),
        isOne(product) ? conjugate : written.div(conjugate, product),
      ),
    );
    return pow(div(conjugate, product), neg(exponent));
  });
  return { result, work };
}

// √a·√b is √(ab), and 2ˣ·3ˣ is 6ˣ.
function shareExponent(e) {
  if (!isProduct(e)) return null;
  const powers = e.args.filter((factor) => isRoot(factor) || (isPower(factor) && isNumber(factor.args[0])));
  for (const {
    args: [, exponent],
  } of powers) {
    const alike = powers.filter(({ args }) => same(args[1], exponent) || same(args[1], neg(exponent)));
    if (alike.length < 2) continue;
    const base = mul(...alike.map(({ args }) => pow(args[0], same(args[1], exponent) ? 1 : -1)));
    return mul(pow(base, exponent), ...e.args.filter((factor) => !alike.includes(factor)));
  }
  return null;
}

// (x² − 1)/√(1 − x²) is −√(1 − x²).
function cancelRadicand(e) {
  if (!isProduct(e)) return null;
  for (const [radicand] of e.args
    .filter(isRoot)
    .map(asPower)
    .filter(([base]) => isSum(base))) {
    for (const factor of e.args) {
      const [base, count] = asPower(factor);
      const quotient = isSum(base) && isInteger(count) && exactQuotient(base, radicand);
      if (quotient)
        return mul(pow(quotient, count), pow(radicand, count), ...e.args.filter((other) => other !== factor));
    }
  }
  return null;
}

// 4ˣ⁺¹ is 4·2²ˣ.
function toPrimeBases(e) {
  if (!isPower(e) || !(e.args[0].n > 0n) || isNumber(e.args[1])) return null;
  const [{ n, d }, exponent] = e.args;
  const powersOf = (whole, sign) =>
    primeFactors(whole).flatMap(([prime, count]) =>
      termsOf(exponent).map((term) => pow(prime, mul(sign * count, term))),
    );
  return mul(...powersOf(n, 1n), ...powersOf(d, -1n));
}
export const withPrimeBases = everywhere(toPrimeBases);

/** The factors of n! down to the smallest nearby factorial in `e`: (n + 1)! is (n + 1)·n!. */
function getFactorialFactors({ args: [n] }, e) {
  const offsets = factorialsIn(e)
    .map(({ args }) => sub(n, args[0]))
    .filter((offset) => isInteger(offset) && offset.n <= LONGEST_FACTORIAL_GAP);
  const length = Math.max(0, ...offsets.map((offset) => Number(offset.n)));
  return [...Array.from({ length }, (_, k) => sub(n, k)), call('factorial', sub(n, length))];
}

/** Writes each factorial through the smallest one near it. */
export const unrollFactorials = (e) =>
  rewrite(e, (part) => isCall(part, 'factorial') && mul(...getFactorialFactors(part, e)));

function unrollFactorialsWithWork(e) {
  const work = factorialsIn(e)
    .map((factorial) => [factorial, getFactorialFactors(factorial, e)])
    .filter(([, factors]) => factors.length > 1)
    .map(([factorial, factors]) => written.equation(factorial, written.product(...factors)));
  return { result: unrollFactorials(e), work };
}

export const POWER_RULES = [
  { name: 'extract-root', needs: isRoot, apply: everywhere(extractPowers) },
  { name: 'denest', needs: isRoot, apply: denested },
  { name: 'rationalize', needs: isRoot, apply: rationalizeDenominators },
  { name: 'cancel-radicand', needs: isRoot, apply: everywhere(cancelRadicand) },
  {
    name: 'same-exponent',
    needs: (e) => isPower(e) && !isInteger(e.args[1]),
    apply: everywhere(shareExponent),
  },
  { name: 'common-base', needs: (e) => isPower(e) && isNumber(e.args[0]), apply: withPrimeBases },
  { name: 'absolute-product', needs: (e) => isCall(e, 'abs'), apply: everywhere(splitAbsoluteValue) },
  { name: 'absolute-square', needs: (e) => isCall(e, 'abs'), apply: everywhere(liftAbsoluteValue) },
  { name: 'factorials', needs: (e) => isCall(e, 'factorial'), apply: unrollFactorialsWithWork },
];
