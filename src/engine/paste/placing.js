// What pasted text changes in a form's `values`. `cell` is the path of the cell that it was pasted into, if any.
// Each placing gives `{ changes, kind, count, skipped }`, or throws an InputError.
import { InputError, attempt } from '../expression/inputError.js';
import { readPaste } from './readPaste.js';
import { refusePaste } from './refusePaste.js';
import { requirePointCount } from './shapes.js';

const padded = (cells = [], length) => Array.from({ length }, (_, index) => cells[index] ?? '');

/** The matrix, and whichever of its vectors there are, cut or padded with empty cells to a size. */
export const resized = ({ A, b, x0 }, size) => ({
  A: padded(A, size).map((row) => padded(row, size)),
  ...(b && { b: padded(b, size) }),
  ...(x0 && { x0: padded(x0, size) }),
});

/** Reads text as the first of some shapes that it has. When it has none, the first one's refusal stands. */
function readAs(shapes, text, decimalSep) {
  const tries = shapes.map((into) => attempt(() => ({ into, ...readPaste(text, { into, decimalSep }) })));
  const read = tries.find(({ value }) => value);
  if (!read) throw new InputError(tries[0].error);
  return read.value;
}

export function placeInSystem(text, { values, cell: [key] = ['A'], decimalSep }) {
  const shapes = key === 'A' ? ['matrix'] : ['column', 'matrix'];
  const { into, rows, skipped, hasBlanks } = readAs(shapes, text, decimalSep);
  const count = rows.length;
  if (into === 'column') {
    if (count !== values.A.length) refusePaste('columnLength', { count, expected: values.A.length });
    return { changes: { [key]: rows.flat() }, kind: 'column', count, skipped };
  }
  const isSystem = rows[0].length > count;
  if (isSystem && !values.b) refusePaste('extraColumn', { height: count, width: count + 1 });
  const b = isSystem ? rows.map((row) => row[count]) : values.b;
  return {
    changes: resized({ ...values, A: rows, b }, count),
    kind: `${isSystem ? 'system' : 'matrix'}${hasBlanks ? 'WithBlanks' : ''}`,
    count,
    skipped,
  };
}

export function placeInPoints(text, { values, cell, decimalSep }) {
  const mayBeColumn = cell && /[\r\n]/.test(text.trim());
  const { into, rows, skipped, isSideways } = readAs(
    mayBeColumn ? ['points', 'column'] : ['points'],
    text,
    decimalSep,
  );
  const count = requirePointCount(rows.length);
  if (into === 'points')
    return { changes: { points: rows }, kind: isSideways ? 'sideways' : 'points', count, skipped };
  const points = rows.map(([value], row) =>
    Object.assign(padded(values.points[row], 2), { [cell[2]]: value }),
  );
  return { changes: { points }, kind: 'column', count, skipped };
}
