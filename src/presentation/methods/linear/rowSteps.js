import { div, sub } from '../../../engine/expression/tree.js';
import { range } from '../../../engine/lists.js';
import { augmented, columnOf, swap } from '../../../engine/methods/linear/matrices.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { bracketedProduct, componentOf, entryOf, indexed, numbersLine } from './notation.js';
import { substitutionStep } from './substitutionSteps.js';

/** The augmented matrix after the first `count` steps, rebuilt from the rows that they changed. */
function rowsAfter(count, { run, problem }) {
  const rows = augmented(problem.A, problem.b);
  for (const { kind, values, facts } of run.steps.slice(0, count)) {
    if (kind === 'pivot') swap(rows, facts.row, facts.column);
    else if (values.entries) rows[facts.row] = values.entries;
  }
  return rows;
}

const rowName = (i) => indexed('R', i);
export const swapTex = ({ row, column }) => `${rowName(column)}\\leftrightarrow ${rowName(row)}`;
export const counted = ({ row, column }) => ({ row: row + 1, column: column + 1 });

/** A step's row operation as the sides of an equation, or null if it changes no row. */
export function operationOf({ kind, values, facts }, { ar, brief }) {
  if (kind === 'pivot' && facts.row !== facts.column) return [swapTex(facts)];
  if (!values.entries) return null;
  const target = rowName(facts.row);
  const factor = values.divisor ?? values.multiplier;
  const [isNegative, size] = [ar.sign(factor) < 0, brief(ar.abs(factor))];
  const change =
    kind === 'normalize'
      ? `/${/^[\d.{,}]+$/.test(brief(factor)) ? size : `(${brief(factor)})`}`
      : `${isNegative ? '+' : '-'}${size === '1' ? '' : `${size}\\,`}${rowName(facts.column)}`;
  return [target, `\\leftarrow ${target}${change}`];
}

function matrix({ kind, facts: { row, column } = {} }, sheet, index) {
  const swapped = row === column ? [] : [column, row];
  return {
    rows: rowsAfter(index + 1, sheet),
    divider: sheet.problem.A.length,
    markedRows: kind === 'pivot' ? swapped : row === undefined ? [] : [row],
    boxed: column === undefined ? undefined : [column, column],
  };
}

/** The row operation, any `working` of its entries, and the matrix that it leaves. */
function operationLines(step, sheet, index, working = []) {
  const sides = operationOf(step, sheet);
  return [...(sides ? [equation(...sides)] : []), ...working, numbersLine(matrix(step, sheet, index), sheet)];
}

/** A line for each entry that the operation changed, right of the pivot. `treeAt(j)` is how it is found. */
function entryLines({ values, facts: { row, column } }, before, treeAt, { ar, worked }) {
  const n = before.length;
  const nameAt = (j) => (j < n ? indexed('a', row, j) : indexed('b', row));
  return range(column + 1, n + 1)
    .filter((j) => !ar.isZero(before[column][j]))
    .map((j) => worked(nameAt(j), treeAt(j), values.entries[j], { formula: null }));
}

const pivotTitle = ({ values, facts }, { say }) => say('linear.step.pivot.title', values, counted(facts));

export const largestPivot = {
  matrix,
  title: pivotTitle,
  lines(step, sheet, index) {
    const { ar, brief, comma } = sheet;
    const k = step.facts.column;
    const sizes = columnOf(rowsAfter(index, sheet).slice(k), k).map((entry) => brief(ar.abs(entry)));
    const choice = equation(
      `\\max_{i\\ge ${k + 1}}\\lvert a_{i${k + 1}}\\rvert`,
      `\\max(${sizes.join(comma)})`,
      brief(ar.abs(step.values.pivot)),
    );
    return [choice, ...operationLines(step, sheet, index)];
  },
  sentence: ({ values, facts }, { say }) =>
    say(
      `linear.step.pivot.${facts.row === facts.column ? 'isLargest' : 'toLargest'}`,
      values,
      counted(facts),
    ),
};

export const pivotInOrder = {
  matrix,
  title: pivotTitle,
  lines: operationLines,
  sentence({ values, facts }, sheet, index) {
    const passed = rowsAfter(index, sheet)[facts.column][facts.column];
    const why = facts.row === facts.column ? 'inOrder' : sheet.ar.isZero(passed) ? 'zero' : 'negligible';
    return sheet.say(`linear.step.pivot.${why}`, { ...values, passed }, counted(facts));
  },
};

const eliminate = {
  matrix,
  title: ({ facts }, { t }) => t('linear.step.eliminate.title', counted(facts)),
  lines(step, sheet, index) {
    const { row: i, column: k } = step.facts;
    const before = rowsAfter(index, sheet);
    const a = (row, column) => entryOf('a', before, row, column);
    const m = operand(indexed('m', i, k), step.values.multiplier);
    const reduced = (j) => sub(a(i, j), bracketedProduct(m, a(k, j), sheet.ar));
    return [
      sheet.worked(
        m.name,
        sheet.ar.eq(before[k][k], sheet.ar.one) ? a(i, k) : div(a(i, k), a(k, k)),
        m.value,
      ),
      ...operationLines(step, sheet, index, entryLines(step, before, reduced, sheet)),
    ];
  },
  sentence: ({ values: { multiplier }, facts }, { ar, say }) =>
    say(
      `linear.step.eliminate.${ar.sign(multiplier) < 0 ? 'add' : 'take'}`,
      { size: ar.abs(multiplier) },
      { ...counted(facts), unknown: indexed('x', facts.column) },
    ),
};

const normalize = {
  matrix,
  title: ({ facts }, { t }) => t('linear.step.normalize.title', counted(facts)),
  lines(step, sheet, index) {
    const k = step.facts.row;
    const before = rowsAfter(index, sheet);
    const quotient = (j) => div(entryOf('a', before, k, j), entryOf('a', before, k, k));
    return operationLines(step, sheet, index, entryLines(step, before, quotient, sheet));
  },
  sentence: ({ values, facts }, { say }) => say('linear.step.normalize.sentence', values, counted(facts)),
};

const noPivot = {
  matrix,
  title: ({ facts }, { t }) => t('linear.step.noPivot.title', counted(facts)),
  lines: operationLines,
  sentence: ({ facts }, { t }) => t('linear.step.noPivot.sentence', counted(facts)),
};

const readOff = {
  matrix,
  title: (_, { t }) => t('linear.step.readOff.title'),
  lines: (step, sheet, index) => [
    ...operationLines(step, sheet, index),
    ...step.values.x.map((value, i, x) =>
      sheet.worked(indexed('x', i), componentOf('b', x, i), value, { isAnswer: true }),
    ),
  ],
  sentence: (_, { t }) => t('linear.step.readOff.sentence'),
};

const back = substitutionStep('back', (sheet) => {
  const reduced = rowsAfter(sheet.run.steps.length, sheet);
  const right = columnOf(reduced, reduced.length);
  return {
    rows: reduced.map((row) => row.slice(0, -1)),
    right,
    entry: (i, j) => entryOf('a', reduced, i, j),
    constant: (i) => componentOf('b', right, i),
  };
});

export const rowSteps = { eliminate, normalize, noPivot, readOff, back };
