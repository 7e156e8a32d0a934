// Exact roots of polynomials. A complex root is always written a + b·i with real a and b.
import {
  I,
  PI,
  ZERO,
  abs,
  add,
  bothSigns,
  byValue,
  call,
  cos,
  div,
  expand,
  factorsOf,
  has,
  isConstant,
  isNonPositive,
  isNumber,
  isZero,
  mul,
  neg,
  num,
  pow,
  signOf,
  sin,
  sqrt,
  sub,
  symbol,
} from '../core/index.js';
import { factorList } from './factorList.js';
import { cancel } from './fractions.js';
import { leading } from './rings.js';
import { coefficientsOf, polynomialOf, polynomials } from './univariate.js';

const T = symbol('#t');
const tidy = (e) => (isConstant(e) ? expand(e) : cancel(e));

export const isReal = (e) => !has(e, I);
/** `[a, b]` of a + b·i. */
export const complexParts = (e) => [0, 1].map((power) => coefficientsOf(expand(e), I)[power] ?? ZERO);

function polarForm(e) {
  const [a, b] = complexParts(e);
  const size = isZero(b) ? abs(a) : sqrt(expand(add(pow(a, 2), pow(b, 2))));
  return [size, mul(signOf(b) || 1, call('acos', div(a, size)))];
}

/** One of the two square roots, with squares taken out: 2a for 4a², 3i for −9. */
export function eitherRoot(e) {
  if (!isReal(e)) {
    const [a, b] = complexParts(e);
    const [size] = polarForm(e);
    return add(sqrt(div(add(size, a), 2)), mul(call('sign', b), sqrt(div(sub(size, a), 2)), I));
  }
  if (signOf(e) === 0) return ZERO;
  if (isNonPositive(e)) return mul(I, eitherRoot(neg(e)));
  if (isConstant(e)) return sqrt(e);
  const { coefficient, factors } = factorList(e);
  const inside = mul(...factors.map(([base, count]) => pow(base, count % 2)));
  const [whole] = factorsOf(sqrt(abs(coefficient))).filter((factor) => !factor.args.length);
  const outside = mul(whole ?? 1, ...factors.map(([base, count]) => pow(base, count >> 1)));
  return mul(outside, sqrt(mul(div(coefficient, pow(whole ?? 1, 2)), inside)));
}

export const discriminantOf = ([c, b, a]) => expand(sub(pow(b, 2), mul(4, a, c)));

function quadraticRoots(p) {
  const [c, b, a] = p;
  if (isZero(b)) return bothSigns(eitherRoot(cancel(div(neg(c), a))));
  return bothSigns(eitherRoot(discriminantOf(p))).map((root) => tidy(div(sub(root, b), mul(2, a))));
}

/** The roots of xⁿ = value, evenly spaced on a circle. */
function binomialRoots(value, degree) {
  const [size, direction] = degree % 2 && isReal(value) ? [value, ZERO] : polarForm(value);
  if (!isConstant(direction)) return null;
  return Array.from({ length: degree }, (_, k) => {
    const angle = div(add(direction, mul(2 * k, PI)), degree);
    return expand(mul(pow(size, num(1, degree)), add(cos(angle), mul(I, sin(angle)))));
  });
}

/** `{ shift, depressed }`: x = t + shift gives the monic polynomial `depressed`, which lacks its second term. */
export function depress(p) {
  const monic = polynomials.primitive(p);
  const shift = div(monic[p.length - 2], 1 - p.length);
  return { shift, depressed: coefficientsOf(polynomialOf(monic, add(T, shift)), T) };
}

// Cardano's formula, or Viète's cosines when all three roots are real.
function cubicRoots([q, p]) {
  const discriminant = expand(add(div(pow(q, 2), 4), div(pow(p, 3), 27)));
  if (signOf(discriminant) < 0) {
    const radius = sqrt(div(p, -3));
    const angle = call('acos', div(q, mul(-2, pow(radius, 3))));
    return [0, 2, 4].map((k) => mul(2, radius, cos(div(add(angle, mul(k, PI)), 3))));
  }
  const cubeRoot = (e) => mul(signOf(e), call('cbrt', abs(e)));
  const [v, u] = bothSigns(sqrt(discriminant)).map((root) => cubeRoot(sub(root, div(q, 2))));
  const imaginary = mul(div(sqrt(3), 2), sub(u, v), I);
  return [add(u, v), ...bothSigns(imaginary).map((part) => add(div(add(u, v), -2), part))];
}

// Ferrari's method: a positive root of the resolvent cubic splits the quartic into two quadratics.
function quarticRoots([r, q, p]) {
  const resolvent = polynomialOf([neg(pow(q, 2)), sub(pow(p, 2), mul(4, r)), mul(2, p), num(1)], T);
  const square = factorList(resolvent)
    .factors.map(([factor]) => coefficientsOf(factor, T))
    .filter(({ length }) => length > 1)
    .sort((a, b) => a.length - b.length)
    .flatMap(rootsOfCoefficients)
    .find((root) => signOf(root) === 1);
  if (!square) return null;
  return bothSigns(sqrt(square)).flatMap((s) =>
    quadraticRoots([div(sub(add(p, square), div(q, s)), 2), s, num(1)]),
  );
}

/** The greatest k such that the polynomial is one in xᵏ. */
export const strideOf = (p) =>
  p.map((_, k) => k).findLast((k) => k > 0 && p.every((c, power) => power % k === 0 || isZero(c)));

/** All the complex roots of a polynomial that need not be factored further, or null. */
export function rootsOfCoefficients(p) {
  if (p.length === 2) return [cancel(div(neg(p[0]), p[1]))];
  if (p.length === 3) return quadraticRoots(p);
  const stride = strideOf(p);
  if (stride > 1) {
    const powers = rootsOfCoefficients(p.filter((_, power) => power % stride === 0));
    const roots = powers?.map((value) =>
      stride === 2 ? bothSigns(eitherRoot(value)) : binomialRoots(value, stride),
    );
    return roots?.every(Boolean) ? roots.flat() : null;
  }
  // With irrational coefficients the general formulas fill pages.
  if (p.length > 5 || !p.every(isNumber)) return null;
  const { shift, depressed } = depress(p);
  const general = p.length === 4 ? cubicRoots : quarticRoots;
  const roots = strideOf(depressed) > 1 ? rootsOfCoefficients(depressed) : general(depressed);
  return roots?.map((root) => add(root, shift)) ?? null;
}

/** How many distinct real roots there are, by Sturm's theorem; null when a sign cannot be told. */
export function countRealRoots(p) {
  const chain = [p, p.slice(1).map((c, power) => mul(c, power + 1))];
  while (leading(chain).length) chain.push(polynomials.neg(polynomials.divide(...chain.slice(-2))[1]));
  if (!chain.slice(0, -1).every((q) => signOf(leading(q)))) return null;
  const changesAt = (end) =>
    chain
      .slice(0, -1)
      .map((q) => signOf(leading(q)) * end ** (q.length - 1))
      .filter((sign, index, signs) => index > 0 && sign !== signs[index - 1]).length;
  return changesAt(-1) - changesAt(1);
}

/** The distinct real roots of a polynomial in x, rising when they are constants; null unless all are found. */
export function realRoots(e, x) {
  if (!coefficientsOf(e, x)?.length) return null;
  const lists = factorList(e)
    .factors.filter(([factor]) => has(factor, x))
    .map(([factor]) => coefficientsOf(factor, x))
    .map((p) => (p.every(isConstant) && countRealRoots(p) === 0 ? [] : rootsOfCoefficients(p)));
  return lists.every(Boolean) ? lists.flat().filter(isReal).sort(byValue) : null;
}
