// A table's `layout` is { shown: the columns' indices, headers, exponents, look, widths?, stretch? }.
const EXPONENT_EMS = { base: 1.8, character: 0.432 };

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const exponentEms = (cell) =>
  cell?.exponent ? EXPONENT_EMS.base + EXPONENT_EMS.character * cell.exponent.length : 0;

// Each figure leaves room for its column's longest power of ten, so that the decimal points align.
export function rowHtml({ cells, isAnswer, omission }, { shown, exponents }, set) {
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

export function openingHtml({ shown, headers, look, widths, stretch = 0 }) {
  const size = widths ? ` style="width:${sum(widths)}px;--stretch:${stretch}px"` : '';
  const columns = widths?.map((width) => `<col style="width:${width}px">`).join('') ?? '';
  const header = shown.map((column) => `<th>${headers[column]}</th>`).join('');
  return `<table class="grid ${look}"${size}>${columns}<tr>${header}</tr>`;
}

export const tableHtml = (rows, layout, set) =>
  `${openingHtml(layout)}${rows.map((row) => rowHtml(row, layout, set)).join('')}</table>`;
