// A table's `layout` is { columnIndices, headers, suffixWidths, isCompact, className?, widths?, stretch? }.

// Widths in the table's font, in ems. An exponent is 7 pt in both sizes of table, so its width in ems differs.
const EM_WIDTHS = {
  digit: 0.6,
  separator: 0.28,
  timesTen: 1.8,
  exponentDigit: 0.467,
  compactExponentDigit: 0.525,
};

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** Returns the width in ems of what follows the integer part of a numeric `cell`, or 0 for any other cell. */
export function getSuffixWidth(cell, isCompact) {
  if (!cell?.mantissa) return 0;
  const [, decimals] = cell.mantissa.split(/[.,]/);
  const decimalsWidth = decimals ? EM_WIDTHS.separator + EM_WIDTHS.digit * decimals.length : 0;
  if (!cell.exponent) return decimalsWidth;
  const exponentDigitWidth = isCompact ? EM_WIDTHS.compactExponentDigit : EM_WIDTHS.exponentDigit;
  return decimalsWidth + EM_WIDTHS.timesTen + exponentDigitWidth * cell.exponent.length;
}

// Each number is padded to the widest suffix of its column, so that the decimal separators align.
export function renderRow(
  { cells, isAnswer, omission },
  { columnIndices, suffixWidths, isCompact },
  typesetter,
) {
  if (omission)
    return `<tr><td class="omission" colspan="${columnIndices.length}">${typesetter.rich(omission)}</td></tr>`;
  const entries = columnIndices.map((column) => {
    const cell = cells[column];
    if (cell === null) return `<td class="vacant">${typesetter.cell(cell)}</td>`;
    const padding = typeof cell === 'string' ? 0 : suffixWidths[column] - getSuffixWidth(cell, isCompact);
    const style = padding > 0 ? ` style="padding-right:calc(var(--inset) + ${padding.toFixed(2)}em)"` : '';
    return `<td${style}>${typesetter.cell(cell)}</td>`;
  });
  return `<tr${isAnswer ? ' class="answered"' : ''}>${entries.join('')}</tr>`;
}

/** Returns the start tag and the header row of a table. */
export function renderTableStart({ columnIndices, headers, isCompact, className = '', widths, stretch = 0 }) {
  const style = widths ? ` style="width:${sum(widths)}px;--stretch:${stretch}px"` : '';
  const columns = widths?.map((width) => `<col style="width:${width}px">`).join('') ?? '';
  const header = columnIndices.map((column) => `<th>${headers[column]}</th>`).join('');
  return `<table class="grid ${isCompact ? 'compact' : ''} ${className}"${style}>${columns}<tr>${header}</tr>`;
}

export const renderTable = (rows, layout, typesetter) =>
  `${renderTableStart(layout)}${rows.map((row) => renderRow(row, layout, typesetter)).join('')}</table>`;
