import { domainAround } from '../scenes.js';

const MARGIN = 0.06;
const FRAMING_SAMPLES = 100;
const WIDEST_SWING = 5;

export const plottedPoints = (points, { ar }) => points.map(({ x, y }) => [ar.toNumber(x), ar.toNumber(y)]);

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
