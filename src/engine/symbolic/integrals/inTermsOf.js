import { FUNCTIONS } from '../../expression/functions.js';
import {
  HYPERBOLIC,
  TRIGONOMETRIC,
  UNDEFINED,
  ZERO,
  add,
  asPower,
  call,
  div,
  exp,
  has,
  isCall,
  isExponential,
  isInteger,
  isNumber,
  isOne,
  isPower,
  isZero,
  ln,
  mapArgs,
  mul,
  pow,
  same,
  splitConstant,
  sub,
  termsOf,
} from '../core/index.js';
import { coefficientsOf, together } from '../polynomials/index.js';

// With eˣ as u, e^(2x + v) is u²·e^v; with 2ˣ as u, 4ˣ is u².
function replaceExponential({ args: [base, exponent] }, part, value, x) {
  const factors = termsOf(exponent).map((term) => {
    const count = div(mul(term, ln(base)), mul(part.args[1], ln(part.args[0])));
    return isNumber(count) ? pow(value, count) : pow(base, replacePowers(term, part, value, x));
  });
  return mul(...factors);
}

/** `e` with `value` for `part` and with its powers for those of `part`: x⁶ is u³ when x² is u. */
export function replacePowers(e, part, value, x) {
  if (same(e, part)) return value;
  if ([e, part].every((power) => isExponential(power, x) && !has(power.args[0], x)))
    return replaceExponential(e, part, value, x);
  const [[base, exponent], [partBase, unit]] = [e, part].map(asPower);
  const count = same(base, partBase) && div(exponent, unit);
  return count && isInteger(count)
    ? pow(value, count)
    : mapArgs(e, (arg) => replacePowers(arg, part, value, x));
}

// (ax + b)/(cx + d) = value
function solvedFraction(part, value, x) {
  const sides = together(part).map((side) => coefficientsOf(side, x));
  if (!sides.every((side) => side?.length <= 2)) return null;
  const [[b, a = ZERO], [d, c = ZERO]] = sides;
  return [x, div(sub(mul(d, value), b), sub(a, mul(c, value)))];
}

/** Undoes the outermost operation in part = value, when it is one to one, and gives the two new sides. */
function undone(part, value, x) {
  const shift = add(...termsOf(part).filter((term) => !has(term, x)));
  const [scale, rest] = splitConstant(sub(part, shift), x);
  if (!isZero(shift) || !isOne(scale)) return [rest, div(sub(value, shift), scale)];
  const [inner, exponent] = part.args;
  if (isCall(part, 'ln')) return [inner, exp(value)];
  if (isCall(part)) {
    const direct = [...TRIGONOMETRIC, ...HYPERBOLIC].find((name) => FUNCTIONS[name].inverse === part.name);
    return direct && [inner, call(direct, value)];
  }
  if (isExponential(part, x)) return !has(inner, x) && [exponent, div(ln(value), ln(inner))];
  if (isPower(part)) return isInteger(div(1, exponent)) && [inner, pow(value, div(1, exponent))];
  return solvedFraction(part, value, x);
}

/** `e` without x, given that part = value; null when x cannot be removed. */
export function inTermsOf(e, part, value, x) {
  const replaced = replacePowers(e, part, value, x);
  if (!has(replaced, x)) return replaced === UNDEFINED ? null : replaced;
  const sides = undone(part, value, x);
  return sides ? inTermsOf(replaced, ...sides, x) : null;
}
