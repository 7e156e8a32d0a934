// Polynomial arithmetic, written once for any coefficients. A polynomial is the array of its coefficients from
// the constant up, with no leading zeros. Polynomials over polynomials give several variables.
import { spend } from '../core/index.js';
import { gcd } from '../core/integers.js';

/** Also the plainest statement of a ring. `quotient` is null unless exact; dividing by `unit` normalises. */
export const INTEGERS = {
  zero: 0n,
  one: 1n,
  isZero: (a) => a === 0n,
  add: (a, b) => a + b,
  neg: (a) => -a,
  mul: (a, b) => a * b,
  quotient: (a, b) => (a % b === 0n ? a / b : null),
  unit: (a) => (a < 0n ? -1n : 1n),
  gcd,
};

export const leading = (p) => p[p.length - 1];

export function polynomialsOver(ring) {
  function trimmed(p) {
    spend(p.length + 2);
    while (p.length && ring.isZero(leading(p))) p.pop();
    return p;
  }
  const add = (a, b) =>
    a.length < b.length ? add(b, a) : trimmed(a.map((c, k) => (k < b.length ? ring.add(c, b[k]) : c)));
  const scale = (p, factor) => p.map((c) => ring.mul(c, factor));
  const shrink = (p, divisor) => p.map((c) => ring.quotient(c, divisor));

  function addMultiple(target, p, factor, shift) {
    if (ring.isZero(factor)) return;
    spend(p.length * 2);
    for (let k = 0; k < p.length; k++)
      target[k + shift] = ring.add(target[k + shift], ring.mul(p[k], factor));
  }

  function mul(a, b) {
    if (!a.length || !b.length) return [];
    const product = new Array(a.length + b.length - 1).fill(ring.zero);
    a.forEach((c, shift) => addMultiple(product, b, c, shift));
    return product;
  }

  /** `[quotient, remainder]`, or null when a coefficient does not divide. */
  function divide(a, b) {
    const [quotient, rest] = [[], [...a]];
    const lower = b.slice(0, -1);
    for (let shift = a.length - b.length; shift >= 0; shift--) {
      const factor = ring.quotient(rest.pop(), leading(b));
      if (factor === null) return null;
      quotient.push(factor);
      addMultiple(rest, lower, ring.neg(factor), shift);
    }
    return [quotient.reverse(), trimmed(rest)];
  }

  function quotient(a, b) {
    const [whole, rest] = divide(a, b) ?? [];
    return rest?.length === 0 ? whole : null;
  }

  // Over a field, which has no gcd, the primitive part is the monic one.
  const content = (p) =>
    ring.gcd
      ? ring.mul(
          p.reduce((a, b) => ring.gcd(a, b), ring.zero),
          ring.unit(leading(p)),
        )
      : leading(p);
  const primitive = (p) => (p.length ? shrink(p, content(p)) : p);

  /** The remainder up to a constant factor, found without dividing coefficients. */
  function pseudoRemainder(a, b) {
    while (a.length >= b.length) {
      const rest = scale(a.slice(0, -1), leading(b));
      addMultiple(rest, b.slice(0, -1), ring.neg(leading(a)), a.length - b.length);
      a = trimmed(rest);
    }
    return a;
  }

  function greatestDivisor(a, b) {
    if (!a.length || !b.length) return a.length ? a : b;
    const common = ring.gcd ? ring.gcd(content(a), content(b)) : ring.one;
    let [larger, smaller] = [a, primitive(b)];
    while (smaller.length > 1) [larger, smaller] = [smaller, primitive(pseudoRemainder(larger, smaller))];
    return smaller.length ? [common] : scale(larger, common);
  }

  return {
    coefficients: ring,
    zero: [],
    one: [ring.one],
    isZero: (p) => p.length === 0,
    add,
    neg: (p) => p.map(ring.neg),
    mul,
    divide,
    quotient,
    unit: (p) => [ring.unit(leading(p))],
    gcd: greatestDivisor,
    content,
    primitive,
    trimmed,
  };
}

/** base^count by repeated squaring, for a BigInt count. */
export function powerIn({ one, mul }, base, count) {
  let power = one;
  for (const bit of count.toString(2)) {
    power = mul(power, power);
    if (bit === '1') power = mul(power, base);
  }
  return power;
}
