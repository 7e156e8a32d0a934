// Resets whatever is wider than the paper: a matrix as blocks of columns, a formula in markup that can wrap.
import { columnGroups } from './columns.js';
import { boxOf } from './stage.js';

export const overflows = (element) => element.scrollWidth > element.clientWidth + 1;

function columnsOf(matrix, columns) {
  const [first] = columns;
  return {
    ...matrix,
    rows: matrix.rows.map((row) => columns.map((column) => row[column])),
    divider: matrix.divider === undefined ? undefined : matrix.divider - first,
    boxed: matrix.boxed && [matrix.boxed[0], matrix.boxed[1] - first],
  };
}

function fitMatrix(element, matrix, { set, say }) {
  element.classList.add('compact');
  if (!overflows(element)) return;

  element.classList.add('columns');
  const widths = [...element.querySelector('tr').cells].map((cell) => boxOf(cell).width);
  const trimmings = boxOf(element.firstChild).width - widths.reduce((sum, width) => sum + width);
  const blocks = columnGroups(widths, element.clientWidth - trimmings - 2).map((columns) => {
    const range = { first: columns[0] + 1, last: columns[0] + columns.length, total: widths.length };
    const label = say(columns.length > 1 ? 'matrixColumns' : 'matrixColumn', range);
    return `<div class="columns compact"><p class="caption">${label}</p>${set.line(columnsOf(matrix, columns))}</div>`;
  });
  element.outerHTML = blocks.join('');
}

/** Fits the `lines` that were set in `element`. */
export function fitLines(element, lines, tools) {
  element.querySelectorAll('.line').forEach((shown, index) => {
    if (!overflows(shown)) return;
    if (lines[index].kind === 'matrix') fitMatrix(shown, lines[index], tools);
    else shown.outerHTML = tools.light.line(lines[index]);
  });
}
