import { complexOver } from '../../arithmetic/complex.js';
import { exponentOf } from '../../run/digits.js';
import { rootFinder } from './rootFinder.js';

const EXTREME_EXPONENT = 100;

/** The parabola a(x − x₂)² + b(x − x₂) + c through three points, by divided differences. */
function parabolaThrough([x0, x1, x2], [f0, f1, f2], { add, sub, mul, div }) {
  const slopes = [div(sub(f1, f0), sub(x1, x0)), div(sub(f2, f1), sub(x2, x1))];
  const a = div(sub(slopes[1], slopes[0]), sub(x2, x0));
  return { slopes, a, b: add(slopes[1], mul(a, sub(x2, x1))), c: f2 };
}

// Extreme coefficients are scaled first, because their squares would leave the arithmetic's range.
function radicalOf({ a, b, c }, { sub, mul, div, sqrt, modulus, from, of, one }, ar) {
  const size = ar.max(modulus(b), modulus(c));
  const unit = Math.abs(exponentOf(size, ar)) < EXTREME_EXPONENT ? one : of(size);
  const [p, q, r] = [a, b, c].map((part) => div(part, unit));
  return mul(unit, sqrt(sub(mul(q, q), mul(from(4), mul(p, r)))));
}

// On the real line f keeps its real meaning, odd roots included, for as long as it has one.
function heightAt(z, f, complex, ar) {
  const real = complex.isReal(z) ? f.at(z.re) : null;
  return real !== null && ar.isFinite(real) ? complex.of(real) : f.over(complex).at(z);
}

export const muller = rootFinder({
  id: 'muller',
  starts: ['x0', 'x1', 'x2'],
  numbersOver: complexOver,
  *estimates({ f, x0, x1, x2 }, ar) {
    const complex = complexOver(ar);
    const { add, sub, mul, div, modulus, two } = complex;
    let nodes = [x0, x1, x2].map((x) => complex.of(x));
    let heights = nodes.map((z) => heightAt(z, f, complex, ar));
    for (;;) {
      const from = nodes[2];
      const { slopes, a, b, c } = parabolaThrough(nodes, heights, complex);
      const radical = radicalOf({ a, b, c }, complex, ar);
      const [sum, difference] = [add(b, radical), sub(b, radical)];
      const takesSum = ar.ge(modulus(sum), modulus(difference));
      const denominator = takesSum ? sum : difference;
      if (complex.isZero(denominator) || !complex.isFinite(a)) {
        return { obstacle: 'noParabola', values: { nodes, heights, from } };
      }
      const x = sub(from, div(mul(two, c), denominator));
      const fx = heightAt(x, f, complex, ar);
      yield { nodes, heights, slopes, a, b, c, radical, side: ar.from(takesSum ? 1 : -1), from, x, fx };
      nodes = [nodes[1], from, x];
      heights = [heights[1], c, fx];
    }
  },
});
