import { boxOf, strokeOf, symbolsOf } from './elements.js';
import { TINT } from './marks.js';
import { frameOf } from './polylines.js';

const SWATCH = 18;
const GAP = 6;
const SPACING = 12;

const swatchWidth = ({ kind }) => (kind === 'points' ? SWATCH / 2 : SWATCH);

function swatchOf({ kind, dash, shape }, color, [left, middle]) {
  const right = left + swatchWidth({ kind });
  if (kind === 'band' || kind === 'panels') {
    const paint = { fill: color, fillOpacity: TINT, stroke: color, rx: 2 };
    return [boxOf(frameOf(left, middle - 5, right, middle + 5), paint)];
  }
  const tilt = kind === 'slopes' ? 4 : 0;
  const line = strokeOf(
    [
      [
        [left, middle + tilt],
        [right, middle - tilt],
      ],
    ],
    color,
    { width: tilt ? 1.25 : 2, dash },
  );
  const symbols = shape ? [symbolsOf([[(left + right) / 2, middle]], shape, color, 3.5)] : [];
  return kind === 'points' ? symbols : [line, ...symbols];
}

/** The key to the marks, in centred rows along the bottom of the picture, and the height that it takes. */
export function drawLegend(marks, { width, height }, pen) {
  const named = new Map(marks.filter((mark) => mark.legend).map((mark) => [mark.legend, mark]));
  const rows = [];
  for (const mark of named.values()) {
    const extent = swatchWidth(mark) + GAP + pen.widthOf(mark.legend);
    if (rows.length === 0 || rows.at(-1).end + extent > width) rows.push({ entries: [], end: 0 });
    const row = rows.at(-1);
    row.entries.push({ mark, start: row.end });
    row.end += extent + SPACING;
  }
  const rowHeight = pen.lineHeight + GAP;
  const elements = rows.flatMap(({ entries, end }, i) => {
    const middle = height - (rows.length - i - 0.5) * rowHeight;
    return entries.flatMap(({ mark, start }) => {
      const left = Math.max(1, (width - end + SPACING) / 2) + start;
      const name = pen.write(mark.legend, [left + swatchWidth(mark) + GAP, middle], { anchor: 'start' });
      return [...swatchOf(mark, pen.colorOf(mark.tone), [left, middle]), name];
    });
  });
  return { elements, height: rows.length * rowHeight };
}
