import { horner } from '../data/polynomials.js';
import { sortedBy } from '../vectors.js';
import { interpolator } from './interpolator.js';

export const knotsOf = (points, ar) => sortedBy(({ x }) => x, points, ar);

/** The index of the piece that serves `x`. The end pieces also serve beyond the data. */
function pieceFor(x, knots, ar) {
  let i = 0;
  while (i < knots.length - 2 && !ar.lt(x, knots[i + 1].x)) i++;
  return i;
}

export function splineAt(x, { knots, pieces }, ar) {
  const i = pieceFor(x, knots, ar);
  return horner(pieces[i], ar.sub(x, knots[i].x), ar);
}

/** Each interval's width `h`, and the slope `m` of the chord across it. */
export const chordsOf = (knots, ar) =>
  knots.slice(1).map(({ x, y }, i) => {
    const h = ar.sub(x, knots[i].x);
    return { h, m: ar.div(ar.sub(y, knots[i].y), h) };
  });

/** `*piecesOf(knots, work)` gives each interval's coefficients, in powers of x − xᵢ. */
export const spline = ({ id, piecesOf }) =>
  interpolator({
    id,
    *solve({ points, at }, work) {
      const { ar, record } = work;
      const knots = knotsOf(points, ar);
      if (knots.some((knot, i) => knot !== points[i])) record('sort', {});
      const pieces = yield* piecesOf(knots, work);
      pieces.forEach((_, i) => record('piece', {}, { i }));
      if (at) record('value', {}, { i: pieceFor(at, knots, ar) });
      return { pieces, value: at && splineAt(at, { knots, pieces }, ar) };
    },
    // A piece starts on its knot by construction, so each knot is tested with the piece that ends there.
    asWritten(points, { result: { pieces } }, ar) {
      const knots = knotsOf(points, ar);
      return (x, index) => {
        const i = Math.max(knots.indexOf(points[index]) - 1, 0);
        return horner(pieces[i], ar.sub(x, knots[i].x), ar);
      };
    },
  });
