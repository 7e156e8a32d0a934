// Definite integrals by numbers: to check an exact value, and to offer Romberg's method when there is none.
import { double } from '../../../arithmetic/double.js';
import { arithmeticOf } from '../../../arithmetic/index.js';
import { refinedIntegral } from '../../../methods/integration/refinedIntegral.js';
import { functionOf } from '../../../run/functionOf.js';
import { finish } from '../../../run/tasks.js';
import {
  ONE,
  ZERO,
  add,
  derivative,
  div,
  expand,
  isInfinite,
  isSum,
  mul,
  positiveSymbol,
  pow,
  rewrite,
  sub,
  substitute,
  treeOf,
  valueIn,
} from '../../core/index.js';
import { isPolynomial } from '../../polynomials/index.js';
import { isOutOfReach, piecesOf, withSignsOn } from './interval.js';

const AIM = 1e-11;
const TOLERANCE = 1e-7;
const MOST_SPLITS = 1500;

/** `{ value, bulk }` between two doubles, where bulk is about ∫|f|; null when it does not settle. */
export function estimate(f, x, [a, b]) {
  const integrand = functionOf(treeOf(f), { ar: double, variables: [x.name] });
  // f is known to be real, so NaN is only ∞/∞ far out in a tail.
  const at = (point) => integrand.at(point) || 0;
  const isEnough = ({ doubt, bulk }) => doubt <= AIM * bulk;
  const found = finish(
    refinedIntegral({ f: { ...integrand, at }, a, b }, double, { isEnough, mostSplits: MOST_SPLITS }),
  );
  return found.doubt <= TOLERANCE * found.bulk ? found : null;
}

/** A double that has not suffered from cancellation, as 9496 − 3493e would. */
export const preciseValue = (e) => arithmeticOf('hp64').toNumber(valueIn(arithmeticOf('hp64'), e));

export const bearsOut = (found, value, tolerance = TOLERANCE) =>
  Boolean(found) && Math.abs(found.value - value) <= tolerance * found.bulk + 1e-60;

const isRough = (f, x, end) => isOutOfReach(f, x, end) || isOutOfReach(derivative(f, x), x, end);

function middleOf([a, b]) {
  if (isInfinite(a)) return isInfinite(b) ? ZERO : sub(b, 1);
  return isInfinite(b) ? add(a, 1) : div(add(a, b), 2);
}

/** The interval as stretches `{ f, end, other, sign }`, each with trouble at its `end` only. */
export function stretchesOf(whole, x, bounds) {
  const pieces = piecesOf(whole, x, bounds);
  return (pieces ?? [bounds]).flatMap((piece) => {
    const f = pieces ? withSignsOn(whole, x, piece) : whole;
    const [atStart, atEnd] = piece.map((end) => isRough(f, x, end));
    const [a, b] = piece;
    const rising = { f, end: a, other: atEnd ? middleOf(piece) : b, sign: 1 };
    const falling = { f, end: b, other: atStart ? middleOf(piece) : a, sign: -1 };
    return atEnd ? [...(atStart ? [rising] : []), falling] : [rising];
  });
}

/**
 * An integrand on [0, 1] with the same integral. Each troublesome end goes to 0, where a high enough `order`
 * flattens it: x = 1/tᵏ reaches ∞, and x = tᵏ smooths a root or a logarithm.
 */
export function ontoUnitInterval(stretches, x, order) {
  const t = positiveSymbol(x.name);
  const terms = stretches.map(({ f, end, other, sign }) => {
    const place = isInfinite(end)
      ? add(other, mul(sign, sub(ONE, pow(t, -order))))
      : add(end, mul(sub(other, end), pow(t, order)));
    // Multiplying out 1 − (1 − t²)² spares it from cancellation.
    const moved = rewrite(
      substitute(f, x, place),
      (part) => isSum(part) && isPolynomial(part, t) && expand(part),
    );
    return mul(sign, moved, derivative(place, t));
  });
  return substitute(add(...terms), t, x);
}

/** Like `estimate`, between any bounds. Each stretch must settle alone: in their sum, two infinities could cancel. */
export function improperEstimate(f, x, bounds) {
  const over = (stretch, order) => estimate(ontoUnitInterval([stretch], x, order), x, [0, 1]);
  const parts = stretchesOf(f, x, bounds).map((stretch) => over(stretch, 2) ?? over(stretch, 1));
  if (!parts.every(Boolean)) return null;
  return parts.reduce((total, { value, bulk }) => ({ value: total.value + value, bulk: total.bulk + bulk }));
}
