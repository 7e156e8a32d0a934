import { TooLarge, spend } from './effort.js';

const MOST_BITS = 20_000;
const LARGEST_TRIAL_DIVISOR = 20_000n;
export const LARGEST_SURE_PRIME = LARGEST_TRIAL_DIVISOR * LARGEST_TRIAL_DIVISOR;

export const magnitude = (n) => (n < 0n ? -n : n);
const bitLength = (n) => magnitude(n).toString(2).length;

export function gcd(a, b) {
  for (let round = 0; b !== 0n; round++) {
    // Only long numbers take many rounds, and each of their rounds is slow.
    spend(round >> 6);
    const rest = a % b;
    a = b;
    b = rest;
  }
  return magnitude(a);
}

export const lcm = (a, b) => (a / gcd(a, b)) * b;

export function integerPower(base, count) {
  if (magnitude(base) <= 1n) return count === 0n ? 1n : base ** (2n - (count % 2n));
  if ((bitLength(base) - 1) * Number(count) > MOST_BITS) throw new TooLarge();
  return base ** count;
}

export function factorial(n) {
  if (n > 2000n) throw new TooLarge();
  let product = 1n;
  for (let factor = 2n; factor <= n; factor++) product *= factor;
  return product;
}

/** The whole part of a root of n ≥ 1. */
function wholeRoot(n, degree) {
  let root = 1n << (BigInt(bitLength(n)) / degree + 1n);
  for (;;) {
    const next = ((degree - 1n) * root + n / root ** (degree - 1n)) / degree;
    if (next >= root) return root;
    root = next;
  }
}

/** `[[prime, count]]` for n ≥ 1. A last factor too large to split is only tried as a square and a cube. */
export function primeFactors(n) {
  const factors = [];
  let divisor = 2n;
  for (; divisor * divisor <= n && divisor < LARGEST_TRIAL_DIVISOR; divisor += divisor === 2n ? 1n : 2n) {
    let count = 0n;
    for (; n % divisor === 0n; count++) n /= divisor;
    if (count) factors.push([divisor, count]);
  }
  if (n === 1n) return factors;
  const degree = (divisor * divisor <= n && [2n, 3n].find((k) => wholeRoot(n, k) ** k === n)) || 1n;
  return [...factors, [wholeRoot(n, degree), degree]];
}
