import { boxOf, strokeOf } from './elements.js';
import { penOf } from './pen.js';
import { centreOf, clamp, frameOf } from './polylines.js';
import { shortLabel } from './ticks.js';

const LARGEST_CELL = 84;
const DIVIDER_ROOM = 8;
const SEAM = 1.5;
// The deepest shade on which ink keeps its contrast, in both themes.
const DEEPEST = 0.42;
const PALEST = 0.08;

/** Writes entries to as many digits as all have room for. One too long even for two shows just its sign. */
function labellerOf(values, room, decimalSep, pen) {
  const fits = (value, digits) => pen.widthOf(shortLabel(value, digits, decimalSep)) <= room;
  const digits = [4, 3].find((tried) => values.every((value) => fits(value, tried))) ?? 2;
  return (value) => (fits(value, digits) ? shortLabel(value, digits, decimalSep) : value < 0 ? '−' : '+');
}

function gridOf({ rows, divider = Infinity }, { width, height }, pen) {
  const columnCount = rows[0].length;
  const margin = pen.lineHeight + 4;
  const fixedWidth = margin + 2 * SEAM + (divider < columnCount ? DIVIDER_ROOM : 0);
  const cellWidth = Math.min(LARGEST_CELL, (width - fixedWidth) / columnCount);
  const cellHeight = Math.min(cellWidth, (height - margin - 2 * SEAM) / rows.length);
  const originLeft = margin + (width - fixedWidth - cellWidth * columnCount) / 2;
  const originTop = (height + margin - cellHeight * rows.length) / 2;
  return (row, column) => {
    const left = originLeft + column * cellWidth + (column >= divider ? DIVIDER_ROOM : 0);
    const top = originTop + row * cellHeight;
    return frameOf(left + SEAM, top + SEAM, left + cellWidth - SEAM, top + cellHeight - SEAM);
  };
}

function drawEntries(rows, cellAt, decimalSep, pen) {
  const { colors } = pen;
  const values = rows.flat().filter(Number.isFinite);
  const largest = Math.max(...values.map(Math.abs));
  const labelOf = labellerOf(values, cellAt(0, 0).width, decimalSep, pen);
  const shadeOf = (value) => ({
    fill: value < 0 ? colors.accent : colors.blue,
    fillOpacity: PALEST + (DEEPEST - PALEST) * Math.sqrt(Math.abs(value) / largest),
  });
  const entry = (value, cell) => [
    boxOf(cell, { rx: cell.height / 6, ...(value ? shadeOf(value) : { fill: 'none', stroke: colors.line }) }),
    pen.write(labelOf(value), centreOf(cell), {
      color: value ? colors.ink : colors.softInk,
      strong: value !== 0,
    }),
  ];
  return rows.flatMap((row, i) =>
    row.flatMap((value, j) =>
      Number.isFinite(value) ? entry(value, cellAt(i, j)) : pen.write('·', centreOf(cellAt(i, j))),
    ),
  );
}

function drawOutlines({ rows, divider, markedRows = [], boxed }, cellAt, { colors }) {
  const outline = (first, last, stroke, spread) =>
    boxOf(frameOf(first.left - spread, first.top - spread, last.right + spread, last.bottom + spread), {
      rx: first.height / 6 + spread,
      fill: 'none',
      stroke,
      strokeWidth: 2,
    });
  const elements = markedRows.map((i) =>
    outline(cellAt(i, 0), cellAt(i, rows[0].length - 1), colors.accent, SEAM),
  );
  if (boxed) elements.push(outline(cellAt(...boxed), cellAt(...boxed), colors.ink, 0));
  if (divider) {
    const column = cellAt(0, divider).left - SEAM - DIVIDER_ROOM / 2;
    const bar = [cellAt(0, 0).top, cellAt(rows.length - 1, 0).bottom].map((row) => [column, row]);
    elements.push(strokeOf([bar], colors.fieldBorder, { width: 1.5 }));
  }
  return elements;
}

/** A matrix as shaded cells: blue for positive, the accent for negative, deeper for larger. */
export function drawHeatMap(heat, options, pen) {
  const cellAt = gridOf(heat, options, pen);
  const { left, top, width } = cellAt(0, 0);
  const entryPen = penOf({
    ...options,
    fontSize: clamp(width / 4.5, 0.85 * options.fontSize, 1.3 * options.fontSize),
  });
  const offset = pen.lineHeight / 2 + 5;
  return [
    ...drawEntries(heat.rows, cellAt, options.decimalSep, entryPen),
    ...drawOutlines(heat, cellAt, pen),
    ...heat.rows.map((_, i) => pen.write(`${i + 1}`, [left - offset, centreOf(cellAt(i, 0))[1]])),
    ...heat.rows[0].map((_, j) => pen.write(`${j + 1}`, [centreOf(cellAt(0, j))[0], top - offset])),
  ];
}
