import { attempt, InputError, refuse } from '../expression/inputError.js';
import { isBlank, readConstant, readPlainNumber } from './fields.js';

const BLANK_IS_ZERO = { matrix: true, vector: true };

/** `gridKind` is "matrix", "vector", "x" or "y". `row` and `column` are zero-based indices. */
function readCell(text, setting, gridKind, row, column) {
  const plainNumber = readPlainNumber(text, setting.ar);
  if (plainNumber !== null) return plainNumber;
  if (gridKind in BLANK_IS_ZERO && isBlank(text)) return setting.ar.zero;
  const { value, error } = attempt(() => readConstant(text, setting));
  if (!error) return value;
  throw new InputError({
    ...error,
    place: gridKind,
    facts: { ...error.facts, row: row + 1, column: column + 1 },
  });
}

export function readMatrix(rows, { min, max }, setting) {
  const size = rows.length;
  if (size < min || size > max) refuse('matrixSize', { facts: { size, min, max } });
  return rows.map((cells, row) => {
    if (cells.length !== size) refuse('notSquare', { facts: { row: row + 1, length: cells.length, size } });
    return cells.map((text, column) => readCell(text, setting, 'matrix', row, column));
  });
}

export function readVector(cells, { fill }, setting, { A = [] }) {
  const entries = cells ?? A.map(() => fill);
  if (entries.length !== A.length)
    refuse('vectorSize', { facts: { length: entries.length, size: A.length } });
  return entries.map((text, row) => readCell(text, setting, 'vector', row, 0));
}

/** Gives `[{ x, y, row }]`, where `row` is the point's row in the form, from 1. Empty rows are skipped. */
export function readPoints(rows, { min, max }, setting) {
  const filled = rows.map((cells, row) => ({ cells, row })).filter(({ cells }) => !cells.every(isBlank));
  if (filled.length < min || filled.length > max)
    refuse('pointCount', { facts: { size: filled.length, min, max } });
  return filled.map(({ cells, row }) => {
    if (cells.length !== 2) refuse('notAPoint', { facts: { row: row + 1 } });
    const [x, y] = cells.map((text, column) => readCell(text, setting, column ? 'y' : 'x', row, column));
    return { x, y, row: row + 1 };
  });
}
