/** Returns `matrix` with only its marked row and its pivot row, and the note that says so. */
function keepChangedRows(matrix, translate) {
  const [markedRow] = matrix.markedRows;
  const [pivotRow, pivotColumn] = matrix.boxed;
  const rowIndices = [...matrix.rows.keys()].filter((index) => index === markedRow || index === pivotRow);
  const [first, last] = rowIndices.map((index) => index + 1);
  return {
    note: translate(markedRow === pivotRow ? 'onlyRow' : 'onlyRows', { first, last }),
    replacement: [
      {
        ...matrix,
        rows: rowIndices.map((index) => matrix.rows[index]),
        markedRows: [rowIndices.indexOf(markedRow)],
        boxed: [rowIndices.indexOf(pivotRow), pivotColumn],
      },
    ],
  };
}

const omitFactor = ({ name }, translate) => ({ note: translate('factorLeftOut', { name }), replacement: [] });

/**
 * Returns `step` without the matrix entries that repeat the previous step, or null if it has none. A row operation
 * keeps the changed row and the pivot row, and an unfinished factor is omitted.
 */
export function abridgeStep(step, translate) {
  const matrix = step.lines.find(
    ({ boxed, name, markedRows }) => boxed && (name || markedRows?.length === 1),
  );
  if (!matrix) return null;
  const { note, replacement } = matrix.name
    ? omitFactor(matrix, translate)
    : keepChangedRows(matrix, translate);
  return {
    ...step,
    lines: step.lines.flatMap((line) => (line === matrix ? replacement : [line])),
    sentence: `${step.sentence} ${note}`,
  };
}
