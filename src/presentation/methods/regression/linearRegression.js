import { div, mul, sub, variable } from '../../../engine/expression/tree.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { workedSeries } from '../data/steps.js';
import { combination, sumOver } from '../data/terms.js';
import { squared } from '../trees.js';
import { wordedStep } from '../wordedStep.js';
import { deviation, meanLine } from './quality.js';
import { regressionPresenter } from './regressionPresenter.js';
import { normalRows, sumsOf } from './sums.js';

const NORMAL_EQUATIONS = [
  equation('na_0+a_1\\sum x_i', '\\sum y_i'),
  equation('a_0\\sum x_i+a_1\\sum x_i^2', '\\sum x_iy_i'),
];
const SLOPE = '\\frac{n\\sum x_iy_i-\\sum x_i\\sum y_i}{n\\sum x_i^2-(\\sum x_i)^2}';
const INTERCEPT = '\\frac{\\sum y_i-a_1\\sum x_i}{n}';

const step = (name, lines) => wordedStep(`regression.linear-regression.${name}`, lines);

const equationLines = (_, sheet) => [
  ...NORMAL_EQUATIONS,
  ...normalRows(sheet).map(([first, second, right]) => {
    const left = combination([first, second], (k) => [variable(`a_{${k}}`)], sheet);
    return equation(sheet.formulaTex(left), sheet.brief(right));
  }),
];

function solutionLines(_, sheet) {
  const { powerSums, moments } = sumsOf(sheet);
  const [n, x, xx] = powerSums;
  const [y, xy] = moments;
  const [a0, a1] = sheet.run.result.coefficients;
  const slope = div(sub(mul(n, xy), mul(x, y)), sub(mul(n, xx), squared(x)));
  const intercept = div(sub(y, mul(operand('a_1', a1), x)), n);
  return [
    sheet.worked('a_1', slope, a1, { formula: SLOPE, isAnswer: true }),
    sheet.worked('a_0', intercept, a0, { formula: INTERCEPT, isAnswer: true }),
  ];
}

function deviationLines({ values: { meanX, meanY, sxx, sxy } }, sheet) {
  const { points } = sheet.problem;
  const squares = sumOver(points, sheet, ({ x }) => squared(deviation(x, meanX)));
  const products = sumOver(points, sheet, ({ x, y }) => mul(deviation(x, meanX), deviation(y, meanY)));
  return [
    meanLine('x', meanX, sheet),
    meanLine('y', meanY, sheet),
    workedSeries('S_{xx}', squares, sxx, sheet, { formula: '\\sum (x_i-\\bar{x})^2' }),
    workedSeries('S_{xy}', products, sxy, sheet, { formula: '\\sum (x_i-\\bar{x})(y_i-\\bar{y})' }),
  ];
}

function centredLines({ values: { meanX, meanY, sxx, sxy } }, { run, worked }) {
  const [a0, a1] = run.result.coefficients;
  const intercept = sub(operand('\\bar{y}', meanY), mul(operand('a_1', a1), operand('\\bar{x}', meanX)));
  return [
    worked('a_1', div(operand('S_{xy}', sxy), operand('S_{xx}', sxx)), a1, { isAnswer: true }),
    worked('a_0', intercept, a0, { isAnswer: true }),
  ];
}

export const linearRegression = regressionPresenter({
  formulas: () => [equation('\\hat{y}', 'a_0+a_1x'), equation('a_1', SLOPE), equation('a_0', INTERCEPT)],
  steps: {
    normalEquations: step('normalEquations', equationLines),
    line: step('line', solutionLines),
    deviations: step('deviations', deviationLines),
    centredLine: step('centredLine', centredLines),
  },
});
