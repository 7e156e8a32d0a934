import { div, sub } from '../../../engine/expression/tree.js';
import { triangleOf } from '../../../engine/methods/interpolation/newtonInterpolation.js';
import { isExpandedByHand } from '../../../engine/methods/interpolation/polynomial.js';
import { recordedItems, recordedValues } from '../../../engine/run/recorded.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { pointColumns } from '../data/dataPresenter.js';
import { judgedCell } from '../data/doubts.js';
import { answerTex, eachItem, namesBetween, namesInPart, workedSeries } from '../data/steps.js';
import { abridged, combination, factorOf, sumOver } from '../data/terms.js';
import { tableOf } from '../tables.js';
import { subscripted, times } from '../trees.js';
import { wordedStep } from '../wordedStep.js';
import { expanded, polynomialPresenter } from './polynomialPresenter.js';

const MOST_FACTORS = 4;

const triangleIn = ({ run, problem }) => triangleOf(problem.points, run.steps);
const topsOf = (sheet) => triangleIn(sheet).map(([top]) => top);
const productsOf = ({ run }) => recordedValues('form', run.steps)[0].products;
const differenceName = (i, order, sheet) => `f[${namesBetween('x', i, i + order, sheet)}]`;

/** A tree for each of the first k nodes. */
const overNodes = (k, treeOf, { problem }) =>
  abridged(
    problem.points.slice(0, k),
    ({ x }) => treeOf(x),
    isExpandedByHand(problem.points) ? k : MOST_FACTORS,
  );
const factorsOf = (k, sheet) => overNodes(k, (node) => factorOf(node, sheet), sheet);

function differenceLine(difference, i, sheet, { order }) {
  const lower = triangleIn(sheet)[order - 1];
  const entry = (j) => operand(differenceName(j, order - 1, sheet), lower[j]);
  const node = (j) => subscripted('x', j, sheet.problem.points[j].x);
  const tree = div(sub(entry(i + 1), entry(i)), sub(node(i + order), node(i)));
  const { sides } = sheet.worked(differenceName(i, order, sheet), tree, difference, { isAnswer: i === 0 });
  return equation(...(i === 0 ? [`b_{${order}}`] : []), ...sides);
}

function formLines(_, sheet) {
  const b = topsOf(sheet);
  const form = combination(b, (k) => factorsOf(k, sheet), sheet);
  return [equation('b_0', 'f[x_0]', 'y_0', sheet.brief(b[0])), equation('P(x)', answerTex(form, sheet))];
}

const productLines = (_, sheet) =>
  productsOf(sheet).flatMap((product, k) =>
    k < 2 ? [] : equation(...[times(...factorsOf(k, sheet)), expanded(product, sheet)].map(sheet.formulaTex)),
  );

function termLine(term, k, sheet) {
  const factors = overNodes(k, (node) => sub(operand('x', sheet.problem.at), operand('x_j', node)), sheet);
  return workedSeries(`t_{${k}}`, times(subscripted('b', k, topsOf(sheet)[k]), ...factors), term, sheet);
}

function coefficientSum(power, sheet) {
  const products = productsOf(sheet);
  return sumOver(topsOf(sheet).slice(power), sheet, (b, later) =>
    times(operand('b', b), later > 0 && operand('c', products[power + later][power])),
  );
}

function table(sheet) {
  const { problem, t } = sheet;
  const orders = triangleIn(sheet).map((column, order) => [
    t('interpolation.newton-interpolation.order', { order }),
    (_, i) => (i < column.length ? judgedCell(column[i], sheet) : ''),
  ]);
  return tableOf(
    t('interpolation.newton-interpolation.table'),
    problem.points,
    [...pointColumns(sheet), ...orders.slice(1)],
    0,
  );
}

export const newtonInterpolation = polynomialPresenter({
  formulas({ comma }) {
    const difference = (first, last) => `f[${[`x_{${first}}`, '\\dots ', `x_{${last}}`].join(comma)}]`;
    return [
      equation('f[x_i]', 'y_i'),
      equation(difference('i', 'j'), `\\frac{${difference('i+1', 'j')}-${difference('i', 'j-1')}}{x_j-x_i}`),
      equation('b_k', difference('0', 'k')),
      equation('P(x)', 'b_0+b_1(x-x_0)+\\cdots+b_n(x-x_0)\\cdots(x-x_{n-1})'),
    ];
  },
  steps: {
    differences: wordedStep(
      'interpolation.newton-interpolation.differences',
      eachItem(differenceLine),
      ({ facts: { order, from } }) => ({
        order,
        name: `b_{${order}}`,
        node: `x_{${from}}`,
        context: from > 0 ? 'continued' : order === 1 ? 'slopes' : undefined,
      }),
    ),
    form: wordedStep('interpolation.newton-interpolation.form', formLines),
    products: wordedStep('interpolation.newton-interpolation.products', productLines),
    terms: wordedStep('interpolation.newton-interpolation.terms', eachItem(termLine), (step, sheet) => ({
      ...namesInPart('t')(step, sheet),
      at: sheet.brief(sheet.problem.at),
    })),
  },
  coefficientSum,
  valueFormula: () => '\\sum t_k',
  valueSum: (sheet) =>
    sumOver(recordedItems('terms', sheet.run.steps), sheet, (term, k) => subscripted('t', k, term)),
  table,
  partAt: ({ kind, facts }, points) =>
    kind === 'differences' && { name: `P_{${facts.order}}(x)`, points: points.slice(0, facts.order + 1) },
});
