import { domainAround } from '../scenes.js';
import { trueSlopeOf } from './derivativePresenter.js';

function secantScene({ nodes, heights, quotient }, widest, sheet) {
  const { problem, ar, t, plotted } = sheet;
  const [f, x0] = [plotted(problem.f), ar.toNumber(problem.x0)];
  const points = nodes.map((x, index) => [ar.toNumber(x), ar.toNumber(heights[index])]);
  const lineThrough =
    ([x, y], slope) =>
    (place) =>
      y + ar.toNumber(slope) * (place - x);
  const tangent = { kind: 'curve', tone: 'green', dash: 'dotted', legend: t('differentiation.tangent') };
  return {
    x: { domain: domainAround(widest.map(ar.toNumber), 1), label: '$x$' },
    y: { label: '$f(x)$' },
    marks: [
      { kind: 'curve', tone: 'blue', at: f, legend: '$f(x)$' },
      ...(trueSlopeOf(sheet) === undefined
        ? []
        : [{ ...tangent, at: lineThrough([x0, f(x0)], trueSlopeOf(sheet)) }]),
      {
        kind: 'curve',
        tone: 'accent',
        dash: 'dashed',
        at: lineThrough(points[0], quotient),
        legend: t('differentiation.secant'),
      },
      { kind: 'points', tone: 'accent', shape: 'circle', points },
      { kind: 'points', tone: 'green', shape: 'diamond', points: [[x0, f(x0)]], labels: ['$x_0$'] },
    ],
  };
}

/** `secants` holds the values of each quotient, the widest first. */
export const secantPlot = (secants, sheet) => ({
  id: 'secant',
  title: sheet.t('differentiation.plot'),
  caption: sheet.t('differentiation.caption'),
  followsStep: secants.length > 1,
  sceneAt: (selected) => secantScene(secants[selected] ?? secants[0], secants[0].nodes, sheet),
});

/** `marksFrom(errorPoints)` gives the marks, where `errorPoints` takes pairs [h, estimate] to points. */
export function errorPlots(caption, marksFrom, sheet) {
  const { ar, t } = sheet;
  const truth = trueSlopeOf(sheet);
  const errorPoints = (pairs) =>
    pairs
      .map(([h, estimate]) => [Math.log10(ar.toNumber(h)), Math.abs(ar.toNumber(ar.sub(estimate, truth)))])
      .filter(([, error]) => error > 0 && Number.isFinite(error));
  function sceneAt() {
    const marks = marksFrom(errorPoints);
    const places = [
      Math.log10(ar.toNumber(sheet.problem.h)),
      ...marks.flatMap(({ points }) => points.map(([x]) => x)),
    ];
    return {
      x: { domain: domainAround(places, 0.05), label: '$\\log_{10}h$' },
      y: { label: t('run.errorPlot.absolute'), log: true },
      marks,
    };
  }
  return truth === undefined
    ? []
    : [{ id: 'error', title: t('run.errorPlot.title'), caption, followsStep: false, sceneAt }];
}
