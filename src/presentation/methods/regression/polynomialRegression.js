import { div, mul, sub } from '../../../engine/expression/tree.js';
import { range } from '../../../engine/lists.js';
import { recordedValues } from '../../../engine/run/recorded.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { eachItem, namesBetween, namesInPart } from '../data/steps.js';
import { bracketedProduct, entryOf, indexed, numbersLine } from '../linear/notation.js';
import { subscripted } from '../trees.js';
import { wordedStep } from '../wordedStep.js';
import { regressionPresenter } from './regressionPresenter.js';
import { normalRows } from './sums.js';

// Beyond this degree, the working of each entry would make one step longer than a page.
const HIGHEST_WORKED_DEGREE = 3;

const NORMAL_EQUATION = equation(
  'a_0\\sum x_i^k+a_1\\sum x_i^{k+1}+\\cdots+a_m\\sum x_i^{k+m}',
  '\\sum x_i^ky_i',
);

const step = (name, lines, details) => wordedStep(`regression.polynomial-regression.${name}`, lines, details);

const augmented = (rows, sheet, marks) => numbersLine({ rows, divider: rows.length, ...marks }, sheet);

function eliminationLines({ values: { multipliers, rows }, facts: { column } }, sheet) {
  const { run, problem, ar, worked } = sheet;
  const before = recordedValues('eliminate', run.steps)[column - 1]?.rows ?? normalRows(sheet);
  const markedRows = multipliers.map((_, offset) => column + 1 + offset);
  const s = (i, j) => entryOf('s', before, i, j);
  const w = (i) => subscripted('w', i + 1, multipliers[i - column - 1]);
  const entryLines = (i) =>
    range(column + 1, rows.length + 1).map((j) =>
      worked(indexed('s', i, j), sub(s(i, j), bracketedProduct(w(i), s(column, j), ar)), rows[i][j], {
        formula: null,
      }),
    );
  return [
    ...markedRows.map((i) => worked(w(i).name, div(s(i, column), s(column, column)), w(i).value)),
    equation('R_i', `\\leftarrow R_i-w_iR_{${column + 1}}`),
    ...(problem.degree > HIGHEST_WORKED_DEGREE ? [] : markedRows.flatMap(entryLines)),
    augmented(rows, sheet, { markedRows, boxed: [column, column] }),
  ];
}

function backLine(row, index, { run, problem: { degree }, worked }) {
  const { coefficients } = run.result;
  const k = degree - index;
  const known = coefficients.map((a, j) => mul(operand('s', row[j]), subscripted('a', j, a))).slice(k + 1);
  const rest = known.reduce((left, term) => sub(left, term), operand('b', row[degree + 1]));
  return worked(`a_{${k}}`, div(rest, operand('s', row[k])), coefficients[k], {
    formula: null,
    isAnswer: true,
  });
}

export const polynomialRegression = regressionPresenter({
  formulas: ({ comma }) => [
    equation('\\hat{y}', 'a_0+a_1x+\\cdots+a_mx^m'),
    NORMAL_EQUATION,
    equation('k', ['0', '1', '\\dots ', 'm'].join(comma)),
  ],
  steps: {
    normalEquations: step(
      'normalEquations',
      (_, sheet) => [NORMAL_EQUATION, augmented(normalRows(sheet), sheet)],
      (_, sheet) => ({
        degree: sheet.problem.degree,
        names: namesBetween('a', 0, sheet.problem.degree, sheet),
      }),
    ),
    eliminate: step('eliminate', eliminationLines, ({ facts: { column } }) => ({
      name: `a_{${column}}`,
      row: column + 1,
    })),
    back: step('back', eachItem(backLine), (part, sheet) =>
      namesInPart('a', sheet.problem.degree, -1)(part, sheet),
    ),
  },
});
