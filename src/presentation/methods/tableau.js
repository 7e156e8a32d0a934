// Richardson's tableau, as differentiation and Romberg's method both write it. `letter` names its entries.
import { add, div, number, sub } from '../../engine/expression/tree.js';
import { listOf } from '../../engine/lists.js';
import { operand } from '../worked.js';

// Later entries of a row follow the same pattern, and show only their numbers.
const ENTRIES_WITH_FORMULA = 4;

/** Rows and columns count from 1. */
export const entryName = (letter, row, column) => `${letter}_{${row},${column}}`;

/** The lines for a row's extrapolated entries; the last is the row's answer. */
export function extrapolationLines(letter, index, { run, worked }) {
  const entry = (at, column) =>
    operand(entryName(letter, at + 1, column + 1), run.steps[at].values.row[column]);
  return listOf(index, (column) => {
    const [finer, coarser, better] = [
      entry(index, column),
      entry(index - 1, column),
      entry(index, column + 1),
    ];
    const tree = add(finer, div(sub(finer, coarser), number(4 ** (column + 1) - 1)));
    const formula = column < ENTRIES_WITH_FORMULA ? undefined : null;
    return worked(better.name, tree, better.value, { formula, isAnswer: column + 1 === index });
  });
}

export const diagonalTitle =
  (letter) =>
  ({ values }, { tex }, index) =>
    `$${entryName(letter, index + 1, index + 1)}=${tex(values.row.at(-1))}$`;

/** The columns of a table whose rows are the steps. */
export const tableauColumns = (letter, { run, cell }) => [
  ['$k$', (_, index) => String(index + 1)],
  ['$h_k$', ({ values }) => cell(values.h)],
  ...run.steps.map((_, column) => [
    `$${entryName(letter, 'k', column + 1)}$`,
    ({ values: { row } }) => (column < row.length ? cell(row[column]) : ''),
  ]),
];
