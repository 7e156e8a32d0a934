import { equation } from '../../lines.js';
import { tableOf } from '../tables.js';
import { systemPlot } from './plots.js';
import { largestPivot, operationOf, pivotInOrder, rowSteps } from './rowSteps.js';
import { solutionTables, systemAnswer, systemProblem } from './system.js';

const changesRows = ({ kind, values, facts }) =>
  kind === 'pivot' ? facts.row !== facts.column : values.entries;

function operationTables(sheet) {
  const { run, t, cell } = sheet;
  const operations = run.steps.filter(changesRows);
  const columns = [
    [t('linear.table.step'), (step) => String(run.steps.indexOf(step) + 1)],
    [t('linear.table.operation'), (step) => `$${operationOf(step, sheet).join('')}$`],
    [t('linear.table.multiplier'), ({ values }) => cell(values.multiplier)],
  ];
  return operations.length ? [tableOf(t('linear.table.operations'), operations, columns)] : [];
}

function eliminationPresenter(pivot, formulas) {
  const steps = { ...rowSteps, pivot };
  return {
    formulas: () => formulas,
    problem: systemProblem,
    answer: systemAnswer,
    steps,
    tables: (sheet) => [...operationTables(sheet), ...solutionTables(sheet)],
    plots: (sheet) => [systemPlot(steps, sheet)],
  };
}

export const gauss = eliminationPresenter(largestPivot, [
  equation('m_{ik}', '\\frac{a_{ik}}{a_{kk}}'),
  equation('R_i', '\\leftarrow R_i-m_{ik}R_k'),
  equation('x_i', '\\frac{b_i-\\sum_{j>i}a_{ij}x_j}{a_{ii}}'),
]);

export const gaussJordan = eliminationPresenter(pivotInOrder, [
  equation('R_k', '\\leftarrow R_k/a_{kk}'),
  equation('m_{ik}', 'a_{ik}'),
  equation('R_i', '\\leftarrow R_i-m_{ik}R_k\\quad(i\\ne k)'),
]);
