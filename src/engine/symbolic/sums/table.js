// The well-known series. Each entry is `{ name, term, start, value, conditions? }`, with its term in the index n.
import {
  HALF,
  MINUS_ONE,
  ONE,
  PI,
  ZERO,
  abs,
  add,
  call,
  div,
  expand,
  isConstant,
  isNonNegative,
  isOne,
  ln,
  looksNegative,
  mul,
  neg,
  num,
  pow,
  same,
  signOf,
  sin,
  sqrt,
  sub,
  symbol,
} from '../core/index.js';
import { written } from '../notation.js';
import { eitherRoot } from '../polynomials/index.js';
import { taylorCoefficients } from '../series/powerSeries.js';
import { belowOne } from './terms.js';

const y = symbol('_');
const coefficientIn = (f, power) => taylorCoefficients(f, y, ZERO, power)[power];
// Euler's values of 1 + 1/2ᵖ + 1/3ᵖ + … for even p, and of 1 − 1/3ᵖ + 1/5ᵖ − … for odd p.
export const zeta = (p) => mul(num(-1, 2), pow(PI, p), coefficientIn(mul(y, call('cot', y)), p));
const beta = (p) => mul(HALF, pow(div(PI, 2), p), coefficientIn(call('sec', y), p - 1));

/** `[sign, z]` with r = sign·z². */
function asSquare(r) {
  const sign = looksNegative(r) ? -1 : 1;
  return [sign, isConstant(r) ? sqrt(mul(sign, r)) : eitherRoot(mul(sign, r))];
}

/** The condition, if one is needed, under which that z is real. */
function withRealRoot(r) {
  const square = looksNegative(r) ? neg(r) : r;
  return isNonNegative(square) ? [] : [written.relation(square, '\\ge', 0)];
}

/** The series of rⁿ/nᵖ. */
export function overWholeNumbers(r, p, n) {
  const entry = (name, sign, value, conditions) => ({
    name,
    term: div(sign, pow(n, p)),
    start: 1,
    value,
    conditions,
  });
  const alternating = pow(-1, add(n, 1));
  if (p === 1 && same(r, MINUS_ONE)) return entry('alternating-harmonic', alternating, ln(2));
  if (p === 1) return belowOne(r) && entry('logarithm-series', pow(r, n), neg(ln(sub(1, r))), belowOne(r));
  if (p % 2 || !isOne(abs(r))) return null;
  return isOne(r)
    ? entry('zeta', ONE, zeta(p))
    : entry('alternating-zeta', alternating, mul(sub(1, pow(2, 1 - p)), zeta(p)));
}

/** The series of rⁿ/(2n + 1)ᵖ. */
export function overOddNumbers(r, p, n) {
  const odd = add(mul(2, n), 1);
  const [sign, z] = asSquare(r);
  const entry = (name, value, conditions) => ({
    name,
    term: mul(pow(sign, n), pow(z, odd), pow(odd, -p)),
    start: 0,
    value,
    conditions,
  });
  if (isOne(r)) return p % 2 === 0 && entry('odd-zeta', mul(sub(1, pow(2, -p)), zeta(p)));
  if (same(r, MINUS_ONE))
    return p % 2 === 1 && entry(p === 1 ? 'arctangent-series' : 'alternating-odd', beta(p));
  if (p > 1 || !belowOne(r)) return null;
  return sign < 0
    ? entry('arctangent-series', call('atan', z), [...belowOne(z), ...withRealRoot(r)])
    : entry('odd-logarithm-series', div(ln(div(add(1, z), sub(1, z))), 2), [
        ...belowOne(z),
        ...withRealRoot(r),
      ]);
}

/** The series of (±1)ⁿ/(n² + a²). */
export function overSquaresPlus(r, square, n) {
  if (!isOne(abs(r)) || signOf(square) !== 1) return null;
  const angle = mul(PI, sqrt(square));
  const value = div(sub(mul(angle, call(isOne(r) ? 'coth' : 'csch', angle)), 1), mul(2, square));
  return { name: 'hyperbolic-fractions', term: div(pow(r, n), add(pow(n, 2), square)), start: 1, value };
}

/** The series of rⁿ/n! for a stride of 1, and of rⁿ/(2n + parity)! for a stride of 2. */
export function overFactorials(r, stride, parity, n) {
  const [sign, z] = stride === 1 ? [1, r] : asSquare(r);
  const name = stride === 1 ? 'exp' : `${parity ? 'sin' : 'cos'}${sign > 0 ? 'h' : ''}`;
  const power = add(mul(stride, n), parity);
  const term = div(mul(pow(sign, n), pow(z, power)), call('factorial', power));
  return {
    name: `${name}-series`,
    term,
    start: 0,
    value: call(name, z),
    conditions: stride === 1 ? [] : withRealRoot(r),
  };
}

const FOURIER_SUMS = {
  'sin 1': (t) => div(sub(PI, t), 2),
  'cos 1': (t) => neg(ln(mul(2, sin(div(t, 2))))),
  'cos 2': (t) => add(zeta(2), mul(num(-1, 2), PI, t), div(pow(t, 2), 4)),
};

/** The series of (±1)ⁿ·sin(θn)/nᵖ or the same with a cosine. The sign (−1)ⁿ adds π to θ. */
export function wavesOverPowers(r, wave, p, n) {
  const turn = add(div(wave.args[0], n), isOne(r) ? ZERO : PI);
  const formula =
    isOne(abs(r)) &&
    signOf(mul(turn, sub(mul(2, PI), turn))) === 1 &&
    isConstant(turn) &&
    FOURIER_SUMS[`${wave.name} ${p}`];
  return (
    formula && {
      name: 'fourier-series',
      term: div(mul(pow(r, n), wave), pow(n, p)),
      start: 1,
      value: expand(formula(turn)),
    }
  );
}
