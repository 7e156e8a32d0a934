import { equation } from '../../lines.js';
import { tableOf } from '../tables.js';
import { solutionPlot } from './solutionPlot.js';
import { odeSteps, pointAt } from './steps.js';

const trueError = ({ x, y }, { problem, ar, cell }) => cell(ar.abs(ar.sub(y, problem.exact.at(x))));

function problem({ run, problem: { f, x0, y0, xEnd, exact }, say, brief, formulaTex, t }) {
  const [slope, start] = [formulaTex(f.tree), `y(${brief(x0)})`];
  const kind = t(run.facts.isExactInDoubt ? 'ode.given.subscript' : 'ode.exact');
  return {
    brief: `$y'=${slope}$, $${start}=${brief(y0)}$`,
    statement: say('ode.statement', { xEnd }),
    lines: [
      equation("y'", slope),
      equation(start, brief(y0)),
      ...(exact ? [equation(`y_{\\text{${kind}}}`, formulaTex(exact.tree))] : []),
    ],
  };
}

const answer = ({ run, problem: { xEnd }, t, cell, brief }) => ({
  heading: t('ode.answer'),
  items: [{ label: `$y(${brief(xEnd)})$`, value: cell(run.result.y) }],
  lines: [],
});

function table(stepper, sheet) {
  const {
    run,
    problem: { exact },
    t,
    cell,
  } = sheet;
  const { isExactInDoubt } = run.facts;
  const rows = { length: run.steps.length + 1, at: (i) => pointAt(i, sheet) };
  const columns = [
    ['$i$', (_, i) => String(i)],
    ['$x_i$', ({ x }) => cell(x)],
    ['$y_i$', ({ y }) => cell(y)],
    ...Object.entries(stepper.columns(sheet)).map(([key, tex]) => [
      `$${tex}$`,
      (_, i) => cell(run.steps[i]?.values[key]),
    ]),
    exact && [isExactInDoubt ? t('ode.given.column') : '$y(x_i)$', ({ x }) => cell(exact.at(x))],
    exact && [
      t(isExactInDoubt ? 'ode.given.difference' : 'run.stats.trueError'),
      (point) => trueError(point, sheet),
    ],
  ];
  return tableOf(t('ode.table'), rows, columns, run.result && run.steps.length);
}

/**
 * The write-up of an ODE method, from its `formulas`, the `columns` of its slopes, and `work`, which gives a
 * step's `lines` and the tree of the `next` y.
 */
export const odePresenter = (stepper) => ({
  formulas: stepper.formulas,
  workings: stepper.workings,
  problem,
  answer,
  stats: (sheet) =>
    sheet.problem.exact && !sheet.run.facts.isExactInDoubt
      ? [{ label: sheet.t('run.stats.trueError'), value: trueError(sheet.run.steps.at(-1).values, sheet) }]
      : [],
  steps: odeSteps(stepper),
  tables: (sheet) => [table(stepper, sheet)],
  plots: (sheet) => [solutionPlot(sheet)],
});
