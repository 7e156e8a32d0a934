import { double } from '../arithmetic/double.js';
import { evaluate } from '../expression/compile.js';
import { attempt } from '../expression/inputError.js';
import { parseExpression } from '../expression/parse.js';

const LONGEST_CELL = 200;
const GROUPED_BY_COMMAS = /^[+-]?[1-9]\d{0,2}(?:(?:,\d{3})+\.\d*|(?:,\d{3}){2,})$/;
const GROUPED_BY_POINTS = /^[+-]?[1-9]\d{0,2}(?:(?:\.\d{3})+,\d+|(?:\.\d{3}){2,})$/;
const GROUPED_BY_SPACES = /^[+-]?[1-9]\d{0,2}(?:[\s'’]\d{3})+(?:[.,]\d+)?$/;
// 1,234 and 1.234 are a little over one in some countries, and over a thousand in others.
const DOUBTFUL = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
// These would parse, to a value that nobody meant: a date, a range, an accountant's (4), two numbers in "1 -2".
const FALSE_FRIEND = /^\d+(?:-\d+|[-/]\d+[-/]\d+)$|^\([\d.,]+\)$|[\d.]\s+[+-]\S|(?:^|\D),|\(.*,.*\)/;

function withoutGrouping(cell) {
  if (GROUPED_BY_COMMAS.test(cell)) return cell.replace(/,/g, '');
  if (GROUPED_BY_POINTS.test(cell)) return cell.replace(/\./g, '');
  return GROUPED_BY_SPACES.test(cell) ? cell.replace(/[\s'’]/g, '') : cell;
}

const neutral = (cell) => withoutGrouping(cell).replace(/,(?=\d)/g, '.');

export function isValue(cell) {
  if (cell === '' || cell.length > LONGEST_CELL || FALSE_FRIEND.test(cell)) return false;
  return Number.isFinite(attempt(() => evaluate(parseExpression(neutral(cell)), { ar: double })).value);
}

function decimalMarkOf(cell) {
  if (GROUPED_BY_COMMAS.test(cell)) return '.';
  if (GROUPED_BY_POINTS.test(cell)) return ',';
  return DOUBTFUL.test(cell) ? undefined : /[.,]/.exec(cell)?.[0];
}

/**
 * Gives a function that rewrites one of these cells with a decimal point and no grouping. A doubtful cell is
 * settled by how the others are written, then by the setting; where neither settles it, the function gives null.
 */
export function notationOf(cells, decimalSep) {
  const marks = new Set(cells.map(decimalMarkOf));
  const showsGrouping = cells.some((cell) => GROUPED_BY_COMMAS.test(cell) || GROUPED_BY_POINTS.test(cell));
  return (cell) => {
    const mark = DOUBTFUL.exec(cell)?.[1];
    if (!mark || marks.has(mark)) return neutral(cell);
    const isDecimalWhenTyped = mark === '.' || decimalSep === ',';
    if (!marks.has(mark === '.' ? ',' : '.')) return isDecimalWhenTyped ? neutral(cell) : null;
    return showsGrouping || !isDecimalWhenTyped ? cell.replace(mark, '') : null;
  };
}
