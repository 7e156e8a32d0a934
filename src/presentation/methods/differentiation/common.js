import { div, mul, number, sub } from '../../../engine/expression/tree.js';
import { OFFSETS } from '../../../engine/methods/differentiation/quotient.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { trueErrorStats } from '../exactValue.js';
import { domainAround } from '../scenes.js';

export const nodeName = (offset, step = 'h') =>
  offset === 0 ? 'x_0' : `x_0${offset < 0 ? '-' : '+'}${step}`;

/** f(x₀ + h) = f(1.9) = ln 1.9 = 0.641854 */
export function nodeLine(name, x, fx, { problem, evaluated, brief }) {
  const { sides } = evaluated('f', problem.f, { x: operand(brief(x), x) }, fx);
  return equation(`f(${name})`, ...sides);
}

export function quotientTree({ heights }, h, { run }) {
  const offsets = OFFSETS[run.methodId];
  const [left, right] = offsets.map((offset, index) =>
    operand(`f(${nodeName(offset, h.name)})`, heights[index]),
  );
  return div(sub(right, left), offsets.includes(0) ? h : mul(number(2), h));
}

/** The true derivative that the closing check found, if there is one. */
export const trueSlopeOf = ({ run }) => run.check[0].values?.exact;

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

/** What the write-ups of all four formulas share. */
export const derivativePresenter = {
  problem({ problem: { f, x0 }, say, brief, formulaTex, defined }) {
    const statement = say('differentiation.statement', { x0 });
    return { brief: `$${formulaTex(f.tree)}$, $x_0=${brief(x0)}$`, statement, lines: [defined('f(x)', f)] };
  },
  workings: ({ problem, defined }) => [defined("f'(x)", problem.f.derivative())],
  answer: ({ run, problem, t, cell, brief }) => ({
    heading: t(
      trueSlopeOf({ run }) === undefined ? 'differentiation.onlyAQuotient' : 'differentiation.answer',
    ),
    items: [
      {
        label: trueSlopeOf({ run }) === undefined ? null : `$f'(${brief(problem.x0)})$`,
        value: cell(run.result.value),
      },
    ],
    lines: [],
  }),
  stats: (sheet) => trueErrorStats(sheet.run.result.value, sheet),
};
