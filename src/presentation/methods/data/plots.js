import { domainAround } from '../scenes.js';

const MARGIN = 0.06;
const FRAMING_SAMPLES = 100;
const WIDEST_SWING = 5;

export const plottedPoints = (points, { ar }) => points.map(({ x, y }) => [ar.toNumber(x), ar.toNumber(y)]);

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

export const xAxisOver = (points) => ({
  domain: domainAround(
    points.map(([x]) => x),
    MARGIN,
  ),
  label: '$x$',
});

/** Heights that hold the points and the curves between them, unless a swing would flatten the points. */
function heightsAround(points, marks) {
  const [left, right] = domainAround(
    points.map(([x]) => x),
    0,
  );
  const heights = points.map(([, y]) => y);
  const [floor, ceiling] = domainAround(heights, WIDEST_SWING);
  for (const { at } of marks.filter(({ kind }) => kind === 'curve')) {
    for (let i = 0; i <= FRAMING_SAMPLES; i++)
      heights.push(Math.min(Math.max(at(left + ((right - left) * i) / FRAMING_SAMPLES), floor), ceiling));
  }
  return domainAround(heights, MARGIN);
}

/** The given marks, under the points and the value that was asked for. */
export function dataScene(marks, valueName, sheet) {
  const { run, problem, t } = sheet;
  const points = plottedPoints(problem.points, sheet);
  const asked = valueName ? plottedPoints([{ x: problem.at, y: run.result.value }], sheet) : [];
  return {
    x: xAxisOver([...points, ...asked]),
    y: { domain: heightsAround([...points, ...asked], marks), label: '$y$' },
    marks: [
      ...marks,
      { kind: 'points', tone: 'accent', shape: 'circle', points, legend: t('data.plot.points') },
      ...asked.map((point) => ({
        kind: 'points',
        tone: 'green',
        shape: 'diamond',
        points: [point],
        legend: `$${valueName}$`,
      })),
    ],
  };
}
