import { without } from '../../lists.js';
import { recordedValues } from '../../run/recorded.js';
import { coordinatesOf } from '../data/points.js';
import { withRoots } from '../data/polynomials.js';
import { dot, productOf } from '../vectors.js';
import { interpolator } from './interpolator.js';
import { expand, isExpandedByHand, settleValue } from './polynomial.js';

/** ∏ (x − xⱼ) over j ≠ i */
function numeratorAt(x, xs, i, ar) {
  const factors = without(xs, i).map((node) => ar.sub(x, node));
  return productOf(factors, ar);
}

export const lagrange = interpolator({
  id: 'lagrange',
  *solve(problem, work) {
    const { points, at } = problem;
    const { ar, record, tabulate } = work;
    const { xs, ys } = coordinatesOf(points);
    const weights = [];
    for (let i = 0; i < points.length; i++) {
      const numerator = isExpandedByHand(points) ? withRoots(without(xs, i), ar) : null;
      const denominator = numeratorAt(xs[i], xs, i, ar);
      const weight = at && ar.div(numeratorAt(at, xs, i, ar), denominator);
      const term = at && ar.mul(ys[i], weight);
      record('basis', { numerator, denominator, weight, term }, { i });
      tabulate([denominator, weight, term]);
      weights.push(weight);
      yield;
    }
    record('form', {});
    const coefficients = yield* expand(points, work);
    return { coefficients, value: at && (yield* settleValue(dot(ys, weights, ar), problem, work)) };
  },
  asWritten(points, { steps }, ar) {
    const { xs, ys } = coordinatesOf(points);
    const basis = recordedValues('basis', steps);
    return (x, i) => ar.mul(ys[i], ar.div(numeratorAt(x, xs, i, ar), basis[i].denominator));
  },
});
