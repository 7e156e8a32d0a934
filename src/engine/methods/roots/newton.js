import { rootFinder } from './rootFinder.js';

const FLATTEST_SLOPE = '1e-14';

export const newton = rootFinder({
  id: 'newton',
  starts: ['x0'],
  *estimates({ f, x0 }, ar) {
    const flattest = ar.from(FLATTEST_SLOPE);
    let from = x0;
    let height = f.at(from);
    for (;;) {
      const slope = f.derivative().at(from);
      if (!ar.isFinite(slope)) return { obstacle: 'noDerivative', values: { from, height } };
      if (ar.lt(ar.abs(slope), flattest)) return { obstacle: 'flat', values: { from, height, slope } };
      const x = ar.sub(from, ar.div(height, slope));
      const fx = f.at(x);
      yield { from, height, slope, x, fx };
      from = x;
      height = fx;
    }
  },
});
