/** A row of Richardson's tableau: `first` was made with half the step of the row `above`. */
export function extrapolatedRow(first, above, { add, sub, div, from }) {
  const row = [first];
  above.forEach((coarser, j) => row.push(add(row[j], div(sub(row[j], coarser), from(4 ** (j + 1) - 1)))));
  return row;
}
