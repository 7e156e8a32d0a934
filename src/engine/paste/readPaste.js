import { linesOf } from './lines.js';
import { isValue } from './notation.js';
import { excerpt, refusePaste } from './refusePaste.js';
import { SHAPES } from './shapes.js';
import { tableOf } from './table.js';

const LONGEST_PASTE = 100_000;
// Several times what the largest grid holds: more than this is refused before any of it is parsed.
const MOST_WORDS = 1000;

/**
 * Reads pasted text `into` points, a matrix or a column, or throws an InputError that names the row.
 * Gives `rows` of neutral text, the texts that were `skipped`, whether x and y came as two rows, and
 * whether a matrix had blank cells, which are read as 0.
 */
export function readPaste(text, { into, decimalSep }) {
  if (text.length > LONGEST_PASTE) refusePaste('tooLong', { length: text.length, limit: LONGEST_PASTE });
  if (text.split(/[\s,;|&]+/, MOST_WORDS + 1).length > MOST_WORDS) refusePaste('tooMuch');
  const table = tableOf(linesOf(text));
  const { rows, unused = [], isSideways, hasBlanks } = SHAPES[into](table, decimalSep);
  const headings = table.headings.map((line) => line.cells.filter(Boolean).join(' '));
  const labels = isSideways ? [] : table.rows.map((row) => row.label);
  const skipped = [...headings, ...unused, labels.join(' ').trim()].filter(Boolean).map(excerpt);
  return { rows, skipped, isSideways, hasBlanks };
}

/** Whether text that lands in one cell was meant for several. */
export const holdsSeveralValues = (text) => /[\s,;]/.test(text.trim()) && !isValue(text.trim());
