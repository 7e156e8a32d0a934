import { chordsOf, spline } from './spline.js';

export const linearSpline = spline({
  id: 'linear-spline',
  *piecesOf(knots, { ar }) {
    yield;
    return chordsOf(knots, ar).map(({ m }, i) => [knots[i].y, m]);
  },
});
