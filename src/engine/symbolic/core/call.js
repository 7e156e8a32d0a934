import { FUNCTIONS } from '../../expression/functions.js';
import { abs, add, div, exp, mul, neg, pow, sqrt, sub } from './build.js';
import {
  E,
  ONE,
  UNDEFINED,
  ZERO,
  asPower,
  compound,
  exprOf,
  factorsOf,
  isCall,
  isConstant,
  isInteger,
  isNumber,
  isOne,
  isPower,
  isZero,
  num,
  splitCoefficient,
} from './expr.js';
import { factorial, gcd, primeFactors } from './integers.js';
import { looksNegative } from './order.js';
import { isNonNegative, isNonPositive, signOf } from './sign.js';
import { RATIOS, inverseValue, trigonometricValue } from './trigonometry.js';

const EVEN = ['cos', 'sec', 'cosh', 'sech'];
const ODD = 'sin tan cot csc sinh tanh coth csch asin atan acsc asinh atanh sign'.split(' ');

export const TRIGONOMETRIC = Object.keys(RATIOS);
export const HYPERBOLIC = TRIGONOMETRIC.map((name) => `${name}h`);

/** A hyperbolic function of u, written with exponentials. */
export function hyperbolicByDefinition(name, u) {
  const [rising, falling] = [exp(u), exp(neg(u))];
  return RATIOS[name.slice(0, -1)](div(sub(rising, falling), 2), div(add(rising, falling), 2));
}

// ln 8 is 3 ln 2, and ln(1/2) is −ln 2.
function logarithmOfRational(u) {
  if (isOne(u)) return ZERO;
  if (u.n < u.d) return neg(ln(div(1, u)));
  const degree = [...primeFactors(u.n), ...primeFactors(u.d)].map(([, count]) => count).reduce(gcd);
  return degree > 1n && mul(degree, ln(pow(u, num(1, degree))));
}

function logarithm(u) {
  if (u === E) return ONE;
  if (isNonPositive(u)) return UNDEFINED;
  if (isNumber(u)) return logarithmOfRational(u);
  if (isPower(u) && signOf(u.args[0]) === 1) return mul(u.args[1], ln(u.args[0]));
  const exponential = isConstant(u) && factorsOf(u).find((factor) => asPower(factor)[0] === E);
  return exponential && add(ln(exponential), ln(div(u, exponential)));
}

const SPECIAL_VALUES = {
  sqrt,
  exp,
  abs,
  ln: logarithm,
  cbrt: (u) => pow(u, num(1, 3)),
  sign: (u) => signOf(u) !== null && num(signOf(u)),
  factorial: (u) => isNumber(u) && (isInteger(u) && u.n >= 0n ? num(factorial(u.n)) : UNDEFINED),
  asinh: (u) => (isCall(u, 'sinh') ? u.args[0] : isZero(u) && ZERO),
  acosh: (u) => (signOf(sub(u, 1)) === -1 ? UNDEFINED : isOne(u) && ZERO),
  atanh: (u) => (isNonNegative(sub(abs(u), 1)) ? UNDEFINED : isZero(u) && ZERO),
};

function specialValue(name, u) {
  if (SPECIAL_VALUES[name]) return SPECIAL_VALUES[name](u);
  if (RATIOS[name]) return trigonometricValue(name, u, call);
  if (!HYPERBOLIC.includes(name)) return inverseValue(name, u, call);
  if (isCall(u) && u.name === FUNCTIONS[name].inverse) return u.args[0];
  return (isZero(u) || isCall(splitCoefficient(u)[1], 'ln')) && hyperbolicByDefinition(name, u);
}

const isNegated = (u) => (isConstant(u) ? signOf(u) === -1 : looksNegative(u));

/** A function of the shared table at an argument. sqrt, cbrt and exp become powers; log is ln/ln. */
export function call(name, argument) {
  const u = exprOf(argument);
  if (u === UNDEFINED) return u;
  const value = specialValue(name, u);
  if (value) return value;
  if (EVEN.includes(name) && isNegated(u)) return call(name, neg(u));
  if (ODD.includes(name) && isNegated(u)) return neg(call(name, neg(u)));
  return compound('call', [u], name);
}

export const [ln, sin, cos, tan] = ['ln', 'sin', 'cos', 'tan'].map((name) => (u) => call(name, u));
