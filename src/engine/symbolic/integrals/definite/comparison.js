import { INF, MINUS_INF, div, isInfinite, ln, mul, signOf, sub, valueAt } from '../../core/index.js';
import { written } from '../../notation.js';
import { step } from '../../steps.js';
import { SIDES, limitAtEnd } from './ends.js';
import { isOutOfReach } from './interval.js';

/** Divergence without an antiderivative: near an end, f is at least a multiple of a function that diverges there. */
export function byComparison({ f, x, bounds }) {
  const open = [0, 1].filter((index) => isOutOfReach(f, x, bounds[index]));
  for (const index of open) {
    const point = bounds[index];
    const size = isInfinite(point) ? mul(index ? 1 : -1, x) : mul(index ? -1 : 1, sub(x, point));
    for (const g of [div(1, size), div(isInfinite(point) ? 1 : -1, mul(size, ln(size)))]) {
      const ratio = limitAtEnd(div(f, g), x, bounds, index)?.value;
      const sign = ratio && (isInfinite(ratio) ? Math.sign(valueAt(ratio)) : signOf(ratio));
      if (!sign) continue;
      const value = open.length > 1 ? null : sign > 0 ? INF : MINUS_INF;
      const work = [written.equation(written.limit(div(f, g), x, point, SIDES[index]), ratio)];
      const shown = step('integrals.comparison', written.integral(f, x, bounds), value, { g, point }, work);
      return { diverges: true, value, steps: [shown] };
    }
  }
  return null;
}
