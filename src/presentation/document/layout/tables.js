// Measures a table and gives its rows as pieces for paginate.js, in blocks of columns when it is too wide.
import { columnGroups } from './columns.js';
import { boxOf, staged } from './stage.js';
import { exponentEms, openingHtml, rowHtml, sum, tableHtml } from './tableHtml.js';

const ROWS_AT_ONCE = 100;
const MOST_ROWS_KEPT_WHOLE = 12;
const LEAST_ROWS_BY_A_BREAK = 3;
// In pixels. A table of few columns is centred rather than stretched across the page.
const MOST_STRETCH = 70;
const FOLDED = { leastRows: 18, mostRows: 60, gap: 24 };

function* stagedRows(rows, layout, set) {
  for (let first = 0; first < rows.length; first += ROWS_AT_ONCE) {
    yield staged(tableHtml(rows.slice(first, first + ROWS_AT_ONCE), layout, set))[0];
  }
}

// Digits are all as wide as each other, so rows that differ only in their digits measure the same.
const shapeOf = ({ cells = [], isAnswer }) =>
  `${isAnswer}${cells.map((cell) => (cell?.mantissa ? `${cell.mantissa}e${cell.exponent}` : cell))}`.replace(
    /\d/g,
    '0',
  );

function* naturalWidths(samples, layout, set) {
  let widths = layout.shown.map(() => 0);
  for (const table of stagedRows(samples, { ...layout, look: `${layout.look} natural` }, set)) {
    widths = widths.map((width, column) =>
      Math.max(width, Math.ceil(boxOf(table.rows[0].cells[column]).width)),
    );
    yield;
  }
  return widths;
}

function fitted(layout, room) {
  const { natural } = layout;
  const spare = room - sum(natural);
  if (spare < 0) return { ...layout, look: 'compact wrapping', widths: [natural[0], room - natural[0]] };
  const stretch = Math.min(MOST_STRETCH, spare / natural.length);
  return { ...layout, stretch, widths: natural.map((width) => width + stretch) };
}

/** One layout if the table fits, in small type if need be. Otherwise several, each with the first column. */
function* layoutsOf({ columns }, samples, { set, area }) {
  const whole = {
    shown: columns.map((_, column) => column),
    headers: columns.map(set.rich),
    exponents: columns.map((_, column) =>
      Math.max(...samples.map(({ cells }) => exponentEms(cells?.[column]))),
    ),
    look: '',
  };
  let widths = yield* naturalWidths(samples, whole, set);
  if (sum(widths) > area.width) {
    whole.look = 'compact';
    widths = yield* naturalWidths(samples, whole, set);
  }
  widths[0] = Math.min(widths[0], area.width / 2);
  return columnGroups(widths.slice(1), area.width - widths[0]).map((group) => {
    const shown = [0, ...group.map((column) => column + 1)];
    return { ...whole, shown, natural: shown.map((column) => widths[column]) };
  });
}

function frameOf(layout, captions, set) {
  const [opening, reopening] = captions.map((caption) => {
    const html = `<div class="block">${caption && `<p class="caption">${set.rich(caption)}</p>`}${openingHtml(layout)}`;
    return { html, height: boxOf(staged(html)[0]).height };
  });
  return { opening, reopening, closing: '</table></div>' };
}

function* heightsByShape(samples, layout, set) {
  const heights = [];
  for (const table of stagedRows(samples, layout, set)) {
    heights.push(...[...table.rows].slice(1).map((row) => boxOf(row).height));
    yield;
  }
  return new Map(samples.map(({ shape }, index) => [shape, heights[index]]));
}

const keepsWithNext = (index, count) =>
  index < count - 1 &&
  (count <= MOST_ROWS_KEPT_WHOLE ||
    index < LEAST_ROWS_BY_A_BREAK - 1 ||
    index >= count - LEAST_ROWS_BY_A_BREAK);

/** A narrow table of middling length as two halves side by side, or null for any other. */
function foldedPiece(rows, layout, { set, area }) {
  const room = (area.width - FOLDED.gap) / 2;
  if (rows.length < FOLDED.leastRows || rows.length > FOLDED.mostRows || sum(layout.natural) > room)
    return null;
  const middle = Math.ceil(rows.length / 2);
  const halves = [rows.slice(0, middle), rows.slice(middle)].map((half) =>
    tableHtml(half, fitted(layout, room), set),
  );
  const html = `<div class="block"><div class="folded">${halves.join('')}</div></div>`;
  const { height } = boxOf(staged(html)[0]);
  return height < 0.8 * area.height ? { html, height } : null;
}

export function* tablePieces(table, tools) {
  const { set, say, area } = tools;
  const rows = table.rows.map((row) => ({ ...row, shape: shapeOf(row) }));
  const samples = [...new Map(rows.map((row) => [row.shape, row])).values()];
  const layouts = yield* layoutsOf(table, samples, tools);

  const folded = layouts.length === 1 && foldedPiece(rows, layouts[0], tools);
  if (folded) return [folded];

  const pieces = [];
  for (const [index, layout] of layouts.map((each) => fitted(each, area.width)).entries()) {
    const part =
      layouts.length > 1
        ? say('tablePart', { title: table.title, part: index + 1, total: layouts.length })
        : '';
    const frame = frameOf(layout, [part, say('tableContinued', { title: part || table.title })], set);
    const heights = yield* heightsByShape(samples, layout, set);
    // The later columns of a triangular table are blank in many rows.
    const filled = rows.filter(
      ({ cells }) => !cells || layout.shown.slice(1).some((column) => cells[column] !== ''),
    );
    for (const [at, row] of filled.entries()) {
      const html = rowHtml(row, layout, set);
      pieces.push({
        html,
        height: heights.get(row.shape),
        frame,
        keepsWithNext: keepsWithNext(at, filled.length),
      });
      if (at % ROWS_AT_ONCE === 0) yield;
    }
  }
  return pieces;
}
