// The parts of a worksheet that all the methods for Ax = b share.
import { augmented, residualOf } from '../../../engine/methods/linear/matrices.js';
import { tableOf } from '../tables.js';
import { indexed, openingTex, typedLine } from './notation.js';

export function systemProblem(sheet) {
  const { A, b } = sheet.run.inputs;
  const rows = augmented(A, b ?? []);
  const rightSide = rows.map((row) => row[A.length]);
  return {
    brief: sheet.t('linear.brief', { size: A.length, b: openingTex(rightSide, sheet) }),
    statement: sheet.t('linear.statement'),
    lines: [typedLine(rows, { divider: A.length }, sheet)],
  };
}

export const componentItems = (x, decimals, { cell }) =>
  x.map((value, i) => ({ label: `$${indexed('x', i)}$`, value: cell(value, { decimals: decimals[i] }) }));

export function systemAnswer(sheet) {
  const { status, result, facts } = sheet.run;
  return {
    heading: sheet.t(status === 'max_iterations' ? 'run.lastEstimate' : 'linear.solution'),
    items: componentItems(result.x, facts.decimals, sheet),
    lines: [],
  };
}

/** The table of x with its residuals, and y where there is one, in a list that is empty without a result. */
export function solutionTables({ run: { result, facts }, problem, ar, t, cell }) {
  if (!result) return [];
  return [
    tableOf(t('linear.solution'), residualOf(problem, result.x, ar), [
      ['$i$', (_, i) => String(i + 1)],
      result.y && ['$y_i$', (_, i) => cell(result.y[i])],
      ['$x_i$', (_, i) => cell(result.x[i], { decimals: facts.decimals[i] })],
      [t('linear.table.residuals'), (residual) => cell(residual)],
    ]),
  ];
}

/** The values that the substitution steps of one kind found, by row. */
export function foundBy(kind, { steps }) {
  const found = [];
  for (const step of steps) if (step.kind === kind) found[step.facts.row] = step.values.value;
  return found;
}
