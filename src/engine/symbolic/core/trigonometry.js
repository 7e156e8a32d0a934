// Exact values of the trigonometric functions and their inverses. `call` is handed in to avoid a cycle.
import { double } from '../../arithmetic/double.js';
import { FUNCTIONS, functionIn } from '../../expression/functions.js';
import { add, div, mul, neg, pow, sqrt, sub } from './build.js';
import {
  HALF,
  ONE,
  PI,
  UNDEFINED,
  ZERO,
  coefficientOf,
  isCall,
  isConstant,
  isInteger,
  isZero,
  num,
  splitCoefficient,
  termsOf,
} from './expr.js';
import { valueAt } from './numeric.js';
import { floor } from './rational.js';
import { signOf } from './sign.js';

/** Each function in terms of the sine and the cosine of its angle. */
export const RATIOS = {
  sin: (sine) => sine,
  cos: (sine, cosine) => cosine,
  tan: (sine, cosine) => div(sine, cosine),
  cot: (sine, cosine) => div(cosine, sine),
  sec: (sine, cosine) => div(1, cosine),
  csc: (sine) => div(1, sine),
};

export const RECIPROCALS = { sin: 'csc', cos: 'sec', tan: 'cot', cot: 'tan', sec: 'cos', csc: 'sin' };

// f(u + π/2) is sign·g(u).
const QUARTER_TURN = {
  sin: [1, 'cos'],
  cos: [-1, 'sin'],
  tan: [-1, 'cot'],
  cot: [-1, 'tan'],
  sec: [-1, 'csc'],
  csc: [1, 'sec'],
};

// Values from 0 to π/2, by steps of π/12.
const [ROOT_2, ROOT_3, ROOT_6] = [2, 3, 6].map(sqrt);
const [LESSER, GREATER] = [sub(ROOT_6, ROOT_2), add(ROOT_6, ROOT_2)];
const SINES = [ZERO, div(LESSER, 4), HALF, div(ROOT_2, 2), div(ROOT_3, 2), div(GREATER, 4), ONE];
const TANGENTS = [ZERO, sub(2, ROOT_3), div(ROOT_3, 3), ONE, ROOT_3, add(2, ROOT_3), UNDEFINED];
const SECANTS = [ONE, LESSER, div(2, ROOT_3), ROOT_2, num(2), GREATER, UNDEFINED];
const mirrored = (values) => [...values].reverse();
const TABLE = {
  sin: SINES,
  cos: mirrored(SINES),
  tan: TANGENTS,
  cot: mirrored(TANGENTS),
  sec: SECANTS,
  csc: mirrored(SECANTS),
};

const otherLeg = (u) => sqrt(sub(1, pow(u, 2)));
const overHypotenuse = (leg, u) => div(leg, sqrt(add(1, pow(u, 2))));
const SINE_AND_COSINE = {
  asin: (u) => [u, otherLeg(u)],
  acos: (u) => [otherLeg(u), u],
  atan: (u) => [overHypotenuse(u, u), overHypotenuse(1, u)],
  acot: (u) => [overHypotenuse(1, u), overHypotenuse(u, u)],
  asec: (u) => SINE_AND_COSINE.acos(div(1, u)),
  acsc: (u) => SINE_AND_COSINE.asin(div(1, u)),
};

export function trigonometricValue(name, angle, call) {
  if (isCall(angle) && SINE_AND_COSINE[angle.name])
    return RATIOS[name](...SINE_AND_COSINE[angle.name](angle.args[0]));
  const turn = termsOf(angle).find((term) => splitCoefficient(term)[1] === PI) ?? ZERO;
  const isPure = turn === angle || isZero(angle);
  const quarters = mul(2, coefficientOf(turn));
  const steps = mul(6, quarters);
  const isInTable = isPure && isInteger(steps);
  if (!isInTable && !isInteger(quarters)) return null;
  const whole = floor(quarters);
  if (whole === 0n) return isInTable ? TABLE[name][Number(steps.n)] : null;
  let [sign, turned] = [1, name];
  for (let count = whole & 3n; count > 0n; count--)
    [sign, turned] = [sign * QUARTER_TURN[turned][0], QUARTER_TURN[turned][1]];
  return mul(sign, call(turned, sub(angle, mul(num(whole, 2), PI))));
}

export function inverseValue(name, u, call) {
  if (!isConstant(u)) return null;
  const angle = functionIn(double, name)(valueAt(u));
  if (Number.isNaN(angle)) return UNDEFINED;
  const direct = Object.keys(RATIOS).find((ratio) => FUNCTIONS[ratio].inverse === name);
  // The angle may be a multiple of π/120, or differ by one from ±v when u is direct(v).
  const offsets = isCall(u, direct) ? [u.args[0], neg(u.args[0])] : [ZERO];
  return offsets
    .map((offset) => add(offset, mul(num(Math.round(((angle - valueAt(offset)) * 120) / Math.PI), 120), PI)))
    .find((guess) => Math.abs(valueAt(guess) - angle) < 1e-7 && signOf(sub(call(direct, guess), u)) === 0);
}
