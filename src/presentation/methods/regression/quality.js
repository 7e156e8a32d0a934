// The steps that measure a fit: its residuals, the sums of squares, R² and the standard error.
import { call, div, number, sub } from '../../../engine/expression/tree.js';
import { recordedItems } from '../../../engine/run/recorded.js';
import { equation, textLine } from '../../lines.js';
import { operand } from '../../worked.js';
import { eachItem, namesInPart, workedSeries } from '../data/steps.js';
import { polynomialAt, sumOver } from '../data/terms.js';
import { squared, subscripted } from '../trees.js';
import { wordedStep } from '../wordedStep.js';
import { sumsOf } from './sums.js';

export const fitAt = (x, sheet) => polynomialAt(sheet.run.result.coefficients, operand('x', x), sheet);
export const deviation = (value, mean) => sub(operand('v', value), operand('m', mean));

export function meanLine(coordinate, mean, sheet) {
  const { powerSums, moments } = sumsOf(sheet);
  return sheet.worked(
    `\\bar{${coordinate}}`,
    div(coordinate === 'x' ? powerSums[1] : moments[0], powerSums[0]),
    mean,
  );
}

function residualLines({ fit, residual }, position, sheet) {
  const { x, y } = sheet.problem.points[position];
  const i = position + 1;
  const fitted = subscripted('\\hat{y}', i, fit);
  return [
    sheet.worked(fitted.name, fitAt(x, sheet), fit, { formula: null }),
    sheet.worked(`e_{${i}}`, sub(subscripted('y', i, y), fitted), residual),
  ];
}

function squareLines({ values: { meanY, total, unexplained } }, sheet) {
  const aboutMean = sumOver(sheet.problem.points, sheet, ({ y }) => squared(deviation(y, meanY)));
  const aboutFit = sumOver(recordedItems('residuals', sheet.run.steps), sheet, ({ residual }) =>
    squared(operand('e', residual)),
  );
  return [
    meanLine('y', meanY, sheet),
    workedSeries('S_t', aboutMean, total, sheet, { formula: '\\sum (y_i-\\bar{y})^2' }),
    workedSeries('S_r', aboutFit, unexplained, sheet, { formula: '\\sum e_i^2' }),
  ];
}

function qualityLines({ values: { total, unexplained, r2, standardError } }, sheet) {
  const { run, worked, formulaTex, t } = sheet;
  const [st, sr] = [operand('S_t', total), operand('S_r', unexplained)];
  const freedom = sub(sumsOf(sheet).powerSums[0], number(run.result.coefficients.length));
  const measure = (name, tree, value, whyNot) =>
    value === null
      ? [equation(name, formulaTex(tree)), textLine(t(whyNot))]
      : [worked(name, tree, value, { isAnswer: true })];
  return [
    ...measure('R^2', div(sub(st, sr), st), r2, 'regression.quality.noR2'),
    ...measure('s_{y/x}', call('sqrt', div(sr, freedom)), standardError, 'regression.quality.noError'),
  ];
}

export const qualitySteps = {
  residuals: wordedStep('regression.residuals', eachItem(residualLines), namesInPart('e', 1)),
  squares: wordedStep('regression.squares', squareLines),
  quality: wordedStep('regression.quality', qualityLines),
};
