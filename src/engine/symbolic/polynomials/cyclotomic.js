// Divisors of xⁿ − 1 fall into very many pieces modulo every prime, so they are factored apart from the rest.
import { magnitude } from '../core/integers.js';
import { ringOf } from './monomials.js';
import { leading } from './rings.js';

const HIGHEST_ORDER = 1000;
const LARGEST_COEFFICIENT = 9n;

/** The least n for which the monic p divides xⁿ − 1, or null. */
function orderOf(p) {
  let power = [1n];
  for (let n = 1; n <= HIGHEST_ORDER && power.every((c) => magnitude(c) <= LARGEST_COEFFICIENT); n++) {
    power = ringOf(1).divide([0n, ...power], p)[1];
    if (power.length === 1 && power[0] === 1n) return n;
  }
  return null;
}

/** The irreducible factors of a divisor of xⁿ − 1, one for each order that its roots have; else null. */
export function cyclotomicFactors(p) {
  const ring = ringOf(1);
  const order = leading(p) === 1n && orderOf(p);
  if (!order) return null;
  const factors = [];
  for (let n = 1, rest = p; rest.length > 1; n++) {
    if (order % n) continue;
    const factor = ring.primitive(ring.gcd([-1n, ...new Array(n - 1).fill(0n), 1n], rest));
    if (factor.length > 1) factors.push(factor);
    rest = ring.quotient(rest, factor);
  }
  return factors;
}
