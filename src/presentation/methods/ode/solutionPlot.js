import { listOf } from '../../../engine/lists.js';
import { domainAround, once } from '../scenes.js';
import { pointAt } from './steps.js';

function plottedPoints(sheet) {
  const { run, ar } = sheet;
  // The value that ended a diverged run would flatten all the others.
  return listOf(run.steps.length + (run.result ? 1 : 0), (i) => {
    const { x, y } = pointAt(i, sheet);
    return [ar.toNumber(x), ar.toNumber(y)];
  });
}

function scene(points, selected, sheet) {
  const {
    run,
    problem: { f, exact },
    t,
    plotted,
  } = sheet;
  const legend = t(run.facts.isExactInDoubt ? 'ode.given.name' : 'ode.exact');
  const marked = selected === null ? [] : points.slice(selected, selected + 2);
  return {
    x: { domain: domainAround([points[0][0], points.at(-1)[0]], 0.06), label: '$x$' },
    y: { label: '$y$' },
    marks: [
      { kind: 'slopes', tone: 'soft', at: plotted(f) },
      ...(exact ? [{ kind: 'curve', tone: 'blue', dash: 'dashed', at: plotted(exact), legend }] : []),
      { kind: 'path', tone: 'accent', shape: 'circle', points, legend: t(`ode.${run.methodId}.name`) },
      {
        kind: 'points',
        tone: 'green',
        shape: 'diamond',
        points: marked,
        labels: marked.map((_, offset) => `$y_{${selected + offset}}$`),
      },
    ],
  };
}

export function solutionPlot(sheet) {
  const points = once(() => plottedPoints(sheet));
  return {
    id: 'solution',
    title: sheet.t('ode.plot'),
    caption: sheet.t('ode.caption'),
    followsStep: true,
    sceneAt: (selected) => scene(points(), selected, sheet),
  };
}
