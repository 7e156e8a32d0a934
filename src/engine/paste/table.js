import Papa from 'papaparse';
import { isValue } from './notation.js';
import { refusePaste } from './refusePaste.js';

// The first wins a tie, so a comma parts cells only when nothing else does.
const DELIMITERS = ['\t', ';', '&', ' ', ', ', ','];
// A value alone among blanks counts for less, so that "1,2;" stays two values.
const LONE_FIT = 0.75;
const BLANK_BETWEEN_BARS = /\|\s+(?=\|)/g;
const WORD = /^(?!nan$|null$|none$|inf)[a-zà-ÿ]{3}/i;

const tidy = (cell) =>
  cell
    .trim()
    .replace(/^["']|["';]$|^[|=]$/g, '')
    .replace(/[−–—]/g, '-')
    .trim();

const spaced = (text) =>
  text
    .replace(BLANK_BETWEEN_BARS, '|""')
    .replace(/[\s|&]+/g, ' ')
    .trim();

function cut(line, delimiter) {
  const text = delimiter === ' ' ? spaced(line.text) : line.text;
  const cells = (Papa.parse(text, { delimiter }).data[0] ?? []).map(tidy);
  const values = cells.filter(isValue);
  const share = values.length / cells.filter(Boolean).length;
  const hasNumber = values.some((value) => /\d/.test(value));
  const loneFit = hasNumber && cells.length > 1 ? LONE_FIT : 0;
  return {
    ...line,
    cells,
    fit: share > 0.5 ? (values.length > 1 ? share : loneFit) : 0,
    hasNumber,
    isPhrase: delimiter === ' ' && WORD.test(cells[0]),
  };
}

const fitOf = (rows) => rows.reduce((total, row) => total + row.fit, 0);

function bestCut(lines) {
  const cuts = DELIMITERS.map((delimiter) => lines.map((line) => cut(line, delimiter)));
  return cuts.reduce((best, rows) => (fitOf(rows) > fitOf(best) ? rows : best));
}

// "Table 1" is a title. "n/a 1", or any such row under the header, has a fault, and is not dropped in silence.
const isText = ({ hasNumber, isPhrase, cells }, above) =>
  !hasNumber || (isPhrase && (above?.hasNumber || above?.cells.length !== cells.length));

function firstDataRow(rows) {
  let first = rows.findIndex((row) => row.fit > 0);
  if (first < 0) first = rows.findIndex((row, index) => !isText(row, rows[index - 1]));
  if (first < 0) refusePaste('noNumbers');
  while (first > 0 && !isText(rows[first - 1], rows[first - 2])) first--;
  return first;
}

export const keepColumns = (rows, isKept) =>
  rows.map((row) => ({ ...row, cells: row.cells.filter((_, column) => isKept(column)) }));

function takeLabels(rows) {
  const isLabel = (cell) => /^[a-zà-ÿ]/i.test(cell) && !isValue(cell);
  if (!rows.every((row) => isLabel(row.cells[0] ?? ''))) return rows;
  return rows.map(({ cells: [label, ...cells], ...row }) => ({ ...row, label, cells }));
}

const gapsIn = (places) => Math.max(...places) - Math.min(...places) + 1 - places.length;

/**
 * Finds the table in some lines: its `rows` of cells, the `headings` that stand above them, and how many
 * empty rows and columns were `dropped` from between its others.
 */
export function tableOf(lines) {
  const all = bestCut(lines);
  const first = firstDataRow(all);
  const body = all.slice(first);
  const used = new Set(body.flatMap(({ cells }) => cells.flatMap((cell, column) => (cell ? column : []))));
  return {
    headings: all.slice(0, first),
    rows: takeLabels(keepColumns(body, (column) => used.has(column))),
    dropped: { rows: gapsIn(body.map((row) => row.number)), columns: gapsIn([...used]) },
  };
}
