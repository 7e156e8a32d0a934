import { cellEms, emsOf, figureEms } from '../typeset/textWidth.js';

// In ems. The spare room absorbs what the estimates of width miss.
const PADDING = 0.7;
const SPARE = 1.06;
// The middle of a wider column may be off the screen.
const WIDE = 14;

/** A cell's two widths if it is a number, which a row's count in plain text is too. */
function numberEms(cell) {
  if (cell?.mantissa) return figureEms(cell);
  return /^\d+$/.test(cell) ? figureEms({ mantissa: cell }) : null;
}

function columnOf(heading, cells) {
  const numbers = cells.map(numberEms).filter(Boolean);
  const tail = Math.max(0, ...numbers.map((number) => number.tail));
  const digits = tail + Math.max(0, ...numbers.map((number) => number.lead));
  const content = Math.max(
    digits,
    ...cells.filter((cell) => !numberEms(cell)).map((cell) => SPARE * cellEms(cell)),
  );
  const titled = SPARE * emsOf(heading) + 2 * PADDING;
  const width = Math.max(content + 2 * PADDING, titled);
  const margin = (width - content) / 2;
  const headingWidth = Math.max(Math.min(width, WIDE), titled);
  return { heading, headingWidth, width, margin, point: margin + digits - tail };
}

/** Each column's `heading`, `left` and `width` in ems: wide enough for every one of the rows. */
export function columnsOf(headings, rows) {
  const columns = [];
  for (const [index, heading] of headings.entries()) {
    const left = index > 0 ? columns[index - 1].left + columns[index - 1].width : 0;
    columns.push({
      ...columnOf(
        heading,
        rows.map((row) => row[index]),
      ),
      index,
      left,
    });
  }
  return columns;
}

/** How many ems into its column a cell starts, so that the decimal separators stand in one line. */
export function indentOf(cell, { width, margin, point }) {
  if (cell === null) return Math.min(width, WIDE) / 2 - cellEms(cell) / 2;
  const number = numberEms(cell);
  return number ? point - number.lead : margin;
}
