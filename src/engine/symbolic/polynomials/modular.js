// Factoring modulo a prime, by the method of Cantor and Zassenhaus.
import { polynomialsOver, powerIn } from './rings.js';

function inverseModulo(a, prime) {
  let [r, nextR, t, nextT] = [prime, a, 0n, 1n];
  while (nextR !== 0n) [r, nextR, t, nextT] = [nextR, r % nextR, nextT, t - (r / nextR) * nextT];
  return (t + prime) % prime;
}

const integersModulo = (prime) => ({
  zero: 0n,
  one: 1n,
  isZero: (a) => a === 0n,
  add: (a, b) => (a + b) % prime,
  neg: (a) => (prime - a) % prime,
  mul: (a, b) => (a * b) % prime,
  quotient: (a, b) => (b === 1n ? a : (a * inverseModulo(b, prime)) % prime),
});

/** The first prime above `bound` of the form 4k + 3, for which Euler's test is the strong one. */
export function primeAbove(bound) {
  const passes = (n) =>
    [2n, 3n, 5n, 7n, 11n].every((base) => [1n, n - 1n].includes(powerIn(integersModulo(n), base, n / 2n)));
  let candidate = (bound + 12n) | 3n;
  while (!passes(candidate)) candidate += 4n;
  return candidate;
}

export const polynomialsModulo = (prime) => polynomialsOver(integersModulo(prime));

/** The irreducible factors of a monic polynomial that has no repeated factor modulo `prime`. */
export function factorModulo(polynomial, prime) {
  const ring = polynomialsModulo(prime);
  const powerModulo = (base, count, modulus) =>
    powerIn({ one: ring.one, mul: (a, b) => ring.divide(ring.mul(a, b), modulus)[1] }, base, count);
  let seed = 1n;
  const random = () => (seed = (seed * 48271n) % 2147483647n) % prime;

  function splitEqualDegrees(p, degree) {
    if (p.length - 1 <= degree) return p.length > 1 ? [p] : [];
    for (;;) {
      const half = powerModulo(ring.trimmed(p.slice(1).map(random)), prime ** BigInt(degree) / 2n, p);
      const part = ring.gcd(p, ring.add(half, ring.one));
      if (part.length > 1 && part.length < p.length)
        return [part, ring.quotient(p, part)].flatMap((factor) => splitEqualDegrees(factor, degree));
    }
  }

  const x = [0n, 1n];
  const factors = [];
  let [rest, frobenius] = [polynomial, x];
  for (let degree = 1; 2 * degree < rest.length; degree++) {
    frobenius = powerModulo(frobenius, prime, rest);
    const ofThisDegree = ring.gcd(rest, ring.add(frobenius, ring.neg(x)));
    factors.push(...splitEqualDegrees(ofThisDegree, degree));
    rest = ring.quotient(rest, ofThisDegree);
  }
  return rest.length > 1 ? [...factors, rest] : factors;
}
