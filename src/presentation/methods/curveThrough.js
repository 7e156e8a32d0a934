/** Leja's choice: each next point is the farthest from those before it, by the product of its distances. */
function spreadOut(points, count) {
  const chosen = [];
  let left = points.map((point) => ({ point, remoteness: 0 }));
  while (chosen.length < count) {
    const next = left.reduce((best, other) => (other.remoteness > best.remoteness ? other : best));
    chosen.push(next.point);
    left = left.filter((other) => other !== next);
    for (const other of left) other.remoteness += Math.log(Math.abs(other.point[0] - next.point[0]));
  }
  return chosen;
}

/**
 * The polynomial of this degree on which the plotted points lie, by the barycentric formula. Its coefficients
 * would draw only noise at 50 points or with years as x.
 */
export function curveThrough(points, degree) {
  if (degree === 0) return () => points[0][1];
  const nodes = spreadOut(points, degree + 1);
  const xs = nodes.map(([x]) => x);
  // Distances in this unit keep long products of them near 1.
  const unit = (Math.max(...xs) - Math.min(...xs)) / 4 || 1;
  const weights = nodes.map(([x, y]) =>
    xs.reduce((w, other) => (other === x ? w : w / ((x - other) / unit)), y),
  );
  return (x) => {
    let product = 1;
    let sum = 0;
    for (let i = 0; i < xs.length; i++) {
      const distance = (x - xs[i]) / unit;
      if (distance === 0) return nodes[i][1];
      product *= distance;
      sum += weights[i] / distance;
    }
    return product * sum;
  };
}
