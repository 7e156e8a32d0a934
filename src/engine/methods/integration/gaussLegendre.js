import { diverged } from '../../run/outcomes.js';
import { integer } from '../../run/params.js';
import { zeroIfNoise } from '../../run/roundingNoise.js';
import { changeOfInterval, gaussPoints } from './gaussRules.js';
import { createSampler, sampleWithCare } from './integrand.js';
import { quadrature, summed } from './quadrature.js';

export const gaussLegendre = quadrature({
  id: 'gauss-legendre',
  further: [integer('n', { min: 2, max: 5, default: '3' })],
  *solve(problem, { ar, record }) {
    const { middle, half } = changeOfInterval(problem.a, problem.b, ar);
    const sample = yield* createSampler(problem, ar);
    record('interval', { middle, half });
    let [sum, bulk] = [ar.zero, ar.zero];
    for (const { t, weight } of gaussPoints(problem.n, ar)) {
      const x = ar.add(middle, ar.mul(half, t));
      const node = sample(x) ?? (yield* sampleWithCare(problem, x, ar));
      if (node.reason) return diverged(node.reason);
      const term = ar.mul(weight, node.fx);
      record('node', { ...node, t, weight, term });
      [sum, bulk] = [ar.add(sum, term), ar.add(bulk, ar.abs(term))];
      yield;
    }
    const value = ar.mul(half, zeroIfNoise(sum, bulk, ar));
    record('total', { value });
    return summed(value, ar);
  },
});
