/**
 * A table from its columns, each `[heading, (row, index) => cell]`, or anything falsy to leave one out.
 * `rows` is a list, or `{ length, at(index) }` when they are made on demand.
 */
export function tableOf(title, rows, columns, answerRow = null) {
  const kept = columns.filter(Boolean);
  return {
    title,
    columns: kept.map(([heading]) => heading),
    rowCount: rows.length,
    rowAt(index) {
      const row = rows.at(index);
      return kept.map(([, cellOf]) => cellOf(row, index));
    },
    answerRow,
  };
}
