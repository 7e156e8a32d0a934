import { isValue, notationOf } from './notation.js';
import { excerpt, refusePaste } from './refusePaste.js';
import { keepColumns } from './table.js';

const POINTS = { min: 2, max: 50 };
const SIZE = { min: 2, max: 10 };

const isX = (name = '') => /^x(?:_?i)?(?: ?[([].*)?$/i.test(name);
const isY = (name = '') => /^[yf](?:_?i)?(?: ?[([].*)?$/i.test(name);
const transposed = (rows) => rows[0].map((_, column) => rows.map((row) => row[column]));

function usualWidth(rows) {
  const widths = rows.map((row) => row.cells.length);
  const timesSeen = (width) => widths.filter((other) => other === width).length;
  return widths.reduce((usual, width) => (timesSeen(width) > timesSeen(usual) ? width : usual));
}

function valuesOf(rows, decimalSep) {
  const expected = usualWidth(rows);
  const rewrite = notationOf(
    rows.flatMap((row) => row.cells),
    decimalSep,
  );
  return rows.map(({ number: row, cells }) => {
    const stray = cells.find((cell) => cell && !isValue(cell));
    if (stray) refusePaste('notANumber', { row, text: excerpt(stray) });
    if (cells.length !== expected) refusePaste('ragged', { row, count: cells.length, expected });
    if (cells.includes('')) refusePaste('emptyCell', { row, column: cells.indexOf('') + 1 });
    return cells.map(
      (text) => rewrite(text) ?? refusePaste('ambiguous', { row, text, whole: text.replace(/[.,]/, '') }),
    );
  });
}

/** Where the header names x and y among more columns, only those two are read. */
function namedColumns({ headings, rows }) {
  const header = headings[headings.length - 1]?.cells.filter(Boolean) ?? [];
  const width = usualWidth(rows);
  const names = rows[0].label && header.length > width ? header.slice(1) : header;
  const isNamed = (name) => isX(name) || isY(name);
  if (names.length !== width || !names.some(isX) || !names.some(isY)) return { rows, names: [], unused: [] };
  return {
    rows: keepColumns(rows, (column) => column >= width || isNamed(names[column])),
    names: names.filter(isNamed),
    unused: names.filter((name) => !isNamed(name)),
  };
}

export const requirePointCount = (count) =>
  count >= POINTS.min && count <= POINTS.max ? count : refusePaste('pointCount', { count, ...POINTS });

function points(table, decimalSep) {
  const { rows, names, unused } = namedColumns(table);
  const values = valuesOf(rows, decimalSep);
  const labels = rows.map((row) => row.label);
  const isSideways = rows.length === 2 && (values[0].length > 2 || labels.some(isX));
  const pairs = isSideways ? transposed(values) : values;
  if (pairs[0].length !== 2) refusePaste('notPairs', { row: rows[0].number, count: pairs[0].length });
  requirePointCount(pairs.length);
  const [first, second] = isSideways ? labels : names;
  return { rows: isY(first) && isX(second) ? pairs.map(([y, x]) => [x, y]) : pairs, unused, isSideways };
}

const isMatrixShape = (height, width) =>
  height >= SIZE.min && height <= SIZE.max && (width === height || width === height + 1);

const counts = (cells) =>
  cells.length > 1 && cells.every((cell, index) => cell === String(+cells[0] + index));

/** A blank corner beside 1, 2, 3 and above 1, 2, 3 more likely belongs to headings than to the matrix. */
const isNumbered = ([top, ...rows]) =>
  top.cells[0] === '' && counts(top.cells.slice(1)) && counts(rows.map((row) => row.cells[0]));

function matrix(table, decimalSep) {
  if (isNumbered(table.rows)) refusePaste('numbered');
  const hasBlanks = table.rows.some((row) => row.cells.includes(''));
  const filled = table.rows.map((row) => ({ ...row, cells: row.cells.map((cell) => cell || '0') }));
  const rows = valuesOf(filled, decimalSep);
  const [height, width] = [rows.length, rows[0].length];
  // Where blanks are zeros, a wholly blank row or column may be zeros too.
  const { dropped } = table;
  const mayBeLarger =
    dropped.rows + dropped.columns > 0 && isMatrixShape(height + dropped.rows, width + dropped.columns);
  if (hasBlanks && mayBeLarger) refusePaste('blankLine');
  return isMatrixShape(height, width)
    ? { rows, hasBlanks }
    : refusePaste('notSquare', { height, width, ...SIZE });
}

function column(table, decimalSep) {
  const rows = valuesOf(table.rows, decimalSep);
  if (rows.length > 1 && rows[0].length > 1) refusePaste('notAColumn', { row: table.rows[0].number });
  return { rows: rows.length === 1 ? transposed(rows) : rows };
}

/** What a table can be pasted into. A matrix may bring its right-hand side as one more column. */
export const SHAPES = { points, matrix, column };
