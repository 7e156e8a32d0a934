import { rootFinder } from './rootFinder.js';

export const secant = rootFinder({
  id: 'secant',
  starts: ['x0', 'x1'],
  *estimates({ f, x0, x1 }, { sub, mul, div, eq }) {
    let values = { earlier: x0, earlierHeight: f.at(x0), from: x1, height: f.at(x1) };
    for (;;) {
      const { earlier, earlierHeight, from, height } = values;
      if (eq(height, earlierHeight)) return { obstacle: 'levelSecant', values };
      const x = sub(from, div(mul(height, sub(from, earlier)), sub(height, earlierHeight)));
      const fx = f.at(x);
      yield { ...values, x, fx };
      values = { earlier: from, earlierHeight: height, from: x, height: fx };
    }
  },
});
