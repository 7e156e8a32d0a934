// Measures a table and returns its rows as pieces for paginate.js, in column blocks when it is too wide.
import { columnGroups } from './columns.js';
import { boxOf, staged } from './stage.js';
import { getSuffixWidth, renderRow, renderTable, renderTableStart, sum } from './tableHtml.js';

const ROW_BATCH_SIZE = 100;
const MAX_UNBROKEN_ROW_COUNT = 12;
const MIN_ROWS_AT_PAGE_BREAK = 3;
// In pixels per column. A table of few columns is centred rather than stretched across the page.
const MAX_STRETCH = 70;
const FOLDED = { minRowCount: 18, maxRowCount: 60, gap: 24, maxHeightRatio: 0.8 };

function* stageRowBatches(rows, layout, typesetter) {
  for (let start = 0; start < rows.length; start += ROW_BATCH_SIZE) {
    yield staged(renderTable(rows.slice(start, start + ROW_BATCH_SIZE), layout, typesetter))[0];
  }
}

// Digits are all as wide as each other, so rows that differ only in their digits measure the same.
const shapeOf = ({ cells = [], isAnswer }) =>
  `${isAnswer}${cells.map((cell) => (cell?.mantissa ? `${cell.mantissa}e${cell.exponent}` : cell))}`.replace(
    /\d/g,
    '0',
  );

function* measureNaturalWidths(samples, layout, typesetter) {
  let widths = layout.columnIndices.map(() => 0);
  for (const table of stageRowBatches(samples, { ...layout, className: 'natural' }, typesetter)) {
    widths = widths.map((width, column) =>
      Math.max(width, Math.ceil(boxOf(table.rows[0].cells[column]).width)),
    );
    yield;
  }
  return widths;
}

/** Returns `layout` with its final column `widths`. Cells wrap only if a single column exceeds `maxWidth`. */
function fitLayout(layout, maxWidth) {
  const { naturalWidths } = layout;
  const freeWidth = maxWidth - sum(naturalWidths);
  if (freeWidth < 0)
    return { ...layout, className: 'wrapping', widths: [naturalWidths[0], maxWidth - naturalWidths[0]] };
  const stretch = Math.min(MAX_STRETCH, freeWidth / naturalWidths.length);
  return { ...layout, stretch, widths: naturalWidths.map((width) => width + stretch) };
}

function* measureAllColumns(columns, samples, isCompact, typesetter) {
  const columnIndices = [...columns.keys()];
  const suffixWidths = columnIndices.map((column) =>
    Math.max(...samples.map(({ cells }) => getSuffixWidth(cells?.[column], isCompact))),
  );
  const layout = { columnIndices, headers: columns.map(typesetter.rich), suffixWidths, isCompact };
  return { ...layout, naturalWidths: yield* measureNaturalWidths(samples, layout, typesetter) };
}

/** Returns one layout if the table fits, compact if necessary. Otherwise several, each with the first column. */
function* createLayouts({ columns }, samples, { typesetter, textArea }) {
  const regular = yield* measureAllColumns(columns, samples, false, typesetter);
  if (sum(regular.naturalWidths) <= textArea.width) return [regular];

  const compact = yield* measureAllColumns(columns, samples, true, typesetter);
  const firstWidth = Math.min(compact.naturalWidths[0], textArea.width / 2);
  const otherWidths = compact.naturalWidths.slice(1);
  return columnGroups(otherWidths, textArea.width - firstWidth).map((group) => ({
    ...compact,
    columnIndices: [0, ...group.map((index) => index + 1)],
    naturalWidths: [firstWidth, ...group.map((index) => otherWidths[index])],
  }));
}

function createFrame(layout, captions, typesetter) {
  const [opening, reopening] = captions.map((caption) => {
    const captionHtml = caption ? `<p class="caption">${typesetter.rich(caption)}</p>` : '';
    const html = `<div class="block">${captionHtml}${renderTableStart(layout)}`;
    return { html, height: boxOf(staged(html)[0]).height };
  });
  return { opening, reopening, closing: '</table></div>' };
}

function* measureHeightsByShape(samples, layout, typesetter) {
  const heights = [];
  for (const table of stageRowBatches(samples, layout, typesetter)) {
    heights.push(...[...table.rows].slice(1).map((row) => boxOf(row).height));
    yield;
  }
  return new Map(samples.map(({ shape }, index) => [shape, heights[index]]));
}

const keepsWithNext = (index, rowCount) =>
  index < rowCount - 1 &&
  (rowCount <= MAX_UNBROKEN_ROW_COUNT ||
    index < MIN_ROWS_AT_PAGE_BREAK - 1 ||
    index >= rowCount - MIN_ROWS_AT_PAGE_BREAK);

/** Returns a narrow table of medium length as one piece with two halves side by side, or null for any other. */
function createFoldedPiece(rows, layout, { typesetter, textArea }) {
  const halfWidth = (textArea.width - FOLDED.gap) / 2;
  if (rows.length < FOLDED.minRowCount || rows.length > FOLDED.maxRowCount) return null;
  if (sum(layout.naturalWidths) > halfWidth) return null;
  const middle = Math.ceil(rows.length / 2);
  const halves = [rows.slice(0, middle), rows.slice(middle)].map((half) =>
    renderTable(half, fitLayout(layout, halfWidth), typesetter),
  );
  const html = `<div class="block"><div class="folded">${halves.join('')}</div></div>`;
  const { height } = boxOf(staged(html)[0]);
  return height < FOLDED.maxHeightRatio * textArea.height ? { html, height } : null;
}

export function* createTablePieces(table, context) {
  const { typesetter, translate, textArea } = context;
  const rows = table.rows.map((row) => ({ ...row, shape: shapeOf(row) }));
  const samples = [...new Map(rows.map((row) => [row.shape, row])).values()];
  const layouts = yield* createLayouts(table, samples, context);

  const foldedPiece = layouts.length === 1 && createFoldedPiece(rows, layouts[0], context);
  if (foldedPiece) return [foldedPiece];

  const pieces = [];
  for (const [layoutIndex, naturalLayout] of layouts.entries()) {
    const layout = fitLayout(naturalLayout, textArea.width);
    const caption =
      layouts.length > 1
        ? translate('tablePart', { title: table.title, part: layoutIndex + 1, total: layouts.length })
        : '';
    const continuedCaption = translate('tableContinued', { title: caption || table.title });
    const frame = createFrame(layout, [caption, continuedCaption], typesetter);
    const heights = yield* measureHeightsByShape(samples, layout, typesetter);
    // The later columns of a triangular table are blank in many rows.
    const nonEmptyRows = rows.filter(
      ({ cells }) => !cells || layout.columnIndices.slice(1).some((column) => cells[column] !== ''),
    );
    for (const [rowIndex, row] of nonEmptyRows.entries()) {
      pieces.push({
        html: renderRow(row, layout, typesetter),
        height: heights.get(row.shape),
        frame,
        keepsWithNext: keepsWithNext(rowIndex, nonEmptyRows.length),
      });
      if (rowIndex % ROW_BATCH_SIZE === 0) yield;
    }
  }
  return pieces;
}
