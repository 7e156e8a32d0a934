import { div, mul, sub } from '../../../engine/expression/tree.js';
import { recordedValues } from '../../../engine/run/recorded.js';
import { equation, matrixLine } from '../../lines.js';
import { operand } from '../../worked.js';
import { eachItem, namesBetween, namesInPart } from '../data/steps.js';
import { subscripted } from '../trees.js';
import { wordedStep } from '../wordedStep.js';
import { regressionPresenter } from './regressionPresenter.js';
import { normalRows } from './sums.js';

const NORMAL_EQUATION = equation(
  'a_0\\sum x_i^k+a_1\\sum x_i^{k+1}+\\cdots+a_m\\sum x_i^{k+m}',
  '\\sum x_i^ky_i',
);

const step = (name, lines, details) => wordedStep(`regression.polynomial-regression.${name}`, lines, details);

const augmented = (rows, { cell }, marks) =>
  matrixLine(
    rows.map((row) => row.map((entry) => cell(entry))),
    { divider: rows.length, ...marks },
  );

function eliminationLines({ values: { multipliers, rows }, facts: { column } }, sheet) {
  const { run, worked } = sheet;
  const before = recordedValues('eliminate', run.steps)[column - 1]?.rows ?? normalRows(sheet);
  const markedRows = multipliers.map((_, offset) => column + 1 + offset);
  const entry = (row) => operand('s', before[row][column]);
  return [
    ...markedRows.map((row, offset) =>
      worked(`w_{${row + 1}}`, div(entry(row), entry(column)), multipliers[offset], { formula: null }),
    ),
    equation('R_i', `\\leftarrow R_i-w_iR_{${column + 1}}`),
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
