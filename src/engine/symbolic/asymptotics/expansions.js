// An expansion is `{ terms, error }`: terms `{ c, scale }`, the largest first, and the scale that bounds what was
// left out (null when nothing was). A coefficient holds x only where it is bounded, as sin x is at ∞.
import {
  ONE,
  UNDEFINED,
  ZERO,
  boundsOf,
  div,
  exp,
  has,
  isConstant,
  isInteger,
  isNumber,
  isZero,
  ln,
  mul,
  pow,
  signOf,
  splitConstant,
  symbol,
  termsOf,
  valueAt,
} from '../core/index.js';
import { taylorCoefficients } from '../series/powerSeries.js';
import {
  NOT_REAL,
  TOO_FEW_TERMS,
  UNDECIDED,
  UNIT,
  compareScales,
  growthOf,
  inScaleOrder,
  logOf,
  multiplyScales,
  scalePower,
  stuck,
} from './scales.js';

const LARGEST_MULTIPLIED_POWER = 4n;
const CLEAR_OF_ZERO = 1e-9;

export const single = (c, scale = UNIT) => ({ terms: isZero(c) ? [] : [{ c, scale }], error: null });
export const isNothing = ({ terms, error }) => !terms.length && !error;
export const leadOf = ({ terms, error }) => terms[0] ?? stuck(error ? TOO_FEW_TERMS : NOT_REAL);
const sizeOf = ({ terms, error }) => terms[0]?.scale ?? error;

/** The sign of a coefficient that stays away from 0, else null. */
export function steadySign(c, x) {
  if (!has(c, x)) return signOf(c);
  const [low, high] = boundsOf(c);
  return low > CLEAR_OF_ZERO || high < -CLEAR_OF_ZERO ? Math.sign(low) : null;
}

/** u as `{ large: terms that grow, constant: Expr, small: the expansion of what vanishes }`. */
export function splitBySize({ terms, error }) {
  if (error && growthOf(error) >= 0) stuck(TOO_FEW_TERMS);
  const [large, level, small] = [1, 0, -1].map((growth) =>
    terms.filter(({ scale }) => growthOf(scale) === growth),
  );
  return { large, constant: level[0]?.c ?? ZERO, small: { terms: small, error } };
}

/** Arithmetic on expansions in x that keeps `count` terms of each. */
export function expansionArithmetic(x, count) {
  function trimmed(all, errors) {
    const [error = null] = errors.filter(Boolean).sort((a, b) => compareScales(b, a));
    const terms = inScaleOrder(all.filter(({ scale }) => !error || compareScales(scale, error) > 0));
    if (terms.some(({ c }) => c === UNDEFINED)) stuck(NOT_REAL);
    if (terms.some(({ c }) => termsOf(c).some(isUnbounded))) stuck(UNDECIDED);
    return { terms: terms.slice(0, count), error: terms[count]?.scale ?? error };
  }
  const isUnbounded = (c) => has(c, x) && !boundsOf(splitConstant(c, x)[1]).every(Number.isFinite);

  const sum = (...parts) =>
    trimmed(
      parts.flatMap(({ terms }) => terms),
      parts.map(({ error }) => error),
    );

  function product(a, b) {
    if (isNothing(a) || isNothing(b)) return single(ZERO);
    return trimmed(
      a.terms.flatMap((u) =>
        b.terms.map((v) => ({ c: mul(u.c, v.c), scale: multiplyScales(u.scale, v.scale) })),
      ),
      [a.error && multiplyScales(a.error, sizeOf(b)), b.error && multiplyScales(b.error, sizeOf(a))],
    );
  }

  /** f(center + small) by the Taylor series of f, or null where it has none. */
  function taylor(f, center, small) {
    if (isNothing(small)) return sum(single(f(center)));
    const y = symbol('_');
    const coefficients = taylorCoefficients(f(y), y, center, count);
    if (!coefficients) return null;
    const powers = [single(ONE)];
    while (powers.length <= count) powers.push(product(powers[powers.length - 1], small));
    const rest = { terms: [], error: scalePower(sizeOf(small), count + 1) };
    return sum(...coefficients.map((c, k) => product(single(c), powers[k])), rest);
  }

  /** f(u/lead), where u/lead tends to 1. */
  function relative(f, u) {
    const { c, scale } = leadOf(u);
    const rest = { terms: u.terms.slice(1), error: u.error };
    if (!isNothing(rest) && has(c, x) && !steadySign(c, x)) stuck(UNDECIDED);
    return taylor(f, ONE, product(rest, single(div(1, c), scalePower(scale, -1))));
  }

  function power(u, p) {
    if (isInteger(p) && p.n > 0n && p.n <= LARGEST_MULTIPLIED_POWER)
      return new Array(valueAt(p)).fill(u).reduce(product);
    if (isNothing(u)) return sum(single(pow(0, p)));
    const { c, scale } = leadOf(u);
    if (!isNumber(p) && signOf(c) === -1) stuck(isConstant(p) ? NOT_REAL : UNDECIDED);
    return product(
      single(pow(c, p), scalePower(scale, p)),
      relative((y) => pow(y, p), u),
    );
  }

  function logarithm(u) {
    const { c, scale } = leadOf(u);
    return sum(single(ln(c)), { terms: logOf(scale) }, relative(ln, u));
  }

  function exponential(u) {
    const { large, constant, small } = splitBySize(u);
    if (large.some(({ c }) => has(c, x))) stuck(UNDECIDED);
    return product(single(exp(constant), { log: large }), taylor(exp, ZERO, small));
  }

  return { sum, product, power, logarithm, exponential, taylor };
}
