import { curveThrough } from '../curveThrough.js';
import { domainAround, once } from '../scenes.js';

const MOST_DOTS = 65;

export const pointOf = ({ x, fx }, { ar }) => [ar.toNumber(x), ar.toNumber(fx)];

/** The panel under the polynomial through some neighbouring points. */
export function panelThrough(points) {
  const degree = points.length - 1;
  const curve = once(() => curveThrough(points, degree));
  return {
    from: Math.min(points[0][0], points[degree][0]),
    to: Math.max(points[0][0], points[degree][0]),
    at: (x) => curve()(x),
  };
}

/** `partsAt(selected)` gives the `panels` that the rule sums, its `points`, and those `marked` in that step. */
export function panelPlot(partsAt, { run, problem, ar, t, plotted }) {
  const dots = (points) => (points.length > MOST_DOTS ? [] : points);
  function sceneAt(selected) {
    const { panels, points, marked } = partsAt(selected);
    return {
      x: { domain: domainAround([problem.a, problem.b].map(ar.toNumber), 0.06), label: '$x$' },
      y: { label: '$f(x)$', includeZero: true },
      marks: [
        { kind: 'panels', tone: 'accent', panels, legend: t(`integration.${run.methodId}.panels`) },
        { kind: 'curve', tone: 'blue', at: plotted(problem.f), legend: '$f(x)$' },
        { kind: 'points', tone: 'accent', shape: 'circle', points: dots(points) },
        { kind: 'points', tone: 'green', shape: 'diamond', points: dots(marked) },
      ],
    };
  }
  return {
    id: 'panels',
    title: t('integration.plot'),
    caption: t(`integration.${run.methodId}.caption`),
    followsStep: true,
    sceneAt,
  };
}
