import { normOf } from '../../../engine/methods/vectors.js';
import { iterationAxis } from '../iterative.js';
import { domainAround } from '../scenes.js';
import { indexed } from './notation.js';

const TONES = ['blue', 'accent', 'green', 'warning', 'red'];
const SHAPES = ['circle', 'square', 'diamond'];
const DASHES = [undefined, 'dashed', 'dotted'];
// A vertical line has no formula to sample, so it is drawn this many views long.
const VERTICAL_REACH = 1000;
const DIVERGING_SHOWN = 4;

function equationMark(i, [low, high], { problem: { A, b }, ar, t }) {
  const [p, q, r] = [...A[i], b[i]].map((entry) => ar.toNumber(ar.div(entry, normOf(A[i], ar))));
  const style = { tone: TONES[i], dash: DASHES[i], legend: t('linear.plot.equation', { row: i + 1 }) };
  if (q !== 0) return { kind: 'curve', at: (x) => (r - p * x) / q, ...style };
  const reach = VERTICAL_REACH * (high - low);
  return { kind: 'segments', segments: [[low - reach, high + reach].map((y) => [r / p, y])], ...style };
}

/** The two equations of a 2×2 system as lines. `trailAt(stepIndex)` gives the estimates so far, if any are made. */
export function linesPlot(sheet, trailAt) {
  const { run, ar, t } = sheet;
  const isSolved = ['exact', 'converged'].includes(run.status);
  const toPoints = (vectors) => vectors.map((x) => x.map(ar.toNumber));
  function sceneAt(selected) {
    const crossing = toPoints(isSolved ? [run.result.x] : []);
    const trail = toPoints(trailAt?.(null) ?? []).slice(0, run.result ? undefined : DIVERGING_SHOWN);
    const framed = [...crossing, ...trail].filter((point) => point.every(Number.isFinite));
    const [across, up] = [0, 1].map((i) => domainAround(framed.length ? framed.map((x) => x[i]) : [-4, 4]));
    const marks = [0, 1].map((i) => equationMark(i, up, sheet));
    if (trailAt) {
      const points = toPoints(trailAt(selected));
      marks.push({ kind: 'path', tone: 'soft', shape: 'circle', points, legend: t('linear.plot.estimates') });
    }
    if (isSolved) {
      const labels = [t('linear.plot.solution')];
      marks.push({ kind: 'points', tone: 'green', shape: 'diamond', points: crossing, labels });
    }
    return { x: { domain: across, label: '$x_1$' }, y: { domain: up, label: '$x_2$' }, marks };
  }
  return {
    id: 'lines',
    title: t('linear.plot.lines'),
    caption: t('linear.plot.linesCaption'),
    followsStep: Boolean(trailAt),
    sceneAt,
  };
}

/** The two lines, or for a larger system a heat map of the `matrix` of each kind of step in `steps`. */
export function systemPlot(steps, sheet) {
  const { run, problem, ar, t } = sheet;
  if (problem.A.length === 2) return linesPlot(sheet);
  return {
    id: 'matrix',
    title: t('linear.plot.matrix'),
    caption: t('linear.plot.matrixCaption'),
    followsStep: true,
    sceneAt(selected) {
      const index = selected ?? run.steps.length - 1;
      const step = run.steps[index];
      const { rows, divider, markedRows, boxed } = steps[step.kind].matrix(step, sheet, index);
      const doubles = rows.map((row) => row.map((entry) => (entry === null ? NaN : ar.toNumber(entry))));
      return { heat: { rows: doubles, divider, ...(selected !== null && { markedRows, boxed }) } };
    },
  };
}

/** Each component against the iteration. `trailAt(stepIndex)` gives the estimates so far, from the start on. */
export const componentsPlot = ({ run, problem, ar, t }, trailAt) => ({
  id: 'components',
  title: t('linear.plot.components'),
  caption: t('linear.plot.componentsCaption'),
  followsStep: true,
  sceneAt(selected) {
    const [estimates, soFar] = [trailAt(null), trailAt(selected)];
    const paths = problem.x0.map((_, i) => ({
      kind: 'path',
      tone: TONES[i % TONES.length],
      shape: SHAPES[i % SHAPES.length],
      dash: DASHES[i % DASHES.length],
      legend: `$${indexed('x', i)}$`,
      points: estimates.map((x, k) => [k, ar.toNumber(x[i])]),
    }));
    const current = soFar.at(-1).map((value) => [soFar.length - 1, ar.toNumber(value)]);
    return {
      x: iterationAxis(run, 'k', 0),
      y: { label: '$x_i$' },
      marks: [
        ...paths,
        { kind: 'points', tone: 'soft', shape: 'ring', points: selected === null ? [] : current },
      ],
    };
  },
});
