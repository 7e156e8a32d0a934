import { sortedBy } from '../vectors.js';

export const coordinatesOf = (points) => ({ xs: points.map(({ x }) => x), ys: points.map(({ y }) => y) });

/** The points in groups that share their x. Values that only rounding parts, as 0.1 + 0.2 from 0.3, are one. */
export function groupedByX(points, ar) {
  const isSame = (a, b) => ar.le(ar.sub(b, a), ar.mul(ar.abs(a), ar.epsilon));
  const groups = [];
  for (const point of sortedBy(({ x }) => x, points, ar)) {
    const group = groups[groups.length - 1];
    if (group && isSame(group[0].x, point.x)) group.push(point);
    else groups.push([point]);
  }
  return groups;
}
