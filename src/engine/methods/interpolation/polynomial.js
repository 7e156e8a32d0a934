// Lagrange and Newton build the same polynomial, so they share how it is multiplied out and evaluated.
import { recordInParts } from '../../run/recorded.js';
import { coordinatesOf } from '../data/points.js';
import { plusMultiple, timesFactor } from '../data/polynomials.js';
import { sortedBy } from '../vectors.js';
import { dividedDifferences, nestedValue } from './newtonForm.js';

const MOST_POINTS_BY_HAND = 8;
const TERMS_IN_A_STEP = 16;

/** Whether the steps multiply out each product, as a student would. */
export const isExpandedByHand = (points) => points.length <= MOST_POINTS_BY_HAND;

/** Newton's form with the nearest points first: the order that loses least to rounding around `centre`. */
function* formAround(centre, points, ar) {
  const nearestFirst = sortedBy(({ x }) => ar.abs(ar.sub(x, centre)), points, ar);
  const columns = yield* dividedDifferences(nearestFirst, ar);
  return { xs: coordinatesOf(nearestFirst).xs, b: columns.map(([top]) => top) };
}

/** Records and gives the coefficients of the powers of x. */
export function* expand(points, work) {
  const { ar, record } = work;
  const { xs, b } = yield* formAround(ar.zero, points, ar);
  let coefficients = [];
  for (let k = points.length - 1; k >= 0; k--) {
    coefficients = plusMultiple(timesFactor(coefficients, xs[k], ar), b[k], [ar.one], ar);
    yield;
  }
  if (isExpandedByHand(points))
    yield* recordInParts('collect', coefficients, Math.floor(TERMS_IN_A_STEP / points.length), work);
  record('expanded', {});
  return coefficients;
}

/** Records and gives P(at): the method's own `total`, unless its terms cancelled too many digits. */
export function* settleValue(total, { points, at }, { ar, record }) {
  const value = ar.isSound(total) ? total : nestedValue(yield* formAround(at, points, ar), at, ar);
  record('value', { total, value });
  return value;
}
