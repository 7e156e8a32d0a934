import { rootFinder } from './rootFinder.js';

export const modifiedNewton = rootFinder({
  id: 'modified-newton',
  starts: ['x0'],
  *estimates({ f, x0 }, { sub, mul, div, isZero, isFinite }) {
    let from = x0;
    let height = f.at(from);
    for (;;) {
      const slope = f.derivative().at(from);
      const bend = f.derivative().derivative().at(from);
      if (!isFinite(slope) || !isFinite(bend)) return { obstacle: 'noDerivative', values: { from, height } };
      const values = { from, height, slope, bend };
      if (isZero(slope)) return { obstacle: 'turningPoint', values };
      // f·f′/(f′² − f·f″) is divided through by f′, so that products of small values cannot underflow.
      const denominator = sub(slope, mul(height, div(bend, slope)));
      if (isZero(denominator)) return { obstacle: 'zeroDenominator', values };
      const x = sub(from, div(height, denominator));
      const fx = f.at(x);
      yield { ...values, x, fx };
      from = x;
      height = fx;
    }
  },
});
