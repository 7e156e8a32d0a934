import { textLine } from '../../lines.js';

/**
 * What stands for a line in a step too tall for a page. A matrix at work repeats much of the step before: it keeps
 * its changed row and the pivot's, and an unfinished factor is left out. Any other line stays as it is.
 */
export function abridged(line, say) {
  const { name, rows, markedRows, boxed } = line;
  if (boxed && name) return [textLine(say('factorLeftOut', { name }))];
  if (!boxed || markedRows?.length !== 1) return [line];

  const [[row], [pivot, column]] = [markedRows, boxed];
  const kept = [...rows.keys()].filter((index) => index === row || index === pivot);
  return [
    textLine(say(row === pivot ? 'onlyRow' : 'onlyRows', { first: kept[0] + 1, last: kept[1] + 1 })),
    {
      ...line,
      rows: kept.map((index) => rows[index]),
      markedRows: [kept.indexOf(row)],
      boxed: [kept.indexOf(pivot), column],
    },
  ];
}
