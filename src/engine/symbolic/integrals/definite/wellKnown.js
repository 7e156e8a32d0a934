// Families of definite integrals that have a known value although they have no elementary antiderivative.
import {
  E,
  HALF,
  INF,
  MINUS_INF,
  ONE,
  PI,
  ZERO,
  abs,
  add,
  asPower,
  call,
  cos,
  div,
  exp,
  factorsOf,
  isCall,
  isInteger,
  isNumber,
  isZero,
  lettersOf,
  ln,
  mul,
  neg,
  num,
  pow,
  same,
  signOf,
  sin,
  splitConstant,
  sqrt,
  sub,
  valueAt,
  varyingParts,
} from '../../core/index.js';
import { written } from '../../notation.js';
import { firstResult } from '../../results.js';
import { step } from '../../steps.js';
import { zeta } from '../../sums/table.js';
import { exponentOf, quadraticIn } from '../shapes.js';
import { tidyValue } from '../tidy.js';
import { improperEstimate } from './improper.js';
import { bearsOut, preciseValue } from './quadrature.js';

const FADING_REACH = 100;
const FADING_TOLERANCE = 1e-5;
const HIGHEST_ZETA = 30n;

/** Γ(s) for a positive whole or half number. */
function gamma(s) {
  if (!(s.n > 0n) || s.d > 2n) return null;
  if (isInteger(s)) return call('factorial', sub(s, 1));
  const n = sub(s, HALF);
  return div(mul(call('factorial', mul(2, n)), sqrt(PI)), mul(pow(4, n), call('factorial', n)));
}

/** `[a, q]` when `e` is a·x^q for a positive a and a number q. */
function asPositiveMonomial(e, x) {
  const [a, power] = splitConstant(e, x);
  const [base, q] = asPower(power);
  return same(base, x) && isNumber(q) && signOf(a) === 1 ? [a, q] : [];
}

// Each family is given the integrand as xᵖ·g, and answers `[name, value]`.
function gammaIntegral(g, p, x) {
  const [a, q] = asPower(g)[0] === E ? asPositiveMonomial(neg(g.args[1]), x) : [];
  const s = a && div(add(p, 1), q);
  const value = s && gamma(s);
  return value && [isZero(p) && q.key === '2' ? 'gaussian' : 'gamma', div(value, mul(abs(q), pow(a, s)))];
}

function gaussian(g, p, x) {
  const [c, b, a] = (asPower(g)[0] === E && isZero(p) && quadraticIn(neg(g.args[1]), x)) || [];
  return a && signOf(a) === 1 && ['gaussian', mul(sqrt(div(PI, a)), exp(sub(div(mul(b, b), mul(4, a)), c)))];
}

function ofWave(g, p, x) {
  const [wave, count] = asPower(g);
  const [a, q] = isCall(wave, 'sin', 'cos') ? asPositiveMonomial(wave.args[0], x) : [];
  if (!a || q.n < 0n) return null;
  const s = div(add(p, 1), q);
  if (count.key === '1' && same(s, HALF)) return ['fresnel', div(sqrt(div(PI, mul(2, a))), q)];
  const isDirichlet = wave.name === 'sin' && ['1', '2'].includes(count.key) && same(s, sub(1, count));
  return isDirichlet && ['dirichlet', div(PI, mul(2, q, pow(a, s)))];
}

/** A wave under a bell curve, or sin(bx)/x under a decaying exponential. */
function dampedWave(g, p, x) {
  const wave = factorsOf(g).find((factor) => isCall(factor, 'sin', 'cos'));
  const [base, exponent] = wave ? asPower(div(g, wave)) : [];
  if (base !== E) return null;
  const [[a, q], [b, r]] = [neg(exponent), wave.args[0]].map((e) => asPositiveMonomial(e, x));
  const shape = [wave.name, p.key, q?.key, r?.key].join(' ');
  if (shape === 'sin -1 1 1') return ['damped-wave', call('atan', div(b, a))];
  return (
    shape === 'cos 0 2 1' && ['damped-wave', mul(HALF, sqrt(div(PI, a)), exp(div(mul(b, b), mul(-4, a))))]
  );
}

function laplace(g, p, x) {
  const wave = factorsOf(g).find((factor) => isCall(factor, { 0: 'cos', 1: 'sin' }[p.key]));
  const [a, q] = wave ? asPositiveMonomial(wave.args[0], x) : [];
  const [c, b, lead] = (q?.key === '1' && quadraticIn(div(wave, g), x)) || [];
  if (!lead || !isZero(b) || signOf(div(c, lead)) !== 1) return null;
  const width = sqrt(div(c, lead));
  return ['laplace', div(mul(PI, exp(neg(mul(a, width))), pow(width, sub(p, 1))), mul(2, lead))];
}

/** Γ(s)·Σ (±1)ⁿ⁺¹/nˢ, to which 1/(u ∓ 1) leads as a geometric series. */
const geometricValue = (s, sign) =>
  isInteger(div(s, 2)) &&
  s.n > 0n &&
  s.n <= HIGHEST_ZETA &&
  same(abs(sign), ONE) &&
  mul(gamma(s), zeta(valueAt(s)), sign.n > 0n ? sub(1, pow(2, sub(1, s))) : 1);

function planck(g, p, x) {
  const value = geometricValue(add(p, 1), sub(div(1, g), exp(x)));
  return value && ['zeta', value];
}

function dilogarithm(g, p, x) {
  for (const sign of [ONE, neg(ONE)]) {
    const [sum, value] = [add(1, mul(sign, x)), geometricValue(num(2), sign)];
    const forms = [div(ln(x), neg(sum)), div(neg(ln(x)), sum), div(ln(sum), mul(sign, x))];
    const scale = forms.map((form) => div(mul(g, pow(x, p)), form)).find(isNumber);
    if (scale) return ['zeta', mul(scale, value)];
  }
  return null;
}

const logSine = (quarters, waves) => (g, p, x) =>
  isZero(p) && waves.some((wave) => same(g, ln(wave(x)))) && ['log-sine', mul(num(-quarters, 2), PI, ln(2))];

const keyOf = (bounds) => bounds.map(({ key }) => key).join(' ');
const FAMILIES = {
  [keyOf([ZERO, INF])]: [gammaIntegral, ofWave, dampedWave, laplace, planck],
  [keyOf([MINUS_INF, INF])]: [gaussian],
  [keyOf([ZERO, ONE])]: [dilogarithm],
  [keyOf([ZERO, div(PI, 2)])]: [logSine(1, [sin, cos])],
  [keyOf([ZERO, PI])]: [logSine(2, [sin])],
};

// An endless wave is faded out smoothly. What that loses of a wave with a mean goes as 1/reach, and is extrapolated.
function fadedEstimate(f, x, angle) {
  const [a, q] = asPositiveMonomial(angle, x);
  const [near, far] = [FADING_REACH, 2 * FADING_REACH].map((reach) =>
    improperEstimate(mul(f, exp(neg(pow(div(angle, reach), 6)))), x, [
      ZERO,
      pow(div(2 * reach, a), div(1, q)),
    ]),
  );
  return near && far && { value: 2 * far.value - near.value, l1Norm: near.l1Norm };
}

function isBorneOut(value, { f, x, bounds }) {
  if (lettersOf(x, f).length) return true;
  const [wave] = same(bounds[1], INF) ? varyingParts(f, x, (part) => isCall(part, 'sin', 'cos')) : [];
  return wave
    ? bearsOut(fadedEstimate(f, x, wave.args[0]), preciseValue(value), FADING_TOLERANCE)
    : bearsOut(improperEstimate(f, x, bounds), preciseValue(value));
}

export function wellKnown({ f, x, bounds }) {
  const [scale, rest] = splitConstant(f, x);
  const p = exponentOf(rest, x);
  const [name, known] = firstResult(FAMILIES[keyOf(bounds)] ?? [], div(rest, pow(x, p)), p, x) ?? [];
  if (!known || !isBorneOut(known, { f: rest, x, bounds })) return null;
  const value = tidyValue(mul(scale, known));
  return { value, steps: [step(`integrals.${name}`, written.integral(f, x, bounds), value)] };
}
