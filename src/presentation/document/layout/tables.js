// Measures a table and gives its rows as pieces for paginate.js, in blocks of columns when it is too wide.
import { columnGroups } from './columns.js';
import { boxOf, staged } from './stage.js';

const ROWS_AT_ONCE = 100;
const MOST_ROWS_KEPT_WHOLE = 12;
const LEAST_ROWS_BY_A_BREAK = 3;
// In pixels. A table of few columns is centred rather than stretched across the page.
const MOST_STRETCH = 70;
const EXPONENT_EMS = { base: 1.8, character: 0.432 };

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const exponentEms = (cell) =>
  cell?.exponent ? EXPONENT_EMS.base + EXPONENT_EMS.character * cell.exponent.length : 0;

// Each figure leaves room for its column's longest power of ten, so that the decimal points align.
function rowHtml({ cells, isAnswer, omission }, { shown, exponents }, set) {
  if (omission) return `<tr><td class="omission" colspan="${shown.length}">${set.rich(omission)}</td></tr>`;
  const entries = shown.map((column) => {
    const cell = cells[column];
    if (cell === null) return `<td class="vacant">${set.cell(cell)}</td>`;
    const spare = typeof cell === 'string' ? 0 : exponents[column] - exponentEms(cell);
    const style = spare > 0 ? ` style="padding-right:calc(var(--inset) + ${spare.toFixed(2)}em)"` : '';
    return `<td${style}>${set.cell(cell)}</td>`;
  });
  return `<tr${isAnswer ? ' class="answered"' : ''}>${entries.join('')}</tr>`;
}

function openingHtml({ shown, headers, look, widths, stretch = 0 }) {
  const size = widths ? ` style="width:${sum(widths)}px;--stretch:${stretch}px"` : '';
  const columns = widths?.map((width) => `<col style="width:${width}px">`).join('') ?? '';
  const header = shown.map((column) => `<th>${headers[column]}</th>`).join('');
  return `<table class="grid ${look}"${size}>${columns}<tr>${header}</tr>`;
}

function* stagedRows(rows, layout, set) {
  for (let first = 0; first < rows.length; first += ROWS_AT_ONCE) {
    const htmls = rows.slice(first, first + ROWS_AT_ONCE).map((row) => rowHtml(row, layout, set));
    yield staged(`${openingHtml(layout)}${htmls.join('')}</table>`)[0];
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

function fitted(layout, natural, room) {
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
    const natural = shown.map((column) => widths[column]);
    return fitted({ ...whole, shown }, natural, area.width);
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

export function* tablePieces(table, tools) {
  const { set, say } = tools;
  const rows = table.rows.map((row) => ({ ...row, shape: shapeOf(row) }));
  const samples = [...new Map(rows.map((row) => [row.shape, row])).values()];
  const layouts = yield* layoutsOf(table, samples, tools);

  const pieces = [];
  for (const [index, layout] of layouts.entries()) {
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
