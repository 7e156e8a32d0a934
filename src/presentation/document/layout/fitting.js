// Suits lines that have been set to the paper's width.
import { gridsOf } from './abreast.js';
import { blockHtml, linesOf } from './blockHtml.js';
import { columnGroups } from './columns.js';
import { boxOf, staged } from './stage.js';
import { sum } from './tableHtml.js';
import { TYPESETTERS } from './typesetters.js';

const GAP_ABREAST = 28;

const isTooWide = (element) => element.scrollWidth > element.clientWidth + 1;

/** Returns the submatrix of the consecutive `columns`. It has no `name`, since it does not equal the named matrix. */
function selectColumns(matrix, columns) {
  const [firstColumn] = columns;
  return {
    ...matrix,
    name: undefined,
    rows: matrix.rows.map((row) => columns.map((column) => row[column])),
    divider: matrix.divider === undefined ? undefined : matrix.divider - firstColumn,
    boxed: matrix.boxed && [matrix.boxed[0], matrix.boxed[1] - firstColumn],
  };
}

function fitMatrix(element, matrix, { typesetter, translate }) {
  element.classList.add('compact');
  if (!isTooWide(element)) return;

  element.classList.add('columns');
  if (!isTooWide(element)) return;

  const maxWidth = element.clientWidth;
  const widths = [...element.querySelector('tr').cells].map((cell) => boxOf(cell).width);
  const bracketWidth = boxOf(element.querySelector('.brackets')).width - sum(widths);
  const nameOrCount = matrix.name ? `$${matrix.name}$` : widths.length;
  const blocks = columnGroups(widths, maxWidth - bracketWidth - 2).map((columns) => {
    const range = { first: columns[0] + 1, last: columns[0] + columns.length, nameOrCount };
    const caption = typesetter.rich(translate(columns.length > 1 ? 'matrixColumns' : 'matrixColumn', range));
    const submatrix = typesetter.line(selectColumns(matrix, columns));
    return `<div class="columns compact"><p class="caption">${caption}</p>${submatrix}</div>`;
  });
  element.outerHTML = `<div class="line split">${blocks.join('')}</div>`;
}

/**
 * Whether KaTeX has wrapped a term of the line. It breaks after any operator, even inside a product, where light
 * markup breaks before + and −. A line with a large operator or a radical stays in KaTeX, which draws those better.
 */
function hasWrappedTerm(lineElement) {
  if (lineElement.querySelector('.op-symbol, .op-limits, .sqrt')) return false;
  const lastFactors = lineElement.querySelectorAll('.side .katex-base + .katex-base:last-child');
  return [...lastFactors].some(
    (factor) => boxOf(factor).top >= boxOf(factor.parentNode.firstChild).bottom - 1,
  );
}

/** Renders again the `lines` that are too wide: a matrix as column blocks, a formula in light markup. */
function fitLines(element, lines, context) {
  // All lines are measured before any is replaced, since each replacement forces a new layout.
  const wideLines = [...element.querySelectorAll('.line')]
    .map((lineElement, index) => ({ lineElement, line: lines[index] }))
    .filter(({ lineElement }) => isTooWide(lineElement) || hasWrappedTerm(lineElement));
  for (const { lineElement, line } of wideLines) {
    if (line.kind === 'matrix') fitMatrix(lineElement, line, context);
    else lineElement.outerHTML = TYPESETTERS.light.line(line);
  }
}

/** Renders `block` on the stage, within the text width, and returns its element. */
export function stageBlock(block, context) {
  const [element] = staged(`<div class="block">${blockHtml(block, context.typesetter)}</div>`);
  fitLines(element, linesOf(block), context);
  // What is still too wide is a formula inside a sentence.
  const needsLightMarkup = isTooWide(element) && context.typesetter === TYPESETTERS.katex;
  return needsLightMarkup ? stageBlock(block, { ...context, typesetter: TYPESETTERS.light }) : element;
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
