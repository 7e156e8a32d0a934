// Suits lines that have been set to the paper's width.
import { gridsOf } from './abreast.js';
import { columnGroups } from './columns.js';
import { boxOf } from './stage.js';

const GAP_ABREAST = 28;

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

  const room = element.clientWidth;
  element.classList.add('columns');
  const widths = [...element.querySelector('tr').cells].map((cell) => boxOf(cell).width);
  const trimmings = boxOf(element.firstChild).width - widths.reduce((sum, width) => sum + width);
  const blocks = columnGroups(widths, room - trimmings - 2).map((columns) => {
    const range = { first: columns[0] + 1, last: columns[0] + columns.length, total: widths.length };
    const label = say(columns.length > 1 ? 'matrixColumns' : 'matrixColumn', range);
    return `<div class="columns compact"><p class="caption">${label}</p>${set.line(columnsOf(matrix, columns))}</div>`;
  });
  element.outerHTML = `<div class="line split">${blocks.join('')}</div>`;
}

/** Resets those of the `lines` that are too wide: a matrix as blocks of columns, a formula in markup that can wrap. */
export function fitLines(element, lines, tools) {
  element.querySelectorAll('.line').forEach((shown, index) => {
    if (!overflows(shown)) return;
    if (lines[index].kind === 'matrix') fitMatrix(shown, lines[index], tools);
    else shown.outerHTML = tools.light.line(lines[index]);
  });
}

function wrapped(elements) {
  const box = document.createElement('div');
  elements[0].before(box);
  box.append(...elements);
  return box;
}

/** Sets a step's short lines side by side. */
export function setAbreast(element, lines) {
  const shown = [...element.querySelectorAll('.step > .line')];
  const measured = lines.map((line, index) => {
    const { left, width } = boxOf(shown[index]);
    return { ...line, index, share: (width + GAP_ABREAST) / (boxOf(element).right - left + GAP_ABREAST) };
  });
  for (const { columns, cells } of gridsOf(measured)) {
    const grid = wrapped(cells.map((cell) => wrapped(cell.map(({ index }) => shown[index]))));
    grid.className = cells.flat().some(({ rows }) => rows) ? 'abreast matrices' : 'abreast';
    grid.style.columnGap = `${GAP_ABREAST}px`;
    grid.style.gridTemplateColumns = `repeat(${columns}, minmax(max-content, 1fr))`;
  }
}
