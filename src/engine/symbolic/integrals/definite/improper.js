// Improper integrals by numbers: each awkward end is mapped to 0, where quadrature can reach it.
import {
  ONE,
  ZERO,
  add,
  asPower,
  derivative,
  div,
  expand,
  factorsOf,
  isExponential,
  isInfinite,
  isReciprocal,
  isSum,
  mul,
  positiveSymbol,
  pow,
  rewrite,
  somePart,
  sub,
  substitute,
  writtenAt,
} from '../../core/index.js';
import { isPolynomial } from '../../polynomials/index.js';
import { isOutOfReach, piecesOf, withSignsOn } from './interval.js';
import { estimate, preciseValue } from './quadrature.js';

const TAIL_PLACES = [-12, -6, -2].map((exponent) => pow(10, exponent));
const TAIL_SHARE = 1e-5;

const isRough = (f, x, end) => isOutOfReach(f, x, end) || isOutOfReach(derivative(f, x), x, end);

function middleOf([a, b]) {
  if (isInfinite(a)) return isInfinite(b) ? ZERO : sub(b, 1);
  return isInfinite(b) ? add(a, 1) : div(add(a, b), 2);
}

// eˣ/(e²ˣ + 1) overflows to ∞/∞, but 1/(eˣ + e⁻ˣ) goes quietly to 0.
function withoutOverflow(f, x) {
  const above = factorsOf(f).find((factor) => isExponential(factor, x));
  const below = factorsOf(f).find((factor) => isSum(asPower(factor)[0]) && isReciprocal(factor));
  if (!above || !below || !somePart(below, (part) => isExponential(part, x))) return f;
  const [sum, count] = below.args;
  return mul(div(f, mul(above, below)), pow(expand(mul(sum, pow(above, div(1, count)))), count));
}

/** The interval as stretches `{ f, end, other, sign }`, each with trouble at its `end` only. */
export function stretchesOf(whole, x, bounds) {
  const pieces = piecesOf(whole, x, bounds);
  return (pieces ?? [bounds]).flatMap((piece) => {
    const f = withoutOverflow(pieces ? withSignsOn(whole, x, piece) : whole, x);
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

// Overflow cuts a divergent tail off, and quadrature then settles. So the tail must be seen to be small.
function overStretch(stretch, x, order) {
  const g = ontoUnitInterval([stretch], x, order);
  const tail = TAIL_PLACES.map((t) => preciseValue(writtenAt(mul(x, g), x, t))).find(
    (size) => !Number.isNaN(size),
  );
  const found = estimate(g, x, [0, 1]);
  return Math.abs(tail) <= TAIL_SHARE * found?.l1Norm ? found : null;
}

/** Like `estimate`, between any bounds. Each stretch must settle alone: in their sum, two infinities could cancel. */
export function improperEstimate(f, x, bounds) {
  const parts = stretchesOf(f, x, bounds).map(
    (stretch) => overStretch(stretch, x, 2) ?? overStretch(stretch, x, 6),
  );
  if (!parts.every(Boolean)) return null;
  return parts.reduce((total, { value, l1Norm }) => ({
    value: total.value + value,
    l1Norm: total.l1Norm + l1Norm,
  }));
}
