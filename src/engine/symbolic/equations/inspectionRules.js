// Equations that no rewriting solves, but whose solutions can be seen, and proved to be the only ones.
import {
  E,
  PI,
  UNDEFINED,
  asPower,
  derivative,
  div,
  has,
  isCall,
  isInteger,
  isNonNegative,
  isNonPositive,
  isPower,
  isZero,
  mul,
  num,
  signOf,
  substitute,
  symbolsOf,
  valueAt,
  varyingParts,
} from '../core/index.js';
import { linearIn } from '../polynomials/index.js';
import { knownSignOf } from './shapes.js';

const SMOOTH = ['sin', 'cos', 'atan', 'sinh', 'cosh', 'tanh', 'asinh'];
const HIGHEST_ORDER = 3;
const GUESSES = [...Array.from({ length: 41 }, (_, k) => num(k - 20, 2)), E, div(1, E), PI];

export const neverZeroRule = ({ e }) =>
  signOf(e) && { name: signOf(e) > 0 ? 'always-positive' : 'always-negative', parts: { e } };

function isSmoothOnOneInterval(e, x) {
  const breaks = (part) => {
    const [u, exponent] = isCall(part) ? part.args : asPower(part);
    if (isCall(part, ...SMOOTH)) return false;
    if (isCall(part) && part.name !== 'ln') return true;
    if (signOf(u) === 1 || (isPower(part) && isInteger(exponent) && exponent.n > 0n)) return false;
    return !linearIn(u, x) || (isPower(part) && exponent.d !== 2n);
  };
  return !varyingParts(e, x, (part) => isCall(part) || isPower(part)).some(breaks);
}

const vanishesAt = (e, x) => (point) =>
  Math.abs(valueAt(e, { [x.name]: valueAt(point) })) < 1e-6 && signOf(substitute(e, x, point)) === 0;

// By Rolle's theorem, a function whose nth derivative keeps one sign has at most n zeros.
export function inspectionRule({ e, x }) {
  if (symbolsOf(e).length !== 1 || !has(e, x) || !isSmoothOnOneInterval(e, x)) return null;
  const roots = GUESSES.filter(vanishesAt(e, x));
  const slope = derivative(e, x);
  for (
    let order = 1, last = slope;
    order <= HIGHEST_ORDER && !isZero(last);
    order++, last = derivative(last, x)
  ) {
    const signed = substitute(last, x, knownSignOf(x, e));
    if (!isNonNegative(signed) && !isNonPositive(signed)) continue;
    if (roots.length === order)
      return { name: order === 1 ? 'monotonic' : 'rolle', roots, parts: { n: order, derivative: last } };
    const turn = order === 2 && GUESSES.find(vanishesAt(slope, x));
    const extreme = turn ? substitute(e, x, turn) : UNDEFINED;
    const clearance = signOf(mul(isNonNegative(signed) ? 1 : -1, extreme));
    if (clearance === 0 || clearance === 1)
      return { name: 'extreme-value', roots: clearance ? [] : [turn], parts: { e, x, turn, extreme } };
  }
  return null;
}
