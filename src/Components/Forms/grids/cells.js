/** Whether an error is about this cell. One that names only a row, or no cell at all, is about all of it. */
export const blames = (error, row, column) =>
  Boolean(error) &&
  (error.facts?.row ?? row + 1) === row + 1 &&
  (error.facts?.column ?? column + 1) === column + 1;

/** What one change put into a text, once their common start and end are set aside. */
export function insertionOf(before, after) {
  const most = Math.min(before.length, after.length);
  let start = 0;
  while (start < most && before[start] === after[start]) start++;
  let end = 0;
  while (start + end < most && before.at(-1 - end) === after.at(-1 - end)) end++;
  return after.slice(start, after.length - end);
}
