/** How many decimals of a number hold, if the run found that to be fewer than are shown. */
export const decimalsOf = (value, { run, ar }) => run.facts.doubts?.[ar.toText(value)];

/** A cell with its doubtful digits dimmed. */
export const judgedCell = (value, sheet) =>
  value === null ? null : sheet.cell(value, { decimals: decimalsOf(value, sheet) });
