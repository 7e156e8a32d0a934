import { coordinatesOf } from '../../../engine/methods/data/points.js';
import { extentOf } from '../../../engine/methods/vectors.js';
import { tableOf } from '../tables.js';
import { wordedStep } from '../wordedStep.js';
import { judgedCell } from './doubts.js';
import { dataScene } from './plots.js';
import { atAsked } from './steps.js';
import { ELLIPSIS } from './terms.js';

const LONGEST_SUMMARY_TEX = 120;

export const coefficientItems = (coefficients, sheet) =>
  coefficients.map((value, k) => ({ label: `$a_{${k}}$`, value: judgedCell(value, sheet) }));

export const coefficientTable = (sheet) =>
  tableOf(sheet.t('data.coefficientTable'), sheet.run.result.coefficients, [
    ['$k$', (_, k) => String(k)],
    ['$a_k$', (value) => judgedCell(value, sheet)],
  ]);

/** The columns that open a table of points. `indexOf(point, position)` numbers them. */
export const pointColumns = ({ cell }, indexOf = (_, position) => position) => [
  ['$i$', (point, position) => String(indexOf(point, position))],
  ['$x_i$', ({ x }) => cell(x)],
  ['$y_i$', ({ y }) => cell(y)],
];

/** A table with one more row, which holds `totals` under its last columns. */
export function withTotals(table, totals) {
  const blanks = Array(table.columns.length - totals.length - 1).fill('');
  return {
    ...table,
    rowCount: table.rowCount + 1,
    rowAt: (index) => (index < table.rowCount ? table.rowAt(index) : ['$\\sum$', ...blanks, ...totals]),
    answerRow: table.rowCount,
  };
}

function problemOf(own, sheet) {
  const { method, problem, ar, t, brief, comma } = sheet;
  const { points, at, degree } = problem;
  const { low, high } = extentOf(coordinatesOf(points).xs, ar);
  const unpadded = { cell: (value) => sheet.cell(value, { isBrief: true }) };
  const details = { size: points.length, degree, range: `[${brief(low)}${comma}${brief(high)}]` };
  const task = t(`${method.category}.${method.id}.task`, details);
  return {
    brief: t(degree ? 'data.briefWithDegree' : 'data.brief', details),
    statement: at === null ? `${task}.` : t('data.andEvaluate', { task, at: brief(at) }),
    lines: [],
    table: tableOf(t('data.pointTable'), points, pointColumns(unpadded, own.numbering?.(sheet))),
  };
}

function answerOf(own, sheet) {
  const { run, problem, t, brief } = sheet;
  const lines = own.summaryLines(sheet);
  const written = lines.flatMap(({ sides }) => sides).join('');
  const isShort = written.length <= LONGEST_SUMMARY_TEX && !written.includes(ELLIPSIS.name);
  const asked = () => ({
    heading: t('data.valueAt', { at: brief(problem.at) }),
    items: [{ label: null, value: judgedCell(run.result.value, sheet) }],
  });
  return { ...(problem.at === null ? own.summary(sheet) : asked()), lines: isShort ? lines : [] };
}

function curvePlot(own, sheet) {
  const { run, method, problem, t } = sheet;
  const valueName = run.result && problem.at !== null ? atAsked(own.curveName, sheet) : null;
  return {
    id: 'curve',
    title: t(`${method.category}.plot.title`),
    caption: t(run.result ? `${method.category}.${method.id}.caption` : 'data.plot.onlyPoints'),
    followsStep: Boolean(run.result) && own.followsStep,
    sceneAt: (selected) =>
      dataScene(run.result ? own.marks(sheet, run.steps[selected]) : [], valueName, sheet),
  };
}

/**
 * The write-up of a method on points, from what is its own:
 * - `curveName`: the TeX name of what it builds, and `summaryLines(sheet)`: that curve written out.
 * - `summary(sheet)`: the answer's heading and items when no value was asked for.
 * - `marks(sheet, step)` for the graph, any `furtherPlots(sheet)`, and any `numbering(sheet)` of the points.
 */
export const dataPresenter = (own) => ({
  formulas: own.formulas,
  problem: (sheet) => problemOf(own, sheet),
  answer: (sheet) => answerOf(own, sheet),
  stats: own.stats,
  steps: { ...own.steps, overflow: wordedStep('data.overflow', (_, sheet) => own.formulas(sheet)) },
  tables: (sheet) => (sheet.run.result ? own.tables(sheet) : []),
  plots: (sheet) => [curvePlot(own, sheet), ...((sheet.run.result && own.furtherPlots?.(sheet)) ?? [])],
});
