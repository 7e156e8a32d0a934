import { recordInParts } from '../../run/recorded.js';
import { chordsOf, spline } from './spline.js';

const ROWS_IN_A_STEP = 4;
const SWEEPS_IN_A_STEP = 3;
const LARGEST_MATRIX = 8;

/** At each inner knot the slopes must agree: hᵢ₋₁cᵢ₋₁ + uᵢcᵢ + hᵢcᵢ₊₁ = vᵢ. */
const equationsOf = (chords, ar) =>
  chords.slice(1).map(({ h, m }, before) => ({
    below: chords[before].h,
    u: ar.mul(ar.two, ar.add(chords[before].h, h)),
    above: h,
    v: ar.mul(ar.from(3), ar.sub(m, chords[before].m)),
  }));

/** Thomas's algorithm. Gives c₀ to cₙ, of which the natural ends make the first and the last 0. */
function* solveTridiagonal(equations, work) {
  const { ar } = work;
  const rows = equations.slice(0, 1);
  for (const { below, u, above, v } of equations.slice(1)) {
    const last = rows[rows.length - 1];
    const factor = ar.div(below, last.u);
    rows.push({
      factor,
      u: ar.sub(u, ar.mul(factor, last.above)),
      above,
      v: ar.sub(v, ar.mul(factor, last.v)),
    });
    yield;
  }
  yield* recordInParts('sweep', rows.slice(1), SWEEPS_IN_A_STEP, work);
  const c = [ar.zero];
  for (const { u, above, v } of rows.reverse()) c.unshift(ar.div(ar.sub(v, ar.mul(above, c[0])), u));
  yield* recordInParts('back', rows, ROWS_IN_A_STEP, work);
  return [ar.zero, ...c];
}

export const cubicSpline = spline({
  id: 'cubic-spline',
  *piecesOf(knots, work) {
    const { ar, record } = work;
    const three = ar.from(3);
    const chords = chordsOf(knots, ar);
    yield* recordInParts('chords', chords, ROWS_IN_A_STEP, work);
    record('ends', {});
    const equations = equationsOf(chords, ar);
    yield* recordInParts('equations', equations, ROWS_IN_A_STEP, work);
    if (equations.length > 1 && equations.length <= LARGEST_MATRIX) record('system', {});
    const c = yield* solveTridiagonal(equations, work);
    const pieces = [];
    for (const [i, { h, m }] of chords.entries()) {
      const b = ar.sub(m, ar.div(ar.mul(h, ar.add(ar.mul(ar.two, c[i]), c[i + 1])), three));
      const d = ar.div(ar.sub(c[i + 1], c[i]), ar.mul(three, h));
      pieces.push([knots[i].y, b, c[i], d]);
      yield;
    }
    return pieces;
  },
});
