import { isComplex } from '../../../engine/arithmetic/complex.js';
import { mapValues } from '../../../engine/lists.js';
import { recordedValues } from '../../../engine/run/recorded.js';
import { errorPlot } from '../iterative.js';
import { domainAround, once } from '../scenes.js';

const STEPS_IN_OVERVIEW = 2;

/** A step's values as doubles. What lies off the real line becomes NaN, which no plot draws. */
function onRealLine(value, ar) {
  if (value === null || value === undefined) return NaN;
  if (Array.isArray(value)) return value.map((part) => onRealLine(part, ar));
  if (!isComplex(value)) return ar.toNumber(value);
  return ar.isZero(value.im) ? ar.toNumber(value.re) : NaN;
}

/** The labelled places `[x, name]` on the axis that a step uses, each joined to the curve. */
export const onAxis = (places) => [
  {
    kind: 'segments',
    tone: 'accent',
    dash: 'dotted',
    segments: places.map(([x, height]) => [
      [x, 0],
      [x, height],
    ]),
  },
  { kind: 'points', tone: 'accent', shape: 'circle', points: places.map(([x, height]) => [x, height]) },
  {
    kind: 'points',
    tone: 'accent',
    shape: 'ring',
    points: places.map(([x]) => [x, 0]),
    labels: places.map(([, , name]) => `$${name}$`),
  },
];

function rootMark({ run, problem, ar, t }) {
  if (run.status !== 'converged' || run.result.rootIm !== undefined) return [];
  const root = ar.toNumber(run.result.root);
  return [
    {
      kind: 'points',
      tone: 'green',
      shape: 'diamond',
      points: [[root, problem.g ? root : 0]],
      legend: t('roots.plot.root'),
    },
  ];
}

const estimatePoints = ({ run, ar }) =>
  recordedValues('estimate', run.steps).map(({ x, fx, gx }) => onRealLine([x, gx ?? fx], ar));

function functionScene(finder, points, selected, sheet) {
  const { run, problem, ar, t, plotted } = sheet;
  const doublesAt = (index) => mapValues(run.steps[index].values, (value) => onRealLine(value, ar));
  const name = problem.g ? '$g(x)$' : '$f(x)$';
  const drawn =
    selected === null
      ? [...run.steps.keys()].slice(0, finder.stepsInOverview ?? STEPS_IN_OVERVIEW)
      : [selected];
  const framed =
    selected === null
      ? [...drawn, ...(run.result ? [run.steps.length - 1] : [])]
      : [Math.max(selected - 1, 0), selected];
  const places = framed.map(doublesAt).flatMap((values) => [values.x, ...finder.placesOf(values)]);
  const built = drawn.filter((index) => run.steps[index].kind !== 'start');
  const legend = t(`roots.${run.methodId}.construction`);
  return {
    x: {
      domain: domainAround(places.some(Number.isFinite) ? places : finder.placesOf(doublesAt(0)), 0.25),
      label: '$x$',
    },
    y: { label: name, includeZero: !problem.g },
    marks: [
      ...(problem.g ? [{ kind: 'curve', tone: 'soft', dash: 'dotted', at: (x) => x, legend: '$y=x$' }] : []),
      { kind: 'curve', tone: 'blue', at: plotted(problem.g ?? problem.f), legend: name },
      { kind: 'points', tone: 'soft', shape: 'circle', points },
      ...built.flatMap((index) =>
        finder.construction(
          doublesAt(index),
          index + finder.startCount,
          index === built[0] ? legend : undefined,
        ),
      ),
      ...rootMark(sheet),
    ],
  };
}

function planeScene({ run, ar, t }, startCount, selected) {
  const estimates = recordedValues('estimate', run.steps).map(({ x }) => x);
  const points = [...run.steps[0].values.nodes, ...estimates].map(({ re, im }) => [
    ar.toNumber(re),
    ar.toNumber(im),
  ]);
  const n = Math.min((selected ?? Infinity) + startCount, points.length - 1);
  return {
    x: { domain: domainAround(points.map(([re]) => re)), label: t('roots.realPart') },
    y: { label: t('roots.imaginaryPart'), includeZero: true },
    marks: [
      { kind: 'path', tone: 'accent', dash: 'dashed', shape: 'circle', points },
      { kind: 'points', tone: 'blue', shape: 'ring', points: [points[n]], labels: [`$x_{${n}}$`] },
    ],
  };
}

export function rootPlots(finder, sheet) {
  const { run, ar, t } = sheet;
  const plot = (id, caption, sceneAt) => ({
    id,
    title: t(`roots.plot.${id}`),
    caption,
    followsStep: true,
    sceneAt,
  });
  const points = once(() => estimatePoints(sheet));
  const leavesRealLine = run.steps.some(
    ({ values: { x } }) => x !== undefined && isComplex(x) && !ar.isZero(x.im),
  );
  return [
    plot('function', t(`roots.${run.methodId}.caption`), (selected) =>
      functionScene(finder, points(), selected, sheet),
    ),
    ...(leavesRealLine
      ? [
          plot('plane', t('roots.plot.planeCaption'), (selected) =>
            planeScene(sheet, finder.startCount, selected),
          ),
        ]
      : []),
    ...(run.iterations > 1 ? [errorPlot((index) => [index + 1, run.steps[index].values.error], sheet)] : []),
  ];
}
