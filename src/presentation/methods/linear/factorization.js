import { equation } from '../../lines.js';
import { tableOf } from '../tables.js';
import { namedFactors } from './factors.js';
import { factorSteps } from './factorSteps.js';
import { systemPlot } from './plots.js';
import { solutionTables, systemAnswer, systemProblem } from './system.js';

const factorTable = ({ name, rows }, { t, cell }) =>
  tableOf(t('linear.table.matrix', { name }), rows, [
    ['$i$', (_, i) => String(i + 1)],
    ...rows.map((_, j) => [`$j=${j + 1}$`, (row) => cell(row[j], { isBrief: name === 'P' })]),
  ]);

const factorPresenter = (formulas) => ({
  formulas: () => formulas,
  problem: systemProblem,
  answer: systemAnswer,
  steps: factorSteps,
  tables: (sheet) => [
    ...namedFactors(sheet).map((factor) => factorTable(factor, sheet)),
    ...solutionTables(sheet),
  ],
  plots: (sheet) => [systemPlot(factorSteps, sheet)],
});

const IN_ROW = 'a_{kj}-\\sum_{s<k}l_{ks}u_{sj}';
const IN_COLUMN = 'a_{ik}-\\sum_{s<k}l_{is}u_{sk}';
const TWO_SYSTEMS = [equation('Ly', 'Pb'), equation('Ux', 'y')];

export const doolittle = factorPresenter([
  equation('PA', 'LU'),
  equation('u_{kj}', IN_ROW),
  equation('l_{ik}', `\\frac{${IN_COLUMN}}{u_{kk}}`),
  ...TWO_SYSTEMS,
]);

export const crout = factorPresenter([
  equation('PA', 'LU'),
  equation('l_{ik}', IN_COLUMN),
  equation('u_{kj}', `\\frac{${IN_ROW}}{l_{kk}}`),
  ...TWO_SYSTEMS,
]);

export const cholesky = factorPresenter([
  equation('A', 'LL^{T}'),
  equation('l_{kk}', '\\sqrt{a_{kk}-\\sum_{s<k}l_{ks}^{2}}'),
  equation('l_{ik}', '\\frac{a_{ik}-\\sum_{s<k}l_{is}l_{ks}}{l_{kk}}'),
  equation('Ly', 'b'),
  equation('L^{T}x', 'y'),
]);
