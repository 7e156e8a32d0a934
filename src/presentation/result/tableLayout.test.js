import { DEFAULT_SETTINGS, precisionOf } from '../../constants/settings.js';
import { figureOf } from '../numbers.js';
import { cellEms, figureEms } from '../typeset/textWidth.js';
import { columnsOf, indentOf } from './tableLayout.js';

const figures = [1.5, -1234.5, 6e-6, -4e-120].map((value) =>
  figureOf(value, { precision: precisionOf(DEFAULT_SETTINGS), decimalSep: ',' }),
);

test('the decimal separators of a column stand in one line, whatever the sign or exponent', () => {
  const [column] = columnsOf(
    ['$x$'],
    figures.map((figure) => [figure]),
  );
  const separators = figures.map((figure) => indentOf(figure, column) + figureEms(figure).lead);
  expect(separators).toEqual(figures.map(() => expect.closeTo(separators[0])));
});

test('every kind of cell lies inside its column', () => {
  const cells = [...figures, null, '12', '$R_2\\leftarrow R_2-0.25R_1$'];
  const [first, second] = columnsOf(
    ['$n$', 'A long heading'],
    cells.map((cell) => [cell, '1']),
  );
  for (const cell of cells) {
    expect(indentOf(cell, first)).toBeGreaterThan(0);
    expect(indentOf(cell, first) + cellEms(cell)).toBeLessThan(first.width);
  }
  expect(second.left).toBe(first.width);
  expect(second.width).toBeGreaterThan(cellEms('A long heading'));
});
