import { coordinatesOf } from '../data/points.js';

/** The triangle by columns: entry i of column k is f[xᵢ, …, xᵢ₊ₖ]. */
export function* dividedDifferences(points, ar) {
  const { xs, ys } = coordinatesOf(points);
  const columns = [ys];
  for (let k = 1; k < points.length; k++) {
    const lower = columns[k - 1];
    columns.push(lower.slice(1).map((next, i) => ar.div(ar.sub(next, lower[i]), ar.sub(xs[i + k], xs[i]))));
    yield;
  }
  return columns;
}

/** b₀ + (x − x₀)(b₁ + (x − x₁)(b₂ + …)) */
export const nestedValue = ({ xs, b }, x, ar) =>
  b.reduceRight((inner, coefficient, k) => ar.add(coefficient, ar.mul(ar.sub(x, xs[k]), inner)));
