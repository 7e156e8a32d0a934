import {
  I,
  UNDEFINED,
  ZERO,
  asPower,
  has,
  isConstant,
  isNumber,
  isPositiveSymbol,
  num,
  same,
  splitCoefficient,
  termsOf,
} from './expr.js';
import { valueAt } from './numeric.js';
import { preciseValueOf } from './precise.js';
import { plus, raised, times } from './rational.js';

// Bounds are `[low, high]`. TINY stands for "above zero, but by no known amount".
const TINY = Number.MIN_VALUE;
const ANY = [-Infinity, Infinity];
const NOT_NEGATIVE = [0, Infinity];
const POSITIVE = [TINY, Infinity];
const QUARTER_TURNS = [-Math.PI / 2, Math.PI / 2];
const RANGES = {
  sin: [-1, 1],
  cos: [-1, 1],
  tanh: [-1, 1],
  sign: [-1, 1],
  asin: QUARTER_TURNS,
  atan: QUARTER_TURNS,
  acos: [0, Math.PI],
  acot: [TINY, Math.PI],
  cosh: [1, Infinity],
  sech: [TINY, 1],
  factorial: [1, Infinity],
  acosh: NOT_NEGATIVE,
};
const KEEP_SIGN = ['sinh', 'tanh', 'asin', 'atan', 'asinh', 'atanh'];

function signOfConstant(e) {
  if (e === UNDEFINED || has(e, I)) return null;
  const value = valueAt(e);
  const scale = termsOf(e).reduce((total, term) => total + Math.abs(valueAt(term)), 1);
  if (Math.abs(value) > 1e-7 * scale) return Math.sign(value);
  const precise = preciseValueOf(e);
  const sign = precise?.ar.sign(precise.value);
  return Number.isInteger(sign) ? sign : null;
}

const spanOf = (values) => [Math.min(...values), Math.max(...values)];
const scaled = (a, b) => (a === 0 || b === 0 ? 0 : a * b || Math.sign(a) * Math.sign(b) * TINY);

function powerBounds(base, exponent) {
  const [low, high] = boundsOf(base);
  if (low > 0 && isConstant(base)) return spanOf(boundsOf(exponent).map((end) => low ** end || TINY));
  if (!isNumber(exponent)) return low < 0 ? ANY : [low > 0 ? TINY : 0, Infinity];
  const raise = (size) => size ** valueAt(exponent) || (size === 0 ? 0 : TINY);
  const sizes = spanOf([Math.max(low, -high, 0), Math.max(-low, high)].map(raise));
  if (low >= 0 || exponent.n % 2n === 0n || exponent.d % 2n === 0n) return sizes;
  return high <= 0 ? [-sizes[1], -sizes[0]] : [-sizes[1], sizes[1]];
}

function callBounds({ name, args }) {
  const [low, high] = boundsOf(args[0]);
  if (name === 'ln') return [low > TINY ? Math.log(low) : -Infinity, high > 0 ? Math.log(high) : Infinity];
  if (name === 'abs') return [Math.max(low, -high, 0), Math.max(-low, high)];
  const [least, most] = RANGES[name] ?? ANY;
  if (!KEEP_SIGN.includes(name)) return [least, most];
  return [low >= 0 ? Math.min(low, TINY) : least, high <= 0 ? Math.max(high, -TINY) : most];
}

// a·u² + b·u + c has its extreme value at the vertex.
function quadraticBounds(sum) {
  const c = sum.args.find(isNumber) ?? ZERO;
  const terms = sum.args.filter((term) => term !== c).map(splitCoefficient);
  if (terms.length !== 2) return ANY;
  for (const [[a, square], [b, single]] of [terms, [terms[1], terms[0]]]) {
    const [[u, twice], [v, once]] = [square, single].map(asPower);
    if (!same(u, v) || !isNumber(once) || !same(twice, plus(once, once))) continue;
    const extreme = valueAt(plus(c, times(times(b, b), raised(times(num(-4), a), -1n))));
    return a.n > 0n ? [extreme, Infinity] : [-Infinity, extreme];
  }
  return ANY;
}

// What is left of a cancellation is rounding, and tells nothing about the sign.
const total = (a, b) => (Math.abs(a + b) < 1e-12 * Math.abs(a) ? 0 : a + b);

function sumBounds(sum) {
  const [low, high] = sum.args.map(boundsOf).reduce(([a, b], [c, d]) => [total(a, c), total(b, d)]);
  const [least, most] = quadraticBounds(sum);
  return [Math.max(low, least), Math.min(high, most)];
}

/** Doubles `[low, high]` that enclose, up to rounding, every real value that `e` takes. */
export function boundsOf(e) {
  if (isConstant(e)) {
    const sign = signOf(e);
    const value = sign * (Math.abs(valueAt(e)) || TINY);
    return sign === null ? ANY : [value, value];
  }
  switch (e.kind) {
    case 'sum':
      return sumBounds(e);
    case 'product':
      return e.args.map(boundsOf).reduce((a, b) => spanOf(a.flatMap((u) => b.map((v) => scaled(u, v)))));
    case 'power':
      return powerBounds(...e.args);
    case 'call':
      return callBounds(e);
    default:
      return isPositiveSymbol(e) ? POSITIVE : ANY;
  }
}

/** 1, −1 or 0 when `e` has that sign wherever it is defined, else null. */
export function signOf(e) {
  if (isNumber(e)) return e.n < 0n ? -1 : Number(e.n > 0n);
  if (isConstant(e)) return signOfConstant(e);
  const [low, high] = boundsOf(e);
  if (low > 0) return 1;
  return high < 0 ? -1 : null;
}

export const isNonNegative = (e) => boundsOf(e)[0] >= 0;
export const isNonPositive = (e) => boundsOf(e)[1] <= 0;
