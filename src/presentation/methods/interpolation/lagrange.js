import { div, number, sub, variable } from '../../../engine/expression/tree.js';
import { without } from '../../../engine/lists.js';
import { coordinatesOf } from '../../../engine/methods/data/points.js';
import { recordedValues } from '../../../engine/run/recorded.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { pointColumns, withTotals } from '../data/dataPresenter.js';
import { judgedCell } from '../data/doubts.js';
import { answerTex, atAsked, workedSeries } from '../data/steps.js';
import { abridged, combination, factorOf, sumOver } from '../data/terms.js';
import { tableOf } from '../tables.js';
import { times } from '../trees.js';
import { wordedStep } from '../wordedStep.js';
import { expanded, polynomialPresenter } from './polynomialPresenter.js';

const MOST_FACTORS_IN_A_FRACTION = 3;

// A line cannot break inside a fraction, so a long product stands beside it.
const quotient = (factors, denominator) =>
  factors.length <= MOST_FACTORS_IN_A_FRACTION
    ? div(times(...factors), denominator)
    : times(div(number(1), denominator), ...factors);

function basisLines({ values: { numerator, denominator, weight }, facts: { i } }, sheet) {
  const { problem, formulaTex, brief } = sheet;
  const { xs } = coordinatesOf(problem.points);
  const others = without(xs, i);
  const factorsAt = (x) => abridged(others, (node) => sub(operand('x', x), operand('x_j', node)));
  const divisor = variable(brief(denominator));
  const forms = [
    quotient(
      abridged(others, (node) => factorOf(node, sheet)),
      divisor,
    ),
    ...(numerator && others.length > 1 ? [times(div(number(1), divisor), expanded(numerator, sheet))] : []),
  ];
  const valueLine = () =>
    workedSeries(
      atAsked(`L_{${i}}`, sheet),
      quotient(factorsAt(problem.at), operand('D', denominator)),
      weight,
      sheet,
      { isAnswer: true },
    );
  return [
    workedSeries(`D_{${i}}`, times(...factorsAt(xs[i])), denominator, sheet),
    equation(`L_{${i}}(x)`, ...forms.map(formulaTex)),
    ...(weight === null ? [] : [valueLine()]),
  ];
}

function formLines(_, sheet) {
  const sum = combination(coordinatesOf(sheet.problem.points).ys, (i) => [variable(`L_{${i}}(x)`)], sheet);
  return [equation('P(x)', '\\sum y_iL_i(x)', answerTex(sum, sheet))];
}

const basisOf = ({ run, problem }) =>
  recordedValues('basis', run.steps).map((values, i) => ({ ...problem.points[i], ...values }));

function table(sheet) {
  const { run, problem, t } = sheet;
  const isAsked = problem.at !== null;
  const basis = tableOf(t('interpolation.lagrange.table'), basisOf(sheet), [
    ...pointColumns(sheet),
    ['$D_i$', ({ denominator }) => judgedCell(denominator, sheet)],
    isAsked && [`$${atAsked('L_i', sheet)}$`, ({ weight }) => judgedCell(weight, sheet)],
    isAsked && [`$${atAsked('y_iL_i', sheet)}$`, ({ term }) => judgedCell(term, sheet)],
  ]);
  return isAsked ? withTotals(basis, [judgedCell(run.result.value, sheet)]) : basis;
}

export const lagrange = polynomialPresenter({
  formulas: () => [
    equation('P(x)', '\\sum_{i=0}^{n}y_iL_i(x)'),
    equation('L_i(x)', '\\frac{1}{D_i}\\prod_{j\\ne i}(x-x_j)'),
    equation('D_i', '\\prod_{j\\ne i}(x_i-x_j)'),
  ],
  steps: {
    basis: wordedStep('interpolation.lagrange.basis', basisLines, ({ facts: { i } }, { problem, brief }) => ({
      name: `L_{${i}}`,
      x: brief(problem.points[i].x),
    })),
    form: wordedStep('interpolation.lagrange.form', formLines),
  },
  coefficientSum: (k, sheet) =>
    sumOver(basisOf(sheet), sheet, ({ y, numerator, denominator }) =>
      div(times(operand('y', y), operand('c', numerator[k])), operand('D', denominator)),
    ),
  valueFormula: (sheet) => `\\sum ${atAsked('y_iL_i', sheet)}`,
  valueSum: (sheet) =>
    sumOver(basisOf(sheet), sheet, ({ y, weight }) => times(operand('y', y), operand('L', weight))),
  table,
  partAt: ({ kind, facts }, points) =>
    kind === 'basis' && {
      name: `y_{${facts.i}}L_{${facts.i}}(x)`,
      points: points.map(([x, y], i) => [x, i === facts.i ? y : 0]),
    },
});
