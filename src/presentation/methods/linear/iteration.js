import { residualOf } from '../../../engine/methods/linear/matrices.js';
import { normOf } from '../../../engine/methods/vectors.js';
import { equation } from '../../lines.js';
import { errorPlot, percentCell } from '../iterative.js';
import { tableOf } from '../tables.js';
import { gauss } from './elimination.js';
import { indexed, normTex, tupleTex } from './notation.js';
import { componentsPlot, linesPlot } from './plots.js';
import { iterationAt, sweepSteps } from './sweepSteps.js';
import { systemAnswer, systemProblem } from './system.js';

const estimatesOf = ({ steps, iterations }) => steps.slice(-iterations).map((step) => step.values);

function iterationTable(sheet) {
  const { run, problem, ar, t, cell } = sheet;
  const start = { x: problem.x0, move: null, residual: normOf(residualOf(problem, problem.x0, ar), ar) };
  const columns = [
    ['$k$', (_, k) => String(k)],
    ...problem.x0.map((_, i) => [`$${indexed('x', i)}$`, ({ x }) => cell(x[i])]),
    [`$${normTex('x^{(k)}-x^{(k-1)}')}$`, ({ move }) => cell(move)],
    [t('run.relativeColumn'), ({ move, x }) => percentCell(move, normOf(x, ar), sheet)],
    [t('linear.table.residual'), ({ residual }) => cell(residual)],
  ];
  const answerRow = run.status === 'converged' ? run.iterations : null;
  return tableOf(t('run.iterationTable'), [start, ...estimatesOf(run)], columns, answerRow);
}

function iterationPlots(sheet) {
  const { run, problem } = sheet;
  function trailAt(index) {
    const count = index === null ? run.iterations : Math.max(0, iterationAt(index, run));
    const soFar = estimatesOf(run).slice(0, count);
    return [problem.x0, ...soFar.map(({ x }) => x)];
  }
  return [
    componentsPlot(sheet, trailAt),
    errorPlot((index) => [iterationAt(index, run), run.steps[index].values.error], sheet, 'k'),
    ...(problem.A.length === 2 ? [linesPlot(sheet, trailAt)] : []),
  ];
}

function problemWithStart(sheet) {
  const system = systemProblem(sheet);
  return { ...system, lines: [...system.lines, equation('x^{(0)}', tupleTex(sheet.problem.x0, sheet))] };
}

// A singular matrix is never iterated on. Its steps are those of the elimination that shows it to be singular.
const createIterationPresenter = (formulas) => ({
  formulas: () => formulas,
  problem: problemWithStart,
  answer: systemAnswer,
  steps: { ...gauss.steps, ...sweepSteps },
  tables: (sheet) => (sheet.run.iterations ? [iterationTable(sheet)] : gauss.tables(sheet)),
  plots: (sheet) => (sheet.run.iterations ? iterationPlots(sheet) : gauss.plots(sheet)),
});

const GAUSS_SEIDEL_UPDATE =
  '\\frac{b_i-\\sum_{j<i}a_{ij}\\fresh{x_j^{(k)}}-\\sum_{j>i}a_{ij}x_j^{(k-1)}}{a_{ii}}';

export const jacobi = createIterationPresenter([
  equation('x_i^{(k)}', '\\frac{b_i-\\sum_{j\\ne i}a_{ij}x_j^{(k-1)}}{a_{ii}}'),
]);
export const gaussSeidel = createIterationPresenter([equation('x_i^{(k)}', GAUSS_SEIDEL_UPDATE)]);
export const sor = createIterationPresenter([
  equation('\\hat x_i', GAUSS_SEIDEL_UPDATE),
  equation('x_i^{(k)}', '(1-\\omega)\\,x_i^{(k-1)}+\\omega\\,\\hat x_i'),
]);
