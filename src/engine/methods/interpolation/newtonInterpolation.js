import { recordInParts } from '../../run/recorded.js';
import { coordinatesOf } from '../data/points.js';
import { withRoots } from '../data/polynomials.js';
import { sumOf } from '../vectors.js';
import { interpolator } from './interpolator.js';
import { dividedDifferences, nestedValue } from './newtonForm.js';
import { expand, isExpandedByHand, settleValue } from './polynomial.js';

const LINES_IN_A_STEP = 6;

/** The triangle of a finished run, by columns. */
export function triangleOf(points, steps) {
  const columns = [coordinatesOf(points).ys];
  for (const { kind, values, facts } of steps)
    if (kind === 'differences') (columns[facts.order] ??= []).push(...values.items);
  return columns;
}

function* valueOf({ xs, b }, problem, work) {
  const { ar } = work;
  const terms = [];
  let factors = ar.one;
  for (let k = 0; k < b.length; k++) {
    terms.push(ar.mul(b[k], factors));
    factors = ar.mul(factors, ar.sub(problem.at, xs[k]));
  }
  yield* recordInParts('terms', terms, LINES_IN_A_STEP, work);
  return yield* settleValue(sumOf(terms, ar), problem, work);
}

export const newtonInterpolation = interpolator({
  id: 'newton-interpolation',
  *solve(problem, work) {
    const { points, at } = problem;
    const { ar, record, tabulate } = work;
    const { xs } = coordinatesOf(points);
    const columns = yield* dividedDifferences(points, ar);
    for (let order = 1; order < points.length; order++) {
      tabulate(columns[order]);
      yield* recordInParts('differences', columns[order], LINES_IN_A_STEP, work, { order });
    }
    const b = columns.map(([top]) => top);
    const products = isExpandedByHand(points) ? xs.map((_, k) => withRoots(xs.slice(0, k), ar)) : [];
    record('form', { products });
    if (products.length > 2) record('products', {});
    const coefficients = yield* expand(points, work);
    return { coefficients, value: at && (yield* valueOf({ xs, b }, problem, work)) };
  },
  asWritten(points, { steps }, ar) {
    const form = { xs: coordinatesOf(points).xs, b: triangleOf(points, steps).map(([top]) => top) };
    return (x) => nestedValue(form, x, ar);
  },
});
