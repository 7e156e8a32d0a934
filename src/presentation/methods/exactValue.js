// Where a student gave the exact value, the summary and the table gain the true error.

const trueError = (value, { problem, ar, cell }) => cell(ar.abs(ar.sub(value, problem.exact)));

export const trueErrorStats = (value, sheet) =>
  sheet.problem.exact === null
    ? []
    : [{ label: sheet.t('run.stats.trueError'), value: trueError(value, sheet) }];

/** A table's column. `valueOf(row, index)` is the row's estimate, or null if it has none. */
export const trueErrorColumn = (valueOf, sheet) =>
  sheet.problem.exact !== null && [
    sheet.t('run.stats.trueError'),
    (row, index) => (valueOf(row, index) === null ? null : trueError(valueOf(row, index), sheet)),
  ];
