import { ONE, ZERO, coefficientOf, compound, num, termsOf } from './expr.js';
import { gcd, integerPower, lcm, primeFactors } from './integers.js';

export const plus = (a, b) => num(a.n * b.d + b.n * a.d, a.d * b.d);
export const times = (a, b) => (a === ONE ? b : num(a.n * b.n, a.d * b.d));
/** The greatest BigInt that is not above a rational. */
export const floor = ({ n, d }) => (n < 0n ? (n - d + 1n) / d : n / d);

export const raised = ({ n, d }, count) =>
  count < 0n
    ? num(integerPower(d, -count), integerPower(n, -count))
    : num(integerPower(n, count), integerPower(d, count));

export function parseDecimal(text) {
  if (/^\d+$/.test(text)) return num(text);
  const [mantissa, exponent = 0] = text.split('e');
  const [integerDigits, fractionDigits = ''] = mantissa.split('.');
  return times(
    num(integerDigits + fractionDigits),
    raised(num(10), BigInt(exponent) - BigInt(fractionDigits.length)),
  );
}

/** Multiplies `[positive rational, rational exponent]` pairs into `[coefficient, ...radicals]`: √8·√3 is 2√6. */
export function multiplyRadicals(powers) {
  const exponents = new Map();
  const gather = (whole, exponent, sign) => {
    for (const [prime, count] of primeFactors(whole))
      exponents.set(prime, plus(exponents.get(prime) ?? ZERO, times(exponent, num(sign * count))));
  };
  for (const [base, exponent] of powers) {
    gather(base.n, exponent, 1n);
    gather(base.d, exponent, -1n);
  }
  let coefficient = ONE;
  const radicals = new Map();
  for (const [prime, exponent] of exponents) {
    coefficient = times(coefficient, raised(num(prime), floor(exponent)));
    const rest = plus(exponent, num(-floor(exponent)));
    if (rest.n !== 0n) radicals.set(rest.key, [times(radicals.get(rest.key)?.[0] ?? ONE, num(prime)), rest]);
  }
  return [coefficient, ...[...radicals.values()].map((args) => compound('power', args))];
}

/** The greatest positive rational of which all these are whole multiples. */
export const commonMeasure = (rationals) =>
  num(
    rationals.reduce((divisor, { n }) => gcd(divisor, n), 0n),
    rationals.reduce((multiple, { d }) => lcm(multiple, d), 1n),
  );

/** The greatest positive rational that divides the coefficient of every term of `expressions`. */
export const getContent = (...expressions) => commonMeasure(expressions.flatMap(termsOf).map(coefficientOf));
